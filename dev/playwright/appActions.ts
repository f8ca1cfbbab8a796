import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

/** A string matches the whole accessible name. A list row's name starts with its title, so use `/^Title/`. */
type AccessibleName = string | RegExp;

export function getButton(page: Page, name: AccessibleName): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: AccessibleName): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Presses the last match, which is the one in a sheet when a sheet is open. */
export async function pressButton(page: Page, name: AccessibleName): Promise<void> {
  await getButton(page, name).last().click();
}

export async function fillField(page: Page, name: AccessibleName, text: string): Promise<void> {
  await getField(page, name).fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Starts the app on an empty database, adds the sample furnace and ends on the Furnace tab. */
export async function openSampleFurnace(page: Page): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Explore a sample furnace');
  await getButton(page, /^Burden and charge/).waitFor();
}

/** Creates a furnace from the Furnace tab, with `textByLabel` typed into its fields. */
export async function addFurnace(
  page: Page,
  textByLabel: Record<string, string>,
  topType = 'Bell-less top',
): Promise<void> {
  await openTab(page, 'Furnace');
  await pressButton(page, 'Add furnace');
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
  await page.getByRole('radio', { name: topType, exact: true }).click();
  await pressButton(page, 'Create furnace');
  await getButton(page, /^Burden and charge/).waitFor();
}

/** From the Furnace tab, follows a deep link to `/furnace/<id>/<toolPath>` of the selected furnace. */
export async function openFurnaceTool(page: Page, toolPath: string): Promise<void> {
  await pressButton(page, 'Furnace setup');
  await page.waitForURL(/\/setup/);
  await page.goto(page.url().replace(/setup.*$/, toolPath));
}

/** Presses a button that shares or saves something, and returns the content that the preview downloads. */
export async function readSharedContent(page: Page, buttonName: AccessibleName): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await downloadPromise).path());
}
