import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { MOLAR_MASS_KG_PER_KMOL } from '@/lib/core/constants';
import type { Advice } from '@/lib/display/figures';
import { formatEnteredQuantity, formatQuantity } from '@/lib/display/formatNumber';
import { ASH_OXIDE_KEYS, type AshOxideKey } from '@/lib/engine/furnace/burden/fuelAnalysis';
import {
  ANALYSIS_KEYS,
  isMetallicType,
  MINOR_KEYS,
  type Analysis,
  type MaterialType,
  type MinorAnalysis,
} from '@/lib/engine/furnace/burden/materials';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { MINOR_INPUTS } from './minorInputs';

const MAX_TOTAL_PCT = 100;
const MAX_TOTAL_WITH_FEO_PCT = 101.5;
/** Leaves room for the default minor elements in an analysis that totals 100 % without them. */
const MAX_TOTAL_WITH_MINORS_PCT = 102;
/** Evidence level: practice. They do not apply to dust. */
const MAX_USUAL_MINOR_PCT: MinorAnalysis = { s: 1.5, p: 0.3, mn: 3, tio2: 3, k2o: 1, na2o: 1, zn: 0.1, v: 2 };
const MAX_ASH_TOTAL_PCT = 102;
const OXYGEN_PER_FE_IN_FEO = MOLAR_MASS_KG_PER_KMOL.o / MOLAR_MASS_KG_PER_KMOL.fe;

/** Returns a red error for an impossible analysis, an amber warning for an implausible one, or null. */
export function checkAnalysis(
  name: string,
  analysis: Analysis & Partial<MinorAnalysis> & { type?: MaterialType },
): Advice | null {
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
  const totalWithMinorsPct = totalPct + sumBy(MINOR_KEYS, (key) => analysis[key] ?? 0);
  if (totalWithMinorsPct > MAX_TOTAL_WITH_MINORS_PCT) {
    return {
      tone: 'red',
      text: `${name} adds up to ${formatQuantity(totalWithMinorsPct, 1, '%')} with its minor elements. Check the analysis.`,
    };
  }
  if (analysis.type && isMetallicType(analysis.type)) return null;

  const totalWithFeoPct = roundToDecimals(totalPct + analysis.fe * OXYGEN_PER_FE_IN_FEO, 1);
  if (totalWithFeoPct > MAX_TOTAL_WITH_FEO_PCT) {
    return {
      tone: 'amber',
      text: `${name} adds up to ${formatQuantity(totalWithFeoPct, 1, '%')} with its iron counted as FeO. Check the analysis, unless the iron is metallic.`,
    };
  }
  return null;
}

/** Returns a query for the minor elements of `analysis` that are unusually high, or null. */
export function checkMinorElements(analysis: MinorAnalysis): Advice | null {
  const findings = MINOR_KEYS.filter((key) => analysis[key] > MAX_USUAL_MINOR_PCT[key]).map(
    (key) =>
      `${MINOR_INPUTS[key].label} above ${formatEnteredQuantity(MAX_USUAL_MINOR_PCT[key], MINOR_INPUTS[key])}`,
  );
  if (findings.length === 0) return null;
  return {
    tone: 'amber',
    text: `${findings.join(' and ')} is unusual. Check that the laboratory gives it in this form and in per cent.`,
  };
}

/** Returns a query for an ash analysis whose `entered` oxides total more than an ash can hold, or null. */
export function checkAshAnalysis(name: string, entered: InputValues<AshOxideKey>): Advice | null {
  const totalPct = sumBy(ASH_OXIDE_KEYS, (oxide) => entered[oxide] ?? 0);
  if (totalPct <= MAX_ASH_TOTAL_PCT) return null;
  return {
    tone: 'amber',
    text: `${name}: the oxides of the ash add up to ${formatQuantity(totalPct, 1, '%')}. Check the ash analysis.`,
  };
}
