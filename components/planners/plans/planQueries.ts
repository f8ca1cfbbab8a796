import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { findPlanFurnace, type PlanFurnace } from '@/lib/features/planners/common/planBasis';
import type { RecordList } from '@/lib/storage/records';
import { listPlans, type Plan, type PlanFilter } from '@/lib/storage/tables/planners/plans';

export function usePlanList(filter: PlanFilter): UseQueryResult<RecordList<Plan>> {
  return useDatabaseQuery(['planList', filter], (connection) => listPlans(connection, filter));
}

export function usePlanFurnace(furnaceId: string): UseQueryResult<PlanFurnace | null> {
  return useDatabaseQuery(['planFurnace', furnaceId], (connection) => findPlanFurnace(connection, furnaceId));
}
