import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';
import { readSharedContent } from '@/dev/playwright/appActions';
import { ROOT_DIRECTORY } from '@/dev/playwright/previewConfig';
import { listSplitWords } from './listSplitWords';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MAX_FULL_HEIGHT = 4000;
const SETTLE_DELAY_MS = 350;
const LOADING_TIMEOUT_MS = 10_000;
/** A phone's screen reader scrolls a view that has no tab stop. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  isFullHeight?: boolean;
}

const ALL_VARIANTS: Variant[] = [
  { name: 'light', colorScheme: 'light', viewport: REGULAR_PHONE },
  { name: 'dark', colorScheme: 'dark', viewport: REGULAR_PHONE },
  { name: 'small-dark', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'small-light', colorScheme: 'light', viewport: SMALL_PHONE },
  { name: 'full', colorScheme: 'light', viewport: REGULAR_PHONE, isFullHeight: true },
  { name: 'tablet-landscape', colorScheme: 'light', viewport: { width: 1180, height: 820 } },
  { name: 'tablet-portrait', colorScheme: 'dark', viewport: { width: 820, height: 1180 } },
];

/** `SCREENSHOT_VARIANTS=full,small-dark` limits a run to those variants. */
const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
const VARIANTS = ALL_VARIANTS.filter((variant) => selectedNames?.includes(variant.name) ?? true);

/** Returns the height of the focused screen's content that is scrolled out of view. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page
    .getByTestId('screen-content')
    .evaluateAll((elements) =>
      Math.max(
        0,
        ...elements
          .filter((element) => !element.closest('[aria-hidden="true"]'))
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    );
}

/** Waits for the loading indicators to go. A loading state that outlasts the timeout is captured as it is. */
async function waitForContent(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const indicator = page
    .getByRole('progressbar', { name: 'Loading' })
    .or(page.locator('[aria-busy="true"]:visible'))
    .first();
  await Promise.allSettled([indicator.waitFor({ state: 'hidden', timeout: LOADING_TIMEOUT_MS })]);
}

async function applyVariant(page: Page, { colorScheme, viewport, isFullHeight }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await waitForContent(page);
  if (!isFullHeight) return;
  await page.setViewportSize({
    ...viewport,
    height: Math.min(MAX_FULL_HEIGHT, viewport.height + (await measureHiddenHeight(page))),
  });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const findings = violations
    .filter((violation) => violation.impact === 'serious' || violation.impact === 'critical')
    .map((violation) => `${violation.id}: ${violation.nodes[0].html.slice(0, 300)}`);
  expect.soft(findings, `Serious axe findings in ${name}`).toEqual([]);
}

/** Writes `screenshots/<name>.<variant>.png` for each variant, and fails on a split word or a serious axe finding. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForContent(page);
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`) });
    expect.soft(await listSplitWords(page), `Split words in ${name}.${variant.name}`).toEqual([]);
    if (variant.name === 'full' || variant.name === 'dark')
      await checkAccessibility(page, `${name}.${variant.name}`);
  }
  await applyVariant(page, ALL_VARIANTS[0]);
}

/** On the report preview, writes `screenshots/<name>.pdf`, and fails if content runs into a footer. */
export async function captureReport(page: Page, name: string): Promise<void> {
  const html = await readSharedContent(page, 'Share');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html.toString());
  await reportPage.pdf({
    path: path.join(OUTPUT_DIRECTORY, `${name}.pdf`),
    preferCSSPageSize: true,
    printBackground: true,
  });
  const overflowingPageCount = await reportPage
    .locator('.content')
    .evaluateAll(
      (contents) =>
        contents.filter(
          (content) =>
            content.getBoundingClientRect().bottom >
            (content.nextElementSibling?.getBoundingClientRect().top ?? 0),
        ).length,
    );
  expect.soft(overflowingPageCount, `Overflowing pages in ${name}`).toBe(0);
  await reportPage.close();
}
