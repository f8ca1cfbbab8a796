import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { toIsoString } from '@/lib/display/clockTime';
import type { BurdenResult } from '@/lib/engine/furnace/burden/calculateBurden';
import { isCokeType } from '@/lib/engine/furnace/burden/materials';
import {
  calculateBurdenTransit,
  type BurdenTransit,
} from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import {
  getInjectionRate,
  type InjectedFuel,
} from '@/lib/engine/operations/corrections/solveBlastCorrection';
import { INJECTANTS } from '@/lib/engine/operations/days/fuels';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import type { NamedBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { getDefaultScaleStep } from '@/lib/features/furnace/recipes/recipeInputs';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { readProductionRate } from '@/lib/features/operations/analyses/burdenChanges';
import {
  evaluateThermalState,
  readThermalLog,
  type ThermalEvaluation,
  type ThermalLog,
} from '@/lib/features/operations/analyses/evaluateThermalState';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { SqlConnection } from '@/lib/storage/database';
import { readFurnaceRecord } from '@/lib/storage/records';
import { readBlastSettings, type BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import {
  CORRECTION_SETTINGS_TABLE,
  type CoefficientKey,
  type CorrectionSettings,
} from '@/lib/storage/tables/operations/correctionSettings';
import { LOG_SETTINGS_TABLE } from '@/lib/storage/tables/operations/logSettings';
import { CORRECTION_COEFFICIENT_INPUTS } from './correctionInputs';
import {
  listCorrectionTracks,
  readCorrectionLog,
  type CorrectionLog,
  type CorrectionTrack,
} from './correctionLog';

/** The stored records that a correction is calculated from. */
export interface CorrectionRecords {
  furnaceBurden: FurnaceBurden;
  blastSettings: BlastSettings;
  settings: CorrectionSettings;
  productionTph: number;
  /** The normal blast that the plant has entered for its delays. */
  normalBlastNm3min: number | null;
  thermalLog: ThermalLog;
  log: CorrectionLog;
}

/** Reads the records for a correction at `atMs`, or null for a deleted furnace. The casts end at `untilMs`. */
export async function readCorrectionRecords(
  connection: SqlConnection,
  furnaceId: string,
  atMs: number,
  untilMs?: number,
): Promise<CorrectionRecords | null> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  if (!furnaceBurden) return null;
  const logSettings = await readFurnaceRecord(connection, LOG_SETTINGS_TABLE, furnaceId);
  return {
    furnaceBurden,
    blastSettings: await readBlastSettings(connection, furnaceId),
    settings: await readFurnaceRecord(connection, CORRECTION_SETTINGS_TABLE, furnaceId),
    productionTph: await readProductionRate(connection, furnaceBurden.furnace, atMs),
    normalBlastNm3min: logSettings.inputs.normalBlastNm3min,
    thermalLog: await readThermalLog(connection, furnaceBurden, { untilMs }),
    log: await readCorrectionLog(
      connection,
      furnaceId,
      atMs,
      untilMs === undefined ? undefined : toIsoString(untilMs),
    ),
  };
}

/** The furnace at `nowMs`, resolved once for every kind of correction. */
export interface CorrectionContext extends CorrectionRecords {
  nowMs: number;
  burden: NamedBurdenInputs;
  normalResult: BurdenResult;
  /** The heaviest coke or charcoal of the charge, which takes every change of coke. */
  coke: NamedMaterial;
  /** The fuels that the furnace injects, the largest rate first. */
  injectedFuels: InjectedFuel[];
  scaleStepKg: number;
  workingVolumeM3: number;
  transit: BurdenTransit;
  thermal: ThermalEvaluation;
  coefficients: Record<CoefficientKey, number>;
  coefficientDefaults: Record<CoefficientKey, number>;
  tracks: CorrectionTrack[];
}

function getCoefficientDefaults({ thermal, limits }: ThermalEvaluation): Record<CoefficientKey, number> {
  const siPct = thermal?.usualRanges.siPct.median ?? (limits.siMinPct + limits.siMaxPct) / 2;
  const temperatureC =
    thermal?.usualRanges.temperatureC.median ?? (limits.temperatureMinC + limits.temperatureMaxC) / 2;
  return {
    ...buildRecord(getKeys(CORRECTION_COEFFICIENT_INPUTS), (key) =>
      Number(CORRECTION_COEFFICIENT_INPUTS[key].defaultValue),
    ),
    targetSiPct: roundToDecimals(siPct, 2),
    targetTemperatureC: Math.round(temperatureC),
  };
}

/** Resolves `records` at `nowMs`. A failure holds the message for the user. */
export function resolveCorrectionContext(
  records: CorrectionRecords,
  nowMs: number,
): Result<CorrectionContext, string> {
  const { furnaceBurden, settings, productionTph } = records;
  const evaluation = evaluateBurden(furnaceBurden);
  if (!evaluation.isOk) return evaluation;
  const { inputs: burden, result: normalResult } = evaluation.value;
  const coke = burden.materials
    .filter(({ type, chargeKg }) => isCokeType(type) && chargeKg > 0)
    .sort((first, second) => second.chargeKg - first.chargeKg)
    .at(0);
  if (!coke || normalResult.oreKgPerThm === 0)
    return createFailure(
      'A correction needs coke or charcoal, and sinter, pellet or lump ore, in the furnace’s charge.',
    );

  const { workingVolumeM3 } = resolveFurnaceProfile(furnaceBurden.furnace);
  const thermal = evaluateThermalState(records.thermalLog, nowMs);
  const coefficientDefaults = getCoefficientDefaults(thermal);
  return createSuccess({
    ...records,
    nowMs,
    burden,
    normalResult,
    coke,
    injectedFuels: INJECTANTS.filter((fuel) => getInjectionRate(burden, fuel) > 0).sort(
      (first, second) => getInjectionRate(burden, second) - getInjectionRate(burden, first),
    ),
    scaleStepKg: furnaceBurden.burden.scaleStepKg ?? getDefaultScaleStep(),
    workingVolumeM3,
    transit: calculateBurdenTransit(
      { materials: burden.materials, hotMetalT: normalResult.hmPerChargeT },
      workingVolumeM3,
      productionTph,
    ),
    thermal,
    coefficients: resolveInputs(settings.inputs, coefficientDefaults),
    coefficientDefaults,
    tracks: listCorrectionTracks(records.log, nowMs),
  });
}
