import { roundToDecimals } from '@/lib/core/arithmetic';
import { appendUnit, formatEnteredNumber } from '@/lib/display/formatNumber';
import type { AshOxideKey, ProximateKey } from '@/lib/engine/furnace/burden/fuelAnalysis';
import type { MinorKey } from '@/lib/engine/furnace/burden/materials';
import { describeDefaultsByType } from '@/lib/inputs/describeDefaultsByType';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import burdenDefaults from './burdenDefaults.json';
import { MATERIAL_INPUTS, MATERIAL_TYPE_LABELS } from './materialInputs';
import { PROXIMATE_DEFAULTS } from './resolveMaterial';

const LABORATORY = 'The laboratory analysis, on a dry basis.';

function defineMinorInput(
  key: MinorKey,
  label: string,
  max: number,
  aliases: string[],
  help: { meaning: string; source?: string; effect: string },
): InputDefinition {
  return {
    label,
    unit: '%',
    min: 0,
    max,
    decimals: 3,
    defaultValue: describeDefaultsByType(
      MATERIAL_TYPE_LABELS,
      (type) => burdenDefaults.minorElements[type][key],
    ),
    aliases,
    help: { source: LABORATORY, ...help },
  };
}

/** Each is per cent of the dry material, in the form that its label names. The aliases name only that form. */
export const MINOR_INPUTS: InputDefinitions<MinorKey> = {
  s: defineMinorInput(
    's',
    'S',
    7,
    ['Sulphur', 'Sulfur', 'Total sulphur', 'Total sulfur', 'TS', 'St', '硫', '全硫'],
    {
      meaning: 'Total sulphur in the material. For a fuel it is per cent of the fuel, not of its ash.',
      source: `${LABORATORY} Multiply SO₃ by 0.4005.`,
      effect: 'More of it raises the sulphur load and hot metal sulphur.',
    },
  ),
  p: defineMinorInput('p', 'P', 3, ['Phosphorus', 'Phos', '磷'], {
    meaning: 'Phosphorus in the material, as the element.',
    source: `${LABORATORY} Multiply P₂O₅ by 0.4364.`,
    effect: 'Nearly all of it ends in the hot metal.',
  }),
  mn: defineMinorInput('mn', 'Mn', 55, ['Manganese', 'TMn', '锰'], {
    meaning: 'Manganese in the material, as the element.',
    source: `${LABORATORY} Multiply MnO by 0.7745, or MnO₂ by 0.6319.`,
    effect: 'About 70 % of it ends in the hot metal, and the rest in the slag.',
  }),
  tio2: defineMinorInput('tio2', 'TiO₂', 60, ['Titania', 'Titanium dioxide', 'Titanium oxide', '二氧化钛'], {
    meaning: 'Titania in the material.',
    source: `${LABORATORY} Multiply Ti by 1.6685.`,
    effect:
      'More of it raises hot metal titanium. A little protects the hearth; more makes slag and iron sluggish.',
  }),
  k2o: defineMinorInput('k2o', 'K₂O', 20, ['Potassium oxide', 'Potash', '氧化钾'], {
    meaning: 'Potassium oxide in the material.',
    source: `${LABORATORY} Multiply K by 1.2046, or take two thirds of total alkali.`,
    effect: 'It adds to the alkali load, which weakens coke and builds scaffolds.',
  }),
  na2o: defineMinorInput('na2o', 'Na₂O', 20, ['Sodium oxide', 'Soda', '氧化钠'], {
    meaning: 'Sodium oxide in the material.',
    source: `${LABORATORY} Multiply Na by 1.348, or take a third of total alkali.`,
    effect: 'It adds to the alkali load, which weakens coke and builds scaffolds.',
  }),
  zn: defineMinorInput('zn', 'Zn', 30, ['Zinc', '锌'], {
    meaning: 'Zinc in the material, as the element.',
    source: `${LABORATORY} Multiply ZnO by 0.8034; 100 ppm is 0.01 %.`,
    effect: 'It adds to the zinc load, which builds scaffolds and damages the lining.',
  }),
  v: defineMinorInput('v', 'V', 2, ['Vanadium', '钒'], {
    meaning: 'Vanadium in the material, as the element.',
    source: `${LABORATORY} Multiply V₂O₅ by 0.5602.`,
    effect: 'About 80 % of it ends in the hot metal.',
  }),
};

function describeProximateDefaults(key: ProximateKey): string {
  const formatDefault = (fuelName: keyof typeof PROXIMATE_DEFAULTS): string =>
    appendUnit(formatEnteredNumber(roundToDecimals(PROXIMATE_DEFAULTS[fuelName][key], 2)), '%');
  return `Coke ${formatDefault('coke')}\nCharcoal ${formatDefault('charcoal')}`;
}

function defineAshOxide(key: AshOxideKey, oxide: string): InputDefinition {
  return {
    label: `${oxide} in ash`,
    unit: '%',
    min: 0,
    max: 100,
    decimals: 2,
    defaultValue: describeProximateDefaults(key),
    aliases: [`Ash ${oxide}`, `${oxide} of ash`],
    help: {
      meaning: `${oxide} as per cent of the fuel’s ash.`,
      source: 'The ash analysis of the laboratory or the supplier.',
      effect: 'Multiplied by the ash, it gives what the fuel brings into the furnace.',
    },
  };
}

/** The laboratory report of a coke or charcoal. */
export const PROXIMATE_INPUTS: InputDefinitions<ProximateKey> = {
  ash: {
    label: 'Ash',
    unit: '%',
    min: 0,
    max: 35,
    decimals: 1,
    defaultValue: describeProximateDefaults('ash'),
    aliases: ['Ash content', 'Ad', '灰分'],
    help: {
      meaning: 'The mineral residue, as per cent of the dry fuel.',
      source: 'The proximate analysis, on a dry basis.',
      effect: 'More ash makes more slag, lowers basicity and leaves less fixed carbon.',
    },
  },
  volatileMatter: {
    label: 'Volatile matter',
    unit: '%',
    min: 0,
    max: 50,
    decimals: 1,
    defaultValue: describeProximateDefaults('volatileMatter'),
    aliases: ['VM', 'Volatiles', 'Vd', '挥发分'],
    help: {
      meaning: 'What the dry fuel loses when it is heated without air.',
      source: 'The proximate analysis, on a dry basis and not dry ash-free.',
      effect: 'More of it leaves less fixed carbon, so the furnace needs more fuel.',
    },
  },
  ashSio2: defineAshOxide('ashSio2', 'SiO₂'),
  ashAl2o3: defineAshOxide('ashAl2o3', 'Al₂O₃'),
  ashFe2o3: defineAshOxide('ashFe2o3', 'Fe₂O₃'),
  ashCao: defineAshOxide('ashCao', 'CaO'),
  ashMgo: defineAshOxide('ashMgo', 'MgO'),
  ashTio2: defineAshOxide('ashTio2', 'TiO₂'),
  ashK2o: defineAshOxide('ashK2o', 'K₂O'),
  ashNa2o: defineAshOxide('ashNa2o', 'Na₂O'),
  ashP2o5: defineAshOxide('ashP2o5', 'P₂O₅'),
  ashMno: defineAshOxide('ashMno', 'MnO'),
};

/** Every input of a material that the burden reads. */
export const FULL_MATERIAL_INPUTS = { ...MATERIAL_INPUTS, ...MINOR_INPUTS, ...PROXIMATE_INPUTS };
