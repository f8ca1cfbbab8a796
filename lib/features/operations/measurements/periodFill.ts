import { roundToDecimals } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import type { Advice, TableData } from '@/lib/display/figures';
import {
  formatCount,
  formatHeading,
  formatNumber,
  formatQuantity,
  formatValue,
} from '@/lib/display/formatNumber';
import { PARTITION_KEYS, type PartitionKey } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { getLostHours } from '@/lib/engine/operations/delays/summarizeDelays';
import { INJECTANT_RATE_INPUTS } from '@/lib/features/furnace/burden/injectantInputs';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { WEEK_ANALYSIS_INPUTS } from '@/lib/features/furnace/burden/weekAnalysisInputs';
import {
  MEASUREMENT_INPUTS,
  PERIOD_CONDITION_INPUTS,
} from '@/lib/features/furnace/heat-balance/calibrationInputs';
import { PERIOD_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import {
  describeChargedDifferences,
  readBurdenChangeLog,
} from '@/lib/features/operations/analyses/burdenChanges';
import { sumDelayHours } from '@/lib/features/operations/days/resolveDays';
import { joinDays, type DayRange } from '@/lib/features/operations/shifts/productionDays';
import { readLogPeriod, type LogPeriod } from '@/lib/features/operations/trends/logDays';
import { calculateLogFigure } from '@/lib/features/operations/trends/logFigures';
import type { InputDefinitions, InputValues } from '@/lib/inputs/inputDefinition';
import { validateInputValue } from '@/lib/inputs/validateInput';
import type { SqlConnection } from '@/lib/storage/database';
import type { CalibrationKey } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { PeriodKey } from '@/lib/storage/tables/furnace/operatingPeriods';
import type { BurdenChange } from '@/lib/storage/tables/operations/burdenChanges';
import {
  calculateMetalMeans,
  calculateOperatingMeans,
  listOutputDays,
  type PeriodMeans,
} from './periodMeans';

/** The share of lost hours above which a period is not steady. Evidence level: practice. */
const MAX_STEADY_LOST_PCT = 5;
const MIN_STEADY_DAY_COUNT = 5;
/** A larger difference in silicon moves hot metal S and Ti by more than about 10 %. */
const MAX_SILICON_DIFFERENCE_PCT = 0.1;

/** A date range of the log, and the burden changes from its start until now. */
interface FillSource {
  period: LogPeriod;
  changes: BurdenChange[];
}

/** What a calculator takes from the log. */
export interface FillTarget<Key extends string> {
  definitions: InputDefinitions<Key>;
  calculateMeans: (period: LogPeriod) => PeriodMeans;
  listAdvice: (source: FillSource, furnaceBurden: FurnaceBurden) => Advice[];
  /** Says what to record when the range has no value. */
  emptyText: string;
}

interface PeriodFill<Key extends string> {
  /** The period's values. Null is one that was not recorded, or is outside the range of its input. */
  values: InputValues<Key>;
  table: TableData;
  advice: Advice[];
}

export async function readFillSource(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  range: DayRange,
): Promise<FillSource> {
  const period = await readLogPeriod(connection, furnaceBurden, range);
  if (period.days.length === 0) return { period, changes: [] };
  const { startMs } = joinDays(period.days);
  const { changes } = await readBurdenChangeLog(connection, furnaceBurden.furnace.id, startMs);
  return { period, changes: changes.filter(({ at }) => Date.parse(at) >= startMs) };
}

function createWarnings(...texts: (string | false | null)[]): Advice[] {
  return texts.flatMap((text) => (text ? { tone: 'amber', text } : []));
}

function describeUnsteadyBlast(period: LogPeriod): string | null {
  const days = listOutputDays(period);
  const summary = sumDelayHours(days);
  const lostH = summary ? getLostHours(summary) : 0;
  return (100 * lostH) / (days.length * HOURS_PER_DAY) > MAX_STEADY_LOST_PCT
    ? `These days lost ${formatQuantity(lostH, 1, 'h')} to delays, which raises the fuel rate.`
    : null;
}

/** A calibration takes the burden as it stands now. Injection is not part of that, because the period has its own rates. */
function describeChargeChange({ changes }: FillSource): string | null {
  const [first, last] = [changes.at(0), changes.at(-1)];
  const text = first && last && describeChargedDifferences({ before: first.before, after: last.after });
  return text
    ? `The burden has changed since this period began: ${text}. The calibration takes it as it stands now, so choose later days, or first reopen that period’s recipe.`
    : null;
}

function describeMissingOutput(period: LogPeriod): string | null {
  const endedCount = period.days.filter(({ isRunning }) => !isRunning).length;
  const missingCount = endedCount - listOutputDays(period).length;
  return missingCount > 0
    ? `Left out, with no output recorded: ${formatNumber(missingCount, 0)} of ${formatCount(endedCount, 'day')}.`
    : null;
}

function describeSiliconDifference({ period }: FillSource, furnaceBurden: FurnaceBurden): string | null {
  const measuredPct = calculateLogFigure('siPct', period);
  const assumedPct = resolveBurdenInputs(furnaceBurden).hotMetalSiPct;
  return measuredPct !== null && Math.abs(measuredPct - assumedPct) > MAX_SILICON_DIFFERENCE_PCT
    ? `Si averaged ${formatQuantity(measuredPct, 2, '%')}, and the burden assumes ${formatQuantity(assumedPct, 2, '%')}. S and Ti follow it, so correct the burden’s Si before you calibrate them.`
    : null;
}

const NO_DAYS_TEXT =
  'No ended day of this period has an output. Enter the days under Day record, or import them.';

export const CALIBRATION_TARGET: FillTarget<CalibrationKey> = {
  definitions: { ...MEASUREMENT_INPUTS, ...PERIOD_CONDITION_INPUTS },
  calculateMeans: calculateOperatingMeans,
  listAdvice: (source) =>
    createWarnings(
      listOutputDays(source.period).length < MIN_STEADY_DAY_COUNT &&
        'So few days give an uncertain coke rate. Use a week or more.',
      describeMissingOutput(source.period),
      describeUnsteadyBlast(source.period),
      describeChargeChange(source),
    ),
  emptyText: NO_DAYS_TEXT,
};

export const COMPARISON_TARGET: FillTarget<PeriodKey> = {
  definitions: PERIOD_INPUTS,
  calculateMeans: calculateOperatingMeans,
  listAdvice: ({ period }) => createWarnings(describeMissingOutput(period), describeUnsteadyBlast(period)),
  emptyText: NO_DAYS_TEXT,
};

export const METAL_CALIBRATION_TARGET: FillTarget<PartitionKey> = {
  definitions: buildRecord(PARTITION_KEYS, (key) => WEEK_ANALYSIS_INPUTS[key]),
  calculateMeans: calculateMetalMeans,
  listAdvice: (source, furnaceBurden) =>
    createWarnings(describeChargeChange(source), describeSiliconDifference(source, furnaceBurden)),
  emptyText:
    'No cast of this period has a P, S, Mn or Ti analysis. Enter them under Thermal state, or import them.',
};

/** Returns the means of `source` as the inputs of `target` take them, or null when the log has none. */
export function buildPeriodFill<Key extends string>(
  { definitions, calculateMeans, listAdvice }: FillTarget<Key>,
  source: FillSource,
  furnaceBurden: FurnaceBurden,
): PeriodFill<Key> | null {
  const means = calculateMeans(source.period);
  const entries = getKeys(definitions).flatMap((key) => {
    const [mean, definition] = [means[key], definitions[key]];
    if (!mean) return [];
    // Rounding coal to whole kilograms would show as a cause of up to 0.9 kg/t of coke.
    const decimals = definition.unit === 'kg/t' ? Math.max(1, definition.decimals) : definition.decimals;
    const value = roundToDecimals(mean.value, decimals);
    return { ...mean, key, definition, decimals, value, isValid: validateInputValue(definition, value).isOk };
  });
  const validEntries = entries.filter(({ isValid }) => isValid);
  if (validEntries.length === 0) return null;
  const listedEntries = validEntries.filter(({ key, value }) => value > 0 || !(key in INJECTANT_RATE_INPUTS));
  const listLabels = (items: typeof entries): string =>
    items.map(({ definition }) => definition.label).join(', ');
  const invalidLabels = listLabels(entries.filter(({ isValid }) => !isValid));
  const assumedLabels = listLabels(listedEntries.filter(({ isAssumed }) => isAssumed));
  return {
    values: buildRecord(
      getKeys(definitions),
      (key) => validEntries.find((entry) => entry.key === key)?.value ?? null,
    ),
    table: {
      columns: [
        { label: 'Figure', weight: 3 },
        { label: 'Mean', isNumeric: true },
        { label: 'Days', isNumeric: true, weight: 0.8 },
      ],
      rows: listedEntries.map(({ definition: { label, unit }, decimals, value, dayCount }) => [
        formatHeading(label, unit),
        formatValue(value, decimals, unit),
        formatNumber(dayCount, 0),
      ]),
    },
    advice: [
      ...listAdvice(source, furnaceBurden),
      ...createWarnings(
        invalidLabels && `Left out, because the mean is outside the range of its field: ${invalidLabels}.`,
      ),
      ...(assumedLabels
        ? [
            {
              tone: 'neutral',
              text: `Filled in from the burden on some days, not measured: ${assumedLabels}.`,
            } as const,
          ]
        : []),
    ],
  };
}
