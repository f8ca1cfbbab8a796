import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { countRows } from '@/__tests__/support/createTestDatabase';
import { applyEdits, enterCastEnd } from '@/__tests__/support/hearthEdits';
import { advanceTime, fillField, pressButton, renderFurnaceTool } from '@/__tests__/support/renderApp';
import { getTimeMs, SMALL_FURNACE } from '@/__tests__/support/shiftRecords';
import { createBackedUpDevice } from '@/__tests__/support/testDevice';
import { pickTime, setClock } from '@/__tests__/support/timeActions';
import { formatTime } from '@/lib/display/formatDate';
import { createBackupFile } from '@/lib/features/system/backup/createBackup';
import { saveRecord } from '@/lib/storage/records';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { HEARTH_ENTRIES_TABLE } from '@/lib/storage/tables/operations/hearthEntries';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

/** Opens the hearth screen at 12:10, dry since 12:00. */
async function renderDryHearth() {
  const app = await renderFurnaceTool('hearth', { furnaceBurden: SMALL_FURNACE });
  await setClock('12:10');
  await pickTime('Last cast ended dry', '12:00');
  await advanceTime(1000);
  return app;
}

/** Ends at 14:40 with a cast that opened at 12:10. */
async function renderOverdueCast() {
  await renderDryHearth();
  await pressButton('Taphole opened');
  await setClock('14:40');
}

async function enableAlerts() {
  await pressButton(/^Hearth alerts/);
  fireEvent(await screen.findByLabelText('Alert before amber and red'), 'valueChange', true);
  await advanceTime();
}

function listAlertTimes({ notifications }) {
  return [...notifications.scheduled.values()].map(({ at }) => formatTime(at));
}

it('becomes amber as the clock passes midnight', async () => {
  await renderFurnaceTool('hearth', { furnaceBurden: SMALL_FURNACE });
  await setClock('23:50');
  await pickTime('Last cast ended dry', '23:20');

  await setClock('00:25', 11);

  expect(screen.getByLabelText('Hearth: Tap soon, amber')).toBeOnTheScreen();
});

it('displays a stale reading with its age as soon as the app returns from the background', async () => {
  await renderDryHearth();
  jest.setSystemTime(getTimeMs('18:10'));

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByLabelText(/^Last entry: 6\sh ago/)).toBeOnTheScreen();
});

it('names the cause of a future cast end', async () => {
  await renderDryHearth();

  await pickTime('Last cast ended dry', '12:40');

  expect(screen.getByText('12:40 is in the future. It is 12:10 now.')).toBeOnTheScreen();
});

it('saves one reading for consecutive edits', async () => {
  await renderDryHearth();
  await fillField('Production', '7');
  await fillField('Production', '72');

  await pressButton(/^Saved readings/);

  expect(await screen.findByText(/t\/h · dry at 12:00/)).toHaveTextContent(/72\st\/h/);
});

it('logs a cast in three taps and resets the level when it is dry', async () => {
  await renderDryHearth();

  await pressButton('Taphole opened');
  await setClock('12:12');
  await pressButton('Slag started, taphole 1');
  await setClock('12:13');
  await pressButton('Closed dry, taphole 1');

  expect(screen.getByRole('img', { name: /Iron 0\.00\sm, slag 0\.25\sm/ })).toBeOnTheScreen();
});

it('offers no one-tap close for an overdue cast', async () => {
  await renderOverdueCast();

  expect(screen.queryByRole('button', { name: /^Closed/ })).toBeNull();
});

it('counts from the entered close of an overdue cast', async () => {
  await renderOverdueCast();
  await pressButton('It has closed, taphole 1');
  await pressButton('Earlier: set the time');

  await pickTime('Closed', '13:00');
  fireEvent.press(screen.getByText('Dry'));
  await pressButton('Save');

  expect(screen.getByText('Dry at 13:00 · BF 1')).toBeOnTheScreen();
});

it('closes an overdue cast at the current minute in two taps', async () => {
  await renderOverdueCast();

  await pressButton('It has closed, taphole 1');
  await pressButton('Just now, dry');

  expect(screen.getByText('Dry at 14:40 · BF 1')).toBeOnTheScreen();
});

it('accepts a slag start as confirmation of an overdue cast', async () => {
  await renderOverdueCast();

  await pressButton('Slag started, taphole 1');

  expect(screen.getByRole('button', { name: 'Closed dry, taphole 1' })).toBeOnTheScreen();
});

it('qualifies the level on Home while a cast is overdue', async () => {
  await renderOverdueCast();

  act(() => router.navigate('/'));

  expect(await screen.findByText(/^Taphole 1 is not confirmed as casting/)).toBeOnTheScreen();
});

it('undoes a mistaken tap', async () => {
  const { connection } = await renderDryHearth();
  await pressButton('Taphole opened');

  await pressButton('Undo');

  expect(await countRows(connection, 'casts')).toBe(0);
});

it('stores the edited close and weight of a cast', async () => {
  await renderDryHearth();
  await pressButton('Taphole opened');
  await setClock('13:00');
  await pressButton(/^Cast log/);
  await pressButton(/^12:10 to now/);

  await pickTime('Closed', '12:50');
  await fillField('Iron weight', '45');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^12:10 to 12:50/ })).toHaveTextContent(/Iron 45\st/);
});

it('advises a lower rate for late ladles', async () => {
  await renderDryHearth();
  await pressButton(/^Cast log/);

  await pickTime('Ladles expected at', '15:00');

  expect(screen.getByText(/Reduce from 60\st\/h now .* opens at 15:15/)).toBeOnTheScreen();
});

it('schedules no alert before the user opts in', async () => {
  const { services } = await renderDryHearth();

  expect(listAlertTimes(services)).toEqual([]);
});

it('reschedules the alerts after a change', async () => {
  const { services } = await renderDryHearth();
  await enableAlerts();
  await pressButton('Back');

  await pickTime('Last cast ended dry', '12:05');
  await advanceTime(1000);
  await advanceTime();

  expect(listAlertTimes(services)).toEqual(['12:50', '13:20', '13:35']);
});

it('cancels the alerts of a deleted furnace', async () => {
  const { services, furnaceId } = await renderDryHearth();
  await enableAlerts();
  act(() => router.push(`/furnace/${furnaceId}/setup`));
  await pressButton('Delete furnace');
  expect(listAlertTimes(services)).toHaveLength(3);

  await pressButton('Delete');
  await advanceTime();

  expect(listAlertTimes(services)).toEqual([]);
});

it('replaces the alerts with those of a restored backup', async () => {
  const { services } = await renderDryHearth();
  await enableAlerts();
  const source = await createBackedUpDevice();
  const [furnace] = (await listFurnaces(source.connection)).records;
  const dryLog = applyEdits([enterCastEnd('12:05', '12:05')]);
  await saveRecord(source.connection, HEARTH_ENTRIES_TABLE, { ...dryLog.entries[0], furnaceId: furnace.id });
  await updatePreferences(source.connection, { alertFurnaceIds: [furnace.id] });
  const archive = await createBackupFile(source);
  services.files.pickFile.mockResolvedValue({
    name: 'Backup.ironstave',
    sizeBytes: archive.length,
    readBytes: async () => archive,
  });
  act(() => router.push('/restore'));
  await fillField('Recovery code', source.recoveryCode);
  await pressButton('Open a backup file');
  await pressButton('Restore');

  await pressButton('Replace and restore');
  await advanceTime();

  // The restored furnace has two tapholes: amber after 30 min and red after 60.
  expect(listAlertTimes(services)).toEqual(['12:20', '12:50', '13:05']);
});

it('offers the phone settings when the permission is denied', async () => {
  const { services } = await renderDryHearth();
  services.notifications.permission = 'denied';

  await enableAlerts();

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
