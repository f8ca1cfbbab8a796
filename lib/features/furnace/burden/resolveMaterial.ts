import { roundToStep } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import {
  ASH_OXIDE_KEYS,
  ASH_OXIDES,
  calculateFixedCarbon,
  convertAshOxide,
  type ProximateAnalysis,
  type ProximateKey,
} from '@/lib/engine/furnace/burden/fuelAnalysis';
import {
  isCokeType,
  MINOR_KEYS,
  type Analysis,
  type ChargeMaterial,
  type MaterialType,
  type MinorAnalysis,
  type MinorKey,
} from '@/lib/engine/furnace/burden/materials';
import { resolveInnerVolume } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Material, MaterialInputKey } from '@/lib/storage/tables/furnace/materials';
import burdenDefaults from './burdenDefaults.json';
import { KIND_DEFAULTS } from './kindDefaults';

/** The inner volume below which the scale step of a flux would move the slag. */
const MIN_STEPPED_VOLUME_M3 = 100;

export interface NamedMaterial extends ChargeMaterial {
  name: string;
}

export type AnalyzedMaterial = NamedMaterial & MinorAnalysis;

type FullAnalysis = Analysis & MinorAnalysis;
type FuelName = keyof typeof burdenDefaults.proximate;

/** Returns the default weight, moisture and main analysis of a material of `type` in `furnace`. */
export function getMaterialDefaults(type: MaterialType, furnace: Furnace): Record<MaterialInputKey, number> {
  const { innerVolumeM3, volumeExponent, chargeKg } = burdenDefaults.referenceCharge;
  const kindDefaults = KIND_DEFAULTS[furnace.kind];
  const volumeM3 = resolveInnerVolume(furnace);
  const scaledKg =
    (kindDefaults.chargeKg?.[type] ?? chargeKg[type]) * (volumeM3 / innerVolumeM3) ** volumeExponent;
  return {
    ...burdenDefaults.materials[type],
    ...kindDefaults.materials?.[type],
    chargeKg: roundToStep(scaledKg, volumeM3 < MIN_STEPPED_VOLUME_M3 ? 1 : burdenDefaults.scaleStepKg),
  };
}

/** Returns the ash analysis that gives the default analysis of the fuel. */
function buildProximateDefaults(fuelName: FuelName): ProximateAnalysis {
  const proximate = burdenDefaults.proximate[fuelName];
  const analysis = {
    ...(fuelName === 'coal' ? burdenDefaults.coal : burdenDefaults.materials[fuelName]),
    ...burdenDefaults.minorElements[fuelName],
  };
  return {
    ...proximate,
    ...buildRecord(
      ASH_OXIDE_KEYS,
      (oxide) => analysis[ASH_OXIDES[oxide].key] / convertAshOxide(oxide, 1, proximate.ash),
    ),
  };
}

export const PROXIMATE_DEFAULTS = buildRecord(getKeys(burdenDefaults.proximate), buildProximateDefaults);

export function getProximateDefaults(type: MaterialType): ProximateAnalysis {
  return PROXIMATE_DEFAULTS[type === 'charcoal' ? 'charcoal' : 'coke'];
}

/** Returns the constituents of a fuel that follow from the part of its ash analysis that is `entered`. */
export function deriveAshConstituents(
  entered: InputValues<ProximateKey>,
  defaults: ProximateAnalysis,
): Partial<FullAnalysis> {
  const constituents: Partial<FullAnalysis> = {};
  for (const oxide of ASH_OXIDE_KEYS) {
    if (entered.ash === null && entered[oxide] === null) continue;
    constituents[ASH_OXIDES[oxide].key] = convertAshOxide(
      oxide,
      entered[oxide] ?? defaults[oxide],
      entered.ash ?? defaults.ash,
    );
  }
  return constituents;
}

/** Returns the constituents of a charged fuel, with its fixed carbon as C, and none for another material. */
function deriveFuelConstituents(material: Material): Partial<FullAnalysis> {
  if (!isCokeType(material.type)) return {};
  const defaults = getProximateDefaults(material.type);
  const constituents = deriveAshConstituents(material, defaults);
  if (material.ash === null && material.volatileMatter === null) return constituents;
  return { ...constituents, c: calculateFixedCarbon(resolveInputs(material, defaults)) };
}

/** Returns the default of every value of `material`. Those of a fuel follow its laboratory report. */
export function resolveMaterialDefaults(
  material: Material,
  furnace: Furnace,
): Record<MaterialInputKey | MinorKey, number> {
  return {
    ...getMaterialDefaults(material.type, furnace),
    ...burdenDefaults.minorElements[material.type],
    ...deriveFuelConstituents(material),
  };
}

/** Applies the defaults to `material`. One that is out of the charge weighs 0 kg. */
export function resolveMaterial(material: Material, furnace: Furnace): AnalyzedMaterial {
  const { id, name, type } = material;
  const values = resolveInputs(material, resolveMaterialDefaults(material, furnace));
  return { ...values, id, name, type, chargeKg: material.isCharged ? values.chargeKg : 0 };
}

/** Returns whether `key` is entered, as per cent of the material or, where `isFuel`, of its ash. */
export function isMinorEntered(
  values: InputValues<MinorKey | ProximateKey>,
  key: MinorKey,
  isFuel: boolean,
): boolean {
  return (
    values[key] !== null ||
    (isFuel && ASH_OXIDE_KEYS.some((oxide) => ASH_OXIDES[oxide].key === key && values[oxide] !== null))
  );
}

/** Returns the minor constituents that the user has entered for any charged one of `materials`. */
export function listEnteredMinorKeys(materials: readonly Material[]): MinorKey[] {
  return MINOR_KEYS.filter((key) =>
    materials.some(
      (material) => material.isCharged && isMinorEntered(material, key, isCokeType(material.type)),
    ),
  );
}

/** Returns the constituents of a fuel that its `entered` report gives with no default, so that they are not typical values. */
export function listReportedKeys(entered: InputValues<ProximateKey>): (keyof FullAnalysis)[] {
  if (entered.ash === null) return [];
  const keys = ASH_OXIDE_KEYS.filter((oxide) => entered[oxide] !== null).map(
    (oxide) => ASH_OXIDES[oxide].key,
  );
  return entered.volatileMatter === null ? keys : [...keys, 'c'];
}
