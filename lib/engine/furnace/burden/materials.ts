export const MATERIAL_TYPES = [
  'sinter',
  'pellet',
  'ore',
  'coke',
  'limestone',
  'dolomite',
  'quartzite',
  'other',
] as const;
export type MaterialType = (typeof MATERIAL_TYPES)[number];

export const ANALYSIS_KEYS = ['fe', 'sio2', 'al2o3', 'cao', 'mgo', 'c'] as const;

/** Dry mass per cent. */
export type Analysis = Record<(typeof ANALYSIS_KEYS)[number], number>;

export interface ChargeMaterial extends Analysis {
  id: string;
  type: MaterialType;
  /** Per cent of the wet mass. */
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

/** Returns the dry mass in kg per charge. */
export function calculateDryMass(material: Pick<ChargeMaterial, 'chargeKg' | 'moisture'>): number {
  return material.chargeKg * (1 - material.moisture / 100);
}
