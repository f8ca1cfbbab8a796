import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultGate } from '@/components/forms/ResultGate';
import { ComparedResult } from '@/components/furnace/setup/ComparedResult';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { DataTable } from '@/components/ui/DataTable';
import { FigureRow } from '@/components/ui/Figures';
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
import { addCurrentValues } from '@/lib/features/furnace/setup/currentValues';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

interface ViewProps extends FurnaceProps {
  settings: BlastSettings;
  evaluation: BlastEvaluation;
  /** The result without the trial. */
  current: BlastEvaluation | null;
}

function GasView({ evaluation, current }: ViewProps): ReactElement {
  const { result, checks, isCharcoal } = evaluation;
  return (
    <>
      <Card>
        <ComparedResult check={checks.velocity} current={current?.checks.velocity} />
        {checks.boshGas && <ComparedResult check={checks.boshGas} current={current?.checks.boshGas} />}
        <Divider />
        <FigureRow
          figures={addCurrentValues(listTuyereFigures(evaluation), current && listTuyereFigures(current))}
          columnCount={2}
          size="title"
        />
      </Card>
      {!isCharcoal && (
        <Card>
          <AppText variant="button">Dry top gas</AppText>
          <FigureRow
            figures={addCurrentValues(
              listTopGasFigures(result),
              current && listTopGasFigures(current.result),
            )}
            size="title"
          />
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

function RistView({ evaluation, current }: ViewProps): ReactElement {
  const [extent, setExtent] = useState<RistExtent>('shaft');
  return (
    <Card>
      <FigureRow
        figures={addCurrentValues(listRistFigures(evaluation), current && listRistFigures(current))}
        size="title"
      />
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
