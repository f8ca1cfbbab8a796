import { divideOrNull } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { FUELS, resolveFuelUse, type Fuel } from '@/lib/engine/operations/days/fuels';
import {
  calculateEnrichment,
  calculateOxygenBlown,
  estimateOutputFromBlast,
  RECENT_DAY_COUNT,
} from '@/lib/engine/operations/days/outputRates';
import { calculateWindRate } from '@/lib/engine/operations/delays/summarizeDelays';
import type { DayRecord, DayValueKey, DayValues } from '@/lib/storage/tables/operations/dayRecords';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS, getBurdenFuelUse, getDryTonnesPerAmount } from './dayFuels';
import { getDayHoursOnBlast, type FilledOutput, type ResolvedDay } from './resolveDays';

/** A value that the day's other records give. `source` completes "From …". */
export interface FilledValue {
  value: number;
  source: string;
  /** Whether the value follows from the burden or the normal blast, and from no measurement of the day. */
  isAssumed?: boolean;
}

export type FilledValues = Partial<Record<DayValueKey, FilledValue>>;

const BURDEN_KEYS = ['slagKgPerThm', 'sinterPct', 'pelletPct', 'lumpOrePct', 'fluxKgPerThm'] as const;
const BURDEN_SOURCE = 'the burden';

function fillValue(
  value: number | null | undefined,
  source: string,
  isAssumed = false,
): FilledValue | undefined {
  return value === null || value === undefined ? undefined : { value, source, isAssumed };
}

function createBurdenFiller(key: (typeof BURDEN_KEYS)[number]): Filler {
  return ({ record }) =>
    record?.isBurdenUsed ? fillValue(record.burden?.[key], BURDEN_SOURCE, true) : undefined;
}

export function describeOutputSource({ tapped }: ResolvedDay, source: FilledOutput['source']): string {
  if (source === 'charges') return 'charges and the burden';
  return source === 'stop'
    ? 'the delays'
    : formatCount(tapped?.count ?? 0, source === 'casts' ? 'cast' : 'ladle weight');
}

type Filler = (day: ResolvedDay) => FilledValue | undefined;

const FILLERS: Partial<Record<DayValueKey, Filler>> = {
  ...buildRecord(BURDEN_KEYS, createBurdenFiller),
  outputT(day) {
    const { filledOutput } = day;
    return filledOutput
      ? { value: filledOutput.massT, source: describeOutputSource(day, filledOutput.source) }
      : undefined;
  },
  blastOffH: ({ loggedOffH, delayHours }) => fillValue(delayHours && loggedOffH, 'the delays'),
  airNm3min: ({ record, delayHours }) =>
    fillValue(
      record?.normalBlastNm3min && delayHours && calculateWindRate(delayHours, record.normalBlastNm3min),
      'normal blast and delays',
      true,
    ),
  oxygenEnrichmentPct(day) {
    const [airNm3min, oxygenNm3h] = [getDayValue(day, 'airNm3min'), getDayValue(day, 'oxygenNm3h')];
    return airNm3min === null || oxygenNm3h === null
      ? undefined
      : fillValue(calculateEnrichment(airNm3min, oxygenNm3h), 'the two flows');
  },
  coUtilizationPct(day) {
    const [coPct, co2Pct] = [getDayValue(day, 'topGasCoPct'), getDayValue(day, 'topGasCo2Pct')];
    return coPct === null || co2Pct === null
      ? undefined
      : fillValue(divideOrNull(100 * co2Pct, coPct + co2Pct), 'CO and CO₂');
  },
};

/** Returns the entered value, or else the one that is filled in. Fuels are in `day.fuels`, and cast means in the analyses. */
export function getDayValue(day: ResolvedDay, key: DayValueKey): number | null {
  return day.record?.values[key] ?? FILLERS[key]?.(day)?.value ?? null;
}

/** A fuel's amount and rate each follow the other when that one is entered, and otherwise the burden. */
function fillFuelValues(fuel: Fuel, { output, fuels }: ResolvedDay, record: DayRecord): FilledValues {
  const { amountKey, moistureKey } = FUEL_DEFINITIONS[fuel];
  const rateKey = FUEL_RATE_KEYS[fuel];
  const burdenUse = getBurdenFuelUse(fuel, record);
  const fromBurden = {
    ...resolveFuelUse(burdenUse, output && output.massT),
    source: burdenUse.dryT === null ? BURDEN_SOURCE : 'charges and the burden',
    isAssumed: true,
  };
  const amount =
    record.values[rateKey] === null ? fromBurden : { ...fuels[fuel], source: 'the rate', isAssumed: false };
  const rate =
    record.values[amountKey] === null
      ? fromBurden
      : { ...fuels[fuel], source: 'the amount', isAssumed: false };
  return {
    [amountKey]: fillValue(
      amount.dryT && amount.dryT / getDryTonnesPerAmount(fuel, record),
      amount.source,
      amount.isAssumed,
    ),
    [rateKey]: fillValue(rate.kgPerThm, rate.source, rate.isAssumed),
    ...(moistureKey && { [moistureKey]: fillValue(record.burden?.[moistureKey], BURDEN_SOURCE) }),
  };
}

/** Returns what each empty field of `day` shows in grey. */
export function listFilledValues(day: ResolvedDay): FilledValues {
  const { record } = day;
  const fuelValues = record ? FUELS.map((fuel) => fillFuelValues(fuel, day, record)) : [];
  return Object.assign(
    buildRecord(getKeys(FILLERS), (key) => FILLERS[key]?.(day)),
    ...fuelValues,
  );
}

/** Returns the entered values that an entry of `key` replaces: a fuel's amount replaces its rate, and its rate its amount. */
export function getReplacedValues({ values }: DayRecord, key: DayValueKey): Partial<DayValues> {
  const fuelKeys = FUELS.map((fuel) => [FUEL_DEFINITIONS[fuel].amountKey, FUEL_RATE_KEYS[fuel]]).find(
    (keys) => keys.includes(key),
  );
  const replacedKeys = (fuelKeys ?? []).filter((other) => other !== key && values[other] !== null);
  return buildRecord(replacedKeys, (other) => values[other]);
}

/** Returns `record` with `value` entered in place of its `getReplacedValues`. A null `value` puts `restoredValues` back. */
export function setDayValue(
  record: DayRecord,
  key: DayValueKey,
  value: number | null,
  restoredValues: Partial<DayValues> = {},
): DayRecord {
  const otherValues =
    value === null ? restoredValues : buildRecord(getKeys(getReplacedValues(record, key)), () => null);
  return { ...record, values: { ...record.values, ...otherValues, [key]: value } };
}

function getOxygenBlown(day: ResolvedDay): number | null {
  const airNm3min = day.record?.values.airNm3min ?? null;
  const enrichmentPct = getDayValue(day, 'oxygenEnrichmentPct');
  return airNm3min === null || enrichmentPct === null
    ? null
    : calculateOxygenBlown(airNm3min, enrichmentPct, getDayHoursOnBlast(day));
}

/** Returns the output that the entered blast of the last of `days` suggests, from the week before it. */
export function estimateDayOutput(days: readonly ResolvedDay[]): number | null {
  const oxygenNm3 = getOxygenBlown(days[days.length - 1]);
  const recentDays = days
    .slice(-1 - RECENT_DAY_COUNT, -1)
    .map((day) => ({ outputT: day.output?.massT ?? 0, oxygenNm3: getOxygenBlown(day) ?? 0 }));
  return oxygenNm3 === null ? null : estimateOutputFromBlast(oxygenNm3, recentDays);
}

/** Returns a text such as "3,700 t in 9 of 11 casts" for a day whose tapped metal is not its whole output, or null. */
export function describePartialOutput({ tapped, output, isRunning }: ResolvedDay): string | null {
  if (output || !tapped) return null;
  const { source, count, weighedCount, massT } = tapped;
  const countText = formatCount(count, source === 'casts' ? 'cast' : 'ladle weight');
  if (weighedCount === 0) return `${countText}, not weighed`;
  const mass = formatQuantity(massT, 0, 't');
  if (weighedCount < count) return `${mass} in ${weighedCount} of ${countText}`;
  return `${mass} in ${countText}${isRunning ? ' so far' : ', which cover only part of the day'}`;
}
