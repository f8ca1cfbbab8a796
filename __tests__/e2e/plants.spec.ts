import { expect } from '@playwright/test';
import { getField, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { chooseFile } from '@/dev/playwright/importActions';
import {
  addPlantCase,
  createRouteCase,
  openNewCarbonCase,
  selectChoice,
} from '@/dev/playwright/plantActions';
import { unlockPremium } from '@/dev/playwright/unlockPremium';

async function importTable(page, lines) {
  await pressButton(page, /^Import/);
  await chooseFile(page, 'table.csv', lines.join('\n'));
  await pressButton(page, /^Apply/);
  await page.getByRole('heading', { name: /imported$/ }).waitFor();
  await pressButton(page, 'Back');
}

test.beforeEach(({ page }) => unlockPremium(page));

test('an imported coal analysis changes the coke ash', async ({ page }) => {
  await addPlantCase(page, 'Coke ovens');

  await importTable(page, [
    'Coal;Ash;VM;S;CSR',
    'Hard coking coal;11;22;0,6;72',
    'Semi-soft coal;10;34;0,5;40',
  ]);

  // (0.6 × 11 + 0.3 × 9 + 0.1 × 10) / 0.7706
  await expect(page.getByRole('group', { name: 'Ash: 13.4 %' })).toBeVisible();
});

test('imported rates fill the furnace’s carbon inputs', async ({ page }) => {
  await openNewCarbonCase(page);
  await createRouteCase(page);
  await selectChoice(page, 'Furnace');

  await importTable(page, ['Coke rate;395;kg/t', 'PCI;140;kg/t']);

  await expect(getField(page, 'Coke and breeze')).toHaveValue('395');
  await expect(getField(page, 'Injected coal')).toHaveValue('140');
});
