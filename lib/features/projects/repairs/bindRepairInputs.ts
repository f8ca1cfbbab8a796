import { applyMoneyUnit } from '@/lib/features/projects/pricing/pricing';
import { bindInputs, type InputBinding } from '@/lib/inputs/inputEntries';
import type { RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
import type { RepairEvaluation } from './evaluateRepairPlan';
import { REPAIR_CAPACITY_INPUT, REPAIR_ESTIMATE_INPUT, REPAIR_INPUTS } from './repairInputs';
import { REPAIR_UNITS } from './repairUnits';

export type UpdateRepairPlan = (getNextPlan: (current: RepairPlan) => RepairPlan) => void;

export function bindRepairInputs(
  { plan, defaults, calculatedCost }: RepairEvaluation,
  updatePlan: UpdateRepairPlan,
): Record<keyof RepairEvaluation['defaults'] | 'costs', InputBinding> {
  const definitions = {
    capacityMtpa: { ...REPAIR_CAPACITY_INPUT, label: `${REPAIR_UNITS[plan.unit].product} capacity` },
    costs: applyMoneyUnit(REPAIR_ESTIMATE_INPUT, plan.currency, calculatedCost),
  };
  return {
    ...bindInputs(definitions, plan, { ...defaults, costs: calculatedCost }, (patch) =>
      updatePlan((current) => ({ ...current, ...patch })),
    ),
    ...bindInputs(REPAIR_INPUTS, plan.inputs, defaults, (patch) =>
      updatePlan((current) => ({ ...current, inputs: { ...current.inputs, ...patch } })),
    ),
  };
}
