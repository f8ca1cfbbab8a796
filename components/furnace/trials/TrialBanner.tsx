import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import { updateRecord } from '@/lib/storage/records';
import { TRIALS_TABLE } from '@/lib/storage/tables/furnace/trials';

export function TrialBanner({ furnaceId }: { furnaceId: string }): ReactElement {
  const { background } = useColorStyles();
  const writeDatabase = useDatabaseWrite();

  function setTrialAside(): void {
    void writeDatabase((connection) =>
      updateRecord(connection, TRIALS_TABLE, furnaceId, (trial) => ({ ...trial, isSetAside: true })),
    );
  }

  return (
    <Row gap="sm" style={[styles.banner, background.primarySurface]}>
      <Icon icon={TestTubeDiagonal} color="primary" />
      <Column shouldFill>
        <AppText variant="button" color="primary" maxFontSizeMultiplier={1.3}>
          Trial
        </AppText>
        <AppText variant="caption" color="primary" maxFontSizeMultiplier={1.3}>
          The furnace is unchanged
        </AppText>
      </Column>
      <TextButton
        label="Set aside"
        accessibilityLabel="Set aside the trial"
        isSmall
        onPress={setTrialAside}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
});
