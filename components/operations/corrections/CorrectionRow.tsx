import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/components/ui/useNow';
import { formatRelativeTime } from '@/lib/display/clockTime';
import { formatDateTime } from '@/lib/display/formatDate';
import type { CorrectionTrack } from '@/lib/features/operations/corrections/correctionLog';
import {
  describeCause,
  describeProgress,
  formatCorrectionTitle,
} from '@/lib/features/operations/corrections/describeCorrection';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import { CORRECTION_ICONS } from './correctionIcons';

interface CorrectionRowProps {
  correction: Correction;
  /** The correction's track, or undefined when it is older than the tracked ones. */
  track: CorrectionTrack | undefined;
  onPress: () => void;
}

export function CorrectionRow({ correction, track, onPress }: CorrectionRowProps): ReactElement {
  const nowMs = useNow();
  const progress = track
    ? describeProgress(track, nowMs, (atMs) => formatRelativeTime(atMs, nowMs))
    : formatDateTime(correction.at);

  return (
    <ListRow
      icon={CORRECTION_ICONS[correction.kind]}
      iconTone={track?.isDescending ? 'info' : 'neutral'}
      title={formatCorrectionTitle(correction)}
      subtitle={`${describeCause(correction)}. ${progress}`}
      onPress={onPress}
    />
  );
}
