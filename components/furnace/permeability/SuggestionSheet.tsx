import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DataTable } from '@/components/ui/DataTable';
import { FigureRow } from '@/components/ui/Figures';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { MatrixAssessment, MatrixProblem } from '@/lib/engine/furnace/charging/assessMatrix';
import { calculateChargeIndex } from '@/lib/engine/furnace/charging/calculatePermeability';
import type { ChargingRing } from '@/lib/engine/furnace/charging/ringLandings';
import { listChargingWarnings } from '@/lib/features/furnace/charging/chargingWarnings';
import type { PermeabilityEvaluation } from '@/lib/features/furnace/permeability/evaluatePermeability';
import {
  buildRingChangeTable,
  listSuggestedFigures,
} from '@/lib/features/furnace/permeability/permeabilityTables';
import { useMatrixSuggestion } from './useMatrixSuggestion';

export interface SuggestionRequest {
  problem: MatrixProblem;
  evaluation: PermeabilityEvaluation;
}

interface SuggestionSheetProps extends SuggestionRequest {
  onApply: (rings: readonly ChargingRing[]) => void;
  onClose: () => void;
}

interface VerdictProps {
  problem: MatrixProblem;
  suggestion: MatrixAssessment | null;
  /** Those that remain with the suggested rings. */
  warnings: Advice[];
}

function Verdict({ problem, suggestion, warnings }: VerdictProps): ReactElement {
  if (warnings.length > 0) return <Notice {...warnings[0]} title="No matrix can correct this" />;
  if (suggestion?.totalDeviationMm === 0) {
    return (
      <Notice
        tone="green"
        title="This meets all three targets"
        text="It is a model result. Change the furnace in small steps and watch the probes."
      />
    );
  }
  const chargeIndex = formatQuantity(calculateChargeIndex(problem.mixes), 1, 'mm');
  return (
    <Notice
      tone="amber"
      title="No small change meets every target"
      text={`A matrix only moves material between zones, so the three always average ${chargeIndex}. Check the targets and material sizes, or start from a preset.`}
    />
  );
}

/** Searches for a matrix while it is open, and changes nothing until the user applies the result. */
export function SuggestionSheet({
  problem,
  evaluation,
  onApply,
  onClose,
}: SuggestionSheetProps): ReactElement {
  const suggestion = useMatrixSuggestion(problem);
  const changeTable = buildRingChangeTable(problem.top, suggestion?.rings ?? []);
  const warnings = listChargingWarnings({
    ...problem,
    top: { ...problem.top, rings: suggestion?.rings ?? [] },
  });
  const hasChanges = suggestion && changeTable.rows.length > 0;
  return (
    <Sheet
      title="Suggested matrix"
      onClose={onClose}
      footer={
        <>
          {hasChanges && (
            <Button
              label={suggestion.totalDeviationMm === 0 ? 'Apply to the matrix' : 'Apply the closest found'}
              onPress={() => onApply(suggestion.rings)}
            />
          )}
          <Button label="Keep my matrix" variant="secondary" onPress={onClose} />
        </>
      }
    >
      {suggestion === undefined ? (
        <LoadingState message="Trying changes of turns and angles" />
      ) : (
        <Verdict problem={problem} suggestion={suggestion} warnings={warnings} />
      )}
      {hasChanges && (
        <>
          <DataTable {...changeTable} />
          <FigureRow figures={listSuggestedFigures(evaluation, suggestion, warnings.length > 0)} />
        </>
      )}
    </Sheet>
  );
}
