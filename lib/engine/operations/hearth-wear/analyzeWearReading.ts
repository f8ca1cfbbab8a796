import { THOUSAND } from '@/lib/core/constants';
import {
  calculateHeatFlux,
  calculateIsothermDepth,
  calculateIsothermLowerBound,
  IRON_FREEZING_C,
  type FluxSource,
  type Sensor,
} from './conduction';
import { findLayerIndex, type Lining } from './lining';

/** One position in the lining, with a pair of thermocouples or a lone one. */
export interface WearPointModel {
  lining: Lining;
  /** The cold sensor's depth, or null for a lone sensor. */
  coldDepthM: number | null;
  hotDepthM: number;
  builtCarbonM: number;
  /** The carbon and the cup. */
  builtLiningM: number;
}

/** The values of one point at one time. Null was not read. */
export interface WearReading {
  atMs: number;
  coldC: number | null;
  hotC: number | null;
  staveFluxKwPerM2: number | null;
  shellC: number | null;
  waterC: number;
  /** The blast was off, or had been within two days. */
  isNearStop: boolean;
  /** The time up to which a past high is the highest reading. */
  coversUntilMs?: number;
}

/** A fault that one reading shows by itself. */
export type ReadingFault =
  | 'hotMissing'
  | 'coldMissing'
  | 'hotBelowWater'
  | 'coldBelowWater'
  | 'reversed'
  | 'smallDifference'
  | 'tooClose'
  | 'differentLayers'
  | 'fluxMismatch';

export interface Isotherm {
  estimateM: number;
  lowBoundM: number;
  fluxWPerM2: number;
  /** The sensor from which the isotherm was extrapolated. */
  sensor: Sensor;
}

export interface ReadingAnalysis {
  /** The isotherm, or null when no sensor gave a usable temperature. */
  isotherm: Isotherm | null;
  fault: ReadingFault | null;
  /** A sensor has reached the freezing point of iron. */
  isMolten: boolean;
}

const PAIR_LIMITS = { minSpacingM: 0.05, minDifferenceC: 20 };
const MAX_FLUX_RATIO = 1.3;
const DEPTH_TOLERANCE_M = 1e-9;

/** Returns the fault that refuses every reading of the pair at `point`, or null. */
export function findPairFault({ lining, coldDepthM, hotDepthM }: WearPointModel): ReadingFault | null {
  if (coldDepthM === null) return null;
  if (hotDepthM - coldDepthM < PAIR_LIMITS.minSpacingM - DEPTH_TOLERANCE_M) return 'tooClose';
  return findLayerIndex(lining, coldDepthM + DEPTH_TOLERANCE_M) ===
    findLayerIndex(lining, hotDepthM - DEPTH_TOLERANCE_M)
    ? null
    : 'differentLayers';
}

/** Returns the first fault of the sensors of `reading`, or null. */
export function validateThermocoupleReadings(
  point: WearPointModel,
  { coldC, hotC, waterC }: WearReading,
): ReadingFault | null {
  if (hotC === null) return 'hotMissing';
  if (hotC <= waterC) return 'hotBelowWater';
  if (point.coldDepthM === null) return null;
  if (coldC === null) return 'coldMissing';
  if (coldC <= waterC) return 'coldBelowWater';
  if (hotC < coldC) return 'reversed';
  return findPairFault(point) ?? (hotC - coldC < PAIR_LIMITS.minDifferenceC ? 'smallDifference' : null);
}

export function calculateIsotherm(lining: Lining, sensor: Sensor, source: FluxSource): Isotherm {
  const fluxWPerM2 = calculateHeatFlux(lining, sensor, source);
  const estimateM = calculateIsothermDepth(lining, sensor, fluxWPerM2);
  const lowBoundM = Math.min(estimateM, calculateIsothermLowerBound(lining, sensor, source));
  return { estimateM, lowBoundM, fluxWPerM2, sensor };
}

/** Returns the thinner of each depth, and the greater flux. */
function combineIsotherms(first: Isotherm, second: Isotherm): Isotherm {
  return {
    estimateM: Math.min(first.estimateM, second.estimateM),
    lowBoundM: Math.min(first.lowBoundM, second.lowBoundM),
    fluxWPerM2: Math.max(first.fluxWPerM2, second.fluxWPerM2),
    sensor: first.sensor,
  };
}

function createSensor(depthM: number | null, temperatureC: number | null, waterC: number): Sensor | null {
  return depthM !== null && temperatureC !== null && temperatureC > waterC ? { depthM, temperatureC } : null;
}

function findIsotherm(
  point: WearPointModel,
  reading: WearReading,
  coldSensor: Sensor | null,
  hotSensor: Sensor | null,
): Omit<ReadingAnalysis, 'isMolten'> {
  const { lining } = point;
  const fault = validateThermocoupleReadings(point, reading);
  const water = { waterC: reading.waterC, staveFluxWPerM2: THOUSAND * (reading.staveFluxKwPerM2 ?? 0) };
  if (fault !== null || !coldSensor || !hotSensor) {
    const isotherms = [hotSensor, coldSensor].flatMap((sensor) =>
      sensor ? calculateIsotherm(lining, sensor, water) : [],
    );
    return { isotherm: isotherms.length > 0 ? isotherms.reduce(combineIsotherms) : null, fault };
  }
  const isotherm = calculateIsotherm(lining, hotSensor, { coldSensor });
  const fluxRatio = water.staveFluxWPerM2 / isotherm.fluxWPerM2;
  if (reading.staveFluxKwPerM2 === null || Math.max(fluxRatio, 1 / fluxRatio) < MAX_FLUX_RATIO)
    return { isotherm, fault };
  return {
    isotherm: combineIsotherms(isotherm, calculateIsotherm(lining, hotSensor, water)),
    fault: 'fluxMismatch',
  };
}

/**
 * Returns the isotherm of one reading. A refused pair counts as two lone sensors, and the thinner result applies.
 * It assumes steady one-dimensional conduction. Evidence level: derived, and unvalidated.
 */
export function analyzeWearReading(point: WearPointModel, reading: WearReading): ReadingAnalysis {
  const coldSensor = createSensor(point.coldDepthM, reading.coldC, reading.waterC);
  const hotSensor = createSensor(point.hotDepthM, reading.hotC, reading.waterC);
  const { isotherm, fault } = findIsotherm(point, reading, coldSensor, hotSensor);
  const isMolten = Math.max(coldSensor?.temperatureC ?? 0, hotSensor?.temperatureC ?? 0) >= IRON_FREEZING_C;
  if (!isotherm || !isMolten) return { isotherm, fault, isMolten };
  // Only the lining behind a working sensor that is below the freezing point is known to be there.
  const depthM = coldSensor && coldSensor.temperatureC < IRON_FREEZING_C ? coldSensor.depthM : 0;
  return { isotherm: { ...isotherm, estimateM: depthM, lowBoundM: depthM }, fault, isMolten };
}
