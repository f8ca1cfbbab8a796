import { pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { TOUR_STEPS } from '@/lib/features/learning/tour/tourSteps';
import { captureScene, waitForScene } from './captureScene';
import { captureScreen } from './captureScreen';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('tour', async ({ page }) => {
  await page.goto('/tour');
  for (const [index, step] of TOUR_STEPS.entries()) {
    if (index > 0) await pressButton(page, 'Next step');
    await captureScene(page, `tour/step-${String(index + 1).padStart(2, '0')}`);
    if (step.scene.kind === 'interior') await captureScreen(page, 'tour/interior');
  }
  await captureScreen(page, 'tour/paused');
  await pressButton(page, 'Previous step');
  await waitForScene(page);
  await pressButton(page, 'Play');
  await captureScreen(page, 'tour/playing');
});
