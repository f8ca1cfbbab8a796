import { MS_PER_MINUTE } from '@/lib/core/constants';
import { formatAge, formatDuration } from '@/lib/display/clockTime';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatNumber, formatQuantity, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { PROJECTION_HOURS, type HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import { describeStop } from './blastStops';
import type { HearthEvaluation } from './evaluateHearth';
import { describeHearth } from './hearthAdvice';

/** A draining hearth has no time to the danger level, so it shows the time that closing now would leave. */
function getCountdownFigure(level: HearthLevel, hasOverdueCast: boolean, isBlastOff: boolean): Figure {
  const { isCasting, isRising, levelTimes, redIfClosedAtMs, atMs } = level;
  if (levelTimes.redAtMs === atMs) return { label: 'Danger level', value: 'Reached' };
  const isDraining = isCasting && !isRising;
  const risingLabel = hasOverdueCast ? 'If closed, danger within' : 'Danger level in';
  const blastLabel = isDraining ? 'If closed now, danger in' : risingLabel;
  const label = isBlastOff ? 'Once on blast, danger in' : blastLabel;
  const redAtMs = isDraining || isBlastOff ? redIfClosedAtMs : levelTimes.redAtMs;
  if (redAtMs === null) return { label, value: `${PROJECTION_HOURS}+`, unit: 'h' };
  const minutes = Math.floor((redAtMs - atMs) / MS_PER_MINUTE);
  return { label, value: minutes === 0 ? '<1' : formatNumber(minutes, 0), unit: 'min' };
}

export function getHeadlineFigure(evaluation: HearthEvaluation): Figure {
  const { level, overdueCasts, unknownReason, lastEntryMs, nowMs } = evaluation;
  if (level) return getCountdownFigure(level, overdueCasts.length > 0, evaluation.stop?.doubt === null);
  if (unknownReason === 'stale' && lastEntryMs !== null)
    return { label: 'Last entry', value: formatDuration(nowMs - lastEntryMs), unit: 'ago' };
  return { label: 'Danger level in', value: MISSING_VALUE_TEXT };
}

export function listLevelFigures({ level, statusLabel }: HearthEvaluation): Figure[] {
  return [
    {
      label: 'Level',
      value: formatNumber(level && level.levelPct, 0),
      unit: '%',
      status: statusLabel,
    },
    { label: 'Iron', ...describeValue(level && level.ironLevelM, 2, 'm') },
    { label: 'Slag', ...describeValue(level && level.slagLayerM, 2, 'm') },
  ];
}

/** Returns the caveat for a status that is shown without its advice, or null. */
export function describeLevelCaveat(evaluation: HearthEvaluation): string | null {
  const { level, overdueCasts, unknownReason, checks } = evaluation;
  if (unknownReason === 'stale') return describeHearth(evaluation);
  if (evaluation.stop?.doubt) return describeStop(evaluation.stop, evaluation.nowMs);
  if (checks.isRateTypical && overdueCasts.length === 0)
    return 'The level uses a typical production rate, so it may be higher.';
  if (!level || overdueCasts.length === 0) return null;
  const numbers = overdueCasts.map(({ cast }) => cast.tapholeNo).join(', ');
  const subject = overdueCasts.length === 1 ? `Taphole ${numbers} is` : `Tapholes ${numbers} are`;
  return `${subject} not confirmed as casting, so the level may be higher.`;
}

/** Returns one line for a list row. */
export function summarizeLevel({ level, lastEntryMs, nowMs }: HearthEvaluation): string {
  if (level) return `${formatQuantity(level.levelPct, 0, '%')} of tuyere height`;
  return lastEntryMs === null ? 'Nothing recorded' : `Last entry ${formatAge(lastEntryMs, nowMs)}`;
}
