import { screen } from '@testing-library/react-native';
import { advanceTime, doubleTapButton, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { MS_PER_DAY } from '@/lib/core/constants';
import { createCast } from '@/lib/features/operations/casts/casts';
import { listRecords, saveRecord } from '@/lib/storage/records';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';

async function renderSample() {
  const app = await renderApp('/furnace');
  await doubleTapButton('Explore a sample furnace');
  await advanceTime(1000);
  const listStored = () => listRecords(app.connection, FURNACES_TABLE, 'ORDER BY rowid');
  return { ...app, listStored, sample: (await listStored())[0] };
}

it('creates one sample on a double tap', async () => {
  const { listStored } = await renderSample();

  expect(await listStored()).toHaveLength(1);
});

it('displays the entries of the user before a reset', async () => {
  const { connection, sample } = await renderSample();
  await saveRecord(connection, CASTS_TABLE, createCast(sample.id, 1, Date.now()));

  await pressButton('Reset the sample');

  expect(await screen.findByText(/You lose what you added or changed: 1 cast,/)).toBeOnTheScreen();
});

it('displays the empty state once the removal is confirmed', async () => {
  await renderSample();
  await pressButton('Remove the sample');

  await pressButton('Remove');

  expect(await screen.findByText('Add your first furnace')).toBeOnTheScreen();
});

it('creates one ordinary furnace on a double tap of "Make it mine"', async () => {
  const { listStored } = await renderSample();

  await doubleTapButton('Make it mine');

  expect(await listStored()).toMatchObject([{ isSample: true }, { name: 'My furnace', isSample: false }]);
});

it('displays the end of the history three days later', async () => {
  await renderSample();

  jest.setSystemTime(Date.now() + 3 * MS_PER_DAY);
  await advanceTime(2000);

  expect(screen.getByText('This sample has ended')).toBeOnTheScreen();
});

it('displays a filled trend chart two taps from a fresh install', async () => {
  await renderApp('/');
  await pressButton('Explore a sample furnace');
  await advanceTime(1000);

  await pressButton(/^Output trend/);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Compare Hot metal with another figure' })).toBeOnTheScreen();
  expect(screen.getByText(/From \d+ casts$/)).toBeOnTheScreen();
});
