import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { StatusLabel } from '@/lib/display/figures';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import {
  getFindingsStatus,
  STEP_TITLES,
  type StepFindings,
  type StepId,
} from '@/lib/features/planners/common/planSteps';

const FINDING_LABELS = { amber: 'Check', red: 'Invalid' };

interface StepProgressProps {
  stepIds: readonly StepId[];
  /** The open step, from 1. */
  step: number;
  findings: StepFindings;
  status: StatusLabel;
  onOpenStep: (stepId: StepId) => void;
}

function StepNumber({ number, isCurrent }: { number: number; isCurrent: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.number, { backgroundColor: isCurrent ? colors.primary : colors.surfaceMuted }]}
    >
      <AppText variant="button" color={isCurrent ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
        {number}
      </AppText>
    </View>
  );
}

/** The progress bar and the plan's state. The bar opens a list from which any step can be chosen. */
export function StepProgress({
  stepIds,
  step,
  findings,
  status: planStatus,
  onOpenStep,
}: StepProgressProps): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const position = `${step} of ${stepIds.length}`;

  function getSegmentColor(stepId: StepId, index: number): string {
    if (getFindingsStatus(findings[stepId]) === 'red') return colors.danger;
    return index < step ? colors.primary : colors.border;
  }

  function selectStep(stepId: StepId): void {
    setIsOpen(false);
    onOpenStep(stepId);
  }

  return (
    <Row gap="sm" style={styles.bar}>
      <Touchable
        aria-label={`Step ${position}, choose a step`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Row shouldFill style={styles.segments}>
          {stepIds.map((stepId, index) => (
            <View
              key={stepId}
              style={[styles.segment, { backgroundColor: getSegmentColor(stepId, index) }]}
            />
          ))}
        </Row>
        <AppText variant="captionStrong" color="primary">
          {position}
        </AppText>
        <Icon icon={ChevronDown} size={16} color="primary" />
      </Touchable>
      <StatusChip {...planStatus} subject="Plan state" />
      {isOpen && (
        <Sheet title="Steps" onClose={() => setIsOpen(false)}>
          <ListCard>
            {stepIds.map((stepId, index) => {
              const status = getFindingsStatus(findings[stepId]);
              return (
                <ListRow
                  key={stepId}
                  title={STEP_TITLES[stepId]}
                  leading={<StepNumber number={index + 1} isCurrent={index + 1 === step} />}
                  trailing={status !== 'green' && <StatusChip tone={status} label={FINDING_LABELS[status]} />}
                  onPress={() => selectStep(stepId)}
                />
              );
            })}
          </ListCard>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET.regular },
  segments: { gap: 3, marginRight: SPACING.sm },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
  number: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
