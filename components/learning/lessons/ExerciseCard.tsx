import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createExerciseFurnace } from '@/lib/features/learning/lessons/exerciseFurnaces';
import type { Lesson } from '@/lib/features/learning/lessons/lesson';
import { FURNACE_ID_SEGMENT, isFurnaceTool } from '@/lib/features/learning/lessons/toolLink';
import { saveFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { LessonText } from './LessonText';
import { ToolButton } from './ToolButton';
import { useExerciseCleanup } from './useExerciseCleanup';

/** An exercise edits inputs, which save themselves, so a furnace tool opens on a temporary furnace. */
export function ExerciseCard({ lesson: { exercise, tool } }: { lesson: Lesson }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  useExerciseCleanup();

  async function startExercise(): Promise<void> {
    const furnaceBurden = createExerciseFurnace();
    if (await writeDatabase((connection) => saveFurnaceBurden(connection, furnaceBurden)))
      router.push(tool.route.replace(FURNACE_ID_SEGMENT, furnaceBurden.furnace.id));
  }

  return (
    <Card>
      <LessonText>{exercise}</LessonText>
      {isFurnaceTool(tool) ? (
        <>
          <Button
            label={`Open ${tool.name}`}
            icon={ArrowUpRight}
            variant="secondary"
            onPress={() => void startExercise()}
          />
          <AppText variant="caption" color="textSecondary">
            Opens on a practice furnace that is removed when you come back.
          </AppText>
        </>
      ) : (
        <ToolButton tool={tool} />
      )}
    </Card>
  );
}
