import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { findLesson, type Course } from '@/lib/features/learning/lessons/courses';
import { estimateReadingMinutes, type Lesson } from '@/lib/features/learning/lessons/lesson';
import { updateLessonProgress } from '@/lib/storage/tables/learning/lessonProgress';
import { ExerciseCard } from './ExerciseCard';
import { LessonArticle } from './LessonArticle';
import { SelfCheck } from './SelfCheck';
import { UnknownLessonScreen } from './UnknownLessonScreen';
import { useLessonProgress } from './useLessonProgress';

function NextStepCard({ course, nextLesson }: { course: Course; nextLesson?: Lesson }): ReactElement {
  if (!nextLesson)
    return <Button label="Back to the course" onPress={() => router.dismissTo(`/courses/${course.id}`)} />;
  return (
    <Section title="Up next">
      <Card>
        <Column>
          <AppText variant="bodyStrong">{nextLesson.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {nextLesson.summary}
          </AppText>
        </Column>
        <Button label="Next lesson" onPress={() => router.replace(`/lessons/${nextLesson.id}`)} />
      </Card>
    </Section>
  );
}

function LessonReader({ course, lesson }: { course: Course; lesson: Lesson }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { data: records } = useLessonProgress();
  const lessonIndex = course.lessons.indexOf(lesson);

  useEffect(() => {
    void writeDatabase((connection) => updateLessonProgress(connection, lesson.id), lesson.id);
  }, [writeDatabase, lesson.id]);

  return (
    <Screen
      title={course.title}
      subtitle={`Lesson ${lessonIndex + 1} of ${course.lessons.length} · ${estimateReadingMinutes(lesson)} min`}
    >
      <LessonArticle lesson={lesson} />
      <SelfCheck lesson={lesson} progress={records?.find((record) => record.id === lesson.id)} />
      <Section title="Try it yourself">
        <ExerciseCard lesson={lesson} />
      </Section>
      <NextStepCard course={course} nextLesson={course.lessons.at(lessonIndex + 1)} />
    </Screen>
  );
}

export function LessonScreen(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const match = findLesson(lessonId);
  return match ? <LessonReader key={lessonId} {...match} /> : <UnknownLessonScreen />;
}
