import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';
import { useColors } from '@/components/ui/theme';

/** The toolbar's height, plus the gap under it where the keyboard has rounded corners. */
export const FIELD_TOOLBAR_CLEARANCE = 53;

/** Previous, Next and Done above the keyboard. The iOS decimal pad has no return key. */
export function FieldToolbar(): ReactElement {
  const colors = useColors();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const palette = {
    primary: colors.primary,
    disabled: colors.inputBorder,
    background: colors.surfaceMuted,
    ripple: colors.border,
  };
  return (
    <View aria-hidden={!isKeyboardVisible} style={[StyleSheet.absoluteFill, styles.clip]}>
      <KeyboardToolbar theme={{ light: palette, dark: palette }} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The toolbar waits below the bottom edge while the keyboard is closed.
  clip: { overflow: 'hidden', pointerEvents: 'box-none' },
});
