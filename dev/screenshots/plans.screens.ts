import { expect, type Page } from '@playwright/test';
import {
  addFurnace,
  fillField,
  getButton,
  getField,
  openSampleFurnace,
  openTab,
  openTool,
  pressButton,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { pickTime, setClock } from '@/dev/playwright/clockActions';
import { chooseFile } from '@/dev/playwright/importActions';
import { chooseOption, chooseStep, startPlan } from '@/dev/playwright/planActions';
import { unlockPremium } from '@/dev/playwright/unlockPremium';
import { waitForScene } from './captureScene';
import { captureReport, captureScreen } from './captureScreen';

const BLOW_IN_SHEET = `Parameter;Value;Unit
Initial blast;84000;Nm3/h
Blast temperature;720;C
Plugged tuyeres;6;Nos
Ladle capacity;100;t`;

const BLOW_DOWN_SHEET = `Parameter;Value;Unit
Outage;90;days
Top temperature;330;C
Coke cover;45;t
Bottom wear;600;mm`;

async function captureSteps(page: Page, prefix: string, titles: string[]): Promise<void> {
  for (const title of titles) {
    await chooseStep(page, title);
    await captureScreen(page, `plans/${prefix}-${title.toLowerCase()}`);
  }
}

async function capturePlanReport(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Report');
  await captureReport(page, `plans/${name}`);
  await pressButton(page, 'Back');
}

async function importInputs(page: Page, name: string, content: string): Promise<void> {
  await pressButton(page, /^Import/);
  await chooseFile(page, 'Procedure.csv', content);
  await getButton(page, /^Apply/).waitFor();
  await captureScreen(page, `plans/${name}`);
  await pressButton(page, /^Apply/);
  await pressButton(page, 'Done');
}

test.beforeEach(async ({ page }) => {
  test.slow();
  await openSampleFurnace(page);
  await unlockPremium(page);
});

test('blow-in steps', async ({ page }) => {
  await startPlan(page, 'Blow-in');
  await pickTime(page, 'Planned light-up', '18:00');
  await captureScreen(page, 'plans/in-start');
  await captureSteps(page, 'in', ['Inputs', 'Filling', 'Timeline', 'Tapping', 'Prediction']);
  await chooseStep(page, 'Checklist');
  await fillField(page, 'Your own item', 'Night laboratory staffed for gas samples');
  await pressButton(page, 'Add to checklist');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'plans/in-checklist');
  await capturePlanReport(page, 'blow-in');
  await chooseStep(page, 'Distribution');
  await waitForScene(page);
  await captureScreen(page, 'plans/in-distribution');
});

test('blow-in states on a large furnace', async ({ page }) => {
  await addFurnace(page, {
    'Furnace name': 'Blast furnace number 4, eastern works',
    'Working volume': '5100',
  });
  await startPlan(page, 'Blow-in');
  await chooseOption(page, 'Banked');
  await chooseStep(page, 'Filling');
  await pressButton(page, /^Lean burden 2/);
  await fillField(page, 'Quartzite', '20');
  await captureScreen(page, 'plans/layer');
  await pressButton(page, 'Done');
  await pressButton(page, /choose a step/);
  await captureScreen(page, 'plans/steps');
  await pressButton(page, /^Timeline/);
  await fillField(page, 'Coke blank', '9000');
  await captureScreen(page, 'plans/impossible');
  await fillField(page, 'Coke blank', '');
  await chooseOption(page, 'Actual');
  await captureScreen(page, 'plans/light-up');
  await pressButton(page, 'The blast came on now');
  for (const [hour, text] of ['2100', '2150', '0', '1800', '2200', '2350'].entries())
    await fillField(page, `Actual blast, hour ${hour}`, text);
  await captureScreen(page, 'plans/forecast');
  await capturePlanReport(page, 'blow-in-started');
});

test('blow-down steps', async ({ page }) => {
  await startPlan(page, 'Blow-down');
  await captureScreen(page, 'plans/down-purpose');
  await captureSteps(page, 'down', ['Burden', 'Tapping', 'Checklist', 'Timeline']);
  await chooseOption(page, 'Gas readings');
  await pressButton(page, 'Add a reading');
  await fillField(page, 'Measured H₂', '12.4');
  await fillField(page, 'Measured O₂', '0.2');
  await fillField(page, 'Measured top', '372');
  await captureScreen(page, 'plans/gas-reading');
  await pressButton(page, 'Save');
  await captureScreen(page, 'plans/gas-log');
  await capturePlanReport(page, 'blow-down');
});

test('imports and cast overrides', async ({ page }) => {
  await startPlan(page, 'Blow-in');
  await chooseStep(page, 'Inputs');
  await importInputs(page, 'in-import', BLOW_IN_SHEET);
  await expect(getField(page, 'Initial blast')).toHaveValue('1400');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await startPlan(page, 'Blow-down');
  await importInputs(page, 'down-import', BLOW_DOWN_SHEET);
  await expect(getField(page, 'Outage')).toHaveValue('90');
  await chooseStep(page, 'Tapping');
  await pressButton(page, /Cast 2/);
  await fillField(page, 'Iron tapped', '150');
  await captureScreen(page, 'plans/cast');
  await pressButton(page, 'Done');
  await captureScreen(page, 'plans/cast-entered');
});

test('stale gas readings', async ({ page }) => {
  await startPlan(page, 'Blow-down');
  await setClock(page, '02:00');
  await chooseStep(page, 'Timeline');
  await chooseOption(page, 'Gas readings');
  await pressButton(page, 'Add a reading');
  await fillField(page, 'Measured H₂', '3.1');
  await fillField(page, 'Measured top', '330');
  await pressButton(page, 'Save');
  await setClock(page, '03:45');
  await page.getByRole('switch', { name: 'Gas analyser lost' }).click();
  await page.getByText('Unknown').waitFor();
  await captureScreen(page, 'plans/gas-stale');
});

test('stops and lists', async ({ page }) => {
  await openTool(page, 'Blow-in planner');
  await page.getByText('Plan a blow-in').waitFor();
  await captureScreen(page, 'plans/list-empty');
  await pressButton(page, 'Back');
  await startPlan(page, 'Blow-down');
  await chooseOption(page, 'Stack repair');
  await captureSteps(page, 'stack', ['Timeline', 'Purpose']);
  await chooseOption(page, 'Long stoppage');
  await captureSteps(page, 'bank', ['Burden']);
  await chooseStep(page, 'Purpose');
  await chooseOption(page, 'Tuyere repair');
  await pickTime(page, 'Planned blast off', '06:00');
  await captureSteps(page, 'stop', ['Timeline']);
  await capturePlanReport(page, 'stop');
  await chooseStep(page, 'Checklist');
  await pressButton(page, 'Back');
  await pressButton(page, 'Options for Planned stop');
  await pressButton(page, 'Duplicate');
  await pressButton(page, 'Options for Planned stop copy');
  await pressButton(page, 'Rename');
  await fillField(page, 'Name', 'March stop for tuyeres 4, 11 and 12 and the chute change');
  await pressButton(page, 'Rename');
  await getButton(page, /^Options for March stop/).waitFor();
  await captureScreen(page, 'plans/list');
  await openTab(page, 'Home');
  await captureScreen(page, 'plans/home');
  await pressButton(page, 'See all plans');
  await captureScreen(page, 'plans/all');
});

test('plans on a small bell-top furnace', async ({ page }) => {
  await addFurnace(page, { 'Furnace name': 'BF 1', 'Inner volume': '650' }, 'Bell top');
  await startPlan(page, 'Blow-in');
  await chooseStep(page, 'Distribution');
  await waitForScene(page);
  await captureScreen(page, 'plans/bell-distribution');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await startPlan(page, 'Blow-down');
  await chooseOption(page, 'Tuyere repair');
  await chooseStep(page, 'Burden');
  await fillField(page, 'Charging lead time', '3');
  await captureScreen(page, 'plans/stop-late-burden');
  await chooseStep(page, 'Timeline');
  await pressButton(page, /Open the taphole by now/);
  await fillField(page, 'First cast after restart', '2');
  await captureScreen(page, 'plans/stop-first-cast');
  await pressButton(page, 'Done');
  await captureScreen(page, 'plans/stop-entered');
});
