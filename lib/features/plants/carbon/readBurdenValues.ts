import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MOLAR_MASS_KG_PER_KMOL } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { createSuccess, type Result } from '@/lib/core/result';
import { sumInjectants, type Injectant } from '@/lib/engine/furnace/burden/injectants';
import {
  calculateDryMass,
  isCokeType,
  isMetallicType,
  MATERIAL_TYPES,
  type MaterialType,
} from '@/lib/engine/furnace/burden/materials';
import { REACTION_HEAT_MJ_PER_KMOL } from '@/lib/engine/furnace/heat-balance/thermochemistry';
import type { CarbonFactors, PlantQuantities } from '@/lib/engine/plants/carbon/carbonSite';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { getProximateDefaults } from '@/lib/features/furnace/burden/resolveMaterial';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import carbonDefaults from './carbonDefaults.json';

/** Evidence level of both: practice. */
const FURNACE_DAYS_PER_YEAR = 350;
/** Gives 82 % total carbon for a charcoal with 72 % fixed carbon and 24 % volatile matter. */
const CHARCOAL_VOLATILE_CARBON_FRACTION = 0.42;

export interface SourceValues {
  rates: Partial<PlantQuantities>;
  factors: Partial<CarbonFactors>;
}

/** Returns the net heating value and the CO2 factor that the analysis of `gas` gives. */
function calculateGasFactors(
  gas: Injectant,
  densityKgPerNm3: number,
): { mjPerNm3: number; tco2PerTj: number } {
  const { carbonToCo, coToCo2, steamFormation } = REACTION_HEAT_MJ_PER_KMOL;
  const carbonKmol = gas.c / 100 / MOLAR_MASS_KG_PER_KMOL.c;
  const hydrogenKmol = gas.h / 100 / MOLAR_MASS_KG_PER_KMOL.h2;
  const mjPerKg = carbonKmol * (carbonToCo + coToCo2) + hydrogenKmol * steamFormation - gas.crackingMjPerKg;
  return {
    mjPerNm3: mjPerKg * densityKgPerNm3,
    tco2PerTj: mjPerKg > 0 ? (KG_PER_TONNE * carbonKmol * MOLAR_MASS_KG_PER_KMOL.co2) / mjPerKg : 0,
  };
}

/** Tar has no quantity of its own at the furnace, so it counts as other carbon. Hydrogen holds none. */
function readInjectant(injectant: Injectant): SourceValues {
  const { kind, kgPerThm, densityKgPerNm3 } = injectant;
  if (kind === 'oil') return { rates: { fuelOil: kgPerThm }, factors: { fuelOilCarbonPct: injectant.c } };
  if (densityKgPerNm3 === null || kind === 'hydrogen') return { rates: {}, factors: {} };
  const volumeNm3 = kgPerThm / densityKgPerNm3;
  const { mjPerNm3, tco2PerTj } = calculateGasFactors(injectant, densityKgPerNm3);
  return kind === 'naturalGas'
    ? {
        rates: { naturalGas: volumeNm3 },
        factors: { naturalGasMjPerNm3: mjPerNm3, naturalGasTco2PerTj: tco2PerTj },
      }
    : {
        // The default rate is the gas that the stoves burn.
        rates: { cokeOvenGas: carbonDefaults.rates.bf.cokeOvenGas + volumeNm3 },
        factors: { cokeOvenGasMjPerNm3: mjPerNm3, cokeOvenGasTco2PerTj: tco2PerTj },
      };
}

/** Returns the rates and carbon contents of a burden. Charcoal, scrap and injectants appear only where they are used. */
export function readBurdenValues(furnaceBurden: FurnaceBurden): Result<SourceValues, string> {
  const evaluation = evaluateBurden(furnaceBurden);
  if (!evaluation.isOk) return evaluation;
  const { inputs, result } = evaluation.value;
  const materials = inputs.materials.map((material, index) => {
    const { volatileMatter } = resolveInputs(
      furnaceBurden.materials[index],
      getProximateDefaults(material.type),
    );
    const volatileCarbonPct =
      material.type === 'charcoal' ? CHARCOAL_VOLATILE_CARBON_FRACTION * volatileMatter : 0;
    const kgPerThm = calculateDryMass(material) / result.hmPerChargeT;
    return {
      type: material.type,
      kgPerThm,
      carbonKg: (kgPerThm * Math.min(100, material.c + volatileCarbonPct)) / 100,
    };
  });
  const sumTypes = (key: 'kgPerThm' | 'carbonKg', ...types: MaterialType[]): number =>
    sumBy(materials, (material) => (types.includes(material.type) ? material[key] : 0));
  const otherTypes = MATERIAL_TYPES.filter((type) => !isCokeType(type) && !isMetallicType(type));

  const values: SourceValues = {
    rates: {
      product: resolveFurnaceProfile(furnaceBurden.furnace).ratedOutputTpd * FURNACE_DAYS_PER_YEAR,
      ...buildRecord(['sinter', 'pellet', 'limestone', 'dolomite'], (type) => sumTypes('kgPerThm', type)),
      coke: 0,
      injectedCoal: inputs.coalKgPerThm,
      dust: inputs.dustKgPerThm,
      otherCarbon:
        sumTypes('carbonKg', ...otherTypes) +
        sumInjectants(inputs.injectants.filter(({ kind }) => kind === 'tar')).carbonKg,
    },
    factors: {
      injectedCoalCarbonPct: inputs.coal.c,
      dustCarbonPct: inputs.dust.c,
      hotMetalCarbonPct: inputs.hotMetalCPct,
    },
  };
  const typesByQuantity = {
    coke: ['coke', 'nutCoke'],
    charcoal: ['charcoal'],
    scrap: ['scrap', 'hbi'],
  } as const;
  for (const key of getKeys(typesByQuantity)) {
    const kgPerThm = sumTypes('kgPerThm', ...typesByQuantity[key]);
    if (kgPerThm === 0) continue;
    values.rates[key] = kgPerThm;
    values.factors[`${key}CarbonPct`] = (100 * sumTypes('carbonKg', ...typesByQuantity[key])) / kgPerThm;
  }
  for (const { rates, factors } of inputs.injectants.map(readInjectant)) {
    Object.assign(values.rates, rates);
    Object.assign(values.factors, factors);
  }
  return createSuccess(values);
}
