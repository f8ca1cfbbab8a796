import type { BrowserContext, Page } from '@playwright/test';
import { DEV_VARIABLES } from '@/dev/server/buildDevServer';
import { startTemporaryServer, type TemporaryServer } from '@/dev/server/startTemporaryServer';
import { fillField, pressButton } from './appActions';
import { test as appTest } from './appTest';

/** Makes every page that `context` opens from now on use `server`. */
export async function connectToServer(context: BrowserContext, server: TemporaryServer): Promise<void> {
  await context.addInitScript((url) => {
    if (location.protocol === 'http:') localStorage.setItem('fake.apiBaseUrl', url);
  }, server.url);
}

/** An app test with the real server on a database of its own. */
export const test = appTest.extend<{ server: TemporaryServer }>({
  httpCredentials: { username: DEV_VARIABLES.ADMIN_USERNAME, password: DEV_VARIABLES.ADMIN_PASSWORD },
  server: [
    async ({ context }, runTest) => {
      const server = await startTemporaryServer();
      await connectToServer(context, server);
      await runTest(server);
      await context.close();
      await server.stopServer();
    },
    { auto: true },
  ],
});

export function readRecoveryCode(page: Page): Promise<string> {
  return page.getByRole('group', { name: /^Recovery code/ }).innerText();
}

/** Fills and sends the form of the open Desktop version screen. */
export async function sendDesktopRequest(page: Page): Promise<void> {
  await fillField(page, 'Your name', 'Test Requester');
  await fillField(page, 'Email', 'ironmaking.technology@example.test');
  await fillField(page, 'Plant, company or college', 'East Works');
  await pressButton(page, 'Send request');
}
