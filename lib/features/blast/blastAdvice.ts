import { roundToDecimals, roundToStep, sumBy } from '@/lib/engine/math/arithmetic';
import { getKeys } from '@/lib/engine/records';
import { formatQuantity } from '@/lib/inputs/formatNumber';
import { classifyRangeCheck } from '@/lib/reports/rangeCheck';
import type { Advice } from '@/lib/reports/report';
import type { BlastChecks } from './blastChecks';
import type { BlastEvaluation } from './evaluateBlast';

const CHECK_ADVICE: Record<keyof BlastChecks, { low?: string; high?: string }> = {
  flame: {
    low: 'The flame is cool, so coal may not burn out and the hearth may lose heat. Add oxygen or blast temperature, or cut steam or coal.',
    high: 'The flame is hot, which raises silicon and can make the burden hang. Add coal or steam, or cut oxygen.',
  },
  topGas: {
    low: 'The top is cold, so the burden dries late and water can condense. Cut oxygen, add coal or charge drier materials.',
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
/** A smaller gap between the calculated and the charged coke rate is within weighing error. */
const MIN_COKE_GAP_KG_PER_THM = 5;

function listCheckAdvice(checks: BlastChecks): Advice[] {
  return getKeys(checks).flatMap((key) => {
    const { status, position } = classifyRangeCheck(checks[key]);
    const text = position === 'within' ? undefined : CHECK_ADVICE[key][position];
    return text ? [{ tone: status, text }] : [];
  });
}

function listValidityAdvice({ inputs: { burden, conditions }, result }: BlastEvaluation): Advice[] {
  const advice: Advice[] = [];
  if (result.cokeKgPerThm < MIN_PROVEN_COKE_KG_PER_THM) {
    advice.push({
      tone: 'amber',
      text: `The heat balances, but below about ${MIN_PROVEN_COKE_KG_PER_THM} kg/t there is too little coke to keep the burden open to gas.`,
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
  const flameC = roundToDecimals(result.flameTemperatureC, 0);
  if (flameC < FLAME_FORMULA_RANGE_C.min || flameC > FLAME_FORMULA_RANGE_C.max) {
    advice.push({
      tone: 'neutral',
      text: 'The flame formula holds from 1,900 to 2,300 °C. Outside that, read it as a direction only.',
    });
  }
  return advice;
}

/** Only a calibrated balance gives a charge weight, because the typical losses can be far from those of a furnace. */
function listCokeGapAdvice({ inputs, result, massBalance, baseline }: BlastEvaluation): Advice[] {
  const gapKgPerThm = Math.round(result.cokeKgPerThm) - Math.round(massBalance.cokeKgPerThm);
  if (Math.abs(gapKgPerThm) < MIN_COKE_GAP_KG_PER_THM) return [];
  const gapText = `The balance needs ${formatQuantity(Math.abs(gapKgPerThm), 0, 'kg/t')} ${gapKgPerThm > 0 ? 'more' : 'less'} coke than the ${formatQuantity(massBalance.cokeKgPerThm, 0, 'kg/t')} in the burden.`;
  if (!baseline) return [{ tone: 'info', text: `${gapText} Calibrate before you act on that.` }];

  const chargedKg = sumBy(inputs.burden.materials, (material) =>
    material.type === 'coke' ? material.chargeKg : 0,
  );
  const requiredKg = roundToStep((chargedKg * result.cokeKgPerThm) / massBalance.cokeKgPerThm, 10);
  return [
    {
      tone: 'info',
      text: `${gapText} That is about ${formatQuantity(requiredKg, 0, 'kg')} of wet coke per charge in place of ${formatQuantity(chargedKg, 0, 'kg')}.`,
    },
  ];
}

export function listBlastAdvice(evaluation: BlastEvaluation): Advice[] {
  return [
    ...listCheckAdvice(evaluation.checks),
    ...listValidityAdvice(evaluation),
    ...listCokeGapAdvice(evaluation),
  ];
}
