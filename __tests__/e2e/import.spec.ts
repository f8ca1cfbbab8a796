import { expect } from '@playwright/test';
import {
  fillField,
  getField,
  openSampleFurnace,
  openTool,
  pressButton,
  readSharedContent,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { chooseFile } from '@/dev/playwright/importActions';
import { unlockPremium } from '@/dev/playwright/unlockPremium';

test.beforeEach(async ({ page }) => {
  await openSampleFurnace(page);
  await unlockPremium(page);
  await openTool(page, 'Burden and charge');
});

for (const fileName of ['title-and-notes.xlsx', 'narrow-columns.pdf', 'certificate.docx']) {
  test(`${fileName} fills the burden and survives a restart`, async ({ page }) => {
    await pressButton(page, 'Import materials');
    await chooseFile(page, fileName);
    await pressButton(page, 'Apply 5 materials');
    await pressButton(page, 'Done');
    await pressButton(page, 'Edit Pellet');
    await getField(page, 'MgO').waitFor();

    await page.reload();

    await expect(getField(page, 'MgO')).toHaveValue('0.045');
  });
}

test('the template imports back unchanged', async ({ page }) => {
  await fillField(page, 'Sinter weight', '45500');
  await pressButton(page, 'Import materials');

  await chooseFile(page, 'template.xlsx', await readSharedContent(page, /^Get the template/));

  await expect(page.getByText('The file matches your current values.')).toBeVisible();
});
