import { finishTransaction, getAvailablePurchases, purchaseUpdatedListener, requestPurchase } from 'expo-iap';
import { PREMIUM_PRODUCT_ID } from '@/lib/api/schemas';
import { NativeBilling } from '@/lib/services/native/NativeBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(async () => []),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const TRANSACTION = {
  id: 'GPA.1',
  store: 'google',
  productId: PREMIUM_PRODUCT_ID,
  purchaseToken: 'token',
  purchaseState: 'purchased',
};

function mockPurchaseEvent(transaction) {
  requestPurchase.mockImplementationOnce(async () => purchaseUpdatedListener.mock.lastCall[0](transaction));
}

it.each([
  ['purchased', 'success'],
  ['pending', 'pending'],
])('reports a transaction in the state %s as %s', async (purchaseState, outcome) => {
  mockPurchaseEvent({ ...TRANSACTION, purchaseState });

  expect(await new NativeBilling().purchase(PREMIUM_PRODUCT_ID)).toMatchObject({ outcome });
});

it.each([
  ['user-cancelled', 'cancel'],
  ['deferred-payment', 'pending'],
  ['network-error', 'error'],
])('reports the error code %s as %s', async (code, outcome) => {
  requestPurchase.mockRejectedValueOnce({ code });

  expect(await new NativeBilling().purchase(PREMIUM_PRODUCT_ID)).toEqual({ outcome });
});

it('returns the existing purchase when the store account already owns the product', async () => {
  requestPurchase.mockRejectedValueOnce({ code: 'already-owned' });
  getAvailablePurchases.mockResolvedValueOnce([TRANSACTION]);

  const result = await new NativeBilling().purchase(PREMIUM_PRODUCT_ID);

  expect(result).toMatchObject({ outcome: 'success', purchase: { receipt: 'token' } });
});

it('acknowledges a purchase without consuming it', async () => {
  const billing = new NativeBilling();
  mockPurchaseEvent(TRANSACTION);
  const { purchase } = await billing.purchase(PREMIUM_PRODUCT_ID);

  await billing.finishPurchase(purchase);

  expect(finishTransaction).toHaveBeenCalledWith({ purchase: TRANSACTION, isConsumable: false });
});
