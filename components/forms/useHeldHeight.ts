import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

interface HeldHeight {
  /** The greatest height of the content since the keyboard opened, or undefined while it is closed. */
  minHeight: number | undefined;
  measureContent: (event: LayoutChangeEvent) => void;
}

/**
 * Stops content from shrinking while the keyboard is open. Advice comes and goes with each digit of a
 * number, which would otherwise move the field under it up and down.
 */
export function useHeldHeight(): HeldHeight {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [height, setHeight] = useState(0);
  const [heldHeight, setHeldHeight] = useState(0);
  const nextHeldHeight = isKeyboardVisible ? Math.max(heldHeight, height) : 0;
  if (nextHeldHeight !== heldHeight) setHeldHeight(nextHeldHeight);
  return {
    minHeight: isKeyboardVisible ? nextHeldHeight : undefined,
    measureContent: (event) => setHeight(event.nativeEvent.layout.height),
  };
}
