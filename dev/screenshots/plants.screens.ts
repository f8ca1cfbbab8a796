import { fillField, openSampleFurnace, openTab, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { addPlantCase } from '@/dev/playwright/plantActions';
import { captureReport, captureScreen } from './captureScreen';

const LONG_NAME = 'Bailadila and Donimalai washed fines, monsoon stockpile 4';

test('sinter plant', async ({ page }) => {
  await openSampleFurnace(page);
  await addPlantCase(page, 'Sinter plant');
  await captureScreen(page, 'plants/sinter');
  await fillField(page, 'Ore fines share', '88');
  await captureScreen(page, 'plants/sinter-blend-total');
  await pressButton(page, 'Scale shares to 100 %');
  await pressButton(page, 'Edit Ore fines');
  await fillField(page, 'Material name', LONG_NAME);
  await captureScreen(page, 'plants/material');
  await pressButton(page, 'Back');
  await fillField(page, 'Target B2', '2.35');
  await pressButton(page, 'Use in burden');
  await captureScreen(page, 'plants/use-in-burden');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add material');
  await captureScreen(page, 'plants/add-material');
  await pressButton(page, 'Close');
  await pressButton(page, 'Report');
  await captureReport(page, 'plants/sinter-report');
});

test('coke ovens and pellet plant', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Plants');
  await captureScreen(page, 'plants/tab-empty');
  await pressButton(page, 'Coke ovens');
  await captureScreen(page, 'plants/section-empty');
  await pressButton(page, 'New case');
  await fillField(page, 'Ovens', '670');
  await captureScreen(page, 'plants/coke');
  await pressButton(page, 'Report');
  await captureReport(page, 'plants/coke-report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Options for Coal blend 1');
  await pressButton(page, 'Duplicate');
  await pressButton(page, 'Options for Coal blend 1 copy');
  await pressButton(page, 'Rename');
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Rename');
  await captureScreen(page, 'plants/section');
  await pressButton(page, 'Back');
  await addPlantCase(page, 'Pellet plant');
  await fillField(page, 'Target B2', '0.5');
  await captureScreen(page, 'plants/pellet');
  await pressButton(page, 'Report');
  await captureReport(page, 'plants/pellet-report');
  await pressButton(page, 'Back');
  await openTab(page, 'Plants');
  await captureScreen(page, 'plants/tab');
});
