import type { Status } from '@/lib/core/status';

export const TUYERE_OBSERVATIONS = ['bright', 'dark', 'blocked', 'flooded', 'leaking', 'plugged'] as const;
export type TuyereObservation = (typeof TUYERE_OBSERVATIONS)[number];

export interface TuyereClassification {
  /** The status of each tuyere, or null for a tuyere that is plugged on purpose or has no observation. */
  statuses: (Status | null)[];
  hasAdjacentDark: boolean;
  isDarkShareExceeded: boolean;
}

const MAX_DARK_SHARE = 0.25;

/** The status of an observation on its own. Evidence level: practice. */
export const OBSERVATION_STATUSES: Record<TuyereObservation, Status | null> = {
  bright: 'green',
  dark: 'amber',
  blocked: 'amber',
  flooded: 'red',
  leaking: 'red',
  plugged: null,
};

/**
 * Classifies `observations`, which are in order around the furnace, so the last is adjacent to the
 * first. A dark tuyere is red next to another dark one, or when over 25 % of the unplugged ones are dark.
 */
export function classifyTuyeres(observations: readonly (TuyereObservation | null)[]): TuyereClassification {
  const isDark = (index: number): boolean => observations.at(index % observations.length) === 'dark';
  const isInDarkGroup = (index: number): boolean => isDark(index) && (isDark(index - 1) || isDark(index + 1));
  const darkCount = observations.filter((observation) => observation === 'dark').length;
  const unpluggedCount = observations.filter((observation) => observation !== 'plugged').length;
  const isDarkShareExceeded = darkCount > MAX_DARK_SHARE * unpluggedCount;
  return {
    statuses: observations.map((observation, index) => {
      if (isInDarkGroup(index) || (isDark(index) && isDarkShareExceeded)) return 'red';
      return observation && OBSERVATION_STATUSES[observation];
    }),
    hasAdjacentDark: observations.some((_, index) => isInDarkGroup(index)),
    isDarkShareExceeded,
  };
}
