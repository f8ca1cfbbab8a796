import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import type { LinkTargets } from '@/lib/features/projects/repairs/planLinks';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { listPlans } from '@/lib/storage/tables/planners/plans';

/** Returns the furnaces and plans that a repair plan can link to, or undefined until they are read. */
export function useLinkTargets(): LinkTargets | undefined {
  return useDatabaseQuery(['repairLinkTargets'], async (connection) => ({
    furnaces: (await listFurnaces(connection)).records,
    plans: (await listPlans(connection)).records,
  })).data;
}
