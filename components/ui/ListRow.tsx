import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET, type Tone } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Touchable, usePressHandler } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  leading?: ReactNode;
  /** A figure or chip. It replaces the chevron, and must not be pressable when the row is. */
  trailing?: ReactNode;
  /** A check mark, switch or icon button. Unlike `trailing`, it stays beside the title at any text size. */
  control?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  control,
  onPress,
  role,
  isChecked,
}: ListRowProps): ReactElement {
  const handlePress = usePressHandler(onPress);
  const isPressable = onPress !== undefined;
  const isLargeText = useIsLargeText();
  const hasChevron = isPressable && !trailing && !control;
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <Column shouldFill>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && trailing ? <Row style={styles.stacked}>{trailing}</Row> : null}
      </Column>
      {!isLargeText && trailing}
      {control}
      {hasChevron && <Icon icon={ChevronRight} />}
    </>
  );
  return isPressable ? (
    <Touchable role={role} aria-checked={isChecked} onPress={handlePress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stacked: { marginTop: SPACING.xs },
});
