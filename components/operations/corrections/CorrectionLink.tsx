import type { ReactElement } from 'react';
import { StepLink } from '@/components/operations/action-plans/StepLink';
import { useNow } from '@/components/ui/useNow';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import { resolveCorrectionContext } from '@/lib/features/operations/corrections/correctionContext';
import { CORRECTION_KINDS, summarizeAnswer } from '@/lib/features/operations/corrections/correctionKinds';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import { CORRECTION_ICONS } from './correctionIcons';
import { openCorrections, useCorrectionRecords } from './useCorrections';

/** The link from the step of an action plan to its correction, with the calculated quantities. */
export function CorrectionLink({
  kind,
  furnaceId,
}: {
  kind: CorrectionKind;
  furnaceId: string;
}): ReactElement {
  const nowMs = useNow();
  const { data: records } = useCorrectionRecords(furnaceId);
  const context = records && resolveCorrectionContext(records, nowMs);

  return (
    <StepLink
      icon={CORRECTION_ICONS[kind]}
      title={`Correction: ${CORRECTION_LABELS[kind].toLowerCase()}`}
      subtitle={context?.isOk ? summarizeAnswer(context.value, kind) : CORRECTION_KINDS[kind].summary}
      onPress={() => openCorrections(furnaceId, kind)}
    />
  );
}
