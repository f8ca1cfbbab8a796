import { roundToDecimals, roundToStep, sumBy } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { classifyRangeCheck } from '@/lib/display/rangeCheck';
import { calculateCarbonSaturation } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { isCokeType } from '@/lib/engine/furnace/burden/materials';
import { getFuelLabel } from '@/lib/features/furnace/burden/burdenFigures';
import type { Baseline } from '@/lib/storage/tables/furnace/blastSettings';
import type { BlastChecks } from './blastChecks';
import type { BlastEvaluation } from './evaluateBlast';

const CHECK_ADVICE: Record<keyof BlastChecks, { low?: string; high?: string }> = {
  flame: {
    low: 'The flame is cool, so injected fuel may not burn out and the hearth may lose heat. Add oxygen or blast temperature, or cut steam or injection.',
    high: 'The flame is hot, which raises silicon and can make the burden hang. Add injected fuel or steam, or cut oxygen.',
  },
  topGas: {
    low: 'The top is cold, so the burden dries late and water can condense. Cut oxygen, inject more fuel or charge drier materials.',
    high: 'The top is hot, which wastes heat and strains the top equipment. More oxygen or hotter blast cools it.',
  },
  utilization: {
    low: 'Much of the CO leaves unused. Review the charging pattern and the fines in the burden.',
  },
  velocity: {
    low: 'The blast is too slow to reach the centre. Check the tuyere diameter entered, then consider narrower or fewer tuyeres.',
    high: 'The blast is fast enough to break coke in the raceway. Check the tuyere diameter entered, then consider wider tuyeres or higher pressure.',
  },
  boshGas: {
    high: 'There is a lot of gas for this hearth, which risks hanging and channelling. Add oxygen or lower the output.',
  },
};

const FLAME_FORMULA_RANGE_C = { min: 1900, max: 2300 };
const MIN_PROVEN_COKE_KG_PER_THM = 250;
const MAX_COAL_TOTAL_PCT = 101.5;

const MAX_CARBON_ABOVE_SATURATION_PCT = 0.2;

const CHARCOAL_ADVICE: Advice = {
  tone: 'neutral',
  text: 'The charcoal balance has not been checked against a working furnace. It leaves out the volatile matter, so it gives no top gas analysis.',
};

const HYDROGEN_ADVICE: Advice = {
  tone: 'neutral',
  text: 'Hydrogen is the least certain fuel here. Read the coke that it saves as ±30 %.',
};

const UNCALIBRATED_ADVICE: Advice = {
  tone: 'info',
  text: 'These figures are for a typical furnace. At a working furnace the uncalibrated coke rate was 9 % low, which would chill it. Use them to compare changes, and calibrate before you set a weight.',
};

function listCheckAdvice(checks: BlastChecks): Advice[] {
  return getKeys(checks).flatMap((key) => {
    const check = checks[key];
    if (!check) return [];
    const { status, position } = classifyRangeCheck(check);
    const text = position === 'within' ? undefined : CHECK_ADVICE[key][position];
    return text ? [{ tone: status, text }] : [];
  });
}

export function listValidityAdvice({
  inputs: { burden, conditions },
  result,
  minor,
  isCharcoal,
}: BlastEvaluation): Advice[] {
  const advice: Advice[] = [];
  if (result.cokeKgPerThm < MIN_PROVEN_COKE_KG_PER_THM) {
    advice.push({
      tone: 'amber',
      text: convertProse(
        `The heat balances, but below about ${MIN_PROVEN_COKE_KG_PER_THM} kg/t there is too little coke to keep the burden open to gas.`,
      ),
    });
  }
  const coalTotalPct =
    burden.coal.c + conditions.coalHPct + conditions.coalOPct + conditions.coalNPct + conditions.coalAshPct;
  if (burden.coalKgPerThm > 0 && coalTotalPct > MAX_COAL_TOTAL_PCT) {
    advice.push({
      tone: 'amber',
      text: `Coal C, H, O, N and ash add up to ${formatQuantity(coalTotalPct, 1, '%')}. Check the fuel analysis.`,
    });
  }
  const saturationPct = calculateCarbonSaturation(
    conditions.hotMetalTemperatureC,
    burden.hotMetalSiPct,
    minor.hotMetalPct,
  );
  if (burden.hotMetalCPct > saturationPct + MAX_CARBON_ABOVE_SATURATION_PCT) {
    advice.push({
      tone: 'amber',
      text: `Hot metal C is above the ${formatQuantity(saturationPct, 2, '%')} that saturates this iron at its temperature. Check it on the burden screen.`,
    });
  }
  if (isCharcoal) advice.push(CHARCOAL_ADVICE);
  if (burden.injectants.some(({ kind }) => kind === 'hydrogen')) advice.push(HYDROGEN_ADVICE);
  const flameC = roundToDecimals(result.flameTemperatureC, 0);
  if (
    result.flameMethod === 'formula' &&
    (flameC < FLAME_FORMULA_RANGE_C.min || flameC > FLAME_FORMULA_RANGE_C.max)
  ) {
    advice.push({
      tone: 'neutral',
      text: convertProse(
        'The flame formula holds from 1,900 to 2,300\u00A0°C. Outside that, read it as a direction only.',
      ),
    });
  }
  return advice;
}

/**
 * The advice states a change in weight and not a weight, because a reported coke rate and the rate of the
 * burden often differ by a constant accounting error.
 */
function listCalibratedAdvice(
  { inputs, result, massBalance }: BlastEvaluation,
  baseline: Baseline,
): Advice[] {
  const chargedKg = sumBy(inputs.burden.materials, (material) =>
    isCokeType(material.type) ? material.chargeKg : 0,
  );
  const changeKgPerThm = result.cokeKgPerThm - baseline.operation.cokeKgPerThm;
  const changeKg = roundToStep((chargedKg * changeKgPerThm) / massBalance.cokeKgPerThm, 10);
  if (changeKg === 0) return [];
  const changeText = `${formatQuantity(Math.abs(changeKg), 0, 'kg')} ${changeKg > 0 ? 'more' : 'less'}`;
  return [
    {
      tone: 'info',
      text: `A charge of this size needs about ${changeText} wet ${getFuelLabel(inputs.burden).toLowerCase()} than at the baseline.`,
    },
  ];
}

export function listBlastAdvice(evaluation: BlastEvaluation): Advice[] {
  const { checks, baseline } = evaluation;
  if (!baseline) return [UNCALIBRATED_ADVICE, ...listValidityAdvice(evaluation)];
  return [
    ...listCalibratedAdvice(evaluation, baseline),
    ...listCheckAdvice(checks),
    ...listValidityAdvice(evaluation),
  ];
}
