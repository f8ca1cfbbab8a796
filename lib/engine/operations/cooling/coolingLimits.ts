import type { CoolingZone } from './coolingZones';

export const COOLER_TYPES = [
  'castIronStave',
  'copperStave',
  'copperPlates',
  'hearthCooler',
  'jacket',
  'spray',
  'tuyere',
] as const;
export type CoolerType = (typeof COOLER_TYPES)[number];

/** A value above a limit, or a velocity below it, raises the alarm. Null is no limit. */
export interface CoolingLimits {
  fluxAmberKwPerM2: number | null;
  fluxRedKwPerM2: number | null;
  bodyAmberC: number | null;
  bodyRedC: number | null;
  riseAmberC: number | null;
  riseRedC: number | null;
  outletAmberC: number | null;
  minVelocityMPerS: number | null;
}

type LimitPair = readonly [amber: number, red?: number];

// Evidence level of both tables: practice.
const COOLER_LIMITS: Record<
  CoolerType,
  { flux?: LimitPair; body?: LimitPair; rise?: LimitPair; velocity?: number }
> = {
  castIronStave: { flux: [40, 70], body: [250, 400], rise: [10], velocity: 1.5 },
  copperStave: { flux: [80, 200], body: [120, 150], rise: [10], velocity: 2 },
  copperPlates: { flux: [60, 150], body: [120, 200], rise: [12], velocity: 1.5 },
  hearthCooler: { velocity: 1.5 },
  jacket: { flux: [15, 25], body: [80, 120], rise: [10], velocity: 1 },
  spray: { flux: [15, 25], body: [80, 120], rise: [10] },
  tuyere: { rise: [10, 15], velocity: 12 },
};
const ZONE_FLUX_LIMITS: Partial<Record<CoolingZone, LimitPair>> = {
  upperStack: [20, 35],
  hearthWall: [12, 17],
  bottom: [7, 10],
};
/** Untreated water deposits scale above the lower limit. */
const OUTLET_AMBER_C = { open: 45, closed: 60 };

/** Returns the default limits of a circuit. Where its zone and its cooler both limit the flux, the lower applies. */
export function getDefaultCoolingLimits(
  zone: CoolingZone,
  cooler: CoolerType,
  isOpenCircuit: boolean,
): CoolingLimits {
  const { flux, body, rise, velocity } = COOLER_LIMITS[cooler];
  const getFluxLimit = (index: 0 | 1): number | null => {
    const limits = [flux, ZONE_FLUX_LIMITS[zone]].flatMap((pair) => pair?.[index] ?? []);
    return limits.length > 0 ? Math.min(...limits) : null;
  };
  return {
    fluxAmberKwPerM2: getFluxLimit(0),
    fluxRedKwPerM2: getFluxLimit(1),
    bodyAmberC: body?.[0] ?? null,
    bodyRedC: body?.[1] ?? null,
    riseAmberC: rise?.[0] ?? null,
    riseRedC: rise?.[1] ?? null,
    outletAmberC: OUTLET_AMBER_C[isOpenCircuit ? 'open' : 'closed'],
    minVelocityMPerS: velocity ?? null,
  };
}
