import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { IconTile } from './Icon';
import { Column } from './Layout';

const MAX_WIDTH = 440;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactNode;
}

/** An empty, error or locked state. `children` are the buttons for the next step. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'info',
  illustration,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <Column gap="xl" style={styles.container}>
      <Column gap="lg" style={styles.message}>
        {illustration}
        {icon && <IconTile icon={icon} tone={tone} size={72} />}
        <Column gap="sm">
          <AppText variant="result" align="center" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </Column>
      </Column>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
  },
  message: { alignItems: 'center', paddingHorizontal: SPACING.lg },
});
