import { sumBy } from '@/lib/core/arithmetic';
import { getOutflowRate, listActiveOutflows, type HearthEvents, type Outflow } from './hearthEvents';
import type { HearthSample } from './simulateHearth';

/**
 * Returns the tonnes of `liquid` that `outflow` removed in `history`. That is less than its nominal
 * mass when the hearth ran empty. A dry cast (`isDry`) also takes whatever the balance still held.
 */
export function calculateDrainedMass(
  events: HearthEvents,
  history: readonly HearthSample[],
  liquid: 'iron' | 'slag',
  outflow: Outflow,
  isDry: boolean,
): number {
  const samples = history.filter(({ atMs }) => atMs >= outflow.startMs && atMs <= outflow.endMs);
  let drainedT = 0;
  for (let index = 1; index < samples.length; index += 1) {
    const [start, end] = [samples[index - 1], samples[index]];
    const totalRate = sumBy(listActiveOutflows(events[liquid], start.atMs), getOutflowRate);
    if (start.atMs === end.atMs || totalRate === 0) continue;
    const remainderT = isDry && end.atMs === outflow.endMs ? end[`${liquid}StoredT`] : 0;
    const tappedT = end[`${liquid}TappedT`] - start[`${liquid}TappedT`] + remainderT;
    drainedT += (tappedT * getOutflowRate(outflow)) / totalRate;
  }
  return drainedT;
}
