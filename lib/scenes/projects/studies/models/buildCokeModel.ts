import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import {
  buildConveyor,
  buildShed,
  buildStack,
  buildTank,
  buildTrack,
  createDomeOutline,
} from '@/lib/scenes/projects/studies/structures';
import { createBox, createDuct, createLathe, createRidge, createRod, type Solid } from '@/lib/scenes/solids';
import { distributeEvenly } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

const OVEN_PITCH_M = 1.5;
/** Buckstays and standpipes are drawn at every second oven, so that they stay distinct on a phone. */
const OVENS_PER_BUCKSTAY = 2;
const MIN_BATTERY_LENGTH_M = 24;

function buildBattery(length: number): Solid[] {
  const buckstayCount = Math.round(length / OVEN_PITCH_M / OVENS_PER_BUCKSTAY);
  const pushX = 0.15 * length;
  return [
    createBox('lightConcrete', [0, 0, 10], [length + 2, 3, 22]),
    createBox('brick', [0, 3, 10], [length, 10, 17]),
    ...distributeEvenly(buckstayCount, 1 - length / 2, length / 2 - 1).flatMap((x) => [
      createBox('coke', [x, 3, 10], [0.8, 10.4, 18]),
      createBox('steel', [x, 13.4, 3], [0.7, 4, 0.7]),
    ]),
    createBox('machine', [-0.22 * length, 14, 11], [7, 1.6, 13]),
    ...[7, 11, 15].map((z) =>
      createLathe(
        'machine',
        [
          [0.9, 0],
          [1.9, 3.4],
          [0, 3.2],
        ],
        { base: [-0.22 * length, 15.6, z] },
      ),
    ),
    createBox('hotMetalBright', [pushX, 4, 21], [1.8, 8, 6]),
    createBox('frameSteel', [pushX, 1, 26], [17, 3, 5.5]),
    createRidge('hotMetal', [pushX, 4, 26], [16, 2.6, 5], 3),
  ];
}

function buildByProductPlant(x: number): Solid[] {
  return [
    ...[0, 7, 14].map((offset) =>
      createLathe('cladding', [[2.4, 0], ...createDomeOutline(2.4, 29 - offset / 3)], {
        base: [x + offset, 0, -22],
      }),
    ),
    ...[26, 39].map((offset) => buildTank('white', [x + offset, 0, -23], 5.5, 11)),
    ...createDuct('machine', 1, [x, 18, 3], [x, 21, -17], [x + 14, 21, -17], [x + 14, 21, -22]),
  ];
}

/** Shows one battery of `size` ovens at its true length. */
export function buildCokeModel({ size }: FacilitySize): FacilityModel {
  const length = Math.max(MIN_BATTERY_LENGTH_M, size * OVEN_PITCH_M);
  const [coalTowerX, quenchTowerX] = [-length / 2 - 8, length / 2 + 17];
  return {
    parts: [
      ...buildBattery(length),
      createRod('machine', [-length / 2, 18, 3], [length / 2, 18, 3], 1.1),
      ...buildByProductPlant(-2),
      createBox('lightConcrete', [coalTowerX, 0, 10], [14, 30, 17.5]),
      ...buildShed([coalTowerX, 30, 10], [16, 9, 19]),
      ...buildConveyor([coalTowerX - 14, 2, -30], [coalTowerX - 3, 34, 2]),
      ...buildTrack([6, 0, 26], length + 44),
      createBox('lightConcrete', [quenchTowerX, 0, 25], [15, 14, 12]),
      createBox('cladding', [quenchTowerX, 14, 25], [11, 15, 9.5]),
      createBox('coal', [quenchTowerX, 29, 25], [9.4, 0.4, 8]),
      createBox('coal', [quenchTowerX, 0.7, 26], [15.6, 6.5, 6]),
      ...buildStack([coalTowerX + 8, 0, -22], 3.8, 68),
    ],
    labels: [
      { title: 'Coal tower', position: [coalTowerX, 40, 14] },
      { title: 'Oven battery', position: [-0.35 * length, 8, 19] },
      { title: 'Charging car', position: [-0.22 * length, 19, 11] },
      { title: 'Hot coke', position: [0.15 * length, 5.5, 27] },
      { title: 'By-products', position: [5, 28, -22] },
      { title: 'Quench tower', position: [quenchTowerX, 12, 31] },
    ],
    bounds: [length + 60, 68, 68],
    metersPerUnit: 1,
  };
}
