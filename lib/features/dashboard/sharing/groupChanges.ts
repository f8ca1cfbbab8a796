import { parseISO } from 'date-fns';
import { sumBy } from '@/lib/core/arithmetic';
import { formatDate, formatDayTime, formatTime } from '@/lib/display/formatDate';
import { formatCount } from '@/lib/display/formatNumber';
import type { RecordChange, TableChanges } from './readRecordChanges';
import { formatRecordCount, getTableTitle } from './tableNames';

/** A heading names this many kinds of record, and counts the rest. */
const NAMED_KIND_COUNT = 3;
const MAX_SUMMARY_VALUE_LENGTH = 30;

/** One row of "What changes". */
export interface ChangeGroup {
  kind: RecordChange['kind'];
  title: string;
  subtitle: string;
  records: RecordChange[];
  /** The records that are counted in `title` but not listed in `records`. */
  unlistedCount: number;
}

function listRecordsOfKind(changes: readonly TableChanges[], kind: RecordChange['kind']): RecordChange[] {
  return changes.flatMap(({ records }) => records.filter((record) => record.kind === kind));
}

/** Returns a text such as "4 casts, 3 analyses, 1 delay and 2 more". */
function summarizeCounts(
  changes: readonly TableChanges[],
  getCount: (change: TableChanges) => number,
): string {
  const sorted = changes.filter(getCount).sort((first, second) => getCount(second) - getCount(first));
  const named = sorted
    .slice(0, NAMED_KIND_COUNT)
    .map((change) => formatRecordCount(change.tableName, getCount(change)));
  const restCount = sumBy(sorted.slice(NAMED_KIND_COUNT), getCount);
  return named.join(', ') + (restCount > 0 ? ` and ${formatCount(restCount, 'other')}` : '');
}

function describeAddedRange(changes: readonly TableChanges[]): string {
  const times = changes.flatMap(({ addedRange }) => addedRange ?? []).sort();
  const clockTimes = times.filter((time) => time.includes('T'));
  const [first, last] = [0, -1].map((index) => (clockTimes.length > 0 ? clockTimes : times).at(index));
  if (!first || !last) return 'Added to this phone';
  const [firstDate, lastDate] = [first, last].map((time) => formatDate(parseISO(time)));
  if (firstDate !== lastDate) return `${firstDate} to ${lastDate}`;
  if (clockTimes.length === 0) return firstDate;
  return first === last ? formatDayTime(first) : `${formatDayTime(first)} to ${formatTime(last)}`;
}

function shortenText(text: string | null): string {
  const characters = [...(text ?? '').replace(/\s*\n\s*/g, ' ')];
  return (
    characters.slice(0, MAX_SUMMARY_VALUE_LENGTH).join('') +
    (characters.length > MAX_SUMMARY_VALUE_LENGTH ? '…' : '')
  );
}

function groupAdditions(changes: readonly TableChanges[]): ChangeGroup[] {
  const records = listRecordsOfKind(changes, 'added');
  if (records.length === 0) return [];
  const title = summarizeCounts(changes, ({ addedCount }) => addedCount);
  const unlistedCount = sumBy(changes, ({ addedCount }) => addedCount) - records.length;
  return [{ kind: 'added', title, subtitle: describeAddedRange(changes), records, unlistedCount }];
}

function groupEdits(changes: readonly TableChanges[]): ChangeGroup[] {
  return [...new Set(changes.map(({ tableName }) => getTableTitle(tableName)))].flatMap((title) => {
    const records = listRecordsOfKind(
      changes.filter(({ tableName }) => getTableTitle(tableName) === title),
      'changed',
    );
    if (records.length === 0) return [];
    const { label, oldText, newText } = records[0].fields[0];
    const subject = records[0].title === title ? label : `${records[0].title} · ${label}`;
    const restCount = sumBy(records, ({ fields }) => fields.length) - 1;
    const rest = restCount > 0 ? `, and ${formatCount(restCount, 'other value')}` : '';
    const subtitle = `${subject}: ${shortenText(oldText)}\u00A0→\u00A0${shortenText(newText)}${rest}`;
    return { kind: 'changed', title, subtitle, records, unlistedCount: 0 };
  });
}

function groupDeletions(changes: readonly TableChanges[]): ChangeGroup[] {
  const records = listRecordsOfKind(changes, 'deleted');
  if (records.length === 0) return [];
  const title = `${summarizeCounts(changes, (change) => listRecordsOfKind([change], 'deleted').length)} deleted`;
  const rest = records.length > 1 ? `, and ${formatCount(records.length - 1, 'other')}` : '';
  return [{ kind: 'deleted', title, subtitle: records[0].title + rest, records, unlistedCount: 0 }];
}

function groupCombinations(changes: readonly TableChanges[]): ChangeGroup[] {
  const records = listRecordsOfKind(changes, 'combined');
  if (records.length === 0) return [];
  const [title, subtitle] =
    records.length === 1
      ? [`${records[0].title} is on both phones`, 'It counts once, with the values of both.']
      : [
          `${summarizeCounts(changes, (change) => listRecordsOfKind([change], 'combined').length)} are on both phones`,
          'Each counts once, with the values of both.',
        ];
  return [{ kind: 'combined', title, subtitle, records, unlistedCount: 0 }];
}

/** Returns the rows of "What changes": the additions, the edits of each tool, the duplicates and the deletions. */
export function groupChanges(changes: readonly TableChanges[]): ChangeGroup[] {
  return [
    ...groupAdditions(changes),
    ...groupEdits(changes),
    ...groupCombinations(changes),
    ...groupDeletions(changes),
  ];
}

/** Returns a headline such as "23 new entries, 2 changes". */
export function summarizeGroups(groups: readonly ChangeGroup[]): string {
  const countRecords = (...kinds: ChangeGroup['kind'][]): number =>
    sumBy(groups, ({ kind, records, unlistedCount }) =>
      kinds.includes(kind) ? records.length + unlistedCount : 0,
    );
  const counts: [number, string, string?][] = [
    [countRecords('added'), 'new entry', 'new entries'],
    [countRecords('changed', 'combined'), 'change'],
    [countRecords('deleted'), 'deletion'],
  ];
  const parts = counts.filter(([count]) => count > 0).map((count) => formatCount(...count));
  return parts.join(', ') || 'Nothing new';
}
