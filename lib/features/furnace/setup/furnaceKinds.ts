import { getKeys } from '@/lib/core/records';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity, formatRange } from '@/lib/display/formatNumber';
import { FITTED_VOLUME_M3 } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import type { Furnace, FurnaceKind } from '@/lib/storage/tables/furnace/furnaces';
import { FURNACE_INPUTS } from './furnaceInputs';
import { resolveInnerVolume } from './resolveFurnaceProfile';

export const FURNACE_KIND_DESCRIPTIONS: Record<FurnaceKind, { title: string; subtitle: string }> = {
  sinterCoal: { title: 'Sinter and coal', subtitle: 'Sinter, pellets and lump ore, with injected coal' },
  pelletGas: { title: 'Pellets and gas', subtitle: 'Fluxed pellets, with natural gas and much oxygen' },
  charcoal: { title: 'Charcoal', subtitle: 'Lump ore and charcoal, with an acid slag' },
};

/** Evidence level: practice. */
const MAX_CHARCOAL_VOLUME_M3 = 600;

/** Returns a note for each way in which `furnace` lies outside the range that its default values come from. */
export function listRangeAdvice(furnace: Furnace): Advice[] {
  const volumeM3 = resolveInnerVolume(furnace);
  const { min, max } = FITTED_VOLUME_M3;
  const advice: Advice[] = [];
  if ((volumeM3 < min || volumeM3 > max) && getKeys(FURNACE_INPUTS).some((key) => furnace[key] === null)) {
    advice.push({
      tone: 'amber',
      text: `The typical values are fitted to furnaces of ${formatRange(min, max, 0, 'm³')}, so at this size they are extrapolated. Enter your own dimensions, output and blast.`,
    });
  }
  if (furnace.kind === 'charcoal' && volumeM3 > MAX_CHARCOAL_VOLUME_M3) {
    advice.push({
      tone: 'amber',
      text: `Charcoal is too weak for a furnace above about ${formatQuantity(MAX_CHARCOAL_VOLUME_M3, 0, 'm³')}. Check the volume.`,
    });
  }
  return advice;
}
