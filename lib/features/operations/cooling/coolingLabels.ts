import { buildRecord } from '@/lib/core/records';
import type { CoolerType } from '@/lib/engine/operations/cooling/coolingLimits';
import type { CoolingZone, Quadrant } from '@/lib/engine/operations/cooling/coolingZones';

export const COOLING_ZONE_LABELS: Record<CoolingZone, string> = {
  bottom: 'Bottom',
  hearthWall: 'Hearth wall',
  tuyeres: 'Tuyeres',
  bosh: 'Bosh',
  belly: 'Belly',
  lowerStack: 'Lower stack',
  middleStack: 'Middle stack',
  upperStack: 'Upper stack',
};

export const COOLER_LABELS: Record<CoolerType, string> = {
  castIronStave: 'Cast iron staves',
  copperStave: 'Copper staves',
  copperPlates: 'Copper plates',
  hearthCooler: 'Hearth staves or pipes',
  jacket: 'Jacket',
  spray: 'Spray',
  tuyere: 'Tuyeres',
};

/** Returns "Belly, east", or "Belly" for the whole ring. */
export function formatPlace(zone: CoolingZone, quadrant: Quadrant | null): string {
  return quadrant ? `${COOLING_ZONE_LABELS[zone]}, ${quadrant}` : COOLING_ZONE_LABELS[zone];
}

export function getCoolingRoutes(
  furnaceId: string,
): Record<'main' | 'round' | 'rounds' | 'circuits' | 'circuit' | 'loops' | 'tank' | 'import', string> {
  const main = `/furnace/${furnaceId}/cooling`;
  return {
    main,
    ...buildRecord(
      ['round', 'rounds', 'circuits', 'circuit', 'loops', 'tank', 'import'],
      (name) => `${main}/${name}`,
    ),
  };
}
