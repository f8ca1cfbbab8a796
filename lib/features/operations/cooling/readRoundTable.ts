import { getKeys } from '@/lib/core/records';
import type { Advice } from '@/lib/display/figures';
import { formatCount } from '@/lib/display/formatNumber';
import { getCellText, type CellRow } from '@/lib/import/cells';
import { isAnswered, type Question } from '@/lib/import/columnMapping';
import type { RoundTable } from './detectRoundTables';
import { listRoundSeries, type RoundSeries } from './listRoundSeries';
import { readRoundTimes, type RowTime, type TimeOptions } from './readRoundTimes';
import type { RoundImportSchema } from './roundImportSchema';
import { abridgeNames } from './roundStatus';
import { readRoundColumn } from './roundUnits';

/** The values of one item at one time, in the order of the schema's channels. */
export interface RoundSample extends RowTime {
  values: (number | null)[];
}

export interface RoundTableReading {
  /** The samples by item key, oldest first. */
  samples: Map<string, RoundSample[]>;
  questions: Question[];
  isDated: boolean;
  needsTime: boolean;
  /** What was left out or assumed. A red one prevents the import. */
  advice: Advice[];
  unmatched: Pick<RoundSeries, 'name' | 'hasChannel'>[];
}

function formatRow(row: CellRow): string {
  return `“${row.slice(0, 4).map(getCellText).filter(Boolean).join(', ').slice(0, 60)}”`;
}

/** Returns the error for a sensor that the table gives twice with nothing to tell the two apart, or null. */
function findDuplicate(
  series: readonly RoundSeries[],
  isDated: boolean,
  { items, definitions }: RoundImportSchema,
): string | null {
  const targetIds = new Set<string>();
  for (const { targets, rowIndexes } of series) {
    for (const { itemKey, channel } of targets) {
      const describeSubject = (): string =>
        `${items.find(({ key }) => key === itemKey)?.name}: ${definitions[channel].label.toLowerCase()}`;
      if (targetIds.has(`${itemKey} ${channel}`))
        return `${describeSubject()} is in the table twice. Remove one, and import it again.`;
      if (!isDated && rowIndexes.length > 1)
        return `${describeSubject()} has several rows and no dates. Add a date column, or keep one row.`;
      targetIds.add(`${itemKey} ${channel}`);
    }
  }
  return null;
}

/** Reads every matched value of `table`. A value that cannot be read counts as not read, and is reported. */
export function readRoundTable(
  table: RoundTable,
  schema: RoundImportSchema,
  options: TimeOptions,
): RoundTableReading {
  const {
    times,
    columnIndexes,
    isDated,
    needsTime,
    questions: timeQuestions,
  } = readRoundTimes(table, options);
  const { series, ignoredHeadings } = listRoundSeries(table, columnIndexes, schema);
  const channels = getKeys(schema.definitions);
  const questions = new Map(timeQuestions.map((question) => [question.id, question]));
  const samplesByItem = new Map<string, Map<number, RoundSample>>();
  const invalidMessages: string[] = [];
  const assumedUnits = new Set<string>();

  for (const { name, targets, columnIndex, unit, rowIndexes } of series) {
    const cells = rowIndexes.map((rowIndex) => table.rows[rowIndex][columnIndex] ?? '');
    for (const { itemKey, channel } of targets) {
      const column = readRoundColumn(
        { id: channel, label: table.headings[columnIndex], unit, cells },
        schema.definitions[channel],
        options.answers,
      );
      for (const question of column.questions)
        if (!questions.has(question.id)) questions.set(question.id, question);
      if (column.assumedUnit) assumedUnits.add(column.assumedUnit);
      const samples = samplesByItem.get(itemKey) ?? new Map<number, RoundSample>();
      const channelIndex = channels.indexOf(channel);
      const repeatCounts = new Map<number, number>();
      samplesByItem.set(itemKey, samples);
      for (let index = 0; index < column.readings.length; index += 1) {
        const reading = column.readings[index];
        const time = times[rowIndexes[index]];
        if (!time) continue;
        // Rows of one minute stay apart, in the table's order.
        const repeatCount = repeatCounts.get(time.atMs) ?? 0;
        repeatCounts.set(time.atMs, repeatCount + 1);
        if (reading.kind === 'invalid') invalidMessages.push(`${name}: ${reading.message}`);
        if (reading.kind !== 'value' || reading.value === null) continue;
        const sample = samples.get(time.atMs + repeatCount) ?? { atMs: time.atMs, day: time.day, values: [] };
        sample.values[channelIndex] = reading.value;
        samples.set(time.atMs + repeatCount, sample);
      }
    }
  }

  const isTimed = isDated && timeQuestions.every((question) => isAnswered(question, options.answers));
  const untimedRows = isTimed ? table.rows.filter((_, index) => !times[index]) : [];
  const duplicate = findDuplicate(series, isDated, schema);
  const { unevenRows } = table;
  const advice: (Advice | false)[] = [
    duplicate !== null && { tone: 'red', text: duplicate },
    invalidMessages.length > 0 && {
      tone: 'amber',
      text: `${formatCount(invalidMessages.length, 'value')} left out, as not read. ${invalidMessages[0]}`,
    },
    untimedRows.length > 0 && {
      tone: 'amber',
      text: `${formatCount(untimedRows.length, 'row')} left out, with a date or time that is unreadable or in the future: ${formatRow(untimedRows[0])}.`,
    },
    unevenRows.length > 0 && {
      tone: 'amber',
      text: `${formatCount(unevenRows.length, 'row')} left out, with more or fewer cells than the headings: ${formatRow(unevenRows[0])}.`,
    },
    series.some(({ name }) => name === '') && {
      tone: 'amber',
      text: `Values without a heading or the name of a ${schema.itemLabel} are left out.`,
    },
    ignoredHeadings.length > 0 && {
      tone: 'neutral',
      text: `Columns that are not used: ${abridgeNames(ignoredHeadings)}.`,
    },
    assumedUnits.size > 0 && {
      tone: 'neutral',
      text: `Values without a unit are read in ${[...assumedUnits].join(' and ')}.`,
    },
  ];
  const sortSamples = (samples: Map<number, RoundSample>): RoundSample[] =>
    [...samples].sort(([first], [second]) => first - second).map(([, sample]) => sample);
  return {
    samples: new Map(
      [...samplesByItem].flatMap(([key, samples]) => (samples.size > 0 ? [[key, sortSamples(samples)]] : [])),
    ),
    questions: [...questions.values()],
    isDated,
    needsTime,
    advice: advice.filter((item) => item !== false),
    unmatched: [
      ...new Map(
        series
          .filter(({ name, targets }) => name !== '' && targets.length === 0)
          .map(({ name, hasChannel }) => [name, { name, hasChannel }]),
      ).values(),
    ],
  };
}
