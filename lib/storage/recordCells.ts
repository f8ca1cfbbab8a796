import { GROUPS_BY_SHARED_TABLE } from '@/lib/storage/migrations/002-schema';

/** The JSON of a row: a record without its id and its foreign keys. */
export type RecordData = Record<string, unknown>;

/** A record of a shared table, with the version of each of its cells. */
export interface SyncedRecord {
  id: string;
  /** The version of each non-blank cell that has no entry in `versions`. A blank one has version 0. */
  version: number;
  /** The versions by cell path. A path without a value in `data` is a removed key. */
  versions: Record<string, number>;
  /** True for a deleted record, or the id of the record that it was combined with. */
  deletion: boolean | string;
  author: [installationId: string, name: string | null] | null;
  data: RecordData;
}

/** The unit of a merge: a field, or one key of a group. */
interface Cell {
  version: number;
  /** The cell's value, or undefined for a removed key. */
  value: unknown;
}

const DELETION_PATH = '#deletion';
const AUTHOR_PATH = '#author';

export function isRecordData(value: unknown): value is RecordData {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the object fields of `tableName` that merge key by key. */
export function listGroups(tableName: string): readonly string[] {
  return GROUPS_BY_SHARED_TABLE[tableName];
}

/** A blank value was never filled in, so it loses to any entry. The sync triggers apply the same rule. */
export function isBlank(value: unknown): boolean {
  if (typeof value === 'object' && value !== null) return Object.keys(value).length === 0;
  return value === undefined || value === null || value === '' || value === false;
}

function getDefaultVersion(path: string, value: unknown, recordVersion: number): number {
  return path !== DELETION_PATH && isBlank(value) ? 0 : recordVersion;
}

function getDeletionVersion({ version, versions }: SyncedRecord): number {
  return versions[DELETION_PATH] ?? version;
}

function splitCells(record: SyncedRecord, groups: readonly string[]): Map<string, Cell> {
  const cells = new Map<string, Cell>();
  const versions = new Map(Object.entries(record.versions));
  function addCell(path: string, value: unknown): void {
    cells.set(path, { value, version: versions.get(path) ?? getDefaultVersion(path, value, record.version) });
  }
  for (const [field, value] of Object.entries(record.data)) {
    const isGroup = groups.includes(field) && isRecordData(value);
    addCell(field, isGroup ? {} : value);
    if (isGroup) for (const [key, member] of Object.entries(value)) addCell(`${field}.${key}`, member);
  }
  addCell(DELETION_PATH, record.deletion);
  addCell(AUTHOR_PATH, record.author);
  for (const path of versions.keys()) if (!cells.has(path)) addCell(path, undefined);
  return cells;
}

/** The inverse of `splitCells`. */
function joinCells(
  id: string,
  version: number,
  cells: Map<string, Cell>,
  groups: readonly string[],
): SyncedRecord {
  const entries = [...cells].filter(([path, { value }]) => value !== undefined && !path.startsWith('#'));
  const findGroup = (path: string): string | undefined =>
    groups.find((group) => path.startsWith(`${group}.`));
  const joinGroup = (group: string): RecordData =>
    Object.fromEntries(
      entries
        .filter(([path]) => findGroup(path) === group)
        .map(([path, { value }]) => [path.slice(group.length + 1), value]),
    );
  const fields = entries
    .filter(([path]) => !findGroup(path))
    .map(([field, { value }]) => [
      field,
      groups.includes(field) && isRecordData(value) ? joinGroup(field) : value,
    ]);
  const versions = [...cells]
    .filter(([path, cell]) => cell.version !== getDefaultVersion(path, cell.value, version))
    .map(([path, cell]) => [path, cell.version]);
  return {
    id,
    version,
    versions: Object.fromEntries(versions),
    deletion: cells.get(DELETION_PATH)?.value as SyncedRecord['deletion'],
    author: cells.get(AUTHOR_PATH)?.value as SyncedRecord['author'],
    data: Object.fromEntries(fields),
  };
}

/** Orders cells by version, and then by their JSON, so that every phone picks the same one. */
function isGreaterCell(cell: Cell, other: Cell | undefined): boolean {
  if (!other || cell.version !== other.version) return cell.version > (other?.version ?? -1);
  return (
    cell.value !== other.value && (JSON.stringify(cell.value) ?? '') > (JSON.stringify(other.value) ?? '')
  );
}

function takeGreaterCells(
  tableName: string,
  target: SyncedRecord,
  source: SyncedRecord,
  isPathTaken: (path: string) => boolean,
): SyncedRecord {
  const groups = listGroups(tableName);
  const cells = splitCells(target, groups);
  const greaterCells = [...splitCells(source, groups)].filter(
    ([path, cell]) => isPathTaken(path) && isGreaterCell(cell, cells.get(path)),
  );
  if (greaterCells.length === 0) return target;
  const version = Math.min(target.version, source.version);
  return joinCells(target.id, version, new Map([...cells, ...greaterCells]), groups);
}

/** Returns `record` as it leaves the phone. A deleted record keeps only its deletion. */
export function dropDeletedData(record: SyncedRecord): SyncedRecord {
  if (!record.deletion) return record;
  return { ...record, version: getDeletionVersion(record), versions: {}, author: null, data: {} };
}

/**
 * Returns the greater of each cell of two copies of a record, or `local` itself when `incoming` has no
 * greater cell. Taking a maximum is commutative, associative and idempotent.
 */
export function mergeRecords(tableName: string, local: SyncedRecord, incoming: SyncedRecord): SyncedRecord {
  const merged = takeGreaterCells(tableName, local, incoming, () => true);
  // Two phones can each create the record of one day. Values that were deleted here stay out of the other's.
  const isRecreated = local.deletion && !merged.deletion && local.author?.[0] !== incoming.author?.[0];
  return isRecreated ? incoming : merged;
}

/** Returns `survivor` with the greater data cells of `duplicate`, or `survivor` itself when there is none. */
export function absorbDuplicate(
  tableName: string,
  survivor: SyncedRecord,
  duplicate: SyncedRecord,
): SyncedRecord {
  return takeGreaterCells(tableName, survivor, duplicate, (path) => !path.startsWith('#'));
}

/** Returns `duplicate` deleted in favor of the record `survivorId`. It reads no clock, so every phone agrees. */
export function markCombined(duplicate: SyncedRecord, survivorId: string): SyncedRecord {
  const versions = { ...duplicate.versions, [DELETION_PATH]: getDeletionVersion(duplicate) + 1 };
  return { ...duplicate, deletion: survivorId, versions };
}
