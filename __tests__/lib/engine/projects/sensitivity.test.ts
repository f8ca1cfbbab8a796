import { listIneffectiveKeys } from '@/__tests__/support/sensitivity';
import { evaluateTestProject } from '@/__tests__/support/projectBuilders';
import { estimateRepairCost } from '@/lib/engine/projects/repairs/estimateRepairCost';
import { calculateProjectPlan } from '@/lib/engine/projects/studies/calculateProjectPlan';
import { FACILITY_TYPES } from '@/lib/engine/projects/studies/facilityTypes';

describe('a feasibility study', () => {
  const { inputs, plan } = evaluateTestProject({
    sourcing: { sinter: 'make', pellet: 'make', coke: 'make' },
  });

  it('depends on every input except the pig casting share, which only the description uses', () => {
    expect(listIneffectiveKeys(inputs, calculateProjectPlan)).toEqual(['pigCastingPct']);
  });

  it.each([
    ['capacityMtpa', 'budget', (result) => result.budget.total.value],
    ['capacityMtpa', 'power demand', (result) => result.powerDemandMw],
    ['capacityMtpa', 'water demand', (result) => result.waterM3h],
    ['priceFactor', 'budget', (result) => result.budget.total.value],
    ['siteFactor', 'land', (result) => result.landHa.value],
  ])('responds to a higher %s with a higher %s', (key, _name, getValue) => {
    const changedPlan = calculateProjectPlan({ ...inputs, [key]: 1.1 * inputs[key] });

    expect(getValue(changedPlan)).toBeGreaterThan(getValue(plan));
  });
});

describe.each(FACILITY_TYPES)('the repair cost of %s', (unit) => {
  const getCost = (scope, capacityMtpa) => estimateRepairCost(unit, scope, capacityMtpa).costMillionUsd;

  it('increases with the capacity', () => {
    expect(getCost('revamp', 3)).toBeGreaterThan(getCost('revamp', 2));
  });

  it('increases with the scope', () => {
    expect(getCost('revamp', 2)).toBeGreaterThan(getCost('repair', 2));
    expect(getCost('rebuild', 2)).toBeGreaterThan(getCost('revamp', 2));
  });
});
