import { createPlanFurnace, createTestPlan, evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import { createBaseline, isEditedSinceLightUp } from '@/lib/features/planners/blow-in/blowInBaseline';
import { evaluateBlowInPlan } from '@/lib/features/planners/blow-in/evaluateBlowInPlan';
import { resolvePlanBasis } from '@/lib/features/planners/common/planBasis';
import {
  changeChecklist,
  editPlan,
  listChecklistItems,
  openStep,
  resolvePlanState,
  setOverride,
} from '@/lib/features/planners/common/planState';
import { duplicatePlan, numberPlanName } from '@/lib/features/planners/plans/createPlan';
import { summarizePlan } from '@/lib/features/planners/plans/summarizePlan';
import { planSchema } from '@/lib/storage/tables/planners/plans';

const RED_FINDINGS = { tapping: [{ tone: 'red', text: 'Breached' }] };
const BLANK_KEY = { quantity: 'layerCokeT', target: 'cokeBlank' };
const CUSTOM_CHECKLIST = {
  customChecks: { own: { text: 'Call the laboratory', position: 0 } },
  ticks: { own: true },
};

const createBlowIn = (fields) => createTestPlan(createPlanFurnace(), 'blowIn', fields);

describe('the state', () => {
  it('is ready once the checklist is reached', () => {
    expect(resolvePlanState(openStep(createBlowIn(), 'checklist'), {})).toBe('ready');
  });

  it('is draft while a step is invalid', () => {
    expect(resolvePlanState(createBlowIn({ state: 'ready' }), RED_FINDINGS)).toBe('draft');
  });

  it('does not become done while a step is invalid', () => {
    expect(
      changeChecklist(createBlowIn(), CUSTOM_CHECKLIST, { checklist: [], findings: RED_FINDINGS }).state,
    ).not.toBe('done');
  });

  it('returns from done to ready on an override', () => {
    expect(setOverride(createBlowIn({ state: 'done' }), BLANK_KEY, 300).state).toBe('ready');
  });

  it('remains done on a change of step', () => {
    expect(openStep(createBlowIn({ state: 'done' }), 'inputs').state).toBe('done');
  });

  it('is listed as draft when a change to the furnace makes a step invalid', () => {
    const furnace = createPlanFurnace({ materials: { quartzite: { isInStock: false } } });

    expect(summarizePlan(createBlowIn({ state: 'ready' }), furnace, 0).status.label).toBe('Draft');
  });
});

describe('a change of purpose', () => {
  it('changes a default name', () => {
    expect(editPlan(createBlowIn(), { purpose: 'banked' }).name).toBe('Blow-in from banked');
  });

  it('retains the number of a default name', () => {
    const second = numberPlanName(createBlowIn(), [createBlowIn()]);

    expect(editPlan(second, { purpose: 'banked' }).name).toBe('Blow-in from banked 2');
  });

  it('sets the overrides of the old purpose aside', () => {
    expect(editPlan(setOverride(createBlowIn(), BLANK_KEY, 300), { purpose: 'longStop' }).overrides).toEqual(
      [],
    );
  });

  it('restores the overrides on a return to their purpose', () => {
    const changed = editPlan(setOverride(createBlowIn(), BLANK_KEY, 300), { purpose: 'longStop' });

    expect(editPlan(changed, { purpose: 'new' }).overrides).toEqual([{ ...BLANK_KEY, value: 300 }]);
  });

  it('retains the user’s name', () => {
    expect(editPlan(createBlowIn({ name: 'March' }), { purpose: 'banked' }).name).toBe('March');
  });

  it('retains the user’s checklist items', () => {
    expect(listChecklistItems(createBlowIn(CUSTOM_CHECKLIST), [])).toMatchObject([
      { text: 'Call the laboratory', done: true },
    ]);
  });
});

describe('a started plan', () => {
  const { furnace, plan, basis, values, result } = evaluateBlowIn();
  const baseline = createBaseline(plan, basis, values, result, '2027-03-10T06:00:00.000Z');
  const startedPlan = planSchema.parse({
    ...plan,
    baseline,
    actualBlastByHour: { 0: 900 },
    ...CUSTOM_CHECKLIST,
  });

  it('is not changed by a later edit of the furnace', () => {
    const editedFurnace = { ...furnace, furnace: { ...furnace.furnace, innerVolumeM3: 3000 } };

    const { outcome } = evaluateBlowInPlan(
      startedPlan,
      resolvePlanBasis(editedFurnace, startedPlan.baseline).value,
    );

    expect(outcome.value.firstCastH).toBe(result.firstCastH);
  });

  it('reports no edit at light-up', () => {
    expect(isEditedSinceLightUp(startedPlan.baseline, startedPlan, values)).toBe(false);
  });

  it('reports an override made after light-up', () => {
    expect(isEditedSinceLightUp(baseline, setOverride(startedPlan, BLANK_KEY, 300), values)).toBe(true);
  });

  it('is duplicated without its records and ticks', () => {
    expect(duplicatePlan(startedPlan)).toEqual(
      expect.objectContaining({
        baseline: null,
        actualBlastByHour: {},
        ticks: {},
        customChecks: CUSTOM_CHECKLIST.customChecks,
      }),
    );
  });
});
