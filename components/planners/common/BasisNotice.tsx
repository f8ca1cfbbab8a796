import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { describeBasis } from '@/lib/features/planners/common/planBasis';
import type { WizardProps } from './wizard';

/** Says where the plan's profile and materials come from, and opens them while they can still change it. */
export function BasisNotice({ wizard: { plan, basis } }: WizardProps): ReactElement {
  const action = {
    label: 'Open the burden',
    onPress: () => router.push(`/furnace/${plan.furnaceId}/burden`),
  };
  return (
    <Notice tone="neutral" text={describeBasis(plan, basis)} action={plan.baseline ? undefined : action} />
  );
}
