import type { Cell } from '@/lib/import/cells';
import type { Answers, Question } from '@/lib/import/columnMapping';
import type { FractionListener } from '@/lib/import/mapInBatches';
import type { LogRow } from './detectLogTables';
import type { LogContext, LogEntries, RowFindings } from './logEntries';
import type { RowValues } from './readLogValues';

/** The rows of a log with their numbers read, from which entries are built. */
export interface RowReader {
  rows: readonly LogRow[];
  /** The numbers of each of `rows`. */
  values: readonly RowValues[];
  /** Returns the cell of `row` that fills the field `key`, or ''. */
  getCell: (row: LogRow, key: string) => Cell;
  /** Returns the heading of the column that fills the field `key`. */
  getHeading: (key: string) => string | undefined;
  titleDate: string | null;
  context: LogContext;
  answers: Answers;
  findings: RowFindings;
  /** The progress of reading the dates, and then of building the entries. */
  onDateFraction?: FractionListener;
  onBuildFraction?: FractionListener;
}

export interface RowsReading extends LogEntries {
  questions: Question[];
  /** How the file is read. */
  notes: string[];
  warnings: string[];
}

export const NO_DATE_FINDING = 'The date is missing or cannot be read, so the row is left out.';
export const FUTURE_FINDING = 'The date is in the future, so the row is left out.';
