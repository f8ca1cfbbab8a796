import { createCharging, parseRings } from '@/__tests__/fixtures/chargingExamples';
import {
  calculatePermeability,
  calculateZoneMean,
  RADIAL_ZONES,
} from '@/lib/engine/furnace/charging/calculatePermeability';
import {
  BULK_PROPERTIES,
  calculateChargeMixes,
  calculateOreCokeRatio,
} from '@/lib/engine/furnace/charging/chargeMixes';
import { estimateCohesiveZone } from '@/lib/engine/furnace/charging/estimateCohesiveZone';
import { simulateBurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';

const COKE_RINGS = '38.5×3 37×3 34.5×2 32×2 29×2 12×4';
const ORE_RINGS = '38.5×3 37×3 34.5×3 32×2';

function measureLayers({ mixes, distribution }) {
  const { cokeThicknessM, oreThicknessM, surfaceM, batchLayers } = distribution.value;
  const permeability = calculatePermeability(distribution.value, mixes);
  return {
    ratios: RADIAL_ZONES.map((zone) =>
      calculateOreCokeRatio(
        mixes,
        calculateZoneMean(cokeThicknessM, zone),
        calculateZoneMean(oreThicknessM, zone),
      ),
    ),
    indexesMm: RADIAL_ZONES.map((zone) => permeability[zone].indexMm),
    funnelDepthM: Math.max(...surfaceM) - surfaceM[0],
    thicknessesM: batchLayers.map(({ thicknessM }) =>
      RADIAL_ZONES.map((zone) => calculateZoneMean(thicknessM, zone)),
    ),
  };
}

/** Matches each of `values` within `tolerance`. */
function matchWithin(values, tolerance) {
  return values.map((value) => expect.closeTo(value, -Math.log10(2 * tolerance)));
}

describe('the reference example of 2,200 m³', () => {
  function measureExample({ ore = ORE_RINGS, cokeArmorM = 0, oreArmorM = 0, ...options }) {
    const batches = [
      { material: 'coke', rings: parseRings(COKE_RINGS), armorM: cokeArmorM },
      { material: 'ore', rings: parseRings(ore), armorM: oreArmorM },
    ];
    return measureLayers(createCharging({ batches, ...options }));
  }

  it.each([
    [{}, [2.6, 5.14, 5.67], [29.4, 24.9, 24.2], 1.34],
    [{ ore: '38.5×4 37×2 34.5×3 32×2' }, [2.59, 5.1, 5.75], [29.4, 24.9, 24.1], 1.35],
    [{ ore: '38.5×4 37×3 34.5×3 32×1' }, [2.52, 5.01, 6.01], [29.6, 25, 23.9], 1.38],
    [{ ore: '38.5×0 37×0 34.5×3 32×2' }, [2.95, 5.9, 4.37], [28.5, 24, 25.9], 1.26],
    [{ ore: '38.5×3 37×3 34.5×3 32×12' }, [2.91, 5.62, 4.65], [28.6, 24.3, 25.5], 1.24],
    [{ ore: '25×3 37×3 34.5×3 32×2' }, [3.46, 5.14, 4.27], [27.5, 24.9, 26.1], 1.09],
    [{ inputs: { stocklineDepthM: 2 } }, [2.7, 5.06, 5.54], [29.1, 25, 24.4], 1.48],
    [{ topType: 'bell' }, [4.6, 4.15, 3.97], [25.6, 26.3, 26.6], 1.62],
    [{ topType: 'bell', cokeArmorM: 0.6 }, [3.84, 3.6, 5.5], [26.8, 27.2, 24.4], 1.61],
    [{ topType: 'bell', oreArmorM: 0.6 }, [5.45, 4.74, 2.94], [24.5, 25.4, 28.6], 1.48],
  ])('returns the tabulated values for %j', (change, ratios, indexesMm, funnelDepthM) => {
    expect(measureExample(change)).toMatchObject({
      ratios: matchWithin(ratios, 0.02),
      indexesMm: matchWithin(indexesMm, 0.1),
      funnelDepthM: matchWithin([funnelDepthM], 0.02)[0],
    });
  });

  it('returns the tabulated thicknesses', () => {
    expect(measureExample({}).thicknessesM).toEqual([
      matchWithin([0.849, 0.61, 0.576], 0.003),
      matchWithin([0.567, 0.805, 0.839], 0.003),
    ]);
  });
});

describe('the reference example of 4,000 m³ with four batches and 8 % nut coke', () => {
  // The example gives its nut coke the bulk density of lump coke.
  beforeEach(() => void jest.replaceProperty(BULK_PROPERTIES.nutCoke, 'densityTPerM3', 0.5));
  afterEach(() => void jest.restoreAllMocks());

  function measureExample(centerSharePct) {
    const { furnace, materials } = createStartingBurden(createFurnace({ innerVolumeM3: 4000 }));
    const mixes = calculateChargeMixes(
      materials.flatMap((material) => {
        const { type, chargeKg } = resolveMaterial(material, furnace);
        if (type !== 'coke') return { type, chargeKg, sizeIndex: BULK_PROPERTIES[type].sizeMm };
        return [
          { type, chargeKg: 0.92 * chargeKg, sizeIndex: 40 },
          { type: 'nutCoke', chargeKg: 0.08 * chargeKg, sizeIndex: 25 },
        ];
      }),
    );
    const batches = [
      { material: 'coke', rings: parseRings('40×3 37.5×3 35×2 32×2 28.5×2') },
      { material: 'coke', sharePct: centerSharePct, rings: parseRings('8×2') },
      { material: 'ore', rings: parseRings('38×3 35.5×3 32.5×3 29.5×2') },
      { material: 'ore', sharePct: 25, rings: parseRings('40×2 38×2') },
    ];
    const { top } = createCharging({ innerVolumeM3: 4000, batches });
    return measureLayers({ mixes, distribution: simulateBurdenDistribution(top, mixes) });
  }

  it('returns the tabulated values', () => {
    expect(measureExample(15)).toEqual({
      ratios: matchWithin([2.6, 5.06, 5.76], 0.02),
      indexesMm: matchWithin([28.9, 24.3, 23.5], 0.1),
      funnelDepthM: matchWithin([1.45], 0.02)[0],
      thicknessesM: [
        [0.577, 0.607, 0.556],
        [0.305, 0.001, 0],
        [0.558, 0.76, 0.628],
        [0.107, 0.179, 0.363],
      ].map((row) => matchWithin(row, 0.003)),
    });
  });

  it('returns the tabulated ratios with 20 % centre coke', () => {
    expect(measureExample(20).ratios).toEqual(matchWithin([2.28, 5.39, 6.16], 0.02));
  });
});

it.each([
  ['noCokeTurns', []],
  [
    'noOreTurns',
    [
      { batchIndex: 0, angleDeg: 30, turns: 2 },
      { batchIndex: 1, angleDeg: 30, turns: 0 },
    ],
  ],
])('fails with %s when a batch has no turns', (error, rings) => {
  expect(createCharging({ rings }).distribution).toEqual({ isOk: false, error });
});

it('skips a batch without a share', () => {
  const batches = [{ material: 'coke' }, { material: 'coke', sharePct: 0, rings: [] }, { material: 'ore' }];

  // `solvedRings` is the solver's state, and records each ring's batch index.
  expect(createCharging({ batches }).distribution.value).toEqual({
    ...createCharging().distribution.value,
    solvedRings: expect.any(Array),
  });
});

it('fails for an empty burden', () => {
  expect(simulateBurdenDistribution(createCharging().top, calculateChargeMixes([]))).toEqual({
    isOk: false,
    error: 'noCoke',
  });
});

describe.each([450, 2200, 5500])('cohesive zone at %d m³', (innerVolumeM3) => {
  function getShape(options) {
    const { distribution, mixes } = createCharging({ innerVolumeM3, ...options });
    return estimateCohesiveZone(distribution.value, mixes).shape;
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
      { batchIndex: 0, angleDeg: 34, turns: 5 },
      { batchIndex: 1, angleDeg: 15, turns: 5 },
    ];

    expect(getShape({ rings })).toBe('v');
  });
});
