import { clampValue } from '@/lib/core/arithmetic';
import { interpolateLinear } from '@/lib/core/interpolation';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { PlantCase } from '@/lib/storage/tables/plants/plantCases';
import plantDefaults from './plantDefaults.json';
import { getBlendMean } from './plantMaterials';
import { SINTER_INPUTS } from './sinterInputs';

const { pellet: CONSTANT_DEFAULTS, pelletFuel: FUEL_BY_ORE } = plantDefaults;

type FuelKey = keyof typeof FUEL_BY_ORE.hematite;
export type PelletInputKey = keyof typeof CONSTANT_DEFAULTS | FuelKey;

/** Returns 0 for a blend without FeO, rising to 1 at the FeO of magnetite feed. */
export function calculateMagnetiteFraction(blendFeoPct: number): number {
  return clampValue(blendFeoPct / plantDefaults.materials.magnetite.feo, 0, 1);
}

/** The fuel defaults run from the hematite to the magnetite figure as the blend's FeO rises. */
export function getPelletDefaults(plantCase: PlantCase): Record<PelletInputKey, number> {
  const magnetiteFraction = calculateMagnetiteFraction(getBlendMean(plantCase, 'feo'));
  const interpolateFuel = (key: FuelKey): number =>
    interpolateLinear(FUEL_BY_ORE.magnetite[key], FUEL_BY_ORE.hematite[key], 1 - magnetiteFraction);
  return {
    ...CONSTANT_DEFAULTS,
    heatGjPerT: interpolateFuel('heatGjPerT'),
    solidFuelKgPerT: interpolateFuel('solidFuelKgPerT'),
  };
}

export const PELLET_INPUTS: InputDefinitions<PelletInputKey> = {
  targetB2: {
    label: 'Target B2',
    unit: '',
    min: 0,
    max: 2,
    decimals: 2,
    defaultValue: CONSTANT_DEFAULTS.targetB2,
    help: {
      meaning:
        'The CaO ÷ SiO₂ that the pellets should have: below 0.3 for acid pellets, 0.9 to 1.2 for fluxed.',
      source: 'The pellet specification.',
      effect: 'Flux in the mix, and how the pellets swell and soften in the furnace.',
    },
  },
  targetMgoPct: {
    label: 'MgO at least',
    unit: '%',
    min: 0,
    max: 4,
    decimals: 2,
    defaultValue: CONSTANT_DEFAULTS.targetMgoPct,
    help: {
      meaning:
        'The MgO that dolomite brings the pellets up to. A mix that already holds more gets no dolomite.',
      source: 'The pellet specification.',
      effect: 'The split between limestone and dolomite.',
    },
  },
  bentoniteKgPerT: {
    label: 'Binder rate',
    unit: 'kg/t product',
    min: 0,
    max: 40,
    decimals: 1,
    defaultValue: CONSTANT_DEFAULTS.bentoniteKgPerT,
    help: {
      meaning: 'Dry bentonite per tonne of fired pellets.',
      source: 'The binder weigh feeder, divided by output.',
      effect: 'It strengthens green balls, and adds silica and alumina.',
    },
  },
  solidFuelKgPerT: {
    label: 'Solid fuel rate',
    unit: 'kg/t product',
    min: 0,
    max: 40,
    decimals: 1,
    defaultValue: '15 kg per tonne for hematite, none for magnetite',
    help: {
      meaning: 'Dry anthracite or breeze ground into the mix, per tonne of pellets.',
      source: 'The fuel weigh feeder, divided by output.',
      effect: 'It replaces burner fuel, and its ash enters the pellets.',
    },
  },
  heatGjPerT: {
    label: 'Total heat',
    unit: 'GJ/t',
    min: 0,
    max: 3,
    decimals: 2,
    defaultValue: '1.15 GJ/t for hematite, 0.45 GJ/t for magnetite',
    help: {
      meaning: 'Heat from the burners and the solid fuel together, per tonne of pellets.',
      source: 'The plant’s monthly energy report.',
      effect: 'Burner fuel, and a carbon case that starts from this one.',
    },
  },
  productFeoPct: {
    label: 'Pellet FeO',
    unit: '%',
    min: 0,
    max: 10,
    decimals: 1,
    defaultValue: CONSTANT_DEFAULTS.productFeoPct,
    help: {
      meaning: 'FeO left in the fired pellets.',
      source: 'The laboratory analysis of the pellets.',
      effect: 'The weight gained on firing. A high value points to unfired cores.',
    },
  },
  ballMoisturePct: {
    label: 'Green ball moisture',
    unit: '%',
    min: 5,
    max: 15,
    decimals: 1,
    defaultValue: CONSTANT_DEFAULTS.ballMoisturePct,
    help: {
      meaning: 'Water in the green balls, as per cent of their wet weight.',
      source: 'A dried sample from the balling discs.',
      effect: 'The wet load on the grate.',
    },
  },
  grateAreaM2: {
    label: 'Grate area',
    unit: 'm²',
    min: 10,
    max: 1000,
    decimals: 0,
    defaultValue: CONSTANT_DEFAULTS.grateAreaM2,
    help: {
      meaning: 'The reaction area of the indurating machine.',
      source: 'The machine’s data sheet.',
      effect: 'Output, in direct proportion.',
    },
  },
  grateFactorTPerM2D: {
    label: 'Grate factor',
    unit: 't/(m²·d)',
    min: 5,
    max: 50,
    decimals: 1,
    defaultValue: CONSTANT_DEFAULTS.grateFactorTPerM2D,
    help: {
      meaning: 'Tonnes of pellets a day from each square metre of grate.',
      source: 'A good day’s output divided by the grate area.',
      effect: 'Output, in direct proportion.',
    },
  },
  operatingDays: { ...SINTER_INPUTS.operatingDays, defaultValue: CONSTANT_DEFAULTS.operatingDays },
  electricityKwhPerT: {
    ...SINTER_INPUTS.electricityKwhPerT,
    defaultValue: CONSTANT_DEFAULTS.electricityKwhPerT,
  },
};
