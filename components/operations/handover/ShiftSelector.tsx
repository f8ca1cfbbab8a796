import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/components/ui/useNow';
import { formatDate } from '@/lib/display/formatDate';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { formatShiftTimes, type Shift } from '@/lib/features/operations/shifts/shifts';

interface ShiftSelectorProps {
  shift: Shift;
  /** Selects the shift that contains `atMs`. */
  onSelect: (atMs: number) => void;
  onOpenOptions: () => void;
}

export function ShiftSelector({ shift, onSelect, onOpenOptions }: ShiftSelectorProps): ReactElement {
  const isRunning = useNow() < shift.endMs;
  return (
    <Card style={styles.card}>
      <IconButton
        label="Previous shift"
        icon={ChevronLeft}
        color="primary"
        onPress={() => onSelect(shift.startMs - 1)}
      />
      <Touchable
        accessibilityHint="Changes the date or the shift times"
        onPress={onOpenOptions}
        style={styles.label}
      >
        <AppText variant="section" color="primary">
          {formatShiftTimes(shift)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {`${formatDate(shift.startMs)} · ${isRunning ? 'running' : 'ended'}`}
        </AppText>
      </Touchable>
      <IconButton
        label="Next shift"
        icon={ChevronRight}
        color="primary"
        isDisabled={isRunning}
        onPress={() => onSelect(shift.endMs)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACING.xs },
  label: { flex: 1, minHeight: TOUCH_TARGET.regular, alignItems: 'center', justifyContent: 'center' },
});
