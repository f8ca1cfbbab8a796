import { gunzipSync } from 'node:zlib';
import { expect } from '@playwright/test';
import {
  fillField,
  getField,
  openSampleFurnace,
  openTab,
  openTool,
  pressButton,
  readSharedContent,
} from '@/dev/playwright/appActions';
import { connectToServer, readRecoveryCode, sendDesktopRequest, test } from '@/dev/playwright/serverTest';
import { decryptArchive } from '@/lib/backup/encryption';
import { deriveBackupKeys, recoveryCodeSchema } from '@/lib/backup/recoveryCode';

/** Returns every row that the app holds, by exporting a backup file. */
async function exportSnapshot(page, recoveryCode) {
  await page.goto('/backup');
  const archive = await readSharedContent(page, /^Export a backup file/);
  const { encryptionKey } = deriveBackupKeys(recoveryCodeSchema.parse(recoveryCode));
  return gunzipSync((await decryptArchive(encryptionKey, archive)).content).toString();
}

test('a backup through the server restores identical data in a fresh profile', async ({
  page,
  browser,
  server,
}) => {
  test.slow();
  await openSampleFurnace(page);
  await openTool(page, 'Burden and charge');
  await fillField(page, 'Pellet weight', '9321');
  await openTab(page, 'More');
  await pressButton(page, /^Backup and restore/);
  await pressButton(page, 'Back up now');
  await page.getByRole('group', { name: /^Last backup/ }).waitFor();
  const recoveryCode = await readRecoveryCode(page);

  const freshPage = await browser.newPage();
  await connectToServer(freshPage.context(), server);
  await freshPage.goto('/');
  await pressButton(freshPage, 'Restore from backup');
  await fillField(freshPage, 'Recovery code', recoveryCode);
  await pressButton(freshPage, 'Find my online backup');
  await pressButton(freshPage, 'Restore');
  await openTab(freshPage, 'Furnace');
  await openTool(freshPage, 'Burden and charge');

  await expect(getField(freshPage, 'Pellet weight')).toHaveValue('9321');
  expect(await exportSnapshot(freshPage, recoveryCode)).toEqual(await exportSnapshot(page, recoveryCode));
  await freshPage.close();
});

test('a backup made offline is sent on reconnection', async ({ page, context }) => {
  await page.goto('/backup');
  await page.getByText('No online backup yet').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Back up now');
  await page.getByText('Offline, will retry').waitFor();

  await context.setOffline(false);

  await expect(page.getByRole('group', { name: /^Last backup/ })).toBeVisible();
});

test('approving a desktop request on the admin site mails the download link', async ({ page, server }) => {
  await page.goto('/more/desktop');
  await sendDesktopRequest(page);
  await page.getByText('Request sent').waitFor();

  await page.goto(`${server.url}/admin`);
  await pressButton(page, 'Approve and send link');

  await expect
    .poll(() => server.mails.map((mail) => mail.source).join())
    .toContain('https://example.test/desktop');
});
