import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { LogList } from '@/components/storage/LogList';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getLastDryTime, isTappedEntrySuperseded } from '@/lib/features/operations/hearth/hearthLog';
import { selectHearthEntries } from '@/lib/storage/tables/operations/hearthEntries';
import { HearthEntryRow } from './HearthEntryRow';
import type { HearthProps } from './HearthRoute';

export function HearthEntriesScreen({ furnaceBurden: { furnace }, log }: HearthProps): ReactElement {
  const entries = usePagedLog(selectHearthEntries(furnace.id));
  const lastDryMs = getLastDryTime(log) ?? -Infinity;
  return (
    <Screen title="Typed entries" subtitle={furnace.name} isScrollable={false}>
      <LogList
        log={entries}
        renderRow={(entry) => (
          <HearthEntryRow
            entry={entry}
            isSuperseded={Date.parse(entry.at) >= lastDryMs && isTappedEntrySuperseded(log, entry)}
          />
        )}
        emptyState={
          <EmptyState
            icon={PencilLine}
            title="Nothing typed yet"
            message="Each dry time and tapped total that you type on the hearth screen is kept here."
          />
        }
      />
    </Screen>
  );
}
