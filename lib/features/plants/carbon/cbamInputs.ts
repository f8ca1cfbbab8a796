import type { CbamGoodKey } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import type { CarbonSite } from '@/lib/engine/plants/carbon/carbonSite';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { CarbonCase } from '@/lib/storage/tables/plants/carbonCases';
import cbamRules from './cbamRules.json';
import { CBAM_YEARS, getLegalOverrides, getSupplierDefaults, type LegalFigures } from './legalFigures';

type LocationKey = 'latitude' | 'longitude';
export type CbamInputKey = Exclude<keyof CarbonCase['cbam']['inputs'], LocationKey | 'oreShipmentT'>;

export const SHIPMENT_DEFAULTS = {
  shipmentT: 10_000,
  certificatePriceEur: cbamRules.certificatePriceEur,
  paidEurPerT: 0,
};

export const SHIPMENT_DEFAULT_SOURCES: Record<keyof typeof SHIPMENT_DEFAULTS, string> = {
  shipmentT: 'Typical value',
  certificatePriceEur: 'Q3 2026, second-hand',
  paidEurPerT: 'None assumed',
};

/** Returns the stored input that holds the shipment of `goodKey`. Each good has its own. */
export function getShipmentKey(site: CarbonSite, goodKey: CbamGoodKey): 'shipmentT' | 'oreShipmentT' {
  return goodKey === 'sinteredOre' && site.plants.bf ? 'oreShipmentT' : 'shipmentT';
}

export function getCbamDefaults({ cbam, year }: CarbonCase): Record<CbamInputKey, number> {
  return { ...SHIPMENT_DEFAULTS, ...getSupplierDefaults(cbam, year) };
}

function defineSupplierSee(label: string, meaning: string): InputDefinition {
  return {
    label,
    unit: 'tonne CO₂/tonne',
    min: 0,
    max: 5,
    decimals: 3,
    defaultValue: 'The CBAM default value of the supplier’s country, with its mark-up',
    help: {
      meaning,
      source: 'The supplier’s verified CBAM report.',
      effect: 'It carries into the embedded emissions of pig iron.',
    },
  };
}

export const CBAM_INPUTS: InputDefinitions<CbamInputKey> = {
  shipmentT: {
    label: 'Shipped to the EU',
    unit: 'tonne',
    min: 0,
    max: 100_000_000,
    decimals: 0,
    defaultValue: SHIPMENT_DEFAULTS.shipmentT,
    help: {
      meaning: 'Tonnes of this good that the EU importer declares for the year.',
      source: 'The sales contracts.',
      effect: 'The number of certificates and their cost. Figures per tonne do not change.',
    },
  },
  certificatePriceEur: {
    label: 'Certificate price',
    unit: '€',
    min: 1,
    max: 1000,
    decimals: 2,
    defaultValue: SHIPMENT_DEFAULTS.certificatePriceEur,
    help: {
      meaning: 'The price of one CBAM certificate, which covers a tonne of CO₂. The EU importer pays it.',
      source:
        'The European Commission. Second-hand, it was €75.36, €75.28 and €82.32 in the first three quarters of 2026.',
      effect: 'The cost in every year shown.',
    },
  },
  paidEurPerT: {
    label: 'Carbon price paid',
    unit: '€/t',
    min: 0,
    max: 1000,
    decimals: 2,
    defaultValue: SHIPMENT_DEFAULTS.paidEurPerT,
    help: {
      meaning:
        'Carbon tax or allowance cost paid at home, after rebates, per tonne of this good and not per tonne of CO₂.',
      source: 'Certified proof of payment.',
      effect:
        'We assume that it comes off the cost on actual data euro for euro, and not off the cost on default values. Agree the reduction with the importer.',
    },
  },
  supplierDirectSee: defineSupplierSee(
    'Supplier’s direct',
    'Direct embedded emissions of bought sinter and pellets, averaged by weight.',
  ),
  supplierIndirectSee: defineSupplierSee(
    'Supplier’s indirect',
    'Embedded emissions from the electricity used for bought sinter and pellets.',
  ),
};

function defineCoordinate(label: string, limit: number, negativeDirection: string): InputDefinition {
  return {
    label,
    unit: '°',
    min: -limit,
    max: limit,
    decimals: 6,
    defaultValue: 'None',
    help: {
      meaning: `The position of the main emission source in decimal degrees. ${negativeDirection} is negative.`,
      source: 'A map or the site survey.',
      effect: 'It is printed in the working paper.',
    },
  };
}

export const LOCATION_INPUTS: InputDefinitions<LocationKey> = {
  latitude: defineCoordinate('Latitude', 90, 'South'),
  longitude: defineCoordinate('Longitude', 180, 'West'),
};

interface LegalDefinition extends InputDefinition {
  /** The EU act or schedule that sets the figure. */
  act: string;
}

const BENCHMARK_ACT = 'Regulation 2025/2620';
const DEFAULT_VALUE_ACT = 'Regulations 2025/2621, 2026/1740';
const LEGAL_SOURCE = 'The Official Journal of the EU. The app holds the figures in force on 1 January 2027.';

function defineBenchmark(label: string, defaultValue: number, meaning: string): LegalDefinition {
  const help = { meaning, source: LEGAL_SOURCE, effect: 'Free allocation, in this year and the later ones.' };
  return {
    label,
    unit: 'tonne CO₂/tonne',
    min: 0,
    max: 3,
    decimals: 3,
    defaultValue,
    act: BENCHMARK_ACT,
    help,
  };
}

function defineDefaultValue(label: string, good: string): LegalDefinition {
  return {
    label,
    unit: 'tonne CO₂/tonne',
    min: 0,
    max: 15,
    decimals: 3,
    defaultValue: 'Depends on the country',
    act: DEFAULT_VALUE_ACT,
    help: {
      meaning: `The emissions that the law assumes for ${good} without verified data, before the mark-up. It is a legal figure, not a typical value.`,
      source: LEGAL_SOURCE,
      effect: 'The cost on default values, in this year and the later ones.',
    },
  };
}

const { benchmarks } = cbamRules;

export const LEGAL_INPUTS: Record<keyof LegalFigures, LegalDefinition> = {
  cbamFactorPct: {
    label: 'CBAM factor',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 1,
    defaultValue: '97.5 % in 2026, falling to 0 in 2034',
    act: 'EU schedule at 1 January 2027',
    help: {
      meaning: 'The share of the benchmark that is still free of charge in this year.',
      source: LEGAL_SOURCE,
      effect: 'Free allocation in this year.',
    },
  },
  markupPct: {
    label: 'Mark-up',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: '10 % in 2026, 20 % in 2027, then 30 %',
    act: DEFAULT_VALUE_ACT,
    help: {
      meaning: 'The surcharge on CBAM default values.',
      source: LEGAL_SOURCE,
      effect: 'The cost on default values in this year.',
    },
  },
  pigIronBenchmark: defineBenchmark(
    'Furnace benchmark',
    benchmarks.pigIronBenchmark,
    'The benchmark of the furnace alone, used with actual data. That of its sinter and pellets is added.',
  ),
  pigIronDefaultBenchmark: defineBenchmark(
    'Pig iron benchmark',
    benchmarks.pigIronDefaultBenchmark,
    'The benchmark of pig iron with its sinter and pellets, used with default values.',
  ),
  sinteredOreBenchmark: defineBenchmark(
    'Ore benchmark',
    benchmarks.sinteredOreBenchmark,
    'The benchmark of sinter and pellets.',
  ),
  pigIronDefaultSee: defineDefaultValue('Pig iron default value', 'pig iron'),
  sinteredOreDefaultSee: defineDefaultValue('Ore default value', 'sinter and pellets'),
};

/** The legal figures that apply to each good. */
export const LEGAL_KEYS_BY_GOOD: Record<CbamGoodKey, readonly (keyof LegalFigures)[]> = {
  pigIron: [
    'cbamFactorPct',
    'markupPct',
    'pigIronDefaultSee',
    'sinteredOreDefaultSee',
    'pigIronBenchmark',
    'sinteredOreBenchmark',
    'pigIronDefaultBenchmark',
  ],
  sinteredOre: ['cbamFactorPct', 'markupPct', 'sinteredOreBenchmark', 'sinteredOreDefaultSee'],
};

/** Returns the act behind the figure `key` of `year`, or the year whose override replaces it. */
export function describeLegalSource(cbam: CarbonCase['cbam'], year: number, key: keyof LegalFigures): string {
  const isAnnual = key === 'cbamFactorPct' || key === 'markupPct';
  const overrideYear = CBAM_YEARS.filter((candidate) => (isAnnual ? candidate === year : candidate <= year))
    .filter((candidate) => getLegalOverrides(cbam, candidate)[key] !== null)
    .at(-1);
  return overrideYear === undefined ? LEGAL_INPUTS[key].act : `Entered for ${overrideYear}`;
}
