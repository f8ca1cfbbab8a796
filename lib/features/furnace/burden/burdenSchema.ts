import { getKeys } from '@/lib/core/records';
import type { MaterialType } from '@/lib/engine/furnace/burden/materials';
import type { MaterialSchema } from '@/lib/import/importTarget';
import type { MaterialInputKey } from '@/lib/storage/tables/furnace/materials';
import { MATERIAL_INPUTS, MATERIAL_TYPE_LABELS } from './materialInputs';

/** In order of precedence: "Iron ore pellets" are pellets, and "Limestone lump" is limestone. */
const TYPE_KEYWORDS: Record<MaterialType, string[]> = {
  pellet: ['pellet', '球团矿', '球团'],
  sinter: ['sinter', 'sintered ore', '烧结矿', '烧结'],
  coke: ['coke', '焦炭', '焦丁'],
  dolomite: ['dolomite', 'dolo', 'dolostone', '白云石'],
  limestone: ['limestone', 'lime stone', 'l stone', '石灰石'],
  quartzite: ['quartzite', 'quartz', '硅石'],
  ore: ['ore', 'lump', 'CLO', 'ROM', 'hematite', 'haematite', '块矿'],
  other: ['manganese ore', 'Mn ore', 'Ti ore', 'sinter feed', 'pellet feed'],
};

const WEIGHT = MATERIAL_INPUTS.chargeKg;

export const BURDEN_SCHEMA: MaterialSchema<MaterialInputKey, MaterialType> = {
  definitions: {
    ...MATERIAL_INPUTS,
    // In a file, a weight of 0 switches the material out of the charge.
    chargeKg: {
      ...WEIGHT,
      label: 'Weight',
      aliases: [WEIGHT.label, 'Wt', 'Wet wt', 'Charge wt', ...(WEIGHT.aliases ?? [])],
      min: 0,
    },
  },
  weightKey: 'chargeKg',
  types: getKeys(TYPE_KEYWORDS).map((type) => ({
    value: type,
    label: MATERIAL_TYPE_LABELS[type],
    keywords: TYPE_KEYWORDS[type],
  })),
};
