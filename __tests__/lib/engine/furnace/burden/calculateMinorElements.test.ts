import fc from 'fast-check';
import { EXAMPLE_B } from '@/__tests__/fixtures/burdenExamples';
import { createBurden, EXAMPLE_D } from '@/__tests__/fixtures/chemistryExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { sumBy } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { calculateBurden } from '@/lib/engine/furnace/burden/calculateBurden';
import {
  calculateAlkaliRetention,
  calculateCarbonSaturation,
  calculateMinorElements,
  calculateRequiredTio2Load,
  calibratePartitionFactor,
  DEFAULT_PARTITION_FACTORS,
  estimateHotMetalSulfur,
  estimateSulfurPartition,
} from '@/lib/engine/furnace/burden/calculateMinorElements';
import { MINOR_KEYS } from '@/lib/engine/furnace/burden/materials';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';

function partitionBurden(inputs) {
  return calculateMinorElements(inputs, calculateBurden(inputs).value);
}

const RESULT_D = calculateBurden(EXAMPLE_D).value;

describe('Example D', () => {
  const { flows, hotMetalPct } = partitionBurden(EXAMPLE_D);
  const netSulfurKg = flows.s.load - flows.s.dust;

  it.each([
    ['s', 3.494],
    ['p', 1.116],
    ['mn', 2.246],
    ['tio2', 3.423],
    ['zn', 0.094],
  ])('returns a %s load of %d kg/t', (key, expected) => {
    expect(flows[key].load).toBeCloseTo(expected, 3);
  });

  it('returns an alkali load of 2.452 kg/t', () => {
    expect(flows.k2o.load + flows.na2o.load).toBeCloseTo(2.452, 3);
  });

  it.each([
    ['p', 0.1107],
    ['mn', 0.1561],
    ['ti', 0.0528],
    ['s', 0.0294],
  ])('returns hot metal %s = %d per cent', (key, expected) => {
    expect(hotMetalPct[key]).toBeCloseTo(expected, 4);
  });

  it('returns a sulfur partition of 29.73', () => {
    expect(estimateSulfurPartition(RESULT_D.b2, 0.6)).toBeCloseTo(29.73, 2);
  });

  it.each([
    [{ extraB2: 0.05 }, 0.0232],
    [{ extraSlagKg: 30 }, 0.0272],
    [{ siPct: 0.4 }, 0.0364],
    [{ extraSulfurKg: 0.5 }, 0.0337],
  ])(
    'after %j returns %d per cent sulfur',
    ({ extraB2 = 0, extraSlagKg = 0, siPct = 0.6, extraSulfurKg = 0 }, expected) => {
      const ratio = estimateSulfurPartition(RESULT_D.b2 + extraB2, siPct);

      expect(
        estimateHotMetalSulfur(netSulfurKg + extraSulfurKg, ratio, RESULT_D.slagKgPerThm + extraSlagKg),
      ).toBeCloseTo(expected, 4);
    },
  );

  it('calibrates to 0.040 per cent sulfur with a factor of 0.709', () => {
    expect(calibratePartitionFactor(EXAMPLE_D, RESULT_D, 's', 0.04)).toBeCloseTo(0.709, 3);
  });

  it('requires 7.72 kg/t of TiO2 for 0.12 per cent Ti', () => {
    expect(calculateRequiredTio2Load(EXAMPLE_D, 0.12)).toBeCloseTo(7.72, 2);
  });

  it('saturates at 4.90 per cent carbon at 1,490 °C', () => {
    expect(calculateCarbonSaturation(1490, 0.6, hotMetalPct)).toBeCloseTo(4.9, 2);
  });

  it('retains the alkali that slag and dust do not remove', () => {
    // 2.452 − 342.7 × 0.6 % − 15 × 0.6 %
    expect(calculateAlkaliRetention(partitionBurden(EXAMPLE_D), RESULT_D.slagKgPerThm, 0.6)).toBeCloseTo(
      0.306,
      2,
    );
  });
});

describe('Example B', () => {
  const addMinors = (analysis, [p, mn, s]) => ({
    ...buildRecord(MINOR_KEYS, () => 0),
    ...analysis,
    p,
    mn,
    s,
  });
  const minorsByType = {
    sinter: [0.157, 0.116, 0.051],
    ore: [0.07, 0.082, 0.016],
    coke: [0.0175, 0, 0.74],
    other: [0, 0, 0],
  };
  const { hotMetalPct } = partitionBurden({
    ...EXAMPLE_B,
    materials: EXAMPLE_B.materials.map((material) => addMinors(material, minorsByType[material.type])),
    coal: addMinors(EXAMPLE_B.coal, [0.0262, 0, 0.35]),
    dust: addMinors(EXAMPLE_B.dust, [0.109, 0.093, 0.39]),
    partition: { ...DEFAULT_PARTITION_FACTORS, mn: 0.65 },
  });

  it.each([
    ['p', 0.285],
    ['mn', 0.132],
    ['s', 0.022],
  ])('returns hot metal %s = %d per cent', (key, expected) => {
    expect(hotMetalPct[key]).toBeCloseTo(expected, 3);
  });
});

describe('the range of the sulfur fit', () => {
  it.each([
    [0.94, 0.6, 'minimum'],
    [0.95, 0.6, 'estimate'],
    [1.25, 0.6, 'estimate'],
    [1.26, 0.6, 'unknown'],
    [1.1, 0.05, 'minimum'],
    [0.9, 1.3, 'unknown'],
  ])('at B2 %d and %d per cent Si returns %s', (b2, hotMetalSiPct, expected) => {
    expect(calculateMinorElements({ ...EXAMPLE_D, hotMetalSiPct }, { ...RESULT_D, b2 }).sulfurValidity).toBe(
      expected,
    );
  });
});

describe('calibration', () => {
  it.each([
    ['p', 0.1],
    ['mn', 0.18],
    ['ti', 0.07],
    ['s', 0.045],
  ])('reproduces a measured %s of %d per cent', (key, measuredPct) => {
    const factor = calibratePartitionFactor(EXAMPLE_D, RESULT_D, key, measuredPct);

    expect(
      partitionBurden({ ...EXAMPLE_D, partition: { ...EXAMPLE_D.partition, [key]: factor } }).hotMetalPct[
        key
      ],
    ).toBeCloseTo(measuredPct, 9);
  });

  it.each(['ti', 's'])('rejects more %s than the burden brings', (key) => {
    expect(calibratePartitionFactor(EXAMPLE_D, RESULT_D, key, 0.45)).toBeNull();
  });
});

describe('sensitivity', () => {
  const before = partitionBurden(EXAMPLE_D).flows;
  const raiseValue = (analysis, key) => ({ ...analysis, [key]: analysis[key] + 0.1 });

  it.each(MINOR_KEYS)('raises the %s load with its content in a material', (key) => {
    const materials = EXAMPLE_D.materials.with(0, raiseValue(EXAMPLE_D.materials[0], key));

    expect(partitionBurden({ ...EXAMPLE_D, materials }).flows[key].load).toBeGreaterThan(before[key].load);
  });

  it.each(MINOR_KEYS)('raises the %s load with its content in the coal', (key) => {
    expect(
      partitionBurden({ ...EXAMPLE_D, coal: raiseValue(EXAMPLE_D.coal, key) }).flows[key].load,
    ).toBeCloseTo(before[key].load + 0.15, 9);
  });

  it.each(['s', 'p', 'mn', 'tio2'])('lowers %s in the metal with its content in the dust', (key) => {
    expect(
      partitionBurden({ ...EXAMPLE_D, dust: raiseValue(EXAMPLE_D.dust, key) }).flows[key].metal,
    ).toBeLessThan(before[key].metal);
  });

  it('adds the sulfur of injected oil to the load', () => {
    const inputs = resolveBurdenInputs(createBurden({ inputs: { oilKgPerThm: 50, oilS: 2 } }));

    expect(partitionBurden(inputs).flows.s.load).toBeCloseTo(before.s.load + 1, 9);
  });
});

it.each(MINOR_KEYS)('conserves %s: in = metal + slag + gas + dust', (key) => {
  const contentArbitrary = fc.double({ min: 0, max: 2, noNaN: true });
  const burdenArbitrary = fc
    .record({
      contents: fc.array(contentArbitrary, { minLength: 7, maxLength: 7 }),
      factors: fc.array(fc.double({ min: 0.5, max: 1.5, noNaN: true }), { minLength: 7, maxLength: 7 }),
      dustPct: contentArbitrary,
      coalKgPerThm: fc.integer({ min: 0, max: 250 }),
      hotMetalSiPct: fc.double({ min: 0, max: 1.5, noNaN: true }),
    })
    .map(({ contents, factors, dustPct, ...rates }) => ({
      ...EXAMPLE_D,
      ...rates,
      materials: EXAMPLE_D.materials.map((material, index) => ({
        ...material,
        [key]: contents[index],
        chargeKg: material.chargeKg * factors[index],
      })),
      dust: { ...EXAMPLE_D.dust, [key]: dustPct },
    }));

  fc.assert(
    fc.property(burdenArbitrary, (inputs) => {
      const { hmPerChargeT } = calculateBurden(inputs).value;
      const chargedKg = sumBy(
        inputs.materials,
        (material) => (material.chargeKg * (100 - material.moisture) * material[key]) / 10_000,
      );
      const { metal, slag, gas, dust } = partitionBurden(inputs).flows[key];

      expect(Math.min(metal, slag, gas, dust)).toBeGreaterThan(-1e-9);
      expect(metal + slag + gas + dust).toBeCloseTo(
        chargedKg / hmPerChargeT + (inputs.coalKgPerThm * inputs.coal[key]) / 100,
        9,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
