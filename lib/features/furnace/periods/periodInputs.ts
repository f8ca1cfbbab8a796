import { buildRecord } from '@/lib/core/records';
import { convertProse } from '@/lib/display/convertProse';
import { SI_UNITS } from '@/lib/display/displaySettings';
import { appendUnit } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import {
  CAUSE_STEPS,
  CAUSES,
  type Cause,
  type CokeCoefficients,
} from '@/lib/engine/furnace/periods/compareFuelRates';
import { BURDEN_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { INJECTANT_LABELS, INJECTANT_RATE_INPUTS } from '@/lib/features/furnace/burden/injectantInputs';
import { BLAST_INPUTS } from '@/lib/features/furnace/heat-balance/blastInputs';
import { MEASUREMENT_INPUTS, NO_DEFAULT_TEXT } from '@/lib/features/furnace/heat-balance/calibrationInputs';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import { buildStream, INJECTANT_RATE_KEYS } from '@/lib/storage/tables/furnace/burdenKeys';
import type { PeriodKey } from '@/lib/storage/tables/furnace/operatingPeriods';
import cokeCoefficients from './cokeCoefficients.json';

const MEASURED = { defaultValue: NO_DEFAULT_TEXT };
const RATE = { ...MEASURED, unit: 'kg/t', min: 0, decimals: 0 } as const;

export const PERIOD_INPUTS: InputDefinitions<PeriodKey> = {
  cokeKgPerThm: MEASUREMENT_INPUTS.cokeKgPerThm,
  coalKgPerThm: { ...BURDEN_INPUTS.coalKgPerThm, ...MEASURED },
  ...buildStream(INJECTANT_RATE_KEYS, (kind) => ({
    ...INJECTANT_RATE_INPUTS[INJECTANT_RATE_KEYS[kind]],
    ...MEASURED,
  })),
  blastTemperatureC: { ...BLAST_INPUTS.blastTemperatureC, ...MEASURED },
  blastHumidityGPerNm3: { ...BLAST_INPUTS.blastHumidityGPerNm3, ...MEASURED },
  oxygenEnrichmentPct: { ...BLAST_INPUTS.oxygenEnrichmentPct, ...MEASURED },
  hotMetalSiPct: { ...BURDEN_INPUTS.hotMetalSiPct, ...MEASURED },
  slagKgPerThm: {
    ...RATE,
    label: 'Slag rate',
    min: 50,
    max: 1200,
    help: {
      meaning: 'Slag made per tonne of hot metal.',
      source: 'The production report or the burden calculation.',
      effect: 'Melting more slag takes more coke.',
    },
  },
  cokeAshPct: {
    ...MEASURED,
    label: 'Coke ash',
    unit: '%',
    min: 0,
    max: 35,
    decimals: 1,
    help: {
      meaning: 'Ash as per cent of the dry coke.',
      source: 'The mean of the coke analyses in the period.',
      effect: 'Coke with more ash brings less carbon and more slag.',
    },
  },
  topPressureKpa: {
    ...MEASURED,
    label: 'Top pressure',
    unit: 'kPa gauge',
    min: 5,
    max: 400,
    decimals: 0,
    help: {
      meaning: 'The gauge pressure at the furnace top.',
      source: 'The control room log.',
      effect: 'Higher pressure slows the gas, so that it does more work on the ore.',
    },
  },
  rawFluxKgPerThm: {
    ...RATE,
    label: 'Raw flux',
    max: 600,
    help: {
      meaning: 'Unburnt limestone and dolomite charged to the furnace, per tonne of hot metal.',
      source: 'The stockhouse totals, divided by the output.',
      effect: 'Driving off its CO₂ takes coke, apart from the slag that it makes.',
    },
  },
  metallicIronKgPerThm: {
    ...RATE,
    label: 'Metallic iron',
    max: 500,
    help: {
      meaning: 'The metal in charged scrap, DRI or HBI, per tonne of hot metal.',
      source: 'The weight charged, times its metallic iron content.',
      effect: 'It needs melting but no reduction, which saves coke.',
    },
  },
  coUtilizationPct: {
    ...MEASUREMENT_INPUTS.coUtilizationPct,
    help: {
      ...MEASUREMENT_INPUTS.coUtilizationPct.help,
      effect:
        'It follows from the other causes, so it gets no share. It is a clue to the unexplained remainder.',
    },
  },
};

export const COEFFICIENT_DEFAULTS: CokeCoefficients = cokeCoefficients;

const SHORT_LABELS: Record<Cause, string> = {
  coalKgPerThm: 'Coal',
  ...buildStream(INJECTANT_RATE_KEYS, (kind) => INJECTANT_LABELS[kind]),
  blastTemperatureC: 'Blast',
  blastHumidityGPerNm3: 'Humidity',
  oxygenEnrichmentPct: 'Oxygen',
  hotMetalSiPct: 'Silicon',
  slagKgPerThm: 'Slag',
  cokeAshPct: 'Coke ash',
  topPressureKpa: 'Top',
  rawFluxKgPerThm: 'Raw flux',
  metallicIronKgPerThm: 'Metal',
};

export const COEFFICIENT_INPUTS: InputDefinitions<Cause> = buildRecord(CAUSES, (cause) => {
  const { label } = PERIOD_INPUTS[cause];
  const stepText = appendUnit(String(CAUSE_STEPS[cause]), getUnitLabel(PERIOD_INPUTS[cause].unit, SI_UNITS));
  return {
    // The label names the step, so it follows the user's unit.
    get label(): string {
      return convertProse(`${SHORT_LABELS[cause]} +${stepText}`);
    },
    unit: 'kg/t',
    min: -45,
    max: 30,
    decimals: 1,
    defaultValue: COEFFICIENT_DEFAULTS[cause],
    help: {
      meaning: `The change in coke rate when “${label}” rises by ${stepText}. A saving is negative.`,
      source: 'Your plant’s own correction factors. The typical value is a rule of thumb.',
      effect: 'How much coke is put down to this cause.',
    },
  };
});
