import {
  ACTION_PLANS,
  findActionPlan,
  groupActionPlans,
} from '@/lib/features/operations/action-plans/actionPlans';
import { MAX_ITEM_LENGTH } from '@/lib/features/operations/action-plans/planEdits';
import { describePlan } from '@/lib/features/operations/action-plans/planLabels';
import { listFollowedPlans } from '@/lib/features/operations/action-plans/planLinks';

const STEP_TEXTS = ACTION_PLANS.flatMap(({ steps }) => steps.map(({ text }) => text));

function joinPlanText(id) {
  const { steps, prohibitions } = findActionPlan(id);
  return [...steps.map(({ text }) => text), ...prohibitions].join(' ');
}

it('has 44 distinct plans', () => {
  expect(new Set(ACTION_PLANS.map(({ id }) => id)).size).toBe(44);
});

it('lists every plan in one group', () => {
  expect(groupActionPlans(ACTION_PLANS).flatMap(({ plans }) => plans)).toEqual(ACTION_PLANS);
});

it.each([
  ['cooling-water-failure', ['tuyere-water-leak', 'chilled-hearth']],
  ['tuyere-water-leak', ['cooling-water-failure', 'chilled-hearth']],
  ['chilled-hearth', ['cooling-water-failure', 'tuyere-water-leak']],
])('links %s to %j', (id, expectedIds) => {
  expect(findActionPlan(id).linkedPlanIds).toEqual(expect.arrayContaining(expectedIds));
});

it('resolves every plan that a step names', () => {
  const namingTexts = STEP_TEXTS.filter((text) => /\bfollow [A-Z]/.test(text));

  expect(namingTexts.filter((text) => listFollowedPlans(text, ACTION_PLANS).length === 0)).toEqual([]);
});

it('does not link a title that only begins a word of the step', () => {
  expect(listFollowedPlans('Follow slippery floor rules.', ACTION_PLANS)).toEqual([]);
});

it('limits every step to the editor’s length limit', () => {
  expect(STEP_TEXTS.filter((text) => text.length >= MAX_ITEM_LENGTH)).toEqual([]);
});

it('begins every prohibition with "Never"', () => {
  const prohibitions = ACTION_PLANS.flatMap((plan) => plan.prohibitions);

  expect(prohibitions.filter((text) => !text.startsWith('Never '))).toEqual([]);
});

it('labels every plan as model-written', () => {
  expect(ACTION_PLANS.filter((plan) => !describePlan(plan).startsWith('Model-written'))).toEqual([]);
});

it('explains the deadlines of a plan that has them', () => {
  expect(describePlan(findActionPlan('oxygen-loss'))).toMatch(/never a reason to wait/);
});

it.each([
  ['cooling-furnace', 'coldFurnace'],
  ['hot-furnace', 'hotFurnace'],
  ['poor-coke', 'wetMaterial'],
  ['coal-injection-loss', 'injectionLoss'],
  ['oxygen-loss', 'oxygenLoss'],
  ['planned-stop', 'shortStop'],
])('marks a step of %s with the correction %s', (id, expectedKind) => {
  expect(findActionPlan(id).steps.map(({ correctionKind }) => correctionKind)).toContain(expectedKind);
});

it('links every order for extra coke to a correction or a percentage', () => {
  const cokeSteps = ACTION_PLANS.flatMap(({ steps }) => steps).filter(({ text }) =>
    /charg(e|ing) .*extra coke(?! is passing)/i.test(text),
  );

  expect(cokeSteps.filter(({ text, correctionKind }) => !correctionKind && !text.includes('%'))).toEqual([]);
});

describe.each([
  ['emergency-blast-off', /Cast only if the cast house is safe/],
  ['emergency-blast-off', /shut the water to any tuyere or cooler that is known to leak/],
  ['power-failure', /only if the gun is proved/],
  ['tuyere-water-leak', /water cannot reach the runners or ladles/],
  ['tuyere-burn-through', /Never let cooling or hose water reach a runner or ladle/],
  ['cooling-water-failure', /leave their outlets open/i],
  ['stave-leak', /only where water cannot reach cracks/],
  ['hearth-breakout', /only from a safe position.*Never enter the levels below/],
  ['hearth-hot-spot', /with the blast off.*evacuate/],
  ['taphole-will-not-open', /confirm a working gun, and dry ladles or pits/i],
  ['taphole-will-not-close', /before the last ladle fills/],
  ['chilled-hearth', /only with the blast off and no water left inside/i],
  ['channelling', /clear the furnace top/i],
  ['scaffold', /keep people off.*Never use explosives/i],
  ['high-top-temperature', /evacuate the furnace top.*stop oxygen.*350 °C/i],
])('the safety revision of %s, %s', (id, expectedPattern) => {
  it('is in the plan', () => {
    expect(joinPlanText(id)).toMatch(expectedPattern);
  });

  it('is in the note for older copies of that plan', () => {
    expect(findActionPlan(id).revisionNote).toMatch(expectedPattern);
  });
});

it.each([
  ['taphole-will-not-open', /^Confirm a working gun/],
  ['high-top-temperature', /^Evacuate the furnace top/],
  ['scaffold', /^Keep people off/],
  ['channelling', /^Clear the furnace top/],
  ['power-failure', /^Clear the tuyere platform/],
])('begins %s with its protective step', (id, expectedPattern) => {
  expect(joinPlanText(id)).toMatch(expectedPattern);
});

it('does not order a cast without ladles in the stop that a ladle shortage leads to', () => {
  expect(joinPlanText('planned-stop')).toMatch(/Cast dry, if the gun works and dry ladles or pits/);
});
