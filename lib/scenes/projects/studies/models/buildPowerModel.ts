import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import { buildFrame, buildShed, buildStack } from '@/lib/scenes/projects/studies/structures';
import {
  createBeam,
  createBox,
  createCylinder,
  createDuct,
  createLathe,
  createRod,
  type Solid,
} from '@/lib/scenes/solids';
import { distributeEvenly, listDirections } from '@/lib/scenes/spacing';
import type { FacilityModel } from './facilityModel';

const REFERENCE_POWER_MW = 60;

function buildCoolingTower(x: number, z: number): Solid[] {
  const hyperbola = distributeEvenly(9, 4, 52).map((y) => [11 * Math.hypot(1, (y - 40) / 27), y] as const);
  return [
    createCylinder('basinWater', [x, 0, z], 20, 0.8),
    createLathe('lightConcrete', [...hyperbola, [11.2, 52]], { base: [x, 0, z] }),
    createLathe(
      'frameSteel',
      [
        [11.2, 52],
        [10.2, 40],
        [0, 40],
      ],
      { base: [x, 0, z] },
    ),
    ...listDirections(16).map(([dx, dz]) =>
      createBox('lightConcrete', [x + 17.6 * dx, 0.8, z + 17.6 * dz], [0.9, 3.6, 0.9]),
    ),
  ];
}

function buildSwitchyard(z: number): Solid[] {
  return [
    ...[20, 32, 44].flatMap((x) => [
      createBox('steel', [x, 0, z], [6, 4.5, 4.5]),
      ...[-2, 0, 2].map((offset) => createBox('white', [x + offset, 4.5, z], [0.6, 3, 0.6])),
    ]),
    ...[14, 26, 38, 50].map((x) => createBox('cladding', [x, 0, z], [0.7, 12, 0.7])),
    createBeam('cladding', [13, 12, z], [51, 12, z], 0.9),
  ];
}

export function buildPowerModel({ size }: FacilitySize): FacilityModel {
  return {
    parts: [
      createBox('steel', [-16, 4, -12], [16, 34, 16]),
      createBox('roof', [-16, 42, -12], [23, 1.4, 23]),
      createRod('white', [-24, 39, -5], [-8, 39, -5], 1.8),
      ...buildFrame([-16, 0, -12], 20, 42, 4),
      ...[-16, -12, -8].map((z) => createRod('hotMetal', [-8.5, 24, z], [-7.2, 24, z], 1.1)),
      createBeam('frameSteel', [-24, 32, -14], [-36, 8, -14], 7, 5),
      createBeam('frameSteel', [-34, 8, -14], [-48, 6, -14], 5, 4.5),
      ...buildStack([-49, 0, -14], 4, 68),
      ...createDuct('machine', 1.4, [2, 3, -31], [2, 3, -12], [2, 19, -12], [-8, 19, -12]),
      ...createDuct('white', 0.8, [-14, 39, -5], [-14, 39, 2], [-14, 22, 2], [-14, 17, 12]),
      ...buildShed([-20, 0, 18], [48, 14, 20]),
      ...buildCoolingTower(35, -10),
      ...buildSwitchyard(24),
    ],
    labels: [
      { title: 'Stack', position: [-49, 60, -12] },
      { title: 'Turbine hall', position: [-24, 7, 28] },
      { title: 'Gas-fired boiler', position: [-14, 43, -10] },
      { title: 'Cooling tower', position: [37, 46, 1] },
      { title: 'Switchyard', position: [32, 4, 26] },
    ],
    bounds: [116, 68, 66],
    metersPerUnit: Math.cbrt(size / REFERENCE_POWER_MW),
  };
}
