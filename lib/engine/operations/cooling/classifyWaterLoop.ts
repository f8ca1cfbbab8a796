import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import { getWorstStatus, type Status } from '@/lib/core/status';
import {
  calculateLeakRate,
  estimateBalanceUncertainty,
  LOOP_TEMPERATURE_RANGE_C,
  type LeakRate,
  type LoopState,
  type WaterLoop,
} from './leakBalance';
import { classifyReadingAge, listClockViews, type ReadingAge } from './readingAge';

export interface LoopReading extends LoopState {
  /** The balance starts again here, as after a refill or a new meter. */
  isRestart: boolean;
  isBlastOff: boolean;
  /** Rising H₂ in the top gas, or a wet tuyere. */
  hasLeakSigns: boolean;
}

export interface LoopBalance extends LeakRate {
  /** The loss beyond the loop's normal loss. */
  excessKgPerH: number;
  /** Twice the uncertainty: a smaller excess cannot be told from none. */
  detectionLimitKgPerH: number;
  outcome: 'loss' | 'gain' | 'noneDetected' | 'tooShort' | 'outOfRange';
}

export type LeakReason = 'signs' | 'rate' | 'accumulated' | 'blastOff' | 'loss' | 'gain';

export interface LoopCondition {
  /** The status, or null where the evidence does not support green and nothing is amber or red. */
  status: Status | null;
  /** Why the status is amber or red, most urgent first. */
  reasons: LeakReason[];
  /** The balance that sets the status. It is an earlier one while the last reading cannot disprove it. */
  balance: LoopBalance | null;
  accumulatedKg: number;
  age: ReadingAge;
}

const LEAK_LIMITS = { redKgPerH: 500, redAccumulatedKg: 4000, maxDetectionKgPerH: 250 };
const AMBER_REASONS: readonly LeakReason[] = ['loss', 'gain'];

function calculateBalance(loop: WaterLoop, readings: readonly LoopReading[]): LoopBalance {
  const rate = calculateLeakRate(loop, readings);
  const excessKgPerH = rate.lossKgPerH - loop.normalLossKgPerH;
  const detectionLimitKgPerH = 2 * rate.uncertaintyKgPerH;
  const { min, max } = LOOP_TEMPERATURE_RANGE_C;
  function getOutcome(): LoopBalance['outcome'] {
    if (excessKgPerH > detectionLimitKgPerH) return 'loss';
    if (rate.lossKgPerH < -detectionLimitKgPerH) return 'gain';
    if (detectionLimitKgPerH > LEAK_LIMITS.maxDetectionKgPerH) return 'tooShort';
    const ends = [readings[0], readings[readings.length - 1]];
    return ends.every(({ temperatureC }) => temperatureC >= min && temperatureC <= max)
      ? 'noneDetected'
      : 'outOfRange';
  }
  return { ...rate, excessKgPerH, detectionLimitKgPerH, outcome: getOutcome() };
}

/**
 * Returns the balance that ends at `readings[endIndex]`, or null if none does. It tries the last interval,
 * the shortest one that is precise enough and a whole day, so that frequent readings hide no slow leak.
 */
export function findLoopBalance(
  loop: WaterLoop,
  readings: readonly LoopReading[],
  endIndex: number,
): LoopBalance | null {
  const preciseMs = ((2 * estimateBalanceUncertainty(loop)) / LEAK_LIMITS.maxDetectionKgPerH) * MS_PER_HOUR;
  const endMs = readings[endIndex].atMs;
  const startIndexes = [MS_PER_MINUTE, preciseMs, MS_PER_DAY].map((minDurationMs) => {
    let index = endIndex;
    while (index > 0 && !readings[index].isRestart && endMs - readings[index].atMs < minDurationMs)
      index -= 1;
    return index;
  });
  const balances = [...new Set(startIndexes)]
    .filter((index) => endMs - readings[index].atMs >= MS_PER_MINUTE)
    .map((index) => calculateBalance(loop, readings.slice(index, endIndex + 1)));
  const listByOutcome = (outcome: LoopBalance['outcome']): LoopBalance[] =>
    balances.filter((balance) => balance.outcome === outcome);
  const losses = listByOutcome('loss').sort((first, second) => second.excessKgPerH - first.excessKgPerH);
  return (
    [...losses, ...listByOutcome('gain'), ...listByOutcome('noneDetected')].at(0) ?? balances.at(-1) ?? null
  );
}

function isConclusive(balance: LoopBalance | null): boolean {
  return balance !== null && balance.outcome !== 'tooShort' && balance.outcome !== 'outOfRange';
}

/** Returns the greatest excess in kg up to `endIndex`, counted from any start inside the unbroken run of detected losses. */
function calculateAccumulatedLoss(
  loop: WaterLoop,
  readings: readonly LoopReading[],
  endIndex: number,
): number {
  let runStartMs = readings[endIndex].atMs;
  for (let index = endIndex; index > 0; index -= 1) {
    const balance = findLoopBalance(loop, readings, index);
    if (balance?.outcome === 'loss') runStartMs = Math.min(runStartMs, balance.fromMs);
    else if (isConclusive(balance)) break;
  }
  let [totalKg, maxKg] = [0, 0];
  for (let index = endIndex; index > 0 && readings[index - 1].atMs >= runStartMs; index -= 1) {
    const durationH = (readings[index].atMs - readings[index - 1].atMs) / MS_PER_HOUR;
    if (readings[index].isRestart || durationH === 0) continue;
    totalKg += calculateBalance(loop, readings.slice(index - 1, index + 1)).excessKgPerH * durationH;
    maxKg = Math.max(maxKg, totalKg);
  }
  return maxKg;
}

function assessReadings(loop: WaterLoop, readings: readonly LoopReading[]): Omit<LoopCondition, 'age'> {
  const lastIndex = readings.length - 1;
  const lastBalance = findLoopBalance(loop, readings, lastIndex);
  let [index, conclusiveBalance] = [lastIndex, lastBalance];
  while (index > 0 && !isConclusive(conclusiveBalance)) {
    index -= 1;
    conclusiveBalance = findLoopBalance(loop, readings, index);
  }
  const outcome = conclusiveBalance?.outcome;
  const isLoss = outcome === 'loss';
  const accumulatedKg = isLoss ? calculateAccumulatedLoss(loop, readings, index) : 0;
  const conditions: Record<LeakReason, boolean> = {
    signs: readings[lastIndex].hasLeakSigns,
    rate: isLoss && Math.round(conclusiveBalance?.excessKgPerH ?? 0) > LEAK_LIMITS.redKgPerH,
    accumulated: accumulatedKg >= LEAK_LIMITS.redAccumulatedKg,
    blastOff: isLoss && readings.slice(index).some(({ isBlastOff }) => isBlastOff),
    loss: isLoss,
    gain: outcome === 'gain',
  };
  const reasons = getKeys(conditions).filter((reason) => conditions[reason]);
  const statuses = reasons.map((reason) => (AMBER_REASONS.includes(reason) ? 'amber' : 'red'));
  return {
    status: reasons.length > 0 || isConclusive(lastBalance) ? getWorstStatus(statuses) : null,
    reasons,
    balance: isLoss || outcome === 'gain' ? conclusiveBalance : lastBalance,
    accumulatedKg,
  };
}

/** Returns the condition at `nowMs` from `readings`, which are oldest first. */
export function classifyWaterLoop(
  loop: WaterLoop,
  readings: readonly LoopReading[],
  nowMs: number,
): LoopCondition {
  const age = classifyReadingAge(readings, nowMs);
  if (age === 'unread') return { status: null, reasons: [], balance: null, accumulatedKg: 0, age };
  const conditions = listClockViews(readings, nowMs).map((view) => assessReadings(loop, view));
  const worstStatus = getWorstStatus(conditions.flatMap(({ status }) => status ?? []));
  const condition = conditions.find(({ status }) => status === worstStatus) ?? conditions[0];
  return {
    ...condition,
    status: condition.status === 'green' && age !== 'current' ? null : condition.status,
    age,
  };
}
