import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the label above the focused input visible. */
const LABEL_CLEARANCE = 56;

interface ScrollRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
}

/** Scrolls to the focused input once the keyboard is open. iOS does not when the scroll view shrinks. */
export function useFocusedInputScroll(): ScrollRefs {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
