import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable, usePressHandler } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import type { NumberFieldProps } from './NumberField';
import { DraftMessage, NumberInput } from './NumberInput';
import { useNumberDraft } from './useNumberDraft';

const INPUT_WIDTH = 116;

interface NumberRowProps extends Omit<NumberFieldProps, 'label'> {
  title: string;
  subtitle?: string;
  accessibilityLabel: string;
  /** Makes the title open the item's details. */
  onPress?: () => void;
  /** Whether to omit a long unit that the list's heading names. */
  isUnitHidden?: boolean;
}

/** A `ListCard` row with a name at the left and one number input at the right. */
export function NumberRow({
  title,
  subtitle,
  accessibilityLabel,
  onPress,
  isUnitHidden,
  defaultValue,
  ...binding
}: NumberRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const draft = useNumberDraft({ ...binding, defaultValue }, accessibilityLabel);
  const handlePress = usePressHandler(onPress);
  const isPressable = onPress !== undefined;
  const heading = (
    <>
      <Row gap="xs">
        <AppText variant="bodyStrong">{title}</AppText>
        {isPressable && <Icon icon={ChevronRight} size={16} />}
      </Row>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="sm" shouldWrap>
        {isPressable ? (
          <Touchable aria-label={`Edit ${title}`} onPress={handlePress} style={styles.heading}>
            {heading}
          </Touchable>
        ) : (
          <View style={styles.heading}>{heading}</View>
        )}
        <View style={{ width: INPUT_WIDTH * Math.max(1, fontScale), maxWidth: '100%' }}>
          <NumberInput
            definition={binding.definition}
            draft={draft}
            accessibilityLabel={accessibilityLabel}
            defaultValue={defaultValue}
            isUnitHidden={isUnitHidden}
          />
        </View>
      </Row>
      <DraftMessage draft={draft} fieldName={accessibilityLabel} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  heading: { flexGrow: 1, flexBasis: 110, minHeight: TOUCH_TARGET.regular, justifyContent: 'center' },
});
