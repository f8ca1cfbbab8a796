import { KG_PER_TONNE, MINUTES_PER_HOUR } from '@/lib/core/constants';
import type { PlanningValues } from './planningInputs';

/** The carbon that 1 Nm³ of oxygen gasifies by 2 C + O2 → 2 CO. */
const CARBON_KG_PER_NM3_OXYGEN = 1.072;
/** C + H2O → CO + H2. */
const CARBON_KG_PER_G_WATER = 0.000667;

/**
 * Returns the carbon in t/h that `blastNm3min` gasifies at the tuyeres.
 * Carbon per Nm³ = 1.072 × O2 fraction + 0.000667 × humidity in g/Nm³. Valid while all oxygen and steam react
 * to CO and H2. Evidence level: derived.
 */
export function calculateCarbonRate(
  blastNm3min: number,
  { oxygenPct, humidityGPerNm3 }: Pick<PlanningValues, 'oxygenPct' | 'humidityGPerNm3'>,
): number {
  const carbonKgPerNm3 =
    (CARBON_KG_PER_NM3_OXYGEN * oxygenPct) / 100 + CARBON_KG_PER_G_WATER * humidityGPerNm3;
  return (blastNm3min * MINUTES_PER_HOUR * carbonKgPerNm3) / KG_PER_TONNE;
}
