import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Lesson } from '@/lib/features/learning/lessons/lesson';
import { isFurnaceTool } from '@/lib/features/learning/lessons/toolLink';
import { LessonText } from './LessonText';
import { ToolButton } from './ToolButton';

/** An exercise edits inputs, which save themselves, so it never opens one of the user's own furnaces. */
export function ExerciseCard({ lesson: { exercise, tool } }: { lesson: Lesson }): ReactElement {
  return (
    <Card>
      <LessonText>{exercise}</LessonText>
      <ToolButton tool={tool} shouldUseSample />
      {isFurnaceTool(tool) && (
        <AppText variant="caption" color="textSecondary">
          Opens on the sample furnace, so your own furnaces stay as they are.
        </AppText>
      )}
    </Card>
  );
}
