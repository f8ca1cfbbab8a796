import type { Page } from '@playwright/test';
import { getButton, openTab, pressButton } from './appActions';

export async function selectChoice(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

/** From the first screen of any tab, creates a case in the plant section `title` and ends on its calculator. */
export async function addPlantCase(page: Page, title: string): Promise<void> {
  await openTab(page, 'Plants');
  await pressButton(page, title);
  await pressButton(page, 'New case');
  await getButton(page, 'Use in burden').waitFor();
}

/** From the first screen of any tab, opens the form for a new carbon case. */
export async function openNewCarbonCase(page: Page): Promise<void> {
  await openTab(page, 'Plants');
  await pressButton(page, 'Carbon and CBAM');
  await pressButton(page, 'New case');
}

/** Submits the form for a new route case and waits for its screen. */
export async function createRouteCase(page: Page): Promise<void> {
  await pressButton(page, 'Create case');
  await page.getByRole('radiogroup', { name: 'Plant', exact: true }).waitFor();
}
