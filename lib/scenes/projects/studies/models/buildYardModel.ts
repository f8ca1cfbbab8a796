import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import { buildConveyor, buildShed, buildTrack } from '@/lib/scenes/projects/studies/structures';
import {
  createBeam,
  createBox,
  createCylinder,
  createRidge,
  createRod,
  type Solid,
} from '@/lib/scenes/solids';
import { distributeEvenly } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

/** The materials of the beds, from the front of the model to the back. */
export const BED_MATERIALS = ['ore', 'coal', 'flux', 'ore'] as const;
const BED_LABELS = { ore: 'Iron ore bed', coal: 'Coal bed', flux: 'Flux bed' };
const BED_PITCH = 32;
/** The stock in a bed of the model's dimensions, at a mean bulk density of 1.6 t/m³. */
const REFERENCE_BED_KT = 25;

function buildStackerReclaimer(x: number, z: number): Solid[] {
  const wheel = [x + 24, 11, z + 12] as const;
  const mastTop = [x - 2, 24, z - 1] as const;
  const counterweight = [x - 14, 14, z - 7] as const;
  return [
    createBox('machine', [x, 0.8, z], [10, 4, 7]),
    createCylinder('frameSteel', [x, 4.8, z], 3, 3),
    createBeam('machine', [x, 8, z], wheel, 2),
    createBeam('machine', [x, 8, z], mastTop, 1.5),
    createBeam('machine', [x, 8, z], counterweight, 1.6),
    createBeam('white', mastTop, wheel, 0.4),
    createBeam('white', mastTop, counterweight, 0.4),
    createBox('lightConcrete', [x - 14, 11.5, z - 7], [4, 4, 4]),
    createRod('red', [x + 24.4, 11, z + 11], [x + 23.4, 11, z + 13.4], 3.6),
  ];
}

/** Shows up to four beds, each of `size` kt. */
export function buildYardModel({ count, size }: FacilitySize): FacilityModel {
  const materials = BED_MATERIALS.slice(0, count);
  const depth = materials.length * BED_PITCH + 26;
  const trackZ = depth / 2 - 9;
  const getBedZ = (index: number): number => trackZ - 26 - index * BED_PITCH;
  const beds = materials.flatMap((material, index) => [
    createRidge(material, [-22, 0, getBedZ(index)], [72, 10, 24], 12),
    createRidge(material, [46, 0, getBedZ(index)], [58, 9, 22], 11),
    createBox('frameSteel', [5, 0, getBedZ(index) - 16], [146, 0.9, 2.6]),
    ...buildShed([-72, 0, getBedZ(index) - 15], [8, 11, 8]),
  ]);
  const wagons = distributeEvenly(8, -26, 58).flatMap((x) => [
    createBox('steel', [x, 1, trackZ], [10.6, 3, 3.4]),
    createRidge('ore', [x, 4, trackZ], [9.6, 1.3, 3], 1.5),
  ]);
  return {
    parts: [
      ...beds,
      ...buildStackerReclaimer(8, getBedZ(0) - 16),
      ...(materials.length > 2 ? buildStackerReclaimer(-40, getBedZ(2) - 16) : []),
      ...buildTrack([0, 0, trackZ], 160),
      ...wagons,
      createBox('red', [71, 1, trackZ], [13, 4, 3.2]),
      ...buildShed([-46, 0, trackZ], [24, 12, 14]),
      ...buildConveyor([-54, 3, trackZ - 4], [-72, 9, getBedZ(0) - 15]),
      createBeam('roof', [-72, 8, getBedZ(0) - 14], [-72, 8, getBedZ(materials.length - 1) - 15], 3.4, 2.4),
    ],
    labels: [
      { title: 'Tippler', position: [-46, 13, trackZ] },
      { title: 'Stacker-reclaimer', position: [6, 22, getBedZ(0) - 17] },
      ...materials.slice(0, 3).map((material, index) => ({
        title: BED_LABELS[material],
        position: [material === 'flux' ? 30 : 60, 8, getBedZ(index)] as const,
      })),
    ],
    bounds: [162, 25, depth],
    metersPerUnit: Math.cbrt(size / REFERENCE_BED_KT),
  };
}
