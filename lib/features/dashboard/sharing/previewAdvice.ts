import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { formatAge, formatDuration, formatRelativeTime } from '@/lib/display/clockTime';
import type { Advice } from '@/lib/display/figures';
import { formatCount } from '@/lib/display/formatNumber';
import type { FurnaceFileHeader } from './furnaceFile';
import { REPLACED_BURDEN_NAME } from './keepReplacedBurden';
import type { FurnacePreview } from './receiveFurnace';
import { capitalizeText } from './tableNames';
import type { TimeConflict } from './timeConflicts';

const CLOCK_TOLERANCE_MS = 5 * MS_PER_MINUTE;
/** About one cast. An older file may lack entries that change the hearth level. */
const STALE_FILE_AGE_MS = 2 * MS_PER_HOUR;

const CONFLICT_TEXTS = {
  casts: { noun: 'cast', inverted: 'closes before it opens', overlap: 'overlaps another on its taphole' },
  delays: { noun: 'delay', inverted: 'ends before it starts', overlap: 'overlaps another' },
};

type TitledAdvice = Advice & { title: string };

/** Returns a text such as "Sent 13:56 by A shift". */
export function describeSender({ senderName, sentAt }: FurnaceFileHeader, nowMs: number): string {
  const time = formatRelativeTime(sentAt, nowMs);
  return senderName ? `Sent ${time} by ${senderName}` : `Sent ${time}`;
}

function listAgeAdvice({ sentAt }: FurnaceFileHeader, nowMs: number): TitledAdvice[] {
  const ageMs = nowMs - Date.parse(sentAt);
  if (ageMs < -CLOCK_TOLERANCE_MS) {
    const text = `The sender’s clock is at least ${formatDuration(-ageMs)} ahead of yours. Check both: the hearth level depends on them.`;
    return [{ tone: 'amber', title: 'The clocks disagree', text }];
  }
  if (ageMs < STALE_FILE_AGE_MS) return [];
  const text = 'It lacks whatever was logged since. Your own newer entries stay.';
  return [{ tone: 'amber', title: `This file was made ${formatAge(sentAt, nowMs)}`, text }];
}

/** Returns one item for each log that has `conflicts`, on its newest. */
function listConflictAdvice(conflicts: readonly TimeConflict[], nowMs: number): TitledAdvice[] {
  return Object.entries(CONFLICT_TEXTS).flatMap(([tableName, texts]) => {
    const [newest, ...earlier] = conflicts.filter((conflict) => conflict.tableName === tableName);
    if (!newest) return [];
    const rest =
      earlier.length > 0 ? ` Also check ${formatCount(earlier.length, `earlier ${texts.noun}`)}.` : '';
    const text = `With the entries of both phones, the ${texts.noun} from ${formatRelativeTime(newest.start, nowMs)} ${texts[newest.kind]}. Correct it in the ${texts.noun} log.${rest}`;
    return { tone: 'amber', title: `${capitalizeText(texts.noun)} times disagree`, text };
  });
}

/** Returns what may make the state that is taken over wrong. */
export function listStateAdvice({ header, timeConflicts }: FurnacePreview, nowMs: number): TitledAdvice[] {
  return [...listAgeAdvice(header, nowMs), ...listConflictAdvice(timeConflicts, nowMs)];
}

/** Returns what the merge keeps, leaves out or locks. */
export function listMergeAdvice(preview: FurnacePreview, isPremium: boolean): TitledAdvice[] {
  const { isBurdenKept, missingCount, foreignCount, takeover } = preview;
  const planCount = isPremium ? 0 : (takeover?.plans.length ?? 0);
  const advice: (TitledAdvice | false)[] = [
    isBurdenKept && {
      tone: 'info',
      title: 'Your burden is kept',
      text: `The one that this file replaces goes to Recipes as “${REPLACED_BURDEN_NAME}”.`,
    },
    missingCount > 0 && {
      tone: 'info',
      title: `At least ${formatCount(missingCount, 'older entry is', 'older entries are')} not in this file`,
      text: 'Trends, earlier months and hearth wear need them. Ask the sender for the whole history.',
    },
    foreignCount > 0 && {
      tone: 'amber',
      title: `${formatCount(foreignCount, 'entry is', 'entries are')} left out`,
      text: 'On this phone, another furnace holds them. A file never changes another furnace.',
    },
    planCount > 0 && {
      tone: 'neutral',
      title: `${formatCount(planCount, 'plan needs', 'plans need')} Premium`,
      text: 'A locked plan is kept and passed on with the furnace.',
    },
  ];
  return advice.filter((item) => item !== false);
}
