import { addFurnace, openSampleFurnace, openTool, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { dragFingers } from '@/dev/playwright/touchActions';
import { SCENARIOS } from '@/lib/features/furnace/interior/scenarios';
import { SCENARIO_IDS } from '@/lib/scenes/furnace/interior/scenarioLayout';
import { captureAngles, captureMoments, captureScene, waitForScene } from './captureScene';
import { captureScreen } from './captureScreen';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('at phone resolution', () => {
  test.use({ deviceScaleFactor: 2 });

  test('interior', async ({ page }) => {
    await openSampleFurnace(page);
    await openTool(page, 'Furnace interior');
    await captureScene(page, 'interior/scene');
    await captureAngles(page, 'interior/scene');
    await pressButton(page, /^Cohesive zone/);
    await captureScreen(page, 'interior/zone');
  });
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('pinch on the hearth', async ({ page }) => {
    await openSampleFurnace(page);
    await openTool(page, 'Furnace interior');
    await waitForScene(page);
    await dragFingers(
      page,
      [
        { x: 120, y: 490 },
        { x: 170, y: 490 },
      ],
      [
        { x: 70, y: 440 },
        { x: 220, y: 440 },
      ],
    );
    await captureScene(page, 'interior/pinched');
  });
});

test('scenarios without a furnace', async ({ page }) => {
  await page.goto('/scenarios/hanging');
  for (const scenarioId of SCENARIO_IDS) {
    await page.getByRole('radio', { name: SCENARIOS[scenarioId].title, exact: true }).click();
    await captureScene(page, `scenarios/${scenarioId}`);
    await captureMoments(page, `scenarios/${scenarioId}`, [1500, 1800]);
  }
  await captureScreen(page, 'scenarios/screen');
});

test('large furnace with an open wall, dragged', async ({ page }) => {
  await openSampleFurnace(page);
  await addFurnace(page, { 'Furnace name': 'BF 1', 'Inner volume': '5500' });
  await openTool(page, 'Charging matrix');
  await pressButton(page, 'Presets');
  await captureScreen(page, 'charging/presets');
  await pressButton(page, /^Open wall/);
  await pressButton(page, /^See it inside/);
  await waitForScene(page);
  await captureScreen(page, 'interior/large');
  await page.mouse.move(80, 300);
  await page.mouse.down();
  await page.mouse.move(180, 310, { steps: 5 });
  await page.mouse.up();
  await captureScene(page, 'interior/dragged');
});
