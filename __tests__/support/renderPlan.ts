import { createPlanFurnace, createTestPlan } from '@/__tests__/fixtures/planExamples';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { saveRecord } from '@/lib/storage/records';
import { PLANS_TABLE } from '@/lib/storage/tables/planners/plans';
import { pressButton, renderApp } from './renderApp';
import { seedPremium } from './seedPremium';

/** Stores a furnace with one plan, and renders the plan's wizard or the route at `url`. */
export function renderPlan(kind, { url, isPremium = true, furnace: furnaceFields, ...planFields } = {}) {
  const furnace = createPlanFurnace(furnaceFields);
  const plan = createTestPlan(furnace, kind, planFields);
  return renderApp(url ?? `/plans/${plan.id}`, {
    async seed(connection) {
      await addFurnace(connection, furnace);
      await saveRecord(connection, PLANS_TABLE, plan);
      if (isPremium) await seedPremium(connection);
    },
  });
}

export async function chooseStep(title) {
  await pressButton(/choose a step/);
  await pressButton(new RegExp(`^\\d?${title}`));
}
