import { sumBy } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { PlausibleRange } from '@/lib/inputs/plausibleRange';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecord, updateRecord } from '@/lib/storage/records';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import {
  CAST_SAMPLES_TABLE,
  SAMPLE_KEYS,
  type CastSample,
  type SampleKey,
} from '@/lib/storage/tables/operations/castSamples';
import type { Specification } from '@/lib/storage/tables/operations/logSettings';
import type { LoggedCast } from './loggedCasts';
import { getLimits } from './specification';

/** The values outside which a sample is queried. Evidence level: practice. */
const PLAUSIBLE_RANGES: Record<SampleKey, PlausibleRange> = {
  temperatureC: { min: 1380, max: 1570 },
  siPct: { min: 0.1, max: 1.5 },
  sPct: { min: 0.005, max: 0.15 },
  mnPct: { min: 0.01, max: 1.5 },
  pPct: { min: 0.02, max: 0.4 },
  cPct: { min: 3.5, max: 5.5 },
  tiPct: { min: 0, max: 0.4 },
  slagCaoPct: { min: 22, max: 48 },
  slagSio2Pct: { min: 24, max: 48 },
  slagAl2o3Pct: { min: 5, max: 26 },
  slagMgoPct: { min: 1, max: 16 },
  slagFeoPct: { min: 0, max: 2.5 },
  slagB2: { min: 0.7, max: 1.4 },
};

const TEMPERATURE_MARGIN_C = 90;
/** A laboratory's total can exceed 100 % by its measuring error. */
const MAX_SLAG_TOTAL_PCT = 103;

/** Returns the range outside which a value of `key` is queried. It takes in a specification such as that of foundry iron. */
export function getPlausibleSampleRange(key: SampleKey, specification: Specification): PlausibleRange {
  const { min, max } = PLAUSIBLE_RANGES[key];
  const limits = getLimits(key, specification);
  if (key === 'temperatureC')
    return { min: Math.min(min, specification.temperatureMinC - TEMPERATURE_MARGIN_C), max };
  return { min: Math.min(min, limits.min || min), max: Math.max(max, 1.5 * (limits.max ?? 0)) };
}

/** Returns an empty sample of `cast`, or of a cast that is not logged. A late report keeps the time of its cast. */
export function createSample(
  furnaceId: string,
  id: string,
  cast: Pick<LoggedCast, 'castNo'> & Partial<LoggedCast>,
  nowMs: number,
): CastSample {
  const { id: castId = null, castNo, atMs = nowMs, isOpen, isUntimed } = cast;
  return {
    id,
    furnaceId,
    castId,
    castNo,
    at: toIsoString(isOpen ? nowMs : atMs),
    values: {},
    ...(isUntimed && { isUntimed }),
  };
}

export function isSampleEmpty({ values }: CastSample): boolean {
  return SAMPLE_KEYS.every((key) => (values[key] ?? null) === null);
}

/** Returns why `sample` cannot be stored, or null. */
export function findSampleError(sample: CastSample): string | null {
  const { slagCaoPct, slagSio2Pct, slagAl2o3Pct, slagMgoPct, slagFeoPct } = sample.values;
  const slagPct = sumBy([slagCaoPct, slagSio2Pct, slagAl2o3Pct, slagMgoPct, slagFeoPct], (pct) => pct ?? 0);
  if (isSampleEmpty(sample)) return 'Enter at least one value.';
  return slagPct > MAX_SLAG_TOTAL_PCT
    ? `The slag oxides add up to ${formatQuantity(slagPct, 1, '%')}.`
    : null;
}

/** Stores `sample`. Its number goes to its cast if that has none, so that the next cast counts on from it. */
export async function saveSample(connection: SqlConnection, sample: CastSample): Promise<void> {
  await saveRecord(connection, CAST_SAMPLES_TABLE, sample);
  const { castId, castNo } = sample;
  if (castId && castNo)
    await updateRecord(connection, CASTS_TABLE, castId, (cast) => ({
      ...cast,
      castNo: cast.castNo ?? castNo,
    }));
}

/** A laboratory reports within this long of a cast. */
const REPORT_DELAY_MS = 3 * MS_PER_HOUR;

/**
 * Returns the cast that a new analysis most likely belongs to: the latest recent one without silicon, a closed one
 * first, or else one that is being tapped. Null means a cast that is not logged. `casts` are oldest first.
 */
export function suggestSampleCast(casts: readonly LoggedCast[], nowMs: number): LoggedCast | null {
  const recent = casts.filter(({ atMs, isOpen }) => nowMs - atMs <= (isOpen ? 2 : 1) * REPORT_DELAY_MS);
  const lastAnalyzedMs = Math.max(
    ...recent.map(({ values, atMs, isOpen }) => (values.siPct === undefined || isOpen ? -Infinity : atMs)),
  );
  const waiting = recent.filter(
    ({ values, atMs, isOpen }) => values.siPct === undefined && (isOpen || atMs >= lastAnalyzedMs),
  );
  return (
    waiting.filter(({ isOpen }) => !isOpen).at(-1) ??
    waiting.at(-1) ??
    recent.filter(({ hasTimes }) => hasTimes).at(-1) ??
    null
  );
}
