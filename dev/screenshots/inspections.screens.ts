import type { Page } from '@playwright/test';
import {
  addFurnace,
  fillField,
  getButton,
  openSampleFurnace,
  openTab,
  openTool,
  pressButton,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import { captureScreen } from './captureScreen';

async function observeTuyere(page: Page, tuyereNo: number, observation: string): Promise<void> {
  await pressButton(page, new RegExp(`^Tuyere ${tuyereNo}:`));
  await pressButton(page, observation);
  await getButton(page, 'Close').waitFor({ state: 'hidden' });
  await page.getByText('Last observation').scrollIntoViewIfNeeded();
}

async function checkTaphole(page: Page, time: string, lengthM: string, drillTimeMin = '9'): Promise<void> {
  await setClock(page, time);
  await pressButton(page, 'New check');
  await fillField(page, 'Taphole length', lengthM);
  await fillField(page, 'Drill time', drillTimeMin);
  await pressButton(page, 'Save');
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

test.beforeEach(async ({ page }) => {
  await setClock(page, '06:00');
  await openSampleFurnace(page);
});

test('tuyere watch', async ({ page }) => {
  await openTool(page, 'Tuyere watch');
  await captureScreen(page, 'tuyeres/empty');
  await pressButton(page, 'All bright');
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'tuyeres/green');
  await observeTuyere(page, 20, 'Plugged');
  await observeTuyere(page, 5, 'Dark');
  await observeTuyere(page, 16, 'Blocked');
  await captureScreen(page, 'tuyeres/amber');
  await observeTuyere(page, 8, 'Leaking');
  await observeTuyere(page, 24, 'Flooded');
  await captureScreen(page, 'tuyeres/red');
  await openTab(page, 'Home');
  await captureScreen(page, 'home/red');
  await openTab(page, 'Furnace');
  await page.getByTestId('tuyere-plan-view').click({ position: { x: 290, y: 162 } });
  await captureScreen(page, 'tuyeres/sheet');
  await pressButton(page, 'Note, time or number');
  await fillField(page, 'Tuyere number', '31');
  await captureScreen(page, 'tuyeres/sheet-error');
  await fillField(page, 'Tuyere number', '8');
  await pressButton(page, /^History of tuyere 8/);
  await captureScreen(page, 'tuyeres/history');
});

test('stale round of fifty tuyeres', async ({ page }) => {
  await addFurnace(page, {
    'Furnace name': 'Blast Furnace No. 5, North Works expansion',
    'Working volume': '4800',
    Tuyeres: '50',
  });
  await openTool(page, 'Tuyere watch');
  await pressButton(page, 'All bright');
  await getButton(page, 'Tuyere 50: bright').waitFor();
  await setClock(page, '12:20');
  await getButton(page, 'Tuyere 50: unchecked').waitFor();
  await captureScreen(page, 'tuyeres/stale');
});

test('taphole check', async ({ page }) => {
  await openTool(page, 'Taphole check');
  await captureScreen(page, 'tapholes/empty');
  await pressButton(page, 'New check');
  await pressButton(page, 'Save');
  await captureScreen(page, 'tapholes/form');
  await pressButton(page, 'Close');
  await checkTaphole(page, '06:10', '3.1');
  await checkTaphole(page, '08:40', '3.25');
  await checkTaphole(page, '11:15', '2.95');
  await captureScreen(page, 'tapholes/green');
  await setClock(page, '12:00', 13);
  await captureScreen(page, 'tapholes/stale');
  await checkTaphole(page, '13:50', '2.65', '18');
  await captureScreen(page, 'tapholes/amber');
  await checkTaphole(page, '16:20', '2.35');
  await captureScreen(page, 'tapholes/red');
  await pressButton(page, 'Back');
  await openTool(page, 'Shift handover');
  await captureScreen(page, 'handover/red');
});
