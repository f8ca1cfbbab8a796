import { getKeys } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { classifyValue } from '@/lib/core/status';
import type { Advice, Figure } from '@/lib/display/figures';
import { describeValue, formatNumber, formatRange } from '@/lib/display/formatNumber';
import {
  calculateAlkaliRetention,
  calibratePartitionFactor,
  DEFAULT_PARTITION_FACTORS,
  PARTITION_KEYS,
  type PartitionKey,
} from '@/lib/engine/furnace/burden/calculateMinorElements';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { evaluateBurden, type BurdenEvaluation } from './evaluateBurden';
import { getMinorValue, TYPICAL_LABEL } from './minorChecks';
import { MINOR_QUANTITIES } from './minorQuantities';
import type { WeekAnalysis } from './weekAnalysisInputs';

export type CalibrationFactors = InputValues<PartitionKey>;

/** A factor outside these limits points to a wrong analysis. Evidence level: practice. */
const FACTOR_FORMATS: Record<PartitionKey, { label: string; min: number; max: number }> = {
  p: { label: 'P recovery', min: 0.7, max: 1.2 },
  s: { label: 'S factor', min: 0.3, max: 3 },
  mn: { label: 'Mn recovery', min: 0.3, max: 1 },
  ti: { label: 'Ti factor', min: 0.3, max: 3 },
};

/** The factors move the slag rate a little, so the fit is repeated on its own result. */
const PASS_COUNT = 2;

export interface MinorCalibration {
  factors: CalibrationFactors;
  /** The burden with `factors`. */
  evaluation: BurdenEvaluation;
}

function describeMissingFactor(key: PartitionKey, { minor }: BurdenEvaluation): string {
  if (key === 's' && minor.sulfurValidity !== 'estimate')
    return 'Sulphur can be calibrated only at a calculated B2 of 0.95 to 1.25 and 0.1 to 1.2 % Si. Leave it empty.';
  return `The burden cannot give this much ${MINOR_QUANTITIES[key].label.toLowerCase()}. Check the measurement, the analyses of the materials and hot metal Si.`;
}

/**
 * Fits a factor to each element of `measured` on the current burden. An empty element stays uncalibrated.
 * A failure holds the message for the user.
 */
export function calibrateMinorElements(
  furnaceBurden: FurnaceBurden,
  measured: WeekAnalysis,
): Result<MinorCalibration, string> {
  const factors: CalibrationFactors = { p: null, mn: null, ti: null, s: null };
  const evaluateFactors = (): Result<BurdenEvaluation, string> =>
    evaluateBurden({
      ...furnaceBurden,
      burden: {
        ...furnaceBurden.burden,
        calibration: { createdAt: furnaceBurden.furnace.createdAt, factors },
      },
    });

  let outcome = evaluateFactors();
  for (let pass = 0; pass < PASS_COUNT && outcome.isOk; pass += 1) {
    for (const key of PARTITION_KEYS) {
      const measuredPct = measured[key];
      if (measuredPct === null) continue;
      factors[key] = calibratePartitionFactor(outcome.value.inputs, outcome.value.result, key, measuredPct);
      if (factors[key] === null) return createFailure(describeMissingFactor(key, outcome.value));
    }
    outcome = evaluateFactors();
  }
  return outcome.isOk ? createSuccess({ factors, evaluation: outcome.value }) : outcome;
}

function isUsualFactor(key: PartitionKey, factor: number): boolean {
  const { min, max } = FACTOR_FORMATS[key];
  return classifyValue(factor, 2, { greenMin: min, greenMax: max }).status === 'green';
}

export function listFactorFigures(factors: CalibrationFactors): Figure[] {
  return getKeys(FACTOR_FORMATS).map((key) => {
    const factor = factors[key];
    const figure = {
      label: FACTOR_FORMATS[key].label,
      value: formatNumber(factor ?? DEFAULT_PARTITION_FACTORS[key], 2),
    };
    if (factor === null) return { ...figure, status: { tone: 'neutral', label: TYPICAL_LABEL } };
    return {
      ...figure,
      status: isUsualFactor(key, factor)
        ? { tone: 'green', label: 'Plausible' }
        : { tone: 'amber', label: 'Unusual' },
    };
  });
}

export function listFactorAdvice(factors: CalibrationFactors): Advice[] {
  return getKeys(FACTOR_FORMATS).flatMap((key) => {
    const factor = factors[key];
    if (factor === null || isUsualFactor(key, factor)) return [];
    const { label, min, max } = FACTOR_FORMATS[key];
    const text = `${label} is usually ${formatRange(min, max, 1, '')}. Check the measurement, and enter this element for the main materials.`;
    return [{ tone: 'amber', text } as const];
  });
}

/** Returns the alkali balance of a week whose slag held `slagAlkaliPct`. */
export function listAlkaliFigures({ minor, result }: BurdenEvaluation, slagAlkaliPct: number): Figure[] {
  const retainedKg = calculateAlkaliRetention(minor, result.slagKgPerThm, slagAlkaliPct);
  return [
    { label: 'Alkali load', ...describeValue(getMinorValue(minor, 'alkaliLoad'), 2, 'kg/t') },
    { label: 'In the slag', ...describeValue((result.slagKgPerThm * slagAlkaliPct) / 100, 2, 'kg/t') },
    { label: 'In the dust', ...describeValue(minor.flows.k2o.dust + minor.flows.na2o.dust, 2, 'kg/t') },
    { label: retainedKg < 0 ? 'Cleaned out' : 'Retained', ...describeValue(Math.abs(retainedKg), 2, 'kg/t') },
  ];
}
