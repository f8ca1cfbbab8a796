import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import type { Question } from '@/lib/features/learning/lessons/lesson';
import { LessonText } from './LessonText';
import { RoundBadge } from './RoundBadge';

const OPTION_LETTERS = 'ABCD';
const OPTION_STYLES = {
  unmarked: { tone: 'neutral', icon: undefined, border: 'border', background: 'surface' },
  correct: { tone: 'green', icon: Check, border: 'success', background: 'successSurface' },
  incorrect: { tone: 'red', icon: X, border: 'danger', background: 'dangerSurface' },
} as const;

interface QuizQuestionCardProps {
  question: Question;
  /** The chosen answer, or null until the question is answered. */
  answerIndex: number | null;
  onAnswer: (optionIndex: number) => void;
}

export function QuizQuestionCard({ question, answerIndex, onAnswer }: QuizQuestionCardProps): ReactElement {
  const colors = useColors();
  const { prompt, options, correctIndex, explanation } = question;
  const isAnswered = answerIndex !== null;
  const isCorrect = answerIndex === correctIndex;

  function classifyOption(optionIndex: number): keyof typeof OPTION_STYLES {
    if (isAnswered && optionIndex === correctIndex) return 'correct';
    return optionIndex === answerIndex ? 'incorrect' : 'unmarked';
  }

  return (
    <Card>
      <LessonText variant="bodyStrong">{prompt}</LessonText>
      <Column role="radiogroup" aria-label={prompt} gap="sm">
        {options.map((option, index) => {
          const { tone, icon, border, background } = OPTION_STYLES[classifyOption(index)];
          const optionProps = {
            role: 'radio' as const,
            'aria-label': option,
            'aria-checked': index === answerIndex,
            style: [styles.option, { borderColor: colors[border], backgroundColor: colors[background] }],
          };
          const content = (
            <Row gap="md">
              <RoundBadge text={OPTION_LETTERS[index]} icon={icon} tone={tone} />
              <Column shouldFill>
                <LessonText>{option}</LessonText>
              </Column>
            </Row>
          );
          return isAnswered ? (
            <Column key={option} accessible aria-disabled {...optionProps}>
              {content}
            </Column>
          ) : (
            <Touchable key={option} {...optionProps} onPress={() => onAnswer(index)}>
              {content}
            </Touchable>
          );
        })}
      </Column>
      {isAnswered && (
        <Column accessible aria-live="polite" gap="xs">
          <AppText variant="button" color={isCorrect ? 'success' : 'danger'}>
            {isCorrect ? 'Correct' : `Not quite. The answer is: ${options[correctIndex]}`}
          </AppText>
          <LessonText color="textSecondary">{explanation}</LessonText>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET.regular,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
