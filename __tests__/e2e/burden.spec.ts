import { expect } from '@playwright/test';
import {
  addFurnace,
  fillField,
  getField,
  openFurnaceTool,
  openSampleFurnace,
  openTool,
  pressButton,
  readSharedContent,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';

test('a new sinter analysis ends in a stockhouse instruction on target', async ({ page }) => {
  await page.goto('/');
  await addFurnace(page, { 'Furnace name': 'BF 2', 'Inner volume': '2200' });
  await openTool(page, 'Burden and charge');
  await pressButton(page, 'Edit Sinter');
  await fillField(page, 'Al₂O₃', '3,3');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review the flux');
  await pressButton(page, 'Apply to burden');

  const instruction = await readSharedContent(page, 'Send to stockhouse');

  expect(instruction.toString()).toMatch(/B2 1\.10 \(in range\)\nAl₂O₃ 17\.8\s% \(in range\)/);
});

test('a typed weight survives a restart', async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Burden and charge');
  await getField(page, 'Sinter weight').clear();
  await getField(page, 'Sinter weight').pressSequentially('60,500');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Burden and charge.*B2 (?!1\.08)[\d.]+/ }).waitFor();

  await page.reload();
  await openTool(page, 'Burden and charge');

  await expect(getField(page, 'Sinter weight')).toHaveValue(/^60\s500$/);
});

test('results return after an invalid weight is corrected', async ({ page }) => {
  await openSampleFurnace(page);
  await openFurnaceTool(page, 'burden');
  await fillField(page, 'Sinter weight', '1.2.3');
  await page.getByText('Results on hold').first().waitFor();

  await fillField(page, 'Sinter weight', '46000');

  await expect(page.getByText('Results on hold')).toHaveCount(0);
});
