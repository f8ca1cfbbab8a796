import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { LogList } from '@/components/storage/LogList';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { formatCount } from '@/lib/display/formatNumber';
import { getCoolingRoutes } from '@/lib/features/operations/cooling/coolingLabels';
import { countReadItems } from '@/lib/features/operations/cooling/roundForm';
import { COOLING_ROUNDS_TABLE } from '@/lib/storage/tables/operations/coolingRounds';
import { selectRounds } from '@/lib/storage/tables/operations/roundRecords';
import { RoundLogRow } from './RoundLogRow';

export function CoolingRoundsScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const log = usePagedLog(selectRounds(COOLING_ROUNDS_TABLE, furnace.id));
  const route = getCoolingRoutes(furnace.id).round;
  return (
    <Screen title="Past rounds" subtitle={furnace.name} isScrollable={false}>
      <LogList
        log={log}
        renderRow={(round) => (
          <RoundLogRow round={round} summary={formatCount(countReadItems(round), 'circuit')} route={route} />
        )}
        emptyState={
          <EmptyState
            icon={History}
            title="No rounds yet"
            message="Every round that you enter or import is listed here."
          />
        }
      />
    </Screen>
  );
}
