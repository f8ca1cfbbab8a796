import { fireEvent, screen } from '@testing-library/react-native';
import { addExampleDay } from '@/__tests__/support/logRecords';
import { fillField, pressButton, typeKeys } from '@/__tests__/support/renderApp';
import { renderLog } from '@/__tests__/support/renderLog';
import { DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';
import { MONTHLY_TARGETS_TABLE } from '@/lib/storage/tables/operations/monthlyTargets';

it('stores no record of a day that is only viewed', async () => {
  const { listStored } = await renderLog('day');

  expect(await listStored(DAY_RECORDS_TABLE)).toEqual([]);
});

it('calculates the fuel rate from tonnes typed key by key', async () => {
  await renderLog('day');

  for (const [label, text] of [
    ['Hot metal', '4600'],
    ['Coke charged', '1790'],
    ['Nut coke charged', '140'],
    ['Nut coke moisture', '5'],
    ['Injected coal', '690'],
  ])
    await typeKeys(label, text);

  expect(screen.getByLabelText('Fuel rate: 552.5 kg/t')).toBeOnTheScreen();
});

it('fills the output from the charges, and displays its source', async () => {
  await renderLog('day');

  await typeKeys('Charges', '120');

  // 120 charges of 38,342 kg Fe ÷ 952.07 kg Fe per tonne.
  expect(screen.getByLabelText('Hot metal: 4,833 t')).toBeOnTheScreen();
  expect(screen.getAllByText('From charges and the burden').length).toBeGreaterThan(0);
});

it('withholds an output with a slipped digit', async () => {
  const { listStored } = await renderLog('day');

  await typeKeys('Hot metal', '460');

  expect(screen.getByText(/^460\st is outside the expected/)).toBeOnTheScreen();
  expect(await listStored(DAY_RECORDS_TABLE)).toEqual([]);
});

it('persists a value in its own day when the user steps on at once', async () => {
  const { listStored } = await renderLog('day');

  fireEvent.changeText(screen.getByLabelText('Hot metal'), '4600');
  await pressButton('Previous day');

  expect(await listStored(DAY_RECORDS_TABLE)).toMatchObject([
    { day: '2027-01-12', values: { outputT: 4600 } },
  ]);
  expect(await screen.findByLabelText('Hot metal')).toHaveDisplayValue('');
});

it('restores a deleted record', async () => {
  const { listStored } = await renderLog('day', (log) => log.addDay(12, { outputT: 4600 }));
  await pressButton('Delete this day’s record');
  await pressButton('Delete');
  expect(await listStored(DAY_RECORDS_TABLE)).toEqual([]);

  await pressButton('Undo');

  expect(await listStored(DAY_RECORDS_TABLE)).toMatchObject([{ values: { outputT: 4600 } }]);
});

it('prompts a leak check when the typed H₂ has risen', async () => {
  await renderLog('day', async (log) => {
    for (const day of [10, 11]) await log.addDay(day, { topGasH2Pct: 3.5 });
  });

  await pressButton('Top gas');
  await typeKeys('Top gas H₂', '4.6');

  expect(screen.getByText('Check for a water leak')).toBeOnTheScreen();
});

it('lists a day without a record as missing', async () => {
  await renderLog('days', (log) => log.addDay(12, { outputT: 4600 }));

  expect(screen.getByRole('button', { name: /^Mon 11 Jan/ })).toHaveTextContent(/Missing/);
});

it('uses saved targets in the daily report', async () => {
  const { openTool } = await renderLog('days', addExampleDay);
  await pressButton(/^Monthly targets/);
  await typeKeys('Hot metal in the month', '155000');
  await pressButton('Save');

  await openTool('daily-report');

  expect(screen.getByText('Target 5,000')).toBeOnTheScreen();
});

it('restores the amount of a fuel when the rate that replaced it is cleared', async () => {
  const { listStored } = await renderLog('day', (log) => log.addDay(12, { outputT: 4600, coalT: 690 }));
  await pressButton('As rates', 'radio');
  await typeKeys('Injected coal rate', '15');

  await fillField('Injected coal rate', '');

  expect(await listStored(DAY_RECORDS_TABLE)).toMatchObject([{ values: { coalT: 690, coalKgPerThm: null } }]);
});

it('persists the targets of the next month ahead of it', async () => {
  const { listStored } = await renderLog('days', (log) => log.addTargets({ outputT: 155_000 }));
  await pressButton(/^Next month’s targets/);
  await pressButton('Copy January 2027');

  await pressButton('Save');

  expect(await listStored(MONTHLY_TARGETS_TABLE)).toMatchObject([
    { month: '2027-01' },
    { month: '2027-02', values: { outputT: 140_000 } },
  ]);
});

it('queries an implausible availability target', async () => {
  await renderLog('days');
  await pressButton(/^Monthly targets/);

  await typeKeys('Availability target', '9.8');

  expect(screen.getByText(/is outside the expected/)).toBeOnTheScreen();
});
