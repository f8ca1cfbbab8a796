import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultGate } from '@/components/forms/ResultGate';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { DataTable } from '@/components/ui/DataTable';
import { FigureRow } from '@/components/ui/Figures';
import { RangeResult } from '@/components/ui/RangeResult';
import { Section } from '@/components/ui/Section';
import { formatHeading } from '@/lib/display/formatNumber';
import {
  listRistFigures,
  listTopGasFigures,
  listTuyereFigures,
} from '@/lib/features/furnace/heat-balance/blastFigures';
import { buildResponseTable } from '@/lib/features/furnace/heat-balance/buildResponseTable';
import {
  buildRistDiagram,
  RIST_EXPLANATION,
  type RistExtent,
} from '@/lib/features/furnace/heat-balance/buildRistDiagram';
import type { BlastEvaluation } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import { buildHeatDiagram, buildHeatTable } from '@/lib/features/furnace/heat-balance/heatFlows';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

interface ViewProps extends FurnaceProps {
  settings: BlastSettings;
  evaluation: BlastEvaluation;
}

function GasView({ evaluation }: ViewProps): ReactElement {
  const { result, checks, isCharcoal } = evaluation;
  return (
    <>
      <Card>
        <RangeResult check={checks.velocity} />
        {checks.boshGas && <RangeResult check={checks.boshGas} />}
        <Divider />
        <FigureRow figures={listTuyereFigures(evaluation)} columnCount={2} size="title" />
      </Card>
      {!isCharcoal && (
        <Card>
          <AppText variant="button">Dry top gas</AppText>
          <FigureRow figures={listTopGasFigures(result)} size="title" />
        </Card>
      )}
    </>
  );
}

function HeatView({ evaluation: { result } }: ViewProps): ReactElement {
  return (
    <>
      <Card>
        <AppText variant="button">{formatHeading('Heat in and out', 'MJ/t')}</AppText>
        <Chart buildDrawing={(width) => buildHeatDiagram(result.heatFlowsMjPerThm, width)} />
      </Card>
      <DataTable {...buildHeatTable(result.heatFlowsMjPerThm)} />
    </>
  );
}

function RistView({ evaluation }: ViewProps): ReactElement {
  const [extent, setExtent] = useState<RistExtent>('shaft');
  return (
    <Card>
      <FigureRow figures={listRistFigures(evaluation)} size="title" />
      <Divider />
      <Chart buildDrawing={(width) => buildRistDiagram(evaluation.result.ristLine, extent, width)} />
      <AppText variant="caption" color="textSecondary">
        {RIST_EXPLANATION}
      </AppText>
      <TextButton
        label={extent === 'shaft' ? 'Show the whole line' : 'Show the shaft only'}
        onPress={() => setExtent(extent === 'shaft' ? 'furnace' : 'shaft')}
      />
    </Card>
  );
}

function ResponseView({ furnaceBurden, settings, evaluation }: ViewProps): ReactElement {
  return <DataTable {...buildResponseTable(furnaceBurden, settings, evaluation)} />;
}

const VIEWS = { gas: GasView, heat: HeatView, rist: RistView, response: ResponseView };
type ViewName = keyof typeof VIEWS;

const VIEW_CHOICES: Choice<ViewName>[] = [
  { value: 'gas', label: 'Gas' },
  { value: 'heat', label: 'Heat' },
  { value: 'rist', label: 'Rist' },
  { value: 'response', label: 'What if' },
];

/** `evaluation` is null while there is no result. The selected view is kept meanwhile. */
export function BlastDetails({
  evaluation,
  ...props
}: Omit<ViewProps, 'evaluation'> & { evaluation: BlastEvaluation | null }): ReactElement | null {
  const [viewName, setViewName] = useState<ViewName>('gas');
  if (!evaluation) return null;
  const SelectedView = VIEWS[viewName];
  return (
    <Section title="Inside the balance">
      <SegmentedControl
        label="Part of the balance"
        choices={VIEW_CHOICES}
        value={viewName}
        onChange={setViewName}
      />
      <ResultGate isSecondary>
        <SelectedView {...props} evaluation={evaluation} />
      </ResultGate>
    </Section>
  );
}
