import type { FacilityType } from './facilityTypes';

export const SCALING_EXPONENTS = { cost: 0.67, areaHa: 0.7, headcount: 0.4, constructionMonths: 0.15 };

/** One production line. Evidence level: practice. */
interface FacilityReference {
  /**
   * Millions of units a year. The unit is a tonne of the plant's own product (sinter, pellet, coke),
   * a MWh (power), a m³ (water), and otherwise a tonne of hot metal.
   */
  throughput: number;
  /** The capital cost. Null for a utility, which takes `utilitiesShare` of the utilities allowance. */
  usdPerAnnualT: number | null;
  utilitiesShare: number;
  areaHa: number;
  headcount: number;
  kwhPerUnit: number;
  waterM3PerUnit: number;
  constructionMonths: number;
}

const PROCESS_PLANT = { utilitiesShare: 0 };
/** The four furnace facilities add up to USD 200 per annual tonne, 28 ha, 450 people, 135 kWh/t and 1 m³/t. */
const FURNACE_PART = { ...PROCESS_PLANT, throughput: 3, constructionMonths: 30 };
const UTILITY = { usdPerAnnualT: null };

export const FACILITY_REFERENCES: Record<FacilityType, FacilityReference> = {
  rawMaterialYard: {
    ...UTILITY,
    utilitiesShare: 0.4,
    throughput: 3,
    areaHa: 60,
    headcount: 220,
    kwhPerUnit: 5,
    waterM3PerUnit: 0.05,
    constructionMonths: 20,
  },
  sinterPlant: {
    ...PROCESS_PLANT,
    usdPerAnnualT: 45,
    throughput: 4,
    areaHa: 12,
    headcount: 180,
    kwhPerUnit: 38,
    waterM3PerUnit: 0.2,
    constructionMonths: 24,
  },
  pelletPlant: {
    ...PROCESS_PLANT,
    usdPerAnnualT: 60,
    throughput: 4,
    areaHa: 15,
    headcount: 220,
    kwhPerUnit: 45,
    waterM3PerUnit: 0.25,
    constructionMonths: 24,
  },
  cokeOvens: {
    ...PROCESS_PLANT,
    usdPerAnnualT: 400,
    throughput: 1,
    areaHa: 30,
    headcount: 470,
    kwhPerUnit: 50,
    waterM3PerUnit: 1.7,
    constructionMonths: 34,
  },
  blastFurnace: {
    ...FURNACE_PART,
    usdPerAnnualT: 116,
    areaHa: 10,
    headcount: 170,
    kwhPerUnit: 27,
    waterM3PerUnit: 0.5,
  },
  stoves: {
    ...FURNACE_PART,
    usdPerAnnualT: 40,
    areaHa: 5,
    headcount: 50,
    kwhPerUnit: 93,
    waterM3PerUnit: 0.05,
  },
  gasCleaning: {
    ...FURNACE_PART,
    usdPerAnnualT: 20,
    areaHa: 6,
    headcount: 50,
    kwhPerUnit: 6,
    waterM3PerUnit: 0.15,
  },
  castHouse: {
    ...FURNACE_PART,
    usdPerAnnualT: 24,
    areaHa: 7,
    headcount: 180,
    kwhPerUnit: 9,
    waterM3PerUnit: 0.3,
  },
  powerPlant: {
    ...UTILITY,
    utilitiesShare: 0.4,
    throughput: 0.75,
    areaHa: 6,
    headcount: 90,
    kwhPerUnit: 80,
    waterM3PerUnit: 2.5,
    constructionMonths: 24,
  },
  waterTreatment: {
    ...UTILITY,
    utilitiesShare: 0.2,
    throughput: 8,
    areaHa: 5,
    headcount: 50,
    kwhPerUnit: 0.5,
    waterM3PerUnit: 0.05,
    constructionMonths: 18,
  },
};

/** Returns the factor on a reference value for `lineCount` equal lines that total `sizeRatio` reference lines. */
export function calculateScaleFactor(sizeRatio: number, lineCount: number, exponent: number): number {
  return lineCount * (sizeRatio / lineCount) ** exponent;
}

/** The blast above which a furnace has a fourth stove. Evidence level: practice. */
const FOUR_STOVE_BLAST_NM3_MIN = 6000;

export function countStoves(blastNm3min: number): number {
  return blastNm3min > FOUR_STOVE_BLAST_NM3_MIN ? 4 : 3;
}
