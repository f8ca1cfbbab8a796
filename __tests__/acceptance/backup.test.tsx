import { act, screen } from '@testing-library/react-native';
import { FakeApiServer } from '@/__tests__/support/FakeApiServer';
import { pressButton, renderApp } from '@/__tests__/support/renderApp';
import { findBackupMeta } from '@/lib/storage/tables/system/backupMeta';

it('acceptance 9: an offline backup shows "Offline, will retry" and completes after reconnecting', async () => {
  const network = Object.assign(new FakeApiServer(), { isOnline: false });
  const { connection } = await renderApp('/backup', { services: { network } });

  await pressButton('Back up now');
  expect(await screen.findByText('Offline, will retry')).toBeOnTheScreen();
  expect((await findBackupMeta(connection)).lastBackupAt).toBeNull();

  act(() => network.restoreConnection());
  expect(await screen.findByText('Last backup')).toBeOnTheScreen();
  expect((await findBackupMeta(connection)).lastBackupAt).toEqual(expect.any(String));
});
