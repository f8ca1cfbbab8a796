import fc from 'fast-check';
import { createCharging } from '@/__tests__/fixtures/chargingExamples';
import { listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { sumBy } from '@/lib/core/arithmetic';
import { calculateZoneMean, RADIAL_ZONES } from '@/lib/engine/furnace/charging/calculatePermeability';
import {
  BULK_PROPERTIES,
  calculateChargeMixes,
  calculateOreCokeRatio,
} from '@/lib/engine/furnace/charging/chargeMixes';
import { solveChuteAngle } from '@/lib/engine/furnace/charging/ringLandings';
import { simulateBurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import { unwrapResult } from '@/lib/features/learning/lessons/samples/sampleResults';

const CENTER = 0;
const WALL = 2;
const createFractionArbitrary = (min, max) =>
  fc.integer({ min: 1000 * min, max: 1000 * max }).map((value) => value / 1000);

/** Three to six rings from the wall inward, none inside half the radius. */
const ringsArbitrary = fc
  .record({
    outerFraction: createFractionArbitrary(0.85, 0.96),
    rings: fc.array(
      fc.record({ gap: createFractionArbitrary(0.05, 0.1), turns: fc.integer({ min: 1, max: 4 }) }),
      { minLength: 3, maxLength: 6 },
    ),
  })
  .map(({ outerFraction, rings }) =>
    rings
      .map(({ turns }, index) => ({
        turns,
        fraction: outerFraction - sumBy(rings.slice(0, index), (ring) => ring.gap),
      }))
      .filter(({ fraction }) => fraction >= 0.5),
  );

function createCase({ innerVolumeM3, stocklineDepthM, scale, pelletFraction, batches }) {
  const { top, mixes } = createCharging({ innerVolumeM3, inputs: { stocklineDepthM } });
  const createMaterial = (type, massT) => ({
    type,
    chargeKg: 1000 * scale * massT,
    sizeIndex: BULK_PROPERTIES[type].sizeMm,
  });
  const countBatches = (material) => batches.filter((batch) => batch.material === material).length;
  return {
    mixes: calculateChargeMixes([
      createMaterial('coke', mixes.coke.massT),
      createMaterial('sinter', (1 - pelletFraction) * mixes.ore.massT),
      createMaterial('pellet', pelletFraction * mixes.ore.massT),
    ]),
    top: {
      ...top,
      batches: batches.map(({ material, share = 1 / countBatches(material) }) => ({
        material,
        share,
        armorM: 0,
      })),
      rings: batches.flatMap(({ rings }, batchIndex) =>
        rings.map(({ fraction, turns }) => ({ batchIndex, turns, angleDeg: solveChuteAngle(top, fraction) })),
      ),
    },
  };
}

const FURNACE_ARBITRARIES = {
  innerVolumeM3: fc.integer({ min: 450, max: 5500 }),
  stocklineDepthM: createFractionArbitrary(1, 2),
  scale: createFractionArbitrary(0.8, 1.2),
  pelletFraction: createFractionArbitrary(0, 0.5),
};
const centerRingArbitrary = fc.record({
  fraction: createFractionArbitrary(0.1, 0.3),
  turns: fc.integer({ min: 1, max: 5 }),
});

function createCaseArbitrary(centerArbitrary) {
  const batches = fc
    .tuple(ringsArbitrary, centerArbitrary, ringsArbitrary)
    .map(([cokeRings, centerRing, oreRings]) => [
      { material: 'coke', rings: centerRing ? [...cokeRings, centerRing] : cokeRings },
      { material: 'ore', rings: oreRings },
    ]);
  return fc.record({ ...FURNACE_ARBITRARIES, batches }).map(createCase);
}

const caseArbitrary = createCaseArbitrary(fc.option(centerRingArbitrary, { freq: 3 }));
const sixBatchArbitrary = fc
  .record({
    ...FURNACE_ARBITRARIES,
    batches: fc
      .tuple(centerRingArbitrary, ...Array(5).fill(ringsArbitrary))
      .map(([centerRing, ...rings]) => [
        { material: 'coke', share: 0.45, rings: rings[0] },
        { material: 'coke', share: 0.4, rings: rings[1] },
        { material: 'coke', share: 0.15, rings: [centerRing] },
        ...rings.slice(2).map((oreRings) => ({ material: 'ore', rings: oreRings })),
      ]),
  })
  .map(createCase);

function simulateCase({ top, mixes }, cellCount = undefined) {
  return unwrapResult(simulateBurdenDistribution(top, mixes, cellCount));
}

function listRatios(example, cellCount = undefined) {
  const { cokeThicknessM, oreThicknessM } = simulateCase(example, cellCount);
  return RADIAL_ZONES.map((zone) =>
    calculateOreCokeRatio(
      example.mixes,
      calculateZoneMean(cokeThicknessM, zone),
      calculateZoneMean(oreThicknessM, zone),
    ),
  );
}

/** Returns the change of each zone's ore/coke in per cent when the fields of `patch` replace those of the top. */
function listChangesPct(example, patch) {
  const ratios = listRatios(example);
  return listRatios({ ...example, top: { ...example.top, ...patch } }).map(
    (ratio, zone) => 100 * (ratio / ratios[zone] - 1),
  );
}

/** Returns the patch that applies `editRing(ring, index, count)` to the rings of one batch. */
function editBatch({ top }, batchIndex, editRing) {
  const batchRings = top.rings.filter((ring) => ring.batchIndex === batchIndex);
  return {
    rings: top.rings.map((ring) =>
      batchRings.includes(ring)
        ? { ...ring, ...editRing(ring, batchRings.indexOf(ring), batchRings.length) }
        : ring,
    ),
  };
}

const addTurns = (getChange) => (ring, index, count) => ({
  turns: ring.turns + (getChange(index, count) ?? 0),
});
const moveTurnOutward = addTurns((index) => [1, -1][index]);
const removeOuterRings = (ring, index) => ({ turns: index < 2 ? 0 : ring.turns });
const getLargestChange = (changesPct) => Math.max(...changesPct.map(Math.abs));

function assertProperty(arbitrary, checkCase) {
  fc.assert(fc.property(arbitrary, checkCase), PROPERTY_OPTIONS);
}

it('assigns each batch its volume within 0.02 %', () => {
  assertProperty(sixBatchArbitrary, (example) => {
    const { batchLayers, radiiM } = simulateCase(example);
    const errors = example.top.batches.map(({ material, share }, index) => {
      const volumeM3 = sumBy(
        [...radiiM.keys()],
        (cell) => 4 * Math.PI * radiiM[cell] * radiiM[0] * batchLayers[index].thicknessM[cell],
      );
      return volumeM3 / (share * example.mixes[material].volumeM3) - 1;
    });

    expect(getLargestChange(errors)).toBeLessThan(0.0002);
  });
});

it('stacks layers that total the charge thickness in every cell', () => {
  assertProperty(caseArbitrary, (example) => {
    const { cokeThicknessM, oreThicknessM, chargeThicknessM } = simulateCase(example);

    expect(
      getLargestChange(cokeThicknessM.map((cokeM, cell) => cokeM + oreThicknessM[cell] - chargeThicknessM)),
    ).toBeLessThan(1e-9);
  });
});

it.each([
  ['an ore turn moves one ring outward', 1, moveTurnOutward, 0.15],
  ['a coke turn moves one ring outward', 0, moveTurnOutward, -0.15],
  [
    'an ore turn moves from the innermost to the outermost ring',
    1,
    addTurns((index, count) => ({ 0: 1, [count - 1]: -1 })[index]),
    1.5,
  ],
  ['the two outer ore rings are removed', 1, removeOuterRings, -5],
  ['the two outer coke rings are removed', 0, removeOuterRings, 6],
  ['all ore angles are 1° lower', 1, (ring) => ({ angleDeg: ring.angleDeg - 1 }), -4],
])('moves the wall ore/coke when %s', (_name, batchIndex, editRing, minChangePct) => {
  assertProperty(caseArbitrary, (example) => {
    expect(
      listChangesPct(example, editBatch(example, batchIndex, editRing))[WALL] / minChangePct,
    ).toBeGreaterThanOrEqual(1);
  });
});

it('lowers the center ore/coke by 4 % with one more turn of center coke', () => {
  assertProperty(createCaseArbitrary(centerRingArbitrary), (example) => {
    const patch = editBatch(
      example,
      0,
      addTurns((index, count) => Number(index === count - 1)),
    );

    expect(listChangesPct(example, patch)[CENTER]).toBeLessThanOrEqual(-4);
  });
});

describe('a change of any one ring', () => {
  function getRingEffect(example, ringNumber, editRing) {
    const { rings } = example.top;
    const patch = {
      rings: rings.map((ring, index) =>
        index === ringNumber % rings.length ? { ...ring, ...editRing(ring) } : ring,
      ),
    };
    return getLargestChange(listChangesPct(example, patch));
  }

  it.each([
    ['a turn', (ring) => ({ turns: ring.turns + 1 })],
    ['2°', (ring) => ({ angleDeg: ring.angleDeg - 2 })],
  ])('by %s changes some zone', (_name, editRing) => {
    assertProperty(fc.tuple(caseArbitrary, fc.nat(20)), ([example, ringNumber]) => {
      expect(getRingEffect(example, ringNumber, editRing)).toBeGreaterThanOrEqual(0.01);
    });
  });

  it('by 0.1° changes no zone by more than 1.5 %', () => {
    assertProperty(fc.tuple(caseArbitrary, fc.nat(20)), ([example, ringNumber]) => {
      expect(
        getRingEffect(example, ringNumber, (ring) => ({ angleDeg: ring.angleDeg + 0.1 })),
      ).toBeLessThanOrEqual(1.5);
    });
  });
});

it('raises the wall above the axis with a deeper stockline', () => {
  const getWallHeightM = ({ surfaceM }) => surfaceM.at(-1) - surfaceM[0];
  assertProperty(caseArbitrary, (example) => {
    const deeper = {
      ...example,
      top: { ...example.top, stocklineDepthM: example.top.stocklineDepthM + 0.5 },
    };

    expect(
      getWallHeightM(simulateCase(deeper)) - getWallHeightM(simulateCase(example)),
    ).toBeGreaterThanOrEqual(0.04);
  });
});

it('returns the same ratios within 0.4 % on 160 cells', () => {
  assertProperty(caseArbitrary, (example) => {
    const ratios = listRatios(example);

    expect(
      getLargestChange(listRatios(example, 160).map((ratio, zone) => ratio / ratios[zone] - 1)),
    ).toBeLessThan(0.004);
  });
});

it.each([
  ['the rings are reversed', ({ rings }) => ({ rings: [...rings].reverse() })],
  ['each ring is split in two', ({ rings }) => ({ rings: [...rings, ...rings] })],
  [
    'the sequence is rotated',
    ({ batches, rings }) => ({
      batches: [...batches.slice(1), batches[0]],
      rings: rings.map((ring) => ({ ...ring, batchIndex: (ring.batchIndex + 5) % 6 })),
    }),
  ],
])('returns the same ratios when %s', (_name, getPatch) => {
  assertProperty(sixBatchArbitrary, (example) => {
    expect(getLargestChange(listChangesPct(example, getPatch(example.top)))).toBeLessThan(0.05);
  });
});

it('raises the wall ore/coke of six batches when an ore turn moves outward', () => {
  assertProperty(sixBatchArbitrary, (example) => {
    expect(listChangesPct(example, editBatch(example, 4, moveTurnOutward))[WALL]).toBeGreaterThan(0);
  });
});

it('lowers the center ore/coke by 4 % when the center coke gains 5 points', () => {
  assertProperty(sixBatchArbitrary, (example) => {
    const batches = example.top.batches.map((batch, index) => ({
      ...batch,
      share: batch.share + ([-0.05, 0, 0.05][index] ?? 0),
    }));

    expect(listChangesPct(example, { batches })[CENTER]).toBeLessThanOrEqual(-4);
  });
});

it.each([
  [0, 10],
  [1, -8],
])('moves the wall ore/coke with the armor of bell batch %d', (batchIndex, minChangePct) => {
  assertProperty(FURNACE_ARBITRARIES.innerVolumeM3, (innerVolumeM3) => {
    const example = createCharging({ innerVolumeM3, topType: 'bell' });
    const armorM = example.top.throatDiameterM / 2 - example.landings[0].radiusM + 0.2;
    const batches = example.top.batches.map((batch, index) =>
      index === batchIndex ? { ...batch, armorM } : batch,
    );

    expect(listChangesPct(example, { batches })[WALL] / minChangePct).toBeGreaterThanOrEqual(1);
  });
});

it('forms a funnel 0.30 to 0.40 of the radius deep with the typical preset', () => {
  assertProperty(FURNACE_ARBITRARIES.innerVolumeM3, (innerVolumeM3) => {
    const { surfaceM, throatRadiusM } = createCharging({ innerVolumeM3 }).distribution.value;

    expect((Math.max(...surfaceM) - surfaceM[0]) / throatRadiusM).toBeCloseTo(0.35, 1);
  });
});

it('converges to finite layers at the extremes of its inputs', () => {
  const extremeArbitrary = fc.record({
    example: fc
      .record({
        ...FURNACE_ARBITRARIES,
        scale: fc.constantFrom(0.01, 1, 30),
        stocklineDepthM: fc.constantFrom(0.3, 8),
        batches: fc.constant(['coke', 'ore'].map((material) => ({ material, rings: [] }))),
      })
      .map(createCase),
    anglesDeg: fc.array(fc.nat(55), { minLength: 2, maxLength: 24 }),
  });
  assertProperty(extremeArbitrary, ({ example, anglesDeg }) => {
    const rings = anglesDeg.map((angleDeg, index) => ({ batchIndex: index % 2, angleDeg, turns: 1 + index }));
    const distribution = simulateCase({ ...example, top: { ...example.top, rings } });

    expect([listNonFinitePaths(distribution), distribution.iterationCount < 80]).toEqual([[], true]);
  });
});
