import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { MOLAR_MASS_KG_PER_KMOL } from '@/lib/core/constants';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { ANALYSIS_KEYS, type Analysis } from '@/lib/engine/furnace/burden/materials';

const MAX_TOTAL_PCT = 100;
const MAX_TOTAL_WITH_FEO_PCT = 101.5;
const OXYGEN_PER_FE_IN_FEO = MOLAR_MASS_KG_PER_KMOL.o / MOLAR_MASS_KG_PER_KMOL.fe;

/** Returns a red error for an impossible analysis, an amber warning for an implausible one, or null. */
export function checkAnalysis(name: string, analysis: Analysis): Advice | null {
  const totalPct = roundToDecimals(
    sumBy(ANALYSIS_KEYS, (key) => analysis[key]),
    2,
  );
  if (totalPct > MAX_TOTAL_PCT) {
    return {
      tone: 'red',
      text: `${name}: Fe, SiO₂, Al₂O₃, CaO, MgO and C add up to ${formatQuantity(totalPct, 2, '%')}. They cannot exceed 100 %.`,
    };
  }
  const totalWithFeoPct = roundToDecimals(totalPct + analysis.fe * OXYGEN_PER_FE_IN_FEO, 1);
  if (totalWithFeoPct > MAX_TOTAL_WITH_FEO_PCT) {
    return {
      tone: 'amber',
      text: `${name} adds up to ${formatQuantity(totalWithFeoPct, 1, '%')} with its iron counted as FeO. Check the analysis, unless the iron is metallic.`,
    };
  }
  return null;
}
