import { createSuccess, type Result } from '@/lib/core/result';
import { estimateCohesiveZone } from '@/lib/engine/furnace/charging/estimateCohesiveZone';
import { estimateCastingPractice } from '@/lib/engine/furnace/setup/estimateCastingPractice';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import {
  evaluateFurnaceCharging,
  type ChargingFailure,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { calculateBlast } from '@/lib/features/furnace/heat-balance/calculateBlast';
import { resolveBlastInputs } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import type { InteriorModel } from '@/lib/scenes/furnace/interior/interiorLayout';
import { createBlastSettings, type BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { matrixSettingsSchema, type MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';

/** Drawn while the level is unknown, as a fraction of the taphole-to-tuyere height. */
const DEFAULT_IRON_FRACTION = 0.16;
/** Drawn while the blast has no result, as a fraction of the hearth diameter. */
const DEFAULT_RACEWAY_FRACTION = 0.13;

export type LiquidLevels = Pick<InteriorModel, 'ironLevelM' | 'slagLayerM'>;

export interface InteriorEvaluation {
  model: InteriorModel;
  /** Whether the liquid levels are from the hearth log, and not defaults. */
  isLevelKnown: boolean;
  hotMetalTemperatureC: number;
  /** The blast results, or null when the heat balance has no result. */
  blast: { flameTemperatureC: number; topGasTemperatureC: number; racewayDepthM: number | null } | null;
}

/** Combines the furnace's layers and blast results, with default liquid levels. */
export function evaluateInterior(
  furnaceBurden: FurnaceBurden,
  matrix: MatrixSettings,
  blastSettings: BlastSettings,
): Result<InteriorEvaluation, ChargingFailure> {
  const { profile, top, mixes, landings, distribution } = evaluateFurnaceCharging(furnaceBurden, matrix);
  if (!distribution.isOk) return distribution;
  const blastInputs = resolveBlastInputs(furnaceBurden, blastSettings);
  const blastOutcome = calculateBlast(blastInputs);
  const blast = blastOutcome.isOk ? blastOutcome.value : null;
  const defaultIronLevelM = DEFAULT_IRON_FRACTION * profile.tapholeToTuyereM;
  return createSuccess({
    model: {
      profile,
      top,
      landings,
      distribution: distribution.value,
      cohesiveZone: estimateCohesiveZone(distribution.value, mixes),
      ironLevelM: defaultIronLevelM,
      slagLayerM: estimateCastingPractice(profile.innerVolumeM3).residualSlagM + defaultIronLevelM,
      racewayDepthM: blast?.racewayDepthM ?? DEFAULT_RACEWAY_FRACTION * profile.hearthDiameterM,
    },
    isLevelKnown: false,
    hotMetalTemperatureC: blastInputs.conditions.hotMetalTemperatureC,
    blast,
  });
}

export function applyLiquidLevels(
  interior: InteriorEvaluation,
  { ironLevelM, slagLayerM }: LiquidLevels,
): InteriorEvaluation {
  return { ...interior, model: { ...interior.model, ironLevelM, slagLayerM }, isLevelKnown: true };
}

/** Returns the interior of the sample furnace, for screens that have no stored furnace. */
export function createSampleInterior(): InteriorEvaluation {
  const sample = createSampleFurnace();
  const interior = evaluateInterior(
    sample,
    matrixSettingsSchema.parse({}),
    createBlastSettings(sample.furnace.id),
  );
  if (!interior.isOk) throw new Error(`The sample furnace has no burden distribution: ${interior.error}.`);
  return interior.value;
}
