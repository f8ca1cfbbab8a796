import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { STATUS_ICONS } from '@/components/ui/StatusChip';
import type { Result } from '@/lib/core/result';
import { ResultGate } from './ResultGate';

interface OutcomeGateProps<Value> {
  outcome: Result<Value, string>;
  children: (value: Value) => ReactNode;
}

/**
 * A `ResultGate` for a calculation that can fail while the user types. The failure message takes the
 * height of the results that it replaces, so that the fields below do not move.
 */
export function OutcomeGate<Value>({ outcome, children }: OutcomeGateProps<Value>): ReactElement {
  const [resultHeight, setResultHeight] = useState(0);
  if (outcome.isOk) {
    return (
      <ResultGate>
        <Column gap="md" onLayout={(event) => setResultHeight(event.nativeEvent.layout.height)}>
          {children(outcome.value)}
        </Column>
      </ResultGate>
    );
  }
  if (resultHeight === 0) return <Notice tone="red" title="No result" text={outcome.error} />;
  return (
    <Card style={[styles.failure, { minHeight: resultHeight }]}>
      <EmptyState icon={STATUS_ICONS.red} tone="red" title="No result" message={outcome.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { padding: 0 },
});
