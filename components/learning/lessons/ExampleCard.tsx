import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/lib/display/tokens';
import type { WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { LessonText } from './LessonText';
import { RoundBadge } from './RoundBadge';

export function ExampleCard({ example }: { example: WorkedExample }): ReactElement {
  return (
    <Card>
      <LessonText variant="bodyStrong">{example.problem}</LessonText>
      <Divider />
      {example.steps.map(({ label, working, result }, index) => (
        <Row key={label} accessible gap="md" align="flex-start">
          <RoundBadge text={String(index + 1)} tone="neutral" />
          <Column shouldFill>
            <Row shouldWrap justify="space-between" align="baseline" style={styles.stepHeading}>
              <LessonText variant="bodyStrong">{label}</LessonText>
              <AppText variant="section">{result}</AppText>
            </Row>
            <LessonText variant="caption" color="textSecondary">
              {working}
            </LessonText>
          </Column>
        </Row>
      ))}
      <Divider />
      <LessonText>{example.conclusion}</LessonText>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepHeading: { columnGap: SPACING.sm },
});
