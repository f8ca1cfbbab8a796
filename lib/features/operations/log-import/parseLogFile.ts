import type { Result } from '@/lib/core/result';
import type { ProgressListener } from '@/lib/import/cells';
import { findFileTables } from '@/lib/import/findFileTables';
import {
  describeLimits,
  IMPORT_FAILURES,
  IMPORT_LIMITS,
  type ImportFailure,
} from '@/lib/import/importFailure';
import { detectLogTables, type LogTable } from './detectLogTables';

const STATED_LIMITS = {
  ...IMPORT_LIMITS,
  fileMb: 25,
  unpackedMb: 150,
  rowCount: 100_000,
  cellCount: 3_000_000,
};
/** Titles, headings and totals do not count toward the stated number of rows. */
const HEADING_ROW_COUNT = 50;

export const LOG_LIMITS = { ...STATED_LIMITS, rowCount: STATED_LIMITS.rowCount + HEADING_ROW_COUNT };

export const LOG_FAILURES: typeof IMPORT_FAILURES = {
  ...IMPORT_FAILURES,
  ...describeLimits(STATED_LIMITS, 'Split the log by year, and import each part.'),
  noTable: {
    title: 'No log found',
    message:
      'A log needs a date, and one row for each sample, ladle, cast or day. A report that is laid out for printing cannot be read: copy its figures into the template.',
  },
};

/** Returns the logs of a file, best first. `readLog` turns one into entries. It needs no React Native module. */
export function parseLogFile(
  bytes: Uint8Array,
  fileName: string,
  onProgress?: ProgressListener,
): Promise<Result<LogTable[], ImportFailure>> {
  return findFileTables(bytes, fileName, detectLogTables, onProgress, LOG_LIMITS);
}
