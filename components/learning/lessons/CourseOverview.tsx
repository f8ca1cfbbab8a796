import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DrawingView } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Course } from '@/lib/features/learning/lessons/courses';

const EMBLEM_SIZE = 84;

export function CourseOverview({
  course,
  completedCount,
}: {
  course: Course;
  completedCount: number;
}): ReactElement {
  const { title, summary, emblem, lessons } = course;
  return (
    <Row gap="lg">
      <Column aria-hidden style={styles.emblem}>
        <DrawingView drawing={emblem} scale={EMBLEM_SIZE / Math.max(emblem.width, emblem.height)} />
      </Column>
      <Column shouldFill gap="sm">
        <Column>
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </Column>
        <ProgressBar label={`${title} progress`} fraction={completedCount / lessons.length} />
        <AppText
          variant="captionStrong"
          color={completedCount === lessons.length ? 'success' : 'textSecondary'}
        >
          {completedCount} of {lessons.length} completed
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  emblem: { width: EMBLEM_SIZE, alignItems: 'center' },
});
