import { interpolateLinear } from '@/lib/core/interpolation';
import grid from './liquidusGrid.json';
import { calculateB2, normalizeOxides, type SlagOxides } from './slagOxides';

interface GridInterval {
  index: number;
  fraction: number;
}

/** Absorbs the floating-point error of normalization at the edges of the grid. */
const EDGE_TOLERANCE = 1e-9;

function findInterval(axis: number[], value: number): GridInterval | null {
  const index = axis.slice(1).findIndex((upperValue) => value <= upperValue + EDGE_TOLERANCE);
  if (index === -1 || value < axis[0] - EDGE_TOLERANCE) return null;
  return { index, fraction: (value - axis[index]) / (axis[index + 1] - axis[index]) };
}

function interpolateInterval({ index, fraction }: GridInterval, getValue: (index: number) => number): number {
  return interpolateLinear(getValue(index), getValue(index + 1), fraction);
}

/**
 * Returns the liquidus in °C of `oxides` normalized to 100, by trilinear interpolation, or null
 * outside B2 0.8 to 1.3, Al2O3 10 to 25 % and MgO 4 to 14 %.
 * The grid is a derived fit (17 °C RMS) to measurements by Osborn, DeVries, Prince and others.
 */
export function calculateSlagLiquidus(oxides: SlagOxides): number | null {
  const normalized = normalizeOxides(oxides);
  const b2Interval = findInterval(grid.b2, calculateB2(normalized));
  const al2o3Interval = findInterval(grid.al2o3Pct, normalized.al2o3);
  const mgoInterval = findInterval(grid.mgoPct, normalized.mgo);
  if (!b2Interval || !al2o3Interval || !mgoInterval) return null;
  return interpolateInterval(b2Interval, (b2Index) =>
    interpolateInterval(al2o3Interval, (al2o3Index) =>
      interpolateInterval(mgoInterval, (mgoIndex) => grid.liquidusC[b2Index][al2o3Index][mgoIndex]),
    ),
  );
}
