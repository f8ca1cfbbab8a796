import type { MaterialType } from '@/lib/engine/furnace/burden/materials';
import { describeDefaultsByType } from '@/lib/inputs/describeDefaultsByType';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { MaterialInputKey } from '@/lib/storage/tables/furnace/materials';
import burdenDefaults from './burdenDefaults.json';

export const MATERIAL_TYPE_LABELS: Record<MaterialType, string> = {
  sinter: 'Sinter',
  pellet: 'Pellet',
  ore: 'Lump ore',
  coke: 'Coke',
  nutCoke: 'Nut coke',
  charcoal: 'Charcoal',
  limestone: 'Limestone',
  dolomite: 'Dolomite',
  quartzite: 'Quartzite',
  scrap: 'Scrap',
  hbi: 'HBI',
  other: 'Other',
};

function describeMaterialDefaults(key: Exclude<MaterialInputKey, 'chargeKg'>): string {
  return describeDefaultsByType(MATERIAL_TYPE_LABELS, (type) => burdenDefaults.materials[type][key]);
}

const PERCENTAGE = { unit: '%', min: 0, max: 100, decimals: 2 } as const;
const LABORATORY = 'The laboratory analysis, on a dry basis.';
const LABORATORY_OXIDE = `${LABORATORY} For a fuel it is per cent of the fuel, and follows the ash analysis while empty.`;

const MAIN_CONSTITUENT_PCT = 25;

export const MATERIAL_INPUTS: InputDefinitions<MaterialInputKey> = {
  fe: {
    queryThreshold: MAIN_CONSTITUENT_PCT,
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('fe'),
    label: 'Fe',
    aliases: ['TFe', 'Fe(T)', 'Fe tot', 'Fe total', 'Total Fe', 'Iron', 'Total iron', 'Iron total', '全铁'],
    help: {
      meaning: 'Total iron in the material, as the element. It is not FeO or Fe₂O₃.',
      source: LABORATORY,
      effect: 'Hot metal per charge, and so every rate per tonne.',
    },
  },
  sio2: {
    queryThreshold: MAIN_CONSTITUENT_PCT,
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('sio2'),
    label: 'SiO₂',
    aliases: ['Silica', 'Silicon dioxide', '二氧化硅'],
    help: {
      meaning: 'Silica, the main acid oxide of the material.',
      source: LABORATORY_OXIDE,
      effect: 'More silica lowers basicity and makes more slag.',
    },
  },
  al2o3: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('al2o3'),
    label: 'Al₂O₃',
    aliases: ['Alumina', 'Aluminium oxide', 'Aluminum oxide', '氧化铝', '三氧化二铝'],
    help: {
      meaning: 'Alumina in the material. All of it ends in the slag.',
      source: LABORATORY_OXIDE,
      effect: 'More alumina makes the slag thicker and harder to drain.',
    },
  },
  cao: {
    queryThreshold: MAIN_CONSTITUENT_PCT,
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('cao'),
    label: 'CaO',
    aliases: ['Calcium oxide', 'Lime (CaO)', '氧化钙'],
    help: {
      meaning: 'Lime, the main basic oxide of the material.',
      source: LABORATORY_OXIDE,
      effect: 'More lime raises basicity, which removes more sulphur.',
    },
  },
  mgo: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('mgo'),
    label: 'MgO',
    aliases: ['Magnesia', 'Magnesium oxide', '氧化镁'],
    help: {
      meaning: 'Magnesia in the material.',
      source: LABORATORY_OXIDE,
      effect: 'Up to about 10 % in the slag, it keeps a high-alumina slag fluid.',
    },
  },
  c: {
    queryThreshold: MAIN_CONSTITUENT_PCT,
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('c'),
    label: 'C',
    aliases: ['Carbon', 'Fixed carbon', 'Fixed C', 'FC', 'C fix', '固定碳'],
    help: {
      meaning:
        'Carbon that burns as fuel: for coke and charcoal, the fixed carbon. Leave out the carbon in the carbonate of a flux.',
      source: LABORATORY,
      effect: 'The heat and carbon balances. It does not change the slag.',
    },
  },
  moisture: {
    ...PERCENTAGE,
    defaultValue: describeMaterialDefaults('moisture'),
    label: 'Moisture',
    max: 50,
    decimals: 1,
    aliases: ['Total moisture', 'Free moisture', 'Moisture (H₂O)', 'Moist', 'TM', '水分', '全水分'],
    help: {
      meaning: 'Free water, as per cent of the weight on the scale.',
      source: 'The moisture gauge or a dried stockhouse sample.',
      effect: 'The dry weight that enters the furnace. Wet coke brings less fuel per charge.',
    },
  },
  chargeKg: {
    queryThreshold: 2000,
    label: 'Charge weight',
    unit: 'kg',
    min: 1,
    max: 500_000,
    decimals: 0,
    defaultValue: 'Scaled to the furnace volume',
    aliases: [
      'Charge',
      'Weight',
      'Wet weight',
      'Batch weight',
      'Weight per charge',
      'Charge wt',
      'Quantity',
      'Qty',
      '批重',
    ],
    help: {
      meaning:
        'The wet weight of the material in one charge. To charge none, move the material to the stock.',
      source: 'The stockhouse set point.',
      effect: 'Every result of the burden.',
    },
  },
};
