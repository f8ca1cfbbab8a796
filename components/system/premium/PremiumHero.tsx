import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Chart, DrawingView } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ThemeContext } from '@/components/ui/theme';
import { FURNACE_EMBLEM } from '@/lib/charts/furnaceEmblem';
import { buildPremiumDrawing } from '@/lib/features/system/premium/buildPremiumDrawing';

interface PremiumHeroProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The opening card of the Premium screens. It is dark in both themes. */
export function PremiumHero({ icon, title, message }: PremiumHeroProps): ReactElement {
  return (
    <ThemeContext value="dark">
      <Card>
        <Row gap="lg" aria-hidden>
          <DrawingView drawing={FURNACE_EMBLEM} scale={0.5} />
          <Column shouldFill style={{ overflow: 'hidden' }}>
            <Chart buildDrawing={buildPremiumDrawing} />
          </Column>
        </Row>
        <Column gap="xs">
          <Row gap="sm">
            <Icon icon={icon} size={22} color="primary" />
            <AppText variant="result" role="heading">
              {title}
            </AppText>
          </Row>
          <AppText color="textSecondary">{message}</AppText>
        </Column>
      </Card>
    </ThemeContext>
  );
}
