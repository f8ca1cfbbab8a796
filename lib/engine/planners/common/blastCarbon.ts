import { KG_PER_TONNE, MINUTES_PER_HOUR } from '@/lib/core/constants';
import type { PlanningValues } from './planningInputs';

/** 2 C + O2 → 2 CO. */
const CARBON_KG_PER_NM3_OXYGEN = 1.072;
/** C + H2O → CO + H2. */
const CARBON_KG_PER_G_WATER = 0.000667;

/** Returns the carbon in t/h that `blastNm3min` gasifies at the tuyeres. */
export function calculateCarbonRate(
  blastNm3min: number,
  { oxygenPct, humidityGPerNm3 }: Pick<PlanningValues, 'oxygenPct' | 'humidityGPerNm3'>,
): number {
  const carbonKgPerNm3 =
    (CARBON_KG_PER_NM3_OXYGEN * oxygenPct) / 100 + CARBON_KG_PER_G_WATER * humidityGPerNm3;
  return (blastNm3min * MINUTES_PER_HOUR * carbonKgPerNm3) / KG_PER_TONNE;
}
