import type { Advice } from '@/lib/display/figures';
import type { MappedColumn } from '@/lib/import/columnMapping';
import type { MaterialSchema } from '@/lib/import/importTarget';
import { matchesWords } from '@/lib/import/wordPatterns';
import {
  convertAshBasis,
  convertIgnitedBasis,
  convertWetBasis,
  DERIVED_READING,
  type BasisResult,
} from './convertBasis';
import { convertSourceForms, getReadNumber, isBlank, type RowReadings } from './convertReadings';
import type { MaterialRow } from './listMaterialRows';

export interface ImportedMaterial extends MaterialRow {
  readings: RowReadings;
  /** The ISO date of the sample, if the file gives one. */
  analyzedOn?: string;
}

/** What the titles and headings of a table say about all its rows. */
export interface TableBasis {
  wetKeys: string[];
  ignitedKeys: string[];
  hasAshTitle: boolean;
  isCarbonFixed: boolean;
}

/** Every real material has at least one of these above zero. */
const MAIN_KEYS = [
  'fe',
  'sio2',
  'al2o3',
  'cao',
  'mgo',
  'c',
  'ash',
  'volatileMatter',
  'ashSio2',
  'ashAl2o3',
  'ashFe2o3',
  'ashCao',
  'ashMgo',
];
/** These say nothing about the composition of the dry material. */
const PHYSICAL_KEYS = ['moisture', 'sharePct', 'csr'];

/** A heading's own basis beats that of the `titles`. */
export function findTableBasis(
  columns: readonly MappedColumn[],
  titles: readonly string[],
  isPercent: (key: string) => boolean,
): TableBasis {
  const hasTitle = (role: 'dryBasis' | 'ashBasis' | 'ignitedBasis'): boolean =>
    titles.some((title) => matchesWords(title, role));
  const hasWetTitle =
    !hasTitle('dryBasis') &&
    titles.some((title) => matchesWords(title, 'wetBasis') && !matchesWords(title, 'moisture'));
  const listKeys = (isIncluded: (label: string) => boolean): string[] =>
    columns.flatMap(({ key, label }) =>
      key !== null &&
      isPercent(key) &&
      !PHYSICAL_KEYS.includes(key) &&
      !/^ash./.test(key) &&
      isIncluded(label)
        ? key
        : [],
    );
  return {
    wetKeys: listKeys(
      (label) => matchesWords(label, 'wetBasis') || (hasWetTitle && !matchesWords(label, 'dryBasis')),
    ),
    ignitedKeys: listKeys((label) => hasTitle('ignitedBasis') || matchesWords(label, 'ignitedBasis')).filter(
      (key) => key !== 'loi',
    ),
    hasAshTitle: hasTitle('ashBasis'),
    isCarbonFixed: columns.some(({ key, label }) => key === 'c' && matchesWords(label, 'fixedCarbon')),
  };
}

function deselectMaterial(material: ImportedMaterial, finding: Advice): ImportedMaterial {
  return { ...material, isSuggested: false, findings: [...material.findings, finding] };
}

function applyBasis(
  material: ImportedMaterial,
  convert: (readings: RowReadings) => BasisResult,
): ImportedMaterial {
  const result = convert(material.readings);
  if (!result.isOk) return deselectMaterial(material, { tone: 'amber', text: result.error });
  const { readings, note } = result.value;
  return {
    ...material,
    readings,
    findings: note ? [...material.findings, { tone: 'neutral', text: note }] : material.findings,
  };
}

/**
 * Blanks or zeros for every main constituent mean that nothing was analyzed, so the stored analysis is
 * kept. Returns null for a placeholder row, which gives nothing else either.
 */
function removeMissingAnalysis(material: ImportedMaterial, weightKey: string): ImportedMaterial | null {
  const entries = Object.entries(material.readings);
  const isNothing = (key: string): boolean =>
    isBlank(material.readings[key]) || getReadNumber(material.readings[key]) === 0;
  const givenCount = entries.filter(([, reading]) => !isBlank(reading)).length;
  const hasWeight = !isBlank(material.readings[weightKey]);
  // A single zero is a value, such as the carbon of a sinter.
  const isAllZero = givenCount !== 1 && entries.every(([key]) => isNothing(key));
  if (isAllZero && !hasWeight) return null;
  const mainKeys = MAIN_KEYS.filter((key) => key in material.readings);
  if (!isAllZero && (mainKeys.length < 2 || !mainKeys.every(isNothing))) return material;
  const readings = Object.fromEntries(entries.filter(([key]) => key === weightKey || !isNothing(key)));
  if (Object.keys(readings).length === 0) return null;
  const finding = {
    tone: 'neutral',
    text: 'It has no analysis in the file, so the analysis is not changed.',
  } as const;
  return hasWeight
    ? { ...material, readings, findings: [...material.findings, finding] }
    : deselectMaterial({ ...material, readings }, finding);
}

/** Returns `material` with its readings as the fields of `schema` store them, or null for a placeholder row. */
export function interpretRow(
  material: ImportedMaterial,
  basis: TableBasis,
  { definitions, types, weightKey }: MaterialSchema,
): ImportedMaterial | null {
  const type = types?.find(({ value }) => value === material.type);
  const isAshStated = basis.hasAshTitle || matchesWords(material.name, 'ashName');
  let row = material;
  if (type?.isFuel || (!type && isAshStated))
    row = applyBasis(row, (readings) => convertAshBasis(readings, definitions, isAshStated));
  if (basis.wetKeys.length > 0) row = applyBasis(row, (readings) => convertWetBasis(readings, basis.wetKeys));
  if (basis.ignitedKeys.length > 0)
    row = applyBasis(row, (readings) => convertIgnitedBasis(readings, basis.ignitedKeys));
  const readings = convertSourceForms(row.readings, definitions, row.type);
  if (type?.hasTotalCarbon && basis.isCarbonFixed && !isBlank(readings.c)) {
    delete readings.c;
    const text = 'Its fixed carbon is left out, because the app needs the total carbon of a coal.';
    row = { ...row, findings: [...row.findings, { tone: 'neutral', text }] };
  }
  const hasProximateAnalysis =
    'ashSio2' in definitions && !isBlank(readings.ash) && !isBlank(readings.volatileMatter);
  if (type?.isFuel && !type.hasTotalCarbon && hasProximateAnalysis && isBlank(readings.c))
    readings.c = DERIVED_READING;
  return removeMissingAnalysis({ ...row, readings }, weightKey);
}
