import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorName } from '@/lib/display/tokens';
import { useColorStyles } from './colorStyles';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, styles[variant], colorStyles.text[color], align && styles[align], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
