import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import type { Position } from '@/lib/scenes/cameraPose';
import {
  buildConveyor,
  buildDustCatcher,
  buildFrame,
  buildShed,
  buildTank,
} from '@/lib/scenes/projects/studies/structures';
import {
  createBox,
  createCylinder,
  createDuct,
  createLathe,
  createRod,
  type Solid,
} from '@/lib/scenes/solids';
import { distributeEvenly, listDirections } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

const REFERENCE_VOLUME_M3 = 4000;
const FURNACE_X = 14;

/** The hearth, tuyeres, bosh and bustle pipe. The bosh ends 20 units above `base` at radius 10. */
export function buildLowerFurnace(base: Position): Solid[] {
  const [x, y, z] = base;
  const bustleProfile = distributeEvenly(9, 0, 2 * Math.PI).map(
    (angle) => [13 + 1.6 * Math.cos(angle), 15 + 1.6 * Math.sin(angle)] as const,
  );
  return [
    createLathe(
      'steel',
      [
        [9.4, 0],
        [8.4, 8],
        [8.4, 12],
        [10, 20],
      ],
      { base },
    ),
    createLathe(
      'hotMetal',
      [
        [8.7, 8.4],
        [8.7, 10.6],
      ],
      { base },
    ),
    createLathe('cladding', bustleProfile, { base }),
    ...listDirections(16).map(([dx, dz]) =>
      createRod(
        'frameSteel',
        [x + 13 * dx, y + 14, z + 13 * dz],
        [x + 8.6 * dx, y + 9.4, z + 8.6 * dz],
        0.55,
      ),
    ),
  ];
}

function buildFurnaceTop(x: number): Solid[] {
  return [
    createBox('frameSteel', [x, 48, 0], [20, 0.8, 20]),
    ...[-3, 3].map((offset) =>
      createLathe(
        'machine',
        [
          [0.8, 0],
          [2.7, 4],
          [2.7, 8],
          [0, 10.5],
        ],
        { base: [x + offset, 51, 0] },
      ),
    ),
    ...[-1, 1].flatMap((side) => [
      ...[-1, 1].flatMap((end) =>
        createDuct(
          'steel',
          1.2,
          [x + 3 * end, 44, 3 * side],
          [x + 7 * end, 51, 7 * side],
          [x + 7 * end, 63, 7 * side],
          [x, 72, 7 * side],
        ),
      ),
      createCylinder('steel', [x, 71, 7 * side], 0.9, 9),
      createCylinder('red', [x, 80, 7 * side], 1.4, 1.5),
    ]),
    createRod('steel', [x, 72, -8.4], [x, 72, 8.4], 1.8),
    ...createDuct('steel', 1.9, [x, 72, 0], [x + 6, 73, 0], [x + 34, 42, 0], [x + 34, 33, 0]),
  ];
}

export function buildFurnaceModel({ size }: FacilitySize): FacilityModel {
  const x = FURNACE_X;
  return {
    parts: [
      createCylinder('lightConcrete', [x, 0, 0], 13, 1.5),
      ...buildLowerFurnace([x, 1.5, 0]),
      createLathe(
        'steel',
        [
          [10, 0],
          [10, 3],
          [6.6, 20],
          [6.6, 23],
          [2.4, 29],
        ],
        { base: [x, 21.5, 0] },
      ),
      ...distributeEvenly(6, 0, 1).map((fraction) =>
        createCylinder('roof', [x, 24 + 17 * fraction, 0], 10.4 - 3.4 * fraction, 0.6),
      ),
      ...buildFrame([x, 0, 0], 23, 48, 3),
      ...buildFurnaceTop(x),
      ...buildDustCatcher([x + 34, 0, 0], 6.5, 34),
      ...buildConveyor([-50, 16, 0], [x - 2, 63, 0]),
      ...[-52, -43.5, -35].flatMap((binX) =>
        [-4.5, 4.5].map((z) => buildTank('lightConcrete', [binX, 0, z], 4, 11)),
      ),
      ...buildShed([-43.5, 11, 0], [27, 5, 18]),
    ],
    labels: [
      { title: 'Stockhouse', position: [-43, 9, 8.5] },
      { title: 'Conveyor', position: [-18, 41, 1] },
      { title: 'Bell-less top', position: [x - 2, 58, 2.5] },
      { title: 'Tuyeres', position: [x + 3, 10.5, 8.4] },
      { title: 'Downcomer', position: [x + 20, 58, 1.5] },
      { title: 'Dust catcher', position: [x + 36, 20, 6] },
    ],
    bounds: [120, 82, 44],
    metersPerUnit: Math.cbrt(size / REFERENCE_VOLUME_M3),
  };
}
