import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createCast } from '@/lib/features/operations/casts/casts';
import { evaluateHearth } from '@/lib/features/operations/hearth/evaluateHearth';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { shiftSettingsSchema } from '@/lib/storage/tables/operations/shiftSettings';

/** One taphole, 60 t/h by default, and an 80 min longest cast. */
export const SMALL_FURNACE = createStartingBurden(
  createFurnace({ name: 'BF 1', innerVolumeM3: 650, ratedOutputTpd: 1440 }),
);
/** Four tapholes, 375 t/h by default, and a 160 min longest cast. */
export const LARGE_FURNACE = createStartingBurden(createFurnace({ name: 'BF 5', innerVolumeM3: 4000 }));

const furnaceId = SMALL_FURNACE.furnace.id;

/** Returns the local `time` ("13:20" or "13:20:05") on `day` of March 2027. */
export function getTimeMs(time, day = 10) {
  return new Date(`2027-03-${day}T${time}`).getTime();
}

export function getTimestamp(time, day = 10) {
  return new Date(getTimeMs(time, day)).toISOString();
}

/** `opened`, `slag` and `closed` are times of day. */
export function createTestCast({ opened, slag = null, closed = null, day = 10, ...fields }) {
  return {
    ...createCast(furnaceId, 1, getTimeMs(opened, day)),
    slagStartedAt: slag && getTimestamp(slag, day),
    closedAt: closed && getTimestamp(closed, day),
    ...fields,
  };
}

export const DRY_CAST = createTestCast({ opened: '11:00', slag: '11:15', closed: '12:00', isDry: true });

/** The typical rate of `SMALL_FURNACE`, entered days earlier. */
const ENTERED_RATE = {
  id: 'rate',
  furnaceId,
  productionTph: 60,
  at: getTimestamp('06:00', '01'),
  enteredAt: getTimestamp('06:00', '01'),
};

export function createHearthLog({
  casts = [],
  rates = [ENTERED_RATE],
  entries = [],
  settings = {},
  delays = [],
  recentOutputTph = null,
} = {}) {
  const owner = { id: furnaceId, furnaceId };
  return {
    casts,
    rates,
    entries,
    delays,
    recentOutputTph,
    settings: shiftSettingsSchema.parse({ ...owner, ...settings }),
  };
}

export function evaluateLog(log, nowMs, furnaceBurden = SMALL_FURNACE) {
  return evaluateHearth(log, resolveHearthSettings(furnaceBurden, log.settings), nowMs);
}
