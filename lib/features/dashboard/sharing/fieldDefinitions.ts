import type { Unit } from '@/lib/display/unitTable';
import { BAND_INPUTS } from '@/lib/features/furnace/burden/bandInputs';
import { BURDEN_INPUTS, SLAG_OVERRIDE_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { MINOR_BAND_INPUTS } from '@/lib/features/furnace/burden/minorBandInputs';
import { FULL_MATERIAL_INPUTS } from '@/lib/features/furnace/burden/minorInputs';
import { ORE_INPUTS } from '@/lib/features/furnace/burden/oreInputs';
import { COST_INPUTS, SHARE_INPUTS } from '@/lib/features/furnace/burden-cost/costInputs';
import { BATCH_INPUTS, RING_INPUTS, TOP_INPUTS } from '@/lib/features/furnace/charging/chargingInputs';
import { FLUX_TARGET_INPUTS } from '@/lib/features/furnace/flux/fluxInputs';
import { BLAST_BAND_INPUTS } from '@/lib/features/furnace/heat-balance/blastBandInputs';
import { BLAST_INPUTS } from '@/lib/features/furnace/heat-balance/blastInputs';
import {
  MEASUREMENT_INPUTS,
  PERIOD_CONDITION_INPUTS,
} from '@/lib/features/furnace/heat-balance/calibrationInputs';
import { COEFFICIENT_INPUTS, PERIOD_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import { SIZE_INDEX_INPUT, TARGET_INPUTS } from '@/lib/features/furnace/permeability/permeabilityInputs';
import { SCALE_STEP_INPUT } from '@/lib/features/furnace/recipes/recipeInputs';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { SAMPLE_INPUTS, SPECIFICATION_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
import {
  CIRCUIT_INPUTS,
  COOLING_READING_INPUTS,
  HEARTH_WALL_INPUT,
  ROUND_OUTPUT_INPUT,
} from '@/lib/features/operations/cooling/coolingInputs';
import {
  LOOP_INPUTS,
  LOOP_READING_INPUTS,
  TANK_INPUTS,
} from '@/lib/features/operations/cooling/waterSupplyInputs';
import {
  CORRECTION_COEFFICIENT_INPUTS,
  CORRECTION_INPUTS,
  EXTRA_COKE_INPUT,
} from '@/lib/features/operations/corrections/correctionInputs';
import {
  DAY_INPUTS,
  LADLE_WEIGHT_INPUT,
  MONTHLY_TARGET_INPUTS,
} from '@/lib/features/operations/days/dayInputs';
import { DELAY_INPUTS } from '@/lib/features/operations/delays/delayInputs';
import { ALERT_LEAD_INPUT, HEARTH_SETTING_INPUTS } from '@/lib/features/operations/hearth/hearthInputs';
import {
  HEARTH_WEAR_INPUTS,
  LINING_INPUTS,
  MEASURED_CARBON_INPUT,
  POINT_INPUTS,
  WEAR_READING_INPUTS,
} from '@/lib/features/operations/hearth-wear/wearInputs';
import { WEAR_LIMIT_INPUTS } from '@/lib/features/operations/hearth-wear/wearLimitInputs';
import { TAPHOLE_INPUTS } from '@/lib/features/operations/tapholes/tapholeInputs';
import { BLOW_DOWN_INPUTS, GAS_READING_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import { ACTUAL_BLAST_INPUT, BLOW_IN_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { COOLING_CHANNELS } from '@/lib/storage/tables/operations/coolingRounds';
import { WEAR_CHANNELS } from '@/lib/storage/tables/operations/wearRounds';
import { capitalizeText } from './tableNames';

export type FieldDefinition = Pick<InputDefinition, 'label' | 'unit' | 'decimals'>;
type FieldDefinitions = Partial<Record<string, FieldDefinition>>;

/** The inputs by key of a table, or of one of its fields as "table.field". */
const DEFINITIONS_BY_SCOPE: Record<string, FieldDefinitions | undefined> = {
  furnaces: FURNACE_INPUTS,
  burdens: { ...BURDEN_INPUTS, ...BAND_INPUTS, ...MINOR_BAND_INPUTS, scaleStepKg: SCALE_STEP_INPUT },
  'burdens.overrides': SLAG_OVERRIDE_INPUTS,
  'burdens.fluxTargets': FLUX_TARGET_INPUTS,
  materials: { ...FULL_MATERIAL_INPUTS, ...ORE_INPUTS, ...SHARE_INPUTS, sizeIndex: SIZE_INDEX_INPUT },
  charging_matrices: { ...RING_INPUTS, ...BATCH_INPUTS, ...TOP_INPUTS },
  'permeability_targets.centre': TARGET_INPUTS.centre,
  'permeability_targets.middle': TARGET_INPUTS.middle,
  'permeability_targets.wall': TARGET_INPUTS.wall,
  blast_settings: {
    ...MEASUREMENT_INPUTS,
    ...PERIOD_CONDITION_INPUTS,
    ...BLAST_INPUTS,
    ...BLAST_BAND_INPUTS,
  },
  cost_settings: { ...COEFFICIENT_INPUTS, ...COST_INPUTS },
  period_comparisons: PERIOD_INPUTS,
  'period_comparisons.coefficients': COEFFICIENT_INPUTS,
  operating_periods: PERIOD_INPUTS,
  shift_settings: { ...HEARTH_SETTING_INPUTS, ...TAPHOLE_INPUTS, alertLeadMin: ALERT_LEAD_INPUT },
  casts: CAST_INPUTS,
  log_settings: { ...SPECIFICATION_INPUTS, normalBlastNm3min: DELAY_INPUTS.normalFlowNm3min },
  cast_samples: SAMPLE_INPUTS,
  ladle_weights: { ironT: LADLE_WEIGHT_INPUT },
  delays: DELAY_INPUTS,
  day_records: { ...DAY_INPUTS, normalBlastNm3min: DELAY_INPUTS.normalFlowNm3min },
  monthly_targets: MONTHLY_TARGET_INPUTS,
  burden_changes: DAY_INPUTS,
  taphole_logs: TAPHOLE_INPUTS,
  plans: {
    ...RING_INPUTS,
    ...BATCH_INPUTS,
    ...TOP_INPUTS,
    ...BLOW_DOWN_INPUTS,
    ...BLOW_IN_INPUTS,
    actualBlastByHour: ACTUAL_BLAST_INPUT,
  },
  gas_readings: GAS_READING_INPUTS,
  correction_settings: CORRECTION_COEFFICIENT_INPUTS,
  corrections: { ...CORRECTION_INPUTS, extraCokeKg: EXTRA_COKE_INPUT },
  cooling_settings: { ...LOOP_INPUTS, ...TANK_INPUTS, hearthWallM: HEARTH_WALL_INPUT },
  cooling_circuits: CIRCUIT_INPUTS,
  cooling_rounds: { ...COOLING_READING_INPUTS, outputTpd: ROUND_OUTPUT_INPUT },
  loop_readings: LOOP_READING_INPUTS,
  wear_settings: { ...LINING_INPUTS, ...HEARTH_WEAR_INPUTS, ...WEAR_LIMIT_INPUTS },
  wear_points: POINT_INPUTS,
  wear_readings: { ...HEARTH_WEAR_INPUTS, ...WEAR_READING_INPUTS },
  wear_events: { ...WEAR_READING_INPUTS, carbonMm: MEASURED_CARBON_INPUT },
};

/** The keys of the values that a round stores by position. */
export const CHANNELS_BY_TABLE: Record<string, readonly string[] | undefined> = {
  cooling_rounds: COOLING_CHANNELS,
  wear_readings: [...WEAR_CHANNELS, 'minuteOffset'],
  wear_events: [...WEAR_CHANNELS, 'minuteOffset'],
};

/** A key names its unit, so a field without a definition still converts. The first match applies. */
const UNITS_BY_SUFFIX: [RegExp, Unit][] = [
  [/Pct$/, '%'],
  [/(?<=Start)Minute$/, ''],
  [/KgPerThm$/, 'kg/t'],
  [/Nm3min$/, 'Nm³/min'],
  [/Nm3h$/, 'Nm³/h'],
  [/TPerMin$/, 't/min'],
  [/Tph$/, 't/h'],
  [/Tpd$/, 't/d'],
  [/(?<=[tT]emp(erature)?(Min|Max)?)C$/, '°C'],
  [/(?<=[pP]ressure)Kpa$/, 'kPa gauge'],
  [/GPerNm3$/, 'g/Nm³'],
  [/Knm3$/, 'kNm³'],
  [/(?<!Per)Kg$/, 'kg'],
  [/(?<!Per)T$/, 't'],
  [/(?<!Per)Mm$/, 'mm'],
  [/(?<!Per)M$/, 'm'],
  [/(?<!Per)H$/, 'h'],
];
const FALLBACK_DECIMALS = 2;

const LABELS_BY_KEY: Record<string, string | undefined> = {
  at: 'Time',
  isDry: 'Ended dry',
  isCharged: 'In the charge',
  isUntimed: 'Date only',
  isBurdenUsed: 'Filled in from the burden',
  tapholeNo: 'Taphole',
  castNo: 'Cast number',
  observations: 'Tuyere',
  notes: 'Note on tuyere',
  doneAtByStep: 'Step',
  ticks: 'Check',
  batches: 'Batch',
  rings: 'Ring',
  stepTexts: 'Text of step',
};

const FORMULAS = ['Al₂O₃', 'B2', 'CaO', 'CO', 'CO₂', 'FeO', 'H₂', 'MgO', 'Si', 'SiO₂'];
const FORMULAS_BY_WORD = new Map(
  FORMULAS.map((formula) => [formula.normalize('NFKC').toLowerCase(), formula]),
);

/** Returns the label for `key`: "slagStartedAt" gives "Slag started". */
export function formatKey(key: string): string {
  const words = key.replace(/^(is|has|should)(?=[A-Z])|At$/g, '').replace(/(?<=[a-z\d])(?=[A-Z])|[-_]/g, ' ');
  return Object.hasOwn(LABELS_BY_KEY, key)
    ? String(LABELS_BY_KEY[key])
    : capitalizeText(words.toLowerCase().replace(/\w+/g, (word) => FORMULAS_BY_WORD.get(word) ?? word));
}

/** Returns the declared input of the field `key` under the top-level `field` of `tableName`, if it has one. */
export function findDeclaredField(
  tableName: string,
  field: string,
  key: string,
): FieldDefinition | undefined {
  return [`${tableName}.${field}`, tableName]
    .map((scope) => DEFINITIONS_BY_SCOPE[scope] ?? {})
    .find((definitions) => Object.hasOwn(definitions, key))?.[key];
}

/** Returns a definition from the name `key` alone. */
export function deriveField(key: string): FieldDefinition {
  const [suffix, unit] = UNITS_BY_SUFFIX.find(([pattern]) => pattern.test(key)) ?? [/$/, ''];
  return { label: formatKey(key.replace(suffix, '')), unit, decimals: FALLBACK_DECIMALS };
}
