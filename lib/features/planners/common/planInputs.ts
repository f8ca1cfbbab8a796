import type { PlanningInputKey } from '@/lib/engine/planners/common/planningInputs';
import { BAND_INPUTS } from '@/lib/features/furnace/burden/bandInputs';
import { FLUX_TARGET_INPUTS } from '@/lib/features/furnace/flux/fluxInputs';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import planDefaults from './planDefaults.json';

const defaults = planDefaults.shared;
const PROCEDURE_SOURCE = 'Your plant’s procedure, or its last blow-in or stop.';
const MATERIAL_SOURCE = 'The laboratory’s bulk density tests, or your last filling.';
const EQUIPMENT_SOURCE = 'The equipment data sheet or the control room log.';

const LAYER_EFFECT = 'The tonnes and charges that a given volume holds.';

export const PLAN_INPUTS: InputDefinitions<PlanningInputKey> = {
  siPct: {
    label: 'Target Si',
    unit: '%',
    min: 0.2,
    max: 6,
    decimals: 1,
    aliases: ['Hot metal Si', 'Silicon'],
    defaultValue: '4 % on a new lining, 3 % when banked, 2 % after a long stop and 1 % before a blow-down',
    help: {
      meaning: 'The hot metal silicon that the flux is balanced for.',
      source: PROCEDURE_SOURCE,
      effect: 'Each 1 % takes 21.4 kg of silica per tonne out of the slag, which quartzite must replace.',
    },
  },
  b2: { ...FLUX_TARGET_INPUTS.b2, defaultValue: '1.00 in a filling and 1.03 before a stop or blow-down' },
  mgoPct: { ...FLUX_TARGET_INPUTS.mgoPct, defaultValue: defaults.mgoPct },
  al2o3CeilingPct: {
    ...FLUX_TARGET_INPUTS.al2o3CeilingPct,
    defaultValue: '16 % in a filling, and otherwise that of the furnace’s flux balance',
  },
  cokePerChargeT: {
    label: 'Coke per charge',
    unit: 't',
    min: 0.1,
    max: 80,
    decimals: 2,
    aliases: ['Coke batch', 'Coke base'],
    defaultValue: 'The dry coke in the furnace’s normal charge',
    help: {
      meaning: 'The most dry coke that one charge may hold.',
      source: EQUIPMENT_SOURCE,
      effect: 'The number of charges and their weights.',
    },
  },
  stocklineDepthM: {
    label: 'Stock level',
    unit: 'm',
    min: 0,
    max: 5,
    decimals: 1,
    defaultValue: 'The depth that leaves 3 % of the inner volume empty',
    help: {
      meaning: 'How far below the stockline the top of a full furnace stands.',
      source: PROCEDURE_SOURCE,
      effect: 'The volume that is filled or blown down.',
    },
  },
  cokeDensityTPerM3: {
    label: 'Coke density',
    unit: 't/m³',
    min: 0.15,
    max: 0.7,
    decimals: 2,
    defaultValue: '0.50 t/m³ for coke, 0.55 t/m³ for nut coke and 0.25 t/m³ for charcoal',
    help: {
      meaning: 'The dry bulk density of loose coke.',
      source: MATERIAL_SOURCE,
      effect: LAYER_EFFECT,
    },
  },
  oreDensityTPerM3: {
    label: 'Ore density',
    unit: 't/m³',
    min: 1.3,
    max: 3,
    decimals: 2,
    defaultValue: defaults.oreDensityTPerM3,
    help: {
      meaning: 'The dry bulk density of the loose mix of sinter, pellet and lump ore.',
      source: MATERIAL_SOURCE,
      effect: LAYER_EFFECT,
    },
  },
  fluxDensityTPerM3: {
    label: 'Flux density',
    unit: 't/m³',
    min: 1,
    max: 2.2,
    decimals: 2,
    defaultValue: defaults.fluxDensityTPerM3,
    help: {
      meaning: 'The dry bulk density of loose limestone, dolomite and quartzite.',
      source: MATERIAL_SOURCE,
      effect: LAYER_EFFECT,
    },
  },
  compressionPct: {
    label: 'Compression',
    unit: '%',
    min: 0,
    max: 25,
    decimals: 0,
    defaultValue: defaults.compressionPct,
    help: {
      meaning: 'The volume that loose burden loses under its own weight in the furnace.',
      source: MATERIAL_SOURCE,
      effect: LAYER_EFFECT,
    },
  },
  reductionCarbonTPerThm: {
    label: 'Carbon used by iron',
    unit: 't/t',
    min: 0.08,
    max: 0.25,
    decimals: 2,
    defaultValue: '0.17 in a blow-in and 0.14 in a blow-down',
    help: {
      meaning:
        'The carbon per tonne of iron that reduces it or dissolves in it, and so never reaches the tuyeres.',
      source: PROCEDURE_SOURCE,
      effect: 'A higher value makes ore layers descend faster on the same blast.',
    },
  },
  blankVolumePct: {
    label: 'Blank volume',
    unit: '%',
    min: 1,
    max: 50,
    decimals: 0,
    defaultValue: defaults.blankVolumePct,
    help: {
      meaning: 'The share of the inner volume that holds coke alone, directly above the tuyeres.',
      source: PROCEDURE_SOURCE,
      effect:
        'The calculated coke blank. In a banked furnace it only divides the blank between plain and fluxed coke.',
    },
  },
  fluxedBlankVolumePct: {
    label: 'Fluxed blank volume',
    unit: '%',
    min: 1,
    max: 40,
    decimals: 0,
    defaultValue: defaults.fluxedBlankVolumePct,
    help: {
      meaning: 'The share of the inner volume that holds coke with flux and no ore.',
      source: PROCEDURE_SOURCE,
      effect: 'The time between the first slag and the first iron.',
    },
  },
  coalReplacementRatio: {
    label: 'Coke for coal',
    unit: 'kg/kg',
    min: 0.5,
    max: 1.3,
    decimals: 2,
    aliases: ['Replacement ratio'],
    defaultValue: defaults.coalReplacementRatio,
    help: {
      meaning: 'The coke that is charged for each kilogram of injected coal that stops.',
      source: PROCEDURE_SOURCE,
      effect: 'The coke rate of the burden that stays in a stopped furnace.',
    },
  },
  cokeAllowancePct: {
    label: 'Coke allowance',
    unit: '%',
    min: 0,
    max: 40,
    decimals: 0,
    defaultValue: defaults.cokeAllowancePct,
    help: {
      meaning:
        'More coke for a furnace that loses more heat. Use 10 to 20 % for a small, worn or leaking one.',
      source: PROCEDURE_SOURCE,
      effect: 'It raises the whole coke rate of the stop, banking or blow-down burden.',
    },
  },
  oxygenPct: {
    label: 'Blast oxygen',
    unit: '%',
    min: 18,
    max: 35,
    decimals: 1,
    defaultValue: defaults.oxygenPct,
    help: {
      meaning: 'All the oxygen in the blast, with any enrichment.',
      source: EQUIPMENT_SOURCE,
      effect: 'How fast the blast burns coke.',
    },
  },
  humidityGPerNm3: {
    label: 'Blast humidity',
    unit: 'g/Nm³',
    min: 0,
    max: 80,
    decimals: 0,
    aliases: ['Blast moisture'],
    defaultValue: defaults.humidityGPerNm3,
    help: {
      meaning: 'The water in the blast, with any steam.',
      source: EQUIPMENT_SOURCE,
      effect: 'How fast the blast burns coke.',
    },
  },
  castIntervalH: {
    label: 'Cast interval',
    unit: 'h',
    min: 0.5,
    max: 8,
    decimals: 1,
    defaultValue: '2 h in a blow-in, and otherwise usual for the furnace’s size',
    help: {
      meaning: 'The time from one cast to the next.',
      source: PROCEDURE_SOURCE,
      effect: 'The tonnes in each cast and the hearth level before it.',
    },
  },
  ladleCapacityT: {
    label: 'Ladle load',
    unit: 't',
    min: 5,
    max: 600,
    decimals: 0,
    aliases: ['Ladle capacity', 'Torpedo capacity'],
    defaultValue: '35 t at 250 m³, rising to 320 t at 4,000 m³',
    help: {
      meaning: 'The iron that one ladle or torpedo takes, with its freeboard kept.',
      source: EQUIPMENT_SOURCE,
      effect: 'The number of ladles to order.',
    },
  },
  b2Min: { ...BAND_INPUTS.b2Min, defaultValue: '0.90 in a filling, and otherwise 1.00' },
  b2Max: { ...BAND_INPUTS.b2Max, defaultValue: planDefaults.fillingSlag.b2Max },
  b2Margin: { ...BAND_INPUTS.b2Margin, defaultValue: defaults.b2Margin },
  al2o3GreenMax: {
    ...BAND_INPUTS.al2o3GreenMax,
    defaultValue: '16 % in a filling, and otherwise the furnace’s own',
  },
  al2o3AmberMax: {
    ...BAND_INPUTS.al2o3AmberMax,
    defaultValue: '18 % in a filling, and otherwise the furnace’s own',
  },
  mgoMin: { ...BAND_INPUTS.mgoMin, defaultValue: defaults.mgoMin },
  mgoMax: { ...BAND_INPUTS.mgoMax, defaultValue: defaults.mgoMax },
};
