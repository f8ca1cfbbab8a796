import { MS_PER_MINUTE } from '@/lib/engine/constants';
import type { Outflow } from '@/lib/engine/hearth/hearthEvents';
import type { HearthSettings } from '@/lib/features/hearth/resolveHearthSettings';
import { floorToMinute } from '@/lib/inputs/clockTime';
import type { Cast } from '@/lib/storage/tables/casts';

/** How long a cast counts as running after an entry that shows it to be. */
const CONFIRMATION_VALIDITY_MS = 30 * MS_PER_MINUTE;

/** Returns the time after which `cast` is no longer assumed to be running. */
export function getCastTimeout(cast: Cast, { maxCastMin }: HearthSettings): number {
  const extensionsMs = [cast.slagStartedAt, cast.confirmedAt].flatMap((timestamp) =>
    timestamp ? floorToMinute(timestamp) + CONFIRMATION_VALIDITY_MS : [],
  );
  return Math.max(floorToMinute(cast.openedAt) + maxCastMin * MS_PER_MINUTE, ...extensionsMs);
}

export function isCastOverdue(cast: Cast, settings: HearthSettings, nowMs: number): boolean {
  return cast.closedAt === null && getCastTimeout(cast, settings) <= nowMs;
}

/**
 * Returns the iron and slag that `cast` removes: the entered weights, or flow × duration. Unless the
 * cast ended dry, an estimate stops at the cast's timeout, so that a forgotten cast cannot keep the
 * hearth looking empty.
 */
export function getCastOutflows(
  cast: Cast,
  settings: HearthSettings,
): { iron: Outflow; slag: Outflow | null } {
  const timeoutMs = getCastTimeout(cast, settings);
  const closedMs = cast.closedAt ? floorToMinute(cast.closedAt) : timeoutMs;

  function createOutflow(startedAt: string, weightT: number | null, flowTPerMin: number): Outflow {
    const startMs = floorToMinute(startedAt);
    if (weightT !== null) return { startMs, endMs: closedMs, massT: weightT };
    const endMs = cast.isDry ? closedMs : Math.min(closedMs, timeoutMs);
    return { startMs, endMs, massT: (flowTPerMin * (endMs - startMs)) / MS_PER_MINUTE };
  }

  const slagStartedAt = cast.slagStartedAt ?? (cast.slagT ? cast.openedAt : null);
  return {
    iron: createOutflow(cast.openedAt, cast.ironT, settings.ironFlowTPerMin),
    slag: slagStartedAt === null ? null : createOutflow(slagStartedAt, cast.slagT, settings.slagFlowTPerMin),
  };
}
