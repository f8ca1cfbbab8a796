import { roundToDecimals } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MJ_PER_GJ } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { CarbonFactors } from '@/lib/engine/plants/carbon/carbonSite';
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
import { readBurdenValues, type SourceValues } from './readBurdenValues';

/** Evidence level: practice. */
const ASH_FREE_COKING_COAL_CARBON_FRACTION = 0.88;

export interface LinkedSources {
  furnaceBurden: FurnaceBurden | null;
  /** The linked cases, at most one per plant. */
  plantCases: PlantCase[];
}

function readSinterValues(plantCase: PlantCase, gasFactors: CarbonFactors): Result<SourceValues, string> {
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
      cokeOvenGas: (inputs.ignitionGjPerT * MJ_PER_GJ) / gasFactors.cokeOvenGasMjPerNm3,
      // `otherCarbon` holds the carbon of the whole blend, including that of its dust.
      recycledDust: 0,
      otherCarbon: (balance.blendKg * balance.blendAnalysis.c) / 100,
    },
    factors: { cokeCarbonPct: inputs.breeze.c },
  });
}

function readPelletValues(plantCase: PlantCase, gasFactors: CarbonFactors): Result<SourceValues, string> {
  const evaluation = evaluatePelletCase(plantCase);
  if (!evaluation.isOk) return evaluation;
  const { inputs, balance } = evaluation.value;
  return createSuccess({
    rates: {
      product: balance.outputTpy,
      electricity: inputs.electricityKwhPerT,
      naturalGas: (balance.burnerHeatGj * MJ_PER_GJ) / gasFactors.naturalGasMjPerNm3,
      anthracite: inputs.solidFuelKgPerT,
      limestone: balance.limestoneKg,
      dolomite: balance.dolomiteKg,
      otherCarbon: (balance.blendKg * balance.blendAnalysis.c) / 100,
    },
    factors: { anthraciteCarbonPct: inputs.solidFuel.c },
  });
}

function readCokeValues(plantCase: PlantCase): Result<SourceValues, string> {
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
  const burdenValues = furnaceBurden && readBurdenValues(furnaceBurden);
  const gasFactors = {
    ...carbonDefaults.factors,
    ...(cokeValues?.isOk && cokeValues.value.factors),
    ...(burdenValues?.isOk && burdenValues.value.factors),
  };
  const entries = [
    ...plantCases.map((plantCase) => ({
      plant: plantCase.plant,
      name: plantCase.name,
      values: readers[plantCase.plant](plantCase, gasFactors),
    })),
    ...(furnaceBurden && burdenValues
      ? [{ plant: 'bf', name: furnaceBurden.furnace.name, values: burdenValues } as const]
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
  return getKeys({ ...stored, ...current }).some((key) => current[key] !== stored[key]);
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
