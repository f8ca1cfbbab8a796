import type { Page } from '@playwright/test';
import { pressButton } from './appActions';

/** Buys Premium from the fake store, then reloads the current screen, or Home on a new page. */
export async function unlockPremium(page: Page): Promise<void> {
  const returnUrl = page.url() === 'about:blank' ? '/' : page.url();
  await page.goto('/premium');
  await pressButton(page, /^Unlock Premium/);
  await page.getByText('Premium is active').waitFor();
  await page.goto(returnUrl);
}
