import { getButton, openSampleFurnace, openTool, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { chooseFile } from '@/dev/playwright/importActions';
import {
  addPlantCase,
  createRouteCase,
  openNewCarbonCase,
  selectChoice,
} from '@/dev/playwright/plantActions';
import { unlockPremium } from '@/dev/playwright/unlockPremium';
import { captureScreen } from './captureScreen';

const DIFFICULT_REPORT = `Material;Fe;Fe2O3;SiO2;Al2O3;Kalk;MgO;Charge kg
Sinter;55,82;;5,41;2,87;10,24;2,08;146,000
High-grade fluxed pellets from the northern stockyard, lot 14;639,1;;3,62;2,31;1,15;<0,01;12,500
CLO;;89,3;3,14;2,79;;0,06;8,000
Coke;0,62;;55,1;28,4;0,38;0,12;16,000

Material;Moisture
Coke;4,5`;

const COAL_BLEND = [
  'Coal;Share %;Ash %;VM %;S %;CSR',
  'Prime hard;55;9,8;21,5;0,62;70',
  'Semi-hard;35;9,1;26,0;0,71;60',
  'Semi-soft;10;8,7;33,2;0,50;38',
].join('\n');
const CONSUMPTION_SHEET = ['Item,Value,Unit', 'Coke and breeze,372,kg/t', 'Electricity,96,kWh/t'].join('\n');
const DATA_SHEET = `Parameter;Value;Unit
Inner volume;2,200;m3
Hearth dia;10500;mm
No. of tuyeres;28;Nos
Tapholes;2 or 3;
Wind rate;240000;Nm3/h
Sump depth;2;yd
Stoves;3;Nos`;

test.beforeEach(({ page }) => openSampleFurnace(page));

test('import sources', async ({ page }) => {
  await openTool(page, 'Burden and charge');
  await pressButton(page, 'Import materials');
  await captureScreen(page, 'import/locked');
  await pressButton(page, /^Unlock Premium/);
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'import/start');
  await chooseFile(page, 'scanned.pdf');
  await page.getByText('No recognisable table found').waitFor();
  await captureScreen(page, 'import/scanned');
  // A read that never ends keeps the progress on screen.
  await page.evaluate('File.prototype.arrayBuffer = () => new Promise(() => {}); undefined');
  await chooseFile(page, 'narrow-columns.pdf');
  await captureScreen(page, 'import/reading');
  await page.reload();
  await page.getByText('Choose what to fill').waitFor();
  await captureScreen(page, 'import/no-target');
});

test('import into a burden', async ({ page }) => {
  await unlockPremium(page);
  await openTool(page, 'Burden and charge');
  await pressButton(page, 'Import materials');
  await chooseFile(page, 'title-and-notes.xlsx');
  await getButton(page, /^Apply/).waitFor();
  await captureScreen(page, 'import/preview');
  await pressButton(page, /^Apply/);
  await captureScreen(page, 'import/applied');
});

test('import of a difficult report', async ({ page }) => {
  await unlockPremium(page);
  await openTool(page, 'Burden and charge');
  await pressButton(page, 'Import materials');
  await chooseFile(page, 'Central laboratory raw material report, week 41 (final).csv', DIFFICULT_REPORT);
  await getButton(page, 'Apply').waitFor();
  await captureScreen(page, 'import/question');
  await page.getByRole('radio', { name: /^146\s000$/ }).click();
  await page.getByText('Fe is calculated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import/findings');
  await pressButton(page, 'Edit CLO');
  await captureScreen(page, 'import/edit-row');
  await pressButton(page, 'Close');
  await pressButton(page, /^Table 1/);
  await captureScreen(page, 'import/tables');
  await pressButton(page, 'Close');
  await pressButton(page, /^Columns/);
  await captureScreen(page, 'import/columns');
  await pressButton(page, /^Kalk/);
  await captureScreen(page, 'import/map-column');
});

test('import of a list without headings', async ({ page }) => {
  await unlockPremium(page);
  await openTool(page, 'Burden and charge');
  await pressButton(page, 'Import materials');
  await chooseFile(page, 'Charge.txt', 'Sinter 47000\nIron ore pellets 12000\nBF coke 16000\nNut coke 2500');
  await getButton(page, 'Apply').waitFor();
  await captureScreen(page, 'import/bare-list');
  await page.getByRole('radio', { name: /^Weight/ }).click();
  await captureScreen(page, 'import/charge');
});

test('import into a form', async ({ page }) => {
  await unlockPremium(page);
  await pressButton(page, 'Furnace setup');
  await pressButton(page, /^Import from a file/);
  await chooseFile(page, 'BF 2 data sheet.csv', DATA_SHEET);
  await getButton(page, /^Apply/).waitFor();
  await captureScreen(page, 'import/form');
});

test('import into a coal blend', async ({ page }) => {
  await unlockPremium(page);
  await addPlantCase(page, 'Coke ovens');
  await pressButton(page, /^Import/);
  await chooseFile(page, 'Coal blend.csv', COAL_BLEND);
  await getButton(page, /^Apply/).waitFor();
  await captureScreen(page, 'import/coal');
  await pressButton(page, /^Apply/);
  await captureScreen(page, 'import/coal-applied');
});

test('import into a carbon case', async ({ page }) => {
  await unlockPremium(page);
  await openNewCarbonCase(page);
  await createRouteCase(page);
  await selectChoice(page, 'Furnace');
  await pressButton(page, /^Import/);
  await chooseFile(page, 'Consumption.csv', CONSUMPTION_SHEET);
  await getButton(page, /^Apply/).waitFor();
  await captureScreen(page, 'import/carbon');
});
