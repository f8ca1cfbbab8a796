import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { resolveFurnaceProfile } from './resolveFurnaceProfile';

/** Returns a line such as "2,200 m³ · 30 tuyeres", with the volume that the user entered. */
export function describeFurnace(furnace: Furnace): string {
  const profile = resolveFurnaceProfile(furnace);
  const volumeM3 = furnace.workingVolumeM3 ?? profile.innerVolumeM3;
  return `${formatQuantity(volumeM3, 0, 'm³')} · ${formatCount(profile.tuyereCount, 'tuyere')}`;
}
