import { interpolateLinear } from '@/lib/core/interpolation';
import type { Position } from '@/lib/scenes/cameraPose';
import type { SceneColor } from '@/lib/scenes/sceneColors';
import {
  createBeam,
  createBox,
  createLathe,
  createRidge,
  createRod,
  type OutlinePoint,
  type Size,
  type Solid,
} from '@/lib/scenes/solids';
import { distributeEvenly } from '@/lib/scenes/spacing';

const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** A clad building with a window band and a pitched roof along x. */
export function buildShed([x, y, z]: Position, [width, height, depth]: Size): Solid[] {
  return [
    createBox('cladding', [x, y, z], [width, height, depth]),
    createBox('frameSteel', [x, y + 0.68 * height, z], [0.86 * width, 0.12 * height, depth + 0.5]),
    createRidge('roof', [x, y + height, z], [width + 1.2, 0.18 * depth, depth + 1.2]),
  ];
}

/** A tapered chimney with aviation bands. */
export function buildStack(base: Position, radius: number, height: number): Solid[] {
  const getRadius = (fraction: number): number => interpolateLinear(radius, 0.6 * radius, fraction);
  const bands = [
    ['lightConcrete', 0, 0.76],
    ['red', 0.76, 0.84],
    ['white', 0.84, 0.92],
    ['red', 0.92, 1],
  ] as const;
  return [
    ...bands.map(([color, from, to]) =>
      createLathe(
        color,
        [
          [getRadius(from), from * height],
          [getRadius(to), to * height],
        ],
        { base },
      ),
    ),
    createLathe(
      'coal',
      [
        [getRadius(1), height],
        [0, height - 1],
      ],
      { base },
    ),
  ];
}

export function buildTank(color: SceneColor, base: Position, radius: number, height: number): Solid {
  return createLathe(
    color,
    [
      [radius, 0],
      [radius, height],
      [0, height + 0.3 * radius],
    ],
    { base },
  );
}

/** An enclosed belt conveyor on trestles. */
export function buildConveyor(from: Position, to: Position): Solid[] {
  const trestles = [0.3, 0.65].flatMap((fraction) => {
    const [x, y, z] = from.map((start, axis) => interpolateLinear(start, to[axis], fraction));
    return [-1, 1].map((side) =>
      createBeam('frameSteel', [x, 0, z + side * (1 + y / 12)], [x, y, z + side], 0.7),
    );
  });
  return [createBeam('roof', from, to, 3.4, 2.4), ...trestles];
}

/** A square steel frame of `levelCount` braced levels. */
export function buildFrame([x, y, z]: Position, width: number, height: number, levelCount: number): Solid[] {
  const getCorner = (index: number, level: number): Position => [
    x + (CORNERS[index % 4][0] * width) / 2,
    y + (level * height) / levelCount,
    z + (CORNERS[index % 4][1] * width) / 2,
  ];
  return CORNERS.flatMap((_, index) => [
    createBeam('frameSteel', getCorner(index, 0), getCorner(index, levelCount), 1),
    ...distributeEvenly(levelCount, 1, levelCount).flatMap((level) => [
      createBeam('frameSteel', getCorner(index, level), getCorner(index + 1, level), 0.8),
      createBeam(
        'frameSteel',
        getCorner(index, level - (level % 2)),
        getCorner(index + 1, level - 1 + (level % 2)),
        0.4,
      ),
    ]),
  ]);
}

/** A vessel with a conical top and hopper, on a frame. Its top is at `height`. */
export function buildDustCatcher(base: Position, radius: number, height: number): Solid[] {
  return [
    createLathe(
      'steel',
      [
        [0.6, 0.14 * height],
        [radius, 0.42 * height],
        [radius, 0.76 * height],
        [0.25 * radius, height],
      ],
      { base },
    ),
    ...buildFrame(base, 1.7 * radius, 0.45 * height, 1),
  ];
}

/** An electrostatic precipitator: a ribbed casing over a row of hoppers. */
export function buildPrecipitator([x, , z]: Position, length: number): Solid[] {
  return [
    createBox('steel', [x, 7, z], [length, 10, 13]),
    ...distributeEvenly(4, x - 0.375 * length, x + 0.375 * length).flatMap((fieldX) => [
      createLathe(
        'frameSteel',
        [
          [0.4, 0],
          [length / 8, 6],
        ],
        { base: [fieldX, 1, z + 3] },
      ),
      createBox('white', [fieldX, 17, z], [2.6, 1.8, 4]),
    ]),
    ...distributeEvenly(5, x - length / 2, x + length / 2).map((ribX) =>
      createBox('frameSteel', [ribX, 0, z + 6.6], [0.7, 17.3, 0.7]),
    ),
  ];
}

/** A straight track along x. */
export function buildTrack([x, , z]: Position, length: number): Solid[] {
  return [
    createBox('ballast', [x, 0, z], [length, 0.4, 5]),
    ...[-1, 1].map((side) => createBox('steel', [x, 0.4, z + side], [length - 1, 0.3, 0.3])),
  ];
}

/** A 12 m truck, which gives a model its scale. */
export function buildTruck([x, y, z]: Position): Solid[] {
  return [
    createBox('machine', [x - 1.4, y + 1.1, z], [9, 2.3, 2.5]),
    createBox('white', [x + 4.7, y + 0.8, z], [2.5, 2.5, 2.4]),
    ...[-4.5, -3, 4.5].map((offset) =>
      createRod('coal', [x + offset, y + 0.6, z - 1.4], [x + offset, y + 0.6, z + 1.4], 0.6),
    ),
  ];
}

/** Returns the outline of a hemisphere of `radius` whose equator is at `y`. */
export function createDomeOutline(radius: number, y: number): OutlinePoint[] {
  return distributeEvenly(5, 0, Math.PI / 2).map((angle) => [
    radius * Math.cos(angle),
    y + radius * Math.sin(angle),
  ]);
}
