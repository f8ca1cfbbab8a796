import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import { buildShed } from '@/lib/scenes/projects/studies/structures';
import {
  createBeam,
  createBox,
  createCylinder,
  createDuct,
  createLathe,
  createRing,
  type Solid,
} from '@/lib/scenes/solids';
import { distributeEvenly } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

const REFERENCE_FLOW_M3_H = 800;

function buildClarifier(x: number, z: number): Solid[] {
  return [
    createRing('lightConcrete', [x, 0, z], 12, 1.2, 4.4),
    createCylinder('basinWater', [x, 0, z], 11.8, 3.5),
    createCylinder('lightConcrete', [x, 3.5, z], 2, 1.6),
    createBeam('machine', [x - 1, 5.3, z + 0.6], [x + 11, 5.3, z - 6], 1.5, 0.7),
  ];
}

function buildCoolingCells(): Solid[] {
  return [
    createBox('cladding', [20, 0, -21], [40, 11, 13]),
    ...[1.5, 3.5, 5.5].map((y) => createBox('frameSteel', [20, y, -21], [38, 1, 13.6])),
    ...distributeEvenly(4, 5, 35).flatMap((x) => [
      createRing('roof', [x, 11, -21], 4, 0.6, 3),
      createCylinder('coal', [x, 11, -21], 3.8, 1.6),
      createBeam('white', [x - 2.4, 13, -23], [x + 2.4, 13, -19], 0.9, 0.3),
    ]),
  ];
}

export function buildWaterModel({ size }: FacilitySize): FacilityModel {
  return {
    parts: [
      createBox('lightConcrete', [-31, 0, -17], [48, 2.4, 28]),
      createBox('rawWater', [-31, 2.4, -17], [45, 0.3, 25]),
      ...[-42, -14].flatMap((x) => buildClarifier(x, 17)),
      createBox('lightConcrete', [16, 0, 18], [25, 3.6, 18]),
      ...[8, 16, 24].flatMap((x) =>
        [13.8, 22.2].map((z) => createBox('basinWater', [x, 3.6, z], [6.8, 0.3, 7.2])),
      ),
      ...buildShed([44, 0, 19], [19, 8, 13]),
      ...createDuct('roof', 0.9, [-42, 1.5, 5], [-42, 1.5, 1], [42, 1.5, 1], [42, 1.5, 13]),
      ...[10, 30].flatMap((x) =>
        createDuct('roof', 0.8, [x, 1.5, 1], [x, 1.5, -12], [x, 9, -12], [x, 9, -15]),
      ),
      ...buildCoolingCells(),
      createLathe(
        'white',
        [
          [2.2, 0],
          [1.8, 27],
          [7, 32],
          [7, 36],
        ],
        { base: [49, 0, -12] },
      ),
      createLathe(
        'roof',
        [
          [7.4, 0],
          [0, 2.6],
        ],
        { base: [49, 36, -12] },
      ),
    ],
    labels: [
      { title: 'Reservoir', position: [-34, 2.7, -17] },
      { title: 'Clarifiers', position: [-42, 3.6, 22] },
      { title: 'Cooling towers', position: [15, 14, -21] },
      { title: 'Filter beds', position: [16, 4, 22] },
      { title: 'Head tank', position: [49, 37, -10] },
      { title: 'Pump house', position: [45, 4, 25.5] },
    ],
    bounds: [116, 39, 66],
    metersPerUnit: Math.sqrt(size / REFERENCE_FLOW_M3_H),
  };
}
