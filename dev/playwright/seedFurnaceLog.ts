import type { Page } from '@playwright/test';
import { buildFurnaceLogSql } from '@/dev/benchmarks/buildFurnaceLogSql';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import type { Services } from '@/lib/services/services';
import { getButton, openSampleFurnace } from './appActions';

declare const openPreviewConnection: Services['openConnection'];

/** Adds the sample furnace with `dayCount` days of records up to the page's time, and ends on Home. */
export async function seedFurnaceLog(page: Page, dayCount: number): Promise<void> {
  await openSampleFurnace(page);
  // The insert blocks the database, so the open screen must be one that reads no log.
  await page.goto('/more/about');
  await getButton(page, 'Back').waitFor();
  const { id, timeZone, nowMs } = await page.evaluate(async () => {
    const connection = await openPreviewConnection('ironstave.db');
    const [row] = await connection.getAllAsync<{ id: string; timeZone: string }>(
      `SELECT id, data ->> 'timeZone' AS timeZone FROM furnaces`,
      [],
    );
    return { ...row, nowMs: Date.now() };
  });
  const sample = createSampleFurnace();
  await page.evaluate(
    async (sql) => (await openPreviewConnection('ironstave.db')).execAsync(sql),
    buildFurnaceLogSql({ ...sample, furnace: { ...sample.furnace, id, timeZone } }, dayCount, nowMs),
  );
  await page.goto('/');
}
