import type { PropsWithChildren, ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { ResultGate } from '@/components/forms/ResultGate';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { getStepId } from '@/lib/features/planners/common/planSteps';
import type { WizardProps } from './wizard';

interface OverrideSheetProps extends WizardProps {
  title: string;
  onClose: () => void;
}

/** The override fields of one row. It repeats the headline figures and the step's advice, which it covers. */
export function OverrideSheet({
  wizard,
  title,
  onClose,
  children,
}: PropsWithChildren<OverrideSheetProps>): ReactElement {
  const { outcome, headlineFigures, findings } = wizard.evaluation;
  const advice = findings[outcome.isOk ? getStepId(wizard.plan) : outcome.error.stepId] ?? [];
  return (
    <Sheet title={title} onClose={onClose} footer={<SubmitButton label="Done" onPress={onClose} />}>
      {outcome.isOk && (
        <ResultGate>
          <Card>
            <FigureRow figures={headlineFigures} size="title" />
          </Card>
        </ResultGate>
      )}
      {children}
      {advice.map((item) => (
        <Notice key={item.text} {...item} />
      ))}
    </Sheet>
  );
}
