import type { Receipt } from '@/lib/api/schemas';

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
}

export interface StorePurchase extends Receipt {
  purchaseId: string;
  productId: string;
  /** Whether the store has yet to confirm the payment. */
  isPending: boolean;
}

export type PurchaseResult =
  { outcome: 'success'; purchase: StorePurchase } | { outcome: 'cancel' | 'pending' | 'error' };

export interface Billing {
  getProducts: () => Promise<StoreProduct[]>;
  purchase: (productId: string) => Promise<PurchaseResult>;
  /** Returns the purchases of the store account. The store may ask the user to sign in. */
  restore: () => Promise<StorePurchase[]>;
  /** Reports the purchases that the store already holds, then each change. Returns the unsubscribe function. */
  onUpdate: (listener: (purchase: StorePurchase) => void) => () => void;
  /** Acknowledges `purchase`. Google Play refunds one that is not acknowledged within three days. */
  finishPurchase: (purchase: StorePurchase) => Promise<void>;
}
