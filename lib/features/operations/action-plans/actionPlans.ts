import { createSearchIndex, type SearchDocument, type SearchIndex } from '@/lib/display/searchIndex';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import type { ActionPlan, ActionPlanDefinition, ActionPlanId } from './actionPlan';
import { BLAST_PLANS } from './blastPlans';
import { CAST_HOUSE_PLANS } from './castHousePlans';
import { CHARGING_PLANS } from './chargingPlans';
import { COOLING_PLANS } from './coolingPlans';
import { FUEL_PLANS } from './fuelPlans';
import { GAS_PLANS } from './gasPlans';
import { HEARTH_PLANS } from './hearthPlans';
import { PLAN_SYNONYMS } from './planSynonyms';
import { STACK_PLANS } from './stackPlans';
import { STOP_PLANS } from './stopPlans';
import { UTILITY_PLANS } from './utilityPlans';

export interface ActionPlanGroup {
  title: string;
  plans: readonly ActionPlan[];
}

const DEFINITION_GROUPS = [
  { title: 'Blast, gas and power', definitions: BLAST_PLANS },
  { title: 'Tuyeres and cooling', definitions: COOLING_PLANS },
  { title: 'Hearth and cast house', definitions: [...HEARTH_PLANS, ...CAST_HOUSE_PLANS] },
  { title: 'Stack and top', definitions: STACK_PLANS },
  { title: 'Charging', definitions: CHARGING_PLANS },
  { title: 'Fuel and burden', definitions: FUEL_PLANS },
  { title: 'Gas plant and stoves', definitions: GAS_PLANS },
  { title: 'Services', definitions: UTILITY_PLANS },
  { title: 'Stops', definitions: STOP_PLANS },
];

/** The situations that can kill within minutes. A search offers them whatever it finds. */
export const URGENT_PLAN_IDS: readonly ActionPlanId[] = [
  'emergency-blast-off',
  'gas-leak',
  'hearth-breakout',
  'tuyere-burn-through',
  'cooling-water-failure',
  'power-failure',
];

function createPlan({ steps, ...definition }: ActionPlanDefinition): ActionPlan {
  return {
    ...definition,
    origin: 'builtIn',
    steps: steps.map((step) => (typeof step === 'string' ? { text: step, correctionKind: null } : step)),
  };
}

/** The built-in plans. `readActionPlans` returns them with the plant's edits and its own plans. */
export const ACTION_PLANS: readonly ActionPlan[] = DEFINITION_GROUPS.flatMap(({ definitions }) =>
  definitions.map(createPlan),
);

export function findActionPlan(id: string, plans = ACTION_PLANS): ActionPlan | null {
  return plans.find((plan) => plan.id === id) ?? null;
}

/** Returns the correction kind of the built-in step with `stepText`. Format 1 stored steps as text only. */
export function findCorrectionKind(planId: string, stepText: string): CorrectionKind | null {
  return findActionPlan(planId)?.steps.find(({ text }) => text === stepText)?.correctionKind ?? null;
}

/** Returns `plans` under their headings, with the plant's own first. */
export function groupActionPlans(plans: readonly ActionPlan[]): ActionPlanGroup[] {
  return [
    { title: 'Your plant’s plans', plans: plans.filter(({ origin }) => origin === 'plant') },
    ...DEFINITION_GROUPS.map(({ title, definitions }) => ({
      title,
      plans: definitions.flatMap(({ id }) => findActionPlan(id, plans) ?? []),
    })),
  ].filter((group) => group.plans.length > 0);
}

/** Returns the searchable text of `plan`. Its steps and hazard are left out, because they name other situations. */
function describePlanForSearch({ title, keywords, signs }: ActionPlan): SearchDocument {
  return { title, keywords, text: signs.join('. ') };
}

const indexByPlans = new WeakMap<readonly ActionPlan[], SearchIndex<ActionPlan>>();

/** Returns the plans that match `query`, best first. The first search of a `plans` array builds its index. */
export function searchActionPlans(query: string, plans = ACTION_PLANS): ActionPlan[] {
  const index = indexByPlans.get(plans) ?? createSearchIndex(plans, describePlanForSearch, PLAN_SYNONYMS);
  indexByPlans.set(plans, index);
  return index.search(query);
}
