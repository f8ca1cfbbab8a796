import { roundToDecimals } from '@/lib/core/arithmetic';
import type { TableData } from '@/lib/display/figures';
import { formatEnteredNumber, formatNumber } from '@/lib/display/formatNumber';
import type { SpreadsheetSheet } from '@/lib/import/writeSpreadsheet';
import type { ReportSection } from '@/lib/reports/report';

interface NumberCell {
  value: number;
  /** The displayed decimals. An entered value has none, and keeps its own precision. */
  decimals?: number;
}

export type Cell = string | NumberCell;

/** A table whose numbers stay numbers, so that the PDF and the spreadsheet come from one source. */
export interface NumericTable extends Omit<TableData, 'rows'> {
  title: string;
  rows: readonly (readonly Cell[])[];
}

export function createNumberCell(value: number, decimals?: number): NumberCell {
  return { value, decimals };
}

function formatCell(cell: Cell): string {
  if (typeof cell === 'string') return cell;
  return cell.decimals === undefined
    ? formatEnteredNumber(cell.value)
    : formatNumber(cell.value, cell.decimals);
}

export function formatNumericTable(table: NumericTable): ReportSection & TableData {
  return { ...table, kind: 'table', rows: table.rows.map((row) => row.map(formatCell)) };
}

function convertCell(cell: Cell): string | number {
  if (typeof cell === 'string') return cell;
  return cell.decimals === undefined ? cell.value : roundToDecimals(cell.value, cell.decimals);
}

/** Returns `tables` one under the other, each with its title and a blank row after it. */
export function convertToSheetRows(tables: readonly NumericTable[]): SpreadsheetSheet['rows'] {
  return tables
    .filter((table) => table.rows.length > 0)
    .flatMap(({ title, columns, rows }) => [
      [title],
      columns.map((column) => column.label),
      ...rows.map((row) => row.map(convertCell)),
      [],
    ]);
}
