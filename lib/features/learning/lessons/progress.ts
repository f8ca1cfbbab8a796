import type { LessonProgress } from '@/lib/storage/tables/learning/lessonProgress';
import type { Lesson } from './lesson';

export type LessonStatus = 'unread' | 'started' | 'completed';

export interface ProgressSummary {
  isStarted: boolean;
  completedCount: number;
  /** The lesson that Continue opens. Null when all are completed. */
  nextLesson: Lesson | null;
}

export function getLessonStatus(lesson: Lesson, records: readonly LessonProgress[]): LessonStatus {
  const progress = records.find((record) => record.id === lesson.id);
  if (!progress) return 'unread';
  return progress.completedAt ? 'completed' : 'started';
}

/** Keeps the first answer to each question. The lesson is completed once all have one, right or wrong. */
export function applyAnswer(
  progress: LessonProgress,
  lesson: Lesson,
  answer: { questionIndex: number; optionIndex: number },
): LessonProgress {
  const answerIndexes = lesson.questions.map(
    (_, index) =>
      progress.answerIndexes.at(index) ?? (index === answer.questionIndex ? answer.optionIndex : null),
  );
  const completedAt = progress.completedAt ?? (answerIndexes.includes(null) ? null : progress.updatedAt);
  return { ...progress, answerIndexes, completedAt };
}

/** Leaves `completedAt` as it is, so that revision does not undo progress. */
export function clearAnswers(progress: LessonProgress): LessonProgress {
  return { ...progress, answerIndexes: [] };
}

export function countCorrectAnswers(lesson: Lesson, answerIndexes: LessonProgress['answerIndexes']): number {
  return lesson.questions.filter((question, index) => question.correctIndex === answerIndexes[index]).length;
}

/**
 * `records` must be ordered most recent first. The next lesson is the first incomplete one from the
 * most recently opened, wrapping round to any that were skipped.
 */
export function summarizeProgress(
  lessons: readonly Lesson[],
  records: readonly LessonProgress[],
): ProgressSummary {
  const lessonIds = lessons.map((lesson) => lesson.id);
  const latestRecord = records.find((record) => lessonIds.includes(record.id));
  const startIndex = latestRecord ? lessonIds.indexOf(latestRecord.id) : 0;
  const remainingLessons = [...lessons.slice(startIndex), ...lessons.slice(0, startIndex)].filter(
    (lesson) => getLessonStatus(lesson, records) !== 'completed',
  );
  return {
    isStarted: latestRecord !== undefined,
    completedCount: lessons.length - remainingLessons.length,
    nextLesson: remainingLessons.at(0) ?? null,
  };
}
