import type { Browser, Page } from '@playwright/test';
import { fillField, getButton, pressButton, readSharedContent } from './appActions';
import { pickTime } from './clockActions';

/** Opens `path` through the browser's history, which is many times faster than starting the app again. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Returns the routine file of the selected furnace. */
export async function sendFurnace(page: Page): Promise<Buffer> {
  await openPath(page, '/send');
  return readSharedContent(page, 'Send file');
}

/** Opens `buffer` under the name that a messaging app might give it. */
export async function openReceivedFile(page: Page, buffer: Buffer): Promise<void> {
  await openPath(page, '/receive');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Open a received file/);
  await (
    await chooserPromise
  ).setFiles({ name: 'DOC-0007.bin', mimeType: 'application/octet-stream', buffer });
}

/** Accepts `file`, and waits until it is merged. */
export async function acceptFurnace(page: Page, file: Buffer): Promise<void> {
  await openReceivedFile(page, file);
  await pressButton(page, 'Accept handover');
  await getButton(page, 'Open the furnace').waitFor();
}

/** Opens a browser profile with a database of its own, whose user is `userName`. */
export async function openProfile(browser: Browser, userName: string): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  await page.goto('/more');
  await pressButton(page, /^Your name/);
  await fillField(page, 'Your name (optional)', userName);
  await pressButton(page, 'Done');
  return page;
}

/** Creates a furnace and returns its path, under which its tools are. */
export async function createSharedFurnace(page: Page, name = 'BF 2'): Promise<string> {
  await openPath(page, '/new-furnace');
  await fillField(page, 'Furnace name', name);
  await fillField(page, 'Working volume', '1870');
  await page.getByRole('radio', { name: 'Bell-less top', exact: true }).click();
  await pressButton(page, 'Create furnace');
  await pressButton(page, 'Furnace setup');
  await page.waitForURL(/\/setup/);
  return new URL(page.url()).pathname.replace(/\/setup$/, '');
}

/** Logs a finished dry cast on taphole 1 between two times of today. */
export async function logCast(
  page: Page,
  furnacePath: string,
  opened: string,
  closed: string,
): Promise<void> {
  await openPath(page, `${furnacePath}/casts`);
  await pressButton(page, 'Add a cast');
  await pickTime(page, 'Opened', opened);
  await pickTime(page, 'Closed', closed);
  await page.getByRole('radio', { name: 'Dry', exact: true }).click();
  await pressButton(page, 'Save');
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}
