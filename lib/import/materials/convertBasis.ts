import { sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { Reading } from '@/lib/import/readColumn';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import { createCalculatedReading, getReadNumber, isBlank, type RowReadings } from './convertReadings';
import { SOURCE_FORMS } from './sourceForms';

/** The converted readings with a note on the conversion, or the reason why the row starts deselected. */
export type BasisResult = Result<{ readings: RowReadings; note?: string }, string>;

/** Each oxide of an ash analysis: the field that holds it as per cent of the ash, and the one that follows. */
const ASH_FIELDS: Record<string, [ashKey: string, fuelKey: string]> = {
  sio2: ['ashSio2', 'sio2'],
  al2o3: ['ashAl2o3', 'al2o3'],
  fe: ['ashFe2o3', 'fe'],
  fe2o3: ['ashFe2o3', 'fe'],
  totalFe2o3: ['ashFe2o3', 'fe'],
  cao: ['ashCao', 'cao'],
  mgo: ['ashMgo', 'mgo'],
  tio2: ['ashTio2', 'tio2'],
  k2o: ['ashK2o', 'k2o'],
  na2o: ['ashNa2o', 'na2o'],
  p2o5: ['ashP2o5', 'p'],
  mno: ['ashMno', 'mn'],
};
/** SO₃ is the part of the sulphur that stays in the ash, and the other forms have no field in an ash. */
const UNREAD_ASH_KEYS = [
  'so3',
  'totalAlkali',
  'si',
  'al',
  'ca',
  'mg',
  'ti',
  'k',
  'na',
  'mno2',
  'zno',
  'v2o5',
];
const MAIN_OXIDE_KEYS = ['sio2', 'al2o3', 'cao', 'mgo'];
/** The sum of the main oxides that every ash exceeds, and no metallurgical fuel reaches. */
const MIN_ASH_OXIDES_PCT = 40;

export const DERIVED_READING: Reading = { kind: 'value', value: null, isDerived: true };

function scaleReadings(readings: RowReadings, keys: readonly string[], factor: number): RowReadings {
  const scaled = { ...readings };
  for (const key of keys) {
    const value = getReadNumber(readings[key]);
    if (value !== null) scaled[key] = createCalculatedReading(value * factor);
  }
  return scaled;
}

/** Converts the readings of `keys` from per cent of the wet material to per cent of the dry. */
export function convertWetBasis(readings: RowReadings, keys: readonly string[]): BasisResult {
  if (keys.every((key) => isBlank(readings[key]))) return createSuccess({ readings });
  const moisturePct = getReadNumber(readings.moisture);
  if (moisturePct === null)
    return createFailure(
      'The file says wet or as received, and gives no moisture. Select it only if the analysis is on a dry basis.',
    );
  return createSuccess({
    readings: scaleReadings(readings, keys, 100 / (100 - moisturePct)),
    note: `Converted from the wet to the dry basis, at ${formatQuantity(moisturePct, 1, '%')} moisture.`,
  });
}

/** Converts the readings of `keys` from per cent of the ignited material to per cent of the dry. */
export function convertIgnitedBasis(readings: RowReadings, keys: readonly string[]): BasisResult {
  if (keys.every((key) => isBlank(readings[key]))) return createSuccess({ readings });
  const loiPct = getReadNumber(readings.loi);
  if (loiPct === null)
    return createFailure(
      'The file says ignited basis, and gives no loss on ignition. Select it only if nothing is lost on ignition.',
    );
  return createSuccess({
    readings: scaleReadings(readings, keys, 1 - loiPct / 100),
    note: `Converted from the ignited basis, at ${formatQuantity(loiPct, 1, '%')} loss on ignition.`,
  });
}

/** Stores the oxides as those of the ash, and empties each constituent that follows from them. */
function moveToAshFields(readings: RowReadings, isAshAnalysis: boolean): RowReadings {
  const moved = { ...readings };
  for (const [key, [ashKey]] of isAshAnalysis ? Object.entries(ASH_FIELDS) : []) {
    const value = getReadNumber(readings[key]);
    if (!isBlank(readings[key]))
      moved[ashKey] =
        key === 'fe' && value !== null
          ? createCalculatedReading(value / SOURCE_FORMS.fe2o3.factors.fe)
          : readings[key];
    delete moved[key];
  }
  for (const [ashKey, fuelKey] of Object.values(ASH_FIELDS)) {
    if (!isBlank(moved[ashKey]) && isBlank(moved[fuelKey])) moved[fuelKey] = DERIVED_READING;
  }
  return moved;
}

/** Reads the oxides of a fuel as per cent of its ash, if the file says so or their size shows it. */
export function convertAshBasis(
  readings: RowReadings,
  definitions: InputDefinitions<string>,
  isStated: boolean,
): BasisResult {
  const oxidesPct = sumBy(MAIN_OXIDE_KEYS, (key) => getReadNumber(readings[key]) ?? 0);
  // In a csv file, a group heading such as "Ash analysis" stands only above its first column.
  const followsAshColumn = !isBlank(readings.ashSio2) && readings.sio2 === undefined;
  const hasAshFields = 'ashSio2' in definitions;
  const hasOxides = Object.keys(ASH_FIELDS).some((key) => !isBlank(readings[key]));
  if (!hasOxides || !(isStated || followsAshColumn || oxidesPct >= MIN_ASH_OXIDES_PCT))
    return createSuccess({ readings: hasAshFields ? moveToAshFields(readings, false) : readings });
  if (!isBlank(readings.sio2) && oxidesPct < MIN_ASH_OXIDES_PCT / 2)
    return createFailure(
      'The file says ash analysis, but these oxides are too low for an ash. Select it if they are per cent of the fuel.',
    );
  const ashReadings = Object.fromEntries(
    Object.entries(readings).filter(([key]) => !UNREAD_ASH_KEYS.includes(key)),
  );
  const note = 'The oxides are read as per cent of the ash.';
  if (hasAshFields) return createSuccess({ readings: moveToAshFields(ashReadings, true), note });
  const ashPct = getReadNumber(readings.ash);
  if (ashPct === null)
    return createFailure(
      'This is an analysis of the ash, and the file gives no ash content. Add a column for ash, or multiply each oxide by ash % ÷ 100.',
    );
  return createSuccess({ readings: scaleReadings(ashReadings, Object.keys(ASH_FIELDS), ashPct / 100), note });
}
