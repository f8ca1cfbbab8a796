import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { Notice } from '@/components/ui/Notice';
import { findLinkedSources, findLinkedUpdate } from '@/lib/features/plants/carbon/linkedValues';
import type { CarbonEditorProps } from './useCarbonEditor';

/** Offers the current figures of the burden and plant cases when they differ from those that the case took. */
export function LinkedUpdateNotice({
  editor: { carbonCase, updateCase },
}: CarbonEditorProps): ReactElement | null {
  const { furnaceId, plantCaseIds } = carbonCase;
  const { data: sources } = useDatabaseQuery(['linkedSources', furnaceId, plantCaseIds], (connection) =>
    findLinkedSources(connection, { furnaceId, plantCaseIds }),
  );
  const linkedValues = sources && findLinkedUpdate(carbonCase.linkedValues, sources);
  if (!linkedValues) return null;
  return (
    <Notice
      tone="info"
      icon={RefreshCw}
      text="The burden or a plant case has changed. Updating keeps what you typed here."
      action={{ label: 'Update', onPress: () => updateCase((current) => ({ ...current, linkedValues })) }}
    />
  );
}
