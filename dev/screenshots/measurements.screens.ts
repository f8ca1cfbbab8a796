import type { Page } from '@playwright/test';
import {
  fillField,
  getField,
  openSampleFurnace,
  openTab,
  openTool,
  pressButton,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import { seedFurnaceLog } from '@/dev/playwright/seedFurnaceLog';
import { captureScreen } from './captureScreen';

async function openLoggedTool(page: Page, title: string): Promise<void> {
  await seedFurnaceLog(page, 30);
  await openTab(page, 'Furnace');
  await openTool(page, title);
}

test.beforeEach(async ({ page }) => {
  await setClock(page, '16:10', 27);
});

test('an empty log', async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Burden and charge');
  await pressButton(page, /^Slag bands/);
  await pressButton(page, 'Use my furnace’s range');
  await page.getByText('No range yet').waitFor();
  await captureScreen(page, 'measurements/ranges-empty');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Calibrate the hot metal/);
  await pressButton(page, /^Take from the log/);
  await page.getByText('Nothing to take').waitFor();
  await captureScreen(page, 'measurements/period-empty');
});

test('the burden and its flux', async ({ page }) => {
  await openLoggedTool(page, 'Burden and charge');
  await page.getByText('Measured', { exact: true }).waitFor();
  await captureScreen(page, 'measurements/slag');
  await page.getByRole('radio', { name: 'Hot metal', exact: true }).click();
  await captureScreen(page, 'measurements/metal');
  await pressButton(page, /^Balance the flux/);
  await page.getByRole('switch', { name: 'Correct by the measured slag' }).click();
  await captureScreen(page, 'measurements/flux');
  await pressButton(page, 'Back');
  await pressButton(page, /^Slag bands/);
  await pressButton(page, 'Use my furnace’s range');
  await page.getByText('Basicity B2').last().waitFor();
  await captureScreen(page, 'measurements/ranges');
  await pressButton(page, 'Use these ranges');
  await captureScreen(page, 'measurements/bands');
});

test('a burden change', async ({ page }) => {
  await openLoggedTool(page, 'Burden and charge');
  await fillField(page, 'Coke weight', '');
  await getField(page, 'Coke weight').pressSequentially('16400');
  await pressButton(page, 'Back');
  await openTool(page, 'Thermal state');
  await page.getByText(/^Descending/).waitFor();
  await captureScreen(page, 'measurements/burden-change');
});

test('the calibration', async ({ page }) => {
  await openLoggedTool(page, 'Blast and fuel');
  await pressButton(page, /^Calibrate to my furnace/);
  await pressButton(page, /^Take from the log/);
  await page.getByText('Mean', { exact: true }).waitFor();
  await captureScreen(page, 'measurements/calibration-period');
  await pressButton(page, 'Use these means');
  await captureScreen(page, 'measurements/calibration');
});

test('the comparison', async ({ page }) => {
  await openLoggedTool(page, 'Compare periods');
  for (const name of [/^Period before/, /^Period after/]) {
    await pressButton(page, name);
    await pressButton(page, 'Use these means');
  }
  await captureScreen(page, 'measurements/comparison');
});
