import { RESERVE_ZONE_C } from '@/lib/engine/furnace/heat-balance/thermochemistry';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { InputEntry } from '@/lib/inputs/inputEntries';
import {
  MODEL_PARAMETER_KEYS,
  type BlastInputKey,
  type BlastSettings,
} from '@/lib/storage/tables/furnace/blastSettings';
import blastDefaults from './blastDefaults.json';

const defaults = blastDefaults.conditions;
const HEAT_LOSS = { unit: 'MJ/t', min: 0, max: 3000, decimals: 0 } as const;
const FROM_CALIBRATION = '“Calibrate to my furnace” works it out from one measured period.';

function defineFuelAnalysis(
  label: string,
  defaultValue: number,
  max: number,
  meaning: string,
  effect: string,
): InputDefinition {
  const help = { meaning, source: 'The laboratory or supplier analysis of the fuel.', effect };
  return { label, unit: '%', min: 0, max, decimals: 1, defaultValue, help };
}

export const BLAST_INPUTS: InputDefinitions<BlastInputKey> = {
  outputTpd: {
    label: 'Daily output',
    unit: 't/d',
    min: 20,
    max: 20_000,
    decimals: 0,
    defaultValue: 'The rated output of the furnace',
    aliases: ['Production', 'Output'],
    help: {
      meaning: 'The hot metal that the furnace makes in 24 hours on blast.',
      source: 'The production report, corrected for time off blast.',
      effect: 'Blast volume, bosh gas and tuyere velocity. It changes no rate per tonne.',
    },
  },
  blastTemperatureC: {
    label: 'Blast temperature',
    unit: '°C',
    min: 500,
    max: 1400,
    decimals: 0,
    defaultValue: '1,180 °C, or 1,100 °C on pellets and gas and 750 °C with charcoal',
    aliases: ['HBT', 'Hot blast temperature'],
    help: {
      meaning: 'The temperature of the hot blast as it reaches the tuyeres.',
      source: 'The thermocouple in the hot blast main.',
      effect: '100 °C more saves 9 to 12 kg of coke per tonne and makes the flame hotter.',
    },
  },
  oxygenEnrichmentPct: {
    label: 'Oxygen enrichment',
    unit: '%',
    min: 0,
    max: 20,
    decimals: 2,
    defaultValue: '3.74 %, or 7 % on pellets and gas and none with charcoal',
    aliases: ['O2 enrichment'],
    help: {
      meaning:
        'Oxygen in the dry blast above the 21 % of air. A blast with 25 % oxygen has an enrichment of 4 %.',
      source: 'The cold blast analyser, or 78.5 × oxygen flow ÷ (air flow + oxygen flow).',
      effect: 'A hotter flame, less gas per tonne and a colder top.',
    },
  },
  blastHumidityGPerNm3: {
    label: 'Blast humidity',
    unit: 'g/Nm³',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: defaults.blastHumidityGPerNm3,
    aliases: ['Blast moisture'],
    help: {
      meaning: 'Water in the blast, natural and added as steam, per unit of dry air.',
      source: 'The hygrometer in the cold blast main.',
      effect: '10 g/Nm³ more costs about 6 kg of coke per tonne and cools the flame.',
    },
  },
  hotMetalTemperatureC: {
    label: 'Hot metal temperature',
    unit: '°C',
    min: 1300,
    max: 1600,
    decimals: 0,
    defaultValue: '1,490 °C, or 1,400 °C with charcoal',
    aliases: ['HMT'],
    help: {
      meaning: 'The temperature of the iron at the taphole. Slag is taken as 40 °C hotter.',
      source: 'The dip thermocouple in the main runner.',
      effect: 'The heat that iron and slag carry out, and so the coke rate.',
    },
  },
  blastPressureKpa: {
    label: 'Blast pressure',
    unit: 'kPa gauge',
    min: 20,
    max: 600,
    decimals: 0,
    defaultValue: '150 kPa at 250 m³, rising to 420 kPa from 4,000 m³',
    help: {
      meaning: 'The gauge pressure of the hot blast.',
      source: 'The gauge on the bustle pipe.',
      effect: 'Higher pressure compresses the blast and lowers tuyere velocity.',
    },
  },
  tuyereDiameterMm: {
    label: 'Tuyere diameter',
    unit: 'mm',
    min: 25,
    max: 300,
    decimals: 0,
    defaultValue: 'Sized for 220 m/s at the rated output',
    help: {
      meaning: 'The mean bore at the nose of the open tuyeres.',
      source: 'The tuyere list, allowing for any inserts.',
      effect: 'Tuyere velocity, blast energy and raceway depth.',
    },
  },
  openTuyereCount: {
    label: 'Open tuyeres',
    unit: '',
    min: 1,
    max: 50,
    decimals: 0,
    isInteger: true,
    defaultValue: 'Every tuyere of the furnace',
    help: {
      meaning: 'The tuyeres that are blowing, without the plugged ones.',
      source: 'The tuyere watch or the shift log.',
      effect: 'The same blast through fewer tuyeres is faster.',
    },
  },
  oxygenPurityPct: {
    label: 'Oxygen purity',
    unit: '%',
    min: 80,
    max: 100,
    decimals: 1,
    defaultValue: defaults.oxygenPurityPct,
    help: {
      meaning: 'The oxygen content of the gas that enriches the blast.',
      source: 'The oxygen plant.',
      effect: 'The oxygen flow that the enrichment takes.',
    },
  },
  coalHPct: defineFuelAnalysis(
    'Coal H',
    defaults.coalHPct,
    8,
    'Hydrogen as per cent of the dry injected coal.',
    'Hydrogen reduces ore in place of carbon, and adds to the bosh gas.',
  ),
  coalOPct: defineFuelAnalysis(
    'Coal O',
    defaults.coalOPct,
    25,
    'Oxygen as per cent of the dry injected coal.',
    'It burns some carbon in place of blast oxygen.',
  ),
  coalNPct: defineFuelAnalysis(
    'Coal N',
    defaults.coalNPct,
    4,
    'Nitrogen as per cent of the dry injected coal.',
    'It adds a little to the top gas.',
  ),
  coalAshPct: {
    ...defineFuelAnalysis(
      'Coal ash, for heat',
      defaults.coalAshPct,
      35,
      'The ash that enters cold with the coal, as per cent of the dry coal.',
      'It takes heat. Its slag comes from the coal analysis on the burden screen.',
    ),
    defaultValue: 'The coal ash of the burden',
  },
  coalMoisturePct: defineFuelAnalysis(
    'Coal moisture',
    defaults.coalMoisturePct,
    15,
    'Water left in the coal after the mill, as per cent of the wet coal.',
    'Evaporating it takes heat from the lower furnace.',
  ),
  cokeHPct: defineFuelAnalysis(
    'Coke H',
    defaults.cokeHPct,
    2,
    'Hydrogen as per cent of the dry coke.',
    'It adds a little reducing gas.',
  ),
  cokeNPct: defineFuelAnalysis(
    'Coke N',
    defaults.cokeNPct,
    3,
    'Nitrogen as per cent of the dry coke.',
    'It adds a little to the top gas.',
  ),
  reserveZoneC: {
    label: 'Reserve zone',
    unit: '°C',
    min: RESERVE_ZONE_C.charcoal,
    max: RESERVE_ZONE_C.coke,
    decimals: 0,
    defaultValue: '950 °C, or 800 °C when charcoal is over half of the charged fuel',
    help: {
      meaning:
        'The temperature at which the fuel starts to react with CO₂, and gas and burden are equally hot.',
      source: 'A vertical probe. More reactive fuel lowers it.',
      effect: 'A lower one uses the gas better, and saves fuel.',
    },
  },
  shaftEfficiencyPct: {
    label: 'Shaft efficiency',
    unit: '%',
    min: 50,
    max: 100,
    decimals: 1,
    defaultValue: defaults.shaftEfficiencyPct,
    help: {
      meaning: 'How close the gas comes to taking all the oxygen from the ore that chemistry allows.',
      source: FROM_CALIBRATION,
      effect: 'Higher efficiency means better gas utilisation and less coke.',
    },
  },
  lowerHeatLossMjPerThm: {
    ...HEAT_LOSS,
    label: 'Lower heat loss',
    defaultValue: defaults.lowerHeatLossMjPerThm,
    help: {
      meaning: 'Heat lost to the cooling of the hearth, tuyeres, bosh and belly, per tonne of hot metal.',
      source: FROM_CALIBRATION,
      effect: 'Coke has to make it up.',
    },
  },
  upperHeatLossMjPerThm: {
    ...HEAT_LOSS,
    label: 'Upper heat loss',
    defaultValue: defaults.upperHeatLossMjPerThm,
    help: {
      meaning: 'Heat lost through the stack, per tonne of hot metal.',
      source: FROM_CALIBRATION,
      effect: 'The top gas temperature. It does not change the coke rate.',
    },
  },
};

/** Returns `entries` without the inputs that the baseline of `settings` replaces. */
export function omitFittedInputs<Entry extends InputEntry>(
  entries: Entry[],
  settings: BlastSettings,
): Entry[] {
  if (!settings.baseline) return entries;
  const fittedDefinitions = MODEL_PARAMETER_KEYS.map((key) => BLAST_INPUTS[key]);
  return entries.filter((entry) => !fittedDefinitions.includes(entry.definition));
}
