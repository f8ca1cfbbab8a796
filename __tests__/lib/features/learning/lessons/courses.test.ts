import { listRoutePatterns } from '@/__tests__/support/listRoutePatterns';
import { ALL_LESSONS, findCourse, findLesson } from '@/lib/features/learning/lessons/courses';
import { estimateReadingMinutes } from '@/lib/features/learning/lessons/lesson';

const INVALID_NUMBER = /NaN|Infinity|undefined|null|"–/;
const SMALL_CARD_WIDTH = 254;

function listExampleResults(lessonId) {
  return findLesson(lessonId)
    .lesson.buildExample()
    .steps.map((step) => parseFloat(step.result.replaceAll(',', '')));
}

test.each([
  ['furnace', 10],
  ['sinter', 5],
  ['coke', 5],
  ['pellet', 5],
])('the %s course has at least %i lessons', (courseId, minCount) => {
  expect(findCourse(courseId).lessons.length).toBeGreaterThanOrEqual(minCount);
});

test('lesson ids are unique', () => {
  expect(new Set(ALL_LESSONS.map((lesson) => lesson.id)).size).toBe(ALL_LESSONS.length);
});

test.each([0, 1, 2])('option index %i is correct in over a quarter of the questions', (optionIndex) => {
  const questions = ALL_LESSONS.flatMap((lesson) => lesson.questions);
  const matches = questions.filter((question) => question.correctIndex === optionIndex);
  expect(matches.length).toBeGreaterThan(questions.length / 4);
});

describe.each(ALL_LESSONS)('lesson $id', (lesson) => {
  test('links to an existing route', () => {
    expect(listRoutePatterns()).toContain(lesson.tool.route);
  });

  test('estimates three to five minutes of reading', () => {
    expect([3, 4, 5]).toContain(estimateReadingMinutes(lesson));
  });

  test('contains two or three questions', () => {
    expect([2, 3]).toContain(lesson.questions.length);
  });

  test('contains an explained correct option for each question', () => {
    for (const { options, correctIndex, explanation } of lesson.questions) {
      expect(options[correctIndex]).toBeDefined();
      expect(explanation).not.toBe('');
    }
  });

  test('calculates every number of its example', () => {
    expect(JSON.stringify(lesson.buildExample())).not.toMatch(INVALID_NUMBER);
  });
});

test.each(ALL_LESSONS.filter((lesson) => lesson.illustration.kind === 'drawing'))(
  'the drawing of $id has finite coordinates on a small phone',
  ({ illustration }) => {
    expect(JSON.stringify(illustration.buildDrawing(SMALL_CARD_WIDTH))).not.toMatch(INVALID_NUMBER);
  },
);

test('the burden example gives the reference hot metal mass and slag rate', () => {
  expect(listExampleResults('furnace-burden').slice(2)).toEqual([40.27, 343]);
});

test('the gas flow example gives the reference resistances of coke and sinter', () => {
  expect(listExampleResults('furnace-gas-flow').slice(0, 2)).toEqual([233, 1250]);
});

test('the raceway example ends above the 110 °C top temperature that its conclusion states', () => {
  expect(listExampleResults('furnace-raceway').at(-1)).toBeGreaterThan(110);
});
