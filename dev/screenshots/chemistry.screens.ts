import type { Page } from '@playwright/test';
import { fillField, openSampleFurnace, openTool, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { fillPrices } from '@/dev/playwright/fuelActions';
import { captureReport, captureScreen } from './captureScreen';

function selectChoice(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function createFurnaceOfKind(page: Page, kind: RegExp, innerVolume: string): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Create furnace');
  await fillField(page, 'Furnace name', 'BF 3');
  await selectChoice(page, kind);
  await fillField(page, 'Inner volume', innerVolume);
}

test('minor elements', async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Burden and charge');
  await selectChoice(page, 'Hot metal');
  await captureScreen(page, 'chemistry/metal-typical');
  await pressButton(page, /^Uses defaults/);
  await captureScreen(page, 'chemistry/defaults');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit Lump ore');
  await pressButton(page, 'Minor elements');
  await fillField(page, 'Fe', '43');
  await fillField(page, 'TiO₂', '12');
  await fillField(page, 'P', '0.09');
  await captureScreen(page, 'chemistry/material');
  await pressButton(page, 'Back');
  await selectChoice(page, 'Loads');
  await pressButton(page, /^TiO₂ load/);
  await captureScreen(page, 'chemistry/loads');
  await pressButton(page, 'Report');
  await captureReport(page, 'chemistry/report');
});

test('fuel reports', async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Burden and charge');
  await pressButton(page, 'Edit Coke');
  await fillField(page, 'Ash', '14');
  await pressButton(page, 'Ash analysis');
  await captureScreen(page, 'chemistry/coke');
  await pressButton(page, 'Use the report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Gas, hydrogen, oil and tar');
  await fillField(page, 'Natural gas volume', '40');
  await pressButton(page, 'Natural gas analysis');
  await pressButton(page, 'Coal analysis');
  await captureScreen(page, 'chemistry/fuels');
});

test('specification and calibration', async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Burden and charge');
  await pressButton(page, /^Calibrate the hot metal/);
  await captureScreen(page, 'chemistry/calibration-empty');
  await fillField(page, 'Hot metal P', '0.05');
  await fillField(page, 'Hot metal S', '0.04');
  await fillField(page, 'Slag K₂O + Na₂O', '0.6');
  await captureScreen(page, 'chemistry/calibration');
  await fillField(page, 'Hot metal Ti', '0.9');
  await captureScreen(page, 'chemistry/calibration-error');
  await fillField(page, 'Hot metal Ti', '');
  await pressButton(page, 'Calibrate');
  await pressButton(page, /^Hot metal specification/);
  await fillField(page, 'S green up to', '0.035');
  await captureScreen(page, 'chemistry/specification');
  await selectChoice(page, 'Loads');
  await captureScreen(page, 'chemistry/load-limits');
});

test('stock and shares', async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Burden and charge');
  await pressButton(page, /^Enter as shares/);
  await fillField(page, 'Sinter share', '60');
  await fillField(page, 'Coke rate', '370');
  await captureScreen(page, 'chemistry/shares');
  await pressButton(page, 'Use these weights');
  await pressButton(page, 'Stock');
  await captureScreen(page, 'chemistry/stock');
  await pressButton(page, 'Charge Limestone');
  await captureScreen(page, 'chemistry/stock-empty');
});

test('break-even prices', async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Least-cost burden');
  await pressButton(page, 'Enter prices');
  await fillPrices(page);
  await pressButton(page, 'See the cheapest charge');
  await pressButton(page, /^Price an offer/);
  await pressButton(page, 'Add material');
  await pressButton(page, 'HBI');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Hot metal and load limits');
  await fillField(page, 'P green up to', '0.11');
  await captureScreen(page, 'chemistry/break-even');
  await pressButton(page, 'Report');
  await captureReport(page, 'chemistry/cost-report');
});

test('pellets and gas', async ({ page }) => {
  await createFurnaceOfKind(page, /^Pellets and gas/, '1800');
  await pressButton(page, 'Create furnace');
  await openTool(page, 'Blast and fuel');
  await captureScreen(page, 'chemistry/gas-blast');
  await pressButton(page, 'Back');
  await openTool(page, 'Compare periods');
  await pressButton(page, 'Gas, hydrogen, oil and tar');
  await fillField(page, 'Coke rate before', '458');
  await fillField(page, 'Coke rate after', '440');
  await fillField(page, 'Natural gas before', '70');
  await fillField(page, 'Natural gas after', '85');
  await captureScreen(page, 'chemistry/gas-periods');
});

test('charcoal', async ({ page }) => {
  await createFurnaceOfKind(page, /^Charcoal/, '30');
  await captureScreen(page, 'chemistry/new-charcoal');
  await pressButton(page, 'Create furnace');
  await openTool(page, 'Burden and charge');
  await selectChoice(page, 'Hot metal');
  await captureScreen(page, 'chemistry/charcoal-burden');
  await pressButton(page, 'Back');
  await openTool(page, 'Blast and fuel');
  await captureScreen(page, 'chemistry/charcoal-blast');
});
