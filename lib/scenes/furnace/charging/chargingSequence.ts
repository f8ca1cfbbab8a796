import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { interpolateLinear } from '@/lib/core/interpolation';
import type { RingLanding } from '@/lib/engine/furnace/charging/ringLandings';
import type { BurdenDistribution, Layer } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';

/** A layer thinner than this does not hide the layer under it. */
const COVERING_THICKNESS_M = 0.15;
/** The animation starts this far into a batch, so that a still picture shows a partly formed layer. */
const START_FRACTION = 0.45;

export interface ChargeProgress {
  /** An index into the active landings. */
  ringIndex: number;
  /** The part of that ring's turns that is complete. */
  ringFraction: number;
}

/** Each array has one value per radial cell. */
export interface StockState {
  /** The surface height, relative to the stockline. */
  surfaceM: number[];
  /** The top material: 1 where ore is on top, and 0 where coke is. */
  oreCoverage: number[];
  /** The descent since the start of the charge, as a fraction of one charge. */
  descent: number;
}

export function listActiveLandings(landings: readonly RingLanding[]): RingLanding[] {
  return landings.filter((landing) => landing.turns > 0);
}

/** Returns the position in the repeating charge, `elapsedTurns` after the start within batch `startBatchIndex`. */
export function getChargeProgress(
  landings: readonly RingLanding[],
  startBatchIndex: number,
  elapsedTurns: number,
): ChargeProgress {
  const totalTurns = sumBy(landings, (landing) => landing.turns);
  const startTurn = sumBy(landings, ({ batchIndex, turns }) => {
    if (batchIndex === startBatchIndex) return START_FRACTION * turns;
    return batchIndex < startBatchIndex ? turns : 0;
  });
  let remainingTurns = (startTurn + elapsedTurns) % totalTurns;
  for (const [ringIndex, { turns }] of landings.entries()) {
    if (remainingTurns < turns) return { ringIndex, ringFraction: remainingTurns / turns };
    remainingTurns -= turns;
  }
  return { ringIndex: 0, ringFraction: 0 };
}

function getCoverage(thicknessM: number): number {
  return clampValue(thicknessM / COVERING_THICKNESS_M, 0, 1);
}

/** Returns the stock at `progress`. It descends as fast as it is charged, so its mean level is constant. */
export function getStockState(
  distribution: BurdenDistribution,
  { ringIndex, ringFraction }: ChargeProgress,
): StockState {
  const { surfaceM, ringLayers, radiiM } = distribution;
  const depositsM = radiiM.map(() => 0);
  const oreCoverage = radiiM.map(() => 0);
  const coverSurface = ({ material, thicknessM }: Layer, fraction: number): void => {
    for (const [cell, cellM] of thicknessM.entries())
      oreCoverage[cell] = interpolateLinear(
        oreCoverage[cell],
        material === 'ore' ? 1 : 0,
        getCoverage(fraction * cellM),
      );
  };
  for (const layer of distribution.batchLayers) coverSurface(layer, 1);
  for (const [index, layer] of ringLayers.slice(0, ringIndex + 1).entries()) {
    const fraction = index === ringIndex ? ringFraction : 1;
    coverSurface(layer, fraction);
    for (const [cell, cellM] of layer.thicknessM.entries()) depositsM[cell] += fraction * cellM;
  }
  const descentM =
    sumBy([...radiiM.keys()], (cell) => depositsM[cell] * radiiM[cell]) / sumBy(radiiM, (radiusM) => radiusM);
  return {
    surfaceM: depositsM.map((depositM, cell) => surfaceM[cell] + depositM - descentM),
    oreCoverage,
    descent: descentM / distribution.chargeThicknessM,
  };
}

/** Returns the highest that the surface gets while ring `ringIndex` is charged. Ring markers lie on it. */
export function getMarkerSurface(distribution: BurdenDistribution, ringIndex: number): number[] {
  const start = getStockState(distribution, { ringIndex, ringFraction: 0 });
  const end = getStockState(distribution, { ringIndex, ringFraction: 1 });
  return start.surfaceM.map((heightM, cell) => Math.max(heightM, end.surfaceM[cell]));
}
