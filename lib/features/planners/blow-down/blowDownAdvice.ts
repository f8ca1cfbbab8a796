import { roundToDecimals } from '@/lib/core/arithmetic';
import type { Band } from '@/lib/core/status';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateReplacedCoke } from '@/lib/engine/operations/corrections/stopCokeRate';
import type { BlowDownInputs } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowDownFailure, BlowDownResult } from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import type { LightCharge } from '@/lib/engine/planners/blow-down/lightCharge';
import type { DescentPlan } from '@/lib/engine/planners/blow-down/planDescent';
import type { Restart } from '@/lib/engine/planners/blow-down/planRestart';
import { isCastDry } from '@/lib/engine/planners/blow-down/scheduleCasts';
import { BAG_FILTER_MAX_TEMP_C, MAX_DESCENT_HOURS } from '@/lib/engine/planners/blow-down/simulateDescent';
import { calculateLevelFraction } from '@/lib/engine/planners/common/hearthLevel';
import { getInjectionName } from '@/lib/features/planners/common/planBasis';
import {
  checkHearthLevel,
  describeFillingFailure,
  listFillingAdvice,
  listHearthLevelAdvice,
  listRecipeAdvice,
} from '@/lib/features/planners/common/planChecks';
import { adviseOnCheck, type PlanFailure, type StepFindings } from '@/lib/features/planners/common/planSteps';

// Evidence level of every limit: practice.
const USUAL_OUTAGE_DAYS = {
  reline: { greenMin: 60, greenMax: 150 },
  hearth: { greenMin: 25, greenMax: 70 },
  stack: { greenMin: 3, greenMax: 30 },
};
const BANKING_DAYS = { greenMin: 10, greenMax: 90 };
const MAX_DAYS_WITH_SALAMANDER = 20;
const MIN_CLEARANCE_M = 1;
const MAX_BED_ABOVE_TUYERES_M = 2;
const DESCENT_REDUCTION_PCT = { greenMin: 10, greenMax: 25 };
const SILICON_PCT = { greenMin: 0.7, greenMax: 1.2 };
const LEAD_TIME_TOLERANCE_H = 0.5;
/** The fraction of the lead time below which most of the furnace still holds normal burden. */
const MIN_LEAD_TIME_FRACTION = 0.5;

/** The most liquid that the last cast may leave, as a fraction of taphole to tuyere. An assumption. */
const MAX_BLAST_OFF_LEVEL_FRACTION = 0.1;

function listPurposeAdvice({ purpose, values }: BlowDownInputs, result: BlowDownResult): Advice[] {
  const outage = { value: values.outageDays, decimals: 0 };
  if (result.method === 'bank') {
    return adviseOnCheck(
      { ...outage, band: BANKING_DAYS },
      {
        low: 'A stop of under 10 days needs no banking. Choose “Tuyere repair or short stop”.',
        high: 'A furnace that stands for more than 2 to 3 months is usually blown down. Choose “Blow down”.',
      },
    );
  }
  if (purpose === 'tuyere' || purpose === 'longStop') return [];
  const band = USUAL_OUTAGE_DAYS[purpose];
  const text = `This work usually takes ${band.greenMin} to ${band.greenMax} days. Check the outage.`;
  const advice = adviseOnCheck({ ...outage, band }, { low: text, high: text });
  if (purpose === 'stack' && !result.salamander && values.outageDays > MAX_DAYS_WITH_SALAMANDER)
    advice.push({
      tone: 'amber',
      text: 'The iron in the sump will freeze in an outage this long. Plan to tap the salamander.',
    });
  return advice;
}

function listTargetLevelAdvice({ purpose, values }: BlowDownInputs, { targetDepthM }: DescentPlan): Advice[] {
  const isStackRepair = purpose === 'stack';
  const minDepthM = isStackRepair
    ? values.damageDepthM + MIN_CLEARANCE_M
    : targetDepthM.calculatedValue - MAX_BED_ABOVE_TUYERES_M;
  return adviseOnCheck(
    { value: targetDepthM.value, decimals: 1, band: { greenMin: roundToDecimals(minDepthM, 1) } },
    {
      low: isStackRepair
        ? convertProse('The stock would not clear the damage. End 1 to 2 m below its lowest point.')
        : 'The stock ends well above the tuyeres, and the rest must be dug out. Reset the target level.',
    },
  );
}

function listChargeAdvice(
  { basis, values }: BlowDownInputs,
  charge: LightCharge,
  isDescent: boolean,
): Advice[] {
  const allCokeKgPerThm = Math.floor(
    basis.normalResult.cokeKgPerThm + calculateReplacedCoke(basis, values.coalReplacementRatio),
  );
  const { oreReductionPct, cokeKgPerThm } = charge;
  const reductionBand = isDescent
    ? DESCENT_REDUCTION_PCT
    : { greenMin: roundToDecimals(oreReductionPct.calculatedValue, 1) };
  const siliconText = convertProse(
    'The hearth drains best at 0.7 to 1.2 % Si, with iron above 1,490 °C. Change Target Si.',
  );
  return [
    ...listRecipeAdvice(charge.recipe, values),
    ...adviseOnCheck(
      { value: oreReductionPct.value, decimals: 1, band: reductionBand },
      {
        low: `The burden is too heavy to keep the hearth hot. Lighten it by at least ${reductionBand.greenMin} %.`,
        high: 'A burden this light only lengthens the blow-down. Lighten it by 25 % at most.',
      },
    ),
    ...adviseOnCheck(
      {
        value: cokeKgPerThm.value,
        decimals: 0,
        band: { greenMin: Math.floor(cokeKgPerThm.calculatedValue), amberMin: allCokeKgPerThm },
      },
      {
        low: `Without ${getInjectionName(basis)}, the furnace needs ${formatQuantity(allCokeKgPerThm, 0, 'kg/t')} of coke before any reserve. Raise the coke rate to ${formatQuantity(cokeKgPerThm.calculatedValue, 0, 'kg/t')}, or the hearth may chill.`,
      },
    ),
    ...adviseOnCheck(
      { value: values.siPct, decimals: 1, band: SILICON_PCT },
      { low: siliconText, high: isDescent ? siliconText : undefined },
    ),
  ];
}

function listSprayAdvice({ options }: BlowDownInputs, plan: DescentPlan, band: Band): Advice[] {
  const { hours, sprayCapacityTph, peakSprayTph } = plan;
  const topTempsC = hours.flatMap((entry) => entry.topTempC ?? []);
  const highestC = Math.max(...topTempsC);
  const lowestC = Math.min(...topTempsC);
  const aimText = convertProse(`Aim for ${band.greenMin} to ${band.greenMax} °C`);
  const advice = [
    ...adviseOnCheck(
      { value: highestC, decimals: 0, band },
      {
        high: convertProse(
          `The top reaches ${formatQuantity(highestC, 0, '°C')}; its limit is ${band.amberMax} °C. ${aimText} with more spray or less blast.`,
        ),
      },
    ),
    ...adviseOnCheck(
      { value: lowestC, decimals: 0, band },
      {
        low: convertProse(
          `The top falls to ${formatQuantity(lowestC, 0, '°C')}; below ${band.amberMin} °C water reaches the bed. ${aimText} with less spray.`,
        ),
      },
    ),
    ...adviseOnCheck(
      {
        value: sprayCapacityTph.value,
        decimals: 0,
        band: { greenMin: Math.floor(sprayCapacityTph.calculatedValue), amberMin: Math.floor(peakSprayTph) },
      },
      {
        low: `The plan needs ${formatQuantity(peakSprayTph, 0, 't/h')} of spray at its peak. Provide twice that, or lower the blast.`,
      },
    ),
  ];
  const wetStop = hours.find((entry) => entry.topTempC === null && entry.sprayTph.value > 0);
  if (wetStop)
    advice.push({
      tone: 'red',
      text: `Hour ${wetStop.hour} has spray with the blast off, which can cause an explosion. Set that spray to 0.`,
    });
  if (options.hasBagFilter && Math.round(highestC) > BAG_FILTER_MAX_TEMP_C)
    advice.push({
      tone: 'amber',
      text: convertProse(
        `The bag filter takes ${BAG_FILTER_MAX_TEMP_C} °C at most, so hotter gas is planned to the bleeders. Isolate the filter first, or cool the gas ahead of it.`,
      ),
    });
  return advice;
}

function listLeadTimeAdvice({ method, leadTimeH }: BlowDownResult): Advice[] {
  const calculatedH = roundToDecimals(leadTimeH.calculatedValue, 1);
  const remedy = `Start it ${formatQuantity(calculatedH, 1, 'h')} ahead.`;
  const band = {
    greenMin: calculatedH - LEAD_TIME_TOLERANCE_H,
    amberMin: MIN_LEAD_TIME_FRACTION * calculatedH,
    greenMax: method === 'bank' ? calculatedH + LEAD_TIME_TOLERANCE_H : undefined,
  };
  return adviseOnCheck(
    { value: leadTimeH.value, decimals: 1, band },
    {
      low: `The new burden starts too late to get down the furnace, so the hearth may chill. ${remedy}`,
      high: `The banking burden starts so early that its coke blank burns before blast off. ${remedy}`,
    },
  );
}

function listRestartAdvice({ levelFraction }: Restart): Advice[] {
  const check = checkHearthLevel([{ levelFraction }]);
  return adviseOnCheck(check, {
    high: `Slag rises to ${formatQuantity(check.value, 0, '%')} of the height to the tuyeres before the first cast after the restart. Open it earlier.`,
  });
}

function listTimelineAdvice(
  inputs: BlowDownInputs,
  result: BlowDownResult,
  topTemperatureBand: Band,
): Advice[] {
  const { ratedBlastNm3min } = inputs.basis.profile;
  const hours = result.method === 'stop' ? [...result.hours, ...result.restart.hours] : result.hours;
  return [
    ...(result.method === 'descent' ? listSprayAdvice(inputs, result, topTemperatureBand) : []),
    ...(result.method === 'stop' ? listRestartAdvice(result.restart) : []),
    ...adviseOnCheck(
      {
        value: Math.max(...hours.map((entry) => entry.blastNm3min.value)),
        decimals: 0,
        band: { greenMax: Math.ceil(ratedBlastNm3min) },
      },
      {
        high: `The blast exceeds the furnace’s rated ${formatQuantity(ratedBlastNm3min, 0, 'Nm³/min')}. Lower it.`,
      },
    ),
  ];
}

function listLastCastAdvice({ basis }: BlowDownInputs, { casts }: BlowDownResult): Advice[] {
  const lastCast = casts[casts.length - 1];
  if (isCastDry(lastCast)) return [];
  const { ironT, slagT } = lastCast.remainder;
  const levelFraction = calculateLevelFraction(ironT, slagT, basis.profile);
  return [
    {
      tone: levelFraction > MAX_BLAST_OFF_LEVEL_FRACTION ? 'red' : 'amber',
      text: convertProse(
        `The hearth is not dry at blast off: it holds ${formatQuantity(ironT, 0, 't')} of iron and ${formatQuantity(slagT, 0, 't')} of slag, and slag can run into the tuyeres. Open earlier, tap faster or reset the tonnes that you entered.`,
      ),
    },
  ];
}

export function listBlowDownFindings(
  inputs: BlowDownInputs,
  result: BlowDownResult,
  topTemperatureBand: Band,
): StepFindings {
  return {
    purpose: [
      ...listPurposeAdvice(inputs, result),
      ...(result.method === 'descent' ? listTargetLevelAdvice(inputs, result) : []),
    ],
    burden: [
      ...(result.method === 'bank'
        ? listFillingAdvice(result.filling, 'banked', inputs.values, inputs.basis.profile)
        : listChargeAdvice(inputs, result.charge, result.method === 'descent')),
      ...listLeadTimeAdvice(result),
    ],
    timeline: listTimelineAdvice(inputs, result, topTemperatureBand),
    tapping: [...listHearthLevelAdvice(result.casts), ...listLastCastAdvice(inputs, result)],
  };
}

export function describeBlowDownFailure(failure: BlowDownFailure): PlanFailure {
  switch (failure.code) {
    case 'targetBelowTuyeres':
      return {
        stepId: 'purpose',
        text: `The target level of ${formatQuantity(failure.targetDepthM, 1, 'm')} is below the tuyeres, at ${formatQuantity(failure.tuyereDepthM, 1, 'm')}. The blast cannot burn coke there. Choose a higher level.`,
      };
    case 'targetAboveStock':
      return {
        stepId: 'purpose',
        text: 'The target level is not below the normal stock level, so there is nothing to blow down. Choose a deeper level.',
      };
    case 'coverTooLarge':
      return { stepId: 'burden', text: 'The coke cover is larger than the stack can hold. Reduce it.' };
    case 'blastTooLow':
      return {
        stepId: 'timeline',
        text: `The blast is zero or too low: the burden would not come down within ${MAX_DESCENT_HOURS} h. Raise the blast.`,
      };
    case 'castOutOfOrder':
      return {
        stepId: 'tapping',
        text: `Cast ${failure.castNumber} must open between ${formatQuantity(failure.earliestH, 1, 'h')} and blast off at ${formatQuantity(failure.blastOffH, 1, 'h')}. Change or reset its opening time.`,
      };
    default:
      return { stepId: 'burden', text: describeFillingFailure(failure) };
  }
}
