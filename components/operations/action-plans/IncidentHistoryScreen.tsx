import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { LogList } from '@/components/storage/LogList';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { CLOSED_INCIDENTS } from '@/lib/storage/tables/operations/incidents';
import { IncidentRow } from './IncidentRow';

export function IncidentHistoryScreen(): ReactElement {
  const log = usePagedLog(CLOSED_INCIDENTS);
  return (
    <Screen title="Incident history" isScrollable={false}>
      <LogList
        log={log}
        renderRow={(incident) => <IncidentRow incident={incident} />}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No closed incidents"
            message="Ticking a step of an action plan opens an incident. Once you close it, it is kept here with its times."
          />
        }
      />
    </Screen>
  );
}
