import { sumBy } from '@/lib/core/arithmetic';

export const MATERIAL_TYPES = [
  'sinter',
  'pellet',
  'ore',
  'coke',
  'nutCoke',
  'charcoal',
  'limestone',
  'dolomite',
  'quartzite',
  'scrap',
  'hbi',
  'other',
] as const;
export type MaterialType = (typeof MATERIAL_TYPES)[number];

export const ANALYSIS_KEYS = ['fe', 'sio2', 'al2o3', 'cao', 'mgo', 'c'] as const;

/** Dry mass per cent. */
export type Analysis = Record<(typeof ANALYSIS_KEYS)[number], number>;

/** The minor constituents. They are not in `ANALYSIS_KEYS`, whose sum infers metallic iron and carbonate. */
export const MINOR_KEYS = ['s', 'p', 'mn', 'tio2', 'k2o', 'na2o', 'zn', 'v'] as const;

export type MinorKey = (typeof MINOR_KEYS)[number];

/** Dry mass per cent. */
export type MinorAnalysis = Record<MinorKey, number>;

export interface ChargeMaterial extends Analysis {
  id: string;
  type: MaterialType;
  /** The moisture in per cent of the wet mass. */
  moisture: number;
  /** Wet mass per charge. It is 0 for a material that is switched out of the charge. */
  chargeKg: number;
}

export function isFluxType(type: MaterialType): boolean {
  return type === 'limestone' || type === 'dolomite' || type === 'quartzite';
}

export function isOreType(type: MaterialType): boolean {
  return type === 'sinter' || type === 'pellet' || type === 'ore';
}

/** Nut coke and charcoal count as coke in every balance. */
export function isCokeType(type: MaterialType): boolean {
  return type === 'coke' || type === 'nutCoke' || type === 'charcoal';
}

export function isMetallicType(type: MaterialType): boolean {
  return type === 'scrap' || type === 'hbi';
}

/** Returns whether charcoal is over half of the dry fuel in `materials`. */
export function isCharcoalCharge(materials: readonly ChargeMaterial[]): boolean {
  return 2 * sumDryMass(materials, (type) => type === 'charcoal') > sumDryMass(materials, isCokeType);
}

/** Returns the dry mass in kg per charge of the `materials` whose type `isIncluded` selects. */
export function sumDryMass(
  materials: readonly ChargeMaterial[],
  isIncluded: (type: MaterialType) => boolean,
): number {
  return sumBy(materials, (material) => (isIncluded(material.type) ? calculateDryMass(material) : 0));
}

/** Returns the dry mass in kg per charge. */
export function calculateDryMass(material: Pick<ChargeMaterial, 'chargeKg' | 'moisture'>): number {
  return material.chargeKg * (1 - material.moisture / 100);
}
