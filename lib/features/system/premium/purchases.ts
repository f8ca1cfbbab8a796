import { PREMIUM_PRODUCT_ID } from '@/lib/api/schemas';
import type { Billing, PurchaseResult, StorePurchase } from '@/lib/services/billing';
import type { Database, SqlConnection } from '@/lib/storage/database';
import { saveRecord } from '@/lib/storage/records';
import { ENTITLEMENTS_TABLE, listEntitlements } from '@/lib/storage/tables/system/entitlements';
import { enqueueRequest } from '@/lib/storage/tables/system/requestQueue';

export type StoreOutcome = PurchaseResult['outcome'] | 'nothingToRestore';

export function enqueueVerification(connection: SqlConnection, purchaseId: string): Promise<void> {
  return enqueueRequest(connection, `verification:${purchaseId}`, { kind: 'verification', purchaseId });
}

/**
 * Unlocks Premium for a new `purchase` that the store has confirmed, queues its verification and
 * acknowledges it. A known purchase takes the new receipt and keeps its status, so a refused one stays locked.
 */
export async function acceptPurchase(
  database: Database,
  billing: Billing,
  purchase: StorePurchase,
): Promise<void> {
  const { purchaseId, productId, store, receipt, isPending } = purchase;
  if (isPending || productId !== PREMIUM_PRODUCT_ID) return;
  await database.write(async (connection) => {
    const entitlements = await listEntitlements(connection);
    const knownEntitlement = entitlements.find((entitlement) => entitlement.purchaseId === purchaseId);
    if (knownEntitlement) return saveRecord(connection, ENTITLEMENTS_TABLE, { ...knownEntitlement, receipt });
    await saveRecord(connection, ENTITLEMENTS_TABLE, {
      id: purchaseId,
      purchaseId,
      store,
      receipt,
      premium: true,
      status: 'unverified',
      verifiedAt: null,
    });
    await enqueueVerification(connection, purchaseId);
  });
  await billing.finishPurchase(purchase);
}

export async function buyPremium(database: Database, billing: Billing): Promise<StoreOutcome> {
  const result = await billing.purchase(PREMIUM_PRODUCT_ID);
  if (result.outcome === 'success') await acceptPurchase(database, billing, result.purchase);
  return result.outcome;
}

/** Accepts the store account's purchase, and has the server check it again even after a refusal. */
export async function restorePremium(database: Database, billing: Billing): Promise<StoreOutcome> {
  const purchase = (await billing.restore()).find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
  if (!purchase) return 'nothingToRestore';
  if (purchase.isPending) return 'pending';
  await acceptPurchase(database, billing, purchase);
  await database.write((connection) => enqueueVerification(connection, purchase.purchaseId));
  return 'success';
}
