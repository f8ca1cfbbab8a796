import fc from 'fast-check';
import {
  createOverride,
  evaluateBlowDown,
  evaluateBlowIn,
  matchFinding,
} from '@/__tests__/fixtures/planExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { BLOW_DOWN_PURPOSES } from '@/lib/engine/planners/blow-down/blowDownInputs';
import { BLOW_IN_PURPOSES } from '@/lib/engine/planners/blow-in/blowInInputs';
import { BLOW_DOWN_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import { BLOW_IN_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import { validateInputValue } from '@/lib/inputs/validateInput';
import { matrixSettingsSchema } from '@/lib/storage/tables/furnace/chargingMatrices';

const furnaceArbitrary = fc.record({
  innerVolumeM3: fc.integer({ min: 250, max: 6000 }),
  topType: fc.constantFrom('bellless', 'bell'),
});
const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 50 };

describe.each([
  ['blow-in', evaluateBlowIn, BLOW_IN_PURPOSES, BLOW_IN_INPUTS],
  ['blow-down', evaluateBlowDown, BLOW_DOWN_PURPOSES, BLOW_DOWN_INPUTS],
])('a %s on defaults', (_name, evaluatePlan, purposes, definitions) => {
  const exampleArbitrary = fc.record({ furnace: furnaceArbitrary, purpose: fc.constantFrom(...purposes) });

  it('has no finding', () => {
    fc.assert(
      fc.property(exampleArbitrary, (example) => {
        expect(Object.values(evaluatePlan(example).findings).flat()).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('has every default inside its range', () => {
    fc.assert(
      fc.property(exampleArbitrary, (example) => {
        const defaults = Object.entries(evaluatePlan(example).defaults);

        expect(defaults.filter(([key, value]) => !validateInputValue(definitions[key], value).isOk)).toEqual(
          [],
        );
      }),
      OPTIONS,
    );
  });
});

it.each([
  ['coke blank is larger than the furnace', { overrides: [createOverride('layerCokeT', 'cokeBlank', 5000)] }],
  ['more than the furnace holds', { overrides: [createOverride('layerCokeT', 'stack2', 5000)] }],
  ['initial blast is zero', { inputs: { initialBlastNm3min: 0 } }],
  ['blast is too low', { inputs: { initialBlastNm3min: 1, blastRiseNm3min: 0 } }],
  ['Every tuyere is plugged', { inputs: { pluggedTuyereCount: 50 } }],
  ['more open tuyeres', { overrides: [createOverride('openTuyereCount', 3, 50)] }],
  ['Cast 2 is not later', { overrides: [createOverride('castTimeH', 2, 1)] }],
])('rejects a blow-in with the message "%s"', (expectedText, example) => {
  expect(evaluateBlowIn(example).failure.text).toContain(expectedText);
});

it.each([
  ['below the tuyeres', { overrides: [createOverride('targetDepthM', null, 40)] }],
  ['below the tuyeres', { purpose: 'stack', inputs: { damageDepthM: 40 } }],
  ['nothing to blow down', { overrides: [createOverride('targetDepthM', null, 0.5)] }],
  ['blast is zero or too low', { inputs: { bellyBlastPct: 0 } }],
  ['Cast 3 must open between', { overrides: [createOverride('castOpenH', 3, 0.5)] }],
  ['Cast 1 must open between', { overrides: [createOverride('castOpenH', 1, 60)] }],
  ['coke cover is larger', { inputs: { coverCokeT: 5000 } }],
])('rejects a blow-down with the message "%s"', (expectedText, example) => {
  expect(evaluateBlowDown(example).failure.text).toContain(expectedText);
});

it.each([
  ['inputs', 'more than 1 % O₂', { inputs: { gasOxygenLimitPct: 1.5 } }],
  ['filling', 'Target unreachable', { furnace: { materials: { quartzite: { isInStock: false } } } }],
  ['filling', 'High alumina', { inputs: { al2o3CeilingPct: 25 } }],
  ['filling', 'too little coke', { inputs: { blankVolumePct: 1, fluxedBlankVolumePct: 1 } }],
  [
    'filling',
    'too heavy for a stop',
    { purpose: 'longStop', overrides: [createOverride('layerOreRatio', 'stack1', 4.3)] },
  ],
  [
    'matrix',
    'no turns',
    {
      matrix: matrixSettingsSchema.parse({ batches: [{ material: 'coke', rings: [] }, { material: 'ore' }] }),
    },
  ],
  ['timeline', 'above the furnace’s rated', { overrides: [createOverride('blastNm3min', 3, 9000)] }],
  ['tapping', 'Slag rises', { overrides: [createOverride('castTimeH', 1, 26)] }],
])('invalidates the blow-in step %s with "%s"', (stepId, expectedText, example) => {
  expect(evaluateBlowIn(example).findings[stepId]).toContainEqual(matchFinding('red', expectedText));
});

it.each([
  ['burden', 'hearth may chill', { overrides: [createOverride('cokeKgPerThm', null, 400)] }],
  ['timeline', 'its limit is 400', { inputs: { topTargetC: 420 } }],
  ['timeline', 'water reaches the bed', { overrides: [createOverride('sprayTph', 8, 200)] }],
  ['timeline', 'Provide twice that', { overrides: [createOverride('sprayCapacityTph', null, 30)] }],
  [
    'timeline',
    'spray with the blast off',
    { overrides: [createOverride('blastNm3min', 5, 0), createOverride('sprayTph', 5, 10)] },
  ],
  ['tapping', 'Slag rises', { purpose: 'tuyere', inputs: { castIntervalH: 6 } }],
  ['tapping', 'Slag rises', { purpose: 'tuyere', inputs: { ironFlowTPerMin: 1, castIntervalH: 2 } }],
  [
    'tapping',
    'not dry at blast off',
    { purpose: 'tuyere', overrides: [createOverride('castOpenH', 3, -0.1)] },
  ],
])('invalidates the blow-down step %s with "%s"', (stepId, expectedText, example) => {
  expect(evaluateBlowDown(example).findings[stepId]).toContainEqual(matchFinding('red', expectedText));
});

it.each([
  ['Hour 0: Blast above 800', 'new', createOverride('blastTempC', 0, 1100)],
  ['Hour 3: The blast may be too cold', 'new', createOverride('blastTempC', 3, 400)],
  ['plug at least half', 'banked', createOverride('openTuyereCount', 0, 24)],
  ['Hour 10: Tuyeres would open faster', 'banked', createOverride('openTuyereCount', 10, 24)],
])('warns of an overridden blow-in hour with "%s"', (expectedText, purpose, override) => {
  expect(evaluateBlowIn({ purpose, overrides: [override] }).findings.timeline).toContainEqual(
    matchFinding('amber', expectedText),
  );
});

it('lists the dry salamander pits before the blast comes off', () => {
  const { checklist } = evaluateBlowDown();
  const findItemIndex = (prefix) => checklist.findIndex(({ text }) => text.startsWith(prefix));

  expect(checklist.slice(0, findItemIndex('Sprays shut'))).toContain(
    checklist[findItemIndex('Salamander runner')],
  );
});

it('allows a bell top a higher top temperature', () => {
  expect(
    evaluateBlowDown({ furnace: { topType: 'bell' }, inputs: { topTargetC: 420 } }).findings.timeline,
  ).toEqual([]);
});

it.each([
  ['tuyere', 4, 'amber', 'starts too late'],
  ['tuyere', 1, 'red', 'starts too late'],
  ['reline', 1, 'red', 'starts too late'],
  ['longStop', 20, 'amber', 'burns before blast off'],
])('finds that a %s plan with an entered lead time of %d h is %s', (purpose, leadTimeH, tone, text) => {
  const { findings } = evaluateBlowDown({
    purpose,
    overrides: [createOverride('leadTimeH', null, leadTimeH)],
  });

  expect(findings.burden).toContainEqual(matchFinding(tone, text));
});

it('is red when the entered first cast after a restart lets the slag reach the tuyeres', () => {
  const { findings } = evaluateBlowDown({
    purpose: 'tuyere',
    overrides: [createOverride('restartCastH', null, 6)],
  });

  expect(findings.timeline).toContainEqual(matchFinding('red', 'first cast after the restart'));
});
