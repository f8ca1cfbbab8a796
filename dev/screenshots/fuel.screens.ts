import type { Page } from '@playwright/test';
import { fillField, openSampleFurnace, openTool, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { fillPeriods, fillPrices } from '@/dev/playwright/fuelActions';
import { captureReport, captureScreen } from './captureScreen';

function selectChoice(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

test.beforeEach(({ page }) => openSampleFurnace(page));

test('blast', async ({ page }) => {
  await openTool(page, 'Blast and fuel');
  await captureScreen(page, 'fuel/blast');
  await selectChoice(page, 'Heat');
  await captureScreen(page, 'fuel/heat');
  await selectChoice(page, 'Rist');
  await captureScreen(page, 'fuel/rist');
  await selectChoice(page, 'What if');
  await fillField(page, 'Oxygen enrichment', '9');
  await captureScreen(page, 'fuel/blast-red');
  await fillField(page, 'Oxygen enrichment', '20');
  for (const title of [
    'Tuyeres and blast',
    'Heat and efficiency',
    'Fuel analysis',
    'FeO and bound water',
    'Green ranges',
  ])
    await pressButton(page, title);
  await captureScreen(page, 'fuel/blast-unsolvable');
});

test('calibration', async ({ page }) => {
  await openTool(page, 'Blast and fuel');
  await pressButton(page, /^Calibrate to my furnace/);
  await captureScreen(page, 'fuel/calibration-empty');
  await fillField(page, 'Coke rate', '395');
  await fillField(page, 'CO utilisation', '58');
  await captureScreen(page, 'fuel/calibration-impossible');
  await fillField(page, 'CO utilisation', '47');
  await fillField(page, 'Top gas temperature', '150');
  await fillField(page, 'Blast volume', '4400');
  await captureScreen(page, 'fuel/calibration');
  await pressButton(page, 'Set as baseline');
  await page.getByText('Change from the baseline').waitFor();
  await fillField(page, 'Injected coal', '175');
  await captureScreen(page, 'fuel/blast-calibrated');
  await pressButton(page, 'Report');
  await captureReport(page, 'fuel/blast-report');
});

test('least cost', async ({ page }) => {
  await openTool(page, 'Least-cost burden');
  await captureScreen(page, 'fuel/cost-empty');
  await pressButton(page, 'Enter prices');
  await captureScreen(page, 'fuel/prices-empty');
  await fillPrices(page);
  await captureScreen(page, 'fuel/prices');
  await pressButton(page, 'See the cheapest charge');
  await page.getByText('Cheapest in limits').waitFor();
  await captureScreen(page, 'fuel/cost');
  await pressButton(page, 'Share limits');
  await fillField(page, 'Slag rate ceiling', '300');
  await captureScreen(page, 'fuel/cost-infeasible');
  await fillField(page, 'Slag rate ceiling', '');
  await pressButton(page, 'Report');
  await captureReport(page, 'fuel/cost-report');
});

test('least cost before the last price and after Apply', async ({ page }) => {
  await openTool(page, 'Least-cost burden');
  await pressButton(page, 'Enter prices');
  await fillField(page, 'Sinter price', '110');
  await pressButton(page, 'Back');
  await page.getByText('Some prices are missing').waitFor();
  await captureScreen(page, 'fuel/cost-partly-priced');
  await pressButton(page, 'Enter prices');
  await fillPrices(page);
  await pressButton(page, 'See the cheapest charge');
  await pressButton(page, 'Apply to burden');
  await page.waitForURL(/\/recipes\//);
  await captureScreen(page, 'fuel/cost-applied');
  await pressButton(page, 'Back');
  await openTool(page, 'Least-cost burden');
  await page.getByText(/already the cheapest/).waitFor();
  await captureScreen(page, 'fuel/cost-already-cheapest');
});

test('least cost with large prices and a long name', async ({ page }) => {
  await openTool(page, 'Least-cost burden');
  await pressButton(page, 'Enter prices');
  await fillPrices(page, 25_000);
  await pressButton(page, /^Currency/);
  await captureScreen(page, 'fuel/currency');
  await selectChoice(page, 'VND');
  await captureScreen(page, 'fuel/prices-large');
  await pressButton(page, 'See the cheapest charge');
  await pressButton(page, 'Back');
  await captureScreen(page, 'fuel/tools');
  await openTool(page, 'Burden and charge');
  await captureScreen(page, 'fuel/burden-cost');
  await pressButton(page, 'Edit Lump ore');
  await pressButton(page, 'Name and type');
  await fillField(page, 'Material name', 'Washed and calibrated lump ore, northern mine, 10 to 40 mm');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTool(page, 'Least-cost burden');
  await captureScreen(page, 'fuel/cost-large');
});

test('period comparison', async ({ page }) => {
  await openTool(page, 'Compare periods');
  await page.getByText(/^Why did the coke rate change/).waitFor();
  await captureScreen(page, 'fuel/comparison-empty');
  await pressButton(page, /^Saved periods/);
  await captureScreen(page, 'fuel/periods-empty');
  await pressButton(page, 'Back');
  await fillPeriods(page);
  await pressButton(page, 'Save the period before');
  await fillField(page, 'Name', 'November, before the stove 2 repair and the new coal blend');
  await pressButton(page, 'Save period');
  await pressButton(page, 'Coke coefficients');
  await captureScreen(page, 'fuel/comparison');
  await pressButton(page, 'Load the period after');
  await captureScreen(page, 'fuel/period-picker');
  await pressButton(page, 'Close');
  await pressButton(page, /^Saved periods/);
  await captureScreen(page, 'fuel/periods');
  await pressButton(page, 'Back');
  await pressButton(page, 'Report');
  await captureReport(page, 'fuel/comparison-report');
});
