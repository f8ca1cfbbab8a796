import type { Page } from '@playwright/test';
import {
  addFurnace,
  fillField,
  getButton,
  openSampleFurnace,
  openTool,
  pressButton,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { captureAngles, captureMoments, waitForScene } from './captureScene';
import { captureReport, captureScreen } from './captureScreen';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => openSampleFurnace(page));

async function applyPreset(page: Page, title: RegExp): Promise<void> {
  await pressButton(page, 'Presets');
  await pressButton(page, title);
}

test('charging matrix', async ({ page }) => {
  await openTool(page, 'Charging matrix');
  await captureAngles(page, 'charging/scene');
  await page.getByRole('radio', { name: /^Coke/ }).click();
  await captureMoments(page, 'charging/scene', [500, 12_000]);
  await fillField(page, 'Coke ring 1 angle', '48');
  await captureScreen(page, 'charging/wall-hit');
  await fillField(page, 'Coke ring 2 angle', '60');
  await getButton(page, 'Presets').scrollIntoViewIfNeeded();
  await captureScreen(page, 'charging/invalid');
  await fillField(page, 'Coke ring 2 angle', '');
  await pressButton(page, 'Report');
  await captureReport(page, 'charging/report');
});

test('charging sequence', async ({ page }) => {
  await openTool(page, 'Charging matrix');
  await pressButton(page, 'Add a batch');
  await captureScreen(page, 'charging/add-batch');
  await pressButton(page, /^Centre coke/);
  await pressButton(page, 'Add a batch');
  await pressButton(page, /^Ore/);
  await waitForScene(page);
  await captureScreen(page, 'charging/sequence');
  await pressButton(page, 'Report');
  await captureReport(page, 'charging/sequence-report');
});

test('permeability', async ({ page }) => {
  await openTool(page, 'Charging matrix');
  await applyPreset(page, /^No centre coke/);
  await pressButton(page, 'Permeability');
  await captureScreen(page, 'permeability/off-target');
  await pressButton(page, 'Suggest a matrix');
  await getButton(page, /^Apply/).waitFor();
  await captureScreen(page, 'permeability/suggestion');
  await pressButton(page, /^Apply/);
  await pressButton(page, 'Report');
  await captureReport(page, 'permeability/report');
});

test('bell top', async ({ page }) => {
  await addFurnace(
    page,
    { 'Furnace name': 'Mini blast furnace no. 2, eastern pig iron works', 'Inner volume': '450' },
    'Bell top',
  );
  await openTool(page, 'Charging matrix');
  await waitForScene(page);
  await captureScreen(page, 'charging/bell');
  await pressButton(page, /^See it inside/);
  await waitForScene(page);
  await captureScreen(page, 'interior/bell');
  await pressButton(page, 'Back');
  await fillField(page, 'Bell diameter', '4.3');
  await captureScreen(page, 'charging/no-layers');
  await pressButton(page, /^See it inside/);
  await captureScreen(page, 'interior/no-layers');
});
