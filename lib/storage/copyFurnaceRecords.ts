import { createId } from './createId';
import type { SqlConnection } from './database';
import type { Table } from './records';

const JSON_STRING_PATTERN = /"(?:[^"\\]|\\.)*"/g;

/** Copies the rows of furnace `sourceId` to `targetId`. Each gets a new id, also where another copy refers to it. */
export async function copyFurnaceRecords(
  connection: SqlConnection,
  tables: readonly Table[],
  sourceId: string,
  targetId: string,
): Promise<void> {
  const rowsByTable = await Promise.all(
    tables.map(({ name }) =>
      connection.getAllAsync<{ id: string; data: string }>(
        `SELECT id, data FROM ${name} WHERE furnace_id = ? ORDER BY rowid`,
        [sourceId],
      ),
    ),
  );
  const newIds = new Map(
    rowsByTable
      .flat()
      .map(({ id }) => [JSON.stringify(id), JSON.stringify(id === sourceId ? targetId : createId())]),
  );
  const replaceIds = (json: string): string =>
    json.replace(JSON_STRING_PATTERN, (text) => newIds.get(text) ?? text);
  for (const [index, { name }] of tables.entries()) {
    for (const { id, data } of rowsByTable[index]) {
      await connection.runAsync(`INSERT INTO ${name} (id, furnace_id, data) VALUES (?, ?, ?)`, [
        JSON.parse(replaceIds(JSON.stringify(id))),
        targetId,
        replaceIds(data),
      ]);
    }
  }
}
