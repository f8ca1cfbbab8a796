import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/lib/display/tokens';

export type ThemeName = 'light' | 'dark';

/** A subtree can provide its own value, as the 3D viewport does to stay dark. */
export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function getThemeColors(themeName: ThemeName): Colors {
  return themeName === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return getThemeColors(useThemeName());
}
