import type { ReactElement } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Lesson } from '@/lib/features/learning/lessons/lesson';
import { applyAnswer, clearAnswers, countCorrectAnswers } from '@/lib/features/learning/lessons/progress';
import { updateLessonProgress, type LessonProgress } from '@/lib/storage/tables/learning/lessonProgress';
import { QuizQuestionCard } from './QuizQuestionCard';

export function SelfCheck({ lesson, progress }: { lesson: Lesson; progress?: LessonProgress }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const answerIndexes = lesson.questions.map((_, index) => progress?.answerIndexes.at(index) ?? null);

  function saveProgress(update: (current: LessonProgress) => LessonProgress, actionId: string): void {
    void writeDatabase((connection) => updateLessonProgress(connection, lesson.id, update), actionId);
  }

  return (
    <Section title="Check yourself">
      <AppText variant="caption" color="textSecondary">
        Answering every question completes the lesson.
      </AppText>
      {lesson.questions.map((question, questionIndex) => (
        <QuizQuestionCard
          key={question.prompt}
          question={question}
          answerIndex={answerIndexes[questionIndex]}
          onAnswer={(optionIndex) =>
            saveProgress(
              (current) => applyAnswer(current, lesson, { questionIndex, optionIndex }),
              `answer/${questionIndex}`,
            )
          }
        />
      ))}
      {!answerIndexes.includes(null) && (
        <Notice
          tone="green"
          title="Lesson completed"
          text={`You got ${countCorrectAnswers(lesson, answerIndexes)} of ${lesson.questions.length} right.`}
          action={{ label: 'Try again', onPress: () => saveProgress(clearAnswers, 'reset') }}
        />
      )}
    </Section>
  );
}
