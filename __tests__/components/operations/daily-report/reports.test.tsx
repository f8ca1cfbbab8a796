import { read, utils } from '@e965/xlsx';
import { screen } from '@testing-library/react-native';
import { createUnits } from '@/__tests__/support/displayUnits';
import { addExampleDay } from '@/__tests__/support/logRecords';
import { advanceTime, fillField, pressButton } from '@/__tests__/support/renderApp';
import { renderLog, setLogClock } from '@/__tests__/support/renderLog';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

it('sends yesterday’s report with two taps from Home', async () => {
  const { services } = await renderLog(null, addExampleDay);

  await pressButton('Daily report for BF 2');
  await pressButton('Send text');

  expect(services.files.shareText.mock.lastCall[0]).toMatch(
    /^Daily report\nBF 2 · Tue 12 Jan 2027\n\nHot metal 4,600\st/,
  );
});

it('displays nothing to send for an empty day', async () => {
  await renderLog('daily-report');

  expect(screen.getByText('Nothing recorded for this day')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send text' })).toBeNull();
});

it('exports the month as numbers in a spreadsheet', async () => {
  const { services } = await renderLog('daily-report', addExampleDay);

  await pressButton(/^Export a spreadsheet/);
  await pressButton('Share the spreadsheet');
  await advanceTime(1000);

  const rows = utils.sheet_to_json(read(services.files.createFile.mock.lastCall[2]).Sheets.Days);
  expect(rows.find(({ Day }) => Day === '2027-01-12')).toMatchObject({
    'Hot metal, t': 4600,
    'Fuel rate, kg/t': 552.5,
  });
});

it('opens the day of a trend’s read-out', async () => {
  await renderLog('trends', addExampleDay);

  await pressButton(/^Open 12 Jan 2027/);

  expect(await screen.findByLabelText('Hot metal')).toHaveDisplayValue('4600');
});

it('plots one figure against another', async () => {
  await renderLog('trends', addExampleDay);

  await pressButton(/^Compare Hot metal/);
  await pressButton('Silicon', 'radio');

  expect(screen.getByLabelText('Hot metal against Silicon, 1 point')).toBeOnTheScreen();
});

describe('the handover', () => {
  it('sends the shift’s quality and delays', async () => {
    const { services } = await renderLog('handover', async (log) => {
      await log.addSample(13, '09:00', { siPct: 0.82, temperatureC: 1500 });
      await log.addDelay(13, '05:00', 2, 'stoves');
    });

    await pressButton('Send text');

    const text = services.files.shareText.mock.lastCall[0].replaceAll('\u00A0', ' ');
    expect(text).toContain('In spec: 0 % · 0 of 1 cast');
    expect(text).toContain('Stoves or hot blast. Blast off, 1.0 h lost.');
  });

  it('carries over a watch item until it is ticked off', async () => {
    await renderLog('handover');
    await pressButton('Add to the watch list');
    await fillField('What to watch', 'Tuyere 14');
    await pressButton('Save');
    await setLogClock(13, '22:40');
    await pressButton('Next shift');
    await pressButton('Tuyere 14', 'checkbox');

    await pressButton('Next shift');

    expect(await screen.findByText('Nothing to watch')).toBeOnTheScreen();
  });
});

it.each(['thermal', 'delays', 'day', 'days', 'trends', 'daily-report', 'handover'])(
  'displays no metric unit on a filled %s screen in US units',
  async (toolPath) => {
    const { openTool } = await renderLog('delays', async (log) => {
      await addExampleDay(log);
      await updatePreferences(log.connection, { units: createUnits('us') });
    });
    await pressButton('Tuyere or blowpipe');

    await openTool(toolPath);

    expect(screen.queryAllByText(/°C|Nm³|kg\/t|kPa|\d\st\b|, t$/).map(({ props }) => props.children)).toEqual(
      [],
    );
  },
);
