import type { Page } from '@playwright/test';
import {
  fillField,
  getButton,
  getField,
  openFurnaceTool,
  openSampleFurnace,
  pressButton,
} from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { setClock } from '@/dev/playwright/clockActions';
import {
  fillFields,
  pasteTable,
  saveSheet,
  selectOption,
  selectUsUnits,
  typeInOrder,
} from '@/dev/playwright/roundActions';
import { captureReport, captureScreen } from './captureScreen';
const DAY_COUNT = 30;
const ANGLES_DEG = [0, 90, 180, 270];
/** Name, level in metres, and the cold sensor's past high at taphole 1. */
const LEVELS = [
  ['Level 4', '0.8', 150],
  ['Level 3', '-0.8', 215],
  ['Level 2', '-1.5', 300],
  ['Level 1', '-2.3', 190],
] as const;

function listHighs(): { name: string; coldC: number; hotC: number }[] {
  const wallHighs = LEVELS.flatMap(([name, , highC]) =>
    ANGLES_DEG.map((angleDeg) => {
      const coldC = Math.round(highC * (angleDeg === 0 ? 1 : 0.8));
      return { name: `${name} ${angleDeg}°`, coldC, hotC: Math.round(1.633 * coldC) };
    }),
  );
  return [
    ...wallHighs,
    { name: 'Bottom centre', coldC: 300, hotC: 540 },
    { name: 'Bottom outer', coldC: 280, hotC: 500 },
  ];
}

function buildLog(): (string | number)[][] {
  const highs = listHighs();
  const rows = Array.from({ length: DAY_COUNT }, (_, day) => [
    new Date(Date.UTC(2027, 2, 11 - DAY_COUNT + day, 6)).toISOString().slice(0, 16),
    ...highs.flatMap(({ coldC, hotC }, index) =>
      [coldC, hotC].map((highC) => Math.round(highC * (0.62 + 0.02 * Math.sin(0.6 * day + index)))),
    ),
  ]);
  return [['Time', ...highs.flatMap(({ name }) => [`${name} cold`, `${name} hot`])], ...rows];
}

async function enterLining(page: Page, part: string, carbonMm: string, cupMm: string): Promise<void> {
  await pressButton(page, new RegExp(`^${part} lining`));
  if (part === 'Wall') await captureScreen(page, 'hearth-wear/lining-empty');
  await selectOption(page, part === 'Wall' ? /^Outside/ : 'The carbon’s cold face');
  if (part === 'Wall') await fillField(page, 'Distance to the carbon', '300');
  await selectOption(page, 'Micropore carbon');
  await pressButton(page, 'Add a layer or the cup');
  await selectOption(page, 'Ceramic cup');
  await fillFields(page, { 'Layer 1: Thickness as built': carbonMm, 'Layer 2: Thickness as built': cupMm });
  if (part === 'Wall') await captureScreen(page, 'hearth-wear/lining');
  await saveSheet(page);
}

async function enterSetup(page: Page): Promise<void> {
  await enterLining(page, 'Wall', '1200', '300');
  await enterLining(page, 'Bottom', '2000', '800');
  for (const [name, levelM] of LEVELS) {
    await pressButton(page, 'Add points');
    await fillFields(page, {
      Name: name,
      'Level, from the taphole': levelM,
      'Angle, from taphole 1': '0',
      'Cold sensor depth': '400',
      'Hot sensor depth': '550',
      'Points around': '4',
    });
    if (name === 'Level 2') await captureScreen(page, 'hearth-wear/point-sheet');
    await saveSheet(page);
  }
  for (const [name, offsetM] of [
    ['Bottom centre', '0'],
    ['Bottom outer', '3'],
  ]) {
    await pressButton(page, 'Add points');
    await selectOption(page, 'Bottom');
    await fillFields(page, {
      Name: name,
      'Distance from the centre': offsetM,
      'Angle, from taphole 1': '0',
      'Cold sensor depth': '400',
      'Hot sensor depth': '900',
    });
    await saveSheet(page);
  }
  await pressButton(page, /^Limits/);
  await selectOption(page, /^These limits/, 'checkbox');
  await captureScreen(page, 'hearth-wear/limits');
  await saveSheet(page);
  await pressButton(page, /^Campaign/);
  await fillField(page, 'Cold face radius', '6.4');
  await captureScreen(page, 'hearth-wear/campaign');
  await saveSheet(page);
}

async function finishImport(page: Page): Promise<void> {
  await pressButton(page, 'Import');
  await page.getByText(/ imported$/).waitFor();
  await page.getByText(/ imported$/).waitFor({ state: 'hidden' });
}

test('hearth wear', async ({ page }) => {
  test.slow();
  await setClock(page, '08:10');
  await openSampleFurnace(page);
  await openFurnaceTool(page, 'hearth-wear');
  await getButton(page, 'Set up the lining').waitFor();
  await captureScreen(page, 'hearth-wear/empty');
  await pressButton(page, 'Set up the lining');
  await captureScreen(page, 'hearth-wear/setup-empty');
  await enterSetup(page);
  await captureScreen(page, 'hearth-wear/setup');
  await pressButton(page, 'Back');
  await captureScreen(page, 'hearth-wear/no-reading');

  await pressButton(page, 'Import');
  await pasteTable(page, buildLog());
  await finishImport(page);
  await captureScreen(page, 'hearth-wear/history-missing');
  await pressButton(page, /^Enter past highs/);
  await captureScreen(page, 'hearth-wear/past-highs');
  await pressButton(page, 'Back');
  await pressButton(page, 'Import');
  await pasteTable(page, [
    ['Point', 'Date', 'Cold', 'Hot'],
    ...listHighs().map(({ name, coldC, hotC }) => [name, '2027-01-02', coldC, hotC]),
    ['TE-77', '2027-01-02', 100, 'Bad'],
  ]);
  await page.getByRole('switch', { name: 'These are past highs' }).click();
  await captureScreen(page, 'hearth-wear/import-preview');
  await pressButton(page, 'Match');
  await pressButton(page, 'TE-77');
  await captureScreen(page, 'hearth-wear/import-match');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await finishImport(page);
  await page.getByText(/^Least carbon/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hearth-wear/amber');
  await pressButton(page, 'Report');
  await captureReport(page, 'hearth-wear/report');
  await pressButton(page, 'Back');

  await pressButton(page, /^Level 2, 0°/);
  await captureScreen(page, 'hearth-wear/point');
  await pressButton(page, 'Edit point');
  await fillField(page, 'Hot sensor depth', '650');
  await pressButton(page, 'Save');
  await getField(page, 'Reason for the correction').scrollIntoViewIfNeeded();
  await captureScreen(page, 'hearth-wear/point-reason');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Exclude readings');
  await captureScreen(page, 'hearth-wear/exclusion');
  await pressButton(page, 'Close');
  await pressButton(page, 'Record a measured thickness');
  await fillField(page, 'Sound carbon', '520');
  await saveSheet(page);
  await pressButton(page, 'New reading');
  await typeInOrder(page, 'Level 2, 0°: Cold sensor', ['330', '560']);
  await captureScreen(page, 'hearth-wear/round-query');
  await pressButton(page, 'Confirm Level 2, 0°: Cold sensor');
  await pressButton(page, 'Confirm Level 2, 0°: Hot sensor');
  await pressButton(page, 'Save');
  await getButton(page, 'Edit point').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'hearth-wear/red');
  await pressButton(page, /^Danger signs/);
  await captureScreen(page, 'hearth-wear/signs');
  await pressButton(page, 'Close');

  await pressButton(page, /^History Rounds/);
  await captureScreen(page, 'hearth-wear/rounds');
  await pressButton(page, /08:1\d 1 point/);
  await fillFields(page, {
    'Reason for the correction': 'Read from the wrong sensor',
    'Level 2, 0°: Cold sensor': '186',
    'Level 2, 0°: Hot sensor': '304',
  });
  await pressButton(page, 'Save');
  await selectOption(page, 'Records');
  await captureScreen(page, 'hearth-wear/records');
  await pressButton(page, 'Back');
  await setClock(page, '10:00', 11);
  await selectUsUnits(page);
  await page
    .getByText(/Highest.*°F/)
    .first()
    .waitFor();
  await page.getByText(/^Least carbon/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hearth-wear/overdue-us');
  await pressButton(page, /^Level 2, 0°/);
  await captureScreen(page, 'hearth-wear/point-us');
});
