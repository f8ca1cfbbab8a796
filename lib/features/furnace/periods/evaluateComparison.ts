import { getKeys } from '@/lib/core/records';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity, formatSignedQuantity } from '@/lib/display/formatNumber';
import {
  CAUSES,
  compareFuelRates,
  type FuelRateComparison,
} from '@/lib/engine/furnace/periods/compareFuelRates';
import { INJECTANT_RATE_INPUTS } from '@/lib/features/furnace/burden/injectantInputs';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import { measuredPeriodSchema, type BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { OperatingPeriod, PeriodKey, PeriodValues } from '@/lib/storage/tables/furnace/operatingPeriods';
import type { PeriodComparison } from '@/lib/storage/tables/furnace/periodComparisons';
import { COEFFICIENT_DEFAULTS, PERIOD_INPUTS } from './periodInputs';

/** A smaller remainder is within the error of weighing and of the coefficients. */
const MIN_NOTABLE_REMAINDER_KG_PER_THM = 5;
const MIN_NOTABLE_UTILIZATION_CHANGE_PCT = 0.3;
const MIN_NOTABLE_SLAG_KG_PER_THM = 0.05;

/** Returns null until both periods have a coke rate. */
export function evaluateComparison({
  base,
  compared,
  coefficients,
}: PeriodComparison): FuelRateComparison | null {
  if (base.values.cokeKgPerThm === null || compared.values.cokeKgPerThm === null) return null;
  return compareFuelRates(
    { ...base.values, cokeKgPerThm: base.values.cokeKgPerThm },
    { ...compared.values, cokeKgPerThm: compared.values.cokeKgPerThm },
    resolveInputs(coefficients, COEFFICIENT_DEFAULTS),
  );
}

function describeRemainder({ base, compared }: PeriodComparison, unexplainedKgPerThm: number): string {
  const opening = `The coke rate is ${formatQuantity(Math.abs(unexplainedKgPerThm), 1, 'kg/t')} ${unexplainedKgPerThm > 0 ? 'higher' : 'lower'} than these causes explain.`;
  const [basePct, comparedPct] = [base.values.coUtilizationPct, compared.values.coUtilizationPct];
  const changePct = basePct === null || comparedPct === null ? 0 : comparedPct - basePct;
  const isUtilizationConsistent =
    Math.abs(changePct) >= MIN_NOTABLE_UTILIZATION_CHANGE_PCT && changePct * unexplainedKgPerThm < 0;
  return isUtilizationConsistent
    ? `${opening} CO utilisation ${changePct < 0 ? 'fell' : 'rose'} by ${formatQuantity(Math.abs(changePct), 1, 'points')}, so look first at gas distribution and burden quality.`
    : `${opening} Look at stoppages, cooling losses, water leaks, burden quality and the coke weighing and moisture.`;
}

export function listComparisonAdvice(comparison: PeriodComparison, result: FuelRateComparison): Advice[] {
  const { base, compared } = comparison;
  const advice: Advice[] = [];
  const incompleteCauses = CAUSES.filter(
    (cause) =>
      hasPeriodValue(comparison, cause) &&
      (base.values[cause] === null) !== (compared.values[cause] === null),
  );
  if (incompleteCauses.length > 0) {
    const labels = incompleteCauses.map((cause) => PERIOD_INPUTS[cause].label).join(', ');
    advice.push({ tone: 'amber', text: `Left out, because only one period has a value: ${labels}.` });
  }
  if (Math.abs(result.unexplainedKgPerThm) >= MIN_NOTABLE_REMAINDER_KG_PER_THM && result.effects.length > 0) {
    advice.push({ tone: 'amber', text: describeRemainder(comparison, result.unexplainedKgPerThm) });
  }
  const isSlagCompared = result.effects.some((effect) => effect.cause === 'slagKgPerThm');
  if (isSlagCompared && Math.abs(result.attributedSlagKgPerThm) >= MIN_NOTABLE_SLAG_KG_PER_THM) {
    advice.push({
      tone: 'neutral',
      text: `Coke ash and silicon already account for ${formatSignedQuantity(result.attributedSlagKgPerThm, 1, 'kg/t')} of slag, so the slag rate does not count that again.`,
    });
  }
  if (result.effects.some(({ cause, change }) => cause === 'hotMetalSiPct' && change !== 0)) {
    advice.push({
      tone: 'neutral',
      text: 'The silicon coefficient includes the hotter hearth that comes with higher silicon. Blast and fuel counts only the heat of reducing it, so its figure is smaller.',
    });
  }
  return advice;
}

/** Returns whether replacing `values` would lose numbers that none of `savedPeriods` holds. */
export function hasUnsavedValues(values: PeriodValues, savedPeriods: readonly OperatingPeriod[]): boolean {
  const keys = getKeys(values);
  const isSaved = savedPeriods.some((period) => keys.every((key) => period.values[key] === values[key]));
  return !isSaved && keys.some((key) => values[key] !== null);
}

/** Returns the values of a saved period that a calibration also has. Its other fields are absent, not empty. */
export function getSavedMeasurements(values: PeriodValues): Partial<BlastSettings['measuredPeriod']> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => key in measuredPeriodSchema.shape));
}

/** Returns whether either period has `key`. A gas, oil or tar rate of 0 alone does not count. */
export function hasPeriodValue({ base, compared }: PeriodComparison, key: PeriodKey): boolean {
  return [base, compared].some(
    ({ values }) => values[key] !== null && (values[key] > 0 || !(key in INJECTANT_RATE_INPUTS)),
  );
}
