import { MM_PER_M } from '@/lib/core/constants';
import { calculateCircleArea } from '@/lib/core/geometry';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import {
  isCharcoalCharge,
  isCokeType,
  type ChargeMaterial,
  type MaterialType,
} from '@/lib/engine/furnace/burden/materials';
import { calculateTuyereVelocity } from '@/lib/engine/furnace/heat-balance/blastFormulas';
import {
  convertToTonnesPerMinute,
  type BlowingSetup,
} from '@/lib/engine/furnace/heat-balance/calculateBlastRates';
import type { HeatBalanceMaterial } from '@/lib/engine/furnace/heat-balance/calculateFurnaceFeed';
import type { HeatBalanceInputs } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import type { HeatBalanceConditions } from '@/lib/engine/furnace/heat-balance/conditions';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { createBurdenResolver } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { BlastInputKey, BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { BurdenInputKey, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { FurnaceKind } from '@/lib/storage/tables/furnace/furnaces';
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

export function getOreDefaults(type: MaterialType, kind: FurnaceKind): Record<OreInputKey, number> {
  return {
    feo: type === 'sinter' ? blastDefaults.sinterFeoPct : 0,
    boundWater: type === 'ore' ? blastDefaults.lumpOreBoundWaterPct[kind] : 0,
  };
}

/** Returns `material` with the default FeO and bound water of its type in a furnace on sinter and coal. */
export function addOreDefaults(material: ChargeMaterial): HeatBalanceMaterial {
  return { ...material, ...getOreDefaults(material.type, 'sinterCoal') };
}

/** Sizes the tuyeres for the rated output under default conditions, so that velocity responds to every edit. */
function estimateTuyereDiameterMm(
  profile: FurnaceProfile,
  kind: FurnaceKind,
  blast: { blastTemperatureC: number; blastPressureKpa: number },
): number {
  const { velocityMPerS, blastNm3PerThm } = blastDefaults.tuyereSizing;
  const velocityAtOneMeter = calculateTuyereVelocity(
    blastNm3PerThm[kind] * convertToTonnesPerMinute(profile.ratedOutputTpd),
    profile.tuyereCount * calculateCircleArea(1),
    blast,
  );
  return Math.round(MM_PER_M * Math.sqrt(velocityAtOneMeter / velocityMPerS));
}

/** Returns the default conditions of a furnace of `kind`, before its burden is known. */
export function getKindConditions(kind: FurnaceKind): HeatBalanceConditions {
  return { ...DEFAULT_HEAT_BALANCE_CONDITIONS, ...blastDefaults.conditionsByKind[kind] };
}

/** Returns the default of every blast input. Those of the fuel follow the burden. */
export function getBlastDefaults({
  furnace,
  burden,
  materials,
}: FurnaceBurden): Record<BlastInputKey, number> {
  const profile = resolveFurnaceProfile(furnace);
  const conditions = getKindConditions(furnace.kind);
  const blastPressureKpa = Math.round(interpolateTable(BLAST_PRESSURE_KPA, profile.innerVolumeM3));
  const fuels = materials
    .filter(({ type }) => isCokeType(type))
    .map((fuel) => resolveMaterial(fuel, furnace));
  return {
    ...conditions,
    ...(isCharcoalCharge(fuels) && blastDefaults.charcoalConditions),
    coalAshPct: burden.inputs.coalAsh ?? conditions.coalAshPct,
    outputTpd: profile.ratedOutputTpd,
    blastPressureKpa,
    tuyereDiameterMm: estimateTuyereDiameterMm(profile, furnace.kind, { ...conditions, blastPressureKpa }),
    openTuyereCount: profile.tuyereCount,
  };
}

type InputChanges = Partial<InputValues<BlastInputKey | BurdenInputKey>>;

/**
 * Resolves the profile and the materials once. The returned function gives the complete inputs of the heat
 * balance, with `changes` in place of the stored values. A baseline supplies the model parameters.
 */
export function createBlastResolver(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
): (changes: InputChanges) => BlastInputs {
  const { furnace, materials } = furnaceBurden;
  const { hearthDiameterM } = resolveFurnaceProfile(furnace);
  const defaults = getBlastDefaults(furnaceBurden);
  const resolveBurdenWith = createBurdenResolver(furnaceBurden);
  const oreValues = materials.map((material) =>
    resolveInputs(material, getOreDefaults(material.type, furnace.kind)),
  );

  return (changes) => {
    const { inputs } = resolveBurdenWith(changes);
    return {
      burden: {
        ...inputs,
        materials: inputs.materials.map((material, index) => ({ ...material, ...oreValues[index] })),
      },
      conditions: {
        ...resolveInputs({ ...settings.inputs, ...changes }, defaults),
        ...settings.baseline?.parameters,
        hearthDiameterM,
      },
    };
  };
}

export function resolveBlastInputs(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
  changes: InputChanges = {},
): BlastInputs {
  return createBlastResolver(furnaceBurden, settings)(changes);
}
