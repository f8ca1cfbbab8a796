import { fireEvent, screen } from '@testing-library/react-native';
import { countRows } from '@/__tests__/support/createTestDatabase';
import { selectUnits } from '@/__tests__/support/displayUnits';
import {
  createTestFurnace,
  fillField,
  pressButton,
  renderFurnaceTool,
  typeKeys,
} from '@/__tests__/support/renderApp';
import {
  createFurnaceDatabase,
  NOW_MS,
  seedCircuits,
  seedCoolingRound,
  seedPastHigh,
  seedWall,
  seedWearRound,
} from '@/__tests__/support/roundRecords';
import { setClock } from '@/__tests__/support/timeActions';
import { COOLING_ZONES } from '@/lib/engine/operations/cooling/coolingZones';
import { buildCoolingReport } from '@/lib/features/operations/cooling/buildCoolingReport';
import { readCoolingRecords } from '@/lib/features/operations/cooling/readCoolingRecords';
import { buildWearReport } from '@/lib/features/operations/hearth-wear/buildWearReport';
import { readWearRecords } from '@/lib/features/operations/hearth-wear/wearRecords';
import { listRecords } from '@/lib/storage/records';
import { WEAR_EVENTS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { WEAR_POINTS_TABLE } from '@/lib/storage/tables/operations/wearSetup';

async function renderWear(path, seed) {
  const furnaceBurden = createTestFurnace();
  const app = await renderFurnaceTool(path, {
    furnaceBurden,
    seed: (connection) => seed(connection, furnaceBurden.furnace),
  });
  await setClock('12:00');
  return app;
}

async function seedCooledWall(connection, furnace) {
  await seedWall(connection, furnace);
  await seedWearRound(connection, furnace, 1, { A: [150, 240] });
}

async function seedWornWall(connection, furnace) {
  await seedCooledWall(connection, furnace);
  await seedPastHigh(connection, furnace, { A: [300, 490] });
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

it('warns that the wall may be much thinner without its history', async () => {
  await renderWear('hearth-wear', seedCooledWall);

  expect(screen.getByText('History missing: the wall may be much thinner')).toBeOnTheScreen();
});

it('displays no estimate without the history', async () => {
  await renderWear('hearth-wear', seedCooledWall);

  expect(screen.queryByText(/Estimate/)).toBeNull();
});

it('displays 550 mm once the past high is typed', async () => {
  await renderWear('hearth-wear', seedCooledWall);
  await pressButton(/^Enter past highs/);
  await pressButton('Reached on date');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2026, 5, 1));
  await typeKeys('A: Cold sensor', '300');
  await typeKeys('A: Hot sensor', '490');
  await pressButton('Save');

  expect(await screen.findByLabelText('Least carbon, low bound: 550 mm')).toBeOnTheScreen();
});

it('does not save a lining until its datum is chosen', async () => {
  await renderWear('hearth-wear/setup', async () => {});
  await pressButton(/^Wall lining/);
  await pressButton('Micropore carbon', 'radio');
  await typeKeys('Layer 1: Thickness as built', '1200');
  await pressButton('Save');

  expect(screen.getByText('Choose where your drawings measure sensor depths from.')).toBeOnTheScreen();
});

it('rejects a datum that puts a sensor outside the lining', async () => {
  await renderWear('hearth-wear/setup', seedCooledWall);
  await pressButton(/^Wall lining/);
  await pressButton(/^Outside/, 'radio');
  await typeKeys('Distance to the carbon', '300');
  await pressButton('Save');

  expect(screen.getByText(/^A no longer fits/)).toBeOnTheScreen();
});

it('offers no deletion of a point that has readings', async () => {
  await renderWear('hearth-wear/point?key=A', seedWornWall);
  await pressButton('Edit point');

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

describe('a deeper sensor depth', () => {
  async function saveDeeperSensor() {
    const app = await renderWear('hearth-wear/point?key=A', seedWornWall);
    await pressButton('Edit point');
    await typeKeys('Hot sensor depth', '350');
    await pressButton('Save');
    await screen.findByText(/^This raises the carbon: A from 550/);
    return app;
  }

  it('is not stored without a reason', async () => {
    const { connection } = await saveDeeperSensor();

    expect(await listRecords(connection, WEAR_POINTS_TABLE)).toMatchObject([{ inputs: { hotDepthMm: 250 } }]);
  });

  it('is recorded with its reason and the carbon before it', async () => {
    const { connection } = await saveDeeperSensor();
    await typeKeys('Reason for the correction', 'Misread');
    await pressButton('Save');

    expect(await listRecords(connection, WEAR_EVENTS_TABLE)).toMatchObject([
      { note: 'Misread', rises: [{ key: 'A', fromMm: 550 }] },
    ]);
  });
});

it('rejects the removal of a cold sensor that has readings', async () => {
  await renderWear('hearth-wear/point?key=A', seedWornWall);
  await pressButton('Edit point');
  fireEvent.changeText(screen.getByLabelText('Cold sensor depth'), '');
  await pressButton('Save');

  expect(screen.getByText(/follows from both sensors/)).toBeOnTheScreen();
});

it('excludes nothing without a reason', async () => {
  const { connection } = await renderWear('hearth-wear/point?key=A', seedWornWall);
  await pressButton('Exclude readings');
  await pressButton('Save');

  expect(await countRows(connection, 'wear_events')).toBe(0);
});

it('counts an excluded reading again when its exclusion is deleted', async () => {
  await renderWear('hearth-wear/point?key=A', seedWornWall);
  await pressButton('Exclude readings');
  await fillField('Reason', 'Cable fault');
  await pressButton('Save');
  await screen.findByLabelText('Hearth wear: History missing, amber');
  await pressButton('Delete Readings excluded');
  await pressButton('Delete');

  expect(await screen.findByLabelText('Carbon at this sensor, low bound: 550 mm')).toBeOnTheScreen();
});

it('deletes no round without a reason', async () => {
  await renderWear('hearth-wear/rounds', seedWornWall);
  await pressButton(/Past highs/);
  await pressButton('Delete');

  expect(screen.getByText(/^Enter the reason/)).toBeOnTheScreen();
});

it('records the replaced values of a correction', async () => {
  await renderWear('hearth-wear/rounds', seedWornWall);
  await pressButton(/Past highs/);
  await fillField('Reason for the correction', 'Typing slip');
  await typeKeys('A: Hot sensor', '409');
  await pressButton('Save');
  await pressButton('Records', 'radio');

  expect(screen.getByText(/A was 300\s°C \/ 490\s°C\. Typing slip/)).toBeOnTheScreen();
});

it('offers the emergency blast off on a danger sign', async () => {
  await renderWear('hearth-wear', seedWornWall);
  await pressButton(/^Danger signs/);
  await pressButton('A red shell', 'checkbox');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Emergency blast off/ })).toBeOnTheScreen();
});

it('displays no metric unit in the report of either tool in US units', async () => {
  const { connection, furnace } = await createFurnaceDatabase();
  await seedCooledWall(connection, furnace);
  await seedWearRound(connection, furnace, 0, { A: [600, 610, 40, 130] });
  await seedCoolingRound(
    connection,
    await seedCircuits(connection, furnace, COOLING_ZONES),
    1,
    ({ quadrant }) => [quadrant === 'east' ? 900 : 100, 50, 62, 200],
  );
  selectUnits('us');
  const reports = [
    buildWearReport(await readWearRecords(connection, furnace, NOW_MS), NOW_MS),
    buildCoolingReport(await readCoolingRecords(connection, furnace, NOW_MS), NOW_MS),
  ];

  expect(
    JSON.stringify(reports).match(/.{20}(°C|\b(kg|kPa|MJ|kW|MW|mm)\b|\bm[²³]|m\/s|\d\s[mt]\b(?!in))/g),
  ).toBeNull();
});

it('converts the rows of an open screen when the units change', async () => {
  await renderWear('hearth-wear', seedWornWall);
  await pressButton('More', 'tab');
  await pressButton(/^Units/);
  await pressButton('US', 'radio');
  await pressButton('Furnace', 'tab');

  expect(await screen.findByText('464')).toBeOnTheScreen();
});
