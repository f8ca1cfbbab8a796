import { expect, type Page } from '@playwright/test';
import { fillField, getButton, pressButton, readSharedContent } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import {
  acceptFurnace,
  createSharedFurnace,
  logCast,
  openPath,
  openProfile,
  sendFurnace,
} from '@/dev/playwright/sharingActions';

/** Each shift logs one cast with its analysis, and hands over at `end`. The production day starts at 06:00. */
const SHIFTS = [
  { day: 10, opened: '11:00', closed: '12:50', end: '13:55', siText: '0.40' },
  { day: 10, opened: '19:00', closed: '20:50', end: '21:55', siText: '0.50' },
  { day: 11, opened: '03:00', closed: '04:50', end: '05:55', siText: '0.90' },
  { day: 11, opened: '11:00', closed: '12:50', end: '13:55', siText: '0.45' },
  { day: 11, opened: '19:00', closed: '20:50', end: '21:55', siText: '0.55' },
  { day: 12, opened: '03:20', closed: '05:30', end: '05:55', siText: '0.50' },
];

/** The clock stands still, so that a slow run shows the same minute on every profile. */
function freezeClock(page, day, time) {
  return page.clock.setFixedTime(`2027-03-${day}T${time}:00Z`);
}

async function logAnalysis(page: Page, furnacePath, siText) {
  await openPath(page, `${furnacePath}/thermal`);
  await pressButton(page, 'Add analysis');
  await fillField(page, 'Si', siText);
  await pressButton(page, 'Save');
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

async function readState(page: Page, furnacePath) {
  await openPath(page, `${furnacePath}/hearth`);
  const level = await page.getByRole('img', { name: /^Hearth cross-section/ }).getAttribute('aria-label');
  await openPath(page, `${furnacePath}/daily-report?day=2027-03-11`);
  return { level, report: String(await readSharedContent(page, 'Send text')) };
}

test('displays one hearth level and daily report on three profiles after two days of handovers', async ({
  browser,
}) => {
  test.slow();
  const pages = [];
  for (const name of ['A shift', 'B shift', 'C shift']) pages.push(await openProfile(browser, name));
  await freezeClock(pages[0], 10, '06:00');
  const furnacePath = await createSharedFurnace(pages[0]);

  let file;
  for (const [index, { day, opened, closed, end, siText }] of SHIFTS.entries()) {
    const page = pages[index % pages.length];
    await freezeClock(page, day, end);
    if (file) await acceptFurnace(page, file);
    await logCast(page, furnacePath, opened, closed);
    await logAnalysis(page, furnacePath, siText);
    file = await sendFurnace(page);
  }
  const states = [];
  for (const page of pages) {
    await freezeClock(page, 12, '06:05');
    if (page !== pages.at(-1)) await acceptFurnace(page, file);
    states.push(await readState(page, furnacePath));
  }

  const [first, ...others] = states;
  expect(others).toEqual([first, first]);
  expect(first.level).toMatch(/\d+\s% of the tuyere height/);
  // The mean of the day's three casts is 0.50, and that of the month's six is 0.55.
  expect(first.report).toMatch(/0\.50.*0\.55/);
});
