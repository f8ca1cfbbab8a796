import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/components/ui/theme';
import { isTabletDevice } from '@/components/ui/useIsTablet';

/** A stack navigator for screens that draw their own `ScreenHeader`. */
export function AppStack(): ReactElement {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // iOS 26 otherwise goes back on a swipe from anywhere, which races the drag of a scene or chart.
        fullScreenGestureEnabled: false,
        // The portrait lock of app.json exempts an iPad, but not a tablet before Android 16.
        orientation: Platform.OS === 'android' && isTabletDevice() ? 'default' : undefined,
      }}
    />
  );
}
