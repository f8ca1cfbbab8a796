import { HOURS_PER_YEAR, MILLION, THOUSAND } from '@/lib/core/constants';
import { applyOverride, type Overridable } from '@/lib/core/overridable';
import { FACILITY_REFERENCES } from './facilityReferences';
import type { FacilityType } from './facilityTypes';
import type { ProjectInputs } from './projectInputs';

/** The largest usual unit, and the step that sizes are rounded up to. Evidence level: practice. */
export const UNIT_SIZES: Record<FacilityType, { max: number; step: number }> = {
  rawMaterialYard: { max: 200, step: 1 },
  sinterPlant: { max: 500, step: 1 },
  pelletPlant: { max: 770, step: 1 },
  cokeOvens: { max: 70, step: 1 },
  blastFurnace: { max: 5500, step: 10 },
  stoves: { max: Infinity, step: 10 },
  gasCleaning: { max: Infinity, step: 1 },
  castHouse: { max: Infinity, step: 10 },
  powerPlant: { max: 150, step: 1 },
  waterTreatment: { max: 2500, step: 10 },
};

interface FacilityDemand {
  type: FacilityType;
  /** The throughput in the unit of the facility's reference. */
  throughput: number;
  /** The sum over all units that `throughput` needs. */
  requiredSize: number;
  minCount?: number;
}

export interface SizedFacility extends Omit<FacilityDemand, 'minCount'> {
  count: Overridable;
  size: Overridable;
  /** The installed size over the size without overrides. */
  relativeSize: number;
  /** Annual means. */
  powerMw: Overridable;
  waterM3h: Overridable;
}

/** Divides `requiredSize` into the fewest equal units. Count and size each follow an override of the other. */
export function sizeFacility(
  inputs: ProjectInputs,
  { type, throughput, requiredSize, minCount = 1 }: FacilityDemand,
): SizedFacility {
  const overrides = inputs.facilityOverrides[type];
  const { max, step } = UNIT_SIZES[type];
  const countUnits = (unitSize: number): number => Math.max(minCount, Math.ceil(requiredSize / unitSize));
  const sizeUnit = (unitCount: number): number =>
    step * Math.max(1, Math.ceil(requiredSize / unitCount / step));

  const defaultCount = countUnits(max);
  const count = applyOverride(countUnits(overrides.size ?? max), overrides.count);
  const size = applyOverride(sizeUnit(overrides.count ?? defaultCount), overrides.size);
  const { kwhPerUnit, waterM3PerUnit } = FACILITY_REFERENCES[type];
  const unitsPerHour = (throughput * MILLION) / HOURS_PER_YEAR;
  return {
    type,
    throughput,
    requiredSize,
    count,
    size,
    relativeSize: (count.value * size.value) / (defaultCount * sizeUnit(defaultCount)),
    powerMw: applyOverride((unitsPerHour * kwhPerUnit) / THOUSAND, overrides.powerMw),
    waterM3h: applyOverride(unitsPerHour * waterM3PerUnit, overrides.waterM3h),
  };
}
