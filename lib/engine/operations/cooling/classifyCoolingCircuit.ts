import { roundToDecimals } from '@/lib/core/arithmetic';
import { classifyValue, getWorstStatus, type Status } from '@/lib/core/status';
import { calculateWaterVelocity } from './heatLoad';
import {
  getUsableLoad,
  measureCircuit,
  type CircuitMeasurement,
  type CircuitModel,
  type CircuitReading,
  type HeatLoad,
} from './measureCircuit';
import { classifyReadingAge, listClockViews, type ReadingAge } from './readingAge';

const CHECK_KINDS = ['flow', 'flux', 'rise', 'body', 'outlet'] as const;
export type CircuitCheckKind = (typeof CHECK_KINDS)[number];

export interface CircuitAlarm {
  kind: CircuitCheckKind | 'noFlow';
  status: 'amber' | 'red';
  /** The value that is compared with the limit. For `flow`, both are velocities. */
  value: number;
  limit: number;
  /** The time of the reading that raised it. */
  atMs: number;
}

export interface CircuitCondition {
  /** The status, or null where the evidence does not support green and nothing is amber or red. */
  status: Status | null;
  alarms: CircuitAlarm[];
  latest: (CircuitMeasurement & { reading: CircuitReading }) | null;
  age: ReadingAge;
}

interface Check {
  alarm: CircuitAlarm | null;
  /** Whether the reading replaces the earlier ones for this check. */
  isConclusive: boolean;
}

const UNCHECKED: Check = { alarm: null, isConclusive: false };

function checkUpperLimits(
  kind: CircuitCheckKind,
  value: number | null,
  [amberLimit, redLimit]: readonly (number | null)[],
  atMs: number,
): Check {
  if (value === null) return UNCHECKED;
  const displayedValue = roundToDecimals(value, 1);
  if (redLimit !== null && displayedValue > redLimit)
    return { alarm: { kind, status: 'red', value, limit: redLimit, atMs }, isConclusive: true };
  const isAmber = amberLimit !== null && displayedValue > amberLimit;
  return {
    alarm: isAmber ? { kind, status: 'amber', value, limit: amberLimit, atMs } : null,
    isConclusive: true,
  };
}

function checkFlow({ flowM3h, atMs }: CircuitReading, { pipes, limits }: CircuitModel): Check {
  if (flowM3h === null) return UNCHECKED;
  if (flowM3h === 0)
    return { alarm: { kind: 'noFlow', status: 'red', value: 0, limit: 0, atMs }, isConclusive: true };
  const limit = limits.minVelocityMPerS;
  if (!pipes || limit === null) return { alarm: null, isConclusive: true };
  const value = calculateWaterVelocity(flowM3h, pipes);
  const { status } = classifyValue(value, 2, { greenMin: limit, amberMin: limit / 2 });
  return {
    alarm: status === 'green' ? null : { kind: 'flow', status, value, limit, atMs },
    isConclusive: true,
  };
}

/** A rough load is judged by its upper end. A refused one raises its nominal alarm, and clears one only if its upper end does. */
function checkFlux(load: HeatLoad | null, { areaM2, limits }: CircuitModel, atMs: number): Check {
  if (!load || areaM2 === null) return UNCHECKED;
  const checkLoad = (loadKw: number): Check =>
    checkUpperLimits('flux', loadKw / areaM2, [limits.fluxAmberKwPerM2, limits.fluxRedKwPerM2], atMs);
  if (load.quality !== 'refused') return checkLoad(load.quality === 'rough' ? load.upperKw : load.nominalKw);
  return { alarm: checkLoad(load.nominalKw).alarm, isConclusive: checkLoad(load.upperKw).alarm === null };
}

function checkReading(kind: CircuitCheckKind, reading: CircuitReading, model: CircuitModel): Check {
  const { limits } = model;
  const { riseC, load } = measureCircuit(reading, model.thermometerErrorC);
  // A rise of zero or less is a thermometer fault, which clears no alarm.
  function checkWaterTemperature(value: number | null, limitPair: readonly (number | null)[]): Check {
    const { alarm, isConclusive } = checkUpperLimits(kind, value, limitPair, reading.atMs);
    return { alarm, isConclusive: isConclusive && (riseC === null || riseC > 0) };
  }
  switch (kind) {
    case 'flow':
      return checkFlow(reading, model);
    case 'flux':
      return checkFlux(load, model, reading.atMs);
    case 'rise':
      return checkWaterTemperature(riseC, [limits.riseAmberC, limits.riseRedC]);
    case 'outlet':
      return checkWaterTemperature(reading.outletC, [limits.outletAmberC, null]);
    case 'body':
      return checkUpperLimits(kind, reading.bodyC, [limits.bodyAmberC, limits.bodyRedC], reading.atMs);
  }
}

/** Returns the alarms of the last reading, and of the last conclusive one: an alarm stands until a reading disproves it. */
function listStandingAlarms(
  kind: CircuitCheckKind,
  readings: readonly CircuitReading[],
  model: CircuitModel,
): CircuitAlarm[] {
  const alarms: CircuitAlarm[] = [];
  for (let index = readings.length - 1; index >= 0; index -= 1) {
    const { alarm, isConclusive } = checkReading(kind, readings[index], model);
    if (alarm && (isConclusive || index === readings.length - 1)) alarms.push(alarm);
    if (isConclusive) break;
  }
  return alarms;
}

/** Returns whether every value was read, and the water gives a load that every limit can be applied to. */
export function isCompleteReading(reading: CircuitReading, model: CircuitModel): boolean {
  const isFluxChecked = model.areaM2 !== null || model.limits.fluxAmberKwPerM2 === null;
  const hasWaterValues = reading.flowM3h !== null && reading.inletC !== null && reading.outletC !== null;
  return (
    isFluxChecked &&
    hasWaterValues &&
    (!model.hasBodySensor || reading.bodyC !== null) &&
    getUsableLoad(measureCircuit(reading, model.thermometerErrorC)) !== null
  );
}

/** Returns the condition at `nowMs` from `readings`, which are oldest first. */
export function classifyCoolingCircuit(
  readings: readonly CircuitReading[],
  model: CircuitModel,
  nowMs: number,
): CircuitCondition {
  const views = listClockViews(readings, nowMs);
  const alarms = CHECK_KINDS.flatMap((kind) => {
    const candidates = views.flatMap((view) => listStandingAlarms(kind, view, model));
    return candidates.find(({ status }) => status === 'red') ?? candidates.slice(0, 1);
  });
  const reading = views[0].at(-1);
  const age = classifyReadingAge(readings, nowMs);
  const isProven = reading !== undefined && age === 'current' && isCompleteReading(reading, model);
  return {
    status: alarms.length > 0 || isProven ? getWorstStatus(alarms.map(({ status }) => status)) : null,
    alarms,
    latest: reading ? { reading, ...measureCircuit(reading, model.thermometerErrorC) } : null,
    age,
  };
}
