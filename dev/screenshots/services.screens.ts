import { fillField, getButton, openTab, pressButton } from '@/dev/playwright/appActions';
import { sendDesktopRequest, test } from '@/dev/playwright/serverTest';
import { captureScreen } from './captureScreen';

const SUGGESTION =
  'Please show the alkali and zinc load per tonne of hot metal beside the slag figures, with a limit that we can set for each furnace.';

test('suggestions, desktop request and the queue', async ({ page, context, server }) => {
  await page.goto('/');
  await page.getByText('Add your first furnace').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Suggest');
  await fillField(page, 'Your suggestion', SUGGESTION);
  await captureScreen(page, 'services/suggest');
  await pressButton(page, 'Send suggestion');
  await page.getByText('Offline, will retry').waitFor();
  await captureScreen(page, 'services/suggest-offline');
  await pressButton(page, 'Done');

  await openTab(page, 'More');
  await pressButton(page, /^Desktop version/);
  await pressButton(page, 'Send request');
  await captureScreen(page, 'services/desktop-invalid');
  await sendDesktopRequest(page);
  await captureScreen(page, 'services/desktop-offline');
  // The last "Done" belongs to the keyboard toolbar.
  await getButton(page, 'Done').first().click();
  await captureScreen(page, 'services/more');
  await pressButton(page, /^Waiting to send/);
  await captureScreen(page, 'services/pending');
  await context.setOffline(false);
  await page.getByText('Nothing is waiting').waitFor();
  await captureScreen(page, 'services/pending-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Send a suggestion/);
  await captureScreen(page, 'services/suggestions');
  await pressButton(page, 'Back');
  await pressButton(page, /^Privacy/);
  await captureScreen(page, 'services/privacy');

  await page.goto(`${server.url}/admin`);
  await captureScreen(page, 'services/admin-requests');
  await page.goto(`${server.url}/admin/suggestions`);
  await captureScreen(page, 'services/admin-suggestions');
});

test('update banners and a refused purchase', async ({ page }) => {
  const storeUrls = { android: 'https://example.test/store' };
  for (const [name, minSupported] of Object.entries({ available: '1.0.0', required: '12.0.0' })) {
    await page.route('**/version', (route) =>
      route.fulfill({ json: { latest: '12.10.0', minSupported, storeUrls } }),
    );
    await page.goto('/');
    await getButton(page, 'Update').waitFor();
    await captureScreen(page, `services/update-${name}`);
  }

  await page.route('**/entitlements/verify', (route) => route.fulfill({ json: { status: 'refused' } }));
  await page.goto('/premium');
  await pressButton(page, /^Unlock Premium/);
  await page.getByText('This purchase is not valid').waitFor();
  await captureScreen(page, 'premium/refused');
});
