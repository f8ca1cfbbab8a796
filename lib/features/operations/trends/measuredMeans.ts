import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { calculateMean } from '@/lib/core/statistics';
import { calculateUsualRange, type ValueRange } from '@/lib/engine/operations/analyses/thermalState';
import { INJECTANTS } from '@/lib/engine/operations/days/fuels';
import { RECENT_DAY_COUNT } from '@/lib/engine/operations/days/outputRates';
import { calculateArrivalTime, readBurdenChangeLog } from '@/lib/features/operations/analyses/burdenChanges';
import { listWeightedValues } from '@/lib/features/operations/analyses/castQuality';
import { FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import { getDayHoursOnBlast } from '@/lib/features/operations/days/resolveDays';
import { summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';
import {
  addDaysToDay,
  findProductionDay,
  joinDays,
  type DayRange,
} from '@/lib/features/operations/shifts/productionDays';
import { readShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { SAMPLE_KEYS, type SampleKey } from '@/lib/storage/tables/operations/castSamples';
import { readLogPeriod, type LogPeriod } from './logDays';
import { calculateLogFigure, type FigureKey } from './logFigures';

/** The means of a period under the names that Calibration and Compare periods use. Null was not recorded. */
export interface PeriodMeans {
  /** The days with an output, which the means rest on. */
  dayCount: number;
  values: Record<keyof typeof MEAN_FIGURES | 'outputTpd' | 'airNm3min', number | null>;
}

const MEAN_FIGURES = {
  cokeKgPerThm: 'allCoke',
  ...(Object.fromEntries(INJECTANTS.map((fuel) => [FUEL_RATE_KEYS[fuel], fuel])) as Record<
    `${(typeof INJECTANTS)[number]}KgPerThm`,
    FigureKey
  >),
  blastTemperatureC: 'blastTemperatureC',
  blastHumidityGPerNm3: 'blastHumidityGPerNm3',
  oxygenEnrichmentPct: 'oxygenEnrichmentPct',
  hotMetalTemperatureC: 'temperatureC',
  hotMetalSiPct: 'siPct',
  coUtilizationPct: 'coUtilizationPct',
  topGasTemperatureC: 'topGasTemperatureC',
  topPressureKpa: 'topPressureKpa',
  slagKgPerThm: 'slagRate',
  rawFluxKgPerThm: 'fluxKgPerThm',
} satisfies Record<string, FigureKey>;

/** Returns the means of the ended days with an output in `range`. `outputTpd` is per 24 hours on blast. */
export async function readPeriodMeans(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  range: DayRange,
): Promise<PeriodMeans> {
  const period = await readLogPeriod(connection, furnaceBurden, range);
  const days = period.days.filter(({ output, isRunning }) => output && !isRunning);
  // A wind rate that follows from the normal blast is no measurement.
  const meteredDays = days.filter(({ record }) => record?.values.airNm3min);
  return {
    dayCount: days.length,
    values: {
      ...buildRecord(getKeys(MEAN_FIGURES), (key) => calculateLogFigure(MEAN_FIGURES[key], period, days)),
      outputTpd: divideOrNull(
        HOURS_PER_DAY * (calculateLogFigure('output', period, days) ?? 0),
        sumBy(days, getDayHoursOnBlast),
      ),
      airNm3min: calculateLogFigure('airNm3min', period, meteredDays),
    },
  };
}

/** Reads the last `dayCount` ended production days and the running one. */
export async function readRecentPeriod(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  dayCount: number,
  nowMs = Date.now(),
): Promise<LogPeriod> {
  const { day } = findProductionDay(await readShiftCalendar(connection, furnaceBurden.furnace), nowMs);
  return readLogPeriod(
    connection,
    furnaceBurden,
    { firstDay: addDaysToDay(day, -dayCount), lastDay: day },
    nowMs,
  );
}

export interface MeasuredMean {
  value: number;
  /** The casts that have the value. It is 0 where only day records have it. */
  castCount: number;
}

/** Returns the measured metal and slag of the last 7 days, to show beside the calculated ones. */
export async function readMeasuredMeans(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  nowMs = Date.now(),
): Promise<Record<SampleKey, MeasuredMean | null>> {
  const period = await readRecentPeriod(connection, furnaceBurden, RECENT_DAY_COUNT, nowMs);
  return buildRecord(SAMPLE_KEYS, (key) => {
    const value = calculateLogFigure(key, period);
    return value === null
      ? null
      : { value, castCount: sumBy(period.days, ({ casts }) => listWeightedValues(casts, key).length) };
  });
}

/** The fewest days of slag analyses from which a difference is applied. */
const MIN_DIFFERENCE_DAY_COUNT = 3;

/**
 * Returns the mean of measured minus calculated B2 over the last 7 days, or null for fewer than three days with a slag
 * analysis. Each day is compared with the burden that was charged then, so that a correction is not applied twice.
 */
export async function readB2Difference(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  nowMs = Date.now(),
): Promise<{ difference: number; dayCount: number } | null> {
  const period = await readRecentPeriod(connection, furnaceBurden, RECENT_DAY_COUNT, nowMs);
  const { changes, delays } = await readBurdenChangeLog(
    connection,
    furnaceBurden.furnace.id,
    joinDays(period.days).startMs,
  );
  const currentB2 = summarizeBurden(furnaceBurden)?.slagB2 ?? null;
  function getCalculatedB2(tappedMs: number): number | null {
    const nextChange = changes.find(
      ({ at, transitH }) => calculateArrivalTime(Date.parse(at), transitH, delays, nowMs) > tappedMs,
    );
    return nextChange ? nextChange.before.slagB2 : currentB2;
  }
  const differences = period.days.flatMap((day) => {
    const enteredB2 = day.record?.values.slagB2 ?? null;
    const analyses =
      enteredB2 === null
        ? day.casts.map(({ atMs, values }) => ({ atMs, b2: values.slagB2 }))
        : [{ atMs: (day.startMs + day.endMs) / 2, b2: enteredB2 }];
    const dayDifferences = analyses.flatMap(({ atMs, b2 }) => {
      const calculatedB2 = getCalculatedB2(atMs);
      return b2 === undefined || calculatedB2 === null ? [] : b2 - calculatedB2;
    });
    return calculateMean(dayDifferences) ?? [];
  });
  return differences.length < MIN_DIFFERENCE_DAY_COUNT
    ? null
    : { difference: calculateMean(differences) ?? 0, dayCount: differences.length };
}

/** The days that a furnace's own ranges look back over. */
const RANGE_DAY_COUNT = 100;

const RANGE_FIGURES = ['fuel', 'coUtilizationPct', 'topGasTemperatureC'] as const;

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
