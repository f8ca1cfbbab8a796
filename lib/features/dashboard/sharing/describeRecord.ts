import { parseISO } from 'date-fns';
import { z } from 'zod';
import { convertProse } from '@/lib/display/convertProse';
import { formatDay, formatDayTime } from '@/lib/display/formatDate';
import { formatEnteredQuantity } from '@/lib/display/formatNumber';
import { CAUSE_LABELS, DELAY_KIND_LABELS } from '@/lib/features/operations/delays/delays';
import { formatMonth, formatProductionDay } from '@/lib/features/operations/shifts/productionDays';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { isBlank, type RecordData } from '@/lib/storage/recordCells';
import type { Table } from '@/lib/storage/records';
import {
  CHANNELS_BY_TABLE,
  deriveField,
  findDeclaredField,
  formatKey,
  type FieldDefinition,
} from './fieldDefinitions';
import { capitalizeText, getRecordNoun, getTableTitle } from './tableNames';

/** One value of a record. `oldText` is null where the record is added, and `newText` where it is deleted. */
export interface FieldChange {
  label: string;
  oldText: string | null;
  newText: string | null;
}

type Path = (string | number)[];

const EMPTY_TEXT = 'empty';
/** Links and bookkeeping, which the user never typed or saw. */
const HIDDEN_KEY_PATTERN =
  /^(id|.*Ids?|createdAt|updatedAt|enteredAt|castKey|supersededBy|hearth|historyIndex|key|isSample|isExercise|descent|wetTphPerRate)$/;
/** Fields that only hold others, and add nothing to their labels. */
const CONTAINER_KEYS = [
  'inputs',
  'values',
  'options',
  'bands',
  'readings',
  'fluxTargets',
  'planSnapshot',
  'limits',
];
const ID_PATTERN = /^[\da-f]{8}-/;
/** Fields whose values are codes, such as "bright" or "blowIn". */
const CODE_KEYS = [
  'kind',
  'type',
  'cause',
  'state',
  'status',
  'purpose',
  'material',
  'observations',
  'topType',
  'lostSystems',
  'quantity',
  'zone',
  'cooler',
  'fuel',
  'replacementMethod',
  'signs',
];

const CODE_LABELS = new Map(Object.entries({ ...CAUSE_LABELS, ...DELAY_KIND_LABELS }));

function isContainer(value: unknown): value is RecordData {
  return typeof value === 'object' && value !== null;
}

function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function formatFieldValue(value: unknown, key: string, definition: FieldDefinition): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (isBlank(value)) return EMPTY_TEXT;
  if (typeof value === 'number')
    return key.endsWith('Minute') ? formatMinuteOfDay(value) : formatEnteredQuantity(value, definition);
  if (timestampSchema.safeParse(value).success) return formatDayTime(String(value));
  if (z.iso.date().safeParse(value).success) return formatProductionDay(String(value));
  if (key === 'month') return formatMonth(String(value));
  return CODE_KEYS.includes(key)
    ? (CODE_LABELS.get(String(value)) ?? formatKey(String(value)))
    : String(value);
}

/** Returns the label part of one step of a path. A list counts from 1, and so do the steps of an incident. */
function formatPathStep(
  step: string | number,
  parent: string | number | undefined,
  names: Map<string, string>,
): string {
  if (typeof step === 'number' || parent === 'doneAtByStep') return String(Number(step) + 1);
  if (CONTAINER_KEYS.includes(step)) return '';
  return names.get(step) ?? (ID_PATTERN.test(step) ? '' : formatKey(step));
}

function describeLeaf(
  table: Table,
  storedPath: Path,
  names: Map<string, string>,
): FieldDefinition & { key: string } {
  const channel =
    /readings$/i.test(String(storedPath[0])) && CHANNELS_BY_TABLE[table.name]?.[Number(storedPath[2])];
  const path = channel ? [...storedPath.slice(0, 2), channel] : storedPath;
  const isKey = (step: string | number): boolean => /^[a-z]\w*$/i.test(String(step));
  const keyIndex = Math.max(0, path.map(isKey).lastIndexOf(true));
  const key = String(path[keyIndex]);
  const definition = findDeclaredField(table.name, String(path[0]), key) ?? deriveField(key);
  const parts = path.map((step, index) =>
    index === keyIndex && !CONTAINER_KEYS.includes(key)
      ? definition.label
      : formatPathStep(step, path[index - 1], names),
  );
  const label = parts
    .filter((part) => part && !definition.label.startsWith(`${part} `))
    .join(', ')
    .replace(/, (?=\d+(,|$))/g, ' ');
  return { ...definition, key, label: convertProse(capitalizeText(label) || definition.label) };
}

/** Yields the path and both values of each visible leaf that differs. */
function* diffValues(before: unknown, after: unknown, path: Path): Generator<[Path, unknown, unknown]> {
  if (!isContainer(before) && !isContainer(after)) {
    if (before !== after && !(isBlank(before) && isBlank(after))) yield [path, before, after];
    return;
  }
  const [oldMembers, newMembers] = [before, after].map(
    (value) => new Map(isContainer(value) ? Object.entries(value) : []),
  );
  const isList = Array.isArray(before) || Array.isArray(after);
  for (const key of new Set([...oldMembers.keys(), ...newMembers.keys()]))
    if (!HIDDEN_KEY_PATTERN.test(key))
      yield* diffValues(oldMembers.get(key), newMembers.get(key), [...path, isList ? Number(key) : key]);
}

/**
 * Returns the values that differ between two states of a record, in the user's words and units. A null state is a
 * record that does not exist. `names` holds the names of the furnace's records by id and key.
 */
export function listFieldChanges(
  table: Table,
  before: RecordData | null,
  after: RecordData | null,
  names: Map<string, string>,
): FieldChange[] {
  // The title of an added or deleted record holds its time.
  const differences = [...diffValues(before, after, [])].filter(
    ([path]) => (before && after) || path[0] !== 'at',
  );
  return differences.map(([path, oldValue, newValue]) => {
    const { key, ...definition } = describeLeaf(table, path, names);
    return {
      label: definition.label,
      oldText: before && formatFieldValue(oldValue, key, definition),
      newText: after && formatFieldValue(newValue, key, definition),
    };
  });
}

/** Returns the time by which the log `table` sorts `data`: an ISO time or a date. Null for any other table. */
function findRecordTime({ timeColumn = 'at' }: Table, data: RecordData): string | null {
  const time = data[timeColumn.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase())];
  return typeof time === 'string' && !Number.isNaN(Date.parse(time)) ? time : null;
}

/** Returns what the user calls one record, such as "Dolomite", "Cast 1839" or "Delay of 12 Oct 03:20". */
export function getRecordTitle(table: Table, data: RecordData): string {
  if (data.id === data.furnaceId || !data.furnaceId) return getTableTitle(table.name);
  const name = data.name ?? data.title;
  if (typeof name === 'string' && name !== '') return name;
  const noun = getRecordNoun(table.name);
  if (data.castNo)
    return table.name === 'casts' ? `${noun} ${data.castNo}` : `${noun} of cast ${data.castNo}`;
  const time = findRecordTime(table, data);
  if (!time) return typeof data.month === 'string' ? `${noun} of ${formatMonth(data.month)}` : noun;
  return `${noun} of ${time.includes('T') ? formatDayTime(time) : formatDay(parseISO(time))}`;
}
