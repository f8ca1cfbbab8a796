import { buildRecord } from '@/lib/core/records';
import type { Currency } from '@/lib/display/currencies';
import { ASH_OXIDE_KEYS, PROXIMATE_KEYS } from '@/lib/engine/furnace/burden/fuelAnalysis';
import { isCokeType, isOreType, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import type { MaterialSchema, MaterialTypeOption } from '@/lib/import/importTarget';
import { listMaterialKeywords, listWords, type MaterialName } from '@/lib/import/vocabulary';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { MATERIAL_INPUTS, MATERIAL_TYPE_LABELS } from './materialInputs';
import { FULL_MATERIAL_INPUTS, PROXIMATE_INPUTS } from './minorInputs';
import { ORE_INPUTS } from './oreInputs';
import { PRICE_INPUT } from './priceInput';

const WEIGHT = MATERIAL_INPUTS.chargeKg;
const ORE_KEYS = Object.keys(ORE_INPUTS);

function defineType(type: MaterialType, name: MaterialName): MaterialTypeOption {
  const isFuel = isCokeType(type);
  return {
    value: type,
    label: MATERIAL_TYPE_LABELS[type],
    keywords: listMaterialKeywords(name),
    isScreened: isOreType(type) || isFuel,
    isFuel,
    ignoredKeys: [...(isFuel ? [] : PROXIMATE_KEYS), ...(isOreType(type) ? [] : ORE_KEYS)],
  };
}

/** The injected coal and the dust have an analysis like a material, and are not charged. */
export const STREAM_TYPES = {
  coal: {
    value: 'coal',
    label: 'Injected coal',
    keywords: listMaterialKeywords('injectedCoal'),
    isSingle: true,
    isFuel: true,
    hasTotalCarbon: true,
    ignoredKeys: ['chargeKg', 'moisture', ...ORE_KEYS],
  },
  dust: {
    value: 'dust',
    label: 'Dust',
    keywords: listMaterialKeywords('flueDust'),
    isSingle: true,
    ignoredKeys: ['chargeKg', 'moisture', 'pricePerT', ...ORE_KEYS, ...PROXIMATE_KEYS],
  },
} satisfies Record<string, MaterialTypeOption>;

/** An oxide of the ash may also stand under a heading such as "Ash analysis", or be followed by one. */
function addAshAliases(definition: InputDefinition): InputDefinition {
  const [oxide] = definition.label.split(' ');
  const aliases = listWords('words', 'ashBasis').flatMap((words) => [
    `${words} ${oxide}`,
    `${oxide} ${words}`,
  ]);
  return { ...definition, aliases: [...(definition.aliases ?? []), ...aliases] };
}

/** Returns what an import can fill in a burden whose prices are in `currency`. */
export function createBurdenSchema(currency: Currency): MaterialSchema {
  return {
    definitions: {
      ...FULL_MATERIAL_INPUTS,
      ...buildRecord(ASH_OXIDE_KEYS, (key) => addAshAliases(PROXIMATE_INPUTS[key])),
      ...ORE_INPUTS,
      // In a file, a weight of 0 takes the material out of the charge.
      chargeKg: {
        ...WEIGHT,
        label: 'Weight',
        aliases: [WEIGHT.label, 'Wt', 'Wet wt', ...(WEIGHT.aliases ?? [])],
        min: 0,
      },
      pricePerT: { ...PRICE_INPUT, unit: `${currency}/t` },
    },
    weightKey: 'chargeKg',
    // "Iron ore pellets" are pellets, and "Limestone lump" is limestone.
    types: [
      defineType('other', 'other'),
      defineType('hbi', 'hbi'),
      defineType('scrap', 'scrap'),
      defineType('pellet', 'pellet'),
      defineType('sinter', 'sinter'),
      { ...defineType('nutCoke', 'nutCoke'), parentType: 'coke' },
      defineType('coke', 'coke'),
      defineType('charcoal', 'charcoal'),
      defineType('dolomite', 'dolomite'),
      defineType('limestone', 'limestone'),
      defineType('quartzite', 'quartzite'),
      STREAM_TYPES.coal,
      STREAM_TYPES.dust,
      defineType('ore', 'lumpOre'),
    ],
    defaultType: 'other',
    hasDates: true,
  };
}
