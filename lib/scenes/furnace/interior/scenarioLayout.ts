import type { Point } from '@/lib/charts/drawing';
import { interpolateLinear } from '@/lib/core/interpolation';
import {
  getInnerRadius,
  getOuterRadius,
  getStackY,
  type VesselLayout,
} from '@/lib/scenes/furnace/charging/vesselLayout';
import type { InteriorLayout } from './interiorLayout';

// Positions on a section face that both the geometry and the labels of a scenario use.

export const SCENARIO_IDS = [
  'hanging',
  'slip',
  'channelling',
  'chilled-hearth',
  'scaffold',
  'tuyere-water-leak',
  'hearth-breakout',
] as const;
export type ScenarioId = (typeof SCENARIO_IDS)[number];

const CHANNEL_RADIUS_FRACTION = 0.66;

/** Returns the point at `fraction` of the inner radius at elevation `y`. */
export function getSectionPoint(layout: VesselLayout, fraction: number, y: number): Point {
  return { x: fraction * getInnerRadius(layout, y), y };
}

export function getBleederPoint(layout: VesselLayout): Point {
  return { x: 1.3 * layout.throatRadiusM, y: layout.summitY };
}

/** Returns the underside of a hanging burden. */
export function getArchY(layout: VesselLayout, fraction: number): number {
  return getStackY(layout, 0.68) + 0.45 * layout.throatRadiusM * (1 - fraction ** 2);
}

/** Returns the center line of a gas channel, from the melting line at `along` 0 to the stock at 1. */
export function getChannelPoint(layout: InteriorLayout, along: number): Point {
  const y = interpolateLinear(
    layout.getMeltingY(CHANNEL_RADIUS_FRACTION),
    layout.getSurfaceY(CHANNEL_RADIUS_FRACTION),
    along,
  );
  const deviation = 0.07 * Math.sin(3 * Math.PI * along) + 0.025 * Math.sin(8 * Math.PI * along);
  return getSectionPoint(layout, CHANNEL_RADIUS_FRACTION + deviation, y);
}

/** Returns the inner edge of a scaffold, from its foot at `along` 0 to its top at 1. */
export function getScaffoldPoint(layout: VesselLayout, along: number): Point {
  const bulge = Math.sin(Math.PI * along ** 1.7) ** 0.8 * (1 + 0.07 * Math.sin(34 * along));
  return getSectionPoint(layout, 1 - 0.52 * bulge, getStackY(layout, interpolateLinear(0.14, 0.66, along)));
}

/** Returns the jet of a breakout, from the shell at `along` 0 to the floor at 1. */
export function getJetPoint(layout: VesselLayout, along: number): Point {
  const breachY = -0.35 * layout.profile.sumpDepthM;
  return {
    x: getOuterRadius(layout, breachY) + 0.44 * layout.hearthRadiusM * along,
    y: interpolateLinear(breachY, layout.baseY, along ** 2),
  };
}
