import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { convertEnteredCost } from '@/lib/features/projects/pricing/pricing';
import {
  createRepairPlan,
  duplicateRepairPlan,
  getFurnaceCapacity,
  linkFurnace,
  setOutageStart,
} from '@/lib/features/projects/repairs/editRepairPlan';
import { evaluateRepairPlan } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { createLinkedPlan } from '@/lib/features/projects/repairs/planLinks';
import { patchTaskEdit } from '@/lib/features/projects/schedule/editTasks';
import { formatIsoDate, getScheduleDate } from '@/lib/features/projects/schedule/scheduleDates';
import { createProject, replaceOverrides } from '@/lib/features/projects/studies/editProject';

const REPAIR = createRepairPlan({
  name: 'Staves',
  unit: 'blastFurnace',
  scope: 'repair',
  startDate: '2027-01-01',
});
const STARTED = { ...REPAIR, tasks: patchTaskEdit([], 'survey', { progressPct: 100 }) };

function getOutageStart(plan) {
  return formatIsoDate(
    getScheduleDate(plan.startDate, evaluateRepairPlan(plan).schedule.value.outage.startDay),
  );
}

describe('the linked plans of a 30-day repair', () => {
  it('blow down for 30 days and tap the salamander', () => {
    const plan = createLinkedPlan('furnace', REPAIR, 'blowDown');

    expect([plan.inputs.outageDays, selectStrategy(plan).shouldTapSalamander]).toEqual([30, true]);
  });

  it('blow in from a new filling', () => {
    expect(createLinkedPlan('furnace', REPAIR, 'blowIn').purpose).toBe('new');
  });
});

it('uses the capacity of a furnace that is linked later', () => {
  const furnace = createFurnace({ ratedOutputTpd: 4500 });

  expect(linkFurnace(REPAIR, furnace, null).capacityMtpa).toBe(getFurnaceCapacity(furnace));
});

it('retains a typed capacity when a furnace is linked', () => {
  expect(linkFurnace({ ...REPAIR, capacityMtpa: 3 }, createFurnace(), null).capacityMtpa).toBe(3);
});

it('keeps finished tasks in place when the outage moves', () => {
  const plan = setOutageStart(STARTED, new Date(2028, 0, 10)).value;

  expect([plan.startDate, getOutageStart(plan)]).toEqual(['2027-01-01', '2028-01-10']);
});

it('rejects an outage start before the end of started preparation', () => {
  expect(setOutageStart(STARTED, new Date(2027, 1, 1)).error).toMatch(/Preparation has started/);
});

it('retains an entered outage start when a task is shortened', () => {
  const plan = setOutageStart(REPAIR, new Date(2028, 0, 10)).value;

  expect(getOutageStart({ ...plan, tasks: patchTaskEdit([], 'supply', { durationDays: 60 }) })).toBe(
    '2028-01-10',
  );
});

it('duplicates a plan without its progress', () => {
  expect(evaluateRepairPlan(duplicateRepairPlan(STARTED)).schedule.value.progressPct).toBe(0);
});

it('rounds a converted cost to four digits', () => {
  expect(
    convertEnteredCost(4600, { currency: 'INR', exchangeRate: 85 }, { currency: 'USD', exchangeRate: 1 }),
  ).toBe(541.2);
});

it('resets the typed task durations of a study with its other overrides', () => {
  const project = {
    ...createProject('Study', 3),
    schedule: patchTaskEdit([], 'engineering', { durationDays: 9 }),
  };

  expect(replaceOverrides(project, null).schedule[0].durationDays).toBeNull();
});
