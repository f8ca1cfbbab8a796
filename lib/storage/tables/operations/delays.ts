import { z } from 'zod';
import { DELAY_CAUSES } from '@/lib/engine/operations/delays/delayCauses';
import type { SqlConnection } from '@/lib/storage/database';
import { inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, listRecords, type Table } from '@/lib/storage/records';

const delaySchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  cause: z.enum(DELAY_CAUSES),
  kind: z.enum(['off', 'reduced']),
  startedAt: timestampSchema,
  /** The delay's end. It is in the future for a stop whose end was entered ahead. */
  endedAt: timestampSchema.nullable().default(null),
  /** The time at which the user last stated that the delay was running, or stated its end. */
  confirmedAt: timestampSchema,
  /** The blast during a `reduced` delay, and the normal blast at that time. */
  flowNm3min: inputValueSchema,
  normalFlowNm3min: inputValueSchema,
  note: z.string().default(''),
  importId: z.string().nullish(),
});
export type Delay = z.infer<typeof delaySchema>;

export const DELAYS_TABLE: Table<Delay> = {
  name: 'delays',
  schema: delaySchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'started_at',
  keptRecordFilter: 'ended_at IS NULL OR ended_at >= :before',
};

export function selectDelays(furnaceId: string): LogSelection<Delay> {
  return { table: DELAYS_TABLE, timeColumn: 'started_at', filter: 'furnace_id = ?', parameters: [furnaceId] };
}

/** Returns the delays that run at any time from `from` to `until`, oldest first. */
export function listDelays(
  connection: SqlConnection,
  furnaceId: string,
  from: string,
  until: string,
): Promise<Delay[]> {
  return listRecords(
    connection,
    DELAYS_TABLE,
    `WHERE id IN (
       SELECT id FROM delays WHERE furnace_id = ?1 AND ended_at IS NULL
       UNION ALL SELECT id FROM delays WHERE furnace_id = ?1 AND ended_at > ?2)
     AND started_at < ?3 ORDER BY started_at, id`,
    [furnaceId, from, until],
  );
}
