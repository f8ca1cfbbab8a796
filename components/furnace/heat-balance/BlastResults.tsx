import type { ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ComparedResult } from '@/components/furnace/setup/ComparedResult';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { HeadlineFigures } from '@/components/ui/HeadlineFigures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { listFuelFigures } from '@/lib/features/furnace/heat-balance/blastFigures';
import { BLAST_METHOD_NOTES } from '@/lib/features/furnace/heat-balance/blastMethod';
import type { BlastEvaluation } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import type { InputGroup } from '@/lib/inputs/inputEntries';

const KEY_INPUT_IDS = [
  'outputTpd',
  'blastTemperatureC',
  'oxygenEnrichmentPct',
  'blastHumidityGPerNm3',
  'coalKgPerThm',
  'naturalGasKgPerThm',
  'coalC',
];

interface BlastResultsProps {
  evaluation: BlastEvaluation;
  /** The result without the trial. */
  current: BlastEvaluation | null;
  inputGroups: InputGroup[];
}

export function BlastResults({ evaluation, current, inputGroups }: BlastResultsProps): ReactElement {
  const { checks, result } = evaluation;
  return (
    <Card>
      <HeadlineFigures figures={listFuelFigures(evaluation, current)} />
      <Divider />
      <ComparedResult check={checks.flame} current={current?.checks.flame} />
      {result.flameMethod === 'raceway' && (
        <AppText variant="caption" color="textSecondary">
          {`Flame temperature by the raceway balance, which reads about ${formatQuantity(85, 0, '°C difference')} below the formula for coal.`}
        </AppText>
      )}
      <ComparedResult check={checks.topGas} current={current?.checks.topGas} />
      {checks.utilization && (
        <ComparedResult check={checks.utilization} current={current?.checks.utilization} />
      )}
      <ResultFooter inputGroups={inputGroups} keyInputIds={KEY_INPUT_IDS} methodNotes={BLAST_METHOD_NOTES} />
    </Card>
  );
}
