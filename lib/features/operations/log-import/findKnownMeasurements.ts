import { sumBy } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';

/** One weight, or one value of a sample. */
export interface Measurement {
  /** What was measured. */
  key: string;
  value: number;
  atMs: number;
  castNo: string | null;
  /** Whether `atMs` is unknown or typed by hand, so that another record of it can have another time. */
  isTimeLoose: boolean;
}

/** Two records of one cast are at most this far apart. */
export const SAME_CAST_MS = 18 * MS_PER_HOUR;

function groupByKey(
  measurements: readonly Measurement[],
  getKey: (item: Measurement) => string,
): Map<string, Measurement[]> {
  const groups = new Map<string, Measurement[]>();
  for (const measurement of measurements) {
    const key = getKey(measurement);
    if (!groups.get(key)?.push(measurement)) groups.set(key, [measurement]);
  }
  return groups;
}

/**
 * Returns those of `incoming` that `stored` already holds. One at the same time is the same whatever its
 * value, which the user may have corrected. Where a time is loose, the cast and the value must be equal.
 * Each stored measurement stands for one incoming one, so two equal ladles stay two.
 */
export function findKnownMeasurements(
  incoming: readonly Measurement[],
  stored: readonly Measurement[],
): Set<Measurement> {
  const known = new Set<Measurement>();
  const used = new Set<Measurement>();

  function pairBy(
    getKey: (item: Measurement) => string,
    isSame: (item: Measurement, other: Measurement) => boolean,
  ): void {
    const unpaired = stored.filter((item) => !used.has(item));
    if (unpaired.length === 0) return;
    const groups = groupByKey(unpaired, getKey);
    for (const item of incoming) {
      const match = known.has(item)
        ? undefined
        : groups.get(getKey(item))?.find((other) => !used.has(other) && isSame(item, other));
      if (!match) continue;
      known.add(item);
      used.add(match);
    }
  }

  const isSameCast = (item: Measurement, other: Measurement): boolean =>
    item.castNo === other.castNo || item.castNo === null || other.castNo === null;
  const getTimeKey = ({ key, atMs }: Measurement): string => `${key} ${atMs}`;
  pairBy(getTimeKey, (item, other) => isSameCast(item, other) && item.value === other.value);
  pairBy(
    ({ key, castNo, value }) => `${key} ${castNo} ${value}`,
    (item, other) =>
      item.castNo !== null &&
      (item.isTimeLoose || other.isTimeLoose) &&
      Math.abs(item.atMs - other.atMs) <= SAME_CAST_MS,
  );
  pairBy(getTimeKey, (item, other) => isSameCast(item, other) && item.isTimeLoose === other.isTimeLoose);
  return known;
}

/** A cast's weight and the sum of its ladles agree to within this share. */
const WEIGHT_TOLERANCE = 0.02;

/** Returns those of the `incoming` weights whose cast `stored` holds in another form: as a whole, or ladle by ladle. */
export function findReweighedCasts(
  incoming: readonly Measurement[],
  stored: readonly Measurement[],
): Measurement[] {
  const getCastKey = ({ castNo }: Measurement): string => castNo ?? '';
  const storedByCast = groupByKey(stored, getCastKey);
  const incomingByCast = groupByKey(incoming, getCastKey);
  return incoming.filter((item) => {
    const [own, others] = [incomingByCast, storedByCast].map((groups) =>
      item.castNo === null
        ? []
        : (groups.get(item.castNo) ?? []).filter(({ atMs }) => Math.abs(atMs - item.atMs) <= SAME_CAST_MS),
    );
    const [ownT, otherT] = [own, others].map((weights) => sumBy(weights, ({ value }) => value));
    return own.length !== others.length && Math.abs(ownT - otherT) <= WEIGHT_TOLERANCE * ownT;
  });
}
