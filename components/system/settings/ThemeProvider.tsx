import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { getThemeColors, ThemeContext } from '@/components/ui/theme';
import { readPreferences, type Preferences } from '@/lib/storage/tables/system/preferences';

/** Returns the stored theme choice, or null while it loads. */
export function useThemePreference(): Preferences['theme'] | null {
  const { data, isPending } = useDatabaseQuery(
    ['theme'],
    async (connection) => (await readPreferences(connection)).theme,
  );
  return isPending ? null : (data ?? 'system');
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useThemePreference() ?? 'system';
  const themeName = preference === 'system' ? systemThemeName : preference;

  useEffect(() => {
    void setBackgroundColorAsync(getThemeColors(themeName).background);
  }, [themeName]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
