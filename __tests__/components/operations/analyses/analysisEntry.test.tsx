import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, typeKeys } from '@/__tests__/support/renderApp';
import { renderLog, setLogClock } from '@/__tests__/support/renderLog';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';

async function typeAnalysis(temperature, si, s) {
  for (const [label, text] of [
    ['Temperature', temperature],
    ['Si', si],
    ['S', s],
  ]) {
    await typeKeys(label, text);
    fireEvent(screen.getByLabelText(label), 'submitEditing');
    await advanceTime();
  }
}

const seedCast = (log) => log.addCast(13, '10:00', { castNo: '1843' });
async function seedAnalyzedCast(log) {
  await log.addSample(
    13,
    '10:00',
    { temperatureC: 1492, siPct: 0.52 },
    { castId: (await seedCast(log)).id, castNo: '1843' },
  );
}

it('stores three values for the last cast from Home with one tap, digits and Next', async () => {
  const { listStored } = await renderLog(null, seedCast);

  await pressButton('Analysis for BF 2');
  await typeAnalysis('1492', '0.52', '0.034');

  expect(await listStored(CAST_SAMPLES_TABLE)).toMatchObject([
    { castNo: '1843', values: { temperatureC: 1492, siPct: 0.52, sPct: 0.034 } },
  ]);
});

it('stores nothing while an implausible silicon is unconfirmed', async () => {
  const { listStored } = await renderLog('thermal');

  await pressButton('Add analysis');
  await typeAnalysis('1492', '5.2', '0.034');

  expect(screen.getByText(/^5.2\s% is outside the expected/)).toBeOnTheScreen();
  expect(await listStored(CAST_SAMPLES_TABLE)).toEqual([]);
});

it('stores one sample after a double tap on Save', async () => {
  const { listStored } = await renderLog('thermal');
  await pressButton('Add analysis');
  await typeKeys('Si', '0.5');

  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1000);

  expect(await listStored(CAST_SAMPLES_TABLE)).toHaveLength(1);
});

it('rejects an empty sample', async () => {
  await renderLog('thermal');

  await pressButton('Add analysis');
  await pressButton('Save');

  expect(screen.getByText('Enter at least one value.')).toBeOnTheScreen();
});

it('displays a cold state for a cast below the specification in both values', async () => {
  await renderLog('thermal');

  await pressButton('Add analysis');
  await typeAnalysis('1455', '0.25', '0.04');

  expect(await screen.findByLabelText('Thermal state: Cold, amber')).toBeOnTheScreen();
});

it('greys a normal state after 4 hours', async () => {
  await renderLog('thermal', seedAnalyzedCast);

  await setLogClock(13, '14:01');

  expect(screen.getByLabelText('Thermal state: Not current, neutral')).toBeOnTheScreen();
});

it('reverts a correction, the added value included', async () => {
  const { listStored } = await renderLog('thermal', seedAnalyzedCast);
  await pressButton(/^Cast 1843:/);
  await typeKeys('Si', '0.61');
  await typeKeys('S', '0.03');
  await pressButton('Save');

  await pressButton('Undo');

  expect((await listStored(CAST_SAMPLES_TABLE))[0].values).toEqual({
    temperatureC: 1492,
    siPct: 0.52,
    sPct: null,
  });
});

it('restores a deleted sample', async () => {
  await renderLog('thermal', seedAnalyzedCast);
  await pressButton(/^Cast 1843:/);
  await pressButton('Delete');
  await pressButton('Delete');
  await screen.findByText('No analysis yet');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Thermal state: Normal, green')).toBeOnTheScreen();
});

it('averages a second sample into its cast', async () => {
  await renderLog('thermal', seedAnalyzedCast);
  await pressButton(/^Cast 1843:/);

  await pressButton('New sample', 'radio');
  await typeKeys('Si', '0.6');
  await pressButton('Save');

  expect(await screen.findByLabelText('Last Si: 0.56 %')).toBeOnTheScreen();
});

it('counts the next cast on from a number typed with an analysis', async () => {
  const { openTool } = await renderLog('thermal', (log) => log.addCast(13, '10:00'));
  await pressButton('Add analysis');
  await typeKeys('Si', '0.5');
  await typeKeys('Cast number', '77');
  await pressButton('Save');

  await openTool('hearth');
  await pressButton('Taphole 2 opened');

  expect(await screen.findByText(/^Cast 78, opened/)).toBeOnTheScreen();
});
