import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';

const LABEL_WIDTH = 52;

interface ScheduleRowProps {
  /** The hour, day or charge numbers. */
  label: string;
  clockTime?: string;
  value?: string;
  isOverridden?: boolean;
  onPress?: () => void;
}

/** A title and its detail inside a `ScheduleRow`. */
export function ScheduleText({
  title,
  detail,
  isRoutine,
}: {
  title?: string;
  detail?: string;
  isRoutine?: boolean;
}): ReactElement {
  return (
    <>
      {title ? <AppText variant={isRoutine ? 'caption' : 'bodyStrong'}>{title}</AppText> : null}
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </>
  );
}

/** A `ListCard` row of a timeline, a cast list or a charge sheet. */
export function ScheduleRow({
  label,
  clockTime,
  value,
  isOverridden,
  onPress,
  children,
}: PropsWithChildren<ScheduleRowProps>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <Row gap="sm" align="baseline" style={styles.row}>
      <Column style={{ minWidth: LABEL_WIDTH * Math.min(fontScale, 1.3) }}>
        <AppText variant="button" color="primary" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <ScheduleText detail={clockTime} />
      </Column>
      <Column shouldFill>{children}</Column>
      {value || isOverridden ? (
        <Column style={styles.value}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          {isOverridden && (
            <AppText variant="caption" color="primary" maxFontSizeMultiplier={1.3}>
              entered
            </AppText>
          )}
        </Column>
      ) : null}
    </Row>
  );
  return onPress ? (
    <Touchable accessibilityHint="Changes the calculated values" onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET.regular, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  value: { alignItems: 'flex-end' },
});
