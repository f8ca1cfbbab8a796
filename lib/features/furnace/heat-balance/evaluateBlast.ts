import { buildRecord, getKeys } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { getWorstStatus, type Status } from '@/lib/core/status';
import { classifyRangeCheck } from '@/lib/display/rangeCheck';
import type { BurdenResult } from '@/lib/engine/furnace/burden/calculateBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import {
  OPERATING_KEYS,
  type Baseline,
  type BlastSettings,
} from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { BLAST_BAND_DEFAULTS, findBlastBandConflict } from './blastBandInputs';
import { buildBlastChecks, type BlastChecks } from './blastChecks';
import { calculateBlast, type BlastResult } from './calculateBlast';
import { describeBlastFailure } from './describeBlastFailure';
import { resolveBlastInputs, type BlastInputs } from './resolveBlastInputs';

export interface BlastEvaluation {
  inputs: BlastInputs;
  result: BlastResult;
  /** The burden as it is charged, with its own coke rate. */
  massBalance: BurdenResult;
  baseline: Baseline | null;
  checks: BlastChecks;
  /** Null until the balance is calibrated: a typical furnace says nothing about this one. */
  status: Status | null;
}

/** Resolves, calculates and checks the blast of a furnace. A failure holds the message for the user. */
export function evaluateBlast(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
): Result<BlastEvaluation, string> {
  const burden = evaluateBurden(furnaceBurden);
  if (!burden.isOk) return burden;
  const bands = resolveInputs(settings.bands, BLAST_BAND_DEFAULTS);
  const bandConflict = findBlastBandConflict(bands);
  if (bandConflict) return createFailure(bandConflict);

  const inputs = resolveBlastInputs(furnaceBurden, settings);
  const { tuyereCount } = resolveFurnaceProfile(furnaceBurden.furnace);
  if (inputs.conditions.openTuyereCount > tuyereCount) {
    return createFailure(`Open tuyeres cannot exceed the ${tuyereCount} tuyeres of this furnace.`);
  }
  const blast = calculateBlast(inputs);
  if (!blast.isOk) return createFailure(describeBlastFailure(blast.error, furnaceBurden, settings));

  const ratedChecks = buildBlastChecks(blast.value, bands);
  const checks = settings.baseline
    ? ratedChecks
    : buildRecord(getKeys(ratedChecks), (key) => ({ ...ratedChecks[key], unratedLabel: 'Typical' }));
  return createSuccess({
    inputs,
    result: blast.value,
    massBalance: burden.value.result,
    baseline: settings.baseline,
    checks,
    status:
      settings.baseline &&
      getWorstStatus(Object.values(checks).map((check) => classifyRangeCheck(check).status)),
  });
}

/** Returns the inputs and results that are stored in a baseline and compared with it. */
export function summarizeOperation({
  inputs,
  result,
  massBalance,
}: Pick<BlastEvaluation, 'inputs' | 'result' | 'massBalance'>): Baseline['operation'] {
  return {
    ...buildRecord(OPERATING_KEYS, (key) => inputs.conditions[key]),
    coalKgPerThm: inputs.burden.coalKgPerThm,
    hotMetalSiPct: inputs.burden.hotMetalSiPct,
    fluxKgPerThm: massBalance.fluxKgPerThm,
    cokeKgPerThm: result.cokeKgPerThm,
    fuelKgPerThm: result.fuelKgPerThm,
    slagKgPerThm: result.slagKgPerThm,
    airNm3min: result.airNm3min,
    flameTemperatureC: result.flameTemperatureC,
    topGasTemperatureC: result.topGasTemperatureC,
    coUtilizationPct: result.coUtilizationPct,
  };
}
