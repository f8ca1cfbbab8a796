import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { isCharcoalCharge } from '@/lib/engine/furnace/burden/materials';
import { convertToTonnesPerMinute } from '@/lib/engine/furnace/heat-balance/calculateBlastRates';
import {
  calibrateHeatBalance,
  type MeasuredPoint,
} from '@/lib/engine/furnace/heat-balance/calibrateHeatBalance';
import type { ModelParameters } from '@/lib/engine/furnace/heat-balance/conditions';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import {
  OPERATING_KEYS,
  PERIOD_CONDITION_KEYS,
  type Baseline,
  type BlastSettings,
  type PeriodConditionKey,
} from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { calculateBlast } from './calculateBlast';
import { FEED_FAILURE_MESSAGES } from './describeBlastFailure';
import { getInjectantRates, summarizeOperation } from './evaluateBlast';
import { resolveBlastInputs } from './resolveBlastInputs';

export type CalibrationProposal = Omit<Baseline, 'createdAt'>;

/** Analyzer and weighing errors can put a good furnace a little above equilibrium. */
const MAX_FITTED_EFFICIENCY_PCT = 105;
const USUAL_EFFICIENCY_PCT = { min: 75, max: 100 };
const USUAL_LOWER_LOSS_MJ_PER_THM = { min: 100, max: 1200 };
const MAX_METER_MISMATCH_PCT = 10;

/** Returns the current conditions, which a measured period shares unless it has its own. */
export function getPeriodConditionDefaults(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
): Record<PeriodConditionKey, number> {
  const { burden, conditions } = resolveBlastInputs(furnaceBurden, settings);
  const values = { ...burden, ...getInjectantRates(burden), ...conditions };
  return buildRecord(PERIOD_CONDITION_KEYS, (key) => values[key]);
}

/** Returns the usable measurements. With charcoal, CO utilization includes volatile matter and is omitted. */
export function getUsableMeasurements(
  furnaceBurden: FurnaceBurden,
  { measuredPeriod }: BlastSettings,
): BlastSettings['measuredPeriod'] {
  return isCharcoalCharge(resolveBurdenInputs(furnaceBurden).materials)
    ? { ...measuredPeriod, coUtilizationPct: null }
    : measuredPeriod;
}

function getMeasuredPoint(period: BlastSettings['measuredPeriod'], outputTpd: number): MeasuredPoint | null {
  const { cokeKgPerThm, coUtilizationPct, airNm3min, topGasTemperatureC } = period;
  if (cokeKgPerThm === null) return null;
  if (coUtilizationPct !== null) return { cokeKgPerThm, topGasTemperatureC, gas: { coUtilizationPct } };
  if (airNm3min === null) return null;
  return {
    cokeKgPerThm,
    topGasTemperatureC,
    gas: { airNm3PerThm: airNm3min / convertToTonnesPerMinute(outputTpd) },
  };
}

/** Returns the message for `parameters` that no furnace can have, or null. */
function findParameterConflict(parameters: ModelParameters, gasLabel: string): string | null {
  const { shaftEfficiencyPct, lowerHeatLossMjPerThm, upperHeatLossMjPerThm } = parameters;
  if (shaftEfficiencyPct > MAX_FITTED_EFFICIENCY_PCT) {
    return `${gasLabel} is too high for this fuel rate: it needs a shaft efficiency of ${formatQuantity(shaftEfficiencyPct, 0, '%')}. Check it, the coke rate and the injected coal.`;
  }
  if (lowerHeatLossMjPerThm < 0) {
    return `This fuel gives less heat than the furnace uses, even with no heat loss. ${gasLabel} or the coke rate is too low; count nut coke too.`;
  }
  if (lowerHeatLossMjPerThm + upperHeatLossMjPerThm < 0) {
    return 'Top gas temperature is too high for this fuel rate: more heat would leave than enters.';
  }
  return null;
}

/**
 * Fits the balance to the measured period of `settings`, on the current burden. Returns null until
 * the period has enough measurements. A failure holds the message for the user.
 */
export function proposeCalibration(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
): Result<CalibrationProposal, string> | null {
  const burden = evaluateBurden(furnaceBurden);
  if (!burden.isOk) return burden;
  const periodConditions = resolveInputs(
    settings.measuredPeriod,
    getPeriodConditionDefaults(furnaceBurden, settings),
  );
  const measured = getMeasuredPoint(
    getUsableMeasurements(furnaceBurden, settings),
    periodConditions.outputTpd,
  );
  if (!measured) return null;

  const inputs = resolveBlastInputs(furnaceBurden, { ...settings, baseline: null }, periodConditions);
  const fit = calibrateHeatBalance(inputs, measured);
  const gasLabel = 'coUtilizationPct' in measured.gas ? 'CO utilisation' : 'Blast volume';
  if (!fit.isOk) {
    const messages = {
      ...FEED_FAILURE_MESSAGES,
      tooMuchGasReduction: `${gasLabel} is too high for this fuel rate: the gas would take more oxygen than the ore holds. Check it, the coke rate and the injected coal.`,
      tooLittleGasReduction: `${gasLabel} is too low for this fuel rate: the gas would reduce no iron. Check it, the coke rate and the daily output.`,
    };
    return createFailure(messages[fit.error]);
  }
  const conflict = findParameterConflict(fit.value, gasLabel);
  if (conflict) return createFailure(conflict);

  const blast = calculateBlast({ ...inputs, conditions: { ...inputs.conditions, ...fit.value } });
  if (!blast.isOk) {
    return createFailure(
      'The upper furnace does not balance at this fuel rate. Enter the top gas temperature, and check the coke rate and the oxygen enrichment.',
    );
  }
  return createSuccess({
    parameters: fit.value,
    operation: summarizeOperation({ inputs, result: blast.value, massBalance: burden.value.result }),
  });
}

export function listCalibrationAdvice(
  { parameters, operation }: CalibrationProposal,
  period: BlastSettings['measuredPeriod'],
): Advice[] {
  const advice: Advice[] = [];
  const isOutside = (value: number, { min, max }: { min: number; max: number }): boolean =>
    value < min || value > max;
  if (
    isOutside(parameters.shaftEfficiencyPct, USUAL_EFFICIENCY_PCT) ||
    isOutside(parameters.lowerHeatLossMjPerThm, USUAL_LOWER_LOSS_MJ_PER_THM)
  ) {
    advice.push({
      tone: 'amber',
      text: convertProse(
        'This fit is unusual: most furnaces have an efficiency of 75 to 100 % and a lower loss of 100 to 1,200 MJ/t. Check the measurements and the carbon in coke and coal.',
      ),
    });
  }
  if (parameters.upperHeatLossMjPerThm < 0) {
    advice.push({
      tone: 'amber',
      text: 'The upper loss is negative. Check the top gas temperature and the burden moisture. The coke rate does not depend on it.',
    });
  }
  if (period.coUtilizationPct === null) {
    advice.push({
      tone: 'amber',
      text: 'This rests on the blast meter, which is often 10 % off. With coke, enter CO utilisation if you have it.',
    });
  } else if (period.airNm3min !== null) {
    const mismatchPct = 100 * (period.airNm3min / operation.airNm3min - 1);
    advice.push({
      tone: Math.abs(mismatchPct) > MAX_METER_MISMATCH_PCT ? 'amber' : 'info',
      text: `The blast meter reads ${formatQuantity(Math.abs(mismatchPct), 1, '%')} ${mismatchPct < 0 ? 'below' : 'above'} the ${formatQuantity(operation.airNm3min, 0, 'Nm³/min')} that the gas analysis implies. The calibration follows the gas analysis.`,
    });
  }
  return advice;
}

/**
 * Returns `settings` with `proposal` as its baseline. The conditions that the user typed for the period
 * fill the blast inputs that are still empty. The others keep following the current ones.
 */
export function applyCalibration(
  settings: BlastSettings,
  proposal: CalibrationProposal,
  createdAt: string,
): BlastSettings {
  const { inputs, measuredPeriod } = settings;
  return {
    ...settings,
    inputs: { ...inputs, ...buildRecord(OPERATING_KEYS, (key) => inputs[key] ?? measuredPeriod[key]) },

    baseline: { ...proposal, createdAt },
  };
}
