import type { ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { Card, Divider } from '@/components/ui/Card';
import { HeadlineFigures } from '@/components/ui/HeadlineFigures';
import { RangeResult } from '@/components/ui/RangeResult';
import { listFuelFigures } from '@/lib/features/furnace/heat-balance/blastFigures';
import { BLAST_METHOD_NOTES } from '@/lib/features/furnace/heat-balance/blastMethod';
import type { BlastEvaluation } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import type { InputGroup } from '@/lib/inputs/inputEntries';

interface BlastResultsProps {
  evaluation: BlastEvaluation;
  inputGroups: InputGroup[];
}

export function BlastResults({ evaluation, inputGroups }: BlastResultsProps): ReactElement {
  const { checks } = evaluation;
  return (
    <Card>
      <HeadlineFigures figures={listFuelFigures(evaluation)} />
      <Divider />
      <RangeResult check={checks.flame} />
      <RangeResult check={checks.topGas} />
      {checks.utilization && <RangeResult check={checks.utilization} />}
      <ResultFooter inputGroups={inputGroups} methodNotes={BLAST_METHOD_NOTES} />
    </Card>
  );
}
