import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MM_PER_M } from '@/lib/core/constants';
import { isCokeType, type MaterialType } from '@/lib/engine/furnace/burden/materials';

/** What a batch can hold. */
export const BATCH_MATERIALS = ['coke', 'ore'] as const;
export type BatchMaterial = (typeof BATCH_MATERIALS)[number];

interface BulkProperties {
  densityTPerM3: number;
  innerSlopeDeg: number;
  outerSlopeDeg: number;
  sizeMm: number;
  sphericity: number;
  voidage: number;
}

const LUMP_SHAPE = { innerSlopeDeg: 28, outerSlopeDeg: 32, sphericity: 0.7, voidage: 0.42 };
const FLUX: BulkProperties = { ...LUMP_SHAPE, densityTPerM3: 1.6, sizeMm: 25 };
const LUMP_ORE: BulkProperties = { ...LUMP_SHAPE, densityTPerM3: 2.4, sizeMm: 18 };

const COKE: BulkProperties = {
  densityTPerM3: 0.5,
  innerSlopeDeg: 28,
  outerSlopeDeg: 33,
  sizeMm: 40,
  sphericity: 0.75,
  voidage: 0.5,
};

/** Evidence level: practice. */
export const BULK_PROPERTIES: Record<MaterialType, BulkProperties> = {
  coke: COKE,
  nutCoke: { ...COKE, densityTPerM3: 0.55, sizeMm: 20 },
  charcoal: { ...COKE, densityTPerM3: 0.25, sizeMm: 30 },
  sinter: { ...LUMP_SHAPE, densityTPerM3: 1.85, sizeMm: 13, sphericity: 0.65, voidage: 0.45 },
  pellet: {
    densityTPerM3: 2.15,
    innerSlopeDeg: 19,
    outerSlopeDeg: 24,
    sizeMm: 11,
    sphericity: 0.95,
    voidage: 0.42,
  },
  ore: LUMP_ORE,
  limestone: FLUX,
  dolomite: FLUX,
  quartzite: FLUX,
  scrap: { ...LUMP_SHAPE, densityTPerM3: 2, sizeMm: 40 },
  hbi: { ...LUMP_SHAPE, densityTPerM3: 2.6, sizeMm: 50 },
  other: LUMP_ORE,
};

export interface SizedMaterial {
  type: MaterialType;
  chargeKg: number;
  /** Mean particle size in mm. */
  sizeIndex: number;

  /** The mass that counts in ore/coke. Default: `chargeKg`. */
  ratioKg?: number;
}

/** All that the batches of one material hold. Properties other than masses and volume are means by volume. */
export interface Mix {
  massT: number;
  /** The masses that count in ore/coke. */
  cokeT: number;
  oreT: number;
  volumeM3: number;
  sizeMm: number;
  resistancePerM: number;
  innerSlopeDeg: number;
  outerSlopeDeg: number;
}

export type ChargeMixes = Record<BatchMaterial, Mix>;

/** Returns the inertial term of Ergun's equation, 1.75·(1 − ε)/(ε³·φ·d), in 1/m. */
export function calculateErgunResistance({ type, sizeIndex }: Omit<SizedMaterial, 'chargeKg'>): number {
  const { voidage, sphericity } = BULK_PROPERTIES[type];
  return (1.75 * (1 - voidage)) / (voidage ** 3 * sphericity * (sizeIndex / MM_PER_M));
}

function calculateBulkVolume({ type, chargeKg }: SizedMaterial): number {
  return chargeKg / KG_PER_TONNE / BULK_PROPERTIES[type].densityTPerM3;
}

function mixMaterials(materials: readonly SizedMaterial[]): Mix {
  const sumRatioMassT = (isCoke: boolean): number =>
    sumBy(materials, ({ type, chargeKg, ratioKg = chargeKg }) =>
      isCokeType(type) === isCoke ? ratioKg : 0,
    ) / KG_PER_TONNE;
  const volumeM3 = sumBy(materials, calculateBulkVolume);
  const getMean = (getValue: (material: SizedMaterial) => number): number =>
    sumBy(materials, (material) => (getValue(material) * calculateBulkVolume(material)) / volumeM3);
  return {
    massT: sumBy(materials, (material) => material.chargeKg) / KG_PER_TONNE,
    cokeT: sumRatioMassT(true),
    oreT: sumRatioMassT(false),
    volumeM3,
    sizeMm: getMean((material) => material.sizeIndex),
    resistancePerM: getMean(calculateErgunResistance),
    innerSlopeDeg: getMean((material) => BULK_PROPERTIES[material.type].innerSlopeDeg),
    outerSlopeDeg: getMean((material) => BULK_PROPERTIES[material.type].outerSlopeDeg),
  };
}

/** Divides one charge into the coke and the ore mix. Nut coke is charged with the ore, and counts as coke in ore/coke. */
export function calculateChargeMixes(materials: readonly SizedMaterial[]): ChargeMixes {
  const chargedMaterials = materials.filter((material) => material.chargeKg > 0);
  const isLumpCoke = ({ type }: SizedMaterial): boolean => isCokeType(type) && type !== 'nutCoke';
  return {
    coke: mixMaterials(chargedMaterials.filter(isLumpCoke)),
    ore: mixMaterials(chargedMaterials.filter((material) => !isLumpCoke(material))),
  };
}

/** Returns ore ÷ coke by mass in layers of `cokeThicknessM` and `oreThicknessM`, or in those volumes. */
export function calculateOreCokeRatio(
  { coke, ore }: ChargeMixes,
  cokeThicknessM: number,
  oreThicknessM: number,
): number {
  const cokeT = (cokeThicknessM * coke.cokeT) / coke.volumeM3 + (oreThicknessM * ore.cokeT) / ore.volumeM3;
  const oreT = (oreThicknessM * ore.oreT) / ore.volumeM3;
  return oreT > 0 ? oreT / cokeT : 0;
}
