import { buildRecord } from '@/lib/core/records';
import type { Unit } from '@/lib/display/unitTable';
import { QUANTITY_KEYS, type QuantityKey } from '@/lib/engine/plants/carbon/carbonSite';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { CarbonCase } from '@/lib/storage/tables/plants/carbonCases';

const MAX_TOTAL = 1_000_000_000;
const DEFAULT_DESCRIPTION = 'Depends on the plant and on how the case was started';
const ADDS_CARBON = 'Its carbon counts as CO₂ at this plant.';
const REMOVES_CARBON = 'Its carbon is deducted, because it leaves the plant unburnt.';

function defineMass(label: string, max: number, meaning: string, effect = ADDS_CARBON): InputDefinition {
  const help = { meaning, source: 'Weighers and stock changes for the period, less moisture.', effect };
  return {
    label,
    unit: 'kg/t product',
    min: 0,
    max,
    decimals: max > 500 ? 0 : 1,
    defaultValue: DEFAULT_DESCRIPTION,
    help,
  };
}

function defineGas(label: string, max: number, meaning: string, effect = ADDS_CARBON): InputDefinition {
  const help = {
    meaning,
    source: 'The gas meter. A total is in thousands.',
    effect,
  };
  return {
    label,
    unit: 'Nm³/t product',
    min: 0,
    max,
    decimals: max > 500 ? 0 : 1,
    defaultValue: DEFAULT_DESCRIPTION,
    help,
  };
}

/** The quantities as rates per tonne of the plant's product. */
export const RATE_INPUTS: InputDefinitions<QuantityKey> = {
  product: {
    label: 'Output',
    unit: 't',
    min: 0,
    max: 100_000_000,
    decimals: 0,
    aliases: ['Production'],
    defaultValue: '1,000,000 t, or for a plant that feeds the furnace, what the furnace uses',
    help: {
      meaning:
        'The plant’s dry product in the period. Sinter excludes return fines, and coke includes breeze.',
      source: 'The production report for the reporting year.',
      effect: 'Every result is per tonne of it. A furnace buys what its own plants do not make.',
    },
  },
  electricity: {
    label: 'Electricity',
    unit: 'kWh/t',
    min: 0,
    max: 600,
    decimals: 0,
    defaultValue: DEFAULT_DESCRIPTION,
    aliases: ['Power'],
    help: {
      meaning:
        'Power that the plant uses. At the furnace, include an electric blower and the oxygen plant’s share.',
      source: 'The plant’s feeder meters.',
      effect: 'It is multiplied by the grid factor. CBAM counts it for sinter and pellets only.',
    },
  },
  coke: {
    ...defineMass('Coke and breeze', 1500, 'Dry coke of any size that the plant uses, bought or own.'),
    aliases: ['Coke', 'Coke rate', 'Breeze', 'Coke breeze'],
  },
  cokingCoal: defineMass('Coking coal', 2500, 'Dry coal charged to the ovens.'),
  injectedCoal: {
    ...defineMass('Injected coal', 600, 'Dry pulverised coal at the tuyeres.'),
    aliases: ['PCI'],
  },
  anthracite: defineMass('Anthracite', 200, 'Dry anthracite or other coal in the mix.'),
  charcoal: defineMass(
    'Charcoal',
    1200,
    'Dry charcoal or biochar.',
    'Its carbon counts, except the share that is certified biomass under Emission factors.',
  ),
  fuelOil: defineMass('Fuel oil', 200, 'Oil at the burners or tuyeres.'),
  limestone: defineMass(
    'Limestone',
    600,
    'Dry raw limestone. Leave out burnt lime, which has already lost its CO₂.',
  ),
  dolomite: defineMass('Dolomite', 600, 'Dry raw dolomite.'),
  scrap: defineMass('Scrap and HBI', 600, 'Metallic iron in the charge.'),
  recycledDust: defineMass('Recycled dust', 300, 'Dry furnace dust and sludge in the mix.'),
  otherCarbon: {
    ...defineMass(
      'Other carbon',
      2000,
      'Carbon in anything not listed, such as plastics, as the weight of the carbon itself.',
    ),
    decimals: 1,
  },
  naturalGas: defineGas('Natural gas', 300, 'Natural gas burnt or injected.'),
  cokeOvenGas: defineGas(
    'Coke oven gas',
    300,
    'Coke oven gas that this plant burns.',
    'Its carbon counts here, and not at the ovens.',
  ),
  furnaceGas: defineGas(
    'Furnace gas',
    2500,
    'Blast furnace gas that this plant burns.',
    'Its carbon counts here. The route takes it off the furnace’s share.',
  ),
  sinter: defineMass(
    'Sinter charged',
    2200,
    'Dry sinter charged to the furnace.',
    'It carries the emissions of making it into the route and the CBAM figure.',
  ),
  pellet: defineMass(
    'Pellets charged',
    2200,
    'Dry pellets charged to the furnace.',
    'They carry the emissions of making them into the route and the CBAM figure.',
  ),
  tar: defineMass('Tar', 200, 'Crude tar that leaves the by-product plant.', REMOVES_CARBON),
  benzol: defineMass('Benzol', 100, 'Crude benzol that leaves the by-product plant.', REMOVES_CARBON),
  dust: defineMass('Dust and sludge', 200, 'Dry dust and sludge from gas cleaning.', REMOVES_CARBON),
  gasMade: defineGas(
    'Top gas made',
    4000,
    'All top gas: to the stoves, the flare and other users.',
    'It shows how much of the CO₂ is released by other users. The total does not change.',
  ),
  gasExported: defineGas(
    'Gas to other users',
    4000,
    'The plant’s own gas that any other plant burns, on or off the site. Leave out flared gas and gas for its own stoves or flues.',
    'At the ovens its carbon is deducted. At the furnace it earns a deduction under CBAM only.',
  ),
  slagSold: defineMass(
    'Slag to cement',
    1000,
    'Granulated slag sold to replace cement clinker.',
    'A credit shown beside the footprint. CBAM gives none.',
  ),
  otherCredit: {
    label: 'Other CO₂ credit',
    unit: 'kg/t product',
    min: 0,
    max: 2000,
    decimals: 0,
    defaultValue: 0,
    help: {
      meaning: 'CO₂ that your reporting standard lets you deduct, such as for exported steam.',
      source: 'Your own calculation under that standard.',
      effect: 'A credit shown beside the footprint. CBAM gives none.',
    },
  },
};

/** A rate multiplied by thousands of tonnes of product gives the total in these units. */
const TOTAL_UNITS: Partial<Record<Unit, Unit>> = {
  'kg/t product': 't',
  'Nm³/t product': 'kNm³',
  'kWh/t': 'MWh',
};

/** The output below which whole tonnes are too coarse for a default. */
const MIN_WHOLE_TONNE_OUTPUT_T = 10_000;
const FRACTIONAL_DECIMALS = 4;

function buildDefinitions(totalDecimals: number): Record<CarbonCase['basis'], InputDefinitions<QuantityKey>> {
  const product = { ...RATE_INPUTS.product, decimals: totalDecimals };
  const totals = buildRecord(QUANTITY_KEYS, (key) => {
    const definition = RATE_INPUTS[key];
    return {
      ...definition,
      unit: TOTAL_UNITS[definition.unit] ?? definition.unit,
      max: MAX_TOTAL,
      decimals: totalDecimals,
    };
  });
  return { perTonne: { ...RATE_INPUTS, product }, total: { ...totals, product } };
}

const WHOLE_TONNE_INPUTS = buildDefinitions(0);
const FRACTIONAL_INPUTS = buildDefinitions(FRACTIONAL_DECIMALS);

export function getQuantityInputs(
  basis: CarbonCase['basis'],
  outputT: number,
): InputDefinitions<QuantityKey> {
  const isFractional = outputT > 0 && outputT < MIN_WHOLE_TONNE_OUTPUT_T;
  return (isFractional ? FRACTIONAL_INPUTS : WHOLE_TONNE_INPUTS)[basis];
}
