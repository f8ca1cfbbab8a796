import { createCharging } from '@/__tests__/fixtures/chargingExamples';
import { calculateChuteTrajectory, calculateLandingRadius } from '@/lib/engine/furnace/charging/trajectory';

const REFERENCE_CHUTE = { chuteLengthM: 2.3, chuteFriction: 0.45, entrySpeedMps: 1.5, rotationRpm: 8 };

it.each([
  [0, 0],
  [12, 0.66],
  [24, 1.37],
  [30, 1.74],
  [35, 2.07],
])('lands %d° at %d m from a 2.3 m chute pivoted 3.2 m above the stock', (angleDeg, expectedM) => {
  const trajectory = calculateChuteTrajectory(REFERENCE_CHUTE, angleDeg, 3.2 - 2.3);

  expect(calculateLandingRadius(trajectory)).toBeCloseTo(expectedM, 2);
});

it('solves the default coke angles at 4,000 m³ within one step of the reference', () => {
  const { rings } = createCharging({ innerVolumeM3: 4000 }).top;

  const errorsDeg = [40, 38.5, 36, 33.5, 30.5, 13].map((angleDeg, index) =>
    Math.abs(rings[index].angleDeg - angleDeg),
  );

  expect(Math.max(...errorsDeg)).toBeLessThanOrEqual(0.5);
});

it('stops a stream at the wall and flags it', () => {
  const { landings } = createCharging({
    throatDiameterM: 8,
    rings: [{ batchIndex: 0, angleDeg: 55, turns: 1 }],
  });

  expect(landings[0]).toMatchObject({ radiusM: 4, isHittingWall: true });
});

it('moves only the ore inward with the ore armor of a bell top', () => {
  const bell = { topType: 'bell', throatDiameterM: 8 };
  const [freeCoke] = createCharging(bell).landings;

  const { landings } = createCharging({
    ...bell,
    batches: [{ material: 'coke' }, { material: 'ore', armorM: 1 }],
  });

  expect(landings.map((landing) => landing.radiusM)).toEqual([freeCoke.radiusM, 3]);
});
