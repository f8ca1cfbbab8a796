import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { calculateWeightedMean, type WeightedValue } from '@/lib/core/statistics';
import type { TimeRange } from '@/lib/core/timeRange';
import type { StatusLabel, TableData } from '@/lib/display/figures';
import {
  formatCount,
  formatHeading,
  formatNumber,
  formatQuantity,
  formatValue,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import type { FilledValues } from '@/lib/features/operations/days/dayValues';
import type { SqlConnection } from '@/lib/storage/database';
import type { SampleKey } from '@/lib/storage/tables/operations/castSamples';
import type { Specification } from '@/lib/storage/tables/operations/logSettings';
import { readLoggedCasts, type LoggedCast, type SampleMeans } from './loggedCasts';
import { SAMPLE_INPUTS } from './sampleInputs';
import {
  getSpecificationAt,
  judgeValue,
  listOffSpecificationKeys,
  USUAL_KEYS,
  type SpecificationHistory,
} from './specification';

export interface SpecificationCount {
  /** The casts that have each of the usual values that any of the casts has. */
  judgedCasts: LoggedCast[];
  /** Those of them that meet every limit. */
  passedCasts: LoggedCast[];
}

/** Returns the values of `key` in `casts`, each weighted by the tonnes of its cast. */
export function listWeightedValues(casts: readonly LoggedCast[], key: SampleKey): WeightedValue[] {
  const items: WeightedValue[] = [];
  for (const { values, ironT } of casts) {
    const value = values[key];
    if (value !== undefined) items.push({ value, weight: ironT });
  }
  return items;
}

export function calculateCastMean(casts: readonly LoggedCast[], key: SampleKey): number | null {
  return calculateWeightedMean(listWeightedValues(casts, key));
}

/** Judges the casts of one day or shift, each by the specification of its time. */
export function judgeCasts(casts: readonly LoggedCast[], history: SpecificationHistory): SpecificationCount {
  const requiredKeys = USUAL_KEYS.filter((key) => casts.some(({ values }) => values[key] !== undefined));
  const judgedCasts =
    requiredKeys.length === 0
      ? []
      : casts.filter(({ values }) => requiredKeys.every((key) => values[key] !== undefined));
  const passedCasts = judgedCasts.filter(
    ({ values, atMs }) => listOffSpecificationKeys(values, getSpecificationAt(history, atMs)).length === 0,
  );
  return { judgedCasts, passedCasts };
}

/** Returns the share of the judged casts that passed, in per cent. */
export function calculatePassedShare(counts: readonly SpecificationCount[]): number | null {
  return divideOrNull(
    100 * sumBy(counts, ({ passedCasts }) => passedCasts.length),
    sumBy(counts, ({ judgedCasts }) => judgedCasts.length),
  );
}

/** Returns the share of tonnes in specification. It is null unless every judged cast is weighed. */
export function calculatePassedMassShare(counts: readonly SpecificationCount[]): number | null {
  if (counts.some(({ judgedCasts }) => judgedCasts.some(({ ironT }) => ironT === null))) return null;
  const sumMass = (list: keyof SpecificationCount): number =>
    sumBy(counts, (count) => sumBy(count[list], ({ ironT }) => ironT ?? 0));
  return divideOrNull(100 * sumMass('passedCasts'), sumMass('judgedCasts'));
}

/** Returns "11 of 12 casts", or undefined when none was judged. */
export function describePassedCount(counts: readonly SpecificationCount[]): string | undefined {
  const judgedCount = sumBy(counts, ({ judgedCasts }) => judgedCasts.length);
  const passedCount = sumBy(counts, ({ passedCasts }) => passedCasts.length);
  return judgedCount === 0
    ? undefined
    : `${formatNumber(passedCount, 0)} of ${formatCount(judgedCount, 'cast')}`;
}

/** Returns the day record's quality values as the casts of `day` give them. */
export async function readCastMeans(
  connection: SqlConnection,
  furnaceId: string,
  day: TimeRange,
): Promise<FilledValues> {
  const casts = await readLoggedCasts(connection, furnaceId, day);
  return buildRecord([...USUAL_KEYS, 'slagB2'] as const, (key) => {
    const items = listWeightedValues(casts, key);
    const value = calculateWeightedMean(items);
    return value === null ? undefined : { value, source: formatCount(items.length, 'cast') };
  });
}

/** Returns the value of `key` for a table cell: amber when it is outside `specification`. */
function describeCastValue(
  key: SampleKey,
  { values }: LoggedCast,
  specification: Specification,
): string | StatusLabel {
  const value = values[key];
  const label = formatValue(value ?? null, SAMPLE_INPUTS[key].decimals, SAMPLE_INPUTS[key].unit);
  return value === undefined || judgeValue(key, value, specification) === 'within'
    ? label
    : { tone: 'amber', label };
}

/** Returns a text such as "Si 0.31 % · 1,468 °C" of those of `keys` that `values` has. */
export function formatSampleValues(values: SampleMeans, keys: readonly SampleKey[] = USUAL_KEYS): string {
  return keys
    .flatMap((key) => {
      const { label, decimals, unit } = SAMPLE_INPUTS[key];
      const value = values[key];
      if (value === undefined) return [];
      return (key === 'temperatureC' ? '' : `${label}\u00A0`) + formatQuantity(value, decimals, unit);
    })
    .join(' · ');
}

/** Returns a report table of the analysed `casts`. A value outside the specification is amber, and named in the last column. */
export function buildCastTable(
  casts: readonly LoggedCast[],
  history: SpecificationHistory,
  formatCastTime: (atMs: number) => string,
): TableData {
  const keys = [...USUAL_KEYS, 'slagB2'] as const;
  return {
    columns: [
      { label: 'Cast' },
      { label: 'Time', weight: 1.4 },
      { label: formatHeading('Iron', 't'), isNumeric: true },
      ...keys.map((key) => ({
        label: formatHeading(SAMPLE_INPUTS[key].label, SAMPLE_INPUTS[key].unit),
        isNumeric: true,
        weight: key === 'temperatureC' ? 1.8 : 1,
      })),
      { label: 'Outside limits', weight: 2 },
    ],
    rows: casts
      .filter(({ sampleIds }) => sampleIds.length > 0)
      .map((cast) => {
        const specification = getSpecificationAt(history, cast.atMs);
        return [
          cast.castNo ?? MISSING_VALUE_TEXT,
          cast.isUntimed ? MISSING_VALUE_TEXT : formatCastTime(cast.atMs),
          formatValue(cast.ironT, 0, 't'),
          ...keys.map((key) => describeCastValue(key, cast, specification)),
          listOffSpecificationKeys(cast.values, specification)
            .map((key) => SAMPLE_INPUTS[key].label)
            .join(', '),
        ];
      }),
  };
}
