import { fillField, openTab, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { createStudy, openProjectsTab, selectRadio } from '@/dev/playwright/projectActions';
import { FACILITY_LABELS } from '@/lib/features/projects/studies/facilityLabels';
import { captureScene, waitForScene } from './captureScene';
import { captureReport, captureScreen } from './captureScreen';

test.beforeEach(({ page }) => openProjectsTab(page));

test('study tabs', async ({ page }) => {
  await captureScreen(page, 'projects/empty');
  await pressButton(page, 'New study');
  await fillField(page, 'Hot metal capacity', '3');
  await captureScreen(page, 'projects/new');
  await pressButton(page, 'Create study');
  for (const tab of ['Capacity', 'Budget', 'Manpower', 'Schedule']) {
    await openTab(page, tab);
    await captureScreen(page, `projects/${tab.toLowerCase()}`);
  }
  await pressButton(page, /^Detailed project report/);
  await pressButton(page, /^Waits for/);
  await page.getByRole('checkbox', { name: /^Tenders/ }).click();
  await captureScreen(page, 'projects/task-cycle');
  await pressButton(page, 'Done');
  await pressButton(page, 'Report');
  await captureReport(page, 'projects/report');
});

test('facility views', async ({ page }) => {
  await createStudy(page, '3');
  await openTab(page, 'Facilities');
  await waitForScene(page);
  await captureScreen(page, 'projects/facilities');
  for (const { shortName } of Object.values(FACILITY_LABELS)) {
    await selectRadio(page, shortName);
    await captureScene(page, `projects/facility-${shortName.toLowerCase()}`);
  }
  await openTab(page, 'Land');
  await waitForScene(page);
  await captureScreen(page, 'projects/land');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await selectRadio(page, 'Furnace');
  await captureScene(page, 'projects/land-plot');
});

test('site after a plot is resized', async ({ page }) => {
  await createStudy(page, '3');
  await openTab(page, 'Land');
  await waitForScene(page);
  await fillField(page, 'Raw material yard, Plot area', '10');
  await page.getByText(/^1,632 ×/).waitFor({ state: 'hidden' });
  await captureScene(page, 'projects/land-resized');
});

test('largest study with overrides', async ({ page }) => {
  await createStudy(page, '30', 'Eastern coast greenfield iron complex, phases one and two');
  await fillField(page, 'Sinter share', '90');
  await fillField(page, 'Pellet share', '20');
  await captureScreen(page, 'projects/burden-error');
  await fillField(page, 'Sinter share', '');
  await openTab(page, 'Budget');
  await pressButton(page, /^Currency/);
  await selectRadio(page, 'INR');
  await fillField(page, 'Exchange rate', '88');
  await captureScreen(page, 'projects/currency');
  await pressButton(page, 'Show in INR crore');
  await pressButton(page, 'Costs by unit');
  await fillField(page, 'Total budget', '150000');
  await captureScreen(page, 'projects/large-budget');
  await openTab(page, 'Land');
  await waitForScene(page);
  await captureScreen(page, 'projects/large-land');
  await fillField(page, 'Site area', '900');
  await captureScreen(page, 'projects/land-error');
  await openTab(page, 'Capacity');
  await fillField(page, 'Hot metal capacity', '0.3');
  await captureScreen(page, 'projects/small-capacity');
  await pressButton(page, 'Back');
  await createStudy(page, '3');
  await pressButton(page, 'Back');
  await captureScreen(page, 'projects/list');
});
