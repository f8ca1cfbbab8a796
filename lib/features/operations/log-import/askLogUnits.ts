import { formatFieldText } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import type { Unit } from '@/lib/display/unitTable';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { Answers, Question, SourceColumn } from '@/lib/import/columnMapping';
import { findDecimalMark } from '@/lib/import/inferNumberAnswers';
import { parseNumberCell } from '@/lib/import/parseNumberCell';
import { getNumberQuestionId } from '@/lib/import/readColumn';
import { findSourceConversion } from '@/lib/import/units';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

interface Range {
  min: number;
  max: number;
}

/** The units in which plants keep a quantity without saying so. */
const LIKELY_UNITS: Partial<Record<Unit, string[]>> = {
  t: ['t', 'kg', 'lb'],
  '°C': ['°C', '°F'],
  'kPa gauge': ['kPa', 'MPa', 'bar', 'kg/cm²', 'psi'],
  'Nm³/min': ['Nm³/min', 'Nm³/h', 'kNm³/h', 'scfm'],
  'Nm³/h': ['Nm³/h', 'kNm³/h', 'Nm³/min'],
  h: ['h', 'min'],
  '%': ['%', 'fraction', 'ppm'],
};

/** A stop of this length or more can be in minutes as well as in hours. */
const MIN_AMBIGUOUS_STOP = 5;

/** Returns the usual range of the field `key`, whose allowed range may be too wide to show a wrong unit. Evidence level: practice. */
function getUsualRange(key: string, definition: InputDefinition, furnace: Furnace): Range {
  const { ratedBlastNm3min } = resolveFurnaceProfile(furnace);
  const ranges: Partial<Record<string, Range>> = {
    airNm3min: { min: ratedBlastNm3min / 5, max: 3 * ratedBlastNm3min },
    oxygenNm3h: { min: ratedBlastNm3min / 10, max: definition.max },
    sPct: { min: 0.002, max: definition.max },
    blastPressureKpa: { min: 20, max: 600 },
    topPressureKpa: { min: 4, max: 400 },
    siPct: { min: 0.05, max: definition.max },
    ...Object.fromEntries(
      ['coUtilizationPct', 'topGasCoPct', 'topGasCo2Pct', 'sinterPct', 'pelletPct', 'lumpOrePct'].map(
        (percentKey) => [percentKey, { min: 1.01, max: definition.max }],
      ),
    ),
  };
  return ranges[key] ?? definition;
}

/** Returns a value near the top of the column, which a few slipped digits do not move. */
function findHighValue({ id, cells }: SourceColumn, answers: Answers): number | undefined {
  const values = cells.flatMap((cell) => {
    const parsed = parseNumberCell(cell);
    if (parsed.kind !== 'number' || parsed.unit !== null) return [];
    const { value } = parsed;
    if (typeof value === 'number') return value === 0 ? [] : value;
    return answers[getNumberQuestionId(id, value.separator)] === 'decimal'
      ? value.decimalValue
      : value.groupedValue;
  });
  return values.sort((first, second) => first - second).at(Math.floor(0.9 * values.length));
}

/** Asks for the unit of a column that has none, or only "%", if its values make no sense in the user's unit. */
export function askLogUnit(
  column: SourceColumn,
  key: string,
  definition: InputDefinition,
  furnace: Furnace,
  answers: Answers,
): Question | null {
  const value = findHighValue(column, answers);
  if (value === undefined || !(column.unit === null || column.unit === '%')) return null;
  const { min, max } = getUsualRange(key, definition, furnace);
  const isUsual = (unit: string | null): boolean => {
    const conversion = findSourceConversion(unit, definition.unit);
    const storedValue = conversion ? (value - conversion.offset) * conversion.factor : NaN;
    return storedValue >= min && storedValue <= max;
  };
  const units = (LIKELY_UNITS[definition.unit] ?? []).filter(isUsual);
  const isAmbiguousStop = key === 'blastOffH' && value >= MIN_AMBIGUOUS_STOP;
  if ((isUsual(column.unit) && !isAmbiguousStop) || units.length === 0) return null;
  return {
    id: `unit:${column.id}`,
    text: `“${column.label}” has values such as ${formatFieldText(value)}. What unit are they in?`,
    choices: [...new Set([...units, getUnitLabel(definition.unit)])].map((unit) => ({
      value: unit,
      label: unit === 'fraction' ? 'Fractions of 1' : unit,
    })),
  };
}

/** Returns the answers about "3,200" and "3.200" that follow from the decimal mark of the other numbers in `columns`. */
export function inferLogNumberAnswers(columns: readonly SourceColumn[]): Answers {
  const decimalMark = findDecimalMark(columns);
  if (decimalMark === null) return {};
  const groupMark = decimalMark === '.' ? ',' : '.';
  return Object.fromEntries(
    columns.flatMap(({ id }) => [
      [getNumberQuestionId(id, decimalMark), 'decimal'],
      [getNumberQuestionId(id, groupMark), 'grouped'],
    ]),
  );
}
