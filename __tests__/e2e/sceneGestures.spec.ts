import { expect } from '@playwright/test';
import { getButton, openSampleFurnace, openTool } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { dragFingers } from '@/dev/playwright/touchActions';
import { INTERIOR_ZONES } from '@/lib/features/furnace/interior/interiorZones';

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Furnace interior');
  await page.locator('canvas').waitFor();
});

function getLabel(page, name) {
  return page.getByTestId('scene-picture').getByRole('button', { name });
}

test('a pinch on the hearth zooms in on the hearth', async ({ page }) => {
  await dragFingers(
    page,
    [
      { x: 120, y: 490 },
      { x: 170, y: 490 },
    ],
    [
      { x: 60, y: 490 },
      { x: 230, y: 490 },
    ],
  );

  await expect(getLabel(page, /^Stockline/)).toBeHidden();
  await expect(getLabel(page, /^Hot metal/)).toBeVisible();
});

test('a drag that starts on a label rotates the scene', async ({ page }) => {
  const { x, y } = await getLabel(page, /^Deadman/).boundingBox();

  await dragFingers(page, [{ x: x + 80, y: y + 20 }], [{ x: x - 20, y: y + 20 }]);

  await expect(getButton(page, 'Reset view')).toBeEnabled();
});

test('a tap on a label explains its zone', async ({ page }) => {
  await getLabel(page, /^Deadman/).tap();

  await expect(page.getByText(/A cone of coke between the raceways/)).toBeVisible();
});

test('a tap on a zone’s dot opens that zone', async ({ page }) => {
  await getLabel(page, /^Deadman/).waitFor();
  const dots = await page.getByTestId('scene-picture').locator('circle').all();
  const { x, y, width, height } = await dots[Object.keys(INTERIOR_ZONES).indexOf('deadman')].boundingBox();

  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(page.getByText(/A cone of coke between the raceways/)).toBeVisible();
});
