import type { Page } from '@playwright/test';
import { fillField, getField, openTab, pressButton } from './appActions';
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

/** Changes to US units, and returns to the open screen of the Furnace tab. */
export async function selectUsUnits(page: Page): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, /^Units/);
  await page.getByRole('radio', { name: 'US', exact: true }).first().click();
  await openTab(page, 'Furnace');
}

/** Types each of `texts` key by key, from the field `name` on, with the keyboard's Next between them. */
export async function typeInOrder(page: Page, name: string, texts: readonly string[]): Promise<void> {
  await getField(page, name).focus();
  for (const text of texts) {
    await page.keyboard.type(text);
    await page.keyboard.press('Tab');
  }
}
