import { act, screen } from '@testing-library/react-native';
import { FakeApiServer } from '@/__tests__/support/FakeApiServer';
import { pressButton, renderApp } from '@/__tests__/support/renderApp';
import { seedPremium } from '@/__tests__/support/seedPremium';
import { dumpTables } from '@/__tests__/support/testDevice';
import { FAKE_PURCHASE, FakeBilling } from '@/dev/fakes/FakeBilling';

const BUY_BUTTON = 'Unlock Premium · $49.99';

it.each([
  '/projects',
  '/projects/new',
  '/projects/any',
  '/projects/repairs/new',
  '/projects/repairs/any',
  '/furnace/any/plans',
  '/plans/any',
  '/import',
])('locks the deep link %s', async (url) => {
  await renderApp(url);

  expect(await screen.findByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
});

it('unlocks at once after a purchase, with the server unreachable', async () => {
  await renderApp('/premium');

  await pressButton(BUY_BUTTON);

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

it.each([
  ['cancel', 'Purchase cancelled'],
  ['pending', 'Payment pending'],
  ['error', 'That did not go through'],
])('remains locked and explains the outcome %s', async (outcome, expectedText) => {
  await renderApp('/premium', { services: { billing: new FakeBilling(outcome) } });

  await pressButton(BUY_BUTTON);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeEnabled();
});

it('unlocks when a pending payment completes', async () => {
  const billing = new FakeBilling('pending');
  await renderApp('/premium', { services: { billing } });
  await pressButton(BUY_BUTTON);

  act(() => billing.emitPurchase(FAKE_PURCHASE));

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

it.each([
  ['Premium is active', [FAKE_PURCHASE]],
  ['Payment pending', [{ ...FAKE_PURCHASE, isPending: true }]],
  ['No purchase found', []],
])('displays "%s" after Restore purchases', async (expectedText, purchases) => {
  const billing = Object.assign(new FakeBilling(), { restore: async () => purchases });
  await renderApp('/premium', { services: { billing } });

  await pressButton('Restore purchases');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('explains a store that gives no price', async () => {
  await renderApp('/premium', { services: { billing: new FakeBilling('unavailable') } });

  expect(await screen.findByText('The store cannot be reached')).toBeOnTheScreen();
});

it('locks after a refund and deletes nothing', async () => {
  const app = await renderApp('/premium', {
    services: { network: Object.assign(new FakeApiServer(), { verificationStatus: 'refused' }) },
    async seed(connection) {
      await seedPremium(connection);
      await connection.execAsync(`
        UPDATE entitlements SET data = json_set(data, '$.verifiedAt', '2020-01-01T00:00:00.000Z');
        INSERT INTO projects VALUES ('project', '{}')`);
    },
  });

  expect(await screen.findByText('This purchase is not valid')).toBeOnTheScreen();
  expect((await dumpTables(app)).projects).toHaveLength(1);
});

it('removes the ad from Home after a purchase', async () => {
  await renderApp('/');
  expect(await screen.findByText('Advertisement')).toBeOnTheScreen();

  await pressButton('More', 'tab');
  await pressButton(/^Premium/);
  await pressButton(BUY_BUTTON);

  expect(screen.queryByText('Advertisement', { includeHiddenElements: true })).toBeNull();
});
