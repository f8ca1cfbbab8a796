import { HOURS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import type { Status } from '@/lib/core/status';
import { floorToMinute, formatAge } from '@/lib/display/clockTime';
import type { StatusLabel } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { estimateCastingPractice } from '@/lib/engine/furnace/setup/estimateCastingPractice';
import { classifyTaphole, type TapholeCondition } from '@/lib/engine/operations/tapholes/classifyTaphole';
import { resolveInnerVolume } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { TapholeLog } from '@/lib/storage/tables/operations/tapholeLogs';

export const TAPHOLE_CHECK_VALIDITY_MS = HOURS_PER_DAY * MS_PER_HOUR;
const TONES_BY_URGENCY = ['red', 'amber', 'neutral', 'green'];

export interface TapholeFinding extends StatusLabel {
  tone: Status | 'neutral';
  reason: string;
}

export function getDefaultTargetLength(furnace: Furnace): number {
  return estimateCastingPractice(resolveInnerVolume(furnace)).tapholeLengthM;
}

/** Returns the first of the most urgent of `findings`. An unknown condition is more urgent than green. */
export function getWorstFinding<Finding extends StatusLabel>(findings: readonly Finding[]): Finding {
  return findings.reduce((worst, finding) =>
    TONES_BY_URGENCY.indexOf(finding.tone) < TONES_BY_URGENCY.indexOf(worst.tone) ? finding : worst,
  );
}

function describeLength({ length, lengthPct, isShortRun }: TapholeCondition): TapholeFinding {
  const fact = `The length is ${formatQuantity(lengthPct, 0, '%')} of the target`;
  const remedy = 'Cast dry, and add clay in steps to rebuild it.';
  if (isShortRun)
    return {
      tone: 'red',
      label: 'Short 3 times',
      reason: `${fact}, and the last three holes were all short. ${remedy}`,
    };
  if (length.status === 'red')
    return {
      tone: 'red',
      label: 'Too short',
      reason: `${fact}, so the hearth wall is poorly protected. ${remedy}`,
    };
  if (length.position === 'low') return { tone: 'amber', label: 'Short', reason: `${fact}. ${remedy}` };
  if (length.position === 'high')
    return {
      tone: 'amber',
      label: 'Long',
      reason: `${fact}. Use a little less clay: a long hole is slow to open.`,
    };
  return { tone: 'green', label: 'Good', reason: `${fact}.` };
}

function describeDrilling({ drillStatus }: TapholeCondition, drillTimeMin: number): TapholeFinding {
  const fact = `Drilling took ${formatQuantity(drillTimeMin, 0, 'min')}`;
  const remedy = 'Check the bit, the angle and the clay, and start earlier.';
  if (drillStatus === 'red')
    return {
      tone: 'red',
      label: 'Hard to open',
      reason: `${fact}, over the limit of 30\u00A0min. ${remedy}`,
    };
  if (drillStatus === 'amber')
    return { tone: 'amber', label: 'Slow to open', reason: `${fact}, over the usual 15\u00A0min. ${remedy}` };
  return { tone: 'green', label: 'Good', reason: `${fact}.` };
}

/** Returns the condition that the first of `logs` shows. `logs` are the checks of one taphole, newest first. */
export function describeTapholeCheck(
  logs: readonly TapholeLog[],
  targetLengthM = logs[0].targetLengthM,
): TapholeFinding {
  const condition = classifyTaphole(logs, targetLengthM);
  const findings = [describeLength(condition), describeDrilling(condition, logs[0].drillTimeMin)];
  return { ...getWorstFinding(findings), reason: findings.map(({ reason }) => reason).join(' ') };
}

/** Returns the condition of a taphole at `nowMs`. A stale check keeps amber or red, but is never green. */
export function evaluateTaphole(
  logs: readonly TapholeLog[],
  targetLengthM: number,
  nowMs: number,
): TapholeFinding {
  if (logs.length === 0)
    return { tone: 'neutral', label: 'No check', reason: 'No length has been recorded.' };
  const finding = describeTapholeCheck(logs, targetLengthM);
  const ageMs = nowMs - floorToMinute(logs[0].at);
  if (ageMs >= 0 && ageMs <= TAPHOLE_CHECK_VALIDITY_MS) return finding;
  const reason = `The last check was ${formatAge(logs[0].at, nowMs)}. ${finding.reason}`;
  return finding.tone === 'green' ? { tone: 'neutral', label: 'Check due', reason } : { ...finding, reason };
}
