import { differenceInDays } from 'date-fns/differenceInDays';
import type { ApiClient } from '@/lib/api/ApiClient';
import type { Database } from '@/lib/storage/database';
import { findRecord, saveRecord } from '@/lib/storage/records';
import { ENTITLEMENTS_TABLE, listEntitlements } from '@/lib/storage/tables/system/entitlements';
import type { RequestFailure } from '@/lib/storage/tables/system/requestQueue';
import { enqueueVerification } from './purchases';

const VERIFICATION_INTERVAL_DAYS = 7;

/** Stores the server's answer for `purchaseId`. "Retry" changes nothing, and "pending" stays queued. */
export async function verifyPurchase(
  database: Database,
  api: ApiClient,
  purchaseId: string,
): Promise<RequestFailure | null> {
  const entitlement = await database.read((connection) =>
    findRecord(connection, ENTITLEMENTS_TABLE, purchaseId),
  );
  if (!entitlement) return null;
  const status = await api.verifyReceipt(entitlement);
  if (status === 'retry') return 'undecided';
  await database.write((connection) =>
    saveRecord(connection, ENTITLEMENTS_TABLE, {
      ...entitlement,
      status,
      premium: status === 'granted',
      verifiedAt: new Date().toISOString(),
    }),
  );
  return status === 'pending' ? 'undecided' : null;
}

/** Queues a check of each granted purchase last verified a week ago, to detect a refund. Returns their count. */
export async function enqueueDueVerifications(database: Database): Promise<number> {
  const dueEntitlements = (await database.read(listEntitlements)).filter(
    ({ premium, verifiedAt }) =>
      premium && verifiedAt && differenceInDays(new Date(), verifiedAt) >= VERIFICATION_INTERVAL_DAYS,
  );
  for (const { purchaseId } of dueEntitlements)
    await database.write((connection) => enqueueVerification(connection, purchaseId));
  return dueEntitlements.length;
}
