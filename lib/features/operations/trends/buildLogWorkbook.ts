import { roundToDecimals } from '@/lib/core/arithmetic';
import { toIsoString } from '@/lib/display/clockTime';
import { convertProse } from '@/lib/display/convertProse';
import { formatHeading } from '@/lib/display/formatNumber';
import { convertToWallTime } from '@/lib/display/timeZone';
import { convertToDisplayUnit, getDisplayDecimals } from '@/lib/display/units';
import type { Unit } from '@/lib/display/unitTable';
import { getDelayClass } from '@/lib/engine/operations/delays/delayCauses';
import { getLostHours, summarizeDelays } from '@/lib/engine/operations/delays/summarizeDelays';
import { SAMPLE_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import {
  describeSpecification,
  getSpecificationAt,
  listOffSpecificationKeys,
} from '@/lib/features/operations/analyses/specification';
import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
import { DAY_METHOD_NOTES } from '@/lib/features/operations/days/dayMethod';
import { DELAY_INPUTS } from '@/lib/features/operations/delays/delayInputs';
import { CAUSE_LABELS, DELAY_KIND_LABELS, toDelayInterval } from '@/lib/features/operations/delays/delays';
import type { SpreadsheetSheet } from '@/lib/import/writeSpreadsheet';
import { SAMPLE_KEYS } from '@/lib/storage/tables/operations/castSamples';
import type { LogDay, LogPeriod } from './logDays';
import { calculateLogFigure, getLogFigure, listFilledFigures, listRecordedFigures } from './logFigures';

type Cell = string | number | null;

/** Returns `value` as a number in the user's unit, rounded as the screens show it. */
function toCell(
  value: number | null | undefined,
  { decimals, unit }: { decimals: number; unit: Unit },
): Cell {
  return value === null || value === undefined
    ? null
    : roundToDecimals(convertToDisplayUnit(value, unit), getDisplayDecimals(decimals, unit));
}

/** Returns the furnace's clock as "2027-01-12 13:20", which sorts as text. */
function formatCellTime(atMs: number, { furnace }: LogPeriod): string {
  return toIsoString(convertToWallTime(atMs, furnace.timeZone)).slice(0, 16).replace('T', ' ');
}

function buildDaySheet(period: LogPeriod): SpreadsheetSheet {
  const keys = listRecordedFigures(period);
  const toCells = (days: readonly LogDay[]): Cell[] =>
    keys.map((key) => toCell(calculateLogFigure(key, period, days), getLogFigure(key)));
  const describeSources = (day: LogDay): string =>
    listFilledFigures(keys, day)
      .map(({ labels, source }) => `${labels}: from ${source}`)
      .join('; ');
  return {
    name: 'Days',
    rows: [
      [
        'Day',
        ...keys.map((key) => formatHeading(getLogFigure(key).label, getLogFigure(key).unit)),
        'Filled in',
        'Note',
      ],
      ...period.days.map((day) => [
        day.day,
        ...toCells([day]),
        describeSources(day) || null,
        day.record?.note || null,
      ]),
      ['Whole period', ...toCells(period.days)],
    ],
  };
}

function buildCastSheet(period: LogPeriod): SpreadsheetSheet {
  const rows = period.days.flatMap(({ day, casts }) =>
    casts.map((cast) => [
      day,
      cast.castNo,
      cast.isUntimed ? null : formatCellTime(cast.atMs, period),
      toCell(cast.ironT, CAST_INPUTS.ironT),
      cast.sampleIds.length,
      ...SAMPLE_KEYS.map((key) => toCell(cast.values[key], SAMPLE_INPUTS[key])),
      listOffSpecificationKeys(cast.values, getSpecificationAt(period.specification, cast.atMs))
        .map((key) => SAMPLE_INPUTS[key].label)
        .join(', ') || null,
    ]),
  );
  const valueHeadings = SAMPLE_KEYS.map((key) =>
    formatHeading(SAMPLE_INPUTS[key].label, SAMPLE_INPUTS[key].unit),
  );
  return {
    name: 'Casts',
    rows: [
      ['Day', 'Cast', 'Time', formatHeading('Iron', 't'), 'Samples', ...valueHeadings, 'Outside limits'],
      ...rows,
    ],
  };
}

/** A delay over a day's boundary has a row in each day, so that the rows add up to the days. */
function buildDelaySheet(period: LogPeriod): SpreadsheetSheet {
  const rows = period.days.flatMap((day) =>
    day.delays.map((delay) => [
      day.day,
      formatCellTime(Date.parse(delay.startedAt), period),
      delay.endedAt && formatCellTime(Date.parse(delay.endedAt), period),
      CAUSE_LABELS[delay.cause],
      getDelayClass(delay.cause),
      DELAY_KIND_LABELS[delay.kind],
      toCell(delay.kind === 'reduced' ? delay.flowNm3min : null, DELAY_INPUTS.flowNm3min),
      roundToDecimals(getLostHours(summarizeDelays([toDelayInterval(delay, period.nowMs)], day)), 2),
      delay.note || null,
    ]),
  );
  const headings = [
    'Day',
    'Start',
    'End',
    'Cause',
    'Class',
    'Kind',
    formatHeading('Blast', 'Nm³/min'),
    'Lost in the day, h',
    'Note',
  ];
  return { name: 'Delays', rows: [headings, ...rows] };
}

/** Returns the days, casts and delays of `period` as sheets. An empty cell is a missing value. */
export function buildLogWorkbook(period: LogPeriod): SpreadsheetSheet[] {
  const { furnace, range, specification } = period;
  const notes: Cell[][] = [
    ['Furnace', furnace.name],
    ['Days', `${range.firstDay} to ${range.lastDay}`],
    ['Clock', furnace.timeZone],
    ['Specification', describeSpecification(specification.current)],
    ...DAY_METHOD_NOTES.map(({ title, text }) => [title, convertProse(text)]),
  ];
  return [
    buildDaySheet(period),
    buildCastSheet(period),
    buildDelaySheet(period),
    { name: 'Definitions', rows: notes },
  ];
}
