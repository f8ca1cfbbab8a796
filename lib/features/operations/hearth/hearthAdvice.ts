import { MS_PER_MINUTE } from '@/lib/core/constants';
import { formatAge, formatDuration, formatRelativeTime } from '@/lib/display/clockTime';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import type { CastClock } from '@/lib/engine/operations/hearth/castClocks';
import { describeStop } from './blastStops';
import type { HearthEvaluation } from './evaluateHearth';

/** A rate below this fraction of rated output is repeated in the advice: left in by mistake, it hides a full hearth. */
const REDUCED_PRODUCTION_FRACTION = 0.85;
const REDUCE_BLAST_ADVICE =
  'Cut oxygen, coal and blast in steps, and watch the tuyeres. Never drop pressure suddenly on a full hearth.';
const MISSING_REMAINDER_ADVICE =
  'The last cast was not dry, so the level is higher than shown. Check its weights, and start drilling now.';
const RESTART_ADVICE = 'Set when the last cast ended dry, or log the next dry cast.';

function describeUnknownLevel({
  unknownReason,
  lastEntryMs,
  futureEntryMs,
  status,
  nowMs,
}: HearthEvaluation): string {
  if (lastEntryMs === null) return `The level is counted from a dry hearth. ${RESTART_ADVICE}`;
  if (unknownReason === 'sampleEnded')
    return `The sample’s last cast was ${formatAge(lastEntryMs, nowMs)}. Reset the sample on the Furnace tab, or log a dry cast of your own.`;
  if (unknownReason === 'stopped')
    return `The furnace is marked as stopped. When it restarts: ${RESTART_ADVICE}`;
  if (unknownReason === 'unfollowed') return `This hearth is not being followed here. ${RESTART_ADVICE}`;
  if (unknownReason === 'stale')
    return `The last entry was ${formatAge(lastEntryMs, nowMs)}. If the furnace has been on blast with no cast since, treat the hearth as full. ${RESTART_ADVICE}`;
  if (futureEntryMs !== null)
    return `An entry is dated ${formatRelativeTime(futureEntryMs, nowMs)}, which is later than this phone’s clock. Correct the clock or the cast, or type the production and cast end again.`;
  const clockAdvice =
    status === 'red' ? 'The time without iron or slag is past its red limit: tap now. ' : '';
  return `${clockAdvice}No recent cast is confirmed as dry, so the hearth may be full. ${RESTART_ADVICE}`;
}

function describeClockLimit({ kind, startMs }: CastClock, { status, isCasting, atMs }: HearthLevel): string {
  const duration = formatDuration(atMs - startMs);
  const cause =
    kind === 'closed' ? `No taphole has been open for ${duration}.` : `No slag has run for ${duration}.`;
  const taphole = isCasting ? 'a second taphole' : 'a taphole';
  return status === 'red'
    ? `${cause} Open ${taphole} at once. ${REDUCE_BLAST_ADVICE}`
    : `${cause} Start drilling ${taphole} now.`;
}

function describeCasting({ status, isRising, isSlagRunning }: HearthLevel, tapholeCount: number): string {
  if (status === 'red') return `Keep casting. ${REDUCE_BLAST_ADVICE}`;
  if (isSlagRunning && !isRising)
    return 'Iron and slag are running. Keep the taphole open until it blows dry.';
  const cause = isSlagRunning
    ? 'The furnace is making liquid faster than it drains.'
    : 'Only iron is running, so the slag is still building up.';
  if (status === 'green') return cause;
  return `${cause} ${tapholeCount > 1 ? 'Open a second taphole, or reduce' : 'Reduce'} the blast in steps.`;
}

function describeClosedHearth({ status, statusTimes, atMs }: HearthLevel, drillTimeMin: number): string {
  if (status === 'red') return `Open a taphole at once. ${REDUCE_BLAST_ADVICE}`;
  const drillStartMs = (statusTimes.amberAtMs ?? atMs) - drillTimeMin * MS_PER_MINUTE;
  if (drillStartMs > atMs)
    return `Start drilling by ${formatRelativeTime(drillStartMs, atMs)} to be open before amber.`;
  return `Start drilling now: opening takes about ${formatQuantity(drillTimeMin, 0, 'min')}. If it is delayed, reduce the blast.`;
}

function describeNextAction(
  level: HearthLevel,
  { settings, overdueCasts, checks }: HearthEvaluation,
): string {
  if (level.limitingClock) return describeClockLimit(level.limitingClock, level);
  if (level.isCasting) return describeCasting(level, settings.tapholeCount);
  if (overdueCasts.length > 0 && level.status === 'green') return 'Confirm the cast, or set when it closed.';
  if (checks.isRemainderMissing && level.status !== 'red') return MISSING_REMAINDER_ADVICE;
  return describeClosedHearth(level, settings.drillTimeMin);
}

function describeTypicalRate({ log, settings }: HearthEvaluation): string {
  const typicalRate = `a typical ${formatQuantity(settings.defaultProductionTph, 0, 't/h')}`;
  return (log.rates.at(-1)?.productionTph ?? null) === null
    ? `This uses ${typicalRate}, and a real furnace can fill faster. Enter the production.`
    : `Part of the time since the dry cast uses ${typicalRate}. Set when your rate started.`;
}

/** Returns the tapping advice for `evaluation`. */
export function describeHearth(evaluation: HearthEvaluation): string {
  const { level, settings, overdueCasts, checks, stop, nowMs } = evaluation;
  const stopNotes = stop ? [describeStop(stop, nowMs)] : [];
  if (!level) return [...stopNotes, describeUnknownLevel(evaluation)].join(' ');
  const notes = overdueCasts.map(
    ({ cast, timeoutMs }) =>
      `Taphole ${cast.tapholeNo} is unconfirmed, and counts as closed since ${formatRelativeTime(timeoutMs, level.atMs)}. If it closed earlier, the level is higher than shown.`,
  );
  notes.unshift(...stopNotes);
  // Nothing is made during a stop, so a hearth that is not filling needs no drilling time.
  if (!stop || stop.doubt || level.status !== 'green')
    notes.push((stop?.doubt ? 'If the blast is back: ' : '') + describeNextAction(level, evaluation));
  if (level.productionTph < REDUCED_PRODUCTION_FRACTION * settings.defaultProductionTph)
    notes.push(
      `This assumes that production is still down at ${formatQuantity(level.productionTph, 0, 't/h')}.`,
    );
  if (checks.isRateTypical) notes.push(describeTypicalRate(evaluation));
  if (checks.isLowRateExpired) notes.push('Type the production again to confirm it.');
  return notes.join(' ');
}

/** Returns a warning when a typed tapped mass exceeds what the furnace has made since the last dry cast. */
export function findTappedMassWarning({ checks: { tappedExcess } }: HearthEvaluation): string | null {
  if (!tappedExcess) return null;
  return `That is more ${tappedExcess.liquid} than the furnace made, so only ${formatQuantity(tappedExcess.countedT, 0, 't')} is counted. Check the weight, the production rate and the cast time.`;
}
