import { createCharging, createPermeability } from '@/__tests__/fixtures/chargingExamples';
import {
  calculateChargeIndex,
  calculatePermeability,
} from '@/lib/engine/furnace/charging/calculatePermeability';
import { calculateErgunResistance } from '@/lib/engine/furnace/charging/chargeMixes';

const MIXES = { coke: { sizeMm: 40, resistancePerM: 100 }, ore: { sizeMm: 10, resistancePerM: 400 } };

it.each([
  ['coke', 40, 233],
  ['sinter', 13, 1250],
  ['pellet', 11, 1311],
  ['ore', 18, 1087],
])('assigns %s of %d mm a resistance of %d per metre', (type, sizeIndex, expectedPerM) => {
  expect(calculateErgunResistance({ type, sizeIndex })).toBeCloseTo(expectedPerM, 0);
});

it('assigns the default 2,200 m³ charge an index of 26.2 mm', () => {
  expect(calculateChargeIndex(createCharging().mixes)).toBeCloseTo(26.2, 1);
});

it('weights the sizes by layer thickness', () => {
  const permeability = calculatePermeability({ cokeThicknessM: [0.6], oreThicknessM: [0.4] }, MIXES);

  expect(permeability.middle.indexMm).toBeCloseTo(0.6 * 40 + 0.4 * 10);
});

it('divides the gas by the inverse square root of resistance', () => {
  // Coke fills a quarter of the area, so the center is 3/4 coke: 175 per metre against 400 elsewhere.
  const { centre, wall } = calculatePermeability({ cokeThicknessM: [1, 0], oreThicknessM: [0, 1] }, MIXES);

  expect(centre.gasSharePct / wall.gasSharePct).toBeCloseTo(Math.sqrt(400 / 175));
});

it('raises center permeability with center coke', () => {
  const getCenterIndex = (presetId) => createPermeability({ presetId }).value.permeability.centre.indexMm;

  expect(getCenterIndex('typical')).toBeGreaterThan(getCenterIndex('noCenterCoke'));
});

describe.each([250, 450, 1000, 2200, 4000, 6000])('default targets at %d m³', (innerVolumeM3) => {
  it.each(['bellless', 'bell'])('are met by the default %s top', (topType) => {
    expect(createPermeability({ innerVolumeM3, topType }).value.status).toBe('green');
  });

  it('are missed without center coke', () => {
    expect(createPermeability({ innerVolumeM3, presetId: 'noCenterCoke' }).value.status).not.toBe('green');
  });
});

it('rejects a lower target above its upper target', () => {
  expect(createPermeability({}, { wall: { min: 30, max: 20 } }).error).toMatch(/Wall from.*higher than/);
});
