import { mapInTimeSlices } from '@/lib/backup/timeSlicing';
import type { SqlConnection } from '@/lib/storage/database';
import type { RecordData } from '@/lib/storage/recordCells';
import { listReadableRecords, type Table } from '@/lib/storage/records';
import { getOwnerColumn, readAuthorNames } from '@/lib/storage/syncedRecords';
import { getRecordTitle, listFieldChanges, type FieldChange } from './describeRecord';
import type { MergeJournal, TableJournal } from './MergeJournal';

/** The newest additions of each table that a preview lists. The others are only counted. */
const LISTED_ADDITION_COUNT = 20;

export interface RecordChange {
  id: string;
  kind: 'added' | 'changed' | 'deleted' | 'combined';
  title: string;
  authorName: string | null;
  fields: FieldChange[];
}

export interface TableChanges {
  tableName: string;
  addedCount: number;
  /** The times of the first and the last added record of a log. */
  addedRange: [string, string] | null;
  /** Every changed, deleted and combined record, and the newest added ones. */
  records: RecordChange[];
}

interface ChangeContext {
  connection: SqlConnection;
  furnaceId: string;
  isNewFurnace: boolean;
  /** The names of the furnace's named records, by the key or else the id that other records use. */
  names: Map<string, string>;
}

const ID_FILTER = 'WHERE id IN (SELECT value FROM json_each(?))';

async function readRecordNames(
  connection: SqlConnection,
  tables: readonly Table[],
  furnaceId: string,
): Promise<Map<string, string>> {
  const selections = tables
    .filter(({ isShared, isDuplicated }) => isShared && isDuplicated)
    .map((table) => `SELECT id, data FROM ${table.name} WHERE ${getOwnerColumn(table)} = ?1`);
  const rows = await connection.getAllAsync<{ id: string; name: string }>(
    `SELECT coalesce(data ->> 'key', id) AS id, data ->> 'name' AS name FROM (${selections.join(' UNION ALL ')})
     WHERE iif(json_valid(data), json_type(data, '$.name') = 'text', false)`,
    [furnaceId],
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

async function listData(
  connection: SqlConnection,
  table: Table,
  ids: string[],
  order = '',
): Promise<RecordData[]> {
  const { records } = await listReadableRecords(connection, table, `${ID_FILTER} ${order}`, [
    JSON.stringify(ids),
  ]);
  return records.map((record) => ({ ...record }));
}

async function readAddedRange(
  connection: SqlConnection,
  table: Table,
  ids: string[],
): Promise<[string, string] | null> {
  if (!table.timeColumn || ids.length === 0) return null;
  const [{ first, last }] = await connection.getAllAsync<{ first: string; last: string }>(
    `SELECT min(${table.timeColumn}) AS first, max(${table.timeColumn}) AS last FROM ${table.name} ${ID_FILTER}`,
    [JSON.stringify(ids)],
  );
  return Number.isNaN(Date.parse(first) + Date.parse(last)) ? null : [first, last];
}

async function readTableChanges(
  { connection, furnaceId, isNewFurnace, names }: ChangeContext,
  table: Table,
  { addedIds, previousData, combinedIds }: TableJournal,
): Promise<TableChanges> {
  // The first settings of a furnace replace its defaults, so they read as a change.
  const changedIds = [
    ...previousData.keys(),
    ...(addedIds.has(furnaceId) && !isNewFurnace ? [furnaceId] : []),
  ];
  // The setup of a new furnace is announced as a whole.
  const entryIds = isNewFurnace && table.isDuplicated ? [] : [...addedIds].filter((id) => id !== furnaceId);
  const order = `ORDER BY ${table.timeColumn ?? 'rowid'} DESC LIMIT ${LISTED_ADDITION_COUNT}`;
  const addedData = await listData(connection, table, entryIds, order);
  const authorNames = await readAuthorNames(
    connection,
    table,
    addedData.map(({ id }) => String(id)),
  );
  const describeChange = (
    id: string,
    kind: RecordChange['kind'],
    before: RecordData | null,
    after: RecordData | null,
  ): RecordChange => ({
    id: `${table.name}/${id}`,
    kind,
    title: getRecordTitle(table, after ?? before ?? {}),
    authorName: authorNames[id] ?? null,
    fields: listFieldChanges(table, before, after, names),
  });

  const revisedIds = [...new Set([...changedIds, ...(isNewFurnace ? [] : combinedIds)])].filter(
    (id) => id === furnaceId || !addedIds.has(id),
  );
  const currentData = new Map((await listData(connection, table, revisedIds)).map((data) => [data.id, data]));
  const revisions = await mapInTimeSlices(revisedIds, (id) => {
    const after = currentData.get(id) ?? null;
    const stored = { ...(previousData.get(id) ?? (id === furnaceId ? {} : after)), id, furnaceId };
    const before = { ...(table.schema.safeParse(stored).data ?? stored) };
    return describeChange(
      id,
      after ? (combinedIds.has(id) ? 'combined' : 'changed') : 'deleted',
      before,
      after,
    );
  });
  return {
    tableName: table.name,
    addedCount: entryIds.length,
    addedRange: await readAddedRange(connection, table, entryIds),
    records: [
      ...addedData.map((data) => describeChange(String(data.id), 'added', null, data)),
      ...revisions.filter(({ kind, fields }) => kind !== 'changed' || fields.length > 0),
    ],
  };
}

/** Returns what the merge of `journal` did to each table, in the user's words. Call it in the merge's transaction. */
export async function readRecordChanges(
  connection: SqlConnection,
  tables: readonly Table[],
  furnaceId: string,
  { journal, isNewFurnace }: { journal: MergeJournal; isNewFurnace: boolean },
): Promise<TableChanges[]> {
  const context = {
    connection,
    furnaceId,
    isNewFurnace,
    names: await readRecordNames(connection, tables, furnaceId),
  };
  const changes: TableChanges[] = [];
  for (const [table, tableJournal] of journal.journalsByTable)
    changes.push(await readTableChanges(context, table, tableJournal));
  return changes.filter(({ records }) => records.length > 0);
}
