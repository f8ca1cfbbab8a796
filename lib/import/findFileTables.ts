import { BYTES_PER_MB } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { isEmptyRow, type ProgressListener, type SourceTable } from './cells';
import { IMPORT_LIMITS, isOverFileLimit, type ImportFailure } from './importFailure';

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
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTE_COUNT));
  if (head.startsWith(SIGNATURES.zip)) {
    const { paths, unpackedBytes } = await inspectArchive(bytes);
    if (unpackedBytes > IMPORT_LIMITS.unpackedMb * BYTES_PER_MB) return createFailure('unpackedSizeLimit');
    return paths.some((path) => path.startsWith('word/'))
      ? (await import('./parsers/parseWordDocument')).parseWordDocument(bytes, fileName)
      : (await import('./parsers/parseSpreadsheet')).parseSpreadsheet(bytes, onProgress);
  }
  if (head.includes(SIGNATURES.pdf))
    return (await import('./parsers/parsePdf')).parsePdf(bytes, fileName, onProgress);
  if (/\.doc$/i.test(fileName)) return createFailure('legacyWord');
  if (head.startsWith(SIGNATURES.compoundFile))
    return (await import('./parsers/parseSpreadsheet')).parseSpreadsheet(bytes, onProgress);

  const text = (await import('@exodus/bytes/encoding-lite.js')).legacyHookDecode(bytes);
  if (text.trim() === '') return createFailure('empty');
  return /^\s*<[a-z!?]/i.test(text)
    ? (await import('./parsers/parseSpreadsheet')).parseSpreadsheet(text.trim(), onProgress)
    : (await import('./parsers/parseDelimitedText')).parseDelimitedText(text, fileName);
}

/** The limit also holds for columns, because a table may be transposed. */
function isOverRowLimit({ rows }: SourceTable): boolean {
  return (
    rows.length > IMPORT_LIMITS.rowCount ||
    rows.some((row) => row.length > IMPORT_LIMITS.rowCount && !isEmptyRow(row.slice(IMPORT_LIMITS.rowCount)))
  );
}

/** Reads a file of any supported format as rows of cells. Only the parser for that format is loaded. */
async function readSourceTables(
  bytes: Uint8Array,
  fileName: string,
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  if (isOverFileLimit(bytes.length)) return createFailure('fileSizeLimit');
  const result = await parseBytes(bytes, fileName, onProgress).catch(() => createFailure('unreadable'));
  return result.isOk && result.value.some(isOverRowLimit) ? createFailure('rowLimit') : result;
}

/** Reads a file and returns the tables that `detectTables` finds in it. Finding none is a failure. */
export async function findFileTables<Table>(
  bytes: Uint8Array,
  fileName: string,
  detectTables: (sources: readonly SourceTable[]) => Table[],
  onProgress?: ProgressListener,
): Promise<Result<Table[], ImportFailure>> {
  const sources = await readSourceTables(bytes, fileName, onProgress);
  if (!sources.isOk) return sources;
  await onProgress?.({ fraction: 0.9, message: 'Looking for the table' });
  const tables = detectTables(
    sources.value.map((source) => ({ ...source, titles: [...(source.titles ?? []), source.name, fileName] })),
  );
  return tables.length > 0 ? createSuccess(tables) : createFailure('noTable');
}
