import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import { CORRECTION_KINDS } from '@/lib/features/operations/corrections/correctionKinds';
import { correctionKindSchema } from '@/lib/storage/tables/operations/correctionKind';
import { CORRECTION_ICONS } from './correctionIcons';
import { openCorrections } from './useCorrections';

/** One large button per cause of a correction. */
export function KindGrid({ furnaceId }: { furnaceId: string }): ReactElement {
  const { background } = useColorStyles();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="sm" align="stretch" shouldWrap>
      {correctionKindSchema.options.map((kind) => (
        <Touchable
          key={kind}
          onPress={() => openCorrections(furnaceId, kind)}
          style={[styles.tile, isLargeText && styles.fullWidth, background.primarySurface]}
        >
          <Icon icon={CORRECTION_ICONS[kind]} color="primary" />
          <Column>
            <AppText variant="button" color="primary">
              {CORRECTION_LABELS[kind]}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {CORRECTION_KINDS[kind].summary}
            </AppText>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.button },
  fullWidth: { flexBasis: '100%' },
});
