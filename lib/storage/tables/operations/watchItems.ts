import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listRecords, type Table } from '@/lib/storage/records';

/** Something for the next shift to watch. It is handed on until someone ticks it off. */
const watchItemSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
  closedAt: timestampSchema.nullable().default(null),
});
export type WatchItem = z.infer<typeof watchItemSchema>;

export const WATCH_ITEMS_TABLE: Table<WatchItem> = {
  name: 'watch_items',
  schema: watchItemSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'created_at',
  keptRecordFilter: 'closed_at IS NULL',
};

/** Returns the items that were open at any time from `from` to `until`, oldest first. */
export function listWatchItems(
  connection: SqlConnection,
  furnaceId: string,
  from: string,
  until: string,
): Promise<WatchItem[]> {
  return listRecords(
    connection,
    WATCH_ITEMS_TABLE,
    `WHERE id IN (
       SELECT id FROM watch_items WHERE furnace_id = ?1 AND closed_at IS NULL
       UNION ALL SELECT id FROM watch_items WHERE furnace_id = ?1 AND closed_at >= ?2)
     AND created_at < ?3 ORDER BY created_at, rowid`,
    [furnaceId, from, until],
  );
}
