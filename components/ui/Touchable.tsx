import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStableCallback } from './useStableCallback';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed and disabled appearance. Its default role is button. */
export function Touchable({
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

/**
 * Returns a handler that calls the latest `onPress` without the press event. Its identity is constant,
 * so a control skips rendering when only `onPress` changes, as it does on each keystroke.
 */
export function usePressHandler(onPress: (() => void) | undefined): () => void {
  return useStableCallback(() => onPress?.());
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
