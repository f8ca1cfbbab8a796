import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FakeApiServer } from '@/__tests__/support/FakeApiServer';
import { advanceTime, fillField, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { addNamedFurnace, createBackedUpDevice, dumpTables } from '@/__tests__/support/testDevice';
import { createRecoveryCode, deriveBackupKeys, recoveryCodeSchema } from '@/lib/backup/recoveryCode';
import { createBackupFile } from '@/lib/features/system/backup/createBackup';

const HALF_HOUR_MS = 1_801_000;

async function renderAfterFirstBackup() {
  const network = new FakeApiServer();
  const app = await renderApp('/backup', { services: { network } });
  await pressButton('Back up now');
  await screen.findByText('Last backup');
  return { ...app, network };
}

describe('backup', () => {
  it('uploads nothing before the first manual backup', async () => {
    const network = new FakeApiServer();
    await renderApp('/backup', { services: { network } });
    await pressButton(/^Export a backup file/);

    await advanceTime(HALF_HOUR_MS);
    await advanceTime();

    expect(network.revisions).toEqual([]);
  });

  it.each([
    [true, 2],
    [false, 1],
  ])('with automatic backup %s, holds %i revision(s) after a change', async (isAutomatic, expectedCount) => {
    const { connection, network } = await renderAfterFirstBackup();
    fireEvent(screen.getByLabelText('Automatic backup'), 'valueChange', isAutomatic);
    await advanceTime();
    await addNamedFurnace(connection, 'BF 3');

    await advanceTime(HALF_HOUR_MS);
    await advanceTime();

    expect(network.revisions).toHaveLength(expectedCount);
  });

  it('copies the recovery code of the uploaded backup', async () => {
    const { services, network } = await renderAfterFirstBackup();

    await pressButton('Copy');

    const { deviceId } = deriveBackupKeys(
      recoveryCodeSchema.parse(services.clipboard.writeText.mock.lastCall[0]),
    );
    expect([...network.revisionsByDeviceId.keys()]).toEqual([deviceId]);
  });

  it('reminds on Home of a recovery code that is not saved', async () => {
    await renderAfterFirstBackup();

    await pressButton('Back');

    expect(await screen.findByText('A new phone needs it to open your backup.')).toBeOnTheScreen();
  });

  it('reports on Home that the server is full', async () => {
    const { network } = await renderAfterFirstBackup();
    const [deviceId] = network.revisionsByDeviceId.keys();
    network.errorStatusByPath[`/backup/${deviceId}`] = 507;
    await pressButton('Back up now');
    await screen.findByText('Server full, will retry');

    await pressButton('Back');

    expect(await screen.findByText('Backup has stopped')).toBeOnTheScreen();
  });

  it('uploads a change when the app goes to the background', async () => {
    const { connection, network } = await renderAfterFirstBackup();
    await addNamedFurnace(connection, 'BF 3');
    AppState.currentState = 'background';

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    await advanceTime();

    expect(network.revisions).toHaveLength(2);
  });

  it('saves a backup file', async () => {
    const { services } = await renderApp('/backup');

    await pressButton(/^Export a backup file/);

    expect(services.files.saveFile.mock.lastCall[0].name).toMatch(/^Backup-.*\.ironstave$/);
  });

  it('replaces the backup of another device only after confirmation', async () => {
    const { network } = await renderAfterFirstBackup();
    network.revisions[0].revisionId = crypto.randomUUID();
    await pressButton('Back up now');
    await pressButton('Keep this phone’s work');
    expect(network.revisions).toHaveLength(1);

    await pressButton('Replace online copy');
    await screen.findByRole('button', { name: 'Back up now' });

    expect(network.revisions).toHaveLength(2);
  });

  it('does not upload again after the online copy is deleted', async () => {
    const { network } = await renderAfterFirstBackup();

    await pressButton(/^Delete the online copy/);
    await pressButton('Delete online copy');
    await advanceTime(HALF_HOUR_MS);
    await advanceTime();

    expect(network.revisions).toEqual([]);
  });
});

describe('restore', () => {
  it('restores an online backup on a fresh install', async () => {
    const source = await createBackedUpDevice();
    const app = await renderApp('/', { services: { network: source.server } });
    await pressButton('Restore from backup');
    await fillField('Recovery code', source.recoveryCode.toLowerCase());
    await pressButton('Find my online backup');

    await pressButton('Restore');

    expect(await dumpTables(app)).toEqual(await dumpTables(source));
  });

  it('replaces existing work with a backup file only after confirmation', async () => {
    const source = await createBackedUpDevice();
    const archive = await createBackupFile(source);
    const app = await renderApp('/restore', { seed: (connection) => addNamedFurnace(connection, 'Local') });
    const oldTables = await dumpTables(app);
    app.services.files.pickFile.mockResolvedValue({
      name: 'Backup.ironstave',
      sizeBytes: archive.length,
      readBytes: async () => archive,
    });
    await fillField('Recovery code', source.recoveryCode);
    await pressButton('Open a backup file');
    await pressButton('Restore');
    expect(await dumpTables(app)).toEqual(oldTables);

    await pressButton('Replace and restore');

    expect(await dumpTables(app)).toEqual(await dumpTables(source));
  });

  it.each([
    ['a mistyped code', 'A'.repeat(30), true, /typing mistake/],
    ['a code without a backup', createRecoveryCode(), true, /No online backup was found/],
    ['no connection', createRecoveryCode(), false, /cannot be reached/],
  ])('explains %s', async (_description, recoveryCode, isOnline, expectedText) => {
    await renderApp('/restore', { services: { network: Object.assign(new FakeApiServer(), { isOnline }) } });
    await fillField('Recovery code', recoveryCode);

    await pressButton('Find my online backup');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
