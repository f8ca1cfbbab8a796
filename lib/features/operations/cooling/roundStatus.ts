import type { Advice, StatusLabel } from '@/lib/display/figures';
import { formatDateTime, formatDayTime } from '@/lib/display/formatDate';
import type { Tone } from '@/lib/display/tokens';
import type { ReadingAge } from '@/lib/engine/operations/cooling/readingAge';
import type { ActionPlanId } from '@/lib/features/operations/action-plans/actionPlan';
import { nameSchema } from '@/lib/inputs/names';
import type { ReportSection } from '@/lib/reports/report';

/** Something that a round shows, with what to do about it. */
export interface RoundFinding extends Advice {
  /** Unique within its tool. */
  id: string;
  title: string;
  /** The screen that shows the finding's subject, or on which it is put right. */
  route: string;
  /** The first is the main one. Empty where reading or checking is the only remedy. */
  actionPlanIds: readonly ActionPlanId[];
}

/** The state of the cooling or hearth wear tool, for a screen or report outside it. */
export interface RoundStatus {
  statusLabel: StatusLabel;
  /** One line of figures, such as "21.4 MW". Empty before the first reading. */
  summary: string;
  /** The main figure of `summary` and its meaning, for a tile. */
  reading?: { value: string; note: string };
  lastReadMs: number | null;
  /** The amber and red findings, most urgent first. */
  findings: RoundFinding[];
}

const TONES_BY_URGENCY: readonly Tone[] = ['red', 'amber', 'neutral', 'info', 'green'];
const MAX_LISTED_NAME_COUNT = 3;

export function compareUrgency(first: { tone: Tone }, second: { tone: Tone }): number {
  return TONES_BY_URGENCY.indexOf(first.tone) - TONES_BY_URGENCY.indexOf(second.tone);
}

export function isAlarm({ tone }: { tone: Tone }): boolean {
  return tone === 'amber' || tone === 'red';
}

/** Returns "A, B, C and 4 more". */
export function abridgeNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join('; ');
  return names.length > MAX_LISTED_NAME_COUNT
    ? `${listedNames} and ${names.length - MAX_LISTED_NAME_COUNT} more`
    : listedNames;
}

/** Orders "L2" before "L10". */
export function compareNames(first: { name: string }, second: { name: string }): number {
  const padDigits = (name: string): string =>
    name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return padDigits(first.name) < padDigits(second.name) ? -1 : 1;
}

/** Returns the message for a `name` that is invalid or that another of `items` has, or null. */
export function findNameError(
  { id, name }: { id: string; name: string },
  items: readonly { id: string; name: string }[],
): string | null {
  const isTaken = items.some(
    (item) => item.id !== id && item.name.toLowerCase() === name.trim().toLowerCase(),
  );
  return (
    nameSchema.safeParse(name).error?.issues[0].message ?? (isTaken ? 'This name is already in use.' : null)
  );
}

/** Returns the findings for the items whose last reading is over 24 h old, or is dated after the clock. */
export function listAgeFindings(
  items: readonly { name: string; age: ReadingAge }[],
  routes: { round: string; rounds: string },
): RoundFinding[] {
  const listNames = (age: ReadingAge): string[] =>
    items.filter((item) => item.age === age).map(({ name }) => name);
  const [overdue, future, unread] = [listNames('overdue'), listNames('future'), listNames('unread')];
  const isWholeRound = overdue.length + unread.length === items.length;
  const findings: (Omit<RoundFinding, 'actionPlanIds'> | false)[] = [
    overdue.length > 0 && {
      id: 'overdue',
      tone: 'amber',
      title: isWholeRound ? 'Round overdue' : `${overdue.length} overdue`,
      text: `${isWholeRound ? 'Nothing has been read' : `${abridgeNames(overdue)}: not read`} for over 24\u00A0h. Amber and red stand until they are read again.`,
      route: routes.round,
    },
    future.length > 0 && {
      id: 'future',
      tone: 'amber',
      title: 'A round is dated ahead of the clock',
      text: 'Correct its time, or this phone’s clock. Nothing is green until then.',
      route: routes.rounds,
    },
    unread.length > 0 &&
      unread.length < items.length && {
        id: 'unread',
        tone: 'neutral',
        title: `${unread.length} never read`,
        text: `${abridgeNames(unread)}.`,
        route: routes.round,
      },
  ];
  return findings.flatMap((finding) => (finding ? { ...finding, actionPlanIds: [] } : []));
}

/** Returns the report section of `status`: its state, then each finding. */
export function buildStatusSection(
  title: string,
  { statusLabel, summary, lastReadMs, findings }: RoundStatus,
): ReportSection {
  const sentences = [
    statusLabel.label,
    summary,
    lastReadMs !== null && `Last read ${formatDateTime(lastReadMs)}`,
  ];
  return {
    kind: 'advice',
    title,
    items: [
      { tone: statusLabel.tone, text: `${sentences.filter(Boolean).join('. ')}.` },
      ...findings.map(formatFinding),
    ],
  };
}

function formatFinding({ tone, title, text }: RoundFinding): Advice {
  return { tone, text: `${title}. ${text}` };
}

/** Marks `finding` as one that was raised at `atMs` and has eased since. */
export function stampFinding(finding: RoundFinding, atMs: number): RoundFinding {
  return { ...finding, title: `Earlier, at ${formatDayTime(atMs)}. ${finding.title}` };
}

/** Returns the most urgent of `findings` per subject, where no finding of `standing` on that subject is as urgent. */
export function selectClearedFindings(
  findings: readonly RoundFinding[],
  standing: readonly RoundFinding[],
): RoundFinding[] {
  const sortedFindings = [...standing, ...findings].sort(compareUrgency);
  return findings.filter((finding) => sortedFindings.find(({ id }) => id === finding.id) === finding);
}
