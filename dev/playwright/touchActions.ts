import type { Page } from '@playwright/test';
import type { Point } from '@/lib/charts/drawing';
import { interpolateLinear } from '@/lib/core/interpolation';

const STEP_COUNT = 20;

/** Puts one finger on each of `starts`, moves them to `ends` and lifts them. The page needs `hasTouch`. */
export async function dragFingers(page: Page, starts: Point[], ends: Point[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = starts.map((start, id) => ({
      id,
      x: interpolateLinear(start.x, ends[id].x, step / STEP_COUNT),
      y: interpolateLinear(start.y, ends[id].y, step / STEP_COUNT),
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
