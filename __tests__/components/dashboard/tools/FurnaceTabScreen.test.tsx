import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestFurnace, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { renderLog } from '@/__tests__/support/renderLog';
import {
  createFurnaceDatabase,
  NOW_MS,
  seedPastHigh,
  seedWall,
  seedWearRound,
} from '@/__tests__/support/roundRecords';
import { setClock } from '@/__tests__/support/timeActions';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { readPreferences } from '@/lib/storage/tables/system/preferences';

async function renderFurnaceTab(names = ['BF 2']) {
  return renderApp('/furnace', {
    async seed(connection) {
      for (const name of names) await addFurnace(connection, createTestFurnace({ name }));
    },
  });
}

it('displays the live figure of a tool on its tile', async () => {
  await renderLog(null, (log) => log.addSample(13, '10:00', { siPct: 0.52, temperatureC: 1492 }));

  await pressButton('Furnace', 'tab');

  expect(await screen.findByRole('button', { name: /^Thermal state, Normal, .*Si\s0.52/ })).toBeOnTheScreen();
});

it('persists the selected group', async () => {
  const { connection } = await renderFurnaceTab();

  await pressButton('Process', 'radio');

  expect((await readPreferences(connection)).toolGroup).toBe('process');
});

it('opens a tool for the furnace that was selected in the header', async () => {
  await renderFurnaceTab(['BF 1', 'BF 2']);
  await pressButton(/^Change furnace/);
  await pressButton(/^BF 1/, 'radio');

  await pressButton(/^Cast log/);

  expect(await screen.findByText('BF 1')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Cast log' })).toBeOnTheScreen();
});

it('displays a wear status that turns overdue without a write', async () => {
  jest.useFakeTimers({ now: NOW_MS });
  const { connection, furnace } = await createFurnaceDatabase();
  await seedWall(connection, furnace);
  await seedPastHigh(connection, furnace, { A: [230, 370] });
  await seedWearRound(connection, furnace, 1, { A: [150, 240] });
  await renderApp('/more/about', { openDatabase: async () => ({ connection }) });
  await setClock('12:00');
  act(() => router.navigate('/furnace'));
  await screen.findByText('In limits');

  await setClock('11:01', 11);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});
