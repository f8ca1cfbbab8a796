import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { AppState } from 'react-native';
import { PREMIUM_PRODUCT_ID } from '@/lib/api/schemas';
import type { Billing, PurchaseResult, StoreProduct, StorePurchase } from '@/lib/services/billing';

/** Opens the store's payment sheet. expo-iap reports the result as an event. */
function requestTransaction(productId: string): Promise<Purchase | ErrorCode> {
  return new Promise((resolve) => {
    const reportError = (error: { code?: ErrorCode }): void => settleRequest(error.code ?? ErrorCode.Unknown);
    const subscriptions = [purchaseUpdatedListener(settleRequest), purchaseErrorListener(reportError)];

    function settleRequest(result: Purchase | ErrorCode): void {
      for (const subscription of subscriptions) subscription.remove();
      resolve(result);
    }

    requestPurchase({ type: 'in-app', request: { apple: { sku: productId }, google: { skus: [productId] } } })
      .then((result) => {
        // iOS emits no second event for a transaction that it has already reported.
        const [transaction] = [result].flat();
        if (transaction) settleRequest(transaction);
      })
      .catch(reportError);
  });
}

/** `Billing` over StoreKit and Google Play Billing. */
export class NativeBilling implements Billing {
  /** `finishTransaction` needs the store's own object. */
  private readonly transactionByPurchaseId = new Map<string, Purchase>();

  async getProducts(): Promise<StoreProduct[]> {
    await initConnection();
    const products = (await fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'in-app' })) ?? [];
    return products.map(({ id, displayPrice }) => ({ id, displayPrice }));
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await initConnection();
    const result = await requestTransaction(productId);
    if (result === ErrorCode.UserCancelled) return { outcome: 'cancel' };
    if (result === ErrorCode.DeferredPayment || result === ErrorCode.Pending) return { outcome: 'pending' };
    // After any other error code, "already owned" included, the store account may hold the product.
    const purchase =
      typeof result === 'string'
        ? (await this.listPurchases()).find((candidate) => candidate.productId === productId)
        : this.registerTransaction(result);
    if (!purchase) return { outcome: 'error' };
    return purchase.isPending ? { outcome: 'pending' } : { outcome: 'success', purchase };
  }

  async restore(): Promise<StorePurchase[]> {
    await initConnection();
    await restorePurchases();
    return this.listPurchases();
  }

  onUpdate(listener: (purchase: StorePurchase) => void): () => void {
    // Google Play emits no event for a payment that completed while the app was not running.
    // A failed query is repeated when the app next becomes active.
    const reportPurchases = (): void =>
      void Promise.allSettled([this.listPurchases().then((purchases) => purchases.forEach(listener))]);
    const subscriptions = [
      purchaseUpdatedListener((transaction) => listener(this.registerTransaction(transaction))),
      AppState.addEventListener('change', (state) => state === 'active' && reportPurchases()),
    ];
    reportPurchases();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  async finishPurchase({ purchaseId }: StorePurchase): Promise<void> {
    const purchase = this.transactionByPurchaseId.get(purchaseId);
    if (!purchase) throw new Error('finishPurchase received a purchaseId that the store did not report.');
    await finishTransaction({ purchase, isConsumable: false });
  }

  private async listPurchases(): Promise<StorePurchase[]> {
    await initConnection();
    return (await getAvailablePurchases()).map((transaction) => this.registerTransaction(transaction));
  }

  private registerTransaction(transaction: Purchase): StorePurchase {
    const store = transaction.store === 'apple' ? 'apple' : 'google';
    const receipt = transaction.purchaseToken ?? '';
    // Google assigns the order id only on payment; the purchase token is constant.
    const purchaseId = store === 'apple' ? transaction.id : receipt;
    this.transactionByPurchaseId.set(purchaseId, transaction);
    return {
      store,
      receipt,
      purchaseId,
      productId: transaction.productId,
      isPending: transaction.purchaseState !== 'purchased',
    };
  }
}
