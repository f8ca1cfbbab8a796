import { createTestDevice, flushQueue } from '@/__tests__/support/testDevice';
import { FAKE_PURCHASE, FakeBilling } from '@/dev/fakes/FakeBilling';
import { acceptPurchase, buyPremium, restorePremium } from '@/lib/features/system/premium/purchases';
import { enqueueDueVerifications } from '@/lib/features/system/premium/verifyPurchase';
import { findCurrentEntitlement } from '@/lib/storage/tables/system/entitlements';

/** Returns a device that has bought Premium and attempted the verification. */
async function createBuyer(serverOptions = {}) {
  const device = { ...(await createTestDevice()), billing: new FakeBilling() };
  Object.assign(device.server, serverOptions);
  await buyPremium(device.database, device.billing);
  await flushQueue(device);
  return device;
}

afterEach(() => jest.useRealTimers());

it.each([
  [{ verificationStatus: 'granted' }, { premium: true, verifiedAt: expect.any(String) }],
  [{ verificationStatus: 'retry' }, { premium: true, verifiedAt: null }],
  [{ isOnline: false }, { premium: true, verifiedAt: null }],
  [{ verificationStatus: 'pending' }, { premium: false }],
  [{ verificationStatus: 'refused' }, { premium: false }],
])('stores the entitlement for a server with %j', async (serverOptions, expectedEntitlement) => {
  const { connection } = await createBuyer(serverOptions);

  expect(await findCurrentEntitlement(connection)).toMatchObject(expectedEntitlement);
});

it('acknowledges a purchase while the server is unreachable', async () => {
  const { billing } = await createBuyer({ isOnline: false });

  expect(billing.finishedPurchaseIds).toEqual([FAKE_PURCHASE.purchaseId]);
});

it.each(['pending', 'retry'])('verifies again after the answer %s', async (verificationStatus) => {
  const device = await createBuyer({ verificationStatus });
  device.server.verificationStatus = 'granted';

  await flushQueue(device);

  expect(await findCurrentEntitlement(device.connection)).toMatchObject({ status: 'granted' });
});

it.each([{ isPending: true }, { productId: 'another.product' }])(
  'ignores a purchase with %j',
  async (fields) => {
    const { database, connection } = await createTestDevice();

    await acceptPurchase(database, new FakeBilling(), { ...FAKE_PURCHASE, ...fields });

    expect(await findCurrentEntitlement(connection)).toBeNull();
  },
);

it('remains locked when the store reports a refused purchase again', async () => {
  const { database, connection, billing } = await createBuyer({ verificationStatus: 'refused' });

  await restorePremium(database, billing);

  expect(await findCurrentEntitlement(connection)).toMatchObject({ premium: false });
});

it('unlocks a refused purchase that the server grants after a restore', async () => {
  const device = await createBuyer({ verificationStatus: 'refused' });
  device.server.verificationStatus = 'granted';

  await restorePremium(device.database, device.billing);
  await flushQueue(device);

  expect(await findCurrentEntitlement(device.connection)).toMatchObject({ premium: true });
});

it('retains a granted purchase when another one is refused', async () => {
  const device = await createBuyer();
  device.server.verificationStatus = 'refused';

  await acceptPurchase(device.database, device.billing, { ...FAKE_PURCHASE, purchaseId: 'second' });
  await flushQueue(device);

  expect(await findCurrentEntitlement(device.connection)).toMatchObject({ premium: true });
});

it.each([
  [6, 'granted'],
  [8, 'refused'],
])('after %i days, has a refunded purchase as %s', async (dayCount, expectedStatus) => {
  const device = await createBuyer();
  device.server.verificationStatus = 'refused';
  jest.useFakeTimers({ now: Date.now() + dayCount * 86_400_000 });

  await enqueueDueVerifications(device.database);
  await flushQueue(device);

  expect(await findCurrentEntitlement(device.connection)).toMatchObject({ status: expectedStatus });
});

it('verifies the newest receipt of a known purchase', async () => {
  const device = await createBuyer({ isOnline: false });
  device.server.isOnline = true;

  await acceptPurchase(device.database, device.billing, { ...FAKE_PURCHASE, receipt: 'signed again' });
  await flushQueue(device);

  expect(device.server.posts.at(-1).body.receipt).toBe('signed again');
});
