import type { Drawing, Point, Shape } from '@/lib/charts/drawing';
import type { ColorName } from '@/lib/display/tokens';
import { buildCallout } from './annotations';

const CENTER = { x: 76, y: 80 };
const NUCLEUS_RADIUS = 40;
const GRANULE_RADIUS = 74;
const FINE_RADIUS = 6.5;
const FINE_RINGS = [
  { radius: 49, count: 20 },
  { radius: 64, count: 27 },
];
const FINE_COLORS: readonly ColorName[] = ['ore', 'ore', 'flux', 'ore', 'ore', 'coke', 'ore'];

function calculateFinePosition(ring: { radius: number; count: number }, index: number): Point {
  const angleRad = (2 * Math.PI * index) / ring.count;
  return { x: CENTER.x + ring.radius * Math.cos(angleRad), y: CENTER.y + ring.radius * Math.sin(angleRad) };
}

/** A schematic section through one granule of sinter mix. */
export function buildGranuleDrawing(width: number): Drawing {
  const textX = Math.max(CENTER.x + GRANULE_RADIUS + 16, width - 120);
  const outerRing = FINE_RINGS[1];
  const fines = FINE_RINGS.flatMap((ring) =>
    Array.from({ length: ring.count }, (_, index): Shape => ({
      kind: 'circle',
      ...calculateFinePosition(ring, index),
      radius: FINE_RADIUS,
      fill: FINE_COLORS[index % FINE_COLORS.length],
      stroke: 'steel',
      strokeWidth: 0.5,
    })),
  );
  return {
    width,
    height: 2 * CENTER.y,
    description: 'A granule: one coarse nucleus, coated with fine ore, flux and coke breeze held by water.',
    shapes: [
      { kind: 'circle', ...CENTER, radius: GRANULE_RADIUS, fill: 'primarySurface', stroke: 'primary' },
      { kind: 'circle', ...CENTER, radius: NUCLEUS_RADIUS, fill: 'ore' },
      ...fines,
      ...buildCallout('Water film', { x: CENTER.x + 16, y: CENTER.y - GRANULE_RADIUS + 2 }, textX),
      ...buildCallout('Fine ore', calculateFinePosition(outerRing, 24), textX),
      ...buildCallout('Coarse nucleus', { x: CENTER.x, y: CENTER.y - 7 }, textX),
      ...buildCallout('Flux', calculateFinePosition(outerRing, FINE_COLORS.indexOf('flux')), textX),
      ...buildCallout('Coke breeze', calculateFinePosition(outerRing, FINE_COLORS.indexOf('coke')), textX),
    ],
  };
}
