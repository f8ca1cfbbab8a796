import { DARK_COLORS } from '@/lib/display/tokens';
import type { Position } from '@/lib/scenes/cameraPose';

export type Size = readonly [width: number, height: number, depth: number];
export type Profile = readonly (readonly [radius: number, y: number])[];

export const PART_COLORS = {
  ground: '#252E3A',
  plot: '#424E5F',
  road: '#1A2029',
  ballast: '#4A4540',
  grass: '#23402F',
  tree: '#3D7550',
  concrete: '#A3A8AC',
  cladding: '#CBD5E1',
  roof: '#4273B3',
  steel: '#97A7BC',
  darkSteel: '#62738B',
  machine: '#E2B33C',
  white: '#E6EAEF',
  red: '#C4483E',
  brick: '#A98468',
  water: '#3F9BCB',
  rawWater: '#35707F',
  sinter: '#7A5647',
  ore: DARK_COLORS.ore,
  coke: DARK_COLORS.coke,
  coal: '#1D2127',
  flux: DARK_COLORS.flux,
  slag: DARK_COLORS.slag,
  highlight: DARK_COLORS.primary,
  hotMetal: DARK_COLORS.hotMetal,
  hotMetalBright: DARK_COLORS.hotMetalBright,
  hotMetalDark: DARK_COLORS.hotMetalDark,
};

export type PartColor = keyof typeof PART_COLORS;

/** A solid of a block model, as plain data. `base` is the center of its bottom face. */
export type Part = { color: PartColor } & (
  | { kind: 'box'; base: Position; size: Size }
  /** A triangular prism along x, whose top edge ends `hipLength` short of each end. */
  | { kind: 'ridge'; base: Position; size: Size; hipLength: number }
  /** `profile` runs from the bottom up the outside, and is revolved about the vertical. */
  | { kind: 'lathe'; base: Position; profile: Profile }
  | { kind: 'rod'; from: Position; to: Position; radius: number }
  | { kind: 'beam'; from: Position; to: Position; width: number; height: number }
);

export function createBox(color: PartColor, base: Position, size: Size): Part {
  return { kind: 'box', color, base, size };
}

export function createRidge(color: PartColor, base: Position, size: Size, hipLength = 0): Part {
  return { kind: 'ridge', color, base, size, hipLength };
}

export function createLathe(color: PartColor, base: Position, ...profile: Profile): Part {
  return { kind: 'lathe', color, base, profile };
}

export function createRod(color: PartColor, from: Position, to: Position, radius: number): Part {
  return { kind: 'rod', color, from, to, radius };
}

export function createBeam(
  color: PartColor,
  from: Position,
  to: Position,
  width: number,
  height = width,
): Part {
  return { kind: 'beam', color, from, to, width, height };
}

export function createCylinder(color: PartColor, base: Position, radius: number, height: number): Part {
  return createRod(color, base, [base[0], base[1] + height, base[2]], radius);
}

export function createCone(color: PartColor, base: Position, radius: number, height: number): Part {
  return createLathe(color, base, [radius, 0], [0, height]);
}

/** An annular wall of rectangular section, centered on `radius`. */
export function createRing(
  color: PartColor,
  base: Position,
  radius: number,
  width: number,
  height: number,
): Part {
  const [inner, outer] = [radius - width / 2, radius + width / 2];
  return createLathe(color, base, [outer, 0], [outer, height], [inner, height], [inner, 0]);
}

/** Returns the profile of a hemisphere of `radius` whose equator is at `y`. */
export function createDomeProfile(radius: number, y: number): Profile {
  return distributeEvenly(5, 0, Math.PI / 2).map((angle) => [
    radius * Math.cos(angle),
    y + radius * Math.sin(angle),
  ]);
}

/** Returns `count` values from `first` to `last`, or their mean when `count` is 1. */
export function distributeEvenly(count: number, first: number, last: number): number[] {
  if (count === 1) return [(first + last) / 2];
  return Array.from({ length: count }, (_, index) => first + ((last - first) * index) / (count - 1));
}

/** Returns `count` horizontal unit vectors at equal angles. */
export function listDirections(count: number): (readonly [x: number, z: number])[] {
  return distributeEvenly(count + 1, 0, 2 * Math.PI)
    .slice(1)
    .map((angle) => [Math.cos(angle), Math.sin(angle)]);
}
