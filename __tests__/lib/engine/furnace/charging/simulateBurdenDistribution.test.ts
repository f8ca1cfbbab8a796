import fc from 'fast-check';
import { createCharging } from '@/__tests__/fixtures/chargingExamples';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { calculateBatches } from '@/lib/engine/furnace/charging/batches';
import { calculatePermeability } from '@/lib/engine/furnace/charging/calculatePermeability';
import { estimateCohesiveZone } from '@/lib/engine/furnace/charging/estimateCohesiveZone';
import { simulateBurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { TOP_INPUTS } from '@/lib/features/furnace/charging/chargingInputs';
import { resolveFurnaceTop } from '@/lib/features/furnace/charging/resolveCharging';
import { SIZE_INDEX_INPUT } from '@/lib/features/furnace/permeability/permeabilityInputs';

function createRingsArbitrary(material) {
  const ring = fc.record({
    material: fc.constant(material),
    angleDeg: fc.nat(55),
    turns: fc.integer({ min: 1, max: 20 }),
  });
  return fc.array(ring, { minLength: 1, maxLength: 12 });
}

function createMaterialArbitrary(type) {
  return createInputsArbitrary({ chargeKg: MATERIAL_INPUTS.chargeKg, sizeIndex: SIZE_INDEX_INPUT }).map(
    ({ chargeKg, sizeIndex }) => ({ type, chargeKg: chargeKg ?? 20_000, sizeIndex: sizeIndex ?? 20 }),
  );
}

const chargeArbitrary = fc
  .record({
    cokeRings: createRingsArbitrary('coke'),
    oreRings: createRingsArbitrary('ore'),
    inputs: createInputsArbitrary(TOP_INPUTS),
    topType: fc.constantFrom('bellless', 'bell'),
    throatDiameterM: fc.constantFrom(1.5, 4, 8, 14),
    materials: fc.tuple(...['coke', 'sinter', 'pellet'].map(createMaterialArbitrary)),
  })
  .map(({ cokeRings, oreRings, inputs, topType, throatDiameterM, materials }) => {
    const top = resolveFurnaceTop({ rings: [...cokeRings, ...oreRings], inputs }, topType, throatDiameterM);
    const batches = calculateBatches(materials);
    return { batches, distribution: simulateBurdenDistribution(top, batches).value };
  });

function calculateLayerVolume(thicknessesM, throatRadiusM) {
  const cellWidthM = throatRadiusM / thicknessesM.length;
  return thicknessesM.reduce(
    (total, thicknessM, cell) =>
      total + thicknessM * Math.PI * cellWidthM ** 2 * ((cell + 1) ** 2 - cell ** 2),
    0,
  );
}

it.each(['coke', 'ore'])('gives the %s layer the volume of its batch within 1 %%', (material) => {
  fc.assert(
    fc.property(chargeArbitrary, ({ batches, distribution }) => {
      const volumeM3 = calculateLayerVolume(
        distribution[`${material}ThicknessM`],
        distribution.throatRadiusM,
      );

      expect(Math.abs(volumeM3 / batches[material].volumeM3 - 1)).toBeLessThan(0.01);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns only finite numbers across the input ranges', () => {
  fc.assert(
    fc.property(chargeArbitrary, ({ batches, distribution }) => {
      const results = [
        distribution,
        calculatePermeability(distribution, batches),
        estimateCohesiveZone(distribution, batches),
      ];

      expect(listNonFinitePaths(results)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('reaches a surface that one more charge changes by less than 1 mm', () => {
  const { cokeThicknessM, oreThicknessM, chargeThicknessM } = createCharging().distribution.value;

  const changesM = cokeThicknessM.map((cokeM, cell) =>
    Math.abs(cokeM + oreThicknessM[cell] - chargeThicknessM),
  );

  expect(Math.max(...changesM)).toBeLessThan(0.001);
});

it.each([
  ['noCokeTurns', []],
  [
    'noOreTurns',
    [
      { material: 'coke', angleDeg: 30, turns: 2 },
      { material: 'ore', angleDeg: 30, turns: 0 },
    ],
  ],
])('fails with %s when a batch has no turns', (error, rings) => {
  expect(createCharging({ rings }).distribution).toEqual({ isOk: false, error });
});

it('fails for an empty burden', () => {
  expect(simulateBurdenDistribution(createCharging().top, calculateBatches([]))).toEqual({
    isOk: false,
    error: 'noCoke',
  });
});

describe.each([450, 2200, 5500])('cohesive zone at %d m³', (innerVolumeM3) => {
  function getShape(options) {
    const { distribution, batches } = createCharging({ innerVolumeM3, ...options });
    return estimateCohesiveZone(distribution.value, batches).shape;
  }

  it.each([
    ['typical', 'invertedV'],
    ['openWall', 'w'],
    ['noCenterCoke', 'flat'],
  ])('follows the %s preset with shape %s', (presetId, expectedShape) => {
    expect(getShape({ presetId })).toBe(expectedShape);
  });

  it('is a V when ore covers the center', () => {
    const rings = [
      { material: 'coke', angleDeg: 34, turns: 5 },
      { material: 'ore', angleDeg: 15, turns: 5 },
    ];

    expect(getShape({ rings })).toBe('v');
  });
});
