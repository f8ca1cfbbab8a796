import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { BurdenCostRow } from '@/components/furnace/burden-cost/BurdenCostRow';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { RangeResult } from '@/components/ui/RangeResult';
import { listBurdenAdvice } from '@/lib/features/furnace/burden/burdenAdvice';
import { listHeadlineFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { BURDEN_METHOD_NOTES } from '@/lib/features/furnace/burden/burdenMethod';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import type { BurdenEditor } from './useBurdenEditor';

export function BurdenResults({
  editor,
  evaluation,
}: {
  editor: BurdenEditor;
  evaluation: BurdenEvaluation;
}): ReactElement {
  const { result, checks, status } = evaluation;
  const furnaceId = editor.furnaceBurden.furnace.id;
  return (
    <>
      <Card>
        <FigureRow figures={listHeadlineFigures(result)} />
        <BurdenCostRow furnaceBurden={editor.furnaceBurden} evaluation={evaluation} />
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
