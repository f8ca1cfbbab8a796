import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '@/lib/core/arithmetic';
import { RADIUS } from '@/lib/display/tokens';
import { useColors } from './theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(100 * clampValue(fraction, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
