import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { interpolateLinear } from '@/lib/core/interpolation';
import type { BatchMaterial } from '@/lib/engine/furnace/charging/batches';
import type { RingLanding } from '@/lib/engine/furnace/charging/ringLandings';
import type { BurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';

/** A layer thinner than this does not hide the layer under it. */
const COVERING_THICKNESS_M = 0.04;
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
  /** Relative to the mean stock level. */
  surfaceM: number[];
  /** 1 where ore is on top, and 0 where coke is. */
  oreCoverage: number[];
  /** The descent since the start of the charge, as a fraction of one charge. */
  descent: number;
}

export function listActiveLandings(landings: readonly RingLanding[]): RingLanding[] {
  return landings.filter((landing) => landing.turns > 0);
}

/** Returns the position in the repeating charge, `elapsedTurns` after the start within `startMaterial`. */
export function getChargeProgress(
  landings: readonly RingLanding[],
  startMaterial: BatchMaterial,
  elapsedTurns: number,
): ChargeProgress {
  const totalTurns = sumBy(landings, (landing) => landing.turns);
  const cokeTurns = sumBy(landings, (landing) => (landing.material === 'coke' ? landing.turns : 0));
  const startTurn =
    startMaterial === 'coke'
      ? START_FRACTION * cokeTurns
      : interpolateLinear(cokeTurns, totalTurns, START_FRACTION);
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
  const { surfaceM, ringSurfacesM, radiiM, cokeThicknessM, oreThicknessM } = distribution;
  const startSurfaceM = ringIndex === 0 ? surfaceM : ringSurfacesM[ringIndex - 1];
  const depositsM = ringSurfacesM[ringIndex].map(
    (heightM, cell) => interpolateLinear(startSurfaceM[cell], heightM, ringFraction) - surfaceM[cell],
  );
  const descentM =
    sumBy([...radiiM.keys()], (cell) => depositsM[cell] * radiiM[cell]) / sumBy(radiiM, (radiusM) => radiusM);
  return {
    surfaceM: depositsM.map((depositM, cell) => surfaceM[cell] + depositM - descentM),
    oreCoverage: depositsM.map((depositM, cell) => {
      const previousOreCoverage =
        getCoverage(oreThicknessM[cell]) * (1 - getCoverage(Math.min(depositM, cokeThicknessM[cell])));
      return Math.max(previousOreCoverage, getCoverage(depositM - cokeThicknessM[cell]));
    }),
    descent: descentM / distribution.chargeThicknessM,
  };
}

/** Returns the highest that the surface gets while ring `ringIndex` is charged. Ring markers lie on it. */
export function getMarkerSurface(distribution: BurdenDistribution, ringIndex: number): number[] {
  const start = getStockState(distribution, { ringIndex, ringFraction: 0 });
  const end = getStockState(distribution, { ringIndex, ringFraction: 1 });
  return start.surfaceM.map((heightM, cell) => Math.max(heightM, end.surfaceM[cell]));
}
