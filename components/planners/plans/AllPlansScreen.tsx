import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { PlanList } from './PlanList';
import { usePlanList } from './planQueries';

const TITLE = 'All plans';

export function AllPlansScreen(): ReactElement {
  const query = usePlanList({});
  const emptyState = (
    <EmptyState
      icon={ClipboardList}
      title="No plans yet"
      message="Start a blow-in or blow-down plan from its furnace."
    >
      <Button label="Open the Furnace tab" variant="secondary" onPress={() => router.dismissTo('/furnace')} />
    </EmptyState>
  );
  return (
    <QueryScreen title={TITLE} query={query}>
      {(plans) => (
        <Screen title={TITLE} isScrollable={false}>
          <PlanList plans={plans} emptyState={emptyState} />
        </Screen>
      )}
    </QueryScreen>
  );
}
