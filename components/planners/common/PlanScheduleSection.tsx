import type { PropsWithChildren, ReactElement } from 'react';
import { ResultGate } from '@/components/forms/ResultGate';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { ScheduleText } from './ScheduleRow';

/** A heading with a `caption` above a card of calculated rows. */
export function PlanScheduleSection({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption: string }>): ReactElement {
  return (
    <Section title={title} trailing={<ScheduleText detail={caption} />}>
      <ResultGate isSecondary>
        <ListCard>{children}</ListCard>
      </ResultGate>
    </Section>
  );
}
