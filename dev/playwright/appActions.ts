import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { FURNACE_TOOLS, TOOL_GROUP_LABELS } from '@/lib/features/dashboard/tools/toolCatalog';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { saveFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { createPageConnection } from './createPageConnection';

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

/** Presses the tile or link of the tool `title`. On the Furnace tab, it selects the tool's group first. */
export async function openTool(page: Page, title: string): Promise<void> {
  const tool = Object.values(FURNACE_TOOLS).find((candidate) => candidate.title === title);
  if (!tool) throw new Error(`No tool has the title "${title}".`);
  const name = new RegExp(`^${title}`);
  const groupChoice = page.getByRole('radio', { name: TOOL_GROUP_LABELS[tool.group], exact: true });
  await groupChoice.or(getButton(page, name)).first().waitFor();
  if (await groupChoice.isVisible()) await groupChoice.click();
  await pressButton(page, name);
}

/**
 * Starts the app on an empty database, stores the sample furnace's setup with `fields` and no history, and ends on
 * the Furnace tab.
 */
export async function openSampleFurnace(page: Page, fields: Partial<Furnace> = {}): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Explore a sample furnace').waitFor();
  const { createdAt, timeZone } = await page.evaluate(() => ({
    createdAt: new Date().toISOString(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  }));
  const sample = createSampleFurnace();
  const furnace = { ...sample.furnace, createdAt, timeZone, ...fields };
  await saveFurnaceBurden(createPageConnection(page), { ...sample, furnace });
  await page.goto('/furnace');
  await getButton(page, 'Furnace setup').waitFor();
}

/** Creates a furnace from the Furnace tab, empty or not, with `textByLabel` typed into its fields. */
export async function addFurnace(
  page: Page,
  textByLabel: Record<string, string>,
  topType = 'Bell-less top',
): Promise<void> {
  await openTab(page, 'Furnace');
  const changeButton = getButton(page, /^Change furnace/);
  await changeButton.or(getButton(page, 'Create furnace')).first().waitFor();
  if (await changeButton.isVisible()) {
    await changeButton.click();
    await pressButton(page, 'Add furnace');
  } else {
    await pressButton(page, 'Create furnace');
  }
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
  await page.getByRole('radio', { name: topType, exact: true }).click();
  await pressButton(page, 'Create furnace');
  await getButton(page, 'Furnace setup').waitFor();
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
