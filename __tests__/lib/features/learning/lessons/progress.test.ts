import { findCourse } from '@/lib/features/learning/lessons/courses';
import { applyAnswer, clearAnswers, summarizeProgress } from '@/lib/features/learning/lessons/progress';

const { lessons } = findCourse('sinter');
const TIMESTAMP = '2027-01-05T08:00:00.000Z';

function createProgress(lessonIndex, fields = {}) {
  return {
    id: lessons[lessonIndex].id,
    answerIndexes: [],
    completedAt: null,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

function createCompletedProgress(lessonIndex) {
  return createProgress(lessonIndex, { answerIndexes: [0, 0, 0], completedAt: TIMESTAMP });
}

describe('applyAnswer', () => {
  test('returns a lesson as incomplete while a question is unanswered', () => {
    const progress = applyAnswer(createProgress(0), lessons[0], { questionIndex: 1, optionIndex: 0 });
    expect(progress).toMatchObject({ answerIndexes: [null, 0, null], completedAt: null });
  });

  test('completes a lesson on its last answer', () => {
    const progress = createProgress(0, { answerIndexes: [0, 0, null] });
    expect(applyAnswer(progress, lessons[0], { questionIndex: 2, optionIndex: 0 }).completedAt).toBe(
      TIMESTAMP,
    );
  });

  test('preserves the first answer to a question', () => {
    const progress = createProgress(0, { answerIndexes: [0] });
    expect(applyAnswer(progress, lessons[0], { questionIndex: 0, optionIndex: 2 }).answerIndexes[0]).toBe(0);
  });
});

test('clearAnswers keeps the lesson completed', () => {
  expect(clearAnswers(createCompletedProgress(0))).toMatchObject({
    answerIndexes: [],
    completedAt: TIMESTAMP,
  });
});

describe('summarizeProgress', () => {
  test('ignores the records of other lessons', () => {
    const records = [{ ...createCompletedProgress(0), id: 'coke-overview' }];
    expect(summarizeProgress(lessons, records)).toEqual({
      isStarted: false,
      completedCount: 0,
      nextLesson: lessons[0],
    });
  });

  test('continues with the most recent lesson when it is incomplete', () => {
    expect(summarizeProgress(lessons, [createProgress(3), createProgress(1)]).nextLesson).toBe(lessons[3]);
  });

  test('continues after the most recent lesson when it is completed', () => {
    expect(summarizeProgress(lessons, [createCompletedProgress(2)]).nextLesson).toBe(lessons[3]);
  });

  test('returns to a skipped lesson after the last one', () => {
    expect(summarizeProgress(lessons, [4, 0].map(createCompletedProgress)).nextLesson).toBe(lessons[1]);
  });

  test('returns no next lesson when all are completed', () => {
    const records = [...lessons.keys()].map(createCompletedProgress);
    expect(summarizeProgress(lessons, records)).toMatchObject({
      completedCount: lessons.length,
      nextLesson: null,
    });
  });
});
