import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { formatDateTime } from '@/lib/display/formatDate';
import { hasStartEvidence, startBlowDown } from '@/lib/features/planners/blow-down/blowDownBaseline';
import type { BlowDownStepProps } from './useBlowDownWizard';

/** Starts the plan, which stores the furnace's normal burden in it, or takes a start back. */
export function StartNotice({ wizard: { plan, editor, basis } }: BlowDownStepProps): ReactElement {
  if (!plan.baseline) {
    const startPlan = (): void =>
      editor.updateLog((current) => startBlowDown(current, basis, new Date().toISOString()));
    return (
      <Notice
        tone="info"
        text="Start the plan before you enter this burden in Burden and charge. It then keeps today’s normal burden, whatever changes there."
        action={{ label: 'Start the plan', onPress: startPlan }}
      />
    );
  }
  const clearStart = (): void => editor.updateLog((current) => ({ ...current, baseline: null }));
  return (
    <Notice
      tone="neutral"
      text={`Started on ${formatDateTime(plan.baseline.startedAt)}. Later changes in Burden and charge do not reach this plan.`}
      action={hasStartEvidence(plan) ? undefined : { label: 'Not started yet', onPress: clearStart }}
    />
  );
}
