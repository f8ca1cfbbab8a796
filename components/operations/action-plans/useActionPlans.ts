import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import type { ActionPlan } from '@/lib/features/operations/action-plans/actionPlan';
import { ACTION_PLANS } from '@/lib/features/operations/action-plans/actionPlans';
import { readActionPlans } from '@/lib/features/operations/action-plans/resolvePlans';

/** Returns every plan as the plant has it. While that loads or cannot be read, it returns the built-in plans. */
export function useActionPlans(): { plans: readonly ActionPlan[]; unreadableCount: number } {
  const { data } = useDatabaseQuery(['actionPlans'], readActionPlans);
  return { plans: data?.records ?? ACTION_PLANS, unreadableCount: data?.unreadableCount ?? 0 };
}
