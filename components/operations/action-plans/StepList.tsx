import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { CheckboxRow, CheckMark } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { formatRelativeTime } from '@/lib/display/clockTime';
import { describeProgress, type IncidentStep } from '@/lib/features/operations/action-plans/incidents';

interface StepListProps {
  steps: IncidentStep[];
  /** Receives a ticked or unticked step. A closed incident has no handler. */
  onChange?: (stepIndex: number, isDone: boolean) => void;
  renderLinks?: (stepIndex: number) => ReactNode;
}

export function StepList({ steps, onChange, renderLinks }: StepListProps): ReactElement {
  const nowMs = useNow();
  return (
    <Section
      title="Steps"
      trailing={
        <AppText variant="caption" color="textSecondary">
          {describeProgress(steps)}
        </AppText>
      }
    >
      <ListCard>
        {steps.map(({ text, doneAt }, index) => {
          const subtitle = doneAt ? `Done at ${formatRelativeTime(doneAt, nowMs)}` : undefined;
          const leading = (
            <AppText variant="button" color="textSecondary" style={styles.number}>
              {index + 1}
            </AppText>
          );
          return onChange ? (
            <View key={index}>
              <CheckboxRow
                leading={leading}
                title={text}
                subtitle={subtitle}
                isChecked={doneAt !== null}
                onChange={(isDone) => onChange(index, isDone)}
              />
              {renderLinks?.(index)}
            </View>
          ) : (
            <ListRow
              key={index}
              leading={leading}
              title={text}
              subtitle={subtitle ?? 'Not ticked'}
              control={doneAt !== null && <CheckMark isChecked isRound />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 18, flexShrink: 0 },
});
