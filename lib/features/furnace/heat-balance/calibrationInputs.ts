import { BURDEN_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { INJECTANT_RATE_INPUTS } from '@/lib/features/furnace/burden/injectantInputs';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { CalibrationKey, PeriodConditionKey } from '@/lib/storage/tables/furnace/blastSettings';
import { BLAST_INPUTS } from './blastInputs';

export const NO_DEFAULT_TEXT = 'None: it is a measurement';

export type MeasurementKey = Exclude<CalibrationKey, PeriodConditionKey>;

export const MEASUREMENT_INPUTS: InputDefinitions<MeasurementKey> = {
  cokeKgPerThm: {
    label: 'Coke rate',
    unit: 'kg/t',
    min: 150,
    max: 1200,
    decimals: 1,
    defaultValue: NO_DEFAULT_TEXT,
    help: {
      meaning: 'All the dry coke charged, nut coke and charcoal included, per tonne of hot metal.',
      source: 'The production report for a steady period of a week or more.',
      effect: 'It is the figure that a calibration matches and that a comparison explains.',
    },
  },
  coUtilizationPct: {
    label: 'CO utilisation',
    unit: '%',
    min: 20,
    max: 65,
    decimals: 1,
    defaultValue: NO_DEFAULT_TEXT,
    aliases: ['Eta CO', 'Gas utilisation'],
    help: {
      meaning: 'CO₂ ÷ (CO + CO₂) in the top gas.',
      source: 'The mean of the top gas analyser over the period.',
      effect: 'In a calibration it sets the shaft efficiency and the lower heat loss.',
    },
  },
  airNm3min: {
    label: 'Blast volume',
    unit: 'Nm³/min',
    min: 20,
    max: 15_000,
    decimals: 0,
    defaultValue: NO_DEFAULT_TEXT,
    aliases: ['Wind rate'],
    help: {
      meaning: 'The dry air blown, without the added oxygen.',
      source: 'The cold blast meter. Such meters are often 10 % off.',
      effect: 'A calibration uses it only when CO utilisation is empty. Otherwise it is a cross-check.',
    },
  },
  topGasTemperatureC: {
    label: 'Top gas temperature',
    unit: '°C',
    min: 50,
    max: 600,
    decimals: 0,
    defaultValue: NO_DEFAULT_TEXT,
    help: {
      meaning: 'The temperature of the gas that leaves the stockline.',
      source: 'The mean of the uptake thermocouples, with the top sprays off.',
      effect: 'In a calibration it sets the upper heat loss.',
    },
  },
};

export const PERIOD_CONDITION_INPUTS: InputDefinitions<PeriodConditionKey> = {
  outputTpd: BLAST_INPUTS.outputTpd,
  coalKgPerThm: BURDEN_INPUTS.coalKgPerThm,
  ...INJECTANT_RATE_INPUTS,
  blastTemperatureC: BLAST_INPUTS.blastTemperatureC,
  oxygenEnrichmentPct: BLAST_INPUTS.oxygenEnrichmentPct,
  blastHumidityGPerNm3: BLAST_INPUTS.blastHumidityGPerNm3,
  hotMetalSiPct: BURDEN_INPUTS.hotMetalSiPct,
  hotMetalTemperatureC: BLAST_INPUTS.hotMetalTemperatureC,
};
