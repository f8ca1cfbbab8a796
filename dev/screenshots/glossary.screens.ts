import { fillField, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { captureScreen } from './captureScreen';

test('glossary', async ({ page }) => {
  await page.goto('/more/glossary');
  await page.getByText('Alkalis', { exact: true }).waitFor();
  await captureScreen(page, 'glossary/terms');
  await fillField(page, 'Search the glossary', 'al2o3');
  await captureScreen(page, 'glossary/search');
  await pressButton(page, /^Al₂O₃, % Materials/);
  await captureScreen(page, 'glossary/input');
  await pressButton(page, 'Close');
  await fillField(page, 'Search the glossary', 'zzz');
  await captureScreen(page, 'glossary/empty');
});
