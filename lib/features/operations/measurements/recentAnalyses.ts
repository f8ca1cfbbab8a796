import { buildRecord, getKeys } from '@/lib/core/records';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatValue } from '@/lib/display/formatNumber';
import { RECENT_DAY_COUNT } from '@/lib/engine/operations/days/outputRates';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import type { ResultView } from '@/lib/features/furnace/burden/resultViews';
import { SAMPLE_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import { readRecentPeriod } from '@/lib/features/operations/trends/logDays';
import { calculateLogFigure } from '@/lib/features/operations/trends/logFigures';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { SAMPLE_KEYS, type SampleKey } from '@/lib/storage/tables/operations/castSamples';

/** The measured values that each page of the burden's result card shows, with their calculated counterparts. */
const CALCULATED_VALUES = {
  slag: {
    slagB2: ({ result }) => result.b2,
    slagAl2o3Pct: ({ result }) => result.slagPct.al2o3,
    slagMgoPct: ({ result }) => result.slagPct.mgo,
  },
  metal: {
    pPct: ({ minor }) => minor.hotMetalPct.p,
    sPct: ({ minor }) => (minor.sulfurValidity === 'estimate' ? minor.hotMetalPct.s : null),
    mnPct: ({ minor }) => minor.hotMetalPct.mn,
    tiPct: ({ minor }) => minor.hotMetalPct.ti,
    siPct: ({ inputs }) => inputs.hotMetalSiPct,
  },
  loads: {},
} satisfies Record<ResultView, CalculatedValues>;

type CalculatedValues = Partial<Record<SampleKey, (evaluation: BurdenEvaluation) => number | null>>;

interface MeasuredMean {
  value: number;
  /** The last production day that has the value. */
  lastDay: string;
}

type RecentAnalyses = Record<SampleKey, MeasuredMean | null>;

/** Returns the mean metal and slag analyses of the last 7 ended days and the running one. */
export async function readRecentAnalyses(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  nowMs = Date.now(),
): Promise<RecentAnalyses> {
  const period = await readRecentPeriod(connection, furnaceBurden, RECENT_DAY_COUNT, nowMs);
  return buildRecord(SAMPLE_KEYS, (key) => {
    const value = calculateLogFigure(key, period);
    const lastDay = period.days.filter((day) => calculateLogFigure(key, period, [day]) !== null).at(-1);
    return value === null || !lastDay ? null : { value, lastDay: lastDay.day };
  });
}

/** Returns the measured figures of `view`, each with its calculated value as a note, and their last day. Null has none. */
export function compareWithMeasured(
  means: RecentAnalyses,
  evaluation: BurdenEvaluation,
  view: ResultView,
): { figures: Figure[]; lastDay: string } | null {
  const calculatedValues: CalculatedValues = CALCULATED_VALUES[view];
  const entries = getKeys(calculatedValues).flatMap((key) => {
    const mean = means[key];
    if (!mean) return [];
    const { label, decimals, unit } = SAMPLE_INPUTS[key];
    const calculated = calculatedValues[key]?.(evaluation) ?? null;
    const note =
      calculated === null
        ? undefined
        : `${key === 'siPct' ? 'Assumed' : 'Calculated'} ${formatValue(calculated, decimals, unit)}`;
    return {
      lastDay: mean.lastDay,
      figure: { label: label.replace('Slag ', ''), ...describeValue(mean.value, decimals, unit), note },
    };
  });
  const lastDay = entries
    .map((entry) => entry.lastDay)
    .sort()
    .at(-1);
  return lastDay ? { figures: entries.map(({ figure }) => figure), lastDay } : null;
}
