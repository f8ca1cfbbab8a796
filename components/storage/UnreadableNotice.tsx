import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/lib/display/formatNumber';

/** Reports the `unreadableCount` of a `RecordList`. */
export function UnreadableNotice({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Notice
      tone="amber"
      title={`${formatCount(count, 'saved record')} could not be read`}
      text="Nothing has been changed or deleted. Update the app or restore a backup."
    />
  );
}
