import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { listLessonProgress, type LessonProgress } from '@/lib/storage/tables/learning/lessonProgress';

export function useLessonProgress(): UseQueryResult<LessonProgress[]> {
  return useDatabaseQuery(['lessonProgress'], listLessonProgress);
}
