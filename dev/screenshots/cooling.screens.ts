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
const FLOWS_M3H = {
  Bottom: 150,
  'Hearth wall': 130,
  Tuyeres: 800,
  Bosh: 160,
  Belly: 120,
  'Lower stack': 250,
  'Middle stack': 135,
  'Upper stack': 65,
};

/** Returns a month of daily rounds, in which the east of the belly heats up over the last four days. */
function buildLog(): (string | number)[][] {
  const rows = Array.from({ length: DAY_COUNT }, (_, index) => DAY_COUNT - 1 - index).flatMap((ageDays) =>
    Object.entries(FLOWS_M3H).flatMap(([zone, flowM3h], zoneIndex) =>
      (zone === 'Bottom' || zone === 'Tuyeres' ? [''] : ['north', 'east', 'south', 'west']).map(
        (quadrant, index) => {
          const scatterC = 0.35 * Math.sin(ageDays * 1.3 + index * 2 + zoneIndex);
          const extraC = zone === 'Belly' && quadrant === 'east' ? Math.max(0, 3 - 0.8 * ageDays) : 0;
          const time = new Date(Date.UTC(2027, 2, 10 - ageDays, 6, 30)).toISOString().slice(0, 16);
          return [
            time,
            `${zone} ${quadrant}`,
            flowM3h,
            32,
            (32 + (zoneIndex < 2 ? 2.4 : 4) + scatterC + extraC).toFixed(1),
          ];
        },
      ),
    ),
  );
  return [['Time', 'Circuit', 'Flow', 'Inlet', 'Outlet'], ...rows];
}

async function createLayout(page: Page): Promise<void> {
  await pressButton(page, 'Set up the circuits');
  await page.getByRole('radio', { name: 'Copper staves' }).first().click();
  await captureScreen(page, 'cooling/layout');
  await pressButton(page, /^Create/);
}

async function addLoopReading(page: Page, makeUp: string, supply: string, returned: string): Promise<void> {
  await pressButton(page, 'New reading');
  await fillFields(page, { 'Tank level': '1500', 'Make-up meter': makeUp, Supply: supply, Return: returned });
}

test.beforeEach(async ({ page }) => {
  await setClock(page, '07:00');
  await openSampleFurnace(page);
  await openFurnaceTool(page, 'cooling');
  await getButton(page, 'Set up the circuits').waitFor();
});

test('cooling setup and a typed round', async ({ page }) => {
  await captureScreen(page, 'cooling/empty');
  await createLayout(page);
  await captureScreen(page, 'cooling/no-round');
  await pressButton(page, /^Circuits and limits/);
  await captureScreen(page, 'cooling/circuits');
  await pressButton(page, /^Bosh, north/);
  await fillFields(page, { 'Parallel pipes': '12', 'Pipe bore': '50' });
  await captureScreen(page, 'cooling/circuit-sheet');
  await selectOption(page, /^Apply to the whole zone/, 'checkbox');
  await saveSheet(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'New round');
  await getField(page, 'Inlet').pressSequentially('32');
  await typeInOrder(page, 'Bosh, north: Flow', ['180', '36', '0', '', '178', '33', '182', '360']);
  await pressButton(page, 'Save');
  await captureScreen(page, 'cooling/round');
  await fillField(page, 'Bosh, west: Outlet', '36.2');
  await pressButton(page, 'Save');
  await getButton(page, /^Cooling water failure/).waitFor();
  await captureScreen(page, 'cooling/red');
  await pressButton(page, /^Past rounds/);
  await captureScreen(page, 'cooling/rounds');
});

test('an imported month of cooling rounds', async ({ page }) => {
  await createLayout(page);
  await pressButton(page, 'Import');
  await captureScreen(page, 'cooling/import');
  await pasteTable(page, [['A note']]);
  await captureScreen(page, 'cooling/import-failed');
  await pasteTable(page, buildLog());
  await captureScreen(page, 'cooling/import-preview');
  await pressButton(page, 'Import');
  await pressButton(page, /^Circuits and limits/);
  await selectOption(page, /^These areas and limits/, 'checkbox');
  await pressButton(page, 'Back');
  await page.getByText(/rounds imported/).waitFor({ state: 'hidden' });
  await page.getByText('Heat load', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cooling/amber');
  await pressButton(page, /^Belly, east/);
  await captureScreen(page, 'cooling/circuit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Report');
  await captureReport(page, 'cooling/report');
  await pressButton(page, 'Back');
  await setClock(page, '09:00', 11);
  await selectUsUnits(page);
  await captureScreen(page, 'cooling/overdue-us');
  await pressButton(page, 'New round');
  await captureScreen(page, 'cooling/round-us');
});

test('leak balance and emergency tank', async ({ page }) => {
  await pressButton(page, /^Leak balance/);
  await captureScreen(page, 'cooling/loop-empty');
  await pressButton(page, 'Add a loop');
  await fillFields(page, { 'Loop volume': '400', 'Expansion tank area': '3' });
  await captureScreen(page, 'cooling/loop-sheet');
  await saveSheet(page);
  await addLoopReading(page, '1000', '36', '40');
  await captureScreen(page, 'cooling/loop-reading');
  await saveSheet(page);
  await setClock(page, '15:00');
  await addLoopReading(page, '1000', '36', '40');
  await saveSheet(page);
  await captureScreen(page, 'cooling/loop-tight');
  await setClock(page, '23:00');
  await addLoopReading(page, '1001.2', '39', '43');
  await saveSheet(page);
  await captureScreen(page, 'cooling/loop-loss');
  await pressButton(page, 'Back');
  await pressButton(page, /^Emergency tank/);
  await fillFields(page, {
    'Usable volume': '300',
    'Emergency flow': '900',
    'Tank height': '35',
  });
  await captureScreen(page, 'cooling/tank');
});
