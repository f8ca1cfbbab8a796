import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { deleteExerciseFurnaces } from '@/lib/features/learning/lessons/exerciseFurnaces';
import { createId } from '@/lib/storage/createId';

/** Deletes the exercise furnaces whenever the calling screen is shown. */
export function useExerciseCleanup(): void {
  const writeDatabase = useDatabaseWrite();
  useFocusEffect(useCallback(() => void writeDatabase(deleteExerciseFurnaces, createId()), [writeDatabase]));
}
