import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { AppText } from './AppText';
import type { Choice } from './Choices';
import { Row } from './Layout';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface TabStripProps<Value> {
  tabs: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs for a screen's `toolbar`, where a `SegmentedControl` has too little room. They scroll if needed. */
export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
}: TabStripProps<Value>): ReactElement {
  const colors = useColors();
  const scrollerRef = useRef<ScrollView>(null);

  function selectTab(index: number): void {
    if (index < tabs.length / 2) scrollerRef.current?.scrollTo({ x: 0 });
    else scrollerRef.current?.scrollToEnd();
    onChange(tabs[index].value);
  }

  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Row role="tablist" style={[styles.list, { borderColor: colors.border }]}>
        {tabs.map((tab, index) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={[styles.tab, isSelected && { borderColor: colors.primary }]}
            >
              <AppText variant="captionStrong" color={isSelected ? 'primary' : 'textSecondary'}>
                {tab.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  content: { flexGrow: 1 },
  list: { flexGrow: 1, paddingHorizontal: SPACING.xs, borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET.regular,
    minHeight: TOUCH_TARGET.regular,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
