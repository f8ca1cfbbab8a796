import type { Page } from '@playwright/test';
import { addFurnace, fillField, getButton, openTab, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import { selectOption } from '@/dev/playwright/roundActions';
import { TOOL_GROUP_LABELS } from '@/lib/features/dashboard/tools/toolCatalog';
import { captureScreen } from './captureScreen';

const SEARCH_LABEL = 'Tool, symptom, input or term';

async function exploreSample(page: Page): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Explore a sample furnace');
  await getButton(page, /^Output trend/).waitFor({ timeout: 60_000 });
}

test.beforeEach(async ({ page }) => {
  await setClock(page, '16:10', 27);
});

test('home without a furnace', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Explore a sample furnace').waitFor();
  await captureScreen(page, 'home/empty');
});

test('home of a logged furnace', async ({ page }) => {
  await exploreSample(page);
  await captureScreen(page, 'home/logged');
  await pressButton(page, /^Fuel trend/);
  await getButton(page, 'Compare Fuel rate with another figure').waitFor();
  await pressButton(page, 'Back');
  for (const label of Object.values(TOOL_GROUP_LABELS)) {
    await selectOption(page, label);
    await captureScreen(page, `furnace/${label.toLowerCase()}`);
  }
});

test('home of several furnaces', async ({ page }) => {
  await exploreSample(page);
  for (const name of ['BF 1', 'BF 2', 'BF 3'])
    await addFurnace(page, { 'Furnace name': name, 'Inner volume': '1500' });
  await pressButton(page, /^Change furnace/);
  await captureScreen(page, 'furnace/choice');
  await pressButton(page, 'Close');
  await openTab(page, 'Home');
  await captureScreen(page, 'home/four-furnaces');
});

test('home of a calculated furnace, and the search', async ({ page }) => {
  await page.goto('/new-furnace');
  await fillField(page, 'Furnace name', 'BF 2');
  await fillField(page, 'Working volume', '1900');
  await pressButton(page, 'Create furnace');
  await openTab(page, 'Home');
  await captureScreen(page, 'home/calculated');
  await pressButton(page, 'Search');
  await captureScreen(page, 'search/start');
  await fillField(page, SEARCH_LABEL, 'silicon');
  await captureScreen(page, 'search/results');
  await fillField(page, SEARCH_LABEL, 'qqqq');
  await captureScreen(page, 'search/none');
});
