import { fillField, getButton, openSampleFurnace, openTool, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { captureScreen } from './captureScreen';
test('trial', async ({ page }) => {
  await openSampleFurnace(page);
  await openTool(page, 'Burden and charge');
  await pressButton(page, 'Try a change');
  await pressButton(page, 'Keep');
  await captureScreen(page, 'trials/nothing-to-keep');
  await pressButton(page, 'Close');
  await fillField(page, 'Sinter weight', '44000');
  await fillField(page, 'Lump ore weight', '10000');
  await pressButton(page, 'Edit Lump ore');
  await pressButton(page, 'Minor elements');
  await fillField(page, 'P', '0.25');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Hot metal', exact: true }).click();
  await pressButton(page, /^Phosphorus/);
  await captureScreen(page, 'trials/burden');

  await pressButton(page, 'Back');
  await captureScreen(page, 'trials/tools');
  await openTool(page, 'Blast and fuel');
  await fillField(page, 'Injected coal', '120');
  await captureScreen(page, 'trials/blast');

  await pressButton(page, 'Back');
  await openTool(page, 'Charging matrix');
  await getButton(page, 'Keep').waitFor();
  await captureScreen(page, 'trials/charging');

  await pressButton(page, /^Change the batch weights/);

  await pressButton(page, 'Discard');
  await captureScreen(page, 'trials/discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep');
  await captureScreen(page, 'trials/keep');
  await pressButton(page, 'Keep these changes');
  await getButton(page, 'Send to stockhouse').waitFor();
  await captureScreen(page, 'trials/instruction');
});
