import { buildRecord } from '@/lib/core/records';
import { calculateUsualRange, type ValueRange } from '@/lib/engine/operations/analyses/thermalState';
import { readRecentPeriod } from '@/lib/features/operations/trends/logDays';
import { calculateLogFigure, type FigureKey } from '@/lib/features/operations/trends/logFigures';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { SAMPLE_KEYS, type SampleKey } from '@/lib/storage/tables/operations/castSamples';

/** The days that a furnace's own ranges look back over. */
const RANGE_DAY_COUNT = 100;

const RANGE_FIGURES = ['coUtilizationPct', 'topGasTemperatureC'] as const;

export type FurnaceRanges = Record<
  SampleKey | 'slagMgoToAl2o3' | (typeof RANGE_FIGURES)[number],
  ValueRange | null
>;

/**
 * Returns the 10th to 90th percentile of the last 100 casts, or for a daily figure the last 100 days. With fewer than
 * 24 values there is no range. A safety limit must never take its value from here.
 */
export async function readFurnaceRanges(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  nowMs = Date.now(),
): Promise<FurnaceRanges> {
  const period = await readRecentPeriod(connection, furnaceBurden, RANGE_DAY_COUNT, nowMs);
  const casts = period.days.flatMap((day) => day.casts);
  const getDailyRange = (key: FigureKey): ValueRange | null =>
    calculateUsualRange(
      period.days.flatMap((day) => (day.isRunning ? [] : (calculateLogFigure(key, period, [day]) ?? []))),
    );
  return {
    ...buildRecord(
      SAMPLE_KEYS,
      (key) => calculateUsualRange(casts.flatMap(({ values }) => values[key] ?? [])) ?? getDailyRange(key),
    ),
    ...buildRecord(RANGE_FIGURES, getDailyRange),
    slagMgoToAl2o3: calculateUsualRange(
      casts.flatMap(({ values: { slagMgoPct, slagAl2o3Pct } }) =>
        slagMgoPct && slagAl2o3Pct ? slagMgoPct / slagAl2o3Pct : [],
      ),
    ),
  };
}
