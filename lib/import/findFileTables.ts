import { BYTES_PER_MB } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { UNDECODED_CHARACTER, type ProgressListener, type SourceTable } from './cells';
import { IMPORT_LIMITS, isOverFileLimit, type ImportFailure, type ImportLimits } from './importFailure';

export type ParseResult = Result<SourceTable[], ImportFailure>;

const SIGNATURES = { pdf: '%PDF-', zip: 'PK\x03\x04', compoundFile: '\xD0\xCF\x11\xE0' };
/** A PDF's signature may follow this many other bytes. */
const HEAD_BYTE_COUNT = 1024;

/** Lists the entries of a zip archive without inflating them. */
async function inspectArchive(bytes: Uint8Array): Promise<{ paths: string[]; unpackedBytes: number }> {
  const { unzipSync } = await import('fflate');
  const archive = { paths: [] as string[], unpackedBytes: 0 };
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      archive.paths.push(name);
      archive.unpackedBytes += originalSize;
      return false;
    },
  });
  return archive;
}

/** Selects the parser by content, because laboratory systems also name text and HTML files ".xls". */
async function parseBytes(
  bytes: Uint8Array,
  fileName: string,
  limits: ImportLimits,
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  // SheetJS holds a whole workbook in memory, so what it reads never gets the higher limits of a log.
  const parseWorkbook = async (content: Uint8Array | string, unpackedBytes = 0): Promise<ParseResult> =>
    isOverFileLimit(bytes.length) || unpackedBytes > IMPORT_LIMITS.unpackedMb * BYTES_PER_MB
      ? createFailure('formatLimit')
      : (await import('./parsers/parseSpreadsheet')).parseSpreadsheet(content, onProgress, limits);

  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTE_COUNT));
  if (head.startsWith(SIGNATURES.zip)) {
    const { paths, unpackedBytes } = await inspectArchive(bytes);
    if (unpackedBytes > limits.unpackedMb * BYTES_PER_MB) return createFailure('unpackedSizeLimit');
    if (paths.includes('xl/workbook.xml'))
      return (await import('./parsers/parseXlsx')).parseXlsx(bytes, limits, onProgress);
    return paths.some((path) => path.startsWith('word/'))
      ? (await import('./parsers/parseWordDocument')).parseWordDocument(bytes, fileName)
      : parseWorkbook(bytes, unpackedBytes);
  }
  if (head.includes(SIGNATURES.pdf))
    return (await import('./parsers/parsePdf')).parsePdf(bytes, fileName, onProgress);
  if (/\.doc$/i.test(fileName)) return createFailure('legacyWord');
  if (head.startsWith(SIGNATURES.compoundFile)) return parseWorkbook(bytes);

  const text = (await import('@exodus/bytes/encoding-lite.js')).legacyHookDecode(bytes);
  if (text.trim() === '') return createFailure('empty');
  return /^\s*<[a-z!?]/i.test(text)
    ? parseWorkbook(text.trim())
    : (await import('./parsers/parseDelimitedText')).parseDelimitedText(text, fileName, limits);
}

/** The row limit also holds for columns, because a table may be transposed. */
function findExceededLimit({ rows }: SourceTable, limits: ImportLimits): ImportFailure | null {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  const rowCount = rows.filter((row) => row.length > 0).length;
  if (Math.max(rowCount, columnCount) > limits.rowCount) return 'rowLimit';
  return rowCount * columnCount > limits.cellCount ? 'cellLimit' : null;
}

function hasUndecodedText({ rows }: SourceTable): boolean {
  return rows.some((row) => row.some((cell) => String(cell).includes(UNDECODED_CHARACTER)));
}

/**
 * Reads a file of any supported format as rows of cells, and returns the tables that `detectTables`
 * finds in them. Finding none is a failure. Only the parser for the file's format is loaded.
 */
export async function findFileTables<Table>(
  bytes: Uint8Array,
  fileName: string,
  detectTables: (sources: readonly SourceTable[]) => Table[] | Promise<Table[]>,
  onProgress?: ProgressListener,
  limits = IMPORT_LIMITS,
): Promise<Result<Table[], ImportFailure>> {
  if (isOverFileLimit(bytes.length, limits)) return createFailure('fileSizeLimit');
  const sources = await parseBytes(bytes, fileName, limits, onProgress).catch(() =>
    createFailure('unreadable' as const),
  );
  if (!sources.isOk) return sources;
  const exceededLimit = sources.value.map((source) => findExceededLimit(source, limits)).find(Boolean);
  if (exceededLimit) return createFailure(exceededLimit);
  await onProgress?.({ fraction: 0.9, message: 'Looking for the table' });
  const tables = await detectTables(
    sources.value.map((source) => ({ ...source, titles: [...(source.titles ?? []), source.name, fileName] })),
  );
  if (tables.length > 0) return createSuccess(tables);
  const isLegacyText = /\.(csv|tsv|txt)$/i.test(fileName) && sources.value.some(hasUndecodedText);
  return createFailure(isLegacyText ? 'legacyEncoding' : 'noTable');
}
