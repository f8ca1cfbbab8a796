import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useColors } from '@/components/ui/theme';

export function FakeAdSlot(): ReactElement {
  const colors = useColors();
  return (
    <Card style={{ backgroundColor: colors.surfaceMuted }}>
      <AppText variant="caption" color="textSecondary" align="center">
        Advertisement
      </AppText>
    </Card>
  );
}
