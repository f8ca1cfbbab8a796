import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { getWorstStatus, type Status } from '@/lib/core/status';
import { classifyRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import type { BurdenInputs, BurdenResult } from '@/lib/engine/furnace/burden/calculateBurden';
import type { MinorElements } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { isCharcoalCharge } from '@/lib/engine/furnace/burden/materials';
import type { FlameMethod } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import {
  OPERATING_KEYS,
  type Baseline,
  type BlastSettings,
} from '@/lib/storage/tables/furnace/blastSettings';
import {
  buildStream,
  INJECTANT_RATE_KEYS,
  type InjectantRateKey,
} from '@/lib/storage/tables/furnace/burdenKeys';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { findBlastBandConflict, resolveBlastBands } from './blastBandInputs';
import { buildBlastChecks, listBlastChecks, type BlastChecks } from './blastChecks';
import { calculateBlast, type BlastResult } from './calculateBlast';
import { describeBlastFailure } from './describeBlastFailure';
import { resolveBlastInputs, type BlastInputs } from './resolveBlastInputs';

export interface BlastEvaluation {
  inputs: BlastInputs;
  result: BlastResult;
  /** The burden as it is charged, with its own coke rate. */
  massBalance: BurdenResult;
  minor: MinorElements;
  /** Whether charcoal is over half of the charged fuel. The top gas analysis then lacks its volatile matter. */
  isCharcoal: boolean;
  baseline: Baseline | null;
  checks: BlastChecks;
  /** The status. It is null until the balance is calibrated to this furnace. */
  status: Status | null;
}

function markTypical({ flame, topGas, utilization, velocity, boshGas }: BlastChecks): BlastChecks {
  const markCheck = (check: RangeCheck): RangeCheck => ({ ...check, unratedLabel: 'Typical' });
  return {
    flame: markCheck(flame),
    topGas: markCheck(topGas),
    utilization: utilization && markCheck(utilization),
    velocity: markCheck(velocity),
    boshGas: boshGas && markCheck(boshGas),
  };
}

/** Returns the rate of each injectant of `burden`, under the key of its input. */
export function getInjectantRates({ injectants }: BurdenInputs): Record<InjectantRateKey, number> {
  return buildStream(
    INJECTANT_RATE_KEYS,
    (kind) => injectants.find((injectant) => injectant.kind === kind)?.kgPerThm ?? 0,
  );
}

/**
 * Resolves, calculates and checks the blast of a furnace. `flameMethod` replaces the one that its fuels select.
 * A failure holds the message for the user.
 */
export function evaluateBlast(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
  flameMethod?: FlameMethod,
): Result<BlastEvaluation, string> {
  const burden = evaluateBurden(furnaceBurden);
  if (!burden.isOk) return burden;
  const bands = resolveBlastBands(settings, furnaceBurden.furnace.kind);
  const bandConflict = findBlastBandConflict(bands);
  if (bandConflict) return createFailure(bandConflict);

  const inputs = { ...resolveBlastInputs(furnaceBurden, settings), flameMethod };
  const { tuyereCount } = resolveFurnaceProfile(furnaceBurden.furnace);
  if (inputs.conditions.openTuyereCount > tuyereCount) {
    return createFailure(`Open tuyeres cannot exceed the ${tuyereCount} tuyeres of this furnace.`);
  }
  const blast = calculateBlast(inputs);
  if (!blast.isOk) return createFailure(describeBlastFailure(blast.error, furnaceBurden, settings));

  const isCharcoal = isCharcoalCharge(inputs.burden.materials);
  const ratedChecks = buildBlastChecks(blast.value, bands, isCharcoal);
  const checks = settings.baseline ? ratedChecks : markTypical(ratedChecks);
  return createSuccess({
    minor: burden.value.minor,
    isCharcoal,
    inputs,
    result: blast.value,
    massBalance: burden.value.result,
    baseline: settings.baseline,
    checks,
    status:
      settings.baseline &&
      getWorstStatus(listBlastChecks(checks).map((check) => classifyRangeCheck(check).status)),
  });
}

/** Returns the inputs and results that are stored in a baseline and compared with it. */
export function summarizeOperation({
  inputs,
  result,
  massBalance,
}: Pick<BlastEvaluation, 'inputs' | 'result' | 'massBalance'>): Required<Baseline['operation']> {
  return {
    ...buildRecord(OPERATING_KEYS, (key) => inputs.conditions[key]),
    coalKgPerThm: inputs.burden.coalKgPerThm,
    ...getInjectantRates(inputs.burden),
    hotMetalSiPct: inputs.burden.hotMetalSiPct,
    fluxKgPerThm: massBalance.fluxKgPerThm,
    cokeKgPerThm: result.cokeKgPerThm,
    fuelKgPerThm: result.fuelKgPerThm,
    slagKgPerThm: result.slagKgPerThm,
    airNm3min: result.airNm3min,
    flameMethod: result.flameMethod,
    flameTemperatureC: result.flameTemperatureC,
    racewayTemperatureC: result.raceway && result.raceway.temperatureC,
    topGasTemperatureC: result.topGasTemperatureC,
    coUtilizationPct: result.coUtilizationPct,
  };
}
