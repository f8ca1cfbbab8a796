import type { PropsWithChildren, ReactElement } from 'react';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { createFailure } from '@/lib/core/result';
import type { Advice } from '@/lib/display/figures';
import { describeFailure, getStepId, sortBySeverity } from '@/lib/features/planners/common/planSteps';
import type { WizardProps } from './wizard';

interface StepResultsProps extends WizardProps {
  /** Replaces the findings of the open step. */
  advice?: Advice[];
}

/** The top of every step: the headline figures with the step's own results in `children`, then its advice. */
const KEY_INPUT_IDS = [
  'siPct',
  'cokePerChargeT',
  'initialBlastNm3min',
  'stopHours',
  'castIntervalH',
  'ironFlowTPerMin',
];

export function StepResults({ wizard, advice, children }: PropsWithChildren<StepResultsProps>): ReactElement {
  const { outcome, headlineFigures, findings } = wizard.evaluation;
  const stepId = getStepId(wizard.plan);
  return (
    <OutcomeGate outcome={outcome.isOk ? outcome : createFailure(describeFailure(outcome.error, stepId))}>
      {() => (
        <>
          <Card>
            <FigureRow figures={headlineFigures} />
            <Deferred>{children}</Deferred>
            <ResultFooter
              inputGroups={wizard.inputGroups}
              keyInputIds={KEY_INPUT_IDS}
              methodNotes={wizard.methodNotes}
            />
          </Card>
          {sortBySeverity(advice ?? findings[stepId] ?? []).map((item) => (
            <Notice key={item.text} {...item} />
          ))}
        </>
      )}
    </OutcomeGate>
  );
}
