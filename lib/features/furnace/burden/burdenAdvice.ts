import { getKeys } from '@/lib/core/records';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity, formatRange } from '@/lib/display/formatNumber';
import { classifyRangeCheck } from '@/lib/display/rangeCheck';
import { sumDryMass } from '@/lib/engine/furnace/burden/materials';
import type { BurdenEvaluation } from './evaluateBurden';
import { MATERIAL_TYPE_LABELS } from './materialInputs';
import type { MinorChecks } from './minorChecks';
import type { MinorCheckKey } from './minorQuantities';
import type { SlagChecks } from './slagChecks';

/** The slag MgO above which more MgO raises the liquidus of a high-alumina slag. */
const MAX_USEFUL_MGO_PCT = 10;
/** Evidence level of both: practice. */
const MAX_NUT_COKE_PCT = 25;
const MAX_METALLIC_KG_PER_THM = { scrap: 150, hbi: 200 };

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
    if (!check || check.unratedLabel) return [];
    const { status, position } = classifyRangeCheck(check);
    if (position === 'within') return [];
    const isMgoSaturated =
      key === 'mgoToAl2o3' && position === 'low' && checks.mgo.value >= MAX_USEFUL_MGO_PCT;
    const text = isMgoSaturated ? ALUMINA_DILUTION_ADVICE : SLAG_ADVICE[key][position];
    return text ? [{ tone: status, text: convertProse(text) }] : [];
  });
}

const MINOR_ADVICE: Record<MinorCheckKey, { low?: string; high: string }> = {
  p: {
    high: 'Phosphorus is high, and the furnace cannot remove it. Use ore and coke with less P, and recycle less steel slag.',
  },
  s: {
    high: 'Hot metal sulphur is high. Check first for a cooling furnace. Then raise B2, or cut the sulphur in the fuel.',
  },
  mn: {
    low: 'Manganese is below the specification. Charge manganese ore.',
    high: 'Manganese is high. Cut manganese ore and steel slag.',
  },
  ti: {
    high: 'Titanium is high; hearth protection needs only 0.08 to 0.15 %. If casts run badly, lower silicon or TiO₂.',
  },
  sLoad: { high: 'The sulphur load is high. Use coke or coal with less sulphur, or make more slag.' },
  alkaliLoad: {
    high: 'Alkalis weaken coke and build scaffolds. Cut the largest source, and lower B2 for a while, accepting more sulphur.',
  },
  znLoad: {
    high: 'Zinc builds scaffolds and damages the lining. Recycle less dust and sludge, and keep the centre open. Basicity does not help.',
  },
  tio2Load: {
    low: 'The TiO₂ load is below your minimum for hearth protection. Charge a titanium-bearing ore.',
    high: 'This much TiO₂ makes slag and iron sluggish. 5 to 10 kg/t protects the hearth, and 10 to 20 kg/t treats a hot spot for a limited time.',
  },
};

function listMinorAdvice(checks: MinorChecks): Advice[] {
  return getKeys(checks).flatMap((key) => {
    const check = checks[key];
    if (!check || check.unratedLabel) return [];
    const { status, position } = classifyRangeCheck(check);
    const text = position === 'within' ? undefined : MINOR_ADVICE[key][position];
    return text ? [{ tone: status, text: convertProse(text) }] : [];
  });
}

export function listRateWarnings({ inputs, result, bands }: BurdenEvaluation): string[] {
  const warnings: string[] = [];
  const fuelKgPerThm = Math.round(result.fuelKgPerThm);
  if (fuelKgPerThm < bands.fuelMinKgPerThm || fuelKgPerThm > bands.fuelMaxKgPerThm) {
    const range = formatRange(bands.fuelMinKgPerThm, bands.fuelMaxKgPerThm, 0, 'kg/t');
    warnings.push(
      `A fuel rate of ${formatQuantity(fuelKgPerThm, 0, 'kg/t')} is outside the usual ${range}. Check the coke and ore weights.`,
    );
  }
  const nutCokePct = Math.round((100 * result.nutCokeKgPerThm) / result.cokeKgPerThm);
  if (nutCokePct > MAX_NUT_COKE_PCT)
    warnings.push(
      `Nut coke is ${nutCokePct} % of all coke. Above about ${MAX_NUT_COKE_PCT} %, the coke layers get too thin to carry the gas.`,
    );
  for (const type of getKeys(MAX_METALLIC_KG_PER_THM)) {
    const maxKgPerThm = MAX_METALLIC_KG_PER_THM[type];
    if (sumDryMass(inputs.materials, (otherType) => otherType === type) / result.hmPerChargeT > maxKgPerThm)
      warnings.push(
        `${MATERIAL_TYPE_LABELS[type]} is above the usual limit of ${formatQuantity(maxKgPerThm, 0, 'kg/t')}. Watch the top gas temperature, which falls with the fuel rate.`,
      );
  }
  return warnings;
}

/** Returns what to do about each amber or red result of `evaluation`. */
export function listBurdenAdvice(evaluation: BurdenEvaluation): Advice[] {
  return [
    ...listSlagAdvice(evaluation.checks),
    ...listMinorAdvice(evaluation.minorChecks),
    ...evaluation.analysisWarnings,
    ...listRateWarnings(evaluation).map((text): Advice => ({ tone: 'amber', text })),
  ];
}
