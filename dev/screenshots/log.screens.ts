import { expect, type Page } from '@playwright/test';
import {
  fillField,
  getButton,
  getField,
  openSampleFurnace,
  openTab,
  openTool,
  pressButton,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import { seedFurnaceLog } from '@/dev/playwright/seedFurnaceLog';
import { captureReport, captureScreen } from './captureScreen';

const DAY = 27;

async function openFromTab(page: Page, title: string): Promise<void> {
  await openTab(page, 'Furnace');
  await openTool(page, title);
}

/** Types one analysis with the keyboard alone. */
async function typeAnalysis(page: Page, values: string[]): Promise<void> {
  await expect(getField(page, 'Temperature')).toBeFocused();
  for (const value of values) {
    await page.keyboard.type(value);
    await page.keyboard.press('Enter');
  }
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

async function dismissToast(page: Page): Promise<void> {
  await getButton(page, 'Undo').waitFor();
  await getButton(page, 'Undo').waitFor({ state: 'hidden', timeout: 20_000 });
}

test.beforeEach(async ({ page }) => {
  await setClock(page, '16:10', DAY);
});

test('empty logs', async ({ page }) => {
  await openSampleFurnace(page);
  for (const [name, path] of [
    ['Thermal state', 'thermal'],
    ['Delays', 'delays'],
    ['Day record', 'day'],
    ['Daily report', 'report'],
    ['Trends', 'trends'],
    ['Days and targets', 'days'],
  ]) {
    await openTool(page, name);
    await captureScreen(page, `log/${path}-empty`);
    await pressButton(page, 'Back');
  }
  await openTool(page, 'Thermal state');
  await pressButton(page, 'Add analysis');
  await typeAnalysis(page, ['1492', '0.52', '0.034']);
  await captureScreen(page, 'log/thermal-first');
});

test('thermal state', async ({ page }) => {
  await seedFurnaceLog(page, 40);
  await captureScreen(page, 'log/home');
  await openFromTab(page, 'Thermal state');
  await captureScreen(page, 'log/thermal');
  await openTab(page, 'Home');
  await pressButton(page, 'Analysis for Sample furnace');
  await fillField(page, 'Temperature', '1462');
  await fillField(page, 'Si', '3.1');
  await captureScreen(page, 'log/analysis-query');
  await fillField(page, 'Si', '0.28');
  await fillField(page, 'S', '0.048');
  await captureScreen(page, 'log/analysis');
  await pressButton(page, 'Save');
  await dismissToast(page);
  await openTab(page, 'Furnace');
  await captureScreen(page, 'log/thermal-cold');
  await page.getByText('Specification', { exact: true }).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'log/thermal-casts');
  await pressButton(page, /^Specification/);
  await captureScreen(page, 'log/specification');
  await pressButton(page, 'Close');
  await pressButton(page, /^Open Cast/);
  await fillField(page, 'Temperature', '1421');
  await captureScreen(page, 'log/analysis-edit');
  await pressButton(page, 'Save');
  await dismissToast(page);
  await setClock(page, '21:30', DAY);
  await captureScreen(page, 'log/thermal-red');
  await pressButton(page, 'Report');
  await captureReport(page, 'log/thermal');
});

test('delays', async ({ page }) => {
  await seedFurnaceLog(page, 40);
  await openFromTab(page, 'Delays');
  await captureScreen(page, 'log/delays');
  await pressButton(page, 'Tuyere or blowpipe');
  await dismissToast(page);
  await captureScreen(page, 'log/delays-running');
  await pressButton(page, 'Edit the delay');
  await captureScreen(page, 'log/delay-sheet');
  await pressButton(page, /Change the cause/);
  await captureScreen(page, 'log/delay-causes');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openFromTab(page, 'Hearth level');
  await captureScreen(page, 'log/hearth-stopped');
  await setClock(page, '17:15', DAY);
  await captureScreen(page, 'log/hearth-unconfirmed');
  await pressButton(page, 'Back');
  await openTool(page, 'Shift handover');
  await pressButton(page, 'Add to the watch list');
  await fillField(page, 'What to watch', 'New tuyere 14: check it for leaks every hour');
  await pressButton(page, 'Save');
  await dismissToast(page);
  await captureScreen(page, 'log/handover');
  await pressButton(page, 'Open PDF');
  await captureReport(page, 'log/handover');
});

test('days and reports', async ({ page }) => {
  await seedFurnaceLog(page, 40);
  await openFromTab(page, 'Day record');
  await captureScreen(page, 'log/day');
  await pressButton(page, 'Top gas');
  await fillField(page, 'Top gas H₂', '4.9');
  await page.getByRole('radio', { name: 'As amounts' }).click();
  await captureScreen(page, 'log/day-leak');
  await pressButton(page, 'Daily report');
  await captureScreen(page, 'log/report');
  await pressButton(page, 'Open PDF');
  await captureReport(page, 'log/daily');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Month' }).click();
  await captureScreen(page, 'log/report-month');
  await pressButton(page, 'Open PDF');
  await captureReport(page, 'log/monthly');
  await pressButton(page, 'Back');
  await pressButton(page, /^Export a spreadsheet/);
  await captureScreen(page, 'log/export');
  await pressButton(page, 'Close');
  await openTool(page, 'Days and targets');
  await captureScreen(page, 'log/days');
  await pressButton(page, /^Monthly targets/);
  await captureScreen(page, 'log/targets');
});

test('trends', async ({ page }) => {
  await seedFurnaceLog(page, 400);
  await openFromTab(page, 'Trends');
  await page.getByTestId('trend-plot').click({ position: { x: 140, y: 100 } });
  await captureScreen(page, 'log/trends');
  await pressButton(page, /^Coke/);
  await pressButton(page, /^Compare Coke/);
  await captureScreen(page, 'log/trends-figures');
  await page.getByRole('radio', { name: 'Injected coal' }).click();
  await captureScreen(page, 'log/trends-scatter');
  await pressButton(page, 'Remove the comparison');
  await pressButton(page, /^Silicon/);
  await page.getByRole('radio', { name: 'By cast' }).click();
  await page.getByRole('radio', { name: 'Week' }).click();
  await captureScreen(page, 'log/trends-casts');

  const plot = await page.getByTestId('trend-plot').boundingBox();
  const y = (plot?.y ?? 0) + 80;
  await page.mouse.move(100, y);
  await page.mouse.down();
  await page.mouse.move(240, y, { steps: 10 });
  await page.mouse.up();
  await expect(
    page.getByText('18 Mar – 24 Mar 2027').or(page.getByText('Mar 18 – Mar 24, 2027')),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Year' }).click();
  await pressButton(page, /^All \d+ figures/);
  await captureScreen(page, 'log/trends-year');
  await page.getByRole('radio', { name: 'Range' }).click();
  await page.getByRole('radio', { name: 'By day' }).click();
  await captureScreen(page, 'log/trends-range');
  await pressButton(page, 'Report');
  await captureReport(page, 'log/trends');
});
