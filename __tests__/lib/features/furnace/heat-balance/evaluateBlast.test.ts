import fc from 'fast-check';
import { patchMaterials } from '@/__tests__/fixtures/fuelExamples';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { classifyRangeCheck, describeRangeCheck } from '@/lib/display/rangeCheck';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { BURDEN_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { ORE_INPUTS } from '@/lib/features/furnace/burden/oreInputs';
import { listBlastAdvice } from '@/lib/features/furnace/heat-balance/blastAdvice';
import { listBlastChecks } from '@/lib/features/furnace/heat-balance/blastChecks';
import { BLAST_INPUTS } from '@/lib/features/furnace/heat-balance/blastInputs';
import { buildResponseTable } from '@/lib/features/furnace/heat-balance/buildResponseTable';
import { evaluateBlast } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import { proposeCalibration } from '@/lib/features/furnace/heat-balance/proposeCalibration';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

const sample = createSampleFurnace();
const settings = createBlastSettings(sample.furnace.id);

function evaluateInputs(inputs, furnaceBurden = sample) {
  return evaluateBlast(furnaceBurden, { ...settings, inputs: { ...settings.inputs, ...inputs } });
}

it('returns the coke rate of example C from the defaults', () => {
  expect(evaluateInputs({}).value.result.cokeKgPerThm).toBeCloseTo(383.1, 0);
});

it('scales the air per tonne to the daily output', () => {
  expect(evaluateInputs({ outputTpd: 1440 }).value.result.airNm3min).toBeCloseTo(1053, 0);
});

it.each([100, 250, 650, 2200, 4000, 6000])(
  'returns no warning for the defaults of a %d m³ furnace',
  (innerVolumeM3) => {
    const outcome = evaluateInputs({}, createStartingBurden(createFurnace({ innerVolumeM3 })));

    expect(listBlastChecks(outcome.value.checks).map((check) => classifyRangeCheck(check).status)).toEqual(
      Array(4).fill('green'),
    );
  },
);

it('doubles the velocity when half the tuyeres are plugged', () => {
  const [allOpen, halfOpen] = [28, 14].map(
    (openTuyereCount) => evaluateInputs({ openTuyereCount }).value.result.tuyereVelocityMPerS,
  );

  expect(halfOpen).toBeCloseTo(2 * allOpen, 6);
});

it('rejects more open tuyeres than the furnace has', () => {
  expect(evaluateInputs({ openTuyereCount: 29 }).error).toMatch(/cannot exceed the 28 tuyeres/);
});

it('is red when the flame is far too cold', () => {
  const measuredPeriod = { ...settings.measuredPeriod, cokeKgPerThm: 395, coUtilizationPct: 47 };
  const baseline = proposeCalibration(sample, { ...settings, measuredPeriod }).value;
  const inputs = { ...settings.inputs, oxygenEnrichmentPct: 0, blastTemperatureC: 850 };

  expect(evaluateBlast(sample, { ...settings, inputs, baseline }).value.status).toBe('red');
});

it('reports the entered input that leaves no physical solution', () => {
  const outcome = evaluateInputs({ upperHeatLossMjPerThm: 900, coalNPct: 4, blastHumidityGPerNm3: 20 });

  expect(outcome.error).toMatch(/The likely input is Upper heat loss/);
});

it('lists the response of example C to more coal', () => {
  const [coalRow] = buildResponseTable(sample, settings, evaluateInputs({}).value).rows;

  expect(coalRow[1]).toBe('−9.0');
});

it.each([
  ['blast', BLAST_INPUTS, (values) => evaluateInputs(values)],
  [
    'burden',
    BURDEN_INPUTS,
    (inputs) => evaluateInputs({}, { ...sample, burden: { ...sample.burden, inputs } }),
  ],
  [
    'sinter',
    { ...MATERIAL_INPUTS, ...ORE_INPUTS },
    (values) => evaluateInputs({}, patchMaterials(sample, 'sinter', values)),
  ],
  ['coke', MATERIAL_INPUTS, (values) => evaluateInputs({}, patchMaterials(sample, 'coke', values))],
])('returns no non-finite number across the %s input ranges', (_name, definitions, evaluateValues) => {
  fc.assert(
    fc.property(createInputsArbitrary(definitions), (values) => {
      expect(listNonFinitePaths(evaluateValues(values))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('an uncalibrated balance', () => {
  const furnaceBurden = createSampleFurnace();
  const evaluation = evaluateBlast(furnaceBurden, createBlastSettings(furnaceBurden.furnace.id)).value;

  it('has no status', () => {
    expect(listBlastChecks(evaluation.checks).map((check) => describeRangeCheck(check).status.tone)).toEqual(
      Array(4).fill('neutral'),
    );
  });

  it('returns no coke advice', () => {
    expect(
      listBlastAdvice(evaluation)
        .map(({ text }) => text)
        .join(),
    ).not.toMatch(/(more|less) (wet )?coke/);
  });
});
