import type { PropsWithChildren, ReactElement } from 'react';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { OverrideList } from './OverrideList';
import type { WizardProps } from './wizard';

/** The scrolling content of a step, followed by the plan's overrides. */
export function StepLayout({
  wizard: { plan, basis, editor },
  children,
}: PropsWithChildren<WizardProps>): ReactElement {
  return (
    <ScreenScrollView>
      {children}
      <OverrideList overrides={plan.overrides} basis={basis} editor={editor} />
    </ScreenScrollView>
  );
}
