import type { Drawing } from '@/lib/charts/drawing';
import type { Tone } from '@/lib/display/tokens';

export const GUIDANCE_NOTE = 'For planning and guidance only. Plant SOPs and safety rules take priority.';

/** A status as the user sees it: a word and a color. */
export interface StatusLabel {
  tone: Tone;
  label: string;
}

/** A formatted result. Screens show it with `FigureRow`, and reports in a `figures` section. */
export interface Figure {
  label: string;
  value: string;
  unit?: string;
  /** A second line, such as the range of a prediction. */
  note?: string;
  status?: StatusLabel;
}

export interface TableColumn {
  label: string;
  /** Numeric columns are aligned right. */
  isNumeric?: boolean;
  /** Relative width. Default 1. */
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

export type ReportSection = { title: string } & (
  | { kind: 'figures'; figures: readonly Figure[] }
  | ({ kind: 'table' } & TableData)
  | { kind: 'chart'; buildDrawing: (width: number) => Drawing }
  | { kind: 'checklist'; items: readonly { text: string; done: boolean }[] }
  | { kind: 'advice'; items: readonly Advice[] }
  | { kind: 'text'; paragraphs: readonly string[] }
);

/** All text is plain; the renderer escapes it. A section without content is omitted. */
export interface Report {
  title: string;
  /** What the report is about, such as the furnace name. */
  subject: string;
  sections: readonly ReportSection[];
}
