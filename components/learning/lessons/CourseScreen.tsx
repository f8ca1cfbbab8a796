import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import type { Tone } from '@/lib/display/tokens';
import { findCourse, type Course } from '@/lib/features/learning/lessons/courses';
import { estimateReadingMinutes, type Lesson } from '@/lib/features/learning/lessons/lesson';
import {
  getLessonStatus,
  summarizeProgress,
  type LessonStatus,
} from '@/lib/features/learning/lessons/progress';
import type { LessonProgress } from '@/lib/storage/tables/learning/lessonProgress';
import { CourseOverview } from './CourseOverview';
import { RoundBadge } from './RoundBadge';
import { UnknownLessonScreen } from './UnknownLessonScreen';
import { useLessonProgress } from './useLessonProgress';

const STATUS_TONES: Record<LessonStatus, Tone> = { unread: 'neutral', started: 'info', completed: 'green' };
const STATUS_SUFFIXES: Record<LessonStatus, string> = {
  unread: '',
  started: ' · Started',
  completed: ' · Completed',
};

function openLesson(lesson: Lesson): void {
  router.push(`/lessons/${lesson.id}`);
}

function CourseContents({ course, records }: { course: Course; records: LessonProgress[] }): ReactElement {
  const { isStarted, completedCount, nextLesson } = summarizeProgress(course.lessons, records);
  return (
    <Screen
      title="Lessons"
      subtitle={course.title}
      footer={
        nextLesson && (
          <Button
            shouldFill
            label={
              isStarted
                ? `Continue with lesson ${course.lessons.indexOf(nextLesson) + 1}`
                : 'Start the course'
            }
            onPress={() => openLesson(nextLesson)}
          />
        )
      }
    >
      <Card>
        <CourseOverview course={course} completedCount={completedCount} />
      </Card>
      <ListCard>
        {course.lessons.map((lesson, index) => {
          const status = getLessonStatus(lesson, records);
          return (
            <ListRow
              key={lesson.id}
              leading={
                <RoundBadge
                  text={String(index + 1)}
                  icon={status === 'completed' ? Check : undefined}
                  tone={STATUS_TONES[status]}
                />
              }
              title={lesson.title}
              subtitle={`${lesson.summary}\n${estimateReadingMinutes(lesson)} min${STATUS_SUFFIXES[status]}`}
              onPress={() => openLesson(lesson)}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}

export function CourseScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const query = useLessonProgress();
  const course = findCourse(courseId);
  if (!course) return <UnknownLessonScreen />;
  return (
    <QueryScreen title="Lessons" query={query}>
      {(records) => <CourseContents course={course} records={records} />}
    </QueryScreen>
  );
}
