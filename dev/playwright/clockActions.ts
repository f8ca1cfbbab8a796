import type { Page } from '@playwright/test';
import { pressButton } from './appActions';

/** The app polls the clock once a second. */
const CLOCK_POLL_MS = 1100;

/** Sets the page's clock to `time` ("13:20") on `day` of March 2027, from where it keeps running. */
export async function setClock(page: Page, time: string, day = 10): Promise<void> {
  await page.clock.setSystemTime(`2027-03-${day}T${time}:00Z`);
  await page.waitForTimeout(CLOCK_POLL_MS);
}

/** Picks `time` ("13:20") in the time field named `label`. */
export async function pickTime(page: Page, label: string, time: string): Promise<void> {
  await pressButton(page, `${label} time`);
  await page.getByLabel('Picker value').fill(time);
  await pressButton(page, 'Set');
}
