import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState, type ReactElement } from 'react';
import { ToolButton } from '@/components/learning/ToolButton';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createSampleFurnace } from '@/lib/features/furnace/createFurnace';
import { FURNACE_ID_SEGMENT, type ToolLink } from '@/lib/features/learning/toolLink';
import type { Lesson } from '@/lib/features/lessons/lesson';
import { saveFurnaceBurden } from '@/lib/storage/tables/burdens';
import { readFurnaceSelection, type Furnace } from '@/lib/storage/tables/furnaces';
import { LessonText } from './LessonText';

/** An exercise edits inputs, which save themselves, so it never opens one of the user's own furnaces. */
function SampleToolButton({ tool }: { tool: ToolLink }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { data: selection } = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection);
  const [isAdding, setIsAdding] = useState(false);

  async function addSampleFurnace(): Promise<Furnace | null> {
    const sample = createSampleFurnace();
    setIsAdding(true);
    const isSaved = await writeDatabase((connection) => saveFurnaceBurden(connection, sample));
    setIsAdding(false);
    return isSaved ? sample.furnace : null;
  }

  async function openTool(): Promise<void> {
    const furnace = selection?.records.find((record) => record.isSample) ?? (await addSampleFurnace());
    if (furnace) router.push(tool.route.replace(FURNACE_ID_SEGMENT, furnace.id));
  }

  return (
    <>
      <Button
        label={`Open ${tool.name}`}
        icon={ArrowUpRight}
        variant="secondary"
        isBusy={isAdding}
        isDisabled={!selection}
        onPress={() => void openTool()}
      />
      <AppText variant="caption" color="textSecondary">
        Opens on the sample furnace, so your own furnaces stay as they are.
      </AppText>
    </>
  );
}

export function ExerciseCard({ lesson: { exercise, tool } }: { lesson: Lesson }): ReactElement {
  return (
    <Card>
      <LessonText>{exercise}</LessonText>
      {tool.route.includes(FURNACE_ID_SEGMENT) ? (
        <SampleToolButton tool={tool} />
      ) : (
        <ToolButton tool={tool} />
      )}
    </Card>
  );
}
