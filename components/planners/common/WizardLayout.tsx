import type { PropsWithChildren, ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { ReportButton } from '@/components/reports/ReportButton';
import { useReportPreview } from '@/components/reports/ReportProvider';
import { Screen } from '@/components/ui/Screen';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import type { Figure } from '@/lib/display/figures';
import {
  getFindingsStatus,
  getStepId,
  PLAN_STEPS,
  STEP_TITLES,
  type StepId,
} from '@/lib/features/planners/common/planSteps';
import type { Report } from '@/lib/reports/report';
import { StepProgress } from './StepProgress';
import type { WizardProps } from './wizard';

interface WizardLayoutProps extends WizardProps {
  /** Builds the report. It is null while the plan has no result. */
  buildReport: (() => Report) | null;
  /** Replaces the headline figures in the pinned bar. */
  pinnedFigures?: Figure[];
}

/** The frame of both planners: progress, pinned predictions, the `StepLayout` in `children`, and the step buttons. */
export function WizardLayout({
  wizard,
  buildReport,
  pinnedFigures,
  children,
}: PropsWithChildren<WizardLayoutProps>): ReactElement {
  const { plan, editor, basis } = wizard;
  const { findings, headlineFigures } = wizard.evaluation;
  const { openReport } = useReportPreview();
  const stepIds: readonly StepId[] = PLAN_STEPS[plan.kind];
  const previousStepId: StepId | undefined = stepIds[plan.step - 2];
  const nextStepId = stepIds.at(plan.step);
  const summary = pinnedFigures ?? headlineFigures;
  useStatusFeedback(getFindingsStatus(Object.values(findings).flat()));

  const footer = (
    <>
      {previousStepId && (
        <SubmitButton
          label="Back"
          accessibilityLabel="Back one step"
          variant="secondary"
          onPress={() => editor.openStep(previousStepId)}
        />
      )}
      {nextStepId ? (
        <SubmitButton
          label={`Next: ${STEP_TITLES[nextStepId].toLowerCase()}`}
          shouldFill
          onPress={() => editor.openStep(nextStepId)}
        />
      ) : (
        <SubmitButton
          label="Print or share"
          shouldFill
          isDisabled={!buildReport}
          onPress={() => buildReport && openReport(buildReport())}
        />
      )}
    </>
  );
  return (
    <Screen
      title={STEP_TITLES[getStepId(plan)]}
      subtitle={`${plan.name} · ${basis.furnaceBurden.furnace.name}`}
      actions={<ReportButton buildReport={buildReport} />}
      toolbar={
        <StepProgress
          stepIds={stepIds}
          step={plan.step}
          findings={findings}
          status={wizard.evaluation.status}
          onOpenStep={editor.openStep}
        />
      }
      summary={summary.length > 0 ? summary : undefined}
      isScrollable={false}
      isWide
      contentKey={plan.step}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
