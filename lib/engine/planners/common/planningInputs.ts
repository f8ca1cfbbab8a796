import type { BurdenInputs, BurdenResult } from '@/lib/engine/furnace/burden/calculateBurden';
import type { ChargeMaterial } from '@/lib/engine/furnace/burden/materials';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import type { Override } from './overrides';

/** The inputs that both planners have. */
export const PLANNING_INPUT_KEYS = [
  'siPct',
  'b2',
  'mgoPct',
  'al2o3CeilingPct',
  'cokePerChargeT',
  'stocklineDepthM',
  'cokeDensityTPerM3',
  'oreDensityTPerM3',
  'fluxDensityTPerM3',
  'compressionPct',
  'reductionCarbonTPerThm',
  'blankVolumePct',
  'fluxedBlankVolumePct',
  'coalReplacementRatio',
  'cokeAllowancePct',
  'oxygenPct',
  'humidityGPerNm3',
  'castIntervalH',
  'ladleCapacityT',
  'b2Min',
  'b2Max',
  'b2Margin',
  'al2o3GreenMax',
  'al2o3AmberMax',
  'mgoMin',
  'mgoMax',
] as const;
export type PlanningInputKey = (typeof PLANNING_INPUT_KEYS)[number];
export type PlanningValues = Record<PlanningInputKey, number>;

/** The furnace and its materials, from which a plan is calculated. */
export interface PlanningBasis {
  profile: FurnaceProfile;
  /** The burden of normal operation. It must hold coke and ore. */
  burden: BurdenInputs;
  normalResult: BurdenResult;
  availableFluxes: readonly ChargeMaterial[];
}

export interface PlanningInputs {
  basis: PlanningBasis;
  values: PlanningValues;
  overrides: readonly Override[];
}
