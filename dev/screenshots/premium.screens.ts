import type { Page } from '@playwright/test';
import { getButton, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { captureScreen } from './captureScreen';

async function setPurchaseOutcome(page: Page, outcome: string): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('fake.purchaseOutcome', value), outcome);
}

test('premium', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('fake.adSlot', 'production'));
  await page.goto('/');
  await getButton(page, /^Plan your next blow-in/).waitFor();
  await captureScreen(page, 'premium/home-ad');
  await setPurchaseOutcome(page, 'unavailable');
  await pressButton(page, /^Plan your next blow-in/);
  await captureScreen(page, 'premium/unavailable');
  await setPurchaseOutcome(page, 'success');
  await pressButton(page, 'Get the price');
  await captureScreen(page, 'premium/offer');
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'premium/nothing-to-restore');
  for (const outcome of ['cancel', 'pending', 'error', 'success']) {
    await setPurchaseOutcome(page, outcome);
    await pressButton(page, /^Unlock Premium/);
    await captureScreen(page, `premium/${outcome}`);
  }
});
