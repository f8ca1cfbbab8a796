import type { Advice } from '@/lib/display/figures';
import { formatCount } from '@/lib/display/formatNumber';
import { getCellText, UNDECODED_CHARACTER, type Cell } from '@/lib/import/cells';
import type { MaterialTypeOption } from '@/lib/import/importTarget';
import { listWords, type WordRole } from '@/lib/import/vocabulary';
import {
  CJK_PATTERN,
  getWordPattern,
  isWholly,
  matchesWords,
  normalizeWords,
  removeWords,
} from '@/lib/import/wordPatterns';
import { MAX_NAME_LENGTH } from '@/lib/inputs/names';
import type { TableColumns } from './buildColumns';
import type { TypeFinder } from './createTypeFinder';
import type { ScannedRow } from './findTableRegions';

export interface MaterialRow {
  /** The index of its cell in each column. */
  cellIndex: number;
  name: string;
  type?: string;
  /** Whether a type column gives `type`, which is otherwise inferred from the name. */
  isTypeStated: boolean;
  /** Whether to preselect the row. An averaged sample, a statistic and a lone unnamed row are not. */
  isSuggested: boolean;
  dateCell: Cell;
  findings: Advice[];
}

interface LabeledRow {
  cellIndex: number;
  name: string;
  type?: MaterialTypeOption;
  isTypeStated: boolean;
  /** The type in the nearest subheading above it. */
  sectionType?: MaterialTypeOption;
  isAverage?: boolean;
  /** Whether its name may be that of a statistic, as with "Sinter max" and "Mesabi Range". */
  isSummary?: boolean;
}

interface RowContext {
  findType: TypeFinder;
  /** The type that the title, sheet name or file name mentions. */
  titleType?: MaterialTypeOption;
  hasWeights: boolean;
}

const DITTO_PATTERN = /^(-? ?do ?-?|ditto|["“”〃]{1,2})$/i;
const SAMPLE_WORDS_PATTERN = /\b([a-d] shift|shift [a-d]|shift|sample( [a-z]\b)?|lot|no)\b/g;

/** Returns `name` without words such as "(daily average)", and otherwise as it is written. */
function removeAverageWords(name: string): string {
  const keptWords = removeWords(normalizeWords(name), getWordPattern('average')).split(' ');
  const isKept = (word: string): boolean =>
    word !== 'of' &&
    (/\d/.test(word) ||
      normalizeWords(word)
        .split(' ')
        .some((part) => part !== '' && keptWords.includes(part)));
  const cjkWords = listWords('words', 'average').filter((word) => CJK_PATTERN.test(word));
  const text = cjkWords.reduce((remaining, word) => remaining.replace(word, ' '), name);
  return text
    .split(/[\s()]+/)
    .filter(isKept)
    .join(' ');
}

/** Drops notes, totals, statistics and furnace products, and reads subheadings. */
function labelRows(
  bodyRows: readonly ScannedRow[],
  columns: TableColumns,
  findType: TypeFinder,
): LabeledRow[] {
  let sectionType: MaterialTypeOption | undefined;
  let previousName = '';
  let groupText = '';
  return bodyRows.flatMap(({ texts, numberCount }, cellIndex) => {
    const nameText = getCellText(columns.nameColumn?.cells[cellIndex]);
    const name = DITTO_PATTERN.test(nameText) ? previousName : nameText;
    previousName = name || previousName;
    const statedType = findType(columns.typeColumn?.cells[cellIndex]);
    if (statedType) return { cellIndex, name, type: statedType, isTypeStated: true };
    const type = findType(name);
    // A group is often written on its first row only.
    groupText = getCellText(columns.groupColumn?.cells[cellIndex]) || groupText;
    const groupType = findType(groupText);
    // "Total" and "Average" are also written under the date or the serial number.
    const labels = [...new Set([name, texts[0]])].map(normalizeWords);
    const hasLabel = (role: WordRole): boolean => labels.some((label) => getWordPattern(role).test(label));
    if (hasLabel('note')) return [];
    if (numberCount === 0 && texts.length === 1) sectionType = findType(texts[0]);
    if (numberCount === 0 && (texts.length <= 1 || !type)) return [];
    const isSummary =
      hasLabel('summary') || matchesWords(name, 'subtotalName') || matchesWords(texts[1], 'limitLabel');
    const startsWithStatistic = labels.some((label) => label.search(getWordPattern('summary')) === 0);
    if ((startsWithStatistic && !type) || hasLabel('product')) return [];
    const isAverage = hasLabel('average') || isWholly(texts[1] ?? '', 'average');
    return {
      cellIndex,
      name,
      type: type ?? (isAverage ? undefined : groupType),
      isTypeStated: false,
      sectionType,
      isAverage,
      isSummary,
    };
  });
}

/** Returns the words that name the material of `row`, or '' for a date, sample number or "Result". */
function getMaterialWords({ name, type }: LabeledRow): string {
  if (!type && (name.length <= 1 || /\d/.test(name) || matchesWords(name, 'valueLabel'))) return '';
  return removeWords(normalizeWords(name), getWordPattern('average'))
    .replace(/^of /, '')
    .replace(SAMPLE_WORDS_PATTERN, '')
    .trim();
}

/** Returns the rows of `precedingRows` that `average` summarizes, or null if it spans several materials. */
function findSamples(
  average: LabeledRow,
  precedingRows: readonly LabeledRow[],
  hasWeights: boolean,
): LabeledRow[] | null {
  if (average.type)
    return precedingRows.filter((row) => ['', getMaterialWords(average)].includes(getMaterialWords(row)));
  const materialCount = new Set(precedingRows.map(getMaterialWords).filter(Boolean)).size;
  return precedingRows.length > 0 && materialCount <= 1 && !hasWeights ? [...precedingRows] : null;
}

/** Names the rows of a table. Samples with an average below them give way to that average. */
export function listMaterialRows(
  bodyRows: readonly ScannedRow[],
  columns: TableColumns,
  { findType, titleType, hasWeights }: RowContext,
): MaterialRow[] {
  const labeledRows = labelRows(bodyRows, columns, findType);
  const hasNames = labeledRows.some(
    (row) => row.isTypeStated || (!row.isSummary && getMaterialWords(row) !== ''),
  );
  const materialRows = new Map<LabeledRow, MaterialRow>();

  function addRow(row: LabeledRow, note?: string): void {
    const headingType = hasNames || row.isSummary ? undefined : (row.sectionType ?? titleType);
    const name = headingType?.label ?? (row.name || `Row ${row.cellIndex + 1}`);
    const availability = columns.availabilityColumn?.cells[row.cellIndex];
    const isUnavailable = matchesWords(availability, 'unavailable') || getCellText(availability) === '0';
    const isUnreadable = name.includes(UNDECODED_CHARACTER) && normalizeWords(name) === '';
    const notes = [
      note,
      isUnavailable ? 'The file marks it as not in use.' : undefined,
      headingType && `${row.name ? `“${row.name}” in the file; n` : 'N'}amed from its heading.`,
    ];
    materialRows.set(row, {
      cellIndex: row.cellIndex,
      name: name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name,
      type: (row.type ?? headingType)?.value,
      isTypeStated: row.isTypeStated,
      isSuggested: !row.isSummary && !isUnavailable && !isUnreadable && (row.name !== '' || !hasNames),
      dateCell: columns.dateColumn?.cells[row.cellIndex] ?? '',
      findings: notes.flatMap((text) => (text ? { tone: 'neutral', text } : [])),
    });
  }

  let precedingRows: LabeledRow[] = [];
  for (const row of labeledRows) {
    if (!row.isAverage || labeledRows.length === 1) {
      addRow(row, row.isSummary ? 'This may be a total or a limit, so it starts deselected.' : undefined);
      if (!row.isSummary) precedingRows.push(row);
      continue;
    }
    const samples = findSamples(row, precedingRows, hasWeights);
    precedingRows = [];
    if (!samples) continue;
    for (const sample of samples) Object.assign(materialRows.get(sample) ?? {}, { isSuggested: false });
    const namedRow = [row, ...samples].find((candidate) => getMaterialWords(candidate) !== '');
    const isNumbered =
      namedRow !== row && samples.some((sample) => sample.name !== '' && sample.name !== namedRow?.name);
    const name = isNumbered
      ? namedRow?.name.replace(/[\s#-]*\d.*$/, '')
      : removeAverageWords(namedRow?.name ?? '');
    addRow(
      { ...row, name: name || row.name || 'Average', type: namedRow?.type },
      samples.length > 0 ? `The file’s average of ${formatCount(samples.length, 'sample')}.` : undefined,
    );
  }
  return [...materialRows.values()];
}
