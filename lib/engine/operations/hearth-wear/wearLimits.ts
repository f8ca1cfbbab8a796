import { roundToDecimals } from '@/lib/core/arithmetic';
import { MM_PER_M, THOUSAND } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { calculateWornWallState } from './conduction';
import type { Lining } from './lining';

export const WEAR_LEVELS = ['amber', 'red', 'stop'] as const;
export type WearLevel = (typeof WEAR_LEVELS)[number];
export type LevelLimits = Partial<Record<WearLevel, number>>;

/** Carbon below a limit, or any other value above it, reaches that level. */
export interface WearLimits {
  carbonMm: LevelLimits;
  fluxKwPerM2: LevelLimits;
  coldFaceC: LevelLimits;
  dailyRiseC: LevelLimits;
  shellC: LevelLimits;
}

/** Evidence level of the tables: practice. The flux and cold face are those of a wall of ordinary carbon. */
export const WALL_LIMITS = {
  carbonMm: { amber: 600, red: 400, stop: 300 },
  fluxKwPerM2: { amber: 12, red: 17, stop: 22 },
  coldFaceC: { amber: 180, red: 240, stop: 300 },
  dailyRiseC: { amber: 20, red: 50 },
  shellC: { amber: 80, red: 120 },
} satisfies WearLimits;

export const BOTTOM_LIMITS = {
  ...WALL_LIMITS,
  carbonMm: { amber: 1200, red: 800, stop: 600 },
  fluxKwPerM2: { amber: 7, red: 10 },
  coldFaceC: {},
} satisfies WearLimits;

export const DEFAULT_WATER_C = 35;

/** Returns the flux and cold face that `carbonLining` shows when it is worn to each carbon limit of the wall. */
export function calculateGradeLimits(
  carbonLining: Lining,
): Record<'fluxKwPerM2' | 'coldFaceC', Record<WearLevel, number>> {
  const states = buildRecord(WEAR_LEVELS, (level) =>
    calculateWornWallState(carbonLining, WALL_LIMITS.carbonMm[level] / MM_PER_M, DEFAULT_WATER_C),
  );
  return {
    fluxKwPerM2: buildRecord(WEAR_LEVELS, (level) => roundToDecimals(states[level].fluxWPerM2 / THOUSAND, 1)),
    coldFaceC: buildRecord(WEAR_LEVELS, (level) => Math.round(states[level].coldFaceC)),
  };
}

export function getWorstLevel(levels: readonly (WearLevel | null)[]): WearLevel | null {
  return WEAR_LEVELS.filter((level) => levels.includes(level)).at(-1) ?? null;
}
