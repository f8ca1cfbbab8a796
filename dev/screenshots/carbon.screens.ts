import { fillField, openSampleFurnace, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import {
  addPlantCase,
  createRouteCase,
  openNewCarbonCase,
  selectChoice,
} from '@/dev/playwright/plantActions';
import { captureReport, captureScreen } from './captureScreen';

test('carbon footprint', async ({ page }) => {
  await page.goto('/');
  await openNewCarbonCase(page);
  await createRouteCase(page);
  await captureScreen(page, 'carbon/route');
  await selectChoice(page, 'Coke');
  await selectChoice(page, 'Totals');
  await captureScreen(page, 'carbon/coke');
  await selectChoice(page, 'Furnace');
  await selectChoice(page, 'Per tonne');
  await fillField(page, 'Coke and breeze', '560');
  await captureScreen(page, 'carbon/furnace-amber');
  await fillField(page, 'Coke and breeze', '365');
  await selectChoice(page, 'Route');
  await pressButton(page, 'See all measures');
  await page.getByRole('checkbox', { name: /^Inject green hydrogen/ }).click();
  await captureScreen(page, 'carbon/measures');
  await pressButton(page, 'Back');
  await pressButton(page, /^Emission factors/);
  await pressButton(page, 'Gases');
  await captureScreen(page, 'carbon/factors');
  await pressButton(page, 'Back');
  await pressButton(page, 'Report');
  await captureReport(page, 'carbon/footprint-report');
});

test('carbon case from saved work, and CBAM', async ({ page }) => {
  await openSampleFurnace(page);
  await addPlantCase(page, 'Sinter plant');
  await openNewCarbonCase(page);
  await selectChoice(page, /^My saved work/);
  await captureScreen(page, 'carbon/new');
  await createRouteCase(page);
  await selectChoice(page, 'Pellet');
  await selectChoice(page, 'All bought');
  await captureScreen(page, 'carbon/bought');
  await selectChoice(page, 'Route');
  await pressButton(page, 'CBAM report');
  await captureScreen(page, 'carbon/cbam');
  await pressButton(page, 'Working paper PDF');
  await captureReport(page, 'carbon/working-paper');
  await pressButton(page, 'Back');
  await selectChoice(page, 'Sintered ore');
  await pressButton(page, /^Country/);
  await captureScreen(page, 'carbon/country');
  await selectChoice(page, /^Korea/);
  await fillField(page, 'Shipped to the EU', '25000000');
  await fillField(page, 'Carbon price paid', '2.5');
  await pressButton(page, 'Operator and installation');
  await pressButton(page, /^Legal figures/);
  await captureScreen(page, 'carbon/cbam-sintered-ore');
});

test('empty carbon case', async ({ page }) => {
  await page.goto('/');
  await openNewCarbonCase(page);
  await selectChoice(page, /^An empty case/);
  await createRouteCase(page);
  await captureScreen(page, 'carbon/empty');
  await pressButton(page, 'Back');
  await captureScreen(page, 'carbon/section');
});
