import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { useColorStyles } from './colorStyles';
import { Row } from './Layout';
import { Touchable, usePressHandler } from './Touchable';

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

interface SegmentProps {
  label: string;
  isSelected: boolean;
  /** Uses smaller text, and a width that follows the label. */
  isCompact: boolean;
  onSelect: () => void;
}

function Segment({ label, isSelected, isCompact, onSelect }: SegmentProps): ReactElement {
  const { background, border } = useColorStyles();
  const handlePress = usePressHandler(onSelect);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.segmentTarget, !isCompact && styles.equalWidth]}
    >
      <View style={[styles.segment, isSelected && [background.surface, border.border]]}>
        <AppText
          variant={isCompact ? 'captionStrong' : 'button'}
          color={isSelected ? 'text' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Two to five short choices that share the width. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const { background } = useColorStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.segments, background.surfaceMuted]}
    >
      {choices.map((choice) => (
        <Segment
          key={String(choice.value)}
          label={choice.label}
          isSelected={choice.value === value}
          isCompact={choices.length > 3}
          onSelect={() => onChange(choice.value)}
        />
      ))}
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
  const { background } = useColorStyles();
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
            style={[styles.chip, isSelected ? background.primary : background.surfaceMuted]}
          >
            <AppText
              variant="button"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              numberOfLines={isScrollable ? 1 : undefined}
            >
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
    paddingVertical: SPACING.xs,
    borderRadius: TOUCH_TARGET.regular / 2,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg },
});
