import type { ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import type { WizardProps } from './wizard';

/** The planned clock time of hour 0, from which the timeline takes its clock times. */
export function ScheduledTimeField({
  wizard: { plan, editor },
  label,
}: WizardProps & { label: string }): ReactElement {
  return (
    <DateTimeField
      label={label}
      modes={['date', 'time']}
      value={plan.scheduledAt === null ? null : new Date(plan.scheduledAt)}
      onChange={(time) => editor.setScheduledTime(time.toISOString())}
      onClear={() => editor.setScheduledTime(null)}
    />
  );
}
