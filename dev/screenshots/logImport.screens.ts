import { expect, type Page } from '@playwright/test';
import { getButton, openFurnaceTool, openSampleFurnace, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { chooseFile } from '@/dev/playwright/importActions';
import { unlockPremium } from '@/dev/playwright/unlockPremium';
import { captureScreen } from './captureScreen';

const LARGE_ROW_COUNT = 100_000;
const SAMPLE_INTERVAL_MS = 30 * 60_000;

function createSampleLog(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const time = new Date(Date.UTC(2019, 0, 1) + index * SAMPLE_INTERVAL_MS).toISOString();
    const siPct = 0.5 + 0.1 * Math.sin(index / 900) + 0.05 * Math.sin(index);
    return [time, 1000 + Math.floor(index / 4), siPct.toFixed(2), 1470 + (index % 47)].join();
  });
  return ['Time,Cast,Si,Temp', ...rows].join('\n');
}

async function chooseFixture(page: Page, name: string): Promise<void> {
  await chooseFile(page, `plant-files/${name}`);
  await getButton(page, 'Change file').waitFor();
}

test.beforeEach(async ({ page }) => {
  await openSampleFurnace(page);
  await unlockPremium(page);
  await openFurnaceTool(page, 'log-import');
  await getButton(page, 'Choose a file').waitFor();
});

test('log import of days', async ({ page }) => {
  await captureScreen(page, 'log-import/start');
  await chooseFile(page, 'plant-files/log-works-day-chinese.xls');
  await page.getByText('No log found').waitFor();
  await captureScreen(page, 'log-import/refused');
  await chooseFixture(page, 'log-daily-rows.xlsx');
  await captureScreen(page, 'log-import/days');
  await pressButton(page, /^Each row is/);
  await captureScreen(page, 'log-import/kind');
  await pressButton(page, 'Close');
  await pressButton(page, /^Import \d/);
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'log-import/imported');
  await pressButton(page, 'Import another file');
  await chooseFixture(page, 'log-daily-rows.xlsx');
  await captureScreen(page, 'log-import/repeated');
  await pressButton(page, 'Change file');
  await getButton(page, /^Undo log-daily/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'log-import/earlier');
  await pressButton(page, /^Undo log-daily/);
  await captureScreen(page, 'log-import/undo');
});

test('log import of casts', async ({ page }) => {
  await chooseFixture(page, 'log-ladle-weights.xlsx');
  await captureScreen(page, 'log-import/question');
  await page.getByRole('radio', { name: 'Mar 4, 2026' }).click();
  await page.getByText('First rows').waitFor();
  await captureScreen(page, 'log-import/ladles');
  await pressButton(page, 'Change file');
  await chooseFixture(page, 'log-shift-report-chinese.xls');
  await page.getByRole('radio', { name: 'Apr 8, 2026' }).click();
  await page.getByText('First rows').waitFor();
  await captureScreen(page, 'log-import/casts');
});

test('log import of the largest file', async ({ page }) => {
  test.slow();
  await chooseFile(page, 'Laboratory export.csv', createSampleLog(LARGE_ROW_COUNT));
  await getButton(page, /^Import \d/).waitFor({ timeout: 0 });
  await captureScreen(page, 'log-import/large');
  await pressButton(page, /^Import \d/);
  await page.getByText(/^[1-9].* saved$/).waitFor({ timeout: 0 });
  await captureScreen(page, 'log-import/saving');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Change file');
  await getButton(page, 'Choose a file').waitFor();
  await expect(page.getByText('Earlier imports')).toBeHidden();
});
