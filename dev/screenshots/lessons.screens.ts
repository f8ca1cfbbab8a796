import { getButton, pressButton } from '@/dev/playwright/appActions';
import { test } from '@/dev/playwright/appTest';
import { COURSES } from '@/lib/features/learning/lessons/courses';
import { waitForScene } from './captureScene';
import { captureScreen } from './captureScreen';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const course of COURSES) {
  test(`${course.id} course`, async ({ page }) => {
    test.slow();
    await page.goto(`/courses/${course.id}`);
    for (const [index, lesson] of course.lessons.entries()) {
      await pressButton(page, index === 0 ? 'Start the course' : 'Next lesson');
      await page.getByRole('heading', { name: lesson.title, exact: true }).waitFor();
      if (lesson.illustration.kind !== 'drawing') await waitForScene(page);
      await captureScreen(page, `lessons/${lesson.id}`);
    }
  });
}

test('lesson progress', async ({ page }) => {
  await page.goto('/furnace');
  await getButton(page, /^Blast furnace lessons/).waitFor();
  await captureScreen(page, 'lessons/entry-furnace');
  await page.goto('/courses');
  await getButton(page, 'Start learning').waitFor();
  await captureScreen(page, 'lessons/courses');
  await pressButton(page, /^Sintering/);
  await pressButton(page, /^The flame front/);
  await getButton(page, 'Next lesson').waitFor();
  for (const question of await page.getByRole('radiogroup').all())
    await question.getByRole('radio').first().click();
  await page.getByText('Lesson completed').waitFor();
  await captureScreen(page, 'lessons/answered');
  await pressButton(page, 'Next lesson');
  await pressButton(page, 'Back');
  await captureScreen(page, 'lessons/course-started');
  await pressButton(page, 'Back');
  await captureScreen(page, 'lessons/courses-started');
  await page.goto('/lessons/unknown');
  await getButton(page, 'See all lessons').waitFor();
  await captureScreen(page, 'lessons/unknown');
});
