import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/design/tokens';
import { AppText } from './AppText';
import { Row } from './Layout';
import { useColors } from './theme';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Two to five short choices that share the width. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.segments, { backgroundColor: colors.surfaceMuted }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segmentTarget, choices.length <= 3 && styles.equalWidth]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surface, borderColor: colors.border },
              ]}
            >
              <AppText
                variant={choices.length > 3 ? 'captionStrong' : 'button'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** Any number of choices as pills. They wrap, or with `isScrollable` scroll to the screen's edges. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  isScrollable,
}: ChoicesProps<Value> & { isScrollable?: boolean }): ReactElement {
  const colors = useColors();
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" shouldWrap={!isScrollable}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted }]}
          >
            <AppText variant="button" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  segments: { borderRadius: RADIUS.button, paddingHorizontal: 3 },
  segmentTarget: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET.regular, paddingVertical: 3 },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chip: {
    minHeight: TOUCH_TARGET.regular,
    maxWidth: 280,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg },
});
