import {
  addFurnace,
  fillField,
  getButton,
  getField,
  openSampleFurnace,
  pressButton,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import { captureReport, captureScreen } from './captureScreen';

test('action plans', async ({ page }) => {
  await setClock(page, '14:02');
  await page.goto('/action-plans');
  await getButton(page, /^Hanging/).waitFor();
  await captureScreen(page, 'action-plans/list');
  await pressButton(page, 'Incident history');
  await captureScreen(page, 'action-plans/history-empty');
  await pressButton(page, 'Back');
  await fillField(page, 'Search by symptom', 'earthquake');
  await captureScreen(page, 'action-plans/no-match');
  await fillField(page, 'Search by symptom', 'water leakage');
  await captureScreen(page, 'action-plans/search');
  await pressButton(page, 'Show all plans');
  await pressButton(page, /^Tuyere water leak/);
  await page.getByRole('checkbox').nth(0).click();
  await setClock(page, '14:04');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'action-plans/plan');
  await pressButton(page, 'Report');
  await captureReport(page, 'action-plans/report');
  await pressButton(page, 'Back');
  await pressButton(page, /^Edit this plan/);
  await fillField(page, 'Step 1', 'Sound the platform horn and call extension 2210.');
  await captureScreen(page, 'action-plans/editor');
  await pressButton(page, 'Correction for step 7');
  await captureScreen(page, 'action-plans/editor-correction');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Never' }).click();
  await fillField(page, 'Rule 1', 'Never cross the yellow line.');
  await captureScreen(page, 'action-plans/editor-never');
  await pressButton(page, 'Back');
  await setClock(page, '09:00', 11);
  await captureScreen(page, 'action-plans/stale');
  await pressButton(page, 'Close incident');
  await fillField(page, 'Note', 'Tuyere 8 changed during a 35 min stop.');
  await captureScreen(page, 'action-plans/close');
  await pressButton(page, 'Close incident');
  await pressButton(page, 'Back');
  await pressButton(page, 'Incident history');
  await captureScreen(page, 'action-plans/history');
  await pressButton(page, /^Tuyere water leak/);
  await captureScreen(page, 'action-plans/incident');
});

test('a plan with deadlines and linked steps', async ({ page }) => {
  await page.goto('/action-plans/bleeder-open');
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'action-plans/linked-steps');
});

test('a plan of the plant’s own', async ({ page }) => {
  await page.goto('/action-plans');
  await pressButton(page, 'Add a plan');
  await fillField(page, 'Name', 'Dust catcher valve stuck open');
  await captureScreen(page, 'action-plans/own-name');
  await pressButton(page, 'Write its steps');
  await getField(page, 'Step 1').waitFor();
  await captureScreen(page, 'action-plans/own-editor');
  await pressButton(page, 'Back');
  await getButton(page, /^Dust catcher/).waitFor();
  await captureScreen(page, 'action-plans/own-list');
  await pressButton(page, /^Dust catcher/);
  await captureScreen(page, 'action-plans/own-empty');
  await pressButton(page, /^Edit this plan/);
  await getField(page, 'Step 1').pressSequentially('Clear the wagon track and the area downwind.');
  await pressButton(page, 'Add a step');
  await getField(page, 'Step 2').waitFor();
  await page.keyboard.type('If gas is blowing, follow Emergency blast off.');
  await page.getByRole('radio', { name: 'Signs' }).click();
  await pressButton(page, 'Add a sign');
  await fillField(page, 'Sign 1', 'Dust and gas blow from the dump valve');
  await page.getByRole('radio', { name: 'Details' }).click();
  await fillField(page, 'Main danger', 'Furnace gas escapes at ground level.');
  await captureScreen(page, 'action-plans/own-details');
  await pressButton(page, 'Back');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'action-plans/own-plan');
  await pressButton(page, /^Edit this plan/);
  await page.getByRole('radio', { name: 'Details' }).click();
  await pressButton(page, 'Delete this plan');
  await pressButton(page, 'Delete');
  await pressButton(page, /^Dust catcher/);
  await captureScreen(page, 'action-plans/own-deleted');
});

test('a plan on two furnaces', async ({ page }) => {
  await openSampleFurnace(page);
  await addFurnace(page, { 'Furnace name': 'BF 1', 'Inner volume': '1000' });
  await page.goto('/action-plans/coal-injection-loss');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio', { name: 'BF 1 · open' }).waitFor();
  await captureScreen(page, 'action-plans/two-furnaces');
  await page.getByRole('radio', { checked: false }).click();
  await page.getByText('0 of 8 done').waitFor();
});
