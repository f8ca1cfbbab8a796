import { fillField, openSampleFurnace, openTool, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { captureReport, captureScreen } from './captureScreen';

test.beforeEach(({ page }) => openSampleFurnace(page));

test('burden', async ({ page }) => {
  await openTool(page, 'Burden and charge');
  await captureScreen(page, 'burden/green');
  await pressButton(page, /^Uses defaults/);
  await captureScreen(page, 'burden/defaults');
  await pressButton(page, 'Close');
  await pressButton(page, 'How is this calculated?');
  await captureScreen(page, 'burden/method');
  await pressButton(page, 'Close');
  await fillField(page, 'Sinter weight', '1.2.3');
  await captureScreen(page, 'burden/invalid');
  await fillField(page, 'Sinter weight', '46000');
  await fillField(page, 'Slag Al₂O₃', '22');
  await captureScreen(page, 'burden/red');
  await pressButton(page, 'Report');
  await captureScreen(page, 'burden/report');
  await captureReport(page, 'burden/report');
});

test('material and bands', async ({ page }) => {
  await openTool(page, 'Burden and charge');
  await pressButton(page, 'Edit Sinter');
  await fillField(page, 'Al₂O₃', '3,3');
  await captureScreen(page, 'burden/material');
  await pressButton(page, 'About Al₂O₃');
  await captureScreen(page, 'burden/input-help');
  await pressButton(page, 'Close');
  await fillField(page, 'Fe', '95');
  await captureScreen(page, 'burden/material-error');
  await fillField(page, 'Fe', '');
  await pressButton(page, 'Back');
  await pressButton(page, /^Slag bands/);
  await captureScreen(page, 'burden/bands');
});

test('flux and recipes', async ({ page }) => {
  await openTool(page, 'Recipes');
  await captureScreen(page, 'flux/recipes-empty');
  await pressButton(page, 'Save current burden');
  await captureScreen(page, 'flux/recipe-name');
  await pressButton(page, 'Save recipe');
  await captureScreen(page, 'flux/recipes');
  await pressButton(page, 'Back');
  await openTool(page, 'Flux balance');
  await captureScreen(page, 'flux/solved');
  await page.getByRole('checkbox', { name: /^Quartzite/ }).click();
  await captureScreen(page, 'flux/unreachable');
  await page.getByRole('checkbox', { name: /^Quartzite/ }).click();
  await pressButton(page, 'Apply to burden');
  await page.getByText('Send to stockhouse').waitFor();
  await captureScreen(page, 'flux/comparison');
});
