import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { summarizePlan } from '@/lib/features/planners/plans/summarizePlan';
import type { Plan } from '@/lib/storage/tables/planners/plans';
import { PLAN_KINDS } from './planKinds';
import { usePlanFurnace } from './planQueries';

/** A row that opens `plan` and shows its state for the furnace as it is today. */
export function PlanRow({ plan, hasIcon = true }: { plan: Plan; hasIcon?: boolean }): ReactElement {
  const { data: furnace } = usePlanFurnace(plan.furnaceId);
  const nowMs = useNow();
  const summary = furnace && summarizePlan(plan, furnace, nowMs);
  return (
    <ListRow
      icon={hasIcon ? PLAN_KINDS[plan.kind].icon : undefined}
      title={plan.name}
      subtitle={summary ? `${furnace.furnace.name} · ${summary.progress}` : undefined}
      trailing={summary && <StatusChip {...summary.status} />}
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}
