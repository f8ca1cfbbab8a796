import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

const EXERCISE_IDS_SQL = `SELECT id FROM furnaces WHERE data ->> 'isExercise'`;

/** Returns an unsaved copy of the sample furnace for one exercise. */
export function createExerciseFurnace(): FurnaceBurden {
  const sample = createSampleFurnace();
  return { ...sample, furnace: { ...sample.furnace, name: 'Exercise furnace', isExercise: true } };
}

/** Deletes every exercise furnace with all that was recorded on it. */
export async function deleteExerciseFurnaces(connection: SqlConnection): Promise<void> {
  await connection.runAsync(`DELETE FROM incidents WHERE furnace_id IN (${EXERCISE_IDS_SQL})`, []);
  await connection.runAsync(`DELETE FROM furnaces WHERE id IN (${EXERCISE_IDS_SQL})`, []);
}
