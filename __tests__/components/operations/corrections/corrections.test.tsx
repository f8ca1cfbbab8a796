import { screen } from '@testing-library/react-native';
import { COLD_FURNACE, WET_COKE } from '@/__tests__/support/correctionRecords';
import { getLogTime } from '@/__tests__/support/logRecords';
import { advanceTime, doubleTapButton, pressButton, typeKeys } from '@/__tests__/support/renderApp';
import { renderLog, setLogClock } from '@/__tests__/support/renderLog';
import { recordCorrection } from '@/lib/features/operations/corrections/saveCorrection';
import { MATERIALS_TABLE } from '@/lib/storage/tables/furnace/materials';
import { CORRECTIONS_TABLE } from '@/lib/storage/tables/operations/corrections';

const seedColdCast = (log) => log.addSample(13, '10:00', { siPct: 0.28, temperatureC: 1465 });
const seedCorrection = (request) => (log) =>
  recordCorrection(log.connection, log.furnaceId, request, getLogTime(13, '10:00'));
const getSentText = (services) => services.files.shareText.mock.lastCall[0].replaceAll('\u00A0', ' ');
const findCoke = async (listStored) =>
  (await listStored(MATERIALS_TABLE)).find(({ type }) => type === 'coke');

it('sends an instruction for a cold cast in two taps from the thermal state', async () => {
  const { services } = await renderLog('thermal', seedColdCast);

  await pressButton('Extra coke');
  await pressButton('Apply and send to stockhouse');

  expect(getSentText(services)).toMatch(/Cold furnace[^]*Coke: 16,000 → 16,5\d0/);
});

it('sends an instruction for a cold cast in three taps from Home', async () => {
  const { services } = await renderLog(null, seedColdCast);

  await pressButton(/^Correct( for|$)/);
  await pressButton(/^Cold furnace/);
  await pressButton('Apply and send to stockhouse');

  expect(getSentText(services)).toContain('Stockhouse instruction: BF 2');
});

it('stores one correction for a double tap', async () => {
  const { listStored } = await renderLog('corrections?kind=coldFurnace', seedColdCast);

  await doubleTapButton('Apply and send to stockhouse');

  expect(await listStored(CORRECTIONS_TABLE)).toHaveLength(1);
});

it('restores the burden on Undo of a wet coke correction', async () => {
  const { listStored } = await renderLog('corrections?kind=wetMaterial');
  const coke = await findCoke(listStored);
  await typeKeys('Moisture now', '9');
  await pressButton('Apply and send to stockhouse');
  expect(await findCoke(listStored)).toMatchObject({ chargeKg: 16_880, moisture: 9 });

  await pressButton('Undo');

  expect([await findCoke(listStored), await listStored(CORRECTIONS_TABLE)]).toEqual([coke, []]);
});

it('displays only the action plan for a red thermal state', async () => {
  await renderLog('corrections?kind=coldFurnace', (log) =>
    log.addSample(13, '10:00', { temperatureC: 1410 }),
  );

  expect(screen.getByRole('button', { name: 'Open the action plan' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
});

it('displays the correction on its way before a second for the same cause', async () => {
  await renderLog('corrections?kind=coldFurnace', seedCorrection(COLD_FURNACE));

  expect(screen.getByText(/^Already on its way: \+340\skg coke/)).toBeOnTheScreen();
});

it('displays the same air in the action plan as in the correction', async () => {
  await renderLog('corrections?kind=injectionLoss');
  const [air] = /\d+\s% of normal, about [\d,]+/.exec(screen.getByText(/^Reduce the air/).props.children);

  await pressButton(/^Loss of coal injection/);
  await advanceTime(1000);

  expect(screen.getAllByText(new RegExp(`air at ${air.replaceAll('\u00A0', '\\s')}`))).toHaveLength(2);
});

it('sends the normal weights when a correction for lost coal is ended', async () => {
  const { services } = await renderLog('corrections', seedCorrection({ kind: 'injectionLoss' }));

  await pressButton('End and send');

  expect(getSentText(services)).toContain('Coke: 21,660 → 16,000');
});

it('restores a deleted correction on Undo', async () => {
  const { listStored } = await renderLog('corrections', seedCorrection(COLD_FURNACE));
  const stored = await listStored(CORRECTIONS_TABLE);
  await pressButton(/^\+340\skg coke/);
  await pressButton('Delete');
  await pressButton('Delete');
  expect(await listStored(CORRECTIONS_TABLE)).toEqual([]);

  await pressButton('Undo');

  expect(await listStored(CORRECTIONS_TABLE)).toEqual(stored);
});

it('schedules a reminder for the end of the extra coke', async () => {
  const { services } = await renderLog('corrections?kind=coldFurnace', seedColdCast);

  await pressButton('Allow reminders');
  await pressButton('Apply and send to stockhouse');
  await advanceTime(1000);

  expect([...services.notifications.scheduled.values()]).toMatchObject([
    { title: 'The extra coke should be in' },
  ]);
});

it('updates what is descending while the handover is open', async () => {
  await renderLog('handover', (log) =>
    recordCorrection(log.connection, log.furnaceId, WET_COKE, getLogTime(13, '06:00')),
  );
  expect(screen.getByText(/At the tuyeres from/)).toBeOnTheScreen();

  await setLogClock(13, '13:50');
  await advanceTime(1000);

  expect(screen.getByText(/Reached the tuyeres from/)).toBeOnTheScreen();
});
