import { useState, type ReactElement } from 'react';
import { TimeField } from '@/components/forms/DateTimeField';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { findLastCastEndError } from '@/lib/features/operations/hearth/hearthEntries';
import type { HearthEditor } from './useHearthEditor';

/** A rejected time is not stored. Its message stays until the last dry cast changes. */
export function LastCastEndField({ editor }: { editor: HearthEditor }): ReactElement {
  const { lastDryMs, nowMs } = editor.evaluation;
  const [rejection, setRejection] = useState<{ message: string; lastDryMs: number | null } | null>(null);

  const changeLastCastEnd = useStableCallback((atMs: number) => {
    const message = findLastCastEndError(editor.log, atMs, nowMs);
    setRejection(message ? { message, lastDryMs } : null);
    if (!message) editor.changeLastCastEnd(atMs);
  });

  return (
    <TimeField
      label="Last cast ended dry"
      value={lastDryMs}
      onChange={changeLastCastEnd}
      errorMessage={rejection?.lastDryMs === lastDryMs ? rejection.message : null}
    />
  );
}
