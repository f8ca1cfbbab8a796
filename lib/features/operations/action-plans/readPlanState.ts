import type { SqlConnection } from '@/lib/storage/database';
import { UnreadableRecordError } from '@/lib/storage/records';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import { ACTION_PLAN_EDITS_TABLE } from '@/lib/storage/tables/operations/actionPlanEdits';
import { listOpenIncidents, type Incident } from '@/lib/storage/tables/operations/incidents';
import type { ActionPlan } from './actionPlan';
import { ACTION_PLANS, findActionPlan } from './actionPlans';
import { restoreIncidentPlan } from './incidents';
import { readActionPlans } from './resolvePlans';

/** What the screen of one plan reads from storage. */
export interface PlanState {
  plan: ActionPlan;
  allPlans: readonly ActionPlan[];
  /** The open incidents of `plan`, on any furnace. */
  incidents: readonly Incident[];
  furnaces: readonly { id: string; name: string }[];
  selectedFurnaceId: string | null;
  /** Whether an edit or an incident that may belong to `plan` could not be read. */
  isIncomplete: boolean;
}

/** Returns null when neither a plan nor an open incident has `planId`. */
export async function readPlanState(connection: SqlConnection, planId: string): Promise<PlanState | null> {
  const plans = await readActionPlans(connection);
  const openIncidents = await listOpenIncidents(connection);
  const incidents = openIncidents.records.filter(({ actionPlanId }) => actionPlanId === planId);
  const plan =
    findActionPlan(planId, plans.records) ??
    (incidents.length > 0 ? restoreIncidentPlan(incidents[0], null) : null);
  if (!plan && plans.unreadableCount > 0)
    throw new UnreadableRecordError(ACTION_PLAN_EDITS_TABLE.name, plans.unreadableCount);
  if (!plan) return null;
  const { records, selectedFurnace } = await readFurnaceSelection(connection);
  return {
    plan,
    allPlans: plans.records,
    incidents,
    furnaces: records,
    selectedFurnaceId: selectedFurnace?.id ?? null,
    isIncomplete:
      (plan.origin === 'builtIn' && plans.unreadableCount > 0) || openIncidents.unreadableCount > 0,
  };
}

/** Returns the state of a built-in plan without storage, because a read failure must not hide the plan. */
export function createFallbackState(plan: ActionPlan): PlanState {
  return {
    plan,
    allPlans: ACTION_PLANS,
    incidents: [],
    furnaces: [],
    selectedFurnaceId: null,
    isIncomplete: true,
  };
}
