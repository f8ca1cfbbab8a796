import fc from 'fast-check';
import { EXAMPLE_A, EXAMPLE_B } from '@/__tests__/fixtures/burdenExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { calculateBurden, calculateChargeProducts } from '@/lib/engine/furnace/burden/calculateBurden';

function scaleWeights(burden, getFactor) {
  return {
    ...burden,
    materials: burden.materials.map((material, index) => ({
      ...material,
      chargeKg: material.chargeKg * getFactor(index),
    })),
  };
}

const burdenArbitrary = fc
  .record({
    factors: fc.array(fc.double({ min: 0.1, max: 3, noNaN: true }), { minLength: 7, maxLength: 7 }),
    coalKgPerThm: fc.integer({ min: 0, max: 250 }),
    dustKgPerThm: fc.integer({ min: 0, max: 40 }),
    hotMetalSiPct: fc.double({ min: 0.1, max: 1.5, noNaN: true }),
  })
  .map(({ factors, ...rates }) => ({ ...scaleWeights(EXAMPLE_A, (index) => factors[index]), ...rates }));

function calculateNetInputKg(burden, key, hmPerChargeT) {
  const chargedKg = burden.materials.reduce(
    (total, material) => total + (material.chargeKg * (100 - material.moisture) * material[key]) / 10_000,
    0,
  );
  return (
    chargedKg +
    (hmPerChargeT * (burden.coalKgPerThm * burden.coal[key] - burden.dustKgPerThm * burden.dust[key])) / 100
  );
}

describe('Example A', () => {
  const result = calculateBurden(EXAMPLE_A).value;

  it.each([
    ['hmPerChargeT', 40.27, 2],
    ['slagKgPerThm', 342.7, 1],
    ['b2', 1.084, 3],
    ['b4', 0.874, 3],
    ['cokeKgPerThm', 381.4, 1],
    ['fuelKgPerThm', 531.4, 1],
  ])('returns %s = %d', (key, expected, decimals) => {
    expect(result[key]).toBeCloseTo(expected, decimals);
  });

  it.each([
    ['al2o3', 17.68],
    ['mgo', 8.3],
  ])('returns slag %s = %d per cent', (oxide, expected) => {
    expect(result.slagPct[oxide]).toBeCloseTo(expected, 2);
  });
});

describe('Example B', () => {
  const { hmPerChargeT, slagOxidesKg } = calculateChargeProducts(EXAMPLE_B);

  it('returns 945.61 kg of Fe in the hot metal', () => {
    expect(hmPerChargeT * 10 * EXAMPLE_B.hotMetalFePct).toBeCloseTo(945.61, 1);
  });

  it.each([
    ['cao', 209.89],
    ['sio2', 184.85],
    ['mgo', 42.17],
    ['al2o3', 73.91],
  ])('returns slag %s = %d kg', (oxide, expected) => {
    expect(slagOxidesKg[oxide]).toBeCloseTo(expected, 1);
  });
});

describe('invariants', () => {
  it('conserves iron', () => {
    fc.assert(
      fc.property(burdenArbitrary, (burden) => {
        const { hmPerChargeT } = calculateBurden(burden).value;

        expect(hmPerChargeT * 946).toBeCloseTo(0.9985 * calculateNetInputKg(burden, 'fe', hmPerChargeT), 5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['cao', 'mgo', 'al2o3', 'sio2'])('conserves %s', (oxide) => {
    fc.assert(
      fc.property(burdenArbitrary, (burden) => {
        const { hmPerChargeT, slagPerChargeKg, slagPct } = calculateBurden(burden).value;
        const reducedKg = oxide === 'sio2' ? 21.39 * burden.hotMetalSiPct * hmPerChargeT : 0;

        expect((slagPerChargeKg * slagPct[oxide]) / 100 + reducedKg).toBeCloseTo(
          calculateNetInputKg(burden, oxide, hmPerChargeT),
          5,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('preserves B2 when every weight doubles', () => {
    fc.assert(
      fc.property(burdenArbitrary, (burden) => {
        expect(calculateBurden(scaleWeights(burden, () => 2)).value.b2).toBeCloseTo(
          calculateBurden(burden).value.b2,
          9,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('failures', () => {
  it('rejects a charge of only coke and flux', () => {
    expect(calculateBurden({ ...EXAMPLE_A, materials: EXAMPLE_A.materials.slice(3) }).error).toBe(
      'noIronBearingMaterial',
    );
  });

  it('rejects hot metal silicon that exceeds the charged silica', () => {
    expect(calculateBurden({ ...EXAMPLE_A, hotMetalSiPct: 6, coalKgPerThm: 0 }).error).toBe(
      'siliconExceedsSilica',
    );
  });

  it('rejects dust that removes more MgO than is charged', () => {
    expect(
      calculateBurden({ ...EXAMPLE_A, dustKgPerThm: 100, dust: { ...EXAMPLE_A.dust, mgo: 50 } }).error,
    ).toBe('dustExceedsCharge');
  });
});
