import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { buildLessonExample, listKeyFigures, type Lesson } from '@/lib/features/learning/lessons/lesson';
import { GUIDANCE_NOTE } from '@/lib/reports/report';
import { ExampleCard } from './ExampleCard';
import { IllustrationView } from './IllustrationView';
import { LessonText } from './LessonText';

function PlantAdviceCard({ text }: { text: string }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={HardHat} tone="info" />
        <AppText role="heading" variant="section">
          On the plant
        </AppText>
      </Row>
      <LessonText>{text}</LessonText>
    </Card>
  );
}

/** The part of a lesson that does not depend on the reader's progress. */
export function LessonArticle({ lesson }: { lesson: Lesson }): ReactElement {
  return (
    <>
      <Column gap="sm">
        <AppText role="heading" variant="tabTitle">
          {lesson.title}
        </AppText>
        <LessonText color="textSecondary" style={styles.paragraph}>
          {lesson.introduction}
        </LessonText>
      </Column>
      <Column gap="sm">
        <IllustrationView illustration={lesson.illustration} />
        <LessonText variant="caption" color="textSecondary">
          {lesson.illustration.caption}
        </LessonText>
      </Column>
      {lesson.sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <LessonText key={paragraph} style={styles.paragraph}>
              {paragraph}
            </LessonText>
          ))}
        </Section>
      ))}
      <PlantAdviceCard text={lesson.plantAdvice} />
      <Section title="Key figures">
        <Card>
          <FigureRow figures={listKeyFigures(lesson)} columnCount={2} size="title" />
        </Card>
        <AppText variant="caption" color="textSecondary">
          Typical practice unless a source is named. {GUIDANCE_NOTE}
        </AppText>
      </Section>
      <Section title="Worked example">
        <ExampleCard example={buildLessonExample(lesson)} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { fontSize: 16, lineHeight: 25 },
});
