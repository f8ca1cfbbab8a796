import { router, useLocalSearchParams } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { ActionPlansRow } from '@/components/operations/action-plans/ActionPlansRow';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import {
  resolveCorrectionContext,
  type CorrectionRecords,
} from '@/lib/features/operations/corrections/correctionContext';
import { correctionKindSchema, type CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import { CorrectionLogScreen } from './CorrectionLogScreen';
import { CorrectionScreen } from './CorrectionScreen';
import { useCorrectionRecords } from './useCorrections';

const TITLE = 'Corrections';

function CorrectionsContent({
  records,
  kind,
}: {
  records: CorrectionRecords;
  kind?: CorrectionKind;
}): ReactElement {
  const context = resolveCorrectionContext(records, useNow());
  const { id, name } = records.furnaceBurden.furnace;
  if (context.isOk)
    return kind ? (
      <CorrectionScreen context={context.value} kind={kind} />
    ) : (
      <CorrectionLogScreen context={context.value} />
    );

  return (
    <Screen title={TITLE} subtitle={name}>
      <EmptyState icon={Scale} tone="amber" title="The burden has no result" message={context.error}>
        <Button label="Open the burden" onPress={() => router.push(`/furnace/${id}/burden`)} />
      </EmptyState>
      <ListCard>
        <ActionPlansRow />
      </ListCard>
    </Screen>
  );
}

/** Shows the correction that the `kind` search parameter names, and without one the list of causes. */
export function CorrectionsRoute(): ReactElement {
  const params = useLocalSearchParams<{ furnaceId: string; kind?: string }>();
  const query = useCorrectionRecords(params.furnaceId);
  const kind = correctionKindSchema.safeParse(params.kind).data;

  return (
    <QueryScreen title={kind ? CORRECTION_LABELS[kind] : TITLE} query={query}>
      {(records) => <CorrectionsContent key={`${params.furnaceId}/${kind}`} records={records} kind={kind} />}
    </QueryScreen>
  );
}
