import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { listReadableRecords, saveRecord, type Table } from '@/lib/storage/records';

const lessonProgressSchema = z.object({
  /** The lesson's id. */
  id: z.string(),
  /** The chosen option of each question, or null for an unanswered one. */
  answerIndexes: z.array(z.int().nonnegative().nullable()).default([]),
  completedAt: timestampSchema.nullable().default(null),
  updatedAt: timestampSchema,
});

export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const LESSON_PROGRESS_TABLE: Table<LessonProgress> = {
  name: 'lesson_progress',
  schema: lessonProgressSchema,
  label: 'Lessons',
};

/** Returns the progress of every opened lesson, most recently updated first. */
export async function listLessonProgress(connection: SqlConnection): Promise<LessonProgress[]> {
  return (await listReadableRecords(connection, LESSON_PROGRESS_TABLE, 'ORDER BY updated_at DESC')).records;
}

/** Sets `updatedAt` of the progress of `lessonId` to now, applies `update` and stores the result. */
export async function updateLessonProgress(
  connection: SqlConnection,
  lessonId: string,
  update: (progress: LessonProgress) => LessonProgress = (progress) => progress,
): Promise<void> {
  const { records } = await listReadableRecords(connection, LESSON_PROGRESS_TABLE, 'WHERE id = ?', [
    lessonId,
  ]);
  const updatedAt = new Date().toISOString();
  const progress = lessonProgressSchema.parse({ ...records.at(0), id: lessonId, updatedAt });
  await saveRecord(connection, LESSON_PROGRESS_TABLE, update(progress));
}
