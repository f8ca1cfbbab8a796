import { roundToStep } from '@/lib/core/arithmetic';
import type { BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import type { ChargeMaterial, MaterialType } from '@/lib/engine/furnace/burden/materials';
import { resolveInnerVolume } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { Burden, BurdenInputKey, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { FurnaceInputs } from '@/lib/storage/tables/furnace/furnaces';
import type { Material, MaterialInputKey } from '@/lib/storage/tables/furnace/materials';
import burdenDefaults from './burdenDefaults.json';

export interface NamedMaterial extends ChargeMaterial {
  name: string;
}

export interface NamedBurdenInputs extends BurdenInputs {
  materials: readonly NamedMaterial[];
}

export function getMaterialDefaults(
  type: MaterialType,
  furnace: FurnaceInputs,
): Record<MaterialInputKey, number> {
  const { innerVolumeM3, volumeExponent, chargeKg } = burdenDefaults.referenceCharge;
  const scale = (resolveInnerVolume(furnace) / innerVolumeM3) ** volumeExponent;
  return {
    ...burdenDefaults.materials[type],
    chargeKg: roundToStep(chargeKg[type] * scale, burdenDefaults.scaleStepKg),
  };
}

/** Returns the Fe content in per cent of hot metal with `cPct` carbon and `siPct` silicon. */
export function estimateHotMetalFe(cPct: number, siPct: number): number {
  return 100 - cPct - siPct - burdenDefaults.hotMetalMinorElementsPct;
}

export function getBurdenDefaults(inputs: Burden['inputs']): Record<BurdenInputKey, number> {
  const { hotMetalCPct, hotMetalSiPct } = resolveInputs(inputs, burdenDefaults.inputs);
  return { ...burdenDefaults.inputs, hotMetalFePct: estimateHotMetalFe(hotMetalCPct, hotMetalSiPct) };
}

/** Applies the defaults to `material`. One that is switched out of the charge weighs 0 kg. */
export function resolveMaterial(material: Material, furnace: FurnaceInputs): NamedMaterial {
  const { id, name, type } = material;
  const values = resolveInputs(material, getMaterialDefaults(type, furnace));
  return { ...values, id, name, type, chargeKg: material.isCharged ? values.chargeKg : 0 };
}

export function resolveBurdenValues(inputs: Burden['inputs']): Record<BurdenInputKey, number> {
  return resolveInputs(inputs, getBurdenDefaults(inputs));
}

/** Arranges resolved `values` and `materials` as the engine takes them. */
export function buildBurdenInputs(
  values: Record<BurdenInputKey, number>,
  materials: readonly NamedMaterial[],
): NamedBurdenInputs {
  return {
    materials,
    coal: {
      fe: values.coalFe,
      sio2: values.coalSio2,
      al2o3: values.coalAl2o3,
      cao: values.coalCao,
      mgo: values.coalMgo,
      c: values.coalC,
    },
    coalKgPerThm: values.coalKgPerThm,
    dust: {
      fe: values.dustFe,
      sio2: values.dustSio2,
      al2o3: values.dustAl2o3,
      cao: values.dustCao,
      mgo: values.dustMgo,
      c: values.dustC,
    },
    dustKgPerThm: values.dustKgPerThm,
    hotMetalFePct: values.hotMetalFePct,
    hotMetalSiPct: values.hotMetalSiPct,
    hotMetalCPct: values.hotMetalCPct,
    feRecoveryPct: values.feRecoveryPct,
    otherSlagPct: values.otherSlagPct,
  };
}

export function resolveBurdenInputs({ furnace, burden, materials }: FurnaceBurden): NamedBurdenInputs {
  return buildBurdenInputs(
    resolveBurdenValues(burden.inputs),
    materials.map((material) => resolveMaterial(material, furnace)),
  );
}
