import type { Page } from '@playwright/test';
import { getButton, openTab, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import { createPageConnection } from '@/dev/playwright/createPageConnection';
import { captureScreen } from './captureScreen';

const TOOL_PATHS = [
  'hearth',
  'casts',
  'thermal',
  'corrections',
  'delays',
  'day',
  'days',
  'trends',
  'cooling',
  'hearth-wear',
];

async function openSampleTool(page: Page, toolPath: string): Promise<void> {
  const [{ id }] = await createPageConnection(page).getAllAsync<{ id: string }>(
    'SELECT id FROM furnaces',
    [],
  );
  await page.goto(`/furnace/${id}/${toolPath}`);
  await getButton(page, 'Back').waitFor();
}

test.beforeEach(async ({ page }) => {
  await setClock(page, '13:20', 24);
  await page.goto('/');
  await pressButton(page, 'Explore a sample furnace');
  await getButton(page, 'Explore a sample furnace').waitFor({ state: 'hidden', timeout: 60_000 });
});

test('the history of the sample', async ({ page }) => {
  test.slow();
  for (const toolPath of TOOL_PATHS) {
    await openSampleTool(page, toolPath);
    await captureScreen(page, `sample/${toolPath}`);
  }
});

test('the sample three days later', async ({ page }) => {
  await openTab(page, 'Furnace');
  await captureScreen(page, 'sample/notice');
  await setClock(page, '09:00', 27);
  await captureScreen(page, 'sample/ended');
  await openTab(page, 'Home');
  await captureScreen(page, 'sample/ended-home');
  await openSampleTool(page, 'hearth');
  await captureScreen(page, 'sample/ended-hearth');
  await pressButton(page, 'Taphole 1 opened');
  await getButton(page, 'Undo').waitFor();
  await page.goto('/furnace');
  await pressButton(page, 'Reset the sample');
  await captureScreen(page, 'sample/reset');
  await pressButton(page, 'Reset');
  await page.getByText('This is a sample').waitFor();
  await pressButton(page, 'Make it mine');
  await page.getByText(/^Setup copied/).waitFor();
  await captureScreen(page, 'sample/copied');
});
