import { sumBy } from '@/lib/core/arithmetic';
import {
  DAYS_PER_YEAR,
  HOURS_PER_DAY,
  HOURS_PER_YEAR,
  MILLION,
  MINUTES_PER_HOUR,
  THOUSAND,
} from '@/lib/core/constants';
import {
  calculateGrateArea,
  calculateOvenCount,
  calculateStrandArea,
} from '@/lib/engine/plants/cases/plantCapacity';
import { FURNACE_COKE_PCT, type MaterialFlow } from './calculateMaterialFlow';
import { FLOW_KEYS, INTERMEDIATES, type ProjectInputs } from './projectInputs';
import { sizeFacility, type SizedFacility } from './sizeFacility';

const TOP_GAS_MJ_PER_NM3 = 3.3;
const MJ_PER_MWH = 3600;
/** Installed capacity over the mean load of the power and water plants. */
const PEAK_LOAD_FACTOR = 1.2;
/** Ore, coal and flux. */
const MIN_BED_COUNT = 3;

function sizeYard(inputs: ProjectInputs, { annualKt, madeKt }: MaterialFlow): SizedFacility {
  const deliveredKt =
    sumBy(FLOW_KEYS, (key) => (key === 'slag' ? 0 : annualKt[key].value)) -
    sumBy(INTERMEDIATES, (key) => madeKt[key]);
  return sizeFacility(inputs, {
    type: 'rawMaterialYard',
    throughput: inputs.capacityMtpa,
    requiredSize: (deliveredKt * inputs.stockDays) / DAYS_PER_YEAR,
    minCount: MIN_BED_COUNT,
  });
}

function sizePlants(inputs: ProjectInputs, { madeKt }: MaterialFlow): SizedFacility[] {
  const duty = {
    ...inputs,
    operatingDays: inputs.plantDays,
    yieldFraction: inputs.cokeYieldPct / 100,
    furnaceCokePct: FURNACE_COKE_PCT,
  };
  const plants = [
    {
      type: 'sinterPlant',
      outputKt: madeKt.sinter * (1 + inputs.screeningPct / 100),
      calculateSize: calculateStrandArea,
    },
    { type: 'pelletPlant', outputKt: madeKt.pellet, calculateSize: calculateGrateArea },
    { type: 'cokeOvens', outputKt: madeKt.coke, calculateSize: calculateOvenCount },
  ] as const;
  return plants
    .filter(({ outputKt }) => outputKt > 0)
    .map(({ type, outputKt, calculateSize }) =>
      sizeFacility(inputs, {
        type,
        throughput: outputKt / THOUSAND,
        requiredSize: calculateSize(outputKt * THOUSAND, duty),
      }),
    );
}

/** Each furnace has its own stoves, gas cleaning and cast house, which follow an override of its size. */
function sizeFurnaces(inputs: ProjectInputs): SizedFacility[] {
  const plannedTpd = (inputs.capacityMtpa * MILLION) / inputs.furnaceDays;
  const furnaces = sizeFacility(inputs, {
    type: 'blastFurnace',
    throughput: inputs.capacityMtpa,
    requiredSize: plannedTpd / inputs.productivityTPerM3D,
  });
  const ratedTph = (plannedTpd * furnaces.relativeSize) / HOURS_PER_DAY;
  const auxiliaries = [
    { type: 'stoves', requiredSize: (ratedTph * inputs.blastNm3PerT) / MINUTES_PER_HOUR },
    { type: 'gasCleaning', requiredSize: (ratedTph * inputs.topGasNm3PerT) / THOUSAND },
    { type: 'castHouse', requiredSize: ratedTph * HOURS_PER_DAY },
  ] as const;
  return [
    furnaces,
    ...auxiliaries.map((demand) => {
      const facility = sizeFacility(inputs, {
        ...demand,
        throughput: inputs.capacityMtpa,
        minCount: furnaces.count.value,
      });
      return { ...facility, relativeSize: facility.relativeSize * furnaces.relativeSize };
    }),
  ];
}

/** Returns the annual mean output in MW of generators of `installedMw` that burn the surplus top gas. */
export function calculateGeneration(inputs: ProjectInputs, installedMw: number): number {
  const gasMj = inputs.capacityMtpa * MILLION * inputs.topGasNm3PerT * TOP_GAS_MJ_PER_NM3;
  const availableMwh =
    (gasMj * (inputs.gasToPowerPct / 100) * (inputs.powerEfficiencyPct / 100)) / MJ_PER_MWH;
  return Math.min(availableMwh, installedMw * inputs.furnaceDays * HOURS_PER_DAY) / HOURS_PER_YEAR;
}

function sizePowerPlant(inputs: ProjectInputs): SizedFacility {
  const meanMw = calculateGeneration(inputs, Infinity);
  return sizeFacility(inputs, {
    type: 'powerPlant',
    throughput: (meanMw * HOURS_PER_YEAR) / MILLION,
    requiredSize: (PEAK_LOAD_FACTOR * meanMw * DAYS_PER_YEAR) / inputs.furnaceDays,
  });
}

/**
 * Returns the facilities that the site needs, in material-flow order.
 * Size = annual flow ÷ typical productivity. Valid for 0.1 to 30 Mt/y. Evidence level: derived; the unit
 * limits are practice.
 */
export function sizeFacilities(inputs: ProjectInputs, flow: MaterialFlow): SizedFacility[] {
  const consumers = [
    sizeYard(inputs, flow),
    ...sizePlants(inputs, flow),
    ...sizeFurnaces(inputs),
    sizePowerPlant(inputs),
  ];
  const waterM3h = sumBy(consumers, (facility) => facility.waterM3h.value);
  const waterTreatment = sizeFacility(inputs, {
    type: 'waterTreatment',
    throughput: (waterM3h * HOURS_PER_YEAR) / MILLION,
    requiredSize: PEAK_LOAD_FACTOR * waterM3h,
  });
  return [...consumers, waterTreatment];
}
