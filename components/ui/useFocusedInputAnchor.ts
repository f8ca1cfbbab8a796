import { useRef, type RefObject } from 'react';
import { TextInput, View } from 'react-native';

interface InputAnchor {
  contentRef: RefObject<View | null>;
  /** Call it when `input` gains the focus. */
  anchorInput: (input: TextInput) => void;
  /** Call it whenever the content is laid out. */
  measureInput: () => void;
}

/** Calls `scrollBy` with each distance that the focused input moves in the content, so that it stays still. */
export function useFocusedInputAnchor(scrollBy: (distance: number) => void): InputAnchor {
  const contentRef = useRef<View>(null);
  const anchorRef = useRef<{ input: TextInput; y?: number } | null>(null);

  function measureInput(): void {
    const anchor = anchorRef.current;
    if (!anchor?.input.isFocused() || !contentRef.current) return;
    anchor.input.measureLayout(contentRef.current, (_x, y) => {
      if (anchor.y !== undefined && anchor.y !== y) scrollBy(y - anchor.y);
      anchor.y = y;
    });
  }

  function anchorInput(input: TextInput): void {
    anchorRef.current = { input };
    measureInput();
  }

  return { contentRef, anchorInput, measureInput };
}
