import { screen } from '@testing-library/react-native';
import { addExampleDay, createLogWriter } from '@/__tests__/support/logRecords';
import { createTestFurnace, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { renderLog, setLogClock } from '@/__tests__/support/renderLog';
import { PHONE, setWindowSize } from '@/__tests__/support/windowSizes';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { ACTION_PLANS } from '@/lib/features/operations/action-plans/actionPlans';
import { setIncidentStep } from '@/lib/features/operations/action-plans/incidents';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';

async function seedTwoDays(log) {
  await log.addTargets({ outputT: 31 * 4950, fuelKgPerThm: 533 });
  await log.addDay(11, { outputT: 4900, cokeKgPerThm: 380 });
  await addExampleDay(log);
}

async function renderTwoFurnaces() {
  const [first, second] = ['BF 1', 'BF 2'].map((name) => createTestFurnace({ name }));
  return renderApp('/', {
    async seed(connection) {
      for (const furnaceBurden of [first, second]) await addFurnace(connection, furnaceBurden);
      await createLogWriter(connection, first).addRecord(TUYERE_ROUNDS_TABLE, {
        at: '2027-01-01T10:00:00.000Z',
        observations: { 7: 'leaking' },
      });
    },
  });
}

afterEach(() => setWindowSize(PHONE));

it('displays yesterday’s output against its target', async () => {
  await renderLog(null, seedTwoDays);

  expect(
    await screen.findByRole('button', { name: 'Output trend, yesterday: 4,600 t, Target 4,950' }),
  ).toBeOnTheScreen();
});

it('opens the chart of the trend that is pressed', async () => {
  await renderLog(null, seedTwoDays);

  await pressButton(/^Fuel trend/);

  expect(
    await screen.findByRole('button', { name: 'Compare Fuel rate with another figure' }),
  ).toBeOnTheScreen();
});

it('displays the calculations of a furnace without a log', async () => {
  await renderLog(null);

  expect(await screen.findByRole('button', { name: /^Burden and charge, .*B2/ })).toBeOnTheScreen();
  expect(screen.getByText('Nothing at the moment')).toBeOnTheScreen();
});

it('lists an entry that turns overdue without a write', async () => {
  await renderLog(null, (log) => log.addSample(13, '10:00', { siPct: 0.5, temperatureC: 1490 }));
  await screen.findByText('Nothing at the moment');

  await setLogClock(13, '14:30');

  expect(await screen.findByText('An analysis is due')).toBeOnTheScreen();
});

it('opens the cause of an alert on another furnace, and selects that furnace', async () => {
  const { connection } = await renderTwoFurnaces();

  await pressButton(/Tuyere 7 is leaking/);

  expect(await screen.findByRole('heading', { name: 'Tuyere watch' })).toBeOnTheScreen();
  expect((await readFurnaceSelection(connection)).selectedFurnace.name).toBe('BF 1');
});

it('moves the shift actions to the furnace that is pressed', async () => {
  await renderTwoFurnaces();

  await pressButton('BF 1');

  expect(await screen.findByRole('button', { name: 'Analysis for BF 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Analysis for BF 2' })).toBeNull();
});

it('lists an open incident without a furnace', async () => {
  const [plan] = ACTION_PLANS;
  await renderApp('/', {
    seed: (connection) => setIncidentStep(connection, { plan, furnaceId: null }, 0, true),
  });

  expect(await screen.findByText(plan.title)).toBeOnTheScreen();
});

it('offers to open a received file while there is no furnace', async () => {
  await renderApp('/');

  expect(await screen.findByRole('button', { name: /^Open a received file/ })).toBeOnTheScreen();
});

it('displays the casts and the lost hours on a tablet', async () => {
  setWindowSize({ width: 1180, height: 820 });

  await renderLog(null, seedTwoDays);

  expect(await screen.findByRole('heading', { name: 'Lost hours' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Cast of/ })).toHaveLength(4);
});
