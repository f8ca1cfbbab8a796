import type { Page } from '@playwright/test';
import { fillField, openTab, pressButton } from './appActions';
import { unlockPremium } from './unlockPremium';

export async function openProjectsTab(page: Page): Promise<void> {
  await unlockPremium(page);
  await openTab(page, 'Projects');
}

/** From the list of studies, creates one and ends on its Capacity tab. */
export async function createStudy(page: Page, capacityText: string, name = ''): Promise<void> {
  await pressButton(page, 'New study');
  await fillField(page, 'Hot metal capacity', capacityText);
  await fillField(page, 'Name', name);
  await pressButton(page, 'Create study');
  await page.getByText('Burden mix').waitFor();
}

export async function selectRadio(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}
