import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DrawingView } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { FURNACE_EMBLEM } from '@/lib/charts/furnaceEmblem';
import { describeFurnace } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

/** The emblem and name of `furnace`, and by default its size. `children` sit at the right, or below on a narrow screen. */
export function FurnaceIdentity({
  furnace,
  description = describeFurnace(furnace),
  children,
}: PropsWithChildren<{ furnace: Furnace; description?: string }>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      <Column aria-hidden>
        <DrawingView drawing={FURNACE_EMBLEM} scale={0.27} />
      </Column>
      <Row gap="sm" shouldFill shouldWrap>
        <Column style={isLargeText ? styles.fullWidth : styles.names}>
          <AppText variant="title">{furnace.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
          {furnace.isSample && (
            <AppText variant="caption" color="primary">
              Sample data
            </AppText>
          )}
        </Column>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexBasis: 136 },
  fullWidth: { width: '100%' },
});
