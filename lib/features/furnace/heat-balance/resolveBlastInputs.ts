import { MM_PER_M } from '@/lib/core/constants';
import { calculateCircleArea } from '@/lib/core/geometry';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { ChargeMaterial, MaterialType } from '@/lib/engine/furnace/burden/materials';
import { calculateTuyereVelocity } from '@/lib/engine/furnace/heat-balance/blastFormulas';
import {
  convertToTonnesPerMinute,
  type BlowingSetup,
} from '@/lib/engine/furnace/heat-balance/calculateBlastRates';
import type { HeatBalanceMaterial } from '@/lib/engine/furnace/heat-balance/calculateFurnaceFeed';
import type { HeatBalanceInputs } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import type { HeatBalanceConditions } from '@/lib/engine/furnace/heat-balance/conditions';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import {
  buildBurdenInputs,
  resolveBurdenValues,
  resolveMaterial,
} from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { BlastInputKey, BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { BurdenInputKey, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import blastDefaults from './blastDefaults.json';

export const DEFAULT_HEAT_BALANCE_CONDITIONS: HeatBalanceConditions = blastDefaults.conditions;

/** Gauge pressure by inner volume in m³. Evidence level: practice. */
const BLAST_PRESSURE_KPA: InterpolationTable = [
  [250, 150],
  [1000, 280],
  [4000, 420],
];

export type OreInputKey = 'feo' | 'boundWater';

export interface BlastInputs extends HeatBalanceInputs {
  conditions: HeatBalanceConditions & BlowingSetup;
}

export function getOreDefaults(type: MaterialType): Record<OreInputKey, number> {
  return {
    feo: type === 'sinter' ? blastDefaults.sinterFeoPct : 0,
    boundWater: type === 'ore' ? blastDefaults.lumpOreBoundWaterPct : 0,
  };
}

/** Returns `material` with the default FeO and bound water of its type. */
export function addOreDefaults(material: ChargeMaterial): HeatBalanceMaterial {
  return { ...material, ...getOreDefaults(material.type) };
}

/** Sizes the tuyeres for the rated output under default conditions, so that velocity responds to every edit. */
function estimateTuyereDiameterMm(profile: FurnaceProfile, blastPressureKpa: number): number {
  const { velocityMPerS, blastNm3PerThm } = blastDefaults.tuyereSizing;
  const velocityAtOneMeter = calculateTuyereVelocity(
    blastNm3PerThm * convertToTonnesPerMinute(profile.ratedOutputTpd),
    profile.tuyereCount * calculateCircleArea(1),
    { blastTemperatureC: DEFAULT_HEAT_BALANCE_CONDITIONS.blastTemperatureC, blastPressureKpa },
  );
  return Math.round(MM_PER_M * Math.sqrt(velocityAtOneMeter / velocityMPerS));
}

export function getBlastDefaults(profile: FurnaceProfile): Record<BlastInputKey, number> {
  const blastPressureKpa = Math.round(interpolateTable(BLAST_PRESSURE_KPA, profile.innerVolumeM3));
  return {
    ...DEFAULT_HEAT_BALANCE_CONDITIONS,
    outputTpd: profile.ratedOutputTpd,
    blastPressureKpa,
    tuyereDiameterMm: estimateTuyereDiameterMm(profile, blastPressureKpa),
    openTuyereCount: profile.tuyereCount,
  };
}

type InputChanges = Partial<InputValues<BlastInputKey | BurdenInputKey>>;

/**
 * Resolves the profile and the materials once. The returned function gives the complete inputs of the heat
 * balance, with `changes` in place of the stored values. A baseline supplies the model parameters.
 */
export function createBlastResolver(
  { furnace, burden, materials }: FurnaceBurden,
  settings: BlastSettings,
): (changes: InputChanges) => BlastInputs {
  const profile = resolveFurnaceProfile(furnace);
  const defaults = getBlastDefaults(profile);
  const resolvedMaterials = materials.map((material) => ({
    ...resolveMaterial(material, furnace),
    ...resolveInputs(material, getOreDefaults(material.type)),
  }));
  return (changes) => ({
    burden: {
      ...buildBurdenInputs(resolveBurdenValues({ ...burden.inputs, ...changes }), resolvedMaterials),
      materials: resolvedMaterials,
    },
    conditions: {
      ...resolveInputs({ ...settings.inputs, ...changes }, defaults),
      ...settings.baseline?.parameters,
      hearthDiameterM: profile.hearthDiameterM,
    },
  });
}

export function resolveBlastInputs(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
  changes: InputChanges = {},
): BlastInputs {
  return createBlastResolver(furnaceBurden, settings)(changes);
}
