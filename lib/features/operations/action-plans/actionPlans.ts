import { matchesQuery, normalizeSearchText } from '@/lib/display/searchText';
import type { ActionPlan, ActionPlanDefinition } from './actionPlan';
import { BLAST_PLANS } from './blastPlans';
import { CAST_HOUSE_PLANS } from './castHousePlans';
import { CHARGING_PLANS } from './chargingPlans';
import { COOLING_PLANS } from './coolingPlans';
import { FUEL_PLANS } from './fuelPlans';
import { GAS_PLANS } from './gasPlans';
import { HEARTH_PLANS } from './hearthPlans';
import { STACK_PLANS } from './stackPlans';
import { STOP_PLANS } from './stopPlans';
import { UTILITY_PLANS } from './utilityPlans';

interface ActionPlanGroup {
  title: string;
  plans: readonly ActionPlan[];
}

function createPlan(definition: ActionPlanDefinition): ActionPlan {
  return {
    ...definition,
    steps: definition.steps.map((step) => (typeof step === 'string' ? step : step.text)),
  };
}

const GROUPS: readonly ActionPlanGroup[] = [
  { title: 'Blast, gas and power', plans: BLAST_PLANS },
  { title: 'Tuyeres and cooling', plans: COOLING_PLANS },
  { title: 'Hearth and cast house', plans: [...HEARTH_PLANS, ...CAST_HOUSE_PLANS] },
  { title: 'Stack and top', plans: STACK_PLANS },
  { title: 'Charging', plans: CHARGING_PLANS },
  { title: 'Fuel and burden', plans: FUEL_PLANS },
  { title: 'Gas plant and stoves', plans: GAS_PLANS },
  { title: 'Services', plans: UTILITY_PLANS },
  { title: 'Stops', plans: STOP_PLANS },
].map(({ title, plans }) => ({ title, plans: plans.map(createPlan) }));

export const ACTION_PLANS = GROUPS.flatMap((group) => group.plans);

export function findActionPlan(id: string): ActionPlan | null {
  return ACTION_PLANS.find((plan) => plan.id === id) ?? null;
}

/** Returns the groups of the plans whose title, signs and keywords contain every word of `query`. */
export function searchActionPlans(query: string): ActionPlanGroup[] {
  const isMatch = ({ title, signs, keywords }: ActionPlan): boolean =>
    matchesQuery(normalizeSearchText([title, ...signs, keywords].join(' ')), query);
  return GROUPS.map((group) => ({ ...group, plans: group.plans.filter(isMatch) })).filter(
    (group) => group.plans.length > 0,
  );
}
