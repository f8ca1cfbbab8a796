import { screen } from '@testing-library/react-native';
import { createPickedFile, loadTextDecoder, readFixture } from '@/__tests__/support/importFiles';
import { advanceTime, doubleTapButton, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { seedPremium } from '@/__tests__/support/seedPremium';

const SAMPLES = 'Time\tCast\tSi\tDip\n2026-02-13 08:30\t11\t0.5\t1490\n2026-02-14 08:30\t21\t0.6\t1495';

let app;

async function pasteTable(text) {
  app.services.clipboard.readText.mockResolvedValue(text);
  await pressButton('Paste a table');
  await advanceTime(500);
}

async function importEntries() {
  await pressButton(/^Import \d/);
  await advanceTime(1000);
}

async function countRecords(tableName) {
  const [{ count }] = await app.connection.getAllAsync(`SELECT count(*) AS count FROM ${tableName}`, []);
  return count;
}

beforeAll(loadTextDecoder);

beforeEach(async () => {
  app = await renderFurnaceTool('log-import', { seed: seedPremium });
});

it('displays the dates and the count before anything is stored', async () => {
  await pasteTable(SAMPLES);

  expect(screen.getByText('13 Feb 2026 to 14 Feb 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('New samples: 2')).toBeOnTheScreen();
  expect(await countRecords('cast_samples')).toBe(0);
});

it('imports once on a double tap', async () => {
  await pasteTable(SAMPLES);

  await doubleTapButton('Import 2 entries');
  await advanceTime(1000);

  expect(await countRecords('log_imports')).toBe(1);
});

it('removes the import on Undo', async () => {
  await pasteTable(SAMPLES);
  await importEntries();

  await pressButton('Undo');

  expect(await countRecords('cast_samples')).toBe(0);
});

it('removes an earlier import after a confirmation', async () => {
  await pasteTable(SAMPLES);
  await importEntries();
  await pressButton('Import another file');

  await pressButton('Undo Pasted table');
  await pressButton('Undo the import');

  expect(await countRecords('cast_samples')).toBe(0);
});

it('displays that a repeated file adds nothing', async () => {
  await pasteTable(SAMPLES);
  await importEntries();
  await pressButton('Import another file');

  await pasteTable(SAMPLES);

  expect(screen.getByText('Everything in this file is already in the log.')).toBeOnTheScreen();
});

it('stores nothing when the import is canceled part-way', async () => {
  const rows = Array.from(
    { length: 6000 },
    (_, index) => `${new Date(Date.UTC(2025, 0, 1, index)).toISOString()},0.5`,
  );
  await pasteTable(['Time,Si', ...rows].join('\n'));
  const { runAsync } = app.connection;
  // Each batch takes a second, so that the tap arrives between two of them.
  jest.spyOn(app.connection, 'runAsync').mockImplementation(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return runAsync.apply(app.connection, parameters);
  });
  await pressButton(/^Import \d/);
  await advanceTime(2500);

  await pressButton('Cancel');
  await advanceTime(10_000);

  expect(await countRecords('cast_samples')).toBe(0);
});

it('displays that nothing was imported when a write fails', async () => {
  await pasteTable(SAMPLES);
  jest.spyOn(app.connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));

  await importEntries();

  expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
});

it('disables the import until its question is answered', async () => {
  app.services.files.pickFile.mockResolvedValue(
    createPickedFile('ladles.xlsx', readFixture('plant-files/log-ladle-weights.xlsx')),
  );
  await pressButton('Choose a file');
  await advanceTime(500);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await pressButton('4 Mar 2026', 'radio');
  await advanceTime(500);

  expect(screen.getByRole('button', { name: 'Import 9 entries' })).toBeEnabled();
});

it('remembers a matched column for the next file', async () => {
  await pasteTable(SAMPLES);
  await pressButton(/^Columns/);
  await pressButton(/^Dip/);
  await pressButton(/^Temperature/, 'radio');
  await pressButton('Close');
  await advanceTime(500);
  await importEntries();
  await pressButton('Import another file');

  await pasteTable(SAMPLES);

  expect(screen.getByText('Columns: 4 of 4 matched')).toBeOnTheScreen();
});

it('reads the rows as days when the user says so', async () => {
  await pasteTable(SAMPLES.replace('Time', 'Date'));

  await pressButton(/^Each row is/);
  await pressButton(/^A day/, 'radio');
  await advanceTime(500);

  expect(screen.getByLabelText('New days: 2')).toBeOnTheScreen();
});
