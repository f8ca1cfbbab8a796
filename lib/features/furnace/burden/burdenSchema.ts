import { isOreType, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import type { MaterialSchema, MaterialTypeOption } from '@/lib/import/importTarget';
import { listMaterialKeywords, type MaterialName } from '@/lib/import/vocabulary';
import { MATERIAL_INPUTS, MATERIAL_TYPE_LABELS } from './materialInputs';

const WEIGHT = MATERIAL_INPUTS.chargeKg;

function defineType(type: MaterialType, ...names: MaterialName[]): MaterialTypeOption {
  return {
    value: type,
    label: MATERIAL_TYPE_LABELS[type],
    keywords: listMaterialKeywords(...names),
    isScreened: isOreType(type) || type === 'coke',
    isFuel: type === 'coke',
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
    ignoredKeys: ['chargeKg', 'moisture'],
  },
  dust: {
    value: 'dust',
    label: 'Dust',
    keywords: listMaterialKeywords('flueDust'),
    isSingle: true,
    ignoredKeys: ['chargeKg', 'moisture'],
  },
} satisfies Record<string, MaterialTypeOption>;

export const BURDEN_SCHEMA: MaterialSchema = {
  definitions: {
    ...MATERIAL_INPUTS,
    // In a file, a weight of 0 switches the material out of the charge.
    chargeKg: {
      ...WEIGHT,
      label: 'Weight',
      aliases: [WEIGHT.label, 'Wt', 'Wet wt', ...(WEIGHT.aliases ?? [])],
      min: 0,
    },
  },
  weightKey: 'chargeKg',
  // "Iron ore pellets" are pellets, and "Limestone lump" is limestone.
  types: [
    defineType('other', 'other'),
    defineType('pellet', 'pellet'),
    defineType('sinter', 'sinter'),
    defineType('coke', 'coke', 'nutCoke'),
    defineType('dolomite', 'dolomite'),
    defineType('limestone', 'limestone'),
    defineType('quartzite', 'quartzite'),
    STREAM_TYPES.coal,
    STREAM_TYPES.dust,
    defineType('ore', 'lumpOre'),
  ],
  defaultType: 'other',
};
