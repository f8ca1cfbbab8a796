import { screen } from '@testing-library/react-native';
import { countRows } from '@/__tests__/support/createTestDatabase';
import { createTestFurnace, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { findLesson } from '@/lib/features/learning/lessons/courses';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';

const { lesson } = findLesson('sinter-granulation');
const LESSON_URL = `/lessons/${lesson.id}`;

async function chooseFirstOptions() {
  for (const question of lesson.questions) await pressButton(question.options[0], 'radio');
}

test('More leads to the first lesson', async () => {
  await renderApp('/more');
  await pressButton(/^Lessons/);
  await pressButton('Start learning');
  expect(await screen.findByText('Two streams that meet')).toBeOnTheScreen();
});

test.each([
  ['/furnace', 'Slag and flux'],
  ['/plants/sinter', 'The flame front'],
  ['/plants/coke', 'Judging coke'],
  ['/plants/pellet', 'Drying and firing'],
])('%s leads to its course when nothing is saved', async (url, expectedTitle) => {
  await renderApp(url);
  await pressButton(/ lessons/);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('an explanation appears only after an answer', async () => {
  const [{ options, explanation }] = lesson.questions;
  await renderApp(LESSON_URL);
  await screen.findByText(options[0]);
  expect(screen.queryByText(explanation)).toBeNull();
  await pressButton(options[0], 'radio');
  expect(await screen.findByText(`Not quite. The answer is: ${options[2]}`)).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('answering every question shows the score', async () => {
  await renderApp(LESSON_URL);
  await chooseFirstOptions();
  expect(await screen.findByText('You got 1 of 3 right.')).toBeOnTheScreen();
});

test('trying the questions again clears the answers', async () => {
  await renderApp(LESSON_URL);
  await chooseFirstOptions();
  await pressButton('Try again');
  expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
});

test('progress survives a restart', async () => {
  const { services } = await renderApp(LESSON_URL);
  await chooseFirstOptions();
  screen.unmount();

  await renderApp('/courses/sinter', { services });
  expect(await screen.findByText('1 of 5 completed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with lesson 3' })).toBeOnTheScreen();
});

test('Continue names the lesson that was opened last', async () => {
  await renderApp('/courses/sinter');
  await pressButton(/^The flame front/);
  await pressButton('Next lesson');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Continue with lesson 4' })).toBeOnTheScreen();
});

test('Back from the calculator returns to the lesson', async () => {
  await renderApp(LESSON_URL);
  await pressButton('Open Sinter plant');
  await screen.findByRole('button', { name: 'New case' });
  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: lesson.title })).toBeOnTheScreen();
});

describe('a furnace exercise', () => {
  async function openExercise() {
    const app = await renderApp('/lessons/furnace-slag', {
      seed: (connection) => addFurnace(connection, createTestFurnace()),
    });
    await pressButton('Open Flux balance');
    return app;
  }

  test('opens on a practice furnace', async () => {
    await openExercise();
    expect(await screen.findByText(/^Exercise furnace/)).toBeOnTheScreen();
  });

  test('preserves the furnace selection', async () => {
    const { connection } = await openExercise();
    expect((await readFurnaceSelection(connection)).selectedFurnace.name).toBe('BF 2');
  });

  test('deletes its furnace', async () => {
    const { connection } = await openExercise();
    await pressButton('Back');

    expect(await countRows(connection, 'furnaces')).toBe(1);
  });
});

test.each(['/lessons/unknown', '/courses/unknown'])('%s offers the course list', async (url) => {
  await renderApp(url);
  await pressButton('See all lessons');
  expect(await screen.findByText('Cokemaking')).toBeOnTheScreen();
});
