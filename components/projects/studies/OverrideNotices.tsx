import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/ToastProvider';
import { formatCount } from '@/lib/display/formatNumber';
import type { StudyEditor } from '@/lib/features/projects/studies/bindProjectInputs';
import { listFacilityAdvice } from '@/lib/features/projects/studies/describeFacility';
import { countOverrides, replaceOverrides } from '@/lib/features/projects/studies/editProject';

/** Says that some values no longer follow the capacity, and which facilities no longer fit it. */
export function OverrideNotices({
  study: { project, plan },
  updateProject,
}: StudyEditor): ReactElement | null {
  const showToast = useToast();
  const overrideCount = countOverrides(project);
  if (overrideCount === 0) return null;

  function resetOverrides(): void {
    updateProject((current) => replaceOverrides(current, null));
    showToast({
      text: 'Calculated values restored.',
      action: {
        label: 'Undo',
        onPress: () => updateProject((current) => replaceOverrides(current, project)),
      },
    });
  }

  return (
    <>
      <Notice
        tone="info"
        text={`You typed over ${formatCount(overrideCount, 'calculated value')}. Typed values do not follow the capacity.`}
        action={{ label: 'Reset all', onPress: resetOverrides }}
      />
      {plan.facilities.flatMap(listFacilityAdvice).map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
    </>
  );
}
