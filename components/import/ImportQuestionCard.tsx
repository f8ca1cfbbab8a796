import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { isAnswered, type Answers, type Question } from '@/lib/import/columnMapping';

interface ImportQuestionCardProps {
  question: Question;
  answers: Answers;
  onAnswer: (questionId: string, value: string) => void;
}

export function ImportQuestionCard({ question, answers, onAnswer }: ImportQuestionCardProps): ReactElement {
  const { id, text, choices } = question;
  return (
    <Card>
      <Row>
        {isAnswered(question, answers) ? (
          <StatusChip tone="green" label="Answered" />
        ) : (
          <StatusChip tone="amber" label="Needs your answer" />
        )}
      </Row>
      <AppText variant="bodyStrong">{text}</AppText>
      <ChoiceChips
        label={text}
        choices={choices}
        value={answers[id] ?? null}
        onChange={(value) => onAnswer(id, value)}
      />
    </Card>
  );
}
