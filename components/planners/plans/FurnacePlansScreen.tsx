import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { createPlan, numberPlanName } from '@/lib/features/planners/plans/createPlan';
import { listPlans, savePlan } from '@/lib/storage/tables/planners/plans';
import { PLAN_KINDS } from './planKinds';
import { PlanList } from './PlanList';
import { usePlanList } from './planQueries';

/** The furnace's plans of the route's `kind`. */
export function FurnacePlansScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const kind = useLocalSearchParams().kind === 'blowDown' ? 'blowDown' : 'blowIn';
  const { icon, title, createLabel, emptyTitle, emptyMessage } = PLAN_KINDS[kind];
  const writeDatabase = useDatabaseWrite();
  const query = usePlanList({ furnaceId: furnace.id, kind });
  const [isCreating, setIsCreating] = useState(false);

  async function addPlan(): Promise<void> {
    const plan = createPlan(furnace.id, { kind });
    setIsCreating(true);
    const isSaved = await writeDatabase(async (connection) => {
      const { records } = await listPlans(connection, { furnaceId: furnace.id, kind });
      await savePlan(connection, numberPlanName(plan, records));
    });
    setIsCreating(false);
    if (isSaved) router.push(`/plans/${plan.id}`);
  }

  return (
    <QueryScreen title={title} query={query}>
      {(plans) => (
        <Screen
          title={title}
          subtitle={furnace.name}
          isScrollable={false}
          footer={
            <Button
              label={createLabel}
              icon={Plus}
              shouldFill
              isBusy={isCreating}
              onPress={() => void addPlan()}
            />
          }
        >
          <PlanList
            plans={plans}
            emptyState={<EmptyState icon={icon} title={emptyTitle} message={emptyMessage} />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
