import { calculateCircleArea } from '@/lib/core/geometry';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { BATCH_MATERIALS } from '@/lib/engine/furnace/charging/chargeMixes';
import { listRingLandings, type FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import { getBatchName } from './describeCharging';
import type { ChargingEvaluation } from './evaluateCharging';

// Evidence level of every limit: practice.
const MAX_STOCKLINE_DEPTH_M = 3;
/** The mean thickness at the throat of all the coke, or all the ore, of one charge. */
const LAYER_THICKNESS_M = { min: 0.2, max: 1.3 };

/** Returns one warning for each batch whose stream hits the wall above the stock, and one for a deep stockline. */
export function listStreamWarnings(top: FurnaceTop): Advice[] {
  const landings = listRingLandings(top);
  const isBell = top.topType === 'bell';
  const texts = top.batches.flatMap((_, batchIndex) => {
    const ringNumbers = landings
      .filter((landing) => landing.batchIndex === batchIndex && landing.isHittingWall && landing.turns > 0)
      .map((landing) => landing.ringNumber);
    if (ringNumbers.length === 0) return [];
    const source = isBell
      ? 'the bell'
      : `${ringNumbers.length === 1 ? 'ring' : 'rings'} ${ringNumbers.join(', ')}`;
    const remedy = isBell ? 'Raise the stock level.' : 'Reduce the angle or raise the stock level.';
    return `${getBatchName(top.batches, batchIndex)} from ${source} hits the wall above the stock, which wears the throat armour and breaks the burden. ${remedy}`;
  });
  if (top.stocklineDepthM > MAX_STOCKLINE_DEPTH_M)
    texts.push(
      `The stockline is deeper than ${formatQuantity(MAX_STOCKLINE_DEPTH_M, 1, 'm')}, where the layers can no longer be controlled. Raise the stock level.`,
    );
  return texts.map((text) => ({ tone: 'amber', text }));
}

/** Returns what keeps a matrix from being on target, whatever its zones show. */
export function listChargingWarnings({ top, mixes }: Pick<ChargingEvaluation, 'top' | 'mixes'>): Advice[] {
  const { min, max } = LAYER_THICKNESS_M;
  const thicknessWarnings = BATCH_MATERIALS.flatMap((material): Advice[] => {
    const thicknessM = mixes[material].volumeM3 / calculateCircleArea(top.throatDiameterM);
    if (thicknessM === 0 || (thicknessM >= min && thicknessM <= max)) return [];
    const text = `The ${material} of one charge makes a layer ${formatQuantity(thicknessM, 2, 'm')} thick. Furnaces work with ${formatQuantity(min, 2, 'm')} to ${formatQuantity(max, 2, 'm')}. Check the charge weights.`;
    return [{ tone: 'amber', text }];
  });
  return [...listStreamWarnings(top), ...thicknessWarnings];
}
