import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chart } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { buildOreCokeChart } from '@/lib/features/furnace/charging/buildOreCokeChart';
import { listOreCokeFigures } from '@/lib/features/furnace/charging/describeCharging';
import {
  CHARGING_FAILURE_MESSAGES,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { addCurrentValues } from '@/lib/features/furnace/setup/currentValues';

interface OreCokeCardProps {
  charging: ChargingEvaluation;
  /** The same charge before the last edit of the matrix. */
  previous: ChargingEvaluation | undefined;
  /** The furnace without the trial. It takes the place of `previous` in the chart and the figures. */
  current?: ChargingEvaluation;
  onUndo: () => void;
  /** A `TextButton` beside the heading. */
  trailing?: ReactNode;
}

/** The ore/coke chart followed by `children`, or the reason that there are no layers. */
export function OreCokeCard({
  charging,
  previous,
  current,
  onUndo,
  trailing,
  children,
}: PropsWithChildren<OreCokeCardProps>): ReactElement {
  const { distribution } = charging;
  const undoAction = previous && {
    label: 'Undo',
    accessibilityLabel: 'Undo the last change',
    onPress: onUndo,
  };
  if (!distribution.isOk)
    return <Notice tone="amber" {...CHARGING_FAILURE_MESSAGES[distribution.error]} action={undoAction} />;
  return (
    <Card>
      <Row justify="space-between" shouldWrap style={styles.heading}>
        <AppText variant="button" role="heading">
          Ore / coke by radius
        </AppText>
        <Row gap="md">
          {undoAction && <TextButton {...undoAction} />}
          {trailing}
        </Row>
      </Row>
      <Chart buildDrawing={(width) => buildOreCokeChart(charging, width, current ?? previous)} />
      <FigureRow
        figures={
          current
            ? addCurrentValues(listOreCokeFigures(charging), listOreCokeFigures(current))
            : listOreCokeFigures(charging, previous)
        }
        size="title"
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET.regular, marginVertical: -SPACING.md },
});
