import { SCALED_COST_RANGE } from '@/lib/engine/projects/pricing/costRange';
import { FACILITY_REFERENCES, SCALING_EXPONENTS } from '@/lib/engine/projects/studies/facilityReferences';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';

export const REPAIR_SCOPES = ['repair', 'revamp', 'rebuild'] as const;
export type RepairScope = (typeof REPAIR_SCOPES)[number];

// Evidence level: practice.
const FURNACE_USD_PER_ANNUAL_T = { repair: [3, 10], revamp: [15, 60], rebuild: [50, 110] };
const NEW_COST_FRACTIONS = { repair: 0.03, revamp: 0.2, rebuild: 0.6 };
/** The utilities allowance of the default 3 Mt/y study, per annual tonne of hot metal. */
const UTILITIES_REFERENCE = { throughput: 3, usdPerAnnualT: 132 };
/** One stove's share of a set of stoves with its blower. */
const SINGLE_STOVE_SHARE = 0.25;

export interface RepairCostEstimate {
  costMillionUsd: number;
  /** The range, in per cent below and above `costMillionUsd`. */
  costLowPct: number;
  costHighPct: number;
}

function estimateNewCost(unit: FacilityType, capacityMtpa: number): number {
  const reference = FACILITY_REFERENCES[unit];
  const { throughput } = reference.usdPerAnnualT === null ? UTILITIES_REFERENCE : reference;
  const usdPerAnnualT =
    reference.usdPerAnnualT ?? reference.utilitiesShare * UTILITIES_REFERENCE.usdPerAnnualT;
  const share = unit === 'stoves' ? SINGLE_STOVE_SHARE : 1;
  return share * usdPerAnnualT * throughput * (capacityMtpa / throughput) ** SCALING_EXPONENTS.cost;
}

/** `capacityMtpa` is the output of a sinter, pellet or coke plant, and otherwise the hot metal served. */
export function estimateRepairCost(
  unit: FacilityType,
  scope: RepairScope,
  capacityMtpa: number,
): RepairCostEstimate {
  if (unit !== 'blastFurnace') {
    return {
      ...SCALED_COST_RANGE,
      costMillionUsd: NEW_COST_FRACTIONS[scope] * estimateNewCost(unit, capacityMtpa),
    };
  }
  const [low, high] = FURNACE_USD_PER_ANNUAL_T[scope];
  const halfRangePct = (100 * (high - low)) / (high + low);
  return {
    costMillionUsd: (capacityMtpa * (low + high)) / 2,
    costLowPct: halfRangePct,
    costHighPct: halfRangePct,
  };
}
