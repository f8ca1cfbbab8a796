import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { BlowDownScreen } from '@/components/planners/blow-down/BlowDownScreen';
import { BlowInScreen } from '@/components/planners/blow-in/BlowInScreen';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecord } from '@/components/storage/useRecord';
import { resolvePlanBasis, type PlanFurnace } from '@/lib/features/planners/common/planBasis';
import { selectPlan, type Plan } from '@/lib/storage/tables/planners/plans';
import { usePlanFurnace } from './planQueries';
import { UncalculatedPlanScreen } from './UncalculatedPlanScreen';

function PlanWizard({ plan, furnace }: { plan: Plan; furnace: PlanFurnace }): ReactElement {
  const { baseline } = plan;
  const basis = useMemo(() => resolvePlanBasis(furnace, baseline), [furnace, baseline]);
  if (!basis.isOk)
    return <UncalculatedPlanScreen plan={plan} furnace={furnace.furnace} message={basis.error} />;
  return plan.kind === 'blowIn' ? (
    <BlowInScreen plan={plan} basis={basis.value} />
  ) : (
    <BlowDownScreen plan={plan} basis={basis.value} />
  );
}

function PlanFurnaceLoader({ plan }: { plan: Plan }): ReactElement {
  const query = usePlanFurnace(plan.furnaceId);
  return (
    <QueryScreen title={plan.name} query={query}>
      {(furnace) => <PlanWizard plan={plan} furnace={furnace} />}
    </QueryScreen>
  );
}

/** Loads the plan of the route's `planId` with its furnace, and shows its wizard. */
export function PlanScreen(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const query = useRecord(selectPlan(planId));
  return (
    <QueryScreen title="Plan" query={query}>
      {(plan) => <PlanFurnaceLoader key={plan.id} plan={plan} />}
    </QueryScreen>
  );
}
