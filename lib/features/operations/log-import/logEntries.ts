import type { ShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { SampleKey } from '@/lib/storage/tables/operations/castSamples';
import type { DayValueKey } from '@/lib/storage/tables/operations/dayRecords';

/** What reading a log needs to know besides the file. */
export interface LogContext {
  furnace: Furnace;
  calendar: ShiftCalendar;
  nowMs: number;
}

export interface CastTimes {
  tapholeNo: number;
  openedMs: number;
  slagStartedMs: number | null;
  closedMs: number;
  isDry: boolean;
}

/** What one row says about a cast: any of its times, a weight and an analysis. */
export interface CastEntry {
  /** The close of the cast, or else the time of the row. */
  atMs: number;
  isUntimed: boolean;
  castNo: string | null;
  tapholeNo: number | null;
  /** The cast's times. Only a cast with them feeds the hearth balance. */
  times: CastTimes | null;
  ironT: number | null;
  slagT: number | null;
  values: Partial<Record<SampleKey, number>>;
}

export interface DayEntry {
  day: string;
  values: Partial<Record<DayValueKey, number>>;
}

export interface LogEntries {
  casts: CastEntry[];
  days: DayEntry[];
}

/** Something that applies to several rows of the file. */
export interface RowFinding {
  text: string;
  count: number;
  firstRowNumber: number;
  /** What the first such row holds. */
  example?: string;
}

/** Collects findings by their text, so that 10,000 rows with one fault make one message. */
export class RowFindings {
  private readonly findingsByText = new Map<string, RowFinding>();

  add(text: string, rowNumber: number, example?: string): void {
    const finding = this.findingsByText.get(text) ?? { text, count: 0, firstRowNumber: rowNumber, example };
    finding.count += 1;
    this.findingsByText.set(text, finding);
  }

  list(): RowFinding[] {
    return [...this.findingsByText.values()];
  }
}
