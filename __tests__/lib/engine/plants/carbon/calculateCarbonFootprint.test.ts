import fc from 'fast-check';
import { FOUR_PLANT_ROUTE, resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { calculateCarbonFootprint } from '@/lib/engine/plants/carbon/calculateCarbonFootprint';

function calculateCase(fields) {
  return calculateCarbonFootprint(resolveTestCase(fields).site);
}

describe('the four-plant route at 3.664', () => {
  const { plants, route } = calculateCarbonFootprint(resolveTestCase(FOUR_PLANT_ROUTE).site, 3.664).value;

  it.each([
    ['coke', 0.24989],
    ['sinter', 0.24032],
    ['pellet', 0.08299],
  ])('returns the direct emissions of %s', (plant, expected) => {
    expect(plants[plant].directTco2PerT).toBeCloseTo(expected, 5);
  });

  it.each([
    ['directTco2PerT', 1.89237],
    ['exportedGasTco2PerT', 0.89075],
    ['totalTco2PerT', 2.01823],
  ])('returns %s of the route', (key, expected) => {
    expect(route[key]).toBeCloseTo(expected, 5);
  });
});

it('returns a route total equal to the carbon balance over its outer boundary', () => {
  const createRanges = (ranges) =>
    fc.record(
      Object.fromEntries(Object.entries(ranges).map(([key, [min, max]]) => [key, fc.integer({ min, max })])),
    );
  const ratesArbitrary = fc.record({
    coke: createRanges({
      cokingCoal: [1300, 1500],
      tar: [0, 50],
      benzol: [0, 15],
      gasExported: [0, 400],
      furnaceGas: [0, 800],
    }),
    sinter: createRanges({
      coke: [0, 80],
      limestone: [0, 200],
      recycledDust: [0, 40],
      cokeOvenGas: [0, 30],
      furnaceGas: [0, 60],
    }),
    pellet: createRanges({ coke: [0, 15], anthracite: [0, 15], naturalGas: [0, 30], cokeOvenGas: [0, 50] }),
    bf: createRanges({
      product: [1, 9_000_000],
      coke: [380, 600],
      injectedCoal: [0, 220],
      sinter: [1, 1600],
      pellet: [1, 1600],
      cokeOvenGas: [0, 100],
      dust: [0, 40],
      gasExported: [750, 1100],
    }),
  });

  fc.assert(
    fc.property(ratesArbitrary, (inputs) => {
      const { coke, sinter, pellet, bf } = inputs;
      const [sinterT, pelletT] = [bf.sinter / 1000, bf.pellet / 1000];
      const cokeT = (bf.coke + sinterT * sinter.coke + pelletT * pellet.coke) / 1000;
      // Coke and furnace gas never cross the boundary inward. Gas that leaves it counts as burned.
      const carbonInKg =
        cokeT * coke.cokingCoal * 0.8 +
        bf.injectedCoal * 0.78 +
        pelletT * pellet.anthracite * 0.8 +
        sinterT * sinter.limestone * 0.12;
      const carbonOutKg =
        45 + cokeT * (coke.tar * 0.9 + coke.benzol * 0.92) + (bf.dust - sinterT * sinter.recycledDust) * 0.3;
      const cokeOvenGasUseNm3 = bf.cokeOvenGas + sinterT * sinter.cokeOvenGas + pelletT * pellet.cokeOvenGas;
      const importedGasCo2Kg =
        Math.max(0, cokeOvenGasUseNm3 - cokeT * coke.gasExported) * 0.836 +
        pelletT * pellet.naturalGas * 2.244;

      const footprint = calculateCase({
        ...FOUR_PLANT_ROUTE,
        inputs: { ...inputs, bf: { ...bf, gasMade: 1600 } },
      });

      expect(1000 * footprint.value.tco2PerT).toBeCloseTo(
        (44 / 12) * (carbonInKg - carbonOutKg) + importedGasCo2Kg,
        6,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

describe('supply', () => {
  const getContribution = (footprint, key) =>
    footprint.value.route.contributions.find((entry) => entry.key === key)?.tco2PerT;

  it('counts bought coke and breeze at the supplier factor', () => {
    const footprint = calculateCase({ boughtPlants: ['coke'], factors: { cokeBoughtTco2PerT: 0.5 } });

    expect(getContribution(footprint, 'cokeBought')).toBeCloseTo(0.42 * 0.5, 9);
    expect(getContribution(footprint, 'coke')).toBeUndefined();
  });

  it('counts a shortfall of own pellets as bought', () => {
    const footprint = calculateCase({
      inputs: { pellet: { product: 100_000 } },
      factors: { pelletBoughtTco2PerT: 0.1 },
    });

    expect(getContribution(footprint, 'pelletBought')).toBeCloseTo(0.02, 9);
  });

  it('buys nothing when output is the demand rounded down to whole tonnes', () => {
    const footprint = calculateCase({ inputs: { bf: { product: 1_000_001 }, pellet: { product: 300_000 } } });

    expect(getContribution(footprint, 'pelletBought')).toBeUndefined();
  });

  it('excludes surplus sinter and its breeze from the route', () => {
    expect(calculateCase({ inputs: { sinter: { product: 5_000_000 } } }).value.tco2PerT).toBeCloseTo(
      calculateCase({}).value.tco2PerT,
      9,
    );
  });
});

it('adds nothing for power made from the route’s own gas', () => {
  expect(calculateCase({ factors: { ownPowerPct: 100 } }).value.route.electricityTco2PerT).toBe(0);
});

it('reports a slag credit without deducting it', () => {
  const { route } = calculateCase({
    inputs: { bf: { slagSold: 300 } },
    factors: { slagCreditTco2PerT: 0.5 },
  }).value;

  expect(route).toMatchObject({ creditTco2PerT: 0.15, totalTco2PerT: calculateCase({}).value.tco2PerT });
});

it('returns zero and not less for a furnace on certified charcoal', () => {
  const fields = {
    plant: 'bf',
    defaultsSource: 'zero',
    inputs: { bf: { product: 1, charcoal: 0.7 } },
    factors: { charcoalBiomassPct: 100 },
  };

  expect(calculateCase(fields).value.tco2PerT).toBe(0);
});

it.each([
  [{ sinter: { product: 0 } }, { code: 'zeroOutput', plant: 'sinter' }],
  [{ bf: { product: 0 } }, { code: 'zeroOutput', plant: 'bf' }],
  [{ coke: { cokingCoal: 1000 } }, { code: 'carbonOutExceedsIn', plant: 'coke' }],
  [{ bf: { gasMade: 900 } }, { code: 'topGasExportExceedsMade' }],
  [{ sinter: { furnaceGas: 900 } }, { code: 'topGasUseExceedsExport' }],
])('rejects %j with %j', (inputs, expected) => {
  expect(calculateCase({ inputs }).error).toMatchObject(expected);
});
