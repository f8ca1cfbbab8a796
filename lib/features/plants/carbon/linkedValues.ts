import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MJ_PER_GJ } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { calculateDryMass, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import type { CarbonFactors, PlantQuantities } from '@/lib/engine/plants/carbon/carbonSite';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import {
  evaluateCokeCase,
  evaluatePelletCase,
  evaluateSinterCase,
} from '@/lib/features/plants/cases/evaluatePlantCase';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { SqlConnection } from '@/lib/storage/database';
import { findRecord } from '@/lib/storage/records';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { CarbonCase, LinkedValues } from '@/lib/storage/tables/plants/carbonCases';
import { PLANT_CASES_TABLE, type PlantCase } from '@/lib/storage/tables/plants/plantCases';
import carbonDefaults from './carbonDefaults.json';
import { FACTOR_INPUTS } from './factorInputs';
import { RATE_INPUTS } from './quantityInputs';

/** Evidence level of both: practice. */
const FURNACE_DAYS_PER_YEAR = 350;
const ASH_FREE_COKING_COAL_CARBON_FRACTION = 0.88;

export interface LinkedSources {
  furnaceBurden: FurnaceBurden | null;
  /** At most one per plant. */
  plantCases: PlantCase[];
}

type SourceValues = Result<{ rates: Partial<PlantQuantities>; factors: Partial<CarbonFactors> }, string>;

function readBurdenValues(furnaceBurden: FurnaceBurden): SourceValues {
  const evaluation = evaluateBurden(furnaceBurden);
  if (!evaluation.isOk) return evaluation;
  const { inputs, result } = evaluation.value;
  const materials = inputs.materials.map((material) => ({
    ...material,
    kgPerThm: calculateDryMass(material) / result.hmPerChargeT,
  }));
  const sumRate = (type: MaterialType): number =>
    sumBy(materials, (material) => (material.type === type ? material.kgPerThm : 0));
  const sumCarbonKg = (isCoke: boolean): number =>
    sumBy(
      materials.filter(({ type }) => (type === 'coke') === isCoke),
      ({ kgPerThm, c }) => (kgPerThm * c) / 100,
    );
  return createSuccess({
    rates: {
      product: resolveFurnaceProfile(furnaceBurden.furnace).ratedOutputTpd * FURNACE_DAYS_PER_YEAR,
      ...buildRecord(['coke', 'sinter', 'pellet', 'limestone', 'dolomite'], sumRate),
      injectedCoal: inputs.coalKgPerThm,
      dust: inputs.dustKgPerThm,
      otherCarbon: sumCarbonKg(false),
    },
    factors: {
      ...(result.cokeKgPerThm > 0 && { cokeCarbonPct: (100 * sumCarbonKg(true)) / result.cokeKgPerThm }),
      injectedCoalCarbonPct: inputs.coal.c,
      dustCarbonPct: inputs.dust.c,
      hotMetalCarbonPct: inputs.hotMetalCPct,
    },
  });
}

function readSinterValues(plantCase: PlantCase, gasMjPerNm3: number): SourceValues {
  const evaluation = evaluateSinterCase(plantCase);
  if (!evaluation.isOk) return evaluation;
  const { inputs, balance } = evaluation.value;
  return createSuccess({
    rates: {
      product: balance.outputTpy,
      electricity: inputs.electricityKwhPerT,
      coke: inputs.breezeKgPerT,
      limestone: balance.limestoneKg,
      dolomite: balance.dolomiteKg,
      cokeOvenGas: (inputs.ignitionGjPerT * MJ_PER_GJ) / gasMjPerNm3,
      // `otherCarbon` holds the carbon of the whole blend, including that of its dust.
      recycledDust: 0,
      otherCarbon: (balance.blendKg * balance.blendAnalysis.c) / 100,
    },
    factors: { cokeCarbonPct: inputs.breeze.c },
  });
}

function readPelletValues(plantCase: PlantCase): SourceValues {
  const evaluation = evaluatePelletCase(plantCase);
  if (!evaluation.isOk) return evaluation;
  const { inputs, balance } = evaluation.value;
  return createSuccess({
    rates: {
      product: balance.outputTpy,
      electricity: inputs.electricityKwhPerT,
      naturalGas: (balance.burnerHeatGj * MJ_PER_GJ) / carbonDefaults.factors.naturalGasMjPerNm3,
      anthracite: inputs.solidFuelKgPerT,
      limestone: balance.limestoneKg,
      dolomite: balance.dolomiteKg,
      otherCarbon: (balance.blendKg * balance.blendAnalysis.c) / 100,
    },
    factors: { anthraciteCarbonPct: inputs.solidFuel.c },
  });
}

function readCokeValues(plantCase: PlantCase): SourceValues {
  const evaluation = evaluateCokeCase(plantCase);
  if (!evaluation.isOk) return evaluation;
  const { inputs, balance } = evaluation.value;
  const coalKg = KG_PER_TONNE / balance.yieldFraction;
  return createSuccess({
    rates: {
      product: (100 * balance.outputTpy) / inputs.furnaceCokePct,
      electricity: inputs.electricityKwhPerT,
      cokingCoal: coalKg,
      tar: (coalKg * inputs.tarPct) / 100,
      benzol: (coalKg * inputs.benzolPct) / 100,
      gasExported: Math.max(0, balance.surplusGasNm3PerT) / balance.yieldFraction,
    },
    factors: {
      cokeCarbonPct: balance.carbonPct,
      cokingCoalCarbonPct: ASH_FREE_COKING_COAL_CARBON_FRACTION * (100 - balance.blendAnalysis.ash),
      cokeOvenGasMjPerNm3: inputs.gasHeatingValueMjPerNm3,
    },
  });
}

/** Rounds `values` to the displayed precision of `definitions`. */
function roundValues<Key extends string>(
  values: Partial<Record<Key, number>>,
  definitions: InputDefinitions<Key>,
): Record<Key, number> {
  return buildRecord(getKeys(values), (key) => roundToDecimals(values[key] ?? 0, definitions[key].decimals));
}

/** Returns the rates and carbon contents that `sources` give. A failure names a source that has no result. */
export function deriveLinkedValues({
  furnaceBurden,
  plantCases,
}: LinkedSources): Result<LinkedValues, string> {
  const readers = { pellet: readPelletValues, sinter: readSinterValues, coke: readCokeValues };
  const cokeCase = plantCases.find(({ plant }) => plant === 'coke');
  const cokeValues = cokeCase && readCokeValues(cokeCase);
  const gasFactors = { ...carbonDefaults.factors, ...(cokeValues?.isOk && cokeValues.value.factors) };
  const entries = [
    ...plantCases.map((plantCase) => ({
      plant: plantCase.plant,
      name: plantCase.name,
      values: readers[plantCase.plant](plantCase, gasFactors.cokeOvenGasMjPerNm3),
    })),
    ...(furnaceBurden
      ? [{ plant: 'bf', name: furnaceBurden.furnace.name, values: readBurdenValues(furnaceBurden) } as const]
      : []),
  ];

  const linkedValues: LinkedValues = { rates: {}, factors: {} };
  for (const { plant, name, values } of entries) {
    if (!values.isOk) return createFailure(`${name} has no result. ${values.error}`);
    linkedValues.rates[plant] = roundValues(values.value.rates, RATE_INPUTS);
    linkedValues.factors[plant] = roundValues(values.value.factors, FACTOR_INPUTS);
  }
  return createSuccess(linkedValues);
}

/** Loads the sources that still exist. */
export async function findLinkedSources(
  connection: SqlConnection,
  { furnaceId, plantCaseIds }: Pick<CarbonCase, 'furnaceId' | 'plantCaseIds'>,
): Promise<LinkedSources> {
  const plantCases = await Promise.all(
    plantCaseIds.map((id) => findRecord(connection, PLANT_CASES_TABLE, id)),
  );
  return {
    furnaceBurden: furnaceId === null ? null : await findFurnaceBurden(connection, furnaceId),
    plantCases: plantCases.filter((plantCase) => plantCase !== null),
  };
}

function hasChangedValue<Key extends string>(
  stored: Partial<Record<Key, number>> = {},
  current: Partial<Record<Key, number>> = {},
): boolean {
  return getKeys(current).some((key) => current[key] !== stored[key]);
}

/** Returns `stored` updated from `sources`, or null when they give nothing new. Values from a deleted source stay. */
export function findLinkedUpdate(stored: LinkedValues, sources: LinkedSources): LinkedValues | null {
  const current = deriveLinkedValues(sources);
  if (!current.isOk) return null;
  const { rates, factors } = current.value;
  const isChanged = getKeys(rates).some(
    (plant) =>
      hasChangedValue(stored.rates[plant], rates[plant]) ||
      hasChangedValue(stored.factors[plant], factors[plant]),
  );
  return isChanged
    ? { rates: { ...stored.rates, ...rates }, factors: { ...stored.factors, ...factors } }
    : null;
}
