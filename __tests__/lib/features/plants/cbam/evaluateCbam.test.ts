import { FOUR_PLANT_ROUTE, resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import { describeLegalSource } from '@/lib/features/plants/carbon/cbamInputs';
import { changeCountry, resolveLegalFigures } from '@/lib/features/plants/carbon/legalFigures';
import { buildComparisonTable } from '@/lib/features/plants/cbam/cbamTables';
import { evaluateCbam, getCbamStatus } from '@/lib/features/plants/cbam/evaluateCbam';
import { explainDifference } from '@/lib/features/plants/cbam/explainDifference';

function evaluateRoute(fields = {}, goodKey = 'pigIron') {
  return evaluateCbam(resolveTestCase({ ...FOUR_PLANT_ROUTE, ...fields }), goodKey).value;
}

function createSettings(fields) {
  return resolveTestCase({ cbam: { country: 'India', ...fields } }).carbonCase.cbam;
}

it.each([
  ['directSee', 1.61356],
  ['indirectSee', 0.0441],
  ['totalSee', 1.65766],
])('returns %s of pig iron from the four-plant route', (key, expected) => {
  expect(evaluateRoute().good.emissions[key]).toBeCloseTo(expected, 5);
});

it('returns the 2027 free allocation and certificates of the four-plant route', () => {
  expect(evaluateRoute({ year: 2027 }).onActualData).toMatchObject({
    freeAllocationPerT: expect.closeTo(1.1571, 5),
    certificatesPerT: expect.closeTo(0.50056, 5),
  });
});

it.each([
  [2026, 1.60325],
  [2027, 1.8865],
  [2034, 3.289],
])('returns the certificates for Indian pig iron on default values in %d', (year, expected) => {
  expect(evaluateRoute({ year }).onDefaultValues.certificatesPerT).toBeCloseTo(expected, 5);
});

it('assigns sinter and pellets one joint figure', () => {
  // (1.2 × 0.24147 + 0.3 × 0.08299 + 0.0441) / 1.5
  expect(evaluateRoute({}, 'sinteredOre').good.emissions.totalSee).toBeCloseTo(0.23918, 4);
});

it('returns the same emissions with bought coke as with own coke', () => {
  expect(evaluateRoute({ boughtPlants: ['coke'] }).good.emissions).toEqual(evaluateRoute().good.emissions);
});

describe('bought pellets', () => {
  const evaluateSupplier = (fields) =>
    evaluateRoute({ boughtPlants: ['pellet'], cbam: { country: 'India', ...fields } }).good.emissions;

  it('count at the default value of the supplier’s country with its mark-up', () => {
    const { totalSee, defaultValueSharePct } = evaluateSupplier({ supplierCountry: 'Brazil' });

    expect((totalSee * defaultValueSharePct) / 100).toBeCloseTo(0.3 * 0.2 * 1.1, 9);
  });

  it('rest on no default value once the supplier’s figures are entered', () => {
    expect(
      evaluateSupplier({ inputs: { supplierDirectSee: 0.07, supplierIndirectSee: 0.02 } })
        .defaultValueSharePct,
    ).toBe(0);
  });
});

describe('legal figures', () => {
  it('take the value of other countries for a good without a row', () => {
    expect(resolveLegalFigures(createSettings({ country: 'Indonesia' }), 2026)).toMatchObject({
      pigIronDefaultSee: 7.92,
      sinteredOreDefaultSee: 0.686,
    });
  });

  it('carry an overridden benchmark into later years only', () => {
    const settings = createSettings({ overridesByYear: { 2027: { pigIronBenchmark: 1 } } });

    expect([2026, 2027, 2030].map((year) => resolveLegalFigures(settings, year).pigIronBenchmark)).toEqual([
      1.089, 1, 1,
    ]);
  });

  it('do not attribute a carried override to the act', () => {
    const settings = createSettings({ overridesByYear: { 2027: { pigIronBenchmark: 1 } } });

    expect(describeLegalSource(settings, 2030, 'pigIronBenchmark')).toBe('Entered for 2027');
  });

  it('keep an overridden CBAM factor to its year', () => {
    expect(
      resolveLegalFigures(createSettings({ overridesByYear: { 2027: { cbamFactorPct: 99 } } }), 2028)
        .cbamFactorPct,
    ).toBe(90);
  });

  it('drop an overridden default value when the country changes', () => {
    const settings = createSettings({ overridesByYear: { 2026: { pigIronDefaultSee: 2 } } });

    expect(resolveLegalFigures(changeCountry(settings, 'China'), 2026).pigIronDefaultSee).toBe(1.66);
  });
});

it('explains the difference from the footprint step by step', () => {
  const { steps } = explainDifference(resolveTestCase(FOUR_PLANT_ROUTE).site, evaluateRoute());

  // Ovens, their surplus gas and their power; 950 Nm³ × 3.3 MJ × 56.1 × 0.667; 100 kWh × 0.7.
  expect(steps.slice(0, 3).map((step) => step.tco2PerT)).toEqual([-0.179, -0.117, -0.07]);
});

it('warns when the furnace behind pig iron is implausible', () => {
  expect(evaluateCbam(resolveTestCase({ inputs: { bf: { coke: 700 } } }), 'pigIron').value.advice).toEqual([
    { tone: 'amber', text: expect.stringMatching(/^Blast furnace/) },
  ]);
});

it('states that a coke case has no CBAM good', () => {
  expect(evaluateCbam(resolveTestCase({ plant: 'coke' }), 'sinteredOre').error).toMatch(
    /Coke is outside CBAM/,
  );
});

it('attributes the effect of surplus pellets to the joint ore figure', () => {
  const pellet = { ...FOUR_PLANT_ROUTE.inputs.pellet, product: 1_200_000 };
  const resolved = resolveTestCase({ ...FOUR_PLANT_ROUTE, inputs: { ...FOUR_PLANT_ROUTE.inputs, pellet } });

  const { steps } = explainDifference(resolved.site, evaluateCbam(resolved, 'pigIron').value);

  // 1.5 × (0.2685 + 0.1180) / 2 − (1.2 × 0.2685 + 0.3 × 0.1180)
  expect(steps.find(({ title }) => title === 'Sinter and pellets are averaged').tco2PerT).toBe(-0.068);
});

it.each([
  [360, 'green'],
  [700, 'amber'],
])('rates a fully entered case with %d kg of coke as %s', (coke, expectedTone) => {
  const bf = { ...FOUR_PLANT_ROUTE.inputs.bf, coke };
  const resolved = resolveTestCase({ ...FOUR_PLANT_ROUTE, inputs: { ...FOUR_PLANT_ROUTE.inputs, bf } });

  expect(getCbamStatus(resolved, evaluateCbam(resolved, 'pigIron').value).tone).toBe(expectedTone);
});

it('lists the reduction for a carbon price paid as an assumption', () => {
  const cbam = { country: 'India', inputs: { paidEurPerT: 8, certificatePriceEur: 80 } };

  expect(buildComparisonTable(evaluateRoute({ cbam }), 3).rows).toContainEqual([
    expect.stringContaining('our assumption'),
    { value: 0.1, decimals: 3 },
    { value: 0, decimals: 3 },
  ]);
});

it('returns red advice for a shipment above the site’s output', () => {
  expect(
    evaluateRoute({ cbam: { country: 'India', inputs: { shipmentT: 15_000_000 } } }).advice[0],
  ).toMatchObject({
    tone: 'red',
  });
});

it('separates the shipment of sintered ore from that of pig iron', () => {
  const fields = { cbam: { country: 'India', inputs: { shipmentT: 500, oreShipmentT: 70 } } };

  expect([evaluateRoute(fields).shipmentT, evaluateRoute(fields, 'sinteredOre').shipmentT]).toEqual([
    500, 70,
  ]);
});

it('returns the status "Out of date" after the linked work has changed', () => {
  const resolved = { ...resolveTestCase(FOUR_PLANT_ROUTE), isOutdated: true };

  expect(getCbamStatus(resolved, evaluateRoute()).label).toBe('Out of date');
});
