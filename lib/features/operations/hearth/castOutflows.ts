import { MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import type { Outflow } from '@/lib/engine/operations/hearth/hearthEvents';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import type { HearthSettings } from './resolveHearthSettings';

/** How long a cast that should have ended counts as running after an entry that shows it to be. */
export const CONFIRMATION_VALIDITY_MS = 30 * MS_PER_MINUTE;

/** Returns the time of the last entry that shows `cast` to be running. */
export function getLastConfirmationTime({ openedAt, slagStartedAt, confirmedAt }: Cast): number {
  return Math.max(...[openedAt, slagStartedAt, confirmedAt].map((at) => floorToMinute(at ?? openedAt)));
}

/** Returns the end of the longest usual cast, extended by an entry that was made after the opening. */
export function getLatestCastEnd(cast: Cast, { maxCastMin }: HearthSettings): number {
  const extensionsMs = [cast.slagStartedAt, cast.confirmedAt].flatMap((timestamp) =>
    timestamp ? floorToMinute(timestamp) + CONFIRMATION_VALIDITY_MS : [],
  );
  return Math.max(floorToMinute(cast.openedAt) + maxCastMin * MS_PER_MINUTE, ...extensionsMs);
}

/**
 * Returns the iron and slag that `cast` removes: the entered weights, or flow × duration. An open cast
 * runs until `openEndMs`. Unless the cast ended dry, an estimate stops at `getLatestCastEnd`, so that a
 * close that was logged late cannot keep the hearth looking empty.
 */
export function getCastOutflows(
  cast: Cast,
  settings: HearthSettings,
  openEndMs = getLatestCastEnd(cast, settings),
): { iron: Outflow; slag: Outflow | null } {
  const closedMs = cast.closedAt ? floorToMinute(cast.closedAt) : openEndMs;

  function createOutflow(startedAt: string, weightT: number | null, flowTPerMin: number): Outflow {
    const startMs = floorToMinute(startedAt);
    if (weightT !== null) return { startMs, endMs: closedMs, massT: weightT };
    const endMs = cast.isDry ? closedMs : Math.min(closedMs, getLatestCastEnd(cast, settings));
    return { startMs, endMs, massT: (flowTPerMin * (endMs - startMs)) / MS_PER_MINUTE };
  }

  // A dry cast has run slag, whether or not its start was logged.
  const slagStartedAt = cast.slagStartedAt ?? (cast.slagT || cast.isDry ? cast.openedAt : null);
  return {
    iron: createOutflow(cast.openedAt, cast.ironT, settings.ironFlowTPerMin),
    slag: slagStartedAt === null ? null : createOutflow(slagStartedAt, cast.slagT, settings.slagFlowTPerMin),
  };
}
