import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import { buildConveyor, buildTrack } from '@/lib/scenes/projects/studies/structures';
import type { SceneColor } from '@/lib/scenes/sceneColors';
import {
  createBeam,
  createBox,
  createCone,
  createCylinder,
  createLathe,
  createRidge,
  createRod,
  type Solid,
} from '@/lib/scenes/solids';
import { distributeEvenly } from '@/lib/scenes/spacing';
import { buildLowerFurnace } from './buildFurnaceModel';
import type { FacilityModel } from './facilityModel';

const REFERENCE_OUTPUT_TPD = 8500;
const FLOOR_Y = 8;
const PIG_COLORS = [
  'hotMetalBright',
  'hotMetalBright',
  'hotMetal',
  'hotMetal',
  'hotMetal',
  'hotMetalDark',
  'hotMetalDark',
  'steel',
  'steel',
  'steel',
] as const;

function buildRunner(
  color: SceneColor,
  [fromX, fromZ]: [number, number],
  [toX, toZ]: [number, number],
): Solid[] {
  return [
    createBeam('coke', [fromX, FLOOR_Y, fromZ], [toX, FLOOR_Y, toZ], 3.6, 1.2),
    createBeam(color, [fromX, FLOOR_Y + 0.6, fromZ], [toX, FLOOR_Y + 0.6, toZ], 1.8, 0.6),
  ];
}

function buildTorpedoCar(x: number, z: number): Solid[] {
  return [
    createRod('steel', [x - 4.5, 3.8, z], [x + 4.5, 3.8, z], 2.7),
    createRod('steel', [x - 7, 3.8, z], [x + 7, 3.8, z], 1.9),
    createCylinder('hotMetal', [x, 6, z], 1.2, 0.9),
    ...[-8.5, 8.5].map((offset) => createBox('machine', [x + offset, 0.8, z], [4, 3.6, 3.2])),
  ];
}

/** The roof covers the rear bay only, so that the runners are visible. */
function buildHall(): Solid[] {
  return [
    createBox('steel', [-26, 0, -6], [60, FLOOR_Y, 46]),
    createBox('cladding', [-26, FLOOR_Y, -28], [59, 18, 1]),
    createRidge('roof', [-26, 26, -25], [62, 2.4, 11]),
    ...[-55, 3].flatMap((x) => [
      ...[-20, -2, 15].map((z) => createBox('frameSteel', [x, FLOOR_Y, z], [1.1, 17, 1.1])),
      createBeam('frameSteel', [x, 25, -28], [x, 25, 16], 1.4),
    ]),
    ...buildLowerFurnace([-28, 4, -9]),
    createLathe(
      'steel',
      [
        [10, 0],
        [10, 3],
        [8, 13],
        [7, 13],
      ],
      { base: [-28, 24, -9] },
    ),
    createLathe(
      'ore',
      [
        [7, 0],
        [0, -2],
      ],
      { base: [-28, 37, -9] },
    ),
    createCylinder('frameSteel', [-37, FLOOR_Y, 7], 1.2, 3.4),
    createRod('machine', [-38, 11, 8], [-31, 10, 3], 1.1),
  ];
}

function buildPigCaster(): Solid[] {
  return [
    createLathe(
      'frameSteel',
      [
        [2.4, 0],
        [3.2, 6],
        [0, 6],
      ],
      { base: [20, 0, 20] },
    ),
    createCylinder('hotMetalBright', [20, 6, 20], 2.5, 0.3),
    createBeam('frameSteel', [24, 1.5, 20], [55, 8, 20], 8, 1.2),
    createBox('frameSteel', [53, 0, 20], [1, 7, 7]),
    ...distributeEvenly(PIG_COLORS.length, 0, 1).flatMap((fraction, index) =>
      [18, 22].map((z) =>
        createBox(PIG_COLORS[index], [26 + 27 * fraction, 2.3 + 5.7 * fraction, z], [2, 1, 2.8]),
      ),
    ),
  ];
}

export function buildCastHouseModel({ size }: FacilitySize): FacilityModel {
  return {
    parts: [
      ...buildHall(),
      ...buildRunner('hotMetalBright', [-28, -1], [-28, 10]),
      ...buildRunner('hotMetal', [-28, 10], [-18, 22]),
      ...buildRunner('hotMetal', [-28, 10], [-42, 22]),
      ...buildRunner('slag', [-26, 7], [17, -9]),
      createCylinder('hotMetalBright', [-18, 6, 22.5], 0.5, 2.8),
      ...buildTrack([-24, 0, 23], 68),
      ...[-42, -18].flatMap((x) => buildTorpedoCar(x, 23)),
      createLathe(
        'cladding',
        [
          [5.5, 0],
          [5.5, 15],
          [2.2, 21],
          [2.2, 38],
          [0, 37],
        ],
        { base: [20, 0, -11] },
      ),
      createCylinder('roof', [20, 11, -11], 5.9, 1.4),
      ...buildConveyor([24, 3, -11], [46, 14, -11]),
      createCone('slag', [47, 0, -11], 12, 10),
      ...buildPigCaster(),
    ],
    labels: [
      { title: 'Iron runner', position: [-28, 9, 3] },
      { title: 'Torpedo car', position: [-42, 4, 25.6] },
      { title: 'Furnace', position: [-28, 36, -16] },
      { title: 'Granulation', position: [20, 30, -9] },
      { title: 'Slag sand', position: [49, 6, -7] },
      { title: 'Pig casting', position: [40, 6, 22] },
    ],
    bounds: [124, 38, 64],
    metersPerUnit: Math.cbrt(size / REFERENCE_OUTPUT_TPD),
  };
}
