import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Column, Row } from '@/components/ui/Layout';
import { clampValue } from '@/lib/core/arithmetic';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';

interface TrendReadoutProps {
  title: string;
  note?: string;
  /** The index of the selected point among `count`. */
  index: number;
  count: number;
  onSelect: (index: number) => void;
  onOpen?: () => void;
}

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Names the selected point of a chart. A screen reader steps through the points by swiping up and down. */
export function TrendReadout({
  title,
  note,
  index,
  count,
  onSelect,
  onOpen,
}: TrendReadoutProps): ReactElement {
  const { background } = useColorStyles();
  return (
    <Row gap="sm" style={[styles.bar, background.surfaceMuted]}>
      <Column
        shouldFill
        accessible
        role="slider"
        aria-label="Selected point"
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        aria-valuetext={note ? `${title}, ${note}` : title}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSelect(clampValue(index + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, count - 1))
        }
        style={styles.text}
      >
        <AppText variant="captionStrong">{title}</AppText>
        {note ? (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        ) : null}
      </Column>
      {onOpen && <TextButton label="Open" accessibilityLabel={`Open ${title}`} onPress={onOpen} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET.regular,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  text: { paddingVertical: SPACING.xs },
});
