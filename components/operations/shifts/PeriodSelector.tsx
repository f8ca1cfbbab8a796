import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';

interface PeriodSelectorProps {
  /** What is stepped through, such as "shift". */
  noun: string;
  title: string;
  subtitle?: string;
  /** Whether there is no later period yet. */
  isLatest: boolean;
  onStep: (direction: -1 | 1) => void;
  /** What pressing the title does, for screen readers. */
  hint: string;
  onPress: () => void;
}

/** Steps through shifts, days or months, for a screen's toolbar. */
export function PeriodSelector({
  noun,
  title,
  subtitle,
  isLatest,
  onStep,
  hint,
  onPress,
}: PeriodSelectorProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconButton label={`Previous ${noun}`} icon={ChevronLeft} color="primary" onPress={() => onStep(-1)} />
      <Touchable accessibilityHint={hint} onPress={onPress} style={styles.label}>
        <AppText variant="section" color="primary" align="center">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" align="center">
            {subtitle}
          </AppText>
        ) : null}
      </Touchable>
      <IconButton
        label={`Next ${noun}`}
        icon={ChevronRight}
        color="primary"
        isDisabled={isLatest}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACING.xs },
  label: { flex: 1, minHeight: TOUCH_TARGET.regular, alignItems: 'center', justifyContent: 'center' },
});
