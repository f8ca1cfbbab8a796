import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listRecords, type Table } from '@/lib/storage/records';

const productionRateSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  productionTph: inputValueSchema,
  /** The time at which the rate took effect. It equals `enteredAt` until the user changes it. */
  at: timestampSchema,
  enteredAt: timestampSchema,
});

export type ProductionRate = z.infer<typeof productionRateSchema>;

export const PRODUCTION_RATES_TABLE: Table<ProductionRate> = {
  name: 'production_rates',
  schema: productionRateSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
  // A rate holds until the next one.
  keptRecordFilter:
    'id IN (SELECT id FROM (SELECT id, max(at) FROM production_rates WHERE at < :before GROUP BY furnace_id))',
};

/** Returns the rate in effect at `from` and every later one, oldest first. */
export function listProductionRates(
  connection: SqlConnection,
  furnaceId: string,
  from: string,
): Promise<ProductionRate[]> {
  return listRecords(
    connection,
    PRODUCTION_RATES_TABLE,
    `WHERE furnace_id = ?
       AND at >= coalesce((SELECT max(at) FROM production_rates WHERE furnace_id = ? AND at <= ?), '')
     ORDER BY at, data ->> 'enteredAt'`,
    [furnaceId, furnaceId, from],
  );
}
