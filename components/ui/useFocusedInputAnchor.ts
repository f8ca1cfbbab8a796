import { useRef, type RefObject } from 'react';
import { TextInput, type View } from 'react-native';

type FocusedInput = ReturnType<typeof TextInput.State.currentlyFocusedInput>;

interface InputAnchor {
  contentRef: RefObject<View | null>;
  /** Call it when an input gains the focus, and whenever the content is laid out. */
  measureInput: () => void;
}

/** Calls `scrollBy` with each distance that the focused input moves in the content, so that it stays still. */
export function useFocusedInputAnchor(scrollBy: (distance: number) => void): InputAnchor {
  const contentRef = useRef<View>(null);
  const anchor = useRef<{ input: FocusedInput; y: number } | null>(null);

  function measureInput(): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_x, y) => {
      if (anchor.current?.input === input && anchor.current.y !== y) scrollBy(y - anchor.current.y);
      anchor.current = { input, y };
    });
  }

  return { contentRef, measureInput };
}
