import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { createNumbersSchema, inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, listRecords, type Table } from '@/lib/storage/records';

/** The hearth as it was configured when a record was made, so that a past shift keeps its figures. */
export const hearthSnapshotSchema = createNumbersSchema([
  'diameterM',
  'porosity',
  'tapholeToTuyereM',
  'tapholeCount',
  'residualSlagM',
  'slagKgPerThm',
  'ironFlowTPerMin',
  'slagFlowTPerMin',
  'drillTimeMin',
  'maxCastMin',
  'defaultProductionTph',
])
  .nullable()
  .default(null);

/** What was typed on the hearth screen, other than a production rate. */
const hearthEntrySchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /**
   * `dry` is the end of a dry cast that the cast log lacks. `iron` and `slag` are the mass tapped between
   * the preceding dry cast and `at`. `stopped` and `unfollowed` say why no cast is logged.
   */
  kind: z.enum(['dry', 'iron', 'slag', 'stopped', 'unfollowed']),
  at: timestampSchema,
  enteredAt: timestampSchema,
  massT: inputValueSchema,
  /** The logged casts that a tapped mass replaces. The mass no longer counts once they differ. */
  castKey: z.string().default(''),
  hearth: hearthSnapshotSchema,
});

export type HearthEntry = z.infer<typeof hearthEntrySchema>;

export const HEARTH_ENTRIES_TABLE: Table<HearthEntry> = {
  name: 'hearth_entries',
  schema: hearthEntrySchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
};

export function selectHearthEntries(furnaceId: string): LogSelection<HearthEntry> {
  return { table: HEARTH_ENTRIES_TABLE, timeColumn: 'at', filter: 'furnace_id = ?', parameters: [furnaceId] };
}

/** Returns the entries from `from` to `until`, and the last earlier one of each kind, oldest first. */
export function listHearthEntries(
  connection: SqlConnection,
  furnaceId: string,
  from: string,
  until: string,
): Promise<HearthEntry[]> {
  return listRecords(
    connection,
    HEARTH_ENTRIES_TABLE,
    `WHERE id IN (
       SELECT id FROM hearth_entries WHERE furnace_id = ?1 AND at BETWEEN ?2 AND ?3
       UNION SELECT (SELECT id FROM hearth_entries WHERE furnace_id = ?1 AND kind = kinds.value AND at < ?2
                     ORDER BY at DESC LIMIT 1) FROM json_each(?4) AS kinds)
     ORDER BY at, data ->> 'enteredAt', id`,
    [furnaceId, from, until, JSON.stringify(hearthEntrySchema.shape.kind.options)],
  );
}
