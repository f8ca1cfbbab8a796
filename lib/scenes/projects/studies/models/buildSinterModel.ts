import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import {
  buildConveyor,
  buildPrecipitator,
  buildShed,
  buildStack,
  buildTank,
} from '@/lib/scenes/projects/studies/structures';
import {
  createBeam,
  createBox,
  createCylinder,
  createDuct,
  createLathe,
  createRing,
  createRod,
  type Solid,
} from '@/lib/scenes/solids';
import { distributeEvenly, listDirections } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

const REFERENCE_AREA_M2 = 450;
/** The top of the bed, from the ignition hood to the discharge end. */
const BED_COLORS = [
  'hotMetalBright',
  'hotMetal',
  'hotMetalDark',
  'sinter',
  'sinter',
  'sinter',
  'sinter',
  'sinter',
] as const;

function buildStrand(): Solid[] {
  return [
    createBox('frameSteel', [-5, 13, 12], [76, 2.4, 11]),
    ...BED_COLORS.flatMap((color, index) => {
      const x = -26 + 7.5 * index;
      return [
        createBox(color, [x, 15.4, 12], [7.2, 1, 9]),
        createLathe(
          'steel',
          [
            [0.8, 0],
            [0.8, 2.5],
            [3.5, 8],
          ],
          { base: [x, 5, 14] },
        ),
        ...[7, 17].map((z) => createBox('frameSteel', [x + 3.75, 0, z], [0.8, 13, 0.8])),
      ];
    }),
    createBox('brick', [-35, 15.4, 12], [10, 5, 12]),
    ...createDuct('machine', 0.6, [-35, 20, 12], [-35, 24, 12], [-43, 24, 12]),
    ...buildShed([-50, 0, 12], [16, 29, 18]),
    createBox('cladding', [35, 0, 12], [9, 21, 13]),
    ...createDuct('steel', 2.2, [29, 4, 14], [-32, 4, 14], [-32, 11, -20], [-20, 11, -20]),
  ];
}

function buildCooler(x: number, z: number): Solid[] {
  return [
    createRing('steel', [x, 3, z], 16, 7.5, 4),
    createRing('sinter', [x, 7, z], 16, 5.5, 0.7),
    createCylinder('lightConcrete', [x, 0, z], 2.5, 7),
    createBeam('hotMetal', [x - 23, 15, z], [x - 15, 7.6, z], 4.5, 1),
    ...listDirections(8).flatMap(([dx, dz]) => [
      createBeam('frameSteel', [x, 5.5, z], [x + 13 * dx, 5.5, z + 13 * dz], 0.7),
      createCylinder('roof', [x + 18.5 * dx, 0, z + 18.5 * dz], 2, 3.4),
    ]),
  ];
}

export function buildSinterModel({ size }: FacilitySize): FacilityModel {
  return {
    parts: [
      ...buildStrand(),
      ...buildCooler(61, 12),
      ...distributeEvenly(4, -77, -50).map((x) => buildTank('lightConcrete', [x, 0, -26], 4.2, 19)),
      createBox('roof', [-63.5, 20, -26], [34, 2.4, 4]),
      createBox('lightConcrete', [-72, 0, 26], [12, 3, 5]),
      createRod('machine', [-81, 6.6, 26], [-63, 5.8, 26], 3),
      ...buildConveyor([-79, 3, -22], [-79, 9, 24]),
      ...buildConveyor([-64, 4, 26], [-54, 24, 18]),
      ...buildPrecipitator([-4, 0, -20], 34),
      ...createDuct('steel', 2.2, [13, 11, -20], [21, 11, -20], [25, 4, -20], [40, 4, -20]),
      createRod('roof', [27, 5, -23], [27, 5, -17], 4.8),
      ...buildStack([42, 0, -20], 4.4, 68),
    ],
    labels: [
      { title: 'Mixing drum', position: [-72, 8, 28] },
      { title: 'Ignition hood', position: [-35, 20.4, 15] },
      { title: 'Sinter strand', position: [8, 16.4, 14] },
      { title: 'Precipitator', position: [-4, 18, -20] },
      { title: 'Stack', position: [42, 60, -18] },
      { title: 'Circular cooler', position: [68, 7.7, 26] },
    ],
    bounds: [168, 68, 70],
    metersPerUnit: Math.sqrt(size / REFERENCE_AREA_M2),
  };
}
