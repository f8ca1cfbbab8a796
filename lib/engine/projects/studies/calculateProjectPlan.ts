import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { applyOverride, type Overridable } from '@/lib/core/overridable';
import { calculateBudget, type Budget } from './calculateBudget';
import { calculateManpower, type Manpower } from './calculateManpower';
import { calculateMaterialFlow, type MaterialFlow } from './calculateMaterialFlow';
import { calculateSiteLayout } from './calculateSiteLayout';
import { calculateScaleFactor, FACILITY_REFERENCES, SCALING_EXPONENTS } from './facilityReferences';
import type { FacilityType } from './facilityTypes';
import type { ProjectInputs } from './projectInputs';
import { calculateGeneration, sizeFacilities } from './sizeFacilities';
import type { SizedFacility } from './sizeFacility';

export const CAPACITY_RANGE_MTPA = { min: 0.1, max: 30 };

/** Units that share their services count as one line. Economy of scale applies within a line only. */
const UNITS_PER_LINE: Partial<Record<FacilityType, number>> = {
  rawMaterialYard: Infinity,
  cokeOvens: 2,
  powerPlant: Infinity,
  waterTreatment: Infinity,
};
/** The interval at which further lines are finished. Evidence level: practice. */
const MONTHS_PER_FURTHER_LINE = 3;

export interface Facility extends SizedFacility {
  areaHa: Overridable;
  cost: Overridable;
  headcount: Overridable;
  constructionMonths: number;
}

export interface ProjectPlan {
  flow: MaterialFlow;
  facilities: Facility[];
  /** Annual means. */
  powerDemandMw: number;
  generationMw: number;
  waterM3h: number;
  landHa: Overridable;
  layout: ReturnType<typeof calculateSiteLayout>;
  budget: Budget;
  manpower: Manpower;
}

export type ProjectFailure = 'capacityOutOfRange' | 'burdenOver100';

/** Scales the reference line to `facility`. A utility takes its share of `utilitiesCost` instead of a cost of its own. */
function scaleFacility(inputs: ProjectInputs, facility: SizedFacility, utilitiesCost: number): Facility {
  const reference = FACILITY_REFERENCES[facility.type];
  const overrides = inputs.facilityOverrides[facility.type];
  const lineCount = Math.max(1, Math.ceil(facility.count.value / (UNITS_PER_LINE[facility.type] ?? 1)));
  const sizeRatio = (facility.throughput * facility.relativeSize) / reference.throughput;
  const getFactor = (quantity: keyof typeof SCALING_EXPONENTS): number =>
    calculateScaleFactor(sizeRatio, lineCount, SCALING_EXPONENTS[quantity]);
  const cost =
    reference.usdPerAnnualT === null
      ? utilitiesCost * reference.utilitiesShare * facility.relativeSize ** SCALING_EXPONENTS.cost
      : inputs.priceFactor * reference.usdPerAnnualT * reference.throughput * getFactor('cost');
  const monthsPerLine = (reference.constructionMonths * getFactor('constructionMonths')) / lineCount;
  return {
    ...facility,
    areaHa: applyOverride(reference.areaHa * getFactor('areaHa'), overrides.areaHa),
    cost: applyOverride(cost, overrides.cost),
    headcount: applyOverride(Math.round(reference.headcount * getFactor('headcount')), overrides.headcount),
    constructionMonths: monthsPerLine + MONTHS_PER_FURTHER_LINE * (lineCount - 1),
  };
}

function scaleFacilities(inputs: ProjectInputs, facilities: readonly SizedFacility[]): Facility[] {
  const processPlants = facilities.filter(({ type }) => FACILITY_REFERENCES[type].usdPerAnnualT !== null);
  const processCost = sumBy(processPlants, (facility) => scaleFacility(inputs, facility, 0).cost.value);
  return facilities.map((facility) =>
    scaleFacility(inputs, facility, (processCost * inputs.utilitiesPct) / 100),
  );
}

export function findProjectFailure({
  capacityMtpa,
  sinterPct,
  pelletPct,
}: Pick<ProjectInputs, 'capacityMtpa' | 'sinterPct' | 'pelletPct'>): ProjectFailure | null {
  if (capacityMtpa < CAPACITY_RANGE_MTPA.min || capacityMtpa > CAPACITY_RANGE_MTPA.max)
    return 'capacityOutOfRange';
  return roundToDecimals(sinterPct + pelletPct, 6) > 100 ? 'burdenOver100' : null;
}

/** Returns the material flow, facilities, land, budget and manpower for `inputs` that pass `findProjectFailure`. */
export function calculateProjectPlan(inputs: ProjectInputs): ProjectPlan {
  const flow = calculateMaterialFlow(inputs);
  const facilities = scaleFacilities(inputs, sizeFacilities(inputs, flow));
  const sumValues = (key: 'powerMw' | 'waterM3h' | 'areaHa' | 'cost'): number =>
    sumBy(facilities, (facility) => facility[key].value);
  const landHa = applyOverride(inputs.siteFactor * sumValues('areaHa'), inputs.totalOverrides.landHa);
  const plots = facilities.map(({ type, count, size, areaHa }) => ({
    type,
    count: count.value,
    size: size.value,
    areaHa: areaHa.value,
  }));
  const installedMw = sumBy(plots, ({ type, count, size }) => (type === 'powerPlant' ? count * size : 0));
  return {
    flow,
    facilities,
    powerDemandMw: sumValues('powerMw'),
    generationMw: calculateGeneration(inputs, installedMw),
    waterM3h: sumValues('waterM3h'),
    landHa,
    layout: calculateSiteLayout(plots, landHa.value),
    budget: calculateBudget(inputs, sumValues('cost')),
    manpower: calculateManpower(
      inputs,
      facilities.map((facility) => facility.headcount.value),
    ),
  };
}
