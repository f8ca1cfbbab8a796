import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { MAX_TIMESTAMP, type LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, listRecords, type Table } from '@/lib/storage/records';
import { hearthSnapshotSchema } from './hearthEntries';

const castSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** The plant's own number, which may hold letters. */
  castNo: z.string().nullable().default(null),
  tapholeNo: z.int(),
  openedAt: timestampSchema,
  slagStartedAt: timestampSchema.nullable(),
  /** The time at which the user last confirmed that a long cast was still running. */
  confirmedAt: timestampSchema.nullable(),
  closedAt: timestampSchema.nullable(),
  isDry: z.boolean(),
  ironT: inputValueSchema,
  slagT: inputValueSchema,
  hearth: hearthSnapshotSchema,
  importId: z.string().nullish(),
});

export type Cast = z.infer<typeof castSchema>;

export const CASTS_TABLE: Table<Cast> = {
  name: 'casts',
  schema: castSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'opened_at',
};

export function selectCasts(furnaceId: string): LogSelection<Cast> {
  return { table: CASTS_TABLE, timeColumn: 'opened_at', filter: 'furnace_id = ?', parameters: [furnaceId] };
}

/** Returns the last cast closed by `from`, the later ones opened by `until`, and the open ones, oldest first. */
export async function listCastsSince(
  connection: SqlConnection,
  furnaceId: string,
  from: string,
  until: string,
): Promise<Cast[]> {
  const closedCasts = await listRecords(
    connection,
    CASTS_TABLE,
    `INDEXED BY casts_by_closing WHERE furnace_id = ? AND opened_at <= ?
       AND closed_at >= coalesce((SELECT max(closed_at) FROM casts WHERE furnace_id = ? AND closed_at <= ?), '')`,
    [furnaceId, until, furnaceId, from],
  );
  const openCasts = await listRecords(connection, CASTS_TABLE, 'WHERE furnace_id = ? AND closed_at IS NULL', [
    furnaceId,
  ]);
  return [...closedCasts, ...openCasts].sort(
    (first, second) => Date.parse(first.openedAt) - Date.parse(second.openedAt),
  );
}

/** Returns another cast on the taphole of `cast` that is open at the same time, if any. */
export async function findOverlappingCast(connection: SqlConnection, cast: Cast): Promise<Cast | null> {
  const casts = await listCastsSince(
    connection,
    cast.furnaceId,
    cast.openedAt,
    cast.closedAt ?? MAX_TIMESTAMP,
  );
  const overlappingCast = casts.find(
    (other) =>
      other.id !== cast.id &&
      other.tapholeNo === cast.tapholeNo &&
      other.openedAt < (cast.closedAt ?? MAX_TIMESTAMP) &&
      cast.openedAt < (other.closedAt ?? MAX_TIMESTAMP),
  );
  return overlappingCast ?? null;
}
