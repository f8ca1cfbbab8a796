import { buildRecord } from '@/lib/core/records';
import type { MinorKey } from '@/lib/engine/furnace/burden/materials';
import type { CoalAnalysis } from '@/lib/engine/plants/cases/calculateCokeBalance';
import {
  FEED_MINOR_KEYS,
  type FeedAnalysis,
  type FeedMinorKey,
} from '@/lib/engine/plants/cases/solveFeedMix';
import { FULL_MATERIAL_INPUTS } from '@/lib/features/furnace/burden/minorInputs';
import { describeDefaultsByType } from '@/lib/inputs/describeDefaultsByType';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { MaterialInputKey } from '@/lib/storage/tables/furnace/materials';
import type { PlantMaterialKey, PlantMaterialType } from '@/lib/storage/tables/plants/plantCases';
import { PLANT_MATERIAL_LABELS } from './plantCatalog';
import plantDefaults from './plantDefaults.json';

const PERCENTAGE = { unit: '%', min: 0, max: 100, decimals: 2 } as const;
const LABORATORY = 'The laboratory analysis, on a dry basis.';

const MATERIAL_DEFAULTS: Record<
  PlantMaterialType,
  Partial<Record<PlantMaterialKey, number>>
> = plantDefaults.materials;

function describeMaterialDefaults(key: PlantMaterialKey): string {
  return describeDefaultsByType(PLANT_MATERIAL_LABELS, (type) => MATERIAL_DEFAULTS[type][key]);
}

/** Returns the burden's definition of `key` with the defaults and the `effect` that it has in a plant. */
function adaptBurdenInput(
  key: PlantMaterialKey & (MaterialInputKey | MinorKey),
  effect: string,
): InputDefinition {
  const definition = FULL_MATERIAL_INPUTS[key];
  return { ...definition, defaultValue: describeMaterialDefaults(key), help: { ...definition.help, effect } };
}

export const SHARE_INPUT: InputDefinition = {
  ...PERCENTAGE,
  defaultValue: 'Its share of the plant’s starting blend, or 0 % if that has none of its type',
  label: 'Blend share',
  decimals: 1,
  aliases: ['Share', 'Blend', 'Proportion', 'Ratio'],
  help: {
    meaning: 'The material’s part of the dry blend. The shares must total 100 %.',
    source: 'The bedding plan or the proportioning bins, corrected for moisture.',
    effect: 'Every result of the plant.',
  },
};

const MOISTURE_INPUT = adaptBurdenInput('moisture', 'The wet weight to feed. Chemistry does not change.');

export const FEED_INPUTS: InputDefinitions<Exclude<keyof FeedAnalysis, FeedMinorKey> | 'moisture'> = {
  fe: adaptBurdenInput('fe', 'The iron content of the product.'),
  feo: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('feo'),
    label: 'FeO',
    aliases: ['Ferrous oxide'],
    help: {
      meaning: 'Ferrous oxide. Its iron is already part of Fe. Pure magnetite holds 31 %.',
      source: LABORATORY,
      effect: 'FeO gains weight as it oxidises, and gives heat that saves pellet fuel.',
    },
  },
  sio2: adaptBurdenInput('sio2', 'More silica needs more flux, which dilutes the iron.'),
  al2o3: adaptBurdenInput('al2o3', 'It weakens sinter and thickens the furnace slag.'),
  cao: adaptBurdenInput('cao', 'More lime in the feed leaves less limestone to add.'),
  mgo: adaptBurdenInput('mgo', 'More magnesia in the feed leaves less dolomite to add.'),
  loi: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('loi'),
    label: 'Loss on ignition',
    aliases: ['LOI', 'Ignition loss'],
    help: {
      meaning: 'Bound water, CO₂ and fuel that leave on firing. For a fuel it is 100 minus the ash.',
      source:
        'The laboratory analysis. A test in air includes the weight that FeO gains, and can be negative: add 0.111 × FeO to it.',
      effect: 'A higher loss needs more feed per tonne and concentrates the other oxides.',
    },
  },
  c: adaptBurdenInput('c', 'Pellet burner fuel and the carbon footprint.'),
  moisture: MOISTURE_INPUT,
};

export const FEED_MINOR_INPUTS: InputDefinitions<FeedMinorKey> = buildRecord(FEED_MINOR_KEYS, (key) =>
  adaptBurdenInput(key, 'All of it stays in the product, and goes on to the furnace.'),
);

export const COAL_INPUTS: InputDefinitions<keyof CoalAnalysis | 'moisture'> = {
  ash: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('ash'),
    label: 'Ash',
    max: 35,
    help: {
      meaning: 'The mineral residue of the coal. All of it stays in the coke.',
      source: 'The proximate analysis, on a dry basis.',
      effect: 'Coke ash, and through it the furnace’s slag and coke rates.',
    },
  },
  volatileMatter: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('volatileMatter'),
    label: 'Volatile matter',
    min: 1,
    max: 45,
    aliases: ['VM', 'Volatiles'],
    help: {
      meaning: 'The part of the coal that leaves as gas, tar and vapour in the oven.',
      source: 'The proximate analysis, on a dry basis and not dry ash-free.',
      effect: 'More volatile matter gives less coke and more gas and tar.',
    },
  },
  sulfur: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('sulfur'),
    label: 'Sulphur',
    max: 8,
    aliases: ['S', 'Sulfur', 'Total sulphur', 'TS'],
    help: {
      meaning: 'Total sulphur in the coal.',
      source: LABORATORY,
      effect: 'About 65 % of it stays in the coke.',
    },
  },
  csr: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('csr'),
    label: 'CSR',
    decimals: 0,
    aliases: ['Coke strength after reaction'],
    help: {
      meaning: 'Coke strength after reaction, for coke made from this coal alone.',
      source: 'A pilot oven test or the supplier’s certificate.',
      effect: 'The CSR and CRI expected from the blend.',
    },
  },
  moisture: MOISTURE_INPUT,
};
