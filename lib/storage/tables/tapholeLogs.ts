import { z } from 'zod';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

const tapholeLogSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  tapholeNo: z.int(),
  lengthM: z.number(),
  drillTimeMin: z.number(),
  /** The furnace's target when the check was entered. */
  targetLengthM: z.number(),
  note: z.string(),
  at: timestampSchema,
});

export type TapholeLog = z.infer<typeof tapholeLogSchema>;

export const TAPHOLE_LOGS_TABLE: Table<TapholeLog> = {
  name: 'taphole_logs',
  schema: tapholeLogSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

export function selectTapholeLogs(furnaceId: string, tapholeNo: number): LogSelection<TapholeLog> {
  return {
    table: TAPHOLE_LOGS_TABLE,
    timeColumn: 'at',
    filter: 'furnace_id = ? AND taphole_no = ?',
    parameters: [furnaceId, tapholeNo],
  };
}
