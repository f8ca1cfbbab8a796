import fc from 'fast-check';
import { FOUR_PLANT_ROUTE, resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { buildRecord } from '@/lib/core/records';
import { CARBON_PLANTS } from '@/lib/engine/plants/carbon/carbonSite';
import { listQuantityKeys } from '@/lib/features/plants/carbon/carbonPlants';
import { CBAM_INPUTS, LEGAL_INPUTS } from '@/lib/features/plants/carbon/cbamInputs';
import { createDefaultModelSource } from '@/lib/features/plants/carbon/createFurnaceModel';
import { evaluateFootprint } from '@/lib/features/plants/carbon/evaluateFootprint';
import { FACTOR_INPUTS } from '@/lib/features/plants/carbon/factorInputs';
import { MEASURE_INPUTS } from '@/lib/features/plants/carbon/measureInputs';
import { RATE_INPUTS } from '@/lib/features/plants/carbon/quantityInputs';
import { rankMeasures } from '@/lib/features/plants/carbon/rankMeasures';
import { convertBasis, resolveCarbonCase } from '@/lib/features/plants/carbon/resolveCarbonCase';
import { summarizeFootprint } from '@/lib/features/plants/carbon/summarizeFootprint';
import { evaluateCbam } from '@/lib/features/plants/cbam/evaluateCbam';

function evaluateCase(fields) {
  return evaluateFootprint(resolveTestCase(fields).site);
}

it.each(['route', ...CARBON_PLANTS])('returns a plausible result for the typical %s case', (plant) => {
  expect(summarizeFootprint(evaluateCase({ plant }).value, plant).advice).toEqual([]);
});

it('classifies a result outside the plausible range as amber', () => {
  const footprint = evaluateCase({ inputs: { sinter: { coke: 120 } } }).value;

  expect(summarizeFootprint(footprint, 'sinter').total.status).toEqual({
    tone: 'amber',
    label: 'Unusually high',
  });
});

it('names the plant and both amounts when more carbon leaves than enters', () => {
  expect(evaluateCase({ inputs: { coke: { cokingCoal: 1000 } } }).error).toMatch(
    /^Coke ovens: more carbon leaves \(972\skg\/t\) than enters \(800\skg\/t\)/,
  );
});

it('omits a plant whose product the furnace does not use', () => {
  expect(Object.keys(evaluateCase({ inputs: { bf: { pellet: 0 } } }).value.plants)).toEqual([
    'sinter',
    'coke',
    'bf',
  ]);
});

it('deducts hot metal carbon in an empty case once the furnace has coke', () => {
  const fields = { plant: 'bf', defaultsSource: 'zero', inputs: { bf: { product: 1, coke: 0.5 } } };

  expect(evaluateCase(fields).value.tco2PerT).toBeCloseTo((44 / 12) * (0.435 - 0.045), 9);
});

describe('convertBasis', () => {
  it('retains the result', () => {
    const converted = convertBasis(resolveTestCase(FOUR_PLANT_ROUTE).carbonCase, 'total').value;

    expect(converted.inputs.sinter.coke).toBe(60_000);
    expect(evaluateFootprint(resolveCarbonCase(converted).site).value.tco2PerT).toBeCloseTo(
      evaluateCase(FOUR_PLANT_ROUTE).value.tco2PerT,
      9,
    );
  });

  it('rejects entered totals that have no output', () => {
    const { carbonCase } = resolveTestCase({ defaultsSource: 'zero', inputs: { bf: { coke: 400 } } });

    expect(convertBasis(carbonCase, 'perTonne').error).toBe('Blast furnace: enter the output first.');
  });
});

it('returns only finite numbers across the input ranges', () => {
  const modelSource = createDefaultModelSource();
  const createQuantitiesArbitrary = (plant) =>
    createInputsArbitrary(buildRecord(listQuantityKeys(plant), (key) => RATE_INPUTS[key]));
  const fieldsArbitrary = fc.record({
    plant: fc.constantFrom('route', ...CARBON_PLANTS),
    defaultsSource: fc.constantFrom('bundled', 'zero'),
    boughtPlants: fc.subarray(['coke', 'sinter', 'pellet']),
    inputs: fc.record(buildRecord(CARBON_PLANTS, createQuantitiesArbitrary)),
    factors: createInputsArbitrary(FACTOR_INPUTS),
    measures: createInputsArbitrary(MEASURE_INPUTS),
    cbam: fc.record({
      country: fc.constant('India'),
      inputs: createInputsArbitrary(CBAM_INPUTS),
      overridesByYear: fc.record({ 2026: createInputsArbitrary(LEGAL_INPUTS) }),
    }),
  });

  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const resolved = resolveTestCase(fields);
      const results = [
        evaluateFootprint(resolved.site),
        rankMeasures(resolved, modelSource),
        evaluateCbam(resolved, 'pigIron'),
        evaluateCbam(resolved, 'sinteredOre'),
      ];

      expect(listNonFinitePaths(results)).toEqual([]);
      fc.pre(results[0].isOk);
    }),
    PROPERTY_OPTIONS,
  );
});
