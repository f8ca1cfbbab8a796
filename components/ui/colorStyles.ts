import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { buildRecord, getKeys } from '@/lib/core/records';
import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Colors } from '@/lib/display/tokens';
import { useThemeName } from './theme';

interface ColorStyles {
  text: Record<ColorName, TextStyle>;
  background: Record<ColorName, ViewStyle>;
  border: Record<ColorName, ViewStyle>;
}

function createColorStyles(colors: Colors): ColorStyles {
  const names = getKeys(colors);
  return {
    text: StyleSheet.create(buildRecord(names, (name) => ({ color: colors[name] }))),
    background: StyleSheet.create(buildRecord(names, (name) => ({ backgroundColor: colors[name] }))),
    border: StyleSheet.create(buildRecord(names, (name) => ({ borderColor: colors[name] }))),
  };
}

const COLOR_STYLES = { light: createColorStyles(LIGHT_COLORS), dark: createColorStyles(DARK_COLORS) };

/** Returns one constant style per colour of the theme. A constant style is not processed again on each render. */
export function useColorStyles(): ColorStyles {
  return COLOR_STYLES[useThemeName()];
}
