import { addFurnace, fillField, openTab, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { captureScreen } from './captureScreen';

test('home and furnace setup', async ({ page }) => {
  await page.goto('/');
  await page.getByText('Add your first furnace').waitFor();
  await captureScreen(page, 'home/empty');
  await pressButton(page, 'Create furnace');
  await fillField(page, 'Furnace name', 'BF 2');
  await fillField(page, 'Working volume', '3400');
  await captureScreen(page, 'furnace/new');
  await fillField(page, 'Inner volume', '3000');
  await captureScreen(page, 'furnace/conflict');
  await fillField(page, 'Inner volume', '');
  await pressButton(page, 'Create furnace');
  await addFurnace(
    page,
    { 'Furnace name': 'Blast furnace number one, east works (relined)', 'Inner volume': '650' },
    'Bell top',
  );
  await captureScreen(page, 'furnace/tab');
  await pressButton(page, 'Furnace setup');
  await pressButton(page, 'More dimensions');
  await captureScreen(page, 'furnace/setup');
  await pressButton(page, 'Delete furnace');
  await captureScreen(page, 'furnace/delete');
  await pressButton(page, 'Cancel');
  await openTab(page, 'Home');
  await captureScreen(page, 'home/furnaces');
});

test('more', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'More');
  await captureScreen(page, 'more/menu');
  await pressButton(page, /^About and disclaimer/);
  await captureScreen(page, 'more/about');
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown');
  await page.getByText('This link leads nowhere').waitFor();
  await captureScreen(page, 'more/not-found');
});
