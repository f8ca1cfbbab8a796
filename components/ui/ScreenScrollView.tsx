import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Figure } from '@/lib/display/figures';
import { SPACING } from '@/lib/display/tokens';
import { Column } from './Layout';
import { PinnedSummary } from './PinnedSummary';

/** The scroll offset at which the first figures of the result card leave the screen. */
const SUMMARY_SCROLL_OFFSET = 56;
/** Keeps the focused field and its error message above the keyboard toolbar. */
const KEYBOARD_CLEARANCE = 104;

/** Whether the screen's headline figures are showing in a `PinnedSummary`. */
export const SummaryPinnedContext = createContext(false);

export function ScreenScrollView({
  summary,
  children,
}: PropsWithChildren<{ summary?: readonly Figure[] }>): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  const isPinned = summary !== undefined && isScrolled;
  return (
    <SummaryPinnedContext value={isPinned}>
      <KeyboardAwareScrollView
        testID="screen-content"
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SUMMARY_SCROLL_OFFSET)}
      >
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {isPinned && <PinnedSummary figures={summary} />}
    </SummaryPinnedContext>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
