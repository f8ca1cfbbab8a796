import type { ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { describePriceBasis } from '@/lib/features/projects/pricing/pricing';
import type { RepairEvaluation, RepairSchedule } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { buildRepairFigures, formatOutageDates } from '@/lib/features/projects/repairs/repairFigures';
import { REPAIR_METHOD_NOTES } from '@/lib/features/projects/repairs/repairMethods';
import type { InputGroup } from '@/lib/inputs/inputEntries';

interface RepairResultsProps {
  evaluation: RepairEvaluation;
  schedule: RepairSchedule;
  inputGroups: readonly InputGroup[];
}

export function RepairResults({ evaluation, schedule, inputGroups }: RepairResultsProps): ReactElement {
  return (
    <ResultGate>
      <Card>
        <FigureRow figures={Object.values(buildRepairFigures(evaluation, schedule))} columnCount={2} />
        <ProgressBar label="Plan progress" fraction={schedule.progressPct / 100} />
        <AppText variant="caption" color="textSecondary">
          {`Outage: ${formatOutageDates(schedule)}\n${describePriceBasis(evaluation.pricing)}`}
        </AppText>
        <ResultFooter inputGroups={inputGroups} methodNotes={REPAIR_METHOD_NOTES} />
      </Card>
    </ResultGate>
  );
}
