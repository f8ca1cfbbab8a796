import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chart } from '@/components/charts/DrawingView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import type { StatusLabel } from '@/lib/display/figures';
import { HEARTH_ZONES, UPPER_ZONES, type CoolingZone } from '@/lib/engine/operations/cooling/coolingZones';
import {
  buildCoolingMap,
  describeMapScale,
  listMapRings,
} from '@/lib/features/operations/cooling/buildCoolingMap';
import { listTotalFigures } from '@/lib/features/operations/cooling/coolingFigures';
import { COOLING_METHOD_NOTES } from '@/lib/features/operations/cooling/coolingMethod';
import type { CoolingEvaluation } from '@/lib/features/operations/cooling/evaluateCooling';
import { compareUrgency, isAlarm } from '@/lib/features/operations/cooling/roundStatus';

const MAP_VIEWS = [
  { value: UPPER_ZONES, label: 'Bosh and stack' },
  { value: HEARTH_ZONES, label: 'Hearth' },
];

/** The totals, the status and the map. The map opens on the part of the furnace with the worst circuit. */
export function CoolingCard({
  evaluation: { circuits, total },
  statusLabel,
}: {
  evaluation: CoolingEvaluation;
  statusLabel: StatusLabel;
}): ReactElement {
  const [chosenZones, setChosenZones] = useState<readonly CoolingZone[] | null>(null);
  useStatusFeedback(statusLabel.tone === 'neutral' || statusLabel.tone === 'info' ? null : statusLabel.tone);
  const views = MAP_VIEWS.filter(({ value }) => listMapRings(circuits, value).length > 0);
  const [worstCell] = listMapRings(circuits, [...UPPER_ZONES, ...HEARTH_ZONES])
    .flat()
    .filter(isAlarm)
    .sort(compareUrgency);
  const worstView = views.find(({ value }) => value.some((zone) => zone === worstCell?.zone));
  const zones = chosenZones ?? (worstView ?? views.at(0))?.value ?? [];
  const rings = listMapRings(circuits, zones);
  return (
    <Card>
      <Row gap="sm" align="flex-start" justify="space-between" shouldWrap>
        <Row gap="lg" align="flex-start" shouldWrap style={styles.figures}>
          {listTotalFigures(total).map((figure) => (
            <FigureView key={figure.label} {...figure} />
          ))}
        </Row>
        <StatusChip {...statusLabel} subject="Cooling" />
      </Row>
      {rings.length > 0 && (
        <>
          <Chart buildDrawing={(width) => buildCoolingMap(rings, width)} />
          <AppText variant="caption" color="textSecondary" align="center">
            {describeMapScale(rings)}
          </AppText>
        </>
      )}
      {views.length > 1 && (
        <SegmentedControl<readonly CoolingZone[]>
          label="Map"
          choices={views}
          value={zones}
          onChange={setChosenZones}
        />
      )}
      <ResultFooter inputGroups={[]} methodNotes={COOLING_METHOD_NOTES} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '100%' },
});
