import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import {
  buildConveyor,
  buildPrecipitator,
  buildShed,
  buildStack,
} from '@/lib/scenes/projects/studies/structures';
import { createBox, createCone, createDuct, createRod, type Solid } from '@/lib/scenes/solids';
import { distributeEvenly } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

const REFERENCE_AREA_M2 = 340;

function buildBallingDisc(x: number, z: number): Solid[] {
  return [
    createBox('lightConcrete', [x, 0, z - 1.5], [4, 6, 4]),
    createRod('machine', [x, 6.4, z], [x, 7.6, z + 1.2], 5),
    createRod('ore', [x, 7.5, z + 1.1], [x, 7.85, z + 1.45], 4.3),
  ];
}

function buildInduratingMachine(): Solid[] {
  return [
    createBox('frameSteel', [7, 0, 4], [78, 8, 12]),
    createRod('steel', [-30, 9, 4], [-10, 9, 4], 4.6),
    createRod('brick', [-10, 9.6, 4], [22, 9.6, 4], 5.7),
    createRod('steel', [22, 9, 4], [45, 9, 4], 4.6),
    ...distributeEvenly(7, -7, 19).map((x) => createRod('hotMetal', [x, 10.5, 8], [x, 10.5, 10.6], 1.1)),
    ...distributeEvenly(11, -29, 43).map((x) => createRod('steel', [x, 6, 10], [x, 2, 14], 0.9)),
    createRod('steel', [-31, 2, 14], [45, 2, 14], 1.6),
    ...createDuct('cladding', 2.2, [34, 12, 4], [34, 22, 4], [-20, 22, 4], [-20, 12, 4]),
    ...[-3, 6, 15].map((x) => createRod('cladding', [x, 22, 4], [x, 14, 4], 1.3)),
  ];
}

export function buildPelletModel({ size }: FacilitySize): FacilityModel {
  return {
    parts: [
      ...buildShed([-54, 0, -8], [34, 22, 24]),
      ...[-66, -54, -42].flatMap((x) => buildBallingDisc(x, 18)),
      createBox('roof', [-52, 0, 26], [38, 1.6, 2.6]),
      ...buildConveyor([-34, 1, 26], [-32, 11, 6]),
      ...buildInduratingMachine(),
      ...buildPrecipitator([-8, 0, -22], 26),
      ...createDuct('steel', 1.9, [-26, 6, 0], [-26, 11, -22], [-20, 11, -22]),
      ...createDuct('steel', 1.9, [5, 11, -22], [12, 11, -22], [16, 4, -22], [26, 4, -22]),
      ...buildStack([26, 0, -22], 3.6, 56),
      ...buildConveyor([44, 4, 4], [61, 16, 13]),
      createCone('sinter', [61, 0, 15], 13, 11),
    ],
    labels: [
      { title: 'Grinding', position: [-54, 25, -6] },
      { title: 'Balling discs', position: [-54, 8, 19.5] },
      { title: 'Travelling grate', position: [6, 10.5, 10.6] },
      { title: 'Hot air return', position: [20, 24, 4] },
      { title: 'Stack', position: [26, 49, -20] },
      { title: 'Fired pellets', position: [63, 5, 21] },
    ],
    bounds: [152, 56, 64],
    metersPerUnit: Math.sqrt(size / REFERENCE_AREA_M2),
  };
}
