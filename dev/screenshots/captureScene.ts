import path from 'node:path';
import type { Page } from '@playwright/test';
import { pressButton } from '@/dev/playwright/appActions';
import { ROOT_DIRECTORY } from '@/dev/playwright/previewConfig';

const RENDER_DELAY_MS = 700;

/** Waits until the scene's code has loaded and it has had time to render. */
export async function waitForScene(page: Page): Promise<void> {
  await page.locator('canvas').waitFor();
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(RENDER_DELAY_MS);
}

/** Writes the picture of the scene on screen to `screenshots/<name>.png`. */
export async function captureScene(page: Page, name: string): Promise<void> {
  await waitForScene(page);
  await page
    .getByTestId('scene-picture')
    .last()
    .screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`) });
}

/** Captures the scene from the side, from behind and from above, then resets the camera. */
export async function captureAngles(page: Page, name: string): Promise<void> {
  const buttonsByAngle = {
    side: ['Rotate right', 'Zoom in'],
    back: ['Rotate left', 'Rotate left', 'Rotate left', 'Rotate left'],
    above: ['Rotate left', 'Tilt'],
  };
  for (const [angle, buttonNames] of Object.entries(buttonsByAngle)) {
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
    await captureScene(page, `${name}.${angle}`);
    await pressButton(page, 'Reset view');
  }
}

/** Plays a paused scene for each of `durationsMs`, and captures it after each. */
export async function captureMoments(page: Page, name: string, durationsMs: number[]): Promise<void> {
  for (const [index, durationMs] of durationsMs.entries()) {
    await pressButton(page, 'Play animation');
    await page.waitForTimeout(durationMs);
    await pressButton(page, 'Pause animation');
    await captureScene(page, `${name}.moment-${index + 1}`);
  }
}
