import type { Page } from '@playwright/test';
import { getButton, openTool, pressButton } from './appActions';

/** From the Furnace tab of a Premium user, creates a plan and ends on its first step. */
export async function startPlan(page: Page, planner: 'Blow-in' | 'Blow-down'): Promise<void> {
  await openTool(page, `${planner} planner`);
  await pressButton(page, `New ${planner.toLowerCase()} plan`);
  await getButton(page, /choose a step/).waitFor();
}

export async function chooseStep(page: Page, title: string): Promise<void> {
  await pressButton(page, /choose a step/);
  await pressButton(page, new RegExp(`^${title}`));
}

export async function chooseOption(page: Page, title: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${title}`) }).click();
}
