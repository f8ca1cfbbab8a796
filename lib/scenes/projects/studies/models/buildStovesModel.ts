import { countStoves } from '@/lib/engine/projects/studies/facilityReferences';
import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import { buildShed, buildStack, createDomeOutline } from '@/lib/scenes/projects/studies/structures';
import {
  createBox,
  createCylinder,
  createDuct,
  createLathe,
  createRod,
  type Solid,
} from '@/lib/scenes/solids';
import { distributeEvenly } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

const REFERENCE_BLAST_NM3_MIN = 6000;
const STOVE_PITCH = 16;

function buildStove(x: number): Solid[] {
  return [
    createCylinder('lightConcrete', [x, 0, 0], 6.6, 1.5),
    createLathe('cladding', [[5.4, 0], [5.4, 31], [6.7, 34], ...createDomeOutline(6.7, 38)], {
      base: [x, 1.5, 0],
    }),
    ...[10, 20, 30].map((y) => createCylinder('frameSteel', [x, y, 0], 5.8, 0.6)),
    createRod('hotMetalDark', [x, 25, 4], [x, 25, 13], 1.4),
    createBox('machine', [x, 23, 8.5], [3.6, 6.5, 1.2]),
    createRod('roof', [x, 4, 4], [x, 4, 16], 1),
    createBox('frameSteel', [x + 4, 0, 13], [0.9, 24, 0.9]),
    createRod('frameSteel', [x, 3, -4], [x, 3, -13], 1.4),
  ];
}

export function buildStovesModel({ size }: FacilitySize): FacilityModel {
  const stoveCount = countStoves(size);
  const halfSpan = ((stoveCount - 1) * STOVE_PITCH) / 2;
  const [firstX, lastX] = [10 - halfSpan, 10 + halfSpan];
  const blowerX = firstX - 27;
  return {
    parts: [
      ...distributeEvenly(stoveCount, firstX, lastX).flatMap(buildStove),
      createRod('hotMetalDark', [firstX - 3, 25, 13], [lastX + 18, 25, 13], 2),
      createRod('hotMetalBright', [lastX + 18, 25, 13], [lastX + 18.3, 25, 13], 1.5),
      ...buildShed([blowerX, 0, 4], [24, 13, 18]),
      createBox('steel', [blowerX - 4, 0, -11], [9, 19, 8]),
      ...createDuct('roof', 1.4, [blowerX, 4, 12], [blowerX, 4, 16], [lastX + 2, 4, 16]),
      createRod('frameSteel', [firstX - 2, 3, -13], [lastX + 16, 3, -13], 2),
      ...buildStack([lastX + 16, 0, -13], 3.6, 64),
    ],
    labels: [
      { title: 'Blower house', position: [blowerX, 15, 6] },
      { title: 'Cold blast', position: [firstX - 9, 4.5, 17] },
      { title: 'Stove dome', position: [firstX + STOVE_PITCH, 45, 2] },
      { title: 'Chequers', position: [firstX + STOVE_PITCH + 1, 15, 5.4] },
      { title: 'Stack', position: [lastX + 16, 57, -11] },
      { title: 'Hot blast main', position: [lastX + 13, 25, 15] },
    ],
    bounds: [2 * halfSpan + 66, 64, 44],
    metersPerUnit: Math.cbrt(size / REFERENCE_BLAST_NM3_MIN),
  };
}
