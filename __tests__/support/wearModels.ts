import { MS_PER_DAY } from '@/lib/core/constants';
import { MATERIAL_PROPERTIES } from '@/lib/engine/operations/hearth-wear/lining';

export const START_MS = Date.UTC(2027, 0, 1, 8);

function createLining(radiusM, carbonM, cupM) {
  const layers = [
    { ...MATERIAL_PROPERTIES.microporeCarbon, endDepthM: carbonM },
    { ...MATERIAL_PROPERTIES.ceramicCup, endDepthM: carbonM + cupM },
  ];
  return { lining: { radiusM, layers }, builtCarbonM: carbonM, builtLiningM: carbonM + cupM };
}

/** Micropore carbon, then a ceramic cup. */
export const WALL_POINT = { ...createLining(6.4, 1.2, 0.3), coldDepthM: 0.1, hotDepthM: 0.25 };
export const BOTTOM_POINT = { ...createLining(null, 2, 0.8), coldDepthM: 0.4, hotDepthM: 0.9 };
export const LONE_POINT = { ...WALL_POINT, coldDepthM: null };

export function createWearReading(day, coldC, hotC, fields = {}) {
  const atMs = START_MS + day * MS_PER_DAY;
  return {
    atMs,
    coldC,
    hotC,
    staveFluxKwPerM2: null,
    shellC: null,
    waterC: 35,
    isNearStop: false,
    ...fields,
  };
}

/** Returns a past high of a year before day 0, declared on day 0. */
export function createPastHigh(coldC, hotC) {
  return createWearReading(-365, coldC, hotC, { coversUntilMs: START_MS });
}
