import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlanFurnace, usePlanList } from '@/components/planners/plans/planQueries';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/components/ui/useNow';
import { listGasWarnings } from '@/lib/features/dashboard/sharing/takeover';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Plan } from '@/lib/storage/tables/planners/plans';

export function GasWarnings({ plans, furnace }: { plans: readonly Plan[]; furnace: Furnace }): ReactNode {
  return listGasWarnings(plans, furnace, useNow()).map((warning, index) => (
    <Notice key={index} {...warning} />
  ));
}

function PlanGasWarning({ plan }: { plan: Plan }): ReactNode {
  const { data } = usePlanFurnace(plan.furnaceId);
  return data && <GasWarnings plans={[plan]} furnace={data.furnace} />;
}

/** The red gas warnings of the route's `planId` or `furnaceId`, for the `warning` of a `PremiumGuard`. */
export function LockedPlanWarnings(): ReactNode {
  const { planId, furnaceId } = useLocalSearchParams<{ planId?: string; furnaceId?: string }>();
  const { data: plans } = usePlanList({ furnaceId, kind: 'blowDown' });
  return plans?.records
    .filter(({ id }) => id === (planId ?? id))
    .map((plan) => <PlanGasWarning key={plan.id} plan={plan} />);
}
