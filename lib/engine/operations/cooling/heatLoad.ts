import { calculateCircleArea } from '@/lib/core/geometry';

/** Density × specific heat of water, in kW per m³/h and °C. It holds within 1 % from 20 to 50 °C. */
const WATER_HEAT_KW_PER_M3H_C = 1.155;
const FLOW_METER_UNCERTAINTY = 0.05;
const SECONDS_PER_HOUR = 3600;
const MJ_PER_KW_DAY = 86.4;

/** Parallel pipes of one bore. */
export interface Pipes {
  count: number;
  boreM: number;
}

/**
 * Returns the heat in kW that liquid water carries away. It does not apply to evaporative cooling.
 * Load = flow × density × specific heat × temperature rise. Evidence level: derived.
 */
export function calculateHeatLoad(flowM3h: number, riseC: number): number {
  return WATER_HEAT_KW_PER_M3H_C * flowM3h * riseC;
}

/** The inverse of `calculateHeatLoad`. */
export function calculateWaterRise(loadKw: number, flowM3h: number): number {
  return loadKw / calculateHeatLoad(flowM3h, 1);
}

/** Returns the velocity in m/s. */
export function calculateWaterVelocity(flowM3h: number, pipes: Pipes): number {
  return flowM3h / SECONDS_PER_HOUR / (pipes.count * calculateCircleArea(pipes.boreM));
}

export interface RequiredFlow {
  flowM3h: number;
  forLoadM3h: number;
  /** The flow for the minimum velocity, or null without pipes or a minimum velocity. */
  forVelocityM3h: number | null;
}

/** Returns the greater of the flow that holds `designLoadKw` to `allowedRiseC` and the flow at the minimum velocity. */
export function calculateRequiredFlow(
  designLoadKw: number,
  allowedRiseC: number,
  pipes: Pipes | null,
  minVelocityMPerS: number | null,
): RequiredFlow {
  const forLoadM3h = designLoadKw / calculateHeatLoad(1, allowedRiseC);
  const forVelocityM3h =
    pipes && minVelocityMPerS ? minVelocityMPerS / calculateWaterVelocity(1, pipes) : null;
  return { flowM3h: Math.max(forLoadM3h, forVelocityM3h ?? 0), forLoadM3h, forVelocityM3h };
}

/** Returns the relative uncertainty of a load from two thermometers and a flow meter. It is infinite without a rise. */
export function estimateHeatLoadUncertainty(riseC: number, thermometerErrorC: number): number {
  return riseC > 0 ? Math.hypot((Math.SQRT2 * thermometerErrorC) / riseC, FLOW_METER_UNCERTAINTY) : Infinity;
}

/** Returns the cooling loss in MJ per tonne of hot metal. */
export function calculateCoolingLoss(totalLoadKw: number, outputTpd: number): number {
  return (MJ_PER_KW_DAY * totalLoadKw) / outputTpd;
}
