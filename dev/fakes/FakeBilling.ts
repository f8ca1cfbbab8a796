import { PREMIUM_PRODUCT_ID } from '@/lib/api/schemas';
import type { Billing, PurchaseResult, StoreProduct, StorePurchase } from '@/lib/services/billing';
import { readFakeOption } from './readFakeOption';

export const FAKE_PURCHASE: StorePurchase = {
  store: 'google',
  receipt: 'fake-granted',
  purchaseId: 'fake-purchase',
  productId: PREMIUM_PRODUCT_ID,
  isPending: false,
};

/** A store that charges nothing. `outcome`, or the `purchaseOutcome` fake option, selects its answer. */
export class FakeBilling implements Billing {
  readonly finishedPurchaseIds: string[] = [];
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  constructor(
    /** One of success, cancel, pending, error and unavailable. */
    private readonly outcome: string = 'success',
    private purchases: StorePurchase[] = [],
  ) {}

  async getProducts(): Promise<StoreProduct[]> {
    if (this.getOutcome() === 'unavailable') throw new Error('The fake store is set to "unavailable".');
    return [{ id: PREMIUM_PRODUCT_ID, displayPrice: '$49.99' }];
  }

  async purchase(): Promise<PurchaseResult> {
    const outcome = this.getOutcome();
    if (outcome === 'cancel' || outcome === 'pending' || outcome === 'error') return { outcome };
    this.emitPurchase(FAKE_PURCHASE);
    return { outcome: 'success', purchase: FAKE_PURCHASE };
  }

  async restore(): Promise<StorePurchase[]> {
    if (this.getOutcome() === 'unavailable') throw new Error('The fake store is set to "unavailable".');
    return this.purchases;
  }

  onUpdate(listener: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(listener);
    for (const purchase of this.purchases) listener(purchase);
    return () => void this.listeners.delete(listener);
  }

  async finishPurchase({ purchaseId }: StorePurchase): Promise<void> {
    this.finishedPurchaseIds.push(purchaseId);
  }

  /** Reports `purchase` to the listeners, as a store does when a payment completes. */
  emitPurchase(purchase: StorePurchase): void {
    this.purchases = [purchase];
    for (const listener of this.listeners) listener(purchase);
  }

  private getOutcome(): string {
    return readFakeOption('purchaseOutcome') ?? this.outcome;
  }
}
