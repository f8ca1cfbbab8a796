import { expect, type Page } from '@playwright/test';
import { addFurnace, openSampleFurnace, openTool, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { pickTime, setClock } from '@/dev/playwright/clockActions';
import { fillPrices } from '@/dev/playwright/fuelActions';
import { chooseStep, startPlan } from '@/dev/playwright/planActions';
import { unlockPremium } from '@/dev/playwright/unlockPremium';
import { captureScreen } from './captureScreen';

const TOP_TYPE_BY_VOLUME = { '650': 'Bell top', '4000': 'Bell-less top' };
const TOOL_TITLES = ['Burden and charge', 'Flux balance', 'Permeability', 'Blast and fuel', 'Tuyere watch'];
const STEP_TITLES_BY_PLANNER = [
  ['Blow-in', ['Filling', 'Timeline', 'Tapping', 'Prediction']],
  ['Blow-down', ['Burden', 'Timeline', 'Tapping']],
] as const;

async function captureResult(page: Page, volume: string, title: string): Promise<void> {
  await captureScreen(page, `sizes/${volume}-${title.toLowerCase().replaceAll(' ', '-')}`);
  await expect(page.getByText('No result').filter({ visible: true })).toHaveCount(0);
}

for (const [volume, topType] of Object.entries(TOP_TYPE_BY_VOLUME)) {
  test.describe(`${volume} m³, ${topType}`, () => {
    test.beforeEach(async ({ page }) => {
      await setClock(page, '13:40');
      await openSampleFurnace(page);
      await addFurnace(page, { 'Furnace name': 'BF 1', 'Inner volume': volume }, topType);
    });

    test('free tools', async ({ page }) => {
      for (const title of TOOL_TITLES) {
        await openTool(page, title);
        await captureResult(page, volume, title);
        await pressButton(page, 'Back');
      }
      await openTool(page, 'Hearth level');
      await pickTime(page, 'Last cast ended dry', '13:00');
      await captureResult(page, volume, 'Hearth level');
      await pressButton(page, 'Back');
      await openTool(page, 'Least-cost burden');
      await pressButton(page, 'Enter prices');
      await fillPrices(page);
      await pressButton(page, 'See the cheapest charge');
      await captureResult(page, volume, 'Least cost');
    });

    test('planners', async ({ page }) => {
      await unlockPremium(page);
      for (const [planner, stepTitles] of STEP_TITLES_BY_PLANNER) {
        await startPlan(page, planner);
        for (const title of stepTitles) {
          await chooseStep(page, title);
          await captureResult(page, volume, `${planner} ${title}`);
        }
        await pressButton(page, 'Back');
        await pressButton(page, 'Back');
      }
    });
  });
}
