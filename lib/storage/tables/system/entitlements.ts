import { z } from 'zod';
import { receiptSchema } from '@/lib/api/schemas';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { listReadableRecords, type Table } from '@/lib/storage/records';

/** One record per purchase, with `id` equal to `purchaseId`, so a refusal never revokes another purchase. */
const entitlementSchema = receiptSchema.extend({
  id: z.string(),
  purchaseId: z.string(),
  premium: z.boolean(),
  status: z.enum(['unverified', 'granted', 'pending', 'refused']),
  verifiedAt: timestampSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const ENTITLEMENTS_TABLE: Table<Entitlement> = {
  name: 'entitlements',
  schema: entitlementSchema,
  isDeviceOnly: true,
};

/** Returns the entitlements, oldest first. The store replaces an unreadable one when it next reports it. */
export async function listEntitlements(connection: SqlConnection): Promise<Entitlement[]> {
  return (await listReadableRecords(connection, ENTITLEMENTS_TABLE, 'ORDER BY rowid')).records;
}

/** Returns an entitlement that unlocks Premium, or else the newest one, or null. */
export async function findCurrentEntitlement(connection: SqlConnection): Promise<Entitlement | null> {
  const entitlements = await listEntitlements(connection);
  return entitlements.find((entitlement) => entitlement.premium) ?? entitlements.at(-1) ?? null;
}
