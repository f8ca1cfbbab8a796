import { openFurnaceTool, openSampleFurnace, openTab, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { chooseStep, startPlan } from '@/dev/playwright/planActions';
import { selectChoice } from '@/dev/playwright/plantActions';
import { unlockPremium } from '@/dev/playwright/unlockPremium';
import { captureReport, captureScreen } from './captureScreen';
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('US units', async ({ page }) => {
  await openSampleFurnace(page);
  await unlockPremium(page);
  await openTab(page, 'More');
  await pressButton(page, /^Units/);
  await selectChoice(page, 'US');
  await captureScreen(page, 'units/presets');
  await pressButton(page, /^Blast flow/);
  await captureScreen(page, 'units/choice');
  await page.goto('/furnace');
  for (const toolPath of ['burden', 'blast', 'hearth', 'charging', 'permeability', 'setup']) {
    await openFurnaceTool(page, toolPath);
    await captureScreen(page, `units/${toolPath}`);
    await page.goto('/furnace');
  }
  await startPlan(page, 'Blow-in');
  for (const step of ['Inputs', 'Filling', 'Timeline']) {
    await chooseStep(page, step);
    await captureScreen(page, `units/blow-in-${step.toLowerCase()}`);
  }
  await pressButton(page, 'Report');
  await captureReport(page, 'units/blow-in-report');
});

test('archive', async ({ page }) => {
  await page.goto('/backup');
  await pressButton(page, /^Archive old logs/);
  await captureScreen(page, 'backup/archive');
});
