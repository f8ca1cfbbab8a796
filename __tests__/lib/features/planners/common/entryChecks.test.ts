import {
  createOverride,
  evaluateBlowDown,
  evaluateBlowIn,
  matchFinding,
} from '@/__tests__/fixtures/planExamples';
import { BLOW_DOWN_PURPOSES } from '@/lib/engine/planners/blow-down/blowDownInputs';
import { BLOW_IN_PURPOSES } from '@/lib/engine/planners/blow-in/blowInInputs';
import { listBlowDownInputKeys } from '@/lib/features/planners/blow-down/blowDownDefaults';
import { BLOW_DOWN_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import { BLOW_IN_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import { listBlowInInputKeys } from '@/lib/features/planners/blow-in/evaluateBlowInPlan';

const listTones = (evaluation) =>
  Object.values(evaluation.findings)
    .flat()
    .map(({ tone }) => tone);
const FULL_BLAST = {
  upperStackBlastPct: 100,
  lowerStackBlastPct: 100,
  bellyBlastPct: 100,
  boshBlastPct: 100,
};

it.each([
  ['amber', 'timeline', 'Bosh blast is 100', { inputs: FULL_BLAST }],
  ['red', 'timeline', 'Vent gas from is 60', { inputs: { ventDepthM: 60 } }],
  ['amber', 'timeline', 'Blast oxygen is 35', { inputs: { oxygenPct: 35 } }],
  ['red', 'timeline', 'H₂ warning is 12', { inputs: { hydrogenWarningPct: 12 } }],
  ['red', 'timeline', 'Bosh gas is 300', { inputs: { boshExitTempC: 300 } }],
  ['red', 'tapping', 'Salamander is 0', { overrides: [createOverride('salamanderT', null, 0)] }],
])('returns %s on the blow-down step %s for "%s"', (tone, stepId, text, example) => {
  expect(evaluateBlowDown(example).findings[stepId]).toContainEqual(matchFinding(tone, text));
});

it.each([
  ['amber', 'inputs', 'Blast oxygen is 35', { inputs: { oxygenPct: 35 } }],
  ['amber', 'inputs', 'Highest blast is 500', { inputs: { maxBlastNm3min: 500 } }],
  ['red', 'inputs', 'below the initial blast', { inputs: { maxBlastNm3min: 500, initialBlastNm3min: 1000 } }],
  ['red', 'prediction', 'Output is 15,000', { overrides: [createOverride('dailyOutputT', 3, 15_000)] }],
  ['red', 'tapping', 'Iron tapped is 800', { overrides: [createOverride('castIronT', 1, 800)] }],
  ['red', 'tapping', 'dry pit', { inputs: { pitCastCount: 0 } }],
])('returns %s on the blow-in step %s for "%s"', (tone, stepId, text, example) => {
  expect(evaluateBlowIn(example).findings[stepId]).toContainEqual(matchFinding(tone, text));
});

it('limits every hour of a blow-in to its highest blast', () => {
  const { result } = evaluateBlowIn({ inputs: { maxBlastNm3min: 500 } });

  expect(Math.max(...result.hours.map((hour) => hour.blastNm3min.value))).toBe(500);
});

describe.each([
  ['blow-in', evaluateBlowIn, BLOW_IN_PURPOSES, BLOW_IN_INPUTS, (plan) => listBlowInInputKeys(plan.purpose)],
  ['blow-down', evaluateBlowDown, BLOW_DOWN_PURPOSES, BLOW_DOWN_INPUTS, listBlowDownInputKeys],
])('a %s', (_name, evaluatePlan, purposes, definitions, listKeys) => {
  // The whole range of these inputs is usual: they state a fact, or the length of a list.
  const UNBOUNDED_KEYS = ['stopDays', 'stopHours', 'castCount'];

  it.each(purposes)('for %s has a finding at one end of the range of every input', (purpose) => {
    const hasFinding = (key, value) =>
      listTones(evaluatePlan({ purpose, inputs: { [key]: value } })).length > 0;

    const uncheckedKeys = listKeys(evaluatePlan({ purpose }).plan).filter(
      (key) =>
        !UNBOUNDED_KEYS.includes(key) &&
        !hasFinding(key, definitions[key].min) &&
        !hasFinding(key, definitions[key].max),
    );

    expect(uncheckedKeys).toEqual([]);
  });

  it.each(purposes)('for %s has no finding when every default is typed in', (purpose) => {
    const { defaults } = evaluatePlan({ purpose });

    expect(listTones(evaluatePlan({ purpose, inputs: defaults }))).toEqual([]);
  });
});

it('resets a layer to the value that it offers', () => {
  const findLayer = ({ result }) => result.filling.layers.find(({ id }) => id === 'stack2');

  const overridden = findLayer(evaluateBlowIn({ overrides: [createOverride('layerCokeT', 'stack2', 150)] }));

  expect(overridden.coke.calculatedValue).toBeCloseTo(findLayer(evaluateBlowIn()).cokeT, 6);
});
