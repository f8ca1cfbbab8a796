import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { CarbonEditorProps } from './useCarbonEditor';

/** Offers the current figures of the burden and plant cases when they differ from those that the case took. */
export function LinkedUpdateNotice({
  editor: { linkedUpdate: linkedValues, updateCase },
}: CarbonEditorProps): ReactElement | null {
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
