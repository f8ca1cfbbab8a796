import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { ALL_LESSONS, findCourse, type CourseId } from '@/lib/features/learning/lessons/courses';
import { summarizeProgress } from '@/lib/features/learning/lessons/progress';
import { useLessonProgress } from './useLessonProgress';

/** A link to one course with its progress, or to all courses when `courseId` is omitted. */
export function CourseRow({ courseId }: { courseId?: CourseId }): ReactElement {
  const { data: records = [] } = useLessonProgress();
  const course = findCourse(courseId);
  const lessons = course?.lessons ?? ALL_LESSONS;
  const { isStarted, completedCount } = summarizeProgress(lessons, records);
  return (
    <ListRow
      icon={GraduationCap}
      iconTone="info"
      title={course ? `${course.title} lessons` : 'Lessons'}
      subtitle={
        isStarted
          ? `${completedCount} of ${lessons.length} completed`
          : `${lessons.length} short lessons with examples`
      }
      onPress={() => router.push(course ? `/courses/${course.id}` : '/courses')}
    />
  );
}
