import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { findActionPlan } from '@/lib/features/operations/action-plans/actionPlans';
import {
  buildIncidentReport,
  listIncidentFigures,
} from '@/lib/features/operations/action-plans/buildActionPlanReport';
import {
  findRevisionNote,
  restoreIncidentPlan,
  setIncidentStep,
} from '@/lib/features/operations/action-plans/incidents';
import { listOpenIncidents } from '@/lib/storage/tables/operations/incidents';

const plan = findActionPlan('scaffold');
const editedPlan = {
  ...plan,
  origin: 'edited' as const,
  signs: ['Our sign'],
  steps: ['First', 'Second'].map((text) => ({ text, correctionKind: null })),
  prohibitions: ['Never guess.'],
};

/** Applies each `[plan, stepIndex, isDone]` and returns the open incidents. */
async function setSteps(...changes) {
  const { connection } = await createTestDatabase();
  for (const [currentPlan, stepIndex, isDone] of changes)
    await setIncidentStep(connection, { plan: currentPlan, furnaceId: null }, stepIndex, isDone);
  return (await listOpenIncidents(connection)).records;
}

it('preserves an incident when its only check is removed', async () => {
  expect(await setSteps([plan, 0, true], [plan, 0, false])).toHaveLength(1);
});

it('preserves the whole text that an incident started with after the plan is edited', async () => {
  const [incident] = await setSteps([plan, 0, true], [editedPlan, 1, true]);

  expect(restoreIncidentPlan(incident, editedPlan)).toEqual(plan);
});

it('returns no revision note for an incident that started on the current steps', async () => {
  const [incident] = await setSteps([plan, 0, true]);

  expect(findRevisionNote(editedPlan, incident)).toBeNull();
});

describe('an incident of format 1', () => {
  async function createFormat1Incident() {
    const [incident] = await setSteps([plan, 0, true]);
    return { ...incident, stepTexts: incident.stepTexts.slice(1), planSnapshot: undefined };
  }

  it('preserves its steps, with their corrections', async () => {
    expect(restoreIncidentPlan(await createFormat1Incident(), plan).steps).toEqual(plan.steps.slice(1));
  });

  it('has the revision note of its plan', async () => {
    expect(findRevisionNote(plan, await createFormat1Incident())).toBe(plan.revisionNote);
  });
});

it('labels the report of an incident as model-written', async () => {
  const [incident] = await setSteps([plan, 0, true]);

  expect(JSON.stringify(buildIncidentReport(incident))).toContain('Model-written and not reviewed');
});

it('returns the duration of an incident as the difference of its displayed times', () => {
  const incident = { startedAt: '2027-03-10T14:02:50.000Z', closedAt: '2027-03-10T14:30:10.000Z' };

  expect(listIncidentFigures(incident)[1].note).toMatch(/^After 28\smin$/);
});
