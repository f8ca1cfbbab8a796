import type { Overrides } from '@/lib/core/overridable';
import type { FacilityType } from './facilityTypes';

export const BURDEN_MIX_KEYS = ['sinterPct', 'pelletPct', 'cokeKgPerThm', 'coalKgPerThm'] as const;

/** Results of the burden and plant balances. */
export const RATE_KEYS = [
  'oreKgPerThm',
  'fluxKgPerThm',
  'slagKgPerThm',
  'sinterOreKgPerT',
  'sinterFluxKgPerT',
  'pelletOreKgPerT',
  'pelletFluxKgPerT',
  'cokeYieldPct',
] as const;

export const DESIGN_KEYS = [
  'furnaceDays',
  'productivityTPerM3D',
  'blastNm3PerT',
  'topGasNm3PerT',
  'plantDays',
  'screeningPct',
  'productivityTPerM2H',
  'grateFactorTPerM2D',
  'dryChargeT',
  'cycleH',
  'stockDays',
  'pigCastingPct',
  'gasToPowerPct',
  'powerEfficiencyPct',
] as const;

export const BUDGET_KEYS = [
  'utilitiesPct',
  'ownersCostPct',
  'contingencyPct',
  'civilPct',
  'electricalPct',
  'erectionPct',
  'engineeringPct',
] as const;

export const SITE_KEYS = ['siteFactor', 'shiftWorkersPct'] as const;

/** Dry annual quantities in kt. */
export const FLOW_KEYS = [
  'sinter',
  'pellet',
  'lumpOre',
  'coke',
  'injectedCoal',
  'furnaceFlux',
  'slag',
  'sinterOre',
  'sinterFlux',
  'pelletOre',
  'pelletFlux',
  'cokingCoal',
] as const;

export const FACILITY_VALUE_KEYS = [
  'count',
  'size',
  'powerMw',
  'waterM3h',
  'areaHa',
  'cost',
  'headcount',
] as const;

export const TOTAL_KEYS = ['landHa', 'budget', 'manpower'] as const;

export const INTERMEDIATES = ['sinter', 'pellet', 'coke'] as const;

export type BurdenMixKey = (typeof BURDEN_MIX_KEYS)[number];
export type RateKey = (typeof RATE_KEYS)[number];
export type DesignKey = (typeof DESIGN_KEYS)[number];
export type BudgetKey = (typeof BUDGET_KEYS)[number];
export type SiteKey = (typeof SITE_KEYS)[number];
export type FlowKey = (typeof FLOW_KEYS)[number];
export type FacilityValueKey = (typeof FACILITY_VALUE_KEYS)[number];
export type TotalKey = (typeof TOTAL_KEYS)[number];
export type Intermediate = (typeof INTERMEDIATES)[number];
export type Sourcing = 'make' | 'buy';

export interface ProjectInputs extends Record<
  BurdenMixKey | RateKey | DesignKey | BudgetKey | SiteKey,
  number
> {
  capacityMtpa: number;
  /** Converts million USD at reference prices to the money unit of the results and of cost overrides. */
  priceFactor: number;
  /** The source of each intermediate. Null selects own production when the demand justifies a plant. */
  sourcing: Record<Intermediate, Sourcing | null>;
  flowOverrides: Overrides<FlowKey>;
  facilityOverrides: Record<FacilityType, Overrides<FacilityValueKey>>;
  totalOverrides: Overrides<TotalKey>;
}
