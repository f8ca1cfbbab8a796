import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { RangeResult } from '@/components/ui/RangeResult';
import { listBurdenAdvice } from '@/lib/features/furnace/burden/burdenAdvice';
import { getFuelLabel, listHeadlineFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { BURDEN_METHOD_NOTES } from '@/lib/features/furnace/burden/burdenMethod';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import type { BurdenEditor } from './useBurdenEditor';

/** Rows that other tools add to the burden's result card. */
export type BurdenResultRows = ComponentType<FurnaceProps & { evaluation: BurdenEvaluation }>;

interface BurdenResultsProps {
  editor: BurdenEditor;
  evaluation: BurdenEvaluation;
  ResultRows: BurdenResultRows;
}

export function BurdenResults({ editor, evaluation, ResultRows }: BurdenResultsProps): ReactElement {
  const { result, checks, status } = evaluation;
  const furnaceId = editor.furnaceBurden.furnace.id;
  return (
    <>
      <Card>
        <FigureRow figures={listHeadlineFigures(evaluation.result, getFuelLabel(evaluation.inputs))} />
        <ResultRows furnaceBurden={editor.furnaceBurden} evaluation={evaluation} />
        <Divider />
        <RangeResult check={checks.b2} />
        <RangeResult check={checks.al2o3} />
        <RangeResult check={checks.mgo} />
        <ResultFooter inputGroups={editor.inputGroups} methodNotes={BURDEN_METHOD_NOTES} />
      </Card>
      <Deferred>
        {listBurdenAdvice(evaluation).map((advice, index) => (
          <Notice key={index} {...advice} />
        ))}
        {status !== 'green' && (
          <Button
            label="Review the flux"
            variant="secondary"
            onPress={() => router.push(`/furnace/${furnaceId}/flux`)}
          />
        )}
      </Deferred>
    </>
  );
}
