import { buildRecord } from '@/lib/core/records';
import type { StatusLabel } from '@/lib/display/figures';
import { appendUnit, formatEnteredNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { LiningMaterial } from '@/lib/engine/operations/hearth-wear/lining';
import type { SensorFault } from '@/lib/engine/operations/hearth-wear/sensorChanges';
import type { WearLevel } from '@/lib/engine/operations/hearth-wear/wearLimits';
import type { DangerSign } from '@/lib/storage/tables/operations/wearRounds';
import type { HearthPart, WearPoint } from '@/lib/storage/tables/operations/wearSetup';

export const PART_LABELS: Record<HearthPart, string> = { wall: 'Wall', bottom: 'Bottom' };

export const LINING_MATERIAL_LABELS: Record<LiningMaterial, string> = {
  ordinaryCarbon: 'Ordinary carbon',
  microporeCarbon: 'Micropore carbon',
  supermicroporeCarbon: 'Supermicropore carbon',
  semiGraphite: 'Semi-graphite',
  graphite: 'Graphite',
  carbonRamming: 'Carbon ramming',
  ceramicCup: 'Ceramic cup',
  mullite: 'Mullite or fireclay',
};

export const DANGER_SIGN_LABELS: Record<DangerSign, string> = {
  redShell: 'A red shell',
  gasAtCracks: 'Gas at cracks',
  steamAtOutlet: 'Steam at a water outlet',
};

export const LEVEL_LABELS: Record<WearLevel, StatusLabel> = {
  amber: { tone: 'amber', label: 'Watch' },
  red: { tone: 'red', label: 'Act now' },
  stop: { tone: 'red', label: 'Stop level' },
};

export const SENSOR_FAULT_TEXTS: Record<SensorFault, string> = {
  hotMissing: 'the hot sensor gave no reading',
  coldMissing: 'the cold sensor gave no reading',
  hotBelowWater: 'the hot sensor reads no warmer than the water',
  coldBelowWater: 'the cold sensor reads no warmer than the water',
  reversed: 'the cold sensor reads hotter than the hot one',
  smallDifference: 'the pair does not differ by 20 °C',
  tooClose: 'the sensors are under 50 mm apart',
  differentLayers: 'the sensors are in different layers',
  fluxMismatch: 'the pair and the stave flux are 30 % apart, so the thinner result is used',
  jump: 'a sensor jumped by 50 °C or more in the last three days',
  unchanged: 'a sensor has not changed for three days',
};

/** Returns "1.5 m below the taphole, 90°" or "Bottom, centre". */
export function describePosition({ part, inputs: { angleDeg, levelM, offsetM } }: WearPoint): string {
  const angle = appendUnit(formatEnteredNumber(angleDeg), '°');
  if (part === 'bottom')
    return offsetM
      ? `Bottom, ${formatQuantity(offsetM, 1, 'm')} from the centre, ${angle}`
      : 'Bottom, centre';
  if (!levelM) return `Level with the taphole, ${angle}`;
  return `${formatQuantity(Math.abs(levelM), 1, 'm')} ${levelM < 0 ? 'below' : 'above'} the taphole, ${angle}`;
}

export function getWearRoutes(
  furnaceId: string,
): Record<'main' | 'round' | 'rounds' | 'setup' | 'point' | 'import', string> {
  const main = `/furnace/${furnaceId}/hearth-wear`;
  return {
    main,
    ...buildRecord(['round', 'rounds', 'setup', 'point', 'import'], (name) => `${main}/${name}`),
  };
}
