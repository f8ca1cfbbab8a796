import { KG_PER_TONNE } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { calculateSupplies } from '@/lib/engine/plants/carbon/calculateSupplies';
import {
  CARBON_PLANTS,
  getMainPlant,
  QUANTITY_KEYS,
  type CarbonFactors,
  type CarbonPlant,
  type CarbonSite,
  type PlantQuantities,
} from '@/lib/engine/plants/carbon/carbonSite';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { CarbonCase } from '@/lib/storage/tables/plants/carbonCases';
import carbonDefaults from './carbonDefaults.json';
import { SCOPE_DESCRIPTIONS } from './carbonPlants';

export interface ResolvedCarbonCase {
  carbonCase: CarbonCase;
  site: CarbonSite;
  /** The default quantities of all four plants, on the basis of the case. */
  quantityDefaults: Record<CarbonPlant, PlantQuantities>;
  factorDefaults: CarbonFactors;
  /** The confirmed defaults, as `listConfirmedDefaults` returns them. */
  confirmedIds?: readonly string[];
  /** Whether the burden or a plant case has changed since the case took its figures. */
  isOutdated?: boolean;
}

/** Each plant comes after those that use its product, so that their demand can be its default output. */
const RESOLUTION_ORDER = ['bf', 'sinter', 'pellet', 'coke'] as const;

function convertToTotals(rates: PlantQuantities, outputT: number): PlantQuantities {
  return buildRecord(QUANTITY_KEYS, (key) =>
    key === 'product' ? rates.product : (rates[key] * outputT) / KG_PER_TONNE,
  );
}

function getQuantityDefaults(
  carbonCase: CarbonCase,
  plant: CarbonPlant,
  consumers: CarbonSite['plants'],
): PlantQuantities {
  const bundledRates = { product: carbonDefaults.outputT, ...carbonDefaults.rates[plant] };
  const knownRates: Partial<PlantQuantities> =
    carbonCase.defaultsSource === 'zero' ? {} : { ...bundledRates, ...carbonCase.linkedValues.rates[plant] };
  const rates = buildRecord(QUANTITY_KEYS, (key) => knownRates[key] ?? 0);
  if (carbonCase.plant === 'route' && plant !== 'bf') {
    rates.product =
      carbonCase.linkedValues.rates[plant]?.product ?? calculateSupplies(consumers)[plant].demandT;
  }
  return carbonCase.basis === 'total'
    ? convertToTotals(rates, carbonCase.inputs[plant].product ?? rates.product)
    : rates;
}

/** A supply plant whose product is neither used nor entered is idle, which is not an error. */
function isOperating(carbonCase: CarbonCase, plant: CarbonPlant, defaultOutputT: number): boolean {
  if (plant === getMainPlant(carbonCase.plant)) return true;
  if (carbonCase.plant !== 'route' || carbonCase.boughtPlants.some((boughtPlant) => boughtPlant === plant))
    return false;
  return carbonCase.inputs[plant].product !== null || defaultOutputT > 0;
}

/** Merges the linked factors. Of two sources for one factor, that with the larger mass takes precedence. */
export function mergeLinkedFactors({ linkedValues: { factors } }: CarbonCase): Partial<CarbonFactors> {
  return { ...factors.pellet, ...factors.sinter, ...factors.coke, ...factors.bf };
}

function getFactorDefaults(carbonCase: CarbonCase, furnace: PlantQuantities | undefined): CarbonFactors {
  const defaults = { ...carbonDefaults.factors, ...mergeLinkedFactors(carbonCase) };
  const hasReductant = furnace !== undefined && furnace.coke + furnace.injectedCoal + furnace.charcoal > 0;
  return hasReductant ? defaults : { ...defaults, hotMetalCarbonPct: 0 };
}

/** Applies the defaults to `carbonCase` and converts its quantities to the totals that the engine takes. */
export function resolveCarbonCase(carbonCase: CarbonCase): ResolvedCarbonCase {
  const plants: CarbonSite['plants'] = {};
  const quantityDefaults = buildRecord(RESOLUTION_ORDER, (plant) => {
    const defaults = getQuantityDefaults(carbonCase, plant, plants);
    if (isOperating(carbonCase, plant, defaults.product)) {
      const values = resolveInputs(carbonCase.inputs[plant], defaults);
      plants[plant] = carbonCase.basis === 'total' ? values : convertToTotals(values, values.product);
    }
    return defaults;
  });
  const factorDefaults = getFactorDefaults(carbonCase, plants.bf);
  const site = {
    scope: carbonCase.plant,
    plants,
    factors: resolveInputs(carbonCase.factors, factorDefaults),
  };
  return { carbonCase, site, quantityDefaults, factorDefaults };
}

export function getPlantOutput(
  { carbonCase, quantityDefaults }: ResolvedCarbonCase,
  plant: CarbonPlant,
): number {
  return carbonCase.inputs[plant].product ?? quantityDefaults[plant].product;
}

/** Returns the case with the same results on `basis`. It fails when a plant has entered quantities and no output. */
export function convertBasis(carbonCase: CarbonCase, basis: CarbonCase['basis']): Result<CarbonCase, string> {
  if (basis === carbonCase.basis) return createSuccess(carbonCase);
  const resolved = resolveCarbonCase(carbonCase);
  const inputs = { ...carbonCase.inputs };
  for (const plant of CARBON_PLANTS) {
    const outputT = getPlantOutput(resolved, plant);
    const scale = basis === 'total' ? outputT / KG_PER_TONNE : KG_PER_TONNE / outputT;
    for (const key of QUANTITY_KEYS) {
      const value = inputs[plant][key];
      if (key === 'product' || value === null || value === 0) continue;
      if (outputT === 0) return createFailure(`${SCOPE_DESCRIPTIONS[plant].title}: enter the output first.`);
      inputs[plant] = { ...inputs[plant], [key]: value * scale };
    }
  }
  return createSuccess({ ...carbonCase, basis, inputs });
}
