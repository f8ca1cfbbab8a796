import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { Column } from './Layout';
import { useColors } from './theme';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const colors = useColors();
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={colors.primary} />
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
