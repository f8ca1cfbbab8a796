import fc from 'fast-check';
import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { createTestRepairPlan } from '@/__tests__/support/projectBuilders';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { REPAIR_SCOPES } from '@/lib/engine/projects/repairs/estimateRepairCost';
import { FACILITY_TYPES } from '@/lib/engine/projects/studies/facilityTypes';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { PRICE_INPUTS } from '@/lib/features/projects/pricing/pricingInputs';
import { buildRepairReport } from '@/lib/features/projects/repairs/buildRepairReport';
import { buildRepairTemplate } from '@/lib/features/projects/repairs/buildRepairTemplate';
import { shiftRepairPlan } from '@/lib/features/projects/repairs/editRepairPlan';
import { evaluateRepairPlan } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { createLinkedPlan } from '@/lib/features/projects/repairs/planLinks';
import { buildRepairFigures } from '@/lib/features/projects/repairs/repairFigures';
import {
  REPAIR_CAPACITY_INPUT,
  REPAIR_ESTIMATE_INPUT,
  REPAIR_INPUTS,
} from '@/lib/features/projects/repairs/repairInputs';
import { TASK_INPUTS } from '@/lib/features/projects/schedule/taskInputs';
import { renderReportHtml } from '@/lib/reports/renderReportHtml';
import { deleteRecord, findRecord, saveRecord } from '@/lib/storage/records';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { PLANS_TABLE } from '@/lib/storage/tables/planners/plans';
import { REPAIR_PLANS_TABLE, saveRepairPlan } from '@/lib/storage/tables/projects/repairPlans';

function evaluateTestPlan(fields = {}) {
  return evaluateRepairPlan(createTestRepairPlan(fields));
}

function getSchedule(fields = {}) {
  return evaluateTestPlan(fields).schedule.value;
}

function getFigures(fields = {}) {
  const evaluation = evaluateTestPlan(fields);
  return buildRepairFigures(evaluation, evaluation.schedule.value);
}

describe.each(FACILITY_TYPES.flatMap((unit) => REPAIR_SCOPES.map((scope) => [unit, scope])))(
  'the %s %s template',
  (unit, scope) => {
    it('uses exactly the tasks before the restart as predecessors', () => {
      const tasks = buildRepairTemplate(unit, scope, 100);

      expect(new Set(tasks.flatMap((task) => task.predecessorIds))).toEqual(
        new Set(tasks.slice(0, -1).map(({ id }) => id)),
      );
    });

    it('shares the whole estimate among its tasks', () => {
      expect(getSchedule({ unit, scope, costs: 100 }).cost).toBeCloseTo(100);
    });
  },
);

it.each([
  ['blastFurnace', [30, 90, 110]],
  ['sinterPlant', [15, 70, 330]],
  ['pelletPlant', [21, 70, 330]],
  ['cokeOvens', [45, 270, 900]],
  ['stoves', [45, 270, 450]],
])('stops a %s for the reference days %j', (unit, expectedDays) => {
  expect(REPAIR_SCOPES.map((scope) => getSchedule({ unit, scope }).outageDays)).toEqual(expectedDays);
});

it('drops the output of the outage days', () => {
  expect(getSchedule().lostProductionKt).toBeCloseTo((90 * 2000) / 350);
});

it('displays USD 15 to 60 per annual tonne for a reline', () => {
  expect(getFigures().cost.note).toBe('Range 30.0–120.0');
});

it('displays an outage range of −15/+70 %', () => {
  expect(getFigures({ unit: 'cokeOvens', scope: 'rebuild' }).outage.note).toBe('Range 765–1,530');
});

it('costs a sinter revamp at 20 % of a new plant', () => {
  expect(getSchedule({ unit: 'sinterPlant', capacityMtpa: 4 }).cost).toBeCloseTo(0.2 * 45 * 4);
});

it('retains the outage when only the delivery is late', () => {
  expect(getSchedule({ tasks: [{ id: 'supply', durationDays: 500 }] }).outageDays).toBe(90);
});

it('weights progress by duration', () => {
  const remainingDays = 60 + 30 + 1 + 2 + 3 + 4 + 5 + 3 + 1;
  const tasks = [{ id: 'survey', durationDays: remainingDays, progressPct: 50 }];

  expect(getSchedule({ unit: 'castHouse', scope: 'repair', tasks }).progressPct).toBe(25);
});

it('has no outage, cost or progress when every task is deleted', () => {
  const tasks = getSchedule().tasks.map(({ id }) => ({ id, isDeleted: true }));

  expect(getSchedule({ tasks })).toMatchObject({ outage: null, outageDays: 0, cost: 0, progressPct: 0 });
});

it('moves entered task starts with the plan', () => {
  const plan = createTestRepairPlan({ tasks: [{ id: 'stop', start: '2028-06-01' }] });

  expect(shiftRepairPlan(plan, -2)).toMatchObject({
    startDate: '2026-12-30',
    tasks: [{ start: '2028-05-30' }],
  });
});

it('retains a task name as text in the report', () => {
  const evaluation = evaluateTestPlan({ tasks: [{ id: 'stop', task: '<img src=x>' }] });

  expect(
    renderReportHtml(buildRepairReport(evaluation, evaluation.schedule.value, []), new Date()),
  ).not.toContain('<img');
});

it('retains the plan and clears its links when the furnace is deleted', async () => {
  const { connection } = await createTestDatabase();
  const furnace = createFurnace({ name: 'BF 2' });
  const blowDown = createLinkedPlan(furnace.id, createTestRepairPlan(), 'blowDown');
  const plan = createTestRepairPlan({ furnaceId: furnace.id, blowDownPlanId: blowDown.id });
  await saveRecord(connection, FURNACES_TABLE, furnace);
  await saveRecord(connection, PLANS_TABLE, blowDown);
  await saveRepairPlan(connection, plan);

  await deleteRecord(connection, FURNACES_TABLE, furnace.id);

  expect(await findRecord(connection, REPAIR_PLANS_TABLE, plan.id)).toMatchObject({
    furnaceId: null,
    blowDownPlanId: null,
    capacityMtpa: 2,
  });
});

it('returns only finite numbers across the input ranges', () => {
  const fields = fc.record({
    unit: fc.constantFrom(...FACILITY_TYPES),
    scope: fc.constantFrom(...REPAIR_SCOPES),
    inputs: createInputsArbitrary(REPAIR_INPUTS),
    prices: createInputsArbitrary(PRICE_INPUTS),
    tasks: createInputsArbitrary(TASK_INPUTS).map((values) => [{ ...values, id: 'stop' }]),
  });
  const amounts = createInputsArbitrary({
    capacityMtpa: REPAIR_CAPACITY_INPUT,
    costs: REPAIR_ESTIMATE_INPUT,
  });
  fc.assert(
    fc.property(fields, amounts, (planFields, planAmounts) => {
      expect(listNonFinitePaths(evaluateTestPlan({ ...planFields, ...planAmounts }))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('lists an overridden starting estimate among the inputs of the report', () => {
  const evaluation = evaluateRepairPlan(createTestRepairPlan({ costs: 123.5 }));

  const { sections } = buildRepairReport(evaluation, evaluation.schedule.value, []);

  expect(sections.find(({ title }) => title === 'Inputs').rows).toContainEqual([
    'Starting estimate',
    '123.5',
    'million',
    'Entered',
  ]);
});
