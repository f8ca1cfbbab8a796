import type { SqlConnection } from '@/lib/storage/database';

export const CELLS_TABLE_NAME = 'sync_cells';
const BATCH_CELL_COUNT = 4000;

/** Returns `sync_cells` as JSON arrays of `[furnace id, table, record id, sequence, { path: [version, value] }]`. */
export async function listCellBatches(connection: SqlConnection): Promise<string[]> {
  const batches: string[] = [];
  let lastKey = ['', '', '', ''];
  while (true) {
    const [page] = await connection.getAllAsync<{ rowsJson: string; lastKeyJson: string | null }>(
      `WITH page AS (
         SELECT * FROM sync_cells WHERE (furnace_id, table_name, record_id, path) > (?, ?, ?, ?)
         ORDER BY furnace_id, table_name, record_id, path LIMIT ?)
       SELECT json_group_array(json(record)) AS rowsJson, (
         SELECT json_array(furnace_id, table_name, record_id, path) FROM page
         ORDER BY furnace_id DESC, table_name DESC, record_id DESC, path DESC LIMIT 1) AS lastKeyJson
       FROM (SELECT json_array(furnace_id, table_name, record_id, max(sequence),
               json_group_object(path, json_array(version, value))) AS record
             FROM page GROUP BY furnace_id, table_name, record_id)`,
      [...lastKey, BATCH_CELL_COUNT],
    );
    if (page.lastKeyJson === null) return batches;
    batches.push(page.rowsJson);
    lastKey = JSON.parse(page.lastKeyJson);
  }
}

/** The inverse of one batch of `listCellBatches`. */
export async function insertCellBatch(connection: SqlConnection, rowsJson: string): Promise<void> {
  await connection.runAsync(
    `INSERT INTO sync_cells
     SELECT record.value ->> 0, record.value ->> 1, record.value ->> 2, cell.key, cell.value ->> 1,
       cell.value ->> 0, record.value ->> 3
     FROM json_each(?) AS record, json_each(record.value, '$[4]') AS cell`,
    [rowsJson],
  );
  await connection.runAsync(
    'UPDATE sync_state SET sequence = max(sequence, (SELECT max(value ->> 3) FROM json_each(?)))',
    [rowsJson],
  );
}
