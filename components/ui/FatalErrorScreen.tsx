import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SPACING } from '@/lib/display/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { getThemeColors, ThemeContext } from './theme';

interface FatalErrorScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onRetry?: () => void;
}

/** A full-screen error that needs no provider, for failures before or outside the navigator. */
export function FatalErrorScreen({ onRetry, ...content }: FatalErrorScreenProps): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themeName}>
      <Column
        shouldFill
        style={{ padding: SPACING.lg, backgroundColor: getThemeColors(themeName).background }}
      >
        <EmptyState tone="red" {...content}>
          {onRetry && <Button label="Try again" onPress={onRetry} />}
        </EmptyState>
      </Column>
    </ThemeContext>
  );
}
