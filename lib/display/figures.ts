import type { Tone } from './tokens';
import type { UnitLabel } from './units';

/** A status as the user sees it: a word and a color. */
export interface StatusLabel {
  tone: Tone;
  label: string;
}

/** A formatted result. Screens show it with `FigureRow`, and reports in a `figures` section. */
export interface Figure {
  label: string;
  value: string;
  /** `describeValue` returns it together with `value`. */
  unit?: UnitLabel;
  /** A second line, such as the range of a prediction. */
  note?: string;
  status?: StatusLabel;
}

export interface TableColumn {
  label: string;
  /** Numeric columns are aligned right. */
  isNumeric?: boolean;
  /** The column's relative width. Default 1. */
  weight?: number;
}

/** Formatted rows. Screens show them with `DataTable`, and reports in a `table` section. */
export interface TableData {
  columns: readonly TableColumn[];
  rows: readonly (readonly (string | StatusLabel)[])[];
  /** Whether the last row is a total. */
  hasTotalRow?: boolean;
}

/** A message that says what to do. Screens show it with `Notice`, and reports in an `advice` section. */
export interface Advice {
  tone: Tone;
  text: string;
}

/** The pinned summary of a screen whose calculation failed. */
export const NO_RESULT_FIGURE: Figure = {
  label: 'No result',
  value: 'See the reason above',
  status: { tone: 'red', label: 'No result' },
};
