import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { findActionPlan, searchActionPlans } from '@/lib/features/operations/action-plans/actionPlans';
import {
  createPlanEdit,
  createPlantPlan,
  restorePlanItems,
  selectPlanEdit,
  swapItems,
  updatePlanItems,
} from '@/lib/features/operations/action-plans/planEdits';
import { readActionPlans, resolvePlan } from '@/lib/features/operations/action-plans/resolvePlans';
import { listRecords, saveRecord } from '@/lib/storage/records';
import { ACTION_PLAN_EDITS_TABLE } from '@/lib/storage/tables/operations/actionPlanEdits';

const original = findActionPlan('cooling-furnace');
const cokeStep = original.steps[3];

const editList = (listKey, update) => updatePlanItems(createPlanEdit(original.id), listKey, update);
const replaceList = (listKey, text) => editList(listKey, () => [{ id: 'new', text }]);
const listCorrectionKinds = (edit) => resolvePlan(edit).steps.map(({ correctionKind }) => correctionKind);
const parseFormat1Edit = (texts) =>
  ACTION_PLAN_EDITS_TABLE.schema.parse({
    id: original.id,
    steps: texts.map((text, index) => ({ id: String(index), text })),
  });

async function readPlansWith(edit) {
  const { connection } = await createTestDatabase();
  await saveRecord(connection, ACTION_PLAN_EDITS_TABLE, edit);
  return (await readActionPlans(connection)).records;
}

it.each(['steps', 'signs', 'prohibitions'])(
  'returns the original %s when every edited one is blank',
  (listKey) => {
    expect(resolvePlan(replaceList(listKey, ' '))[listKey]).toEqual(original[listKey]);
  },
);

it('stores no copy of the steps when only the signs are edited', () => {
  expect(replaceList('signs', 'Dark slag').steps).toBeNull();
});

it('marks a plan with another Never list as edited', () => {
  expect(resolvePlan(replaceList('prohibitions', 'Never guess.')).origin).toBe('edited');
});

it('does not mark a plan as edited for an added blank step', () => {
  expect(resolvePlan(editList('steps', (items) => [...items, { id: 'new', text: '' }])).origin).toBe(
    'builtIn',
  );
});

describe('the correction kind of a step', () => {
  it('survives the deletion of other steps', () => {
    expect(listCorrectionKinds(editList('steps', (items) => items.slice(3)))).toEqual(['coldFurnace', null]);
  });

  it('moves with the step', () => {
    const edit = editList('steps', (items) => swapItems(items, 3));

    expect(listCorrectionKinds(edit)).toEqual([null, null, null, null, 'coldFurnace']);
  });

  it('survives a change of its text and storage', async () => {
    const plans = await readPlansWith(editList('steps', (items) => [{ ...items[3], text: 'Add coke.' }]));

    expect(findActionPlan(original.id, plans).steps).toEqual([
      { text: 'Add coke.', correctionKind: 'coldFurnace' },
    ]);
  });

  it('is absent once the plant removes it', () => {
    expect(
      listCorrectionKinds(editList('steps', (items) => [{ ...items[3], correctionKind: null }])),
    ).toEqual([null]);
  });

  it('is found by text in an edit of format 1', () => {
    expect(listCorrectionKinds(parseFormat1Edit(['Our step', cokeStep.text]))).toEqual([null, 'coldFurnace']);
  });
});

it('preserves a revision pending when only the signs are restored', () => {
  expect(resolvePlan(restorePlanItems(parseFormat1Edit(['Our step']), 'signs')).isRevisionPending).toBe(true);
});

it('clears a pending revision when the steps are restored', () => {
  expect(resolvePlan(restorePlanItems(parseFormat1Edit(['Our step']), 'steps')).isRevisionPending).toBe(
    false,
  );
});

it('deletes the record when its last edited list is restored', async () => {
  const { connection } = await createTestDatabase();
  const edit = replaceList('signs', 'Dark slag');
  await saveRecord(connection, ACTION_PLAN_EDITS_TABLE, edit);

  await selectPlanEdit(original.id).saveValue(connection, restorePlanItems(edit, 'signs'), edit);

  expect(await listRecords(connection, ACTION_PLAN_EDITS_TABLE)).toEqual([]);
});

it('finds a plan by a sign that the plant wrote', async () => {
  const plans = await readPlansWith(replaceList('signs', 'Sparkless iron'));

  expect(searchActionPlans('sparkless', plans).map(({ id }) => id)).toEqual([original.id]);
});

it('lists the plant’s own plan before the built-in ones', async () => {
  const plans = await readPlansWith(createPlantPlan('Earthquake'));

  expect([plans[0].title, plans.length]).toEqual(['Earthquake', 45]);
});
