import type { ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import type { Result } from '@/lib/core/result';
import { listParameterFigures } from '@/lib/features/furnace/heat-balance/blastFigures';
import { CALIBRATION_METHOD_NOTES } from '@/lib/features/furnace/heat-balance/blastMethod';
import {
  listCalibrationAdvice,
  type CalibrationProposal,
} from '@/lib/features/furnace/heat-balance/proposeCalibration';
import type { InputGroup } from '@/lib/inputs/inputEntries';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

interface CalibrationResultsProps {
  /** The proposal, or null while measurements are missing. */
  outcome: Result<CalibrationProposal, string> | null;
  measuredPeriod: BlastSettings['measuredPeriod'];
  conditionGroup: InputGroup;
}

export function CalibrationResults({
  outcome,
  measuredPeriod,
  conditionGroup,
}: CalibrationResultsProps): ReactElement {
  const proposal = outcome?.isOk ? outcome.value : null;
  return (
    <>
      <Card>
        <AppText variant="button">Shaft efficiency and heat losses</AppText>
        <FigureRow figures={listParameterFigures(proposal && proposal.parameters)} />
        <ResultFooter
          inputGroups={[conditionGroup]}
          keyInputIds={['coalKgPerThm', 'naturalGasKgPerThm', 'blastTemperatureC', 'oxygenEnrichmentPct']}
          methodNotes={CALIBRATION_METHOD_NOTES}
        />
      </Card>
      {!outcome && (
        <Notice
          tone="info"
          text="Enter the coke rate and the CO utilisation of a steady week. With no gas analysis, blast volume will do."
        />
      )}
      {outcome && !outcome.isOk && <Notice tone="red" title="No physical solution" text={outcome.error} />}
      {proposal &&
        listCalibrationAdvice(proposal, measuredPeriod).map((advice, index) => (
          <Notice key={index} {...advice} />
        ))}
    </>
  );
}
