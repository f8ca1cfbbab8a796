import type { Page } from '@playwright/test';
import {
  fillField,
  getButton,
  openSampleFurnace,
  openTab,
  pressButton,
  readSharedContent,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import { chooseOption, chooseStep, startPlan } from '@/dev/playwright/planActions';
import {
  createSharedFurnace,
  logCast,
  openPath,
  openProfile,
  openReceivedFile,
  sendFurnace,
} from '@/dev/playwright/sharingActions';
import { unlockPremium } from '@/dev/playwright/unlockPremium';
import { captureScreen } from './captureScreen';

async function captureSheet(page: Page, rowName: RegExp, name: string): Promise<void> {
  await pressButton(page, rowName);
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

async function setWeight(page: Page, furnacePath: string, text: string): Promise<void> {
  await openPath(page, `${furnacePath}/burden`);
  await fillField(page, 'Dolomite weight', text);
  await openTab(page, 'More');
}

test('empty and refused', async ({ page }) => {
  await page.goto('/receive');
  await getButton(page, 'Open a received file').waitFor();
  await captureScreen(page, 'sharing/receive-empty');
  await openReceivedFile(page, Buffer.from('Material,Fe'));
  await captureScreen(page, 'sharing/refused');
  await openSampleFurnace(page);
  await openTab(page, 'More');
  await captureScreen(page, 'sharing/more');
  await captureSheet(page, /^Your name/, 'sharing/name');
  await pressButton(page, /^Send a furnace/);
  await captureScreen(page, 'sharing/send-sample');
});

test('a handover between two shifts', async ({ page, browser }) => {
  const sender = await openProfile(browser, 'A shift');
  await setClock(sender, '09:10');
  const furnacePath = await createSharedFurnace(sender);
  await captureScreen(sender, 'sharing/setup');
  await setWeight(sender, furnacePath, '600');
  await logCast(sender, furnacePath, '04:00', '05:50');
  await setClock(page, '09:12');
  await page.goto('/receive');
  await getButton(page, 'Open a received file').waitFor();
  await openReceivedFile(page, await sendFurnace(sender));
  await getButton(page, 'Accept handover').waitFor();
  await captureScreen(page, 'sharing/preview-new');
  await pressButton(page, 'Accept handover');
  await pressButton(page, 'Open the furnace');
  await logCast(page, furnacePath, '06:35', '08:40');

  await openPath(sender, `${furnacePath}/tuyeres`);
  await pressButton(sender, 'All bright');
  await pressButton(sender, /^Tuyere 16:/);
  await pressButton(sender, 'Plugged');
  await getButton(sender, 'Plugged').waitFor({ state: 'hidden' });
  await setClock(sender, '13:55');
  for (const [opened, closed] of [
    ['06:30', '08:45'],
    ['09:15', '11:10'],
    ['11:40', '13:47'],
  ])
    await logCast(sender, furnacePath, opened, closed);
  await setWeight(sender, furnacePath, '720');
  await openPath(sender, `${furnacePath}/thermal`);
  await pressButton(sender, 'Add analysis');
  await fillField(sender, 'Temperature', '1462');
  await fillField(sender, 'Si', '0.31');
  await pressButton(sender, 'Save');
  await getButton(sender, 'Undo').waitFor();
  await openPath(sender, `${furnacePath}/delays`);
  await pressButton(sender, 'Tuyere or blowpipe');
  await getButton(sender, 'Undo').waitFor();
  await openPath(sender, `${furnacePath}/casts`);
  await pressButton(sender, /04:00 to 05:50/);
  await captureScreen(sender, 'sharing/author');
  await pressButton(sender, 'Delete');
  await sender.getByText(/^This entry is removed/).waitFor();
  await pressButton(sender, 'Delete');
  await getButton(sender, /04:00 to 05:50/).waitFor({ state: 'hidden' });
  await openPath(sender, '/send');
  await captureScreen(sender, 'sharing/send');
  const file = await readSharedContent(sender, 'Send file');
  await captureScreen(sender, 'sharing/sent');

  await setClock(page, '14:00');
  await openReceivedFile(page, file);
  await getButton(page, 'Accept handover').waitFor();
  await captureScreen(page, 'sharing/preview');
  await captureSheet(page, /^2 casts/, 'sharing/added');
  await captureSheet(page, /^Burden/, 'sharing/changed');
  await captureSheet(page, /on both phones/, 'sharing/combined');
  await captureSheet(page, /deleted/, 'sharing/deleted');
  await pressButton(page, 'Accept handover');
  await page.getByRole('switch').click();
  await captureScreen(page, 'sharing/accepted');
  await pressButton(page, 'Open the furnace');
  await setClock(page, '19:00');
  await openReceivedFile(page, file);
  await getButton(page, 'Accept handover').waitFor();
  await captureScreen(page, 'sharing/preview-stale');
});

test('a furnace of the same name with a locked plan', async ({ page, browser }) => {
  const name = 'Blast Furnace No. 5, North Works expansion';
  const sender = await openProfile(browser, 'Shift in-charge, north cast house');
  await unlockPremium(sender);
  await sender.goto('/');
  await getButton(sender, 'Explore a sample furnace').waitFor();
  await createSharedFurnace(sender, name);
  await sender.goto('/furnace');
  await startPlan(sender, 'Blow-down');
  await chooseStep(sender, 'Timeline');
  await chooseOption(sender, 'Gas readings');
  await pressButton(sender, 'Add a reading');
  await fillField(sender, 'Measured H₂', '12.4');
  await pressButton(sender, 'Save');
  await getButton(sender, 'Save').waitFor({ state: 'hidden' });
  await page.goto('/');
  await getButton(page, 'Explore a sample furnace').waitFor();
  await createSharedFurnace(page, name);

  await openReceivedFile(page, await sendFurnace(sender));
  await getButton(page, 'Accept handover').waitFor();
  await captureScreen(page, 'sharing/namesake');
  await chooseOption(page, 'Replace mine');
  await readSharedContent(page, /^Export a backup file/);
  await captureScreen(page, 'sharing/namesake-replace');
  await pressButton(page, 'Accept handover');
  await captureScreen(page, 'sharing/namesake-confirm');
});
