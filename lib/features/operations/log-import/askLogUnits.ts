import { getUnitLabel } from '@/lib/display/units';
import type { Unit } from '@/lib/display/unitTable';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { Answers, Question, SourceColumn } from '@/lib/import/columnMapping';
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
  'Nm³/min': ['Nm³/min', 'Nm³/h', 'scfm'],
  h: ['h', 'min'],
  '%': ['%', 'fraction', 'ppm'],
};

/** Where the allowed range is too wide to show a wrong unit. Evidence level: practice. */
function getUsualRange(key: string, definition: InputDefinition, furnace: Furnace): Range {
  const { ratedBlastNm3min } = resolveFurnaceProfile(furnace);
  const ranges: Partial<Record<string, Range>> = {
    airNm3min: { min: ratedBlastNm3min / 5, max: 3 * ratedBlastNm3min },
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
function findHighValue({ cells }: SourceColumn): number | undefined {
  const values = cells.flatMap((cell) => {
    const parsed = parseNumberCell(cell);
    return parsed.kind === 'number' &&
      parsed.unit === null &&
      typeof parsed.value === 'number' &&
      parsed.value !== 0
      ? parsed.value
      : [];
  });
  return values.sort((first, second) => first - second).at(Math.floor(0.9 * values.length));
}

/** Asks for the unit of a column that has none, or only "%", if its values make no sense in the user's unit. */
export function askLogUnit(
  column: SourceColumn,
  key: string,
  definition: InputDefinition,
  furnace: Furnace,
): Question | null {
  const value = findHighValue(column);
  if (value === undefined || !(column.unit === null || column.unit === '%')) return null;
  const { min, max } = getUsualRange(key, definition, furnace);
  const isUsual = (unit: string | null): boolean => {
    const conversion = findSourceConversion(unit, definition.unit);
    const storedValue = conversion ? (value - conversion.offset) * conversion.factor : NaN;
    return storedValue >= min && storedValue <= max;
  };
  const units = (LIKELY_UNITS[definition.unit] ?? []).filter(isUsual);
  if (isUsual(column.unit) || units.length === 0) return null;
  return {
    id: `unit:${column.id}`,
    text: `“${column.label}” has values such as ${value}. What unit are they in?`,
    choices: [...units, getUnitLabel(definition.unit)].map((unit) => ({
      value: unit,
      label: unit === 'fraction' ? 'Fractions of 1' : unit,
    })),
  };
}

/** Returns the answers about "3,200" and "3.200" that follow from the decimal mark of the other numbers in `columns`. */
export function inferNumberAnswers(columns: readonly SourceColumn[]): Answers {
  const usesMark = (pattern: RegExp): boolean =>
    columns.some(({ cells }) => cells.some((cell) => typeof cell === 'string' && pattern.test(cell)));
  const [hasPoint, hasComma] = [usesMark(/^(\d+\.\d\d?|0\.\d+)$/), usesMark(/^(\d+,\d\d?|0,\d+)$/)];
  if (hasPoint === hasComma) return {};
  const [decimalMark, groupMark] = hasPoint ? ['.', ','] : [',', '.'];
  return Object.fromEntries(
    columns.flatMap(({ id }) => [
      [getNumberQuestionId(id, decimalMark), 'decimal'],
      [getNumberQuestionId(id, groupMark), 'grouped'],
    ]),
  );
}
