import fc from 'fast-check';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { listBurdenAdvice } from '@/lib/features/furnace/burden/burdenAdvice';
import { BURDEN_INPUTS, SLAG_OVERRIDE_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { proposeFlux } from '@/lib/features/furnace/flux/proposeFlux';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';

function createBurden({ sinter = {}, inputs = {}, overrides = {}, bands = {}, innerVolumeM3 = 2200 } = {}) {
  const { furnace, burden, materials } = createStartingBurden(createFurnace({ innerVolumeM3 }));
  return {
    furnace,
    burden: {
      ...burden,
      inputs: { ...burden.inputs, ...inputs },
      overrides: { ...burden.overrides, ...overrides },
      bands: { ...burden.bands, ...bands },
    },
    materials: [{ ...materials[0], ...sinter }, ...materials.slice(1)],
  };
}

it('reproduces Example A from empty inputs', () => {
  expect(evaluateBurden(createBurden()).value.result.slagKgPerThm).toBeCloseTo(342.7, 1);
});

it.each([100, 650, 4000, 7000])('returns no advice for the starting burden at %d m³', (innerVolumeM3) => {
  expect(listBurdenAdvice(evaluateBurden(createBurden({ innerVolumeM3 })).value)).toEqual([]);
});

it('treats an entered 0 as 0 and not as empty', () => {
  expect(evaluateBurden(createBurden({ inputs: { coalKgPerThm: 0 } })).value.inputs.coalKgPerThm).toBe(0);
});

it('rejects an analysis above 100 %', () => {
  expect(evaluateBurden(createBurden({ sinter: { fe: 85 } })).error).toMatch(/Sinter: .* 105\.40/);
});

it('ignores the analysis of a material that is out of the charge', () => {
  expect(evaluateBurden(createBurden({ sinter: { fe: 85, isCharged: false } })).isOk).toBe(true);
});

it('warns when the total with Fe as FeO exceeds 101.5 %', () => {
  expect(evaluateBurden(createBurden({ sinter: { fe: 65 } })).value.analysisWarnings).toHaveLength(1);
});

it('classifies against the bands of the furnace', () => {
  expect(
    evaluateBurden(createBurden({ overrides: { al2o3: 19 }, bands: { al2o3GreenMax: 19.5 } })).value.status,
  ).toBe('green');
});

it('warns of a lower band limit above the upper one', () => {
  expect(evaluateBurden(createBurden({ bands: { b2Min: 1.3 } })).value.analysisWarnings[0].text).toMatch(
    /B2 green from/,
  );
});

it.each([
  ['evaluateBurden', evaluateBurden],
  ['proposeFlux', proposeFlux],
])('%s returns finite numbers across the input ranges', (_, calculateResult) => {
  const editsArbitrary = fc.record({
    sinter: createInputsArbitrary(MATERIAL_INPUTS),
    inputs: createInputsArbitrary(BURDEN_INPUTS),
    overrides: createInputsArbitrary(SLAG_OVERRIDE_INPUTS),
  });

  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      expect(listNonFinitePaths(calculateResult(createBurden(edits)))).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

it('returns the mass balance when the slag bands contradict each other', () => {
  const sample = createSampleFurnace();
  const burden = { ...sample.burden, bands: { ...sample.burden.bands, mgoMin: 11 } };

  expect(evaluateBurden({ ...sample, burden }).value).toMatchObject({
    status: 'amber',
    result: evaluateBurden(sample).value.result,
  });
});
