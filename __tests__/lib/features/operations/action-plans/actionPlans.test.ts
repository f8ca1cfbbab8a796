import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import {
  ACTION_PLANS,
  findActionPlan,
  searchActionPlans,
} from '@/lib/features/operations/action-plans/actionPlans';
import { listIncidentFigures } from '@/lib/features/operations/action-plans/buildActionPlanReport';
import { setIncidentStep } from '@/lib/features/operations/action-plans/incidents';
import { resolvePlanSteps } from '@/lib/features/operations/action-plans/planSteps';
import { listOpenIncidents } from '@/lib/storage/tables/operations/incidents';

const plan = findActionPlan('hanging');
const target = { plan, furnaceId: null, steps: plan.steps };

it('has 44 distinct plans', () => {
  expect(new Set(ACTION_PLANS.map(({ id }) => id)).size).toBe(44);
});

it.each([
  ['cooling-water-failure', ['tuyere-water-leak', 'chilled-hearth']],
  ['tuyere-water-leak', ['cooling-water-failure', 'chilled-hearth']],
  ['chilled-hearth', ['cooling-water-failure', 'tuyere-water-leak']],
])('links %s to %j', (id, expectedIds) => {
  expect(findActionPlan(id).linkedPlanIds).toEqual(expect.arrayContaining(expectedIds));
});

it.each([
  ['h2 rising', ['tuyere-water-leak', 'stave-leak']],
  ['Headache', ['gas-leak']],
  ['rods stop', ['hanging']],
])('finds the symptom "%s"', (query, expectedIds) => {
  expect(searchActionPlans(query).flatMap((group) => group.plans.map(({ id }) => id))).toEqual(expectedIds);
});

it('falls back to the original steps when every edited step is blank', () => {
  expect(resolvePlanSteps(plan, { id: plan.id, steps: [{ id: '0', text: ' ' }] })).toBe(plan.steps);
});

it('keeps an incident when its only check is removed', async () => {
  const { connection } = await createTestDatabase();
  await setIncidentStep(connection, target, 0, true);

  await setIncidentStep(connection, target, 0, false);

  expect((await listOpenIncidents(connection)).records).toHaveLength(1);
});

it('keeps the steps that an open incident started with after the plan is edited', async () => {
  const { connection } = await createTestDatabase();
  await setIncidentStep(connection, target, 0, true);

  await setIncidentStep(connection, { ...target, steps: ['First', 'Second'] }, 1, true);

  expect((await listOpenIncidents(connection)).records[0].stepTexts).toEqual(plan.steps);
});

it('gives the duration of an incident as the difference of its displayed times', () => {
  const incident = { startedAt: '2027-03-10T14:02:50.000Z', closedAt: '2027-03-10T14:30:10.000Z' };

  expect(listIncidentFigures(incident)[1].note).toMatch(/^After 28\smin$/);
});

it.each([
  ['emergency-blast-off', /Cast only if the cast house is safe/],
  ['taphole-will-not-open', /^Confirm a working gun, and dry ladles or pits/],
  ['tuyere-burn-through', /Never let cooling or hose water reach a runner or ladle/],
  ['high-top-temperature', /^Evacuate the furnace top.*Stop oxygen.*350 °C/],
  ['scaffold', /^Keep people off.*Never use explosives/],
  ['taphole-will-not-close', /before the last ladle fills/],
  ['hearth-breakout', /only from a safe position.*Never enter the levels below/],
])('includes the safety correction of %s', (id, expectedPattern) => {
  const { steps, prohibitions } = findActionPlan(id);

  expect([...steps, ...prohibitions].join(' ')).toMatch(expectedPattern);
});
