import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ComparedResult } from '@/components/furnace/setup/ComparedResult';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { listBurdenAdvice } from '@/lib/features/furnace/burden/burdenAdvice';
import { getFuelLabel, listHeadlineFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { BURDEN_METHOD_NOTES, MINOR_METHOD_NOTES } from '@/lib/features/furnace/burden/burdenMethod';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { listKeyInputIds, listKeyMinorIds } from '@/lib/features/furnace/burden/keyDefaults';
import { RESULT_VIEW_CHOICES, type ResultView } from '@/lib/features/furnace/burden/resultViews';
import { getSlagStatus } from '@/lib/features/furnace/burden/slagChecks';
import { addCurrentValues } from '@/lib/features/furnace/setup/currentValues';
import { MinorResults, type EvaluatedBurden } from './MinorResults';
import type { BurdenEditor } from './useBurdenEditor';
import { useCurrentBurden } from './useCurrentBurden';

/** Rows that other tools add to the burden's result card, under the results of `view`. */
export type BurdenResultRows = ComponentType<
  FurnaceProps & { evaluation: BurdenEvaluation; view: ResultView }
>;

interface ViewResultsProps extends EvaluatedBurden {
  view: ResultView;
}

/** The range bars of one page of the result card. */
function ViewResults({ view, furnaceBurden, evaluation }: ViewResultsProps): ReactElement {
  const current = useCurrentBurden();
  if (view !== 'slag')
    return (
      <MinorResults view={view} furnaceBurden={furnaceBurden} evaluation={evaluation} current={current} />
    );
  const { checks } = evaluation;
  const currentChecks = current?.evaluation.checks;
  return (
    <>
      <ComparedResult check={checks.b2} current={currentChecks?.b2} />
      <ComparedResult check={checks.al2o3} current={currentChecks?.al2o3} />
      <ComparedResult check={checks.mgo} current={currentChecks?.mgo} />
    </>
  );
}

interface BurdenResultsProps {
  editor: BurdenEditor;
  evaluation: BurdenEvaluation;
  view: ResultView;
  onSelectView: (view: ResultView) => void;
  ResultRows: BurdenResultRows;
}

export function BurdenResults({
  editor,
  evaluation,
  view,
  onSelectView,
  ResultRows,
}: BurdenResultsProps): ReactElement {
  const current = useCurrentBurden();
  const { furnaceBurden } = editor;
  const fuelLabel = getFuelLabel(evaluation.inputs);
  const footerProps =
    view === 'slag'
      ? {
          inputGroups: editor.inputGroups,
          keyInputIds: listKeyInputIds(evaluation.inputs),
          methodNotes: BURDEN_METHOD_NOTES,
        }
      : {
          inputGroups: [...editor.listMinorGroups(), ...editor.inputGroups],
          keyInputIds: listKeyMinorIds(evaluation.inputs, view),
          methodNotes: MINOR_METHOD_NOTES,
        };
  return (
    <>
      <Card>
        <FigureRow
          figures={addCurrentValues(
            listHeadlineFigures(evaluation.result, fuelLabel),
            current && listHeadlineFigures(current.evaluation.result, fuelLabel),
          )}
        />
        <SegmentedControl
          label="Results"
          choices={RESULT_VIEW_CHOICES}
          value={view}
          onChange={onSelectView}
        />
        <ViewResults view={view} furnaceBurden={furnaceBurden} evaluation={evaluation} />
        <ResultRows furnaceBurden={furnaceBurden} evaluation={evaluation} view={view} />
        <ResultFooter {...footerProps} />
      </Card>
      <Deferred>
        {listBurdenAdvice(evaluation).map((advice, index) => (
          <Notice key={index} {...advice} />
        ))}
        {getSlagStatus(evaluation.checks) !== 'green' && (
          <Button
            label="Review the flux"
            variant="secondary"
            onPress={() => router.push(`/furnace/${furnaceBurden.furnace.id}/flux`)}
          />
        )}
      </Deferred>
    </>
  );
}
