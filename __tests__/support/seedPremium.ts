import { FAKE_PURCHASE } from '@/dev/fakes/FakeBilling';
import { saveRecord } from '@/lib/storage/records';
import { ENTITLEMENTS_TABLE } from '@/lib/storage/tables/system/entitlements';

/** Stores a Premium entitlement that the server granted just now. */
export async function seedPremium(connection) {
  await saveRecord(connection, ENTITLEMENTS_TABLE, {
    ...FAKE_PURCHASE,
    id: FAKE_PURCHASE.purchaseId,
    premium: true,
    status: 'granted',
    verifiedAt: new Date().toISOString(),
  });
}
