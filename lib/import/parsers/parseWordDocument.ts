import mammoth from 'mammoth';
import { createFailure, createSuccess } from '@/lib/core/result';
import { convertToSuperscript, type SourceTable } from '@/lib/import/cells';
import type { ParseResult } from '@/lib/import/findFileTables';
import { isNumberCell } from '@/lib/import/parseNumberCell';
import { readArchiveEntry } from './archiveXml';

/** The fields of mammoth's document elements that this parser reads. */
interface WordElement {
  type: string;
  children?: WordElement[];
  value?: string;
  colSpan?: number;
  rowSpan?: number;
  verticalAlignment?: string;
  isStrikethrough?: boolean;
}

const MAX_TITLE_COUNT = 8;
/** mammoth holds a document as a tree, at about 0.7 kB for each tag. This is some 20 pages of tables. */
const MAX_TAG_COUNT = 150_000;
const TAG_START_BYTE = '<'.charCodeAt(0);

function isOverTagLimit(xml: Uint8Array): boolean {
  let tagIndex = -1;
  for (let tagCount = 0; tagCount <= MAX_TAG_COUNT; tagCount += 1) {
    tagIndex = xml.indexOf(TAG_START_BYTE, tagIndex + 1);
    if (tagIndex < 0) return false;
  }
  return true;
}

function getElementText(element: WordElement): string {
  if (element.type === 'tab') return '\t';
  if (element.type === 'break') return '\n';
  if (element.isStrikethrough) return '';
  const text = element.value ?? (element.children ?? []).map(getElementText).join('');
  if (element.verticalAlignment === 'superscript') return convertToSuperscript(text);
  return element.type === 'paragraph' ? `${text}\n` : text;
}

/** Repeats a merged cell down its rows and, unless it is a number, across its columns. */
function readTableRows({ children: rowElements = [] }: WordElement): string[][] {
  const rows = rowElements.map((): string[] => []);
  rowElements.forEach(({ children: cells = [] }, rowIndex) => {
    let columnIndex = 0;
    for (const cell of cells) {
      const { rowSpan = 1, colSpan = 1 } = cell;
      const text = getElementText(cell).trim();
      while (rows[rowIndex][columnIndex] !== undefined) columnIndex += 1;
      for (const row of rows.slice(rowIndex, rowIndex + rowSpan)) {
        for (let offset = 0; offset < colSpan; offset += 1)
          row[columnIndex + offset] = offset > 0 && isNumberCell(text) ? '' : text;
      }
    }
  });
  return rows.map((row) => Array.from(row, (text) => text ?? ''));
}

async function readBodyElements(bytes: Uint8Array): Promise<WordElement[]> {
  let elements: WordElement[] = [];
  const arrayBuffer = new Uint8Array(bytes).buffer;
  // mammoth's app build reads `arrayBuffer`, and its Node build reads `buffer`.
  const input = { arrayBuffer, buffer: arrayBuffer };
  await mammoth.convertToHtml(input, {
    transformDocument(document: WordElement) {
      elements = document.children ?? [];
      return { ...document, children: [] };
    },
  });
  return elements;
}

/** Reads each table of a docx file, and then its paragraphs as tab-separated rows. */
export async function parseWordDocument(bytes: Uint8Array, name: string): Promise<ParseResult> {
  if (isOverTagLimit(readArchiveEntry(bytes, 'word/document.xml') ?? new Uint8Array()))
    return createFailure('formatLimit');
  const tables: SourceTable[] = [];
  const paragraphRows: string[][] = [];
  let titles: string[] = [];
  for (const element of await readBodyElements(bytes)) {
    const text = getElementText(element).trimEnd();
    if (text === '') continue;
    if (element.type === 'table')
      tables.push({ name, rows: readTableRows(element), titles, isCounted: true });
    else paragraphRows.push(...text.split('\n').map((line) => line.split('\t')));
    titles = [text, ...titles].slice(0, MAX_TITLE_COUNT);
  }
  return createSuccess([...tables, { name, rows: paragraphRows, isCounted: true }]);
}
