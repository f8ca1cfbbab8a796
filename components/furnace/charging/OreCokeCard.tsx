import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chart } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { buildOreCokeChart } from '@/lib/features/furnace/charging/buildOreCokeChart';
import {
  CHARGING_FAILURE_MESSAGES,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';

interface OreCokeCardProps {
  charging: ChargingEvaluation;
  /** A `TextButton` beside the heading. */
  trailing?: ReactNode;
}

/** The ore/coke chart followed by `children`, or the reason that there are no layers. */
export function OreCokeCard({
  charging,
  trailing,
  children,
}: PropsWithChildren<OreCokeCardProps>): ReactElement {
  const { distribution } = charging;
  if (!distribution.isOk) return <Notice tone="amber" {...CHARGING_FAILURE_MESSAGES[distribution.error]} />;
  return (
    <Card>
      <Row justify="space-between" shouldWrap style={styles.heading}>
        <AppText variant="button" role="heading" aria-level={2}>
          Ore / coke by radius
        </AppText>
        {trailing}
      </Row>
      <Chart buildDrawing={(width) => buildOreCokeChart(charging, distribution.value, width)} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET.regular, marginVertical: -SPACING.md },
});
