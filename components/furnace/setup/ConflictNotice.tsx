import type { ReactElement } from 'react';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';

/** A screen footer, because any of the dimensions can cause `conflict` and it must stay in view. */
export function ConflictNotice({ conflict }: { conflict: string }): ReactElement {
  return (
    <Column shouldFill>
      <Notice tone="red" title="Not saved yet" text={conflict} />
    </Column>
  );
}
