import type { CoolingLimits } from './coolingLimits';
import { calculateHeatLoad, calculateWaterRise, estimateHeatLoadUncertainty, type Pipes } from './heatLoad';

/** The values of one circuit at one time. Null was not read. */
export interface CircuitReading {
  atMs: number;
  flowM3h: number | null;
  inletC: number | null;
  outletC: number | null;
  bodyC: number | null;
  /** An imported rise, which applies without both temperatures. */
  riseC: number | null;
  /** An imported load, which applies without a flow and a rise. */
  loadKw: number | null;
}

export interface CircuitModel {
  /** The cooled area, or null for tuyeres, and where the area is unknown. */
  areaM2: number | null;
  pipes: Pipes | null;
  /** The greater of each thermometer's accuracy and half its resolution. */
  thermometerErrorC: number;
  hasBodySensor: boolean;
  limits: CoolingLimits;
}

export interface HeatLoad {
  nominalKw: number;
  /** `nominalKw` plus its uncertainty. */
  upperKw: number;
  /** The load's relative uncertainty. Null for an imported load whose rise is unknown. */
  uncertainty: number | null;
  /** A refused load has no value to show or to add up. */
  quality: 'good' | 'rough' | 'refused';
}

export interface CircuitMeasurement {
  riseC: number | null;
  /** The heat load, or null without a flow or a rise. Zero flow is an alarm and never a zero load. */
  load: HeatLoad | null;
}

const MAX_GOOD_UNCERTAINTY = 0.2;
const MAX_ROUGH_UNCERTAINTY = 0.5;

function findRise({ flowM3h, inletC, outletC, riseC, loadKw }: CircuitReading): number | null {
  if (inletC !== null && outletC !== null) return outletC - inletC;
  return riseC ?? (loadKw !== null && flowM3h ? calculateWaterRise(loadKw, flowM3h) : null);
}

function classifyUncertainty(uncertainty: number): HeatLoad['quality'] {
  if (uncertainty <= MAX_GOOD_UNCERTAINTY) return 'good';
  return uncertainty <= MAX_ROUGH_UNCERTAINTY ? 'rough' : 'refused';
}

export function measureCircuit(reading: CircuitReading, thermometerErrorC: number): CircuitMeasurement {
  const { flowM3h, loadKw } = reading;
  const riseC = findRise(reading);
  if (flowM3h === 0) return { riseC, load: null };
  if (flowM3h === null || riseC === null) {
    if (loadKw === null) return { riseC, load: null };
    const quality = loadKw > 0 ? 'good' : 'refused';
    return {
      riseC,
      load: { nominalKw: loadKw, upperKw: loadKw > 0 ? loadKw : Infinity, uncertainty: null, quality },
    };
  }
  const nominalKw = calculateHeatLoad(flowM3h, riseC);
  const uncertainty = estimateHeatLoadUncertainty(riseC, thermometerErrorC);
  const upperKw = riseC > 0 ? nominalKw * (1 + uncertainty) : Infinity;
  return { riseC, load: { nominalKw, upperKw, uncertainty, quality: classifyUncertainty(uncertainty) } };
}

/** Returns the load in kW that can be shown, or null. */
export function getUsableLoad({ load }: CircuitMeasurement): number | null {
  return load && load.quality !== 'refused' ? load.nominalKw : null;
}
