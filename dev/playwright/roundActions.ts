import type { Page } from '@playwright/test';
import { fillField, pressButton } from './appActions';
/** On the import screen, pastes `rows`. */
export async function pasteTable(page: Page, rows: readonly (readonly (string | number)[])[]): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    rows.map((row) => row.join('\t')).join('\n'),
  );
  await pressButton(page, 'Paste a table');
}

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
}

/** Selects the last radio button or checkbox called `name`, which is the one in a sheet when a sheet is open. */
export async function selectOption(
  page: Page,
  name: string | RegExp,
  role: 'radio' | 'checkbox' = 'radio',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

/** Saves the open sheet, and waits for it to close. */
export async function saveSheet(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Opens the current screen again, as a user of US units. */
export async function selectUsUnits(page: Page): Promise<void> {
  const url = page.url();
  await page.goto('/more/units');
  await selectOption(page, /^US/);
  await page.waitForTimeout(500);
  await page.goto(url);
}
