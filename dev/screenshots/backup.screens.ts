import {
  addFurnace,
  fillField,
  getButton,
  openSampleFurnace,
  pressButton,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/serverTest';
import { runSql } from '@/dev/server/temporaryDatabase';
import { captureScreen } from './captureScreen';

test('backup and restore', async ({ page, context, server }) => {
  await page.goto('/restore');
  await getButton(page, 'Find my online backup').waitFor();
  await captureScreen(page, 'backup/restore-empty');
  await fillField(page, 'Recovery code', '7K2QW M9XA4 TT0RB 5HNE8 CZ3VD G6JP1');
  await pressButton(page, 'Find my online backup');
  await captureScreen(page, 'backup/restore-mistyped');

  await openSampleFurnace(page);
  await addFurnace(page, { 'Furnace name': 'Blast furnace number one, east works (relined)' });
  await page.goto('/backup');
  await page.getByText('No online backup yet').waitFor();
  await captureScreen(page, 'backup/first');
  await context.setOffline(true);
  await pressButton(page, 'Back up now');
  await page.getByText('Offline, will retry').waitFor();
  await captureScreen(page, 'backup/offline');
  await context.setOffline(false);
  await pressButton(page, 'I have saved it');
  await page.getByText('Last backup').waitFor();
  await captureScreen(page, 'backup/done');
  await Promise.all([page.waitForResponse('**/backup/*'), pressButton(page, 'Back up now')]);
  await pressButton(page, /^Delete the online copy/);
  await captureScreen(page, 'backup/delete');
  await pressButton(page, 'Cancel');

  await runSql(server.databaseUrl, 'UPDATE backups SET revision_id = gen_random_uuid()');
  await runSql(
    server.databaseUrl,
    `UPDATE backup_revisions SET snapshot = snapshot || 'x' WHERE revision_number = 1`,
  );
  await pressButton(page, 'Back up now');
  await page.getByText('Needs your decision').waitFor();
  await captureScreen(page, 'backup/conflict');
  await pressButton(page, 'Look at the online copy');
  await pressButton(page, 'Find my online backup');
  await page.getByText('Opened and checked').waitFor();
  await captureScreen(page, 'backup/restore-preview');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'backup/restore-confirm');
  await pressButton(page, 'Cancel');
  await page.getByRole('radio', { name: /Earlier/ }).click();
  await page.getByText('Nothing was changed').waitFor();
  await captureScreen(page, 'backup/restore-damaged');
  await page.goto('/');
  await page.getByText('Backup has stopped').waitFor();
  await captureScreen(page, 'backup/home-alert');
});
