import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { ALL_LESSONS, COURSES, type Course } from '@/lib/features/learning/lessons/courses';
import { estimateReadingMinutes, type Lesson } from '@/lib/features/learning/lessons/lesson';
import { summarizeProgress } from '@/lib/features/learning/lessons/progress';
import type { LessonProgress } from '@/lib/storage/tables/learning/lessonProgress';
import { CourseOverview } from './CourseOverview';
import { useLessonProgress } from './useLessonProgress';

function ContinueCard({ lesson, isStarted }: { lesson: Lesson; isStarted: boolean }): ReactElement {
  const colors = useColors();
  return (
    <Card style={{ backgroundColor: colors.primarySurface, borderColor: colors.primarySurface }}>
      <Column gap="xs">
        <AppText variant="captionStrong" color="primary">
          {isStarted ? 'Up next' : 'New to ironmaking?'} · {estimateReadingMinutes(lesson)} min
        </AppText>
        <AppText variant="result">{lesson.title}</AppText>
        <AppText color="textSecondary">{lesson.summary}</AppText>
      </Column>
      <Button
        label={isStarted ? 'Continue' : 'Start learning'}
        onPress={() => router.push(`/lessons/${lesson.id}`)}
      />
    </Card>
  );
}

function CourseCard({ course, records }: { course: Course; records: LessonProgress[] }): ReactElement {
  const { completedCount } = summarizeProgress(course.lessons, records);
  return (
    <Touchable
      aria-label={`${course.title}, ${completedCount} of ${course.lessons.length} completed`}
      onPress={() => router.push(`/courses/${course.id}`)}
    >
      <Card>
        <CourseOverview course={course} completedCount={completedCount} />
      </Card>
    </Touchable>
  );
}

export function CourseListScreen(): ReactElement {
  const query = useLessonProgress();
  return (
    <QueryScreen title="Lessons" query={query}>
      {(records) => {
        const { isStarted, nextLesson } = summarizeProgress(ALL_LESSONS, records);
        return (
          <Screen title="Lessons">
            {nextLesson ? (
              <ContinueCard lesson={nextLesson} isStarted={isStarted} />
            ) : (
              <Notice
                tone="green"
                title="All courses completed"
                text="Every lesson stays open for revision."
              />
            )}
            {COURSES.map((course) => (
              <CourseCard key={course.id} course={course} records={records} />
            ))}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
