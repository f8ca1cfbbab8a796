import { HOURS_PER_DAY } from '@/lib/core/constants';
import type { SqlConnection } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { LADLE_WEIGHTS_TABLE } from '@/lib/storage/tables/operations/ladleWeights';
import { MergeJournal } from './MergeJournal';

/** A cast's last ladle is weighed within this long of its close. Evidence level: assumption. */
const MAX_WEIGHING_LAG_H = 1;

/** Points the `castId` of every record of `tables` from a combined cast to its survivor. */
async function relinkCastIds(
  connection: SqlConnection,
  tables: readonly Table[],
  furnaceId: string,
): Promise<void> {
  const linkedTables = await connection.getAllAsync<{ name: string }>(
    `SELECT tables.value AS name FROM json_each(?) AS tables, pragma_table_xinfo(tables.value) AS columns
     WHERE columns.name = 'cast_id'`,
    [JSON.stringify(tables.map(({ name }) => name))],
  );
  for (const { name } of linkedTables)
    await connection.runAsync(
      `WITH RECURSIVE replacements (duplicate_id, survivor_id) AS (
         SELECT record_id, replaced_by FROM sync_records
         WHERE furnace_id = ?1 AND table_name = 'casts' AND deleted_data IS NOT NULL AND replaced_by IS NOT NULL
         UNION SELECT duplicate_id, replaced_by FROM replacements JOIN sync_records
           ON record_id = survivor_id AND table_name = 'casts' AND furnace_id = ?1 AND replaced_by IS NOT NULL)
       UPDATE ${name} SET data = json_set(data, '$.castId', survivor_id)
       FROM (SELECT duplicate_id, min(survivor_id) AS survivor_id FROM replacements GROUP BY duplicate_id)
       WHERE furnace_id = ?1 AND cast_id = duplicate_id`,
      [furnaceId],
    );
}

/**
 * Gives the number of the cast `castId` to the ladles and samples from its time that have `oldCastNo`. It changes
 * nothing while a cast within a day of it has that number.
 */
async function replaceCastNumber(
  connection: SqlConnection,
  castId: string,
  oldCastNo: string,
): Promise<void> {
  const shiftTime = (time: string, hours: number): string =>
    `strftime('%Y-%m-%dT%H:%M:%fZ', ${time}, '${hours} hours')`;
  for (const { name } of [LADLE_WEIGHTS_TABLE, CAST_SAMPLES_TABLE])
    await connection.runAsync(
      `UPDATE ${name} AS entry SET data = json_set(entry.data, '$.castNo', survivor.cast_no) FROM casts AS survivor
       WHERE survivor.id = ?1 AND survivor.cast_no IS NOT NULL AND entry.furnace_id = survivor.furnace_id
         AND entry.at BETWEEN survivor.opened_at AND ${shiftTime(`coalesce(survivor.closed_at, 'now')`, MAX_WEIGHING_LAG_H)}
         AND entry.data ->> 'castNo' = ?2
         AND NOT EXISTS (SELECT 1 FROM casts WHERE furnace_id = survivor.furnace_id AND cast_no = ?2
           AND opened_at BETWEEN ${shiftTime('survivor.opened_at', -HOURS_PER_DAY)} AND ${shiftTime('survivor.opened_at', HOURS_PER_DAY)})`,
      [castId, oldCastNo],
    );
}

/** Makes the records that name a combined cast, by its id or its number, name its survivor, as edits of this phone. */
export async function relinkCombinedCasts(
  connection: SqlConnection,
  tables: readonly Table[],
  furnaceId: string,
  journal: MergeJournal,
): Promise<void> {
  await relinkCastIds(connection, tables, furnaceId);
  for (const { survivorId, data } of journal.getTableJournal(CASTS_TABLE).combinedCopies)
    if (typeof data.castNo === 'string') await replaceCastNumber(connection, survivorId, data.castNo);
}
