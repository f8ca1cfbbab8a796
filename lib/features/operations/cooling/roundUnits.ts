import { getKeys } from '@/lib/core/records';
import { SI_UNITS } from '@/lib/display/displaySettings';
import { getUnitLabel } from '@/lib/display/units';
import type { Unit } from '@/lib/display/unitTable';
import type { Answers, Question, SourceColumn } from '@/lib/import/columnMapping';
import { readColumn } from '@/lib/import/readColumn';
import { isKnownUnit, normalizeUnit, scaleValue } from '@/lib/import/units';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

const KW_PER_GCAL_H = 1163;
const KW_PER_MMBTU_H = 293.07107;

/** The size in the stored unit of the units that only these tables use, by their labels. */
const UNIT_SIZES: Partial<Record<Unit, Record<string, number>>> = {
  'kW heat': {
    kW: 1,
    MW: 1000,
    'GJ/h': 1000 / 3.6,
    'MJ/h': 1 / 3.6,
    'Gcal/h': KW_PER_GCAL_H,
    'Mcal/h': KW_PER_GCAL_H / 1e3,
    'kcal/h': KW_PER_GCAL_H / 1e6,
    'MMBtu/h': KW_PER_MMBTU_H,
    'kBtu/h': KW_PER_MMBTU_H / 1e3,
  },
  'kW/m²': { 'kW/m²': 1, 'W/m²': 0.001, 'kcal/(m²·h)': KW_PER_GCAL_H / 1e6, 'Btu/(ft²·h)': 0.0031545907 },
  // A tonne of water is a cubic metre within 1 %.
  'm³/h': { 'm³/h': 1, 't/h': 1, 'L/min': 0.06, lpm: 0.06, 'L/s': 3.6, gpm: 0.22712471 },
};

function findUnitSize(sourceUnit: string, unit: Unit): number | undefined {
  const spelling = normalizeUnit(sourceUnit).replace(/\/(hr|hour)$/, '/h');
  return Object.entries(UNIT_SIZES[unit] ?? {}).find(([label]) => normalizeUnit(label) === spelling)?.[1];
}

export function isRoundUnit(text: string): boolean {
  return isKnownUnit(text) || getKeys(UNIT_SIZES).some((unit) => findUnitSize(text, unit) !== undefined);
}

/**
 * Returns the question for a column of `definition` that states no unit, or null where SI can be assumed.
 * Heat is always asked about, because its units give numbers that look alike.
 */
function askUnit({ label, unit }: InputDefinition): Question | null {
  const isHeat = unit === 'kW heat' || unit === 'kW/m²';
  const siLabel = getUnitLabel(unit, SI_UNITS);
  if (!isHeat && getUnitLabel(unit) === siLabel) return null;
  const labels = UNIT_SIZES[unit] ? getKeys(UNIT_SIZES[unit]) : [getUnitLabel(unit), siLabel];
  const subject = UNIT_SIZES[unit] ? label.toLowerCase() : 'temperatures';
  return {
    id: `unit:${subject}`,
    text: `The table gives no unit for the ${subject}. Which is it?`,
    choices: labels.map((value) => ({ value, label: value })),
  };
}

/** Reads a column in the units of water and heat. `assumedUnit` applies when no unit was asked for. */
export function readRoundColumn(
  column: Pick<SourceColumn, 'id' | 'label' | 'cells' | 'unit'>,
  definition: InputDefinition,
  answers: Answers,
): ReturnType<typeof readColumn> & { assumedUnit: string | null } {
  const unitQuestion = column.unit === null ? askUnit(definition) : null;
  const siLabel = getUnitLabel(definition.unit, SI_UNITS);
  const sourceUnit = column.unit ?? (unitQuestion ? answers[unitQuestion.id] : siLabel);
  const unitQuestions = unitQuestion ? [unitQuestion] : [];
  if (sourceUnit === undefined) return { readings: [], questions: unitQuestions, assumedUnit: null };
  const size = findUnitSize(sourceUnit, definition.unit) ?? 1;
  // A column in one of this file's units is read as plain numbers in that unit, and then scaled.
  const scaledDefinition: InputDefinition = {
    ...definition,
    unit: '',
    min: definition.min / size,
    max: definition.max / size,
  };
  const { readings, questions } =
    size === 1
      ? readColumn(
          { ...column, keys: [], unit: findUnitSize(sourceUnit, definition.unit) ? siLabel : sourceUnit },
          definition,
          answers,
        )
      : readColumn({ ...column, keys: [], unit: null }, scaledDefinition, answers);
  return {
    readings:
      size === 1
        ? readings
        : readings.map((reading) =>
            reading.kind === 'value' && reading.value !== null
              ? { ...reading, value: scaleValue(reading.value, size) }
              : reading,
          ),
    questions: [...unitQuestions, ...questions],
    assumedUnit: column.unit === null && !unitQuestion ? siLabel : null,
  };
}
