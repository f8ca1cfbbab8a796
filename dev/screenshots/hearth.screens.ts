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
import { pickTime, setClock } from '@/dev/playwright/clockActions';
import { captureReport, captureScreen } from './captureScreen';

/** Taphole number, opening, slag start, close, and the buttons that close it. */
const CASTS = [
  [1, '01:50', '02:15', '04:05', ['Closed dry, taphole 1']],
  [2, '04:30', '05:00', '06:40', ['It has closed, taphole 2', 'Just now, dry']],
  [1, '07:25', '07:55', '09:00', ['It has closed, taphole 1', 'Just now, not dry']],
  [2, '09:10', '09:25', '11:45', ['It has closed, taphole 2', 'Just now, dry']],
] as const;

async function pressAt(page: Page, time: string, buttonName: string): Promise<void> {
  await setClock(page, time);
  await pressButton(page, buttonName);
}

test.beforeEach(async ({ page }) => {
  await setClock(page, '01:00');
  await openSampleFurnace(page, { name: 'BF 2', isSample: false });
});

test('hearth level', async ({ page }) => {
  await setClock(page, '13:30');
  await addFurnace(page, { 'Furnace name': 'BF 1', 'Working volume': '553' });
  await openTool(page, 'Hearth level');
  await captureScreen(page, 'hearth/empty');
  await pickTime(page, 'Last cast ended dry', '14:00');
  await captureScreen(page, 'hearth/future-time');
  await pickTime(page, 'Last cast ended dry', '13:00');
  await fillField(page, 'Production', '76');
  await captureScreen(page, 'hearth/green');
  await pressButton(page, /^Hearth alerts/);
  await page.getByRole('switch').click();
  await page.getByText('Next alerts').waitFor();
  await captureScreen(page, 'hearth/alerts');
  await pressButton(page, 'Back');
  await setClock(page, '14:06');
  await captureScreen(page, 'hearth/amber');
  await setClock(page, '14:25');
  await fillField(page, 'Production', '50');
  await captureScreen(page, 'hearth/red');
  await pressButton(page, 'Taphole opened');
  await pressAt(page, '14:40', 'Slag started, taphole 1');
  await setClock(page, '14:52');
  await pressButton(page, 'Hearth and slag');
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'hearth/casting');
  await setClock(page, '23:10');
  await captureScreen(page, 'hearth/stale');
  await pressButton(page, /^Saved readings/);
  await captureScreen(page, 'hearth/readings');
  await pressButton(page, 'Back');
  await page.evaluate(() => localStorage.setItem('fake.notificationPermission', 'denied'));
  await pressButton(page, /^Hearth alerts/);
  await captureScreen(page, 'hearth/alerts-denied');
});

test('large hearth', async ({ page }) => {
  await addFurnace(page, {
    'Furnace name': 'Blast Furnace No. 5, North Works expansion',
    'Working volume': '4800',
    Tapholes: '5',
  });
  await openTool(page, 'Hearth level');
  await pickTime(page, 'Last cast ended dry', '20:55');
  await captureScreen(page, 'hearth/large-overfull');
  await pickTime(page, 'Last cast ended dry', '00:55');
  await captureScreen(page, 'hearth/large');
});

test('cast log and handover', async ({ page }) => {
  await openTool(page, 'Shift handover');
  await captureScreen(page, 'handover/empty');
  await pressButton(page, 'Back');
  await openTool(page, 'Cast log');
  await captureScreen(page, 'casts/empty');
  for (const [tapholeNo, openedAt, slagAt, closedAt, buttonNames] of CASTS) {
    await pressAt(page, openedAt, `Taphole ${tapholeNo} opened`);
    await pressAt(page, slagAt, `Slag started, taphole ${tapholeNo}`);
    await setClock(page, closedAt);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  }
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  for (const [time, state] of [
    ['12:00', 'green'],
    ['12:25', 'amber'],
    ['13:10', 'red'],
  ]) {
    await setClock(page, time);
    await page.mouse.wheel(0, -2000);
    await captureScreen(page, `casts/${state}`);
  }
  await setClock(page, '12:25');
  await pickTime(page, 'Ladles expected at', '13:30');
  await page.getByText('01:50 to 04:05').scrollIntoViewIfNeeded();
  await captureScreen(page, 'casts/ladles');
  await pressButton(page, /^07:25 to 09:00/);
  await fillField(page, 'Iron weight', '430');
  await pickTime(page, 'Closed', '07:00');
  await captureScreen(page, 'casts/edit-error');
  await pickTime(page, 'Closed', '09:20');
  await pressButton(page, 'Save');
  await pressAt(page, '12:30', 'Taphole 1 opened');
  await pressAt(page, '12:55', 'Slag started, taphole 1');
  await setClock(page, '13:50');
  await pressButton(page, 'Back');
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'hearth/tools');
  await openTool(page, 'Shift handover');
  await fillField(
    page,
    'Note for the next shift',
    'Ladle 14 is out for relining.\nWatch the length of taphole 1.',
  );
  await captureScreen(page, 'handover/running');
  await pressButton(page, /^06:00 to 14:00/);
  await captureScreen(page, 'handover/options');
  await pressButton(page, 'Done');
  await pressButton(page, 'Open PDF');
  await captureReport(page, 'handover/report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await setClock(page, '21:00');
  await openTool(page, 'Cast log');
  await captureScreen(page, 'casts/stale');
});

test('unlogged close', async ({ page }) => {
  await setClock(page, '06:40');
  await openTool(page, 'Hearth level');
  await pickTime(page, 'Last cast ended dry', '06:30');
  await pressAt(page, '06:41', 'Taphole 1 opened');
  await pressAt(page, '06:45', 'Slag started, taphole 1');
  await setClock(page, '07:40');
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await openTab(page, 'Home');
  await captureScreen(page, 'hearth/home-overdue');
  await openTab(page, 'Furnace');
  await captureScreen(page, 'hearth/overdue');
  await pressButton(page, 'It has closed, taphole 1');
  await captureScreen(page, 'hearth/closing');
  await pressButton(page, 'Earlier: set the time');
  await setClock(page, '09:25');
  await pickTime(page, 'Closed', '09:10');
  await pressButton(page, 'Save');
  await page.getByText('Edit cast').waitFor({ state: 'hidden' });
  await captureScreen(page, 'hearth/not-dry');
  await pressButton(page, 'Back');
  await openTool(page, 'Shift handover');
  await captureScreen(page, 'handover/amber');
  await setClock(page, '13:50');
  await captureScreen(page, 'handover/stale');
  await setClock(page, '10:45');
  await openTab(page, 'Home');
  await captureScreen(page, 'hearth/home-red');
});
