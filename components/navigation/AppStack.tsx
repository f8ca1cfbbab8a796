import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useColors } from '@/components/ui/theme';

/** A stack navigator for screens that draw their own `ScreenHeader`. */
export function AppStack(): ReactElement {
  const colors = useColors();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
  );
}
