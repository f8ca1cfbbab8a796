import { KG_PER_TONNE, MM_PER_M } from '@/lib/core/constants';
import { formatDuration } from '@/lib/display/clockTime';
import type { StatusLabel } from '@/lib/display/figures';
import { formatDayTime } from '@/lib/display/formatDate';
import { formatEnteredQuantity, formatQuantity, formatRange } from '@/lib/display/formatNumber';
import {
  classifyWaterLoop,
  type LeakReason,
  type LoopBalance,
  type LoopCondition,
  type LoopReading,
} from '@/lib/engine/operations/cooling/classifyWaterLoop';
import {
  calculateLeakCokeRate,
  LOOP_TEMPERATURE_RANGE_C,
  type WaterLoop,
} from '@/lib/engine/operations/cooling/leakBalance';
import type { ActionPlanId } from '@/lib/features/operations/action-plans/actionPlan';
import type { StoredLoopReading } from '@/lib/storage/tables/operations/coolingRounds';
import type { StoredWaterLoop } from '@/lib/storage/tables/operations/coolingSetup';
import { LOOP_READING_INPUTS } from './waterSupplyInputs';

export interface LoopEvaluation {
  loop: StoredWaterLoop;
  /** The readings, oldest first. */
  readings: readonly StoredLoopReading[];
  condition: LoopCondition;
  statusLabel: StatusLabel;
  /** What the balance says, and what to do. */
  text: string;
  actionPlanIds: ActionPlanId[];
  /** The coke that the leak costs, or null unless a loss is detected. */
  cokeKgPerT: number | null;
}

const REASON_TEXTS: Record<Exclude<LeakReason, 'loss' | 'gain'>, string> = {
  signs: 'Rising H₂ or a wet tuyere means water in the furnace, whatever the balance says.',
  rate: 'That is a large leak.',
  accumulated: 'It has gone on long enough to chill the hearth.',
  blastOff: 'With the blast off, the water collects in the furnace.',
};

export function resolveLoop({ volumeM3, tankAreaM2, normalLossKgPerH }: StoredWaterLoop): WaterLoop {
  return { volumeM3, tankAreaM2, normalLossKgPerH: normalLossKgPerH ?? 0 };
}

export function convertToLoopReading({
  at,
  values,
  isRestart,
  isBlastOff,
  hasLeakSigns,
}: StoredLoopReading): LoopReading {
  return {
    atMs: Date.parse(at),
    levelM: values.levelMm / MM_PER_M,
    temperatureC: (values.supplyC + values.returnC) / 2,
    makeUpTotalM3: values.makeUpTotalM3,
    drainedM3: values.drainedM3 ?? 0,
    isRestart,
    isBlastOff,
    hasLeakSigns,
  };
}

function describeBalance(balance: LoopBalance | null): string {
  if (!balance) return 'The balance needs a second reading.';
  const { outcome, excessKgPerH, lossKgPerH, detectionLimitKgPerH, fromMs, untilMs } = balance;
  const formatRate = (rateKgPerH: number): string => formatQuantity(rateKgPerH, 0, 'kg/h');
  const period = `in the ${formatDuration(untilMs - fromMs)} to ${formatDayTime(untilMs)}`;
  const { min, max } = LOOP_TEMPERATURE_RANGE_C;
  const texts = {
    loss: `It lost ${formatRate(excessKgPerH)} more than normal ${period}.`,
    gain: `It gained ${formatRate(-lossKgPerH)} ${period}. Furnace gas may be entering the loop: test the tank’s gas for CO, and check the readings.`,
    noneDetected: `No loss above ${formatRate(detectionLimitKgPerH)} detected ${period}.`,
    tooShort: `This interval cannot detect a loss below ${formatRate(detectionLimitKgPerH)}. Read again after a longer one.`,
    outOfRange: `The balance holds only for water at ${formatRange(min, max, 0, '°C')}.`,
  };
  return texts[outcome];
}

function describeLoopStatus({ status, reasons, age, balance }: LoopCondition): StatusLabel {
  if (status === 'green') return { tone: 'green', label: 'None detected' };
  if (status)
    return {
      tone: status,
      label: { signs: 'Leak signs', gain: 'Gaining' }[reasons[0] as string] ?? 'Losing water',
    };
  const labels = {
    unread: 'Not read',
    overdue: 'Overdue',
    future: 'Check the time',
    current: balance?.outcome === 'outOfRange' ? 'Out of range' : 'Read again',
  };
  return { tone: 'neutral', label: labels[age] };
}

function listLeakPlans(reasons: readonly LeakReason[], hasWetTuyere: boolean): ActionPlanId[] {
  if (hasWetTuyere) return ['tuyere-water-leak', 'stave-leak'];
  if (reasons.includes('signs')) return ['stave-leak', 'tuyere-water-leak'];
  return reasons.length > 0 ? ['stave-leak'] : [];
}

export function evaluateLoop(
  loop: StoredWaterLoop,
  readings: readonly StoredLoopReading[],
  {
    hasWetTuyere,
    isBlastOff,
    outputTpd,
    nowMs,
  }: { hasWetTuyere: boolean; isBlastOff: boolean; outputTpd: number; nowMs: number },
): LoopEvaluation {
  const states = readings.map((reading) =>
    convertToLoopReading({
      ...reading,
      isBlastOff: reading.isBlastOff || (isBlastOff && reading === readings.at(-1)),
    }),
  );
  const ownCondition = classifyWaterLoop(resolveLoop(loop), states, nowMs);
  const condition: LoopCondition = hasWetTuyere
    ? { ...ownCondition, status: 'red', reasons: [...new Set(['signs' as const, ...ownCondition.reasons])] }
    : ownCondition;
  const { balance, reasons, accumulatedKg } = condition;
  const isLoss = balance?.outcome === 'loss';
  const sentences = [
    hasWetTuyere && 'The tuyere watch shows a leaking tuyere.',
    readings.length > 0 ? describeBalance(balance) : 'Take two readings, some hours apart.',
    isLoss && `About ${formatQuantity(accumulatedKg / KG_PER_TONNE, 1, 't')} has gone so far.`,
    ...reasons.map((reason) => reason !== 'loss' && reason !== 'gain' && REASON_TEXTS[reason]),
    isLoss && 'Find the circuit and isolate it.',
  ];
  return {
    loop,
    readings,
    condition,
    statusLabel: describeLoopStatus(condition),
    text: sentences.filter(Boolean).join(' '),
    actionPlanIds: listLeakPlans(reasons, hasWetTuyere),
    cokeKgPerT: isLoss ? calculateLeakCokeRate(balance.excessKgPerH, outputTpd) : null,
  };
}

/** Returns the message for a make-up total that runs backward against a neighbor of `reading` among `readings`, or null. */
export function findMeterError(
  reading: StoredLoopReading,
  readings: readonly StoredLoopReading[],
): string | null {
  const others = readings.filter(({ id }) => id !== reading.id);
  const previous = others.filter(({ at }) => at <= reading.at).at(-1);
  const next = others.find(({ at }) => at > reading.at);
  const formatTotal = ({ values, at }: StoredLoopReading): string =>
    `${formatEnteredQuantity(values.makeUpTotalM3, LOOP_READING_INPUTS.makeUpTotalM3)} at ${formatDayTime(at)}`;
  if (previous && !reading.isRestart && reading.values.makeUpTotalM3 < previous.values.makeUpTotalM3)
    return `The meter read ${formatTotal(previous)}. Enter its running total, or start the balance again.`;
  if (next && !next.isRestart && reading.values.makeUpTotalM3 > next.values.makeUpTotalM3)
    return `The meter read only ${formatTotal(next)}, which is later.`;
  return null;
}
