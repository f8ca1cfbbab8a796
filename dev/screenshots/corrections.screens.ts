import { expect, type Page } from '@playwright/test';
import {
  fillField,
  getButton,
  getField,
  openFurnaceTool,
  openSampleFurnace,
  openTab,
  pressButton,
  readSharedContent,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import { captureReport, captureScreen } from './captureScreen';

async function openFurnace(page: Page, toolPath: string): Promise<void> {
  await setClock(page, '14:55');
  await openSampleFurnace(page, { name: 'BF 2', isSample: false });
  await openFurnaceTool(page, toolPath);
}

async function addAnalysis(page: Page, temperature: string, si: string): Promise<void> {
  await pressButton(page, 'Add analysis');
  await fillField(page, 'Temperature', temperature);
  await fillField(page, 'Si', si);
  await pressButton(page, 'Save');
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

async function applyCorrection(page: Page): Promise<string> {
  return String(await readSharedContent(page, /^Apply/));
}

test('cold cast', async ({ page }) => {
  await openFurnace(page, 'thermal');
  await addAnalysis(page, '1468', '0.29');
  await pressButton(page, 'Extra coke');
  await captureScreen(page, 'corrections/cold');
  await getField(page, 'Spread over charges').pressSequentially('8');
  expect(await applyCorrection(page)).toContain('for 8 charges');

  await setClock(page, '17:20');
  await captureScreen(page, 'corrections/thermal');
  await openTab(page, 'Home');
  await captureScreen(page, 'home/descending');
  await openTab(page, 'Furnace');
  await pressButton(page, 'Extra coke');
  await captureScreen(page, 'corrections/cold-second');
  await getField(page, 'Si now').pressSequentially('0.15');
  await captureScreen(page, 'corrections/too-cold');

  await page.goto(page.url().replace(/\?.*$/, ''));
  await pressButton(page, /^Wet coke or ore/);
  await captureScreen(page, 'corrections/wet-empty');
  await getField(page, 'Moisture now').pressSequentially('9');
  await captureScreen(page, 'corrections/wet');
  expect(await applyCorrection(page)).toContain('16,880');

  await setClock(page, '18:40');
  await captureScreen(page, 'corrections/descending');
  await pressButton(page, /kg coke, 8 charges/);
  await captureScreen(page, 'corrections/edit');
  await page.goto(page.url().replace(/corrections.*$/, 'handover'));
  await getButton(page, 'Send text').waitFor();
  await captureScreen(page, 'corrections/handover');
  await setClock(page, '08:00', 11);
  await page.goto(page.url().replace(/handover.*$/, 'daily-report'));
  await getButton(page, 'Send text').waitFor();
  await captureScreen(page, 'corrections/daily-report');
});

test('lost coal', async ({ page }) => {
  await openFurnace(page, 'corrections');
  const correctionsUrl = page.url();
  await page.goto('/action-plans/coal-injection-loss');
  await getButton(page, /air at/)
    .first()
    .waitFor();
  await captureScreen(page, 'corrections/plan');
  await getButton(page, /^Correction: injection lost/)
    .first()
    .click();
  await getField(page, 'Expected back in').pressSequentially('2');
  await captureScreen(page, 'corrections/injection');
  expect(await applyCorrection(page)).not.toMatch(/steam/i);
  await expect(getButton(page, /^Correction: injection lost.*Applied/).first()).toBeVisible();

  await setClock(page, '17:10');
  await page.goto(correctionsUrl);
  await getButton(page, 'End and send').waitFor();
  await captureScreen(page, 'corrections/overdue');
  await readSharedContent(page, 'End and send');
  await captureScreen(page, 'corrections/ended');
});

test('US units', async ({ page }) => {
  await openFurnace(page, 'corrections?kind=injectionLoss');
  await openTab(page, 'More');
  await pressButton(page, /^Units/);
  await page.getByRole('radio', { name: 'US', exact: true }).click();
  await openTab(page, 'Furnace');
  await page.getByText(/of normal, about .*scfm/).waitFor();
  await captureScreen(page, 'corrections/injection-us');
});

test('other causes and tools', async ({ page }) => {
  await openFurnace(page, 'corrections');
  await getButton(page, /^Converters/).waitFor();
  await captureScreen(page, 'corrections/empty');
  for (const [name, fileName] of [
    [/^Hot furnace/, 'hot'],
    [/^Oxygen lost/, 'oxygen'],
    [/^Short stop/, 'stop'],
  ] as const) {
    await pressButton(page, name);
    await captureScreen(page, `corrections/${fileName}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^Converters/);
  await getField(page, 'Charges an hour').pressSequentially('5.5');
  await captureScreen(page, 'corrections/converters');
  await pressButton(page, 'Close');
  await pressButton(page, /^Coefficients/);
  await captureScreen(page, 'corrections/coefficients');
  await pressButton(page, 'Close');
  await pressButton(page, /^Injection lost/);
  await pressButton(page, 'Report');
  await captureReport(page, 'corrections/report');
});
