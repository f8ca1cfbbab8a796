import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import {
  buildDustCatcher,
  buildFrame,
  buildShed,
  createDomeOutline,
} from '@/lib/scenes/projects/studies/structures';
import { createBox, createCylinder, createDuct, createLathe, type Solid } from '@/lib/scenes/solids';
import { listDirections } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

const REFERENCE_GAS_KNM3_H = 550;

function buildGasHolder(x: number, z: number): Solid[] {
  return [
    createCylinder('cladding', [x, 0, z], 16, 42),
    createLathe(
      'roof',
      [
        [16.6, 0],
        [10, 3],
        [3, 4],
        [3, 6],
        [0, 7],
      ],
      { base: [x, 42, z] },
    ),
    ...[14, 28].map((y) => createCylinder('frameSteel', [x, y, z], 16.9, 0.6)),
    ...listDirections(14).map(([dx, dz]) =>
      createBox('steel', [x + 16 * dx, 0, z + 16 * dz], [0.8, 42, 0.8]),
    ),
  ];
}

export function buildGasCleaningModel({ size }: FacilitySize): FacilityModel {
  return {
    parts: [
      ...createDuct('steel', 2, [-62, 54, 4], [-48, 41, 4], [-48, 34, 4]),
      ...buildDustCatcher([-48, 0, 4], 7.5, 35),
      ...createDuct('steel', 1.6, [-45, 29, 4], [-35, 47, 4], [-25, 47, 4], [-25, 40, 4]),
      createLathe('roof', [[0.8, 3], [4.6, 9], ...createDomeOutline(4.6, 37)], { base: [-25, 0, 4] }),
      ...[18, 26, 34].map((y) => createCylinder('cladding', [-25, y, 4], 5.8, 0.5)),
      ...buildFrame([-25, 0, 4], 9, 12, 1),
      createLathe('cladding', [[3, 0], ...createDomeOutline(3, 17)], { base: [-11, 0, 8] }),
      ...createDuct('steel', 1.3, [-25, 13, 4], [-11, 13, 8]),
      ...createDuct('machine', 1.4, [-11, 19, 8], [-11, 24, 8], [1, 24, 16], [1, 10, 16]),
      ...buildShed([7, 0, 17], [22, 9, 13]),
      ...createDuct('machine', 1.4, [18, 5, 17], [58, 5, 17], [58, 50, 17]),
      ...createDuct('machine', 1.3, [31, 5, 17], [31, 5, 4]),
      ...buildGasHolder(28, -8),
      ...buildFrame([58, 0, 17], 5, 42, 4),
      createLathe(
        'hotMetal',
        [
          [0.8, 0],
          [2, 2.5],
          [1.4, 5],
          [0, 9],
        ],
        { base: [58, 50, 17] },
      ),
    ],
    labels: [
      { title: 'Dust catcher', position: [-46, 20, 11] },
      { title: 'Scrubber', position: [-24, 38, 8] },
      { title: 'Demister', position: [-10, 8, 11] },
      { title: 'Recovery turbine', position: [9, 5, 23.5] },
      { title: 'Gas holder', position: [28, 46, -4] },
      { title: 'Flare', position: [58, 54, 17] },
    ],
    bounds: [130, 59, 56],
    metersPerUnit: Math.cbrt(size / REFERENCE_GAS_KNM3_H),
  };
}
