import { screen } from '@testing-library/react-native';
import { renderApp, renderFurnaceTool } from '@/__tests__/support/renderApp';

it('prompts for an update when the database is newer', async () => {
  await renderApp('/', { seed: (connection) => connection.execAsync('PRAGMA user_version = 99') });

  expect(await screen.findByText('Update Ironstave to open your work')).toBeOnTheScreen();
});

it('reports an unreadable material instead of calculating without it', async () => {
  await renderFurnaceTool('burden', {
    seed: (connection) => connection.execAsync(`UPDATE materials SET data = '{}' WHERE rowid = 1`),
  });

  expect(await screen.findByText('This saved data could not be read')).toBeOnTheScreen();
});

it('reports a link to a deleted furnace', async () => {
  await renderApp('/furnace/missing/burden');

  expect(await screen.findByText('No longer on this phone')).toBeOnTheScreen();
});
