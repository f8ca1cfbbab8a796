import {
  Children,
  createContext,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { Figure } from '@/lib/display/figures';
import { SPACING } from '@/lib/display/tokens';
import { PinnedSummary } from './PinnedSummary';
import { isResultPane } from './ResultPane';
import { SplitView } from './SplitView';
import { useContainerWidth } from './useContainerWidth';
import { useFocusedInputAnchor } from './useFocusedInputAnchor';
import { LayoutLockContext, usePaneLayout } from './usePaneLayout';

/** The scroll offset at which the first figures of the result card leave the screen. */
const SUMMARY_SCROLL_OFFSET = 56;
/** Keeps the focused field and its error message above the keyboard toolbar. */
const KEYBOARD_CLEARANCE = 104;

/** The headline figures of the enclosing `Screen`. */
export const SummaryContext = createContext<readonly Figure[] | undefined>(undefined);

/** Whether the screen's headline figures are showing in a `PinnedSummary`. */
export const SummaryPinnedContext = createContext(false);

/** Tells the enclosing scroll view that one of its inputs has gained the focus. */
export const InputFocusContext = createContext((_input: TextInput) => {});

function InputScrollView({
  shouldPinSummary,
  children,
}: PropsWithChildren<{ shouldPinSummary: boolean }>): ReactElement {
  const summary = useContext(SummaryContext);
  const maxWidth = useContainerWidth();
  const [isScrolled, setIsScrolled] = useState(false);
  const isPinned = shouldPinSummary && summary !== undefined && isScrolled;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffset = useRef(0);
  const { contentRef, anchorInput, measureInput } = useFocusedInputAnchor((distance) => {
    scrollOffset.current = Math.max(0, scrollOffset.current + distance);
    scrollViewRef.current?.scrollTo({ y: scrollOffset.current, animated: false });
  });
  return (
    <SummaryPinnedContext value={isPinned}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        testID="screen-content"
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
          setIsScrolled(scrollOffset.current > SUMMARY_SCROLL_OFFSET);
        }}
      >
        <View ref={contentRef} onLayout={measureInput} style={[styles.content, { maxWidth }]}>
          <InputFocusContext value={anchorInput}>{children}</InputFocusContext>
        </View>
      </KeyboardAwareScrollView>
      {isPinned && <PinnedSummary figures={summary} />}
    </SummaryPinnedContext>
  );
}

/** The scrolling content of a `Screen`. Where two panes fit, each `ResultPane` scrolls beside the other children. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const { hasTwoPanes, lockLayout } = usePaneLayout();
  const nodes = Children.toArray(children);
  const isSplit = hasTwoPanes && nodes.some(isResultPane);

  function renderNode(node: ReactNode): ReactNode {
    if (!isResultPane(node)) return node;
    return (
      <LayoutLockContext key={node.key} value={lockLayout}>
        {node}
      </LayoutLockContext>
    );
  }

  return (
    <SplitView leftPane={isSplit && nodes.filter(isResultPane).map(renderNode)}>
      <InputScrollView shouldPinSummary={!isSplit}>
        {isSplit ? nodes.filter((node) => !isResultPane(node)) : nodes.map(renderNode)}
      </InputScrollView>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
