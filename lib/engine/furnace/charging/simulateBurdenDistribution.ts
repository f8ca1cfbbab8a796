import { sumBy } from '@/lib/core/arithmetic';
import { calculateCircleArea, convertToRadians } from '@/lib/core/geometry';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { BatchMaterial, ChargeMixes, Mix } from './chargeMixes';
import { listRingLandings, type FurnaceTop, type RingLanding } from './ringLandings';

/*
 * The surface is a smooth maximum (log-sum-exp) of one ridge per ring, so every ring shows in it. The
 * constants are chosen, not measured. Evidence level: derived, unvalidated.
 */
const CELL_COUNT = 40;
/** The spread height is the larger of these fractions of the throat diameter and of the charge thickness. */
const SPREAD_FRACTIONS = { throatDiameter: 0.03, chargeThickness: 1 / 12 };
/** The stream width is the sum of these fractions of the throat diameter and of the fall. */
const STREAM_WIDTH_FRACTIONS = { throatDiameter: 0.02, fall: 0.08 };
/** Stock rods read the surface at this fraction of the throat radius. */
const STOCKLINE_RADIUS_FRACTION = 0.9;
const VOLUME_TOLERANCE = 1e-4;
/** The volume tolerance of an edit's preview. It moves a permeability index by less than 0.01 mm. */
const PREVIEW_VOLUME_TOLERANCE = 1e-3;
const RELAXATION_EXPONENT = 1.3;
const MAX_ITERATION_COUNT = 80;

export interface Layer {
  material: BatchMaterial;
  thicknessM: number[];
}

/** The steady layers of one charge. Each array of numbers has one value per radial cell, from the axis outward. */
export interface BurdenDistribution {
  throatRadiusM: number;
  /** Cell centers. */
  radiiM: number[];
  /** The totals of the coke batches and of the ore batches. */
  cokeThicknessM: number[];
  oreThicknessM: number[];
  /** One per batch that has a share, in charging order. */
  batchLayers: Layer[];
  /** One per ring that has turns, in charging order. */
  ringLayers: Layer[];
  /** The top of the last layer, relative to the stockline. */
  surfaceM: number[];
  /** The descent of the stock per charge. */
  chargeThicknessM: number;
  iterationCount: number;
  /** The solved rings, from which the simulation of a similar matrix can start. */
  solvedRings: readonly RingState[];
}

export type DistributionFailure =
  'noCoke' | 'noOre' | 'noCokeBatch' | 'noOreBatch' | 'noCokeTurns' | 'noOreTurns';

interface Grid {
  radiiM: number[];
  areasM2: number[];
  throatAreaM2: number;
  chargeThicknessM: number;
  spreadHeightM: number;
}

interface RingState {
  batchIndex: number;
  angleDeg: number | null;
  volumeM3: number;
  /** exp(−drop of the ring's ridge ÷ spread height), per cell. */
  kernel: number[];
  /** The unknown of the iteration. */
  weight: number;
}

interface BatchState {
  material: BatchMaterial;
  rings: RingState[];
}

function createGrid(throatDiameterM: number, { coke, ore }: ChargeMixes, cellCount: number): Grid {
  const cellWidthM = throatDiameterM / 2 / cellCount;
  const radiiM = Array.from({ length: cellCount }, (_, cell) => (cell + 0.5) * cellWidthM);
  const throatAreaM2 = calculateCircleArea(throatDiameterM);
  const chargeThicknessM = (coke.volumeM3 + ore.volumeM3) / throatAreaM2;
  return {
    radiiM,
    areasM2: radiiM.map((radiusM) => 2 * Math.PI * radiusM * cellWidthM),
    throatAreaM2,
    chargeThicknessM,
    spreadHeightM: Math.max(
      SPREAD_FRACTIONS.throatDiameter * throatDiameterM,
      SPREAD_FRACTIONS.chargeThickness * chargeThicknessM,
    ),
  };
}

/** The ridge is a hyperbola, rounded by the stream width, whose asymptotes are the two slopes of `mix`. */
function calculateKernel(landing: RingLanding, mix: Mix, throatDiameterM: number, grid: Grid): number[] {
  const widthM =
    STREAM_WIDTH_FRACTIONS.throatDiameter * throatDiameterM +
    STREAM_WIDTH_FRACTIONS.fall * landing.trajectory.startHeightM;
  const innerSlope = Math.tan(convertToRadians(mix.innerSlopeDeg));
  const outerSlope = Math.tan(convertToRadians(mix.outerSlopeDeg));
  return grid.radiiM.map((radiusM) => {
    const offsetM = radiusM - landing.radiusM;
    const dropM =
      (offsetM < 0 ? innerSlope : outerSlope) * (Math.sqrt(offsetM * offsetM + widthM * widthM) - widthM);
    return Math.exp(-dropM / grid.spreadHeightM);
  });
}

/**
 * Returns the batches that have a share. A ring that is among `solvedRings` takes its kernel, and its weight per unit of
 * volume. Any other starts with the weight that a level layer would have.
 */
function createBatchStates(
  top: FurnaceTop,
  landings: RingLanding[],
  mixes: ChargeMixes,
  grid: Grid,
  solvedRings: readonly RingState[],
): BatchState[] {
  const getLevel = (volumeM3: number): number => Math.exp(volumeM3 / grid.throatAreaM2 / grid.spreadHeightM);
  let chargedM3 = 0;
  return top.batches.flatMap(({ material, share }, batchIndex) => {
    const batchLandings = landings.filter(
      (landing) => landing.batchIndex === batchIndex && landing.turns > 0,
    );
    const turnCount = sumBy(batchLandings, (landing) => landing.turns);
    const volumeM3 = share * mixes[material].volumeM3;
    const weight = getLevel(chargedM3 + volumeM3) - getLevel(chargedM3);
    chargedM3 += volumeM3;
    const solvedBatchRings = solvedRings.filter((ring) => ring.batchIndex === batchIndex);
    const rings = batchLandings.map((landing) => {
      const { angleDeg, turns } = landing;
      const solved = solvedBatchRings.find((ring) => ring.angleDeg === angleDeg);
      const ringVolumeM3 = (volumeM3 * turns) / turnCount;
      return {
        batchIndex,
        angleDeg,
        volumeM3: ringVolumeM3,
        kernel: solved?.kernel ?? calculateKernel(landing, mixes[material], top.throatDiameterM, grid),
        weight: ringVolumeM3 * (solved ? solved.weight / solved.volumeM3 : weight / volumeM3),
      };
    });
    return share > 0 ? { material, rings } : [];
  });
}

function sumKernels({ rings }: BatchState, cellCount: number): number[] {
  const sums = new Array<number>(cellCount).fill(0);
  for (const { kernel, weight } of rings)
    for (let cell = 0; cell < cellCount; cell += 1) sums[cell] += weight * kernel[cell];
  return sums;
}

/**
 * Stacks `batches` on the surface that one charge raises by the same height everywhere. A ring's layer is
 * its weighted kernel times its batch's `scalesM`. `levels` is exp(top surface ÷ spread height).
 */
function stackBatches(batches: BatchState[], grid: Grid): { scalesM: number[][]; levels: number[] } {
  const { radiiM, chargeThicknessM, spreadHeightM } = grid;
  const cellCount = radiiM.length;
  const batchSums = batches.map((batch) => sumKernels(batch, cellCount));
  const growth = Math.expm1(chargeThicknessM / spreadHeightM);
  const levels = new Array<number>(cellCount).fill(0);
  for (const sums of batchSums)
    for (let cell = 0; cell < cellCount; cell += 1) levels[cell] += sums[cell] / growth;
  const scalesM = batchSums.map((sums) =>
    sums.map((sum, cell) => {
      const thicknessM = spreadHeightM * Math.log1p(sum / levels[cell]);
      levels[cell] += sum;
      return thicknessM / sum;
    }),
  );
  return { scalesM, levels };
}

/** Returns, for each ring in order, the volume that it should hold ÷ the volume that it holds. */
function listVolumeRatios(batches: BatchState[], scalesM: number[][], { areasM2 }: Grid): number[] {
  return batches.flatMap(({ rings }, batchIndex) => {
    const cellVolumesM3 = scalesM[batchIndex].map((scaleM, cell) => scaleM * areasM2[cell]);
    return rings.map(({ volumeM3, kernel, weight }) => {
      let totalM3 = 0;
      for (let cell = 0; cell < kernel.length; cell += 1) totalM3 += cellVolumesM3[cell] * kernel[cell];
      return volumeM3 / (weight * totalM3);
    });
  });
}

/** Adjusts the weights of `batches` until each ring holds its volume within the fraction `tolerance`. */
function solveWeights(
  batches: BatchState[],
  grid: Grid,
  tolerance: number,
): ReturnType<typeof stackBatches> & { iterationCount: number } {
  const rings = batches.flatMap((batch) => batch.rings);
  for (let iterationCount = 1; ; iterationCount += 1) {
    const stack = stackBatches(batches, grid);
    const ratios = listVolumeRatios(batches, stack.scalesM, grid);
    if (iterationCount === MAX_ITERATION_COUNT || ratios.every((ratio) => Math.abs(ratio - 1) < tolerance))
      return { ...stack, iterationCount };
    for (const [index, ring] of rings.entries()) ring.weight *= ratios[index] ** RELAXATION_EXPONENT;
  }
}

export function findDistributionFailure(
  { batches }: FurnaceTop,
  landings: readonly RingLanding[],
  mixes: ChargeMixes,
): DistributionFailure | null {
  if (mixes.coke.volumeM3 === 0) return 'noCoke';
  if (mixes.ore.oreT === 0) return 'noOre';
  const hasBatch = (material: BatchMaterial): boolean =>
    batches.some((batch) => batch.material === material && batch.share > 0);
  if (!hasBatch('coke')) return 'noCokeBatch';
  if (!hasBatch('ore')) return 'noOreBatch';
  const emptyBatch = batches.find(
    ({ share }, index) =>
      share > 0 && !landings.some(({ batchIndex, turns }) => batchIndex === index && turns > 0),
  );
  return emptyBatch ? (emptyBatch.material === 'coke' ? 'noCokeTurns' : 'noOreTurns') : null;
}

/**
 * Returns the steady layers that the batches of `top` form under uniform descent. Batch order counts,
 * and ring order within a batch does not. The model omits coke push and size segregation.
 * `original` is the result for the same top and mixes with other rings. Starting from it gives a faster preview.
 */
export function simulateBurdenDistribution(
  top: FurnaceTop,
  mixes: ChargeMixes,
  cellCount = CELL_COUNT,
  original?: BurdenDistribution,
): Result<BurdenDistribution, DistributionFailure> {
  const landings = listRingLandings(top);
  const failure = findDistributionFailure(top, landings, mixes);
  if (failure) return createFailure(failure);

  const grid = createGrid(top.throatDiameterM, mixes, cellCount);
  const batches = createBatchStates(top, landings, mixes, grid, original?.solvedRings ?? []);
  const { scalesM, levels, iterationCount } = solveWeights(
    batches,
    grid,
    original ? PREVIEW_VOLUME_TOLERANCE : VOLUME_TOLERANCE,
  );
  const batchLayers = batches.map((batch, index) => ({
    material: batch.material,
    thicknessM: sumKernels(batch, cellCount).map((sum, cell) => sum * scalesM[index][cell]),
  }));
  const sumLayers = (material: BatchMaterial): number[] =>
    batchLayers
      .filter((layer) => layer.material === material)
      .map((layer) => layer.thicknessM)
      .reduce((totalsM, thicknessM) => totalsM.map((totalM, cell) => totalM + thicknessM[cell]));
  const stocklineLevel = levels[Math.floor(STOCKLINE_RADIUS_FRACTION * cellCount)];
  return createSuccess({
    throatRadiusM: top.throatDiameterM / 2,
    radiiM: grid.radiiM,
    cokeThicknessM: sumLayers('coke'),
    oreThicknessM: sumLayers('ore'),
    batchLayers,
    ringLayers: batches.flatMap(({ material, rings }, index) =>
      rings.map(({ kernel, weight }) => ({
        material,
        thicknessM: kernel.map((value, cell) => weight * value * scalesM[index][cell]),
      })),
    ),
    surfaceM: levels.map((level) => grid.spreadHeightM * Math.log(level / stocklineLevel)),
    chargeThicknessM: grid.chargeThicknessM,
    iterationCount,
    solvedRings: batches.flatMap((batch) => batch.rings),
  });
}

/** Returns ore ÷ (ore + coke) by thickness, per cell. */
export function listOreFractions({ cokeThicknessM, oreThicknessM }: BurdenDistribution): number[] {
  return oreThicknessM.map((oreM, cell) => oreM / (oreM + cokeThicknessM[cell]));
}

/** Returns the depth below the top of the charge, and the thickness, of each ore batch. */
export function listOreBands({
  batchLayers,
  radiiM,
}: BurdenDistribution): { depthM: number[]; thicknessM: number[] }[] {
  return batchLayers.flatMap(({ material, thicknessM }, index) => {
    const depthM = radiiM.map((_, cell) =>
      sumBy(batchLayers.slice(index + 1), (layer) => layer.thicknessM[cell]),
    );
    return material === 'ore' ? { depthM, thicknessM } : [];
  });
}
