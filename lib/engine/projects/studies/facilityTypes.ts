/** The facility types in material-flow order. */
export const FACILITY_TYPES = [
  'rawMaterialYard',
  'sinterPlant',
  'pelletPlant',
  'cokeOvens',
  'blastFurnace',
  'stoves',
  'gasCleaning',
  'castHouse',
  'powerPlant',
  'waterTreatment',
] as const;

export type FacilityType = (typeof FACILITY_TYPES)[number];

/**
 * `count` equal units of `size` each. The unit of `size` is kt of stock per bed (yard), m² (sinter and
 * pellet), ovens per battery, m³ of inner volume, Nm³/min of blast, 1,000 Nm³/h of gas, t/d of hot
 * metal (cast house), MW, or m³/h of water.
 */
export interface FacilitySize {
  type: FacilityType;
  count: number;
  size: number;
}
