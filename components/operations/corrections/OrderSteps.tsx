import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useNow } from '@/components/ui/useNow';
import { formatRelativeTime } from '@/lib/display/clockTime';
import {
  listCarriedNotes,
  listOrderSteps,
  type CorrectionOrder,
} from '@/lib/features/operations/corrections/correctionInstruction';
import type { FormatClock } from '@/lib/features/operations/corrections/describeCorrection';

/** The numbered steps of a correction. A single step has no number. */
export function OrderSteps({ order }: { order: CorrectionOrder }): ReactElement {
  const nowMs = useNow();
  const formatClock: FormatClock = (atMs) => formatRelativeTime(atMs, nowMs);
  const steps = listOrderSteps(order, nowMs, formatClock);

  return (
    <Column gap="sm">
      {steps.map((step, index) => (
        <Row key={index} gap="sm" align="flex-start">
          {steps.length > 1 && (
            <AppText variant="bodyStrong" color="primary" style={styles.number}>
              {index + 1}
            </AppText>
          )}
          <AppText>{step}</AppText>
        </Row>
      ))}
      {listCarriedNotes(order, formatClock).map((note) => (
        <AppText key={note} variant="caption" color="textSecondary">
          {note}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 14, flexShrink: 0 },
});
