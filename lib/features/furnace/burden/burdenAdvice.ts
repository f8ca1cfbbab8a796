import { getKeys } from '@/lib/core/records';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity, formatRange } from '@/lib/display/formatNumber';
import { classifyRangeCheck } from '@/lib/display/rangeCheck';
import type { BurdenEvaluation } from './evaluateBurden';
import type { SlagChecks } from './slagChecks';

/** Above this slag MgO, more MgO raises the liquidus of a high-alumina slag. */
const MAX_USEFUL_MGO_PCT = 10;
/** A fuel rate outside this range points to a mistyped weight. Evidence level: practice. */
const PLAUSIBLE_FUEL_KG_PER_THM = { min: 430, max: 800 };

const SLAG_ADVICE: Record<keyof SlagChecks, { low?: string; high: string }> = {
  b2: {
    low: 'Basicity is low, so less sulphur leaves the iron. Add limestone or cut quartzite.',
    high: 'Basicity is high, so the slag freezes quickly if the hearth cools. Cut limestone or add quartzite.',
  },
  al2o3: {
    high: 'High alumina thickens the slag. Dilute it with more flux or use lower-alumina ore, and keep the hearth hot.',
  },
  mgo: {
    low: 'MgO is low. Replace some limestone with dolomite, or raise MgO in the sinter.',
    high: 'MgO is high, which can raise the liquidus. Cut dolomite.',
  },
  mgoToAl2o3: {
    low: 'There is little MgO for this much alumina. More dolomite makes the slag more fluid, up to 10 % MgO.',
    high: 'There is more MgO than this alumina needs. Less dolomite lowers the slag rate.',
  },
  liquidus: {
    high: 'The liquidus leaves little margin if the hearth cools. Lower basicity or alumina, and keep MgO at or below 10 %.',
  },
  viscosity: {
    low: 'The slag is thinner than usual and may wash the protective skull from the wall. Lower basicity or MgO.',
    high: 'The slag is thick at 1,500 °C and will drain slowly. Raise basicity or MgO, or dilute the alumina.',
  },
};

const ALUMINA_DILUTION_ADVICE =
  'MgO is low for this much alumina, but more dolomite would raise the liquidus. Dilute the alumina instead.';

export function listSlagAdvice(checks: SlagChecks): Advice[] {
  return getKeys(checks).flatMap((key) => {
    const check = checks[key];
    if (!check) return [];
    const { status, position } = classifyRangeCheck(check);
    if (position === 'within') return [];
    const isMgoSaturated =
      key === 'mgoToAl2o3' && position === 'low' && checks.mgo.value >= MAX_USEFUL_MGO_PCT;
    const text = isMgoSaturated ? ALUMINA_DILUTION_ADVICE : SLAG_ADVICE[key][position];
    return text ? [{ tone: status, text: convertProse(text) }] : [];
  });
}

/** Returns what to do about each amber or red result of `evaluation`. */
export function listBurdenAdvice({ checks, result, analysisWarnings }: BurdenEvaluation): Advice[] {
  const advice = [...listSlagAdvice(checks), ...analysisWarnings];
  const { min, max } = PLAUSIBLE_FUEL_KG_PER_THM;
  if (result.fuelKgPerThm < min || result.fuelKgPerThm > max) {
    const fuelRate = formatQuantity(result.fuelKgPerThm, 0, 'kg/t');
    advice.push({
      tone: 'amber',
      text: `A fuel rate of ${fuelRate} is outside the usual ${formatRange(min, max, 0, 'kg/t')}. Check the coke and ore weights.`,
    });
  }
  return advice;
}
