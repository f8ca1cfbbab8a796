import { sumBy } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { calculateStandardDeviation, calculateWeightedMean } from '@/lib/core/statistics';
import type { Figure } from '@/lib/display/figures';
import { describeValue } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import { WORKING_VOLUME_FRACTION } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { calculateFuelRate, FUELS, type Fuel, type FuelUse } from '@/lib/engine/operations/days/fuels';
import { calculateProductivity } from '@/lib/engine/operations/days/outputRates';
import {
  calculateAvailability,
  calculateUtilization,
  getLostHours,
  type DelaySummary,
} from '@/lib/engine/operations/delays/summarizeDelays';
import { resolveInnerVolume } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import {
  calculatePassedMassShare,
  calculatePassedShare,
  listWeightedValues,
} from '@/lib/features/operations/analyses/castQuality';
import { SAMPLE_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS, sumDayFuels } from '@/lib/features/operations/days/dayFuels';
import { DAY_INPUTS } from '@/lib/features/operations/days/dayInputs';
import {
  describeOutputSource,
  getDayValue,
  listFilledValues,
} from '@/lib/features/operations/days/dayValues';
import {
  calculateLostOutput,
  getDayHoursOnBlast,
  sumDelayHours,
} from '@/lib/features/operations/days/resolveDays';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { METAL_KEYS, SLAG_KEYS, type SampleKey } from '@/lib/storage/tables/operations/castSamples';
import type { DayValueKey } from '@/lib/storage/tables/operations/dayRecords';
import type { TargetKey } from '@/lib/storage/tables/operations/monthlyTargets';
import type { LogDay, LogPeriod } from './logDays';

export const FIGURE_GROUPS = [
  'Production',
  'Fuel',
  'Hot metal',
  'Slag',
  'Delays',
  'Burden',
  'Blast',
  'Top gas',
] as const;

type Calculate = (days: readonly LogDay[], furnace: Furnace) => number | null;

/** A figure of one day or of a period. Screens, reports, trends and exports all read this one definition. */
export interface LogFigure {
  label: string;
  group: (typeof FIGURE_GROUPS)[number];
  unit: Unit;
  decimals: number;
  calculate: Calculate;
  /** A period's value is the sum of its days. */
  isTotal?: boolean;
  /** The sample value behind a figure that each cast has too. */
  sampleKey?: SampleKey;
  targetKey?: TargetKey;
}

function sumDays(getValue: (day: LogDay) => number | null | undefined): Calculate {
  return (days) => {
    const values = days.flatMap((day) => getValue(day) ?? []);
    return values.length > 0 ? sumBy(values, (value) => value) : null;
  };
}

function averageDays(
  getValue: (day: LogDay) => number | null,
  getWeight: (day: LogDay) => number | null,
): Calculate {
  return (days) =>
    calculateWeightedMean(
      days.flatMap((day) => {
        const value = getValue(day);
        return value === null ? [] : { value, weight: getWeight(day) };
      }),
    );
}

function getOutput({ output }: LogDay): number | null {
  return output && output.massT;
}

function defineDayMean(key: DayValueKey, group: LogFigure['group']): LogFigure {
  const { label, unit, decimals } = DAY_INPUTS[key];
  const getWeight = group === 'Blast' || group === 'Top gas' ? getDayHoursOnBlast : getOutput;
  return { label, group, unit, decimals, calculate: averageDays((day) => getDayValue(day, key), getWeight) };
}

function defineFuelRate(label: string, getUse: (day: LogDay) => FuelUse): LogFigure {
  const calculate: Calculate = (days) =>
    calculateFuelRate(days.map((day) => ({ ...getUse(day), outputT: getOutput(day) })));
  return { label, group: 'Fuel', unit: 'kg/t', decimals: 1, calculate };
}

function defineSingleFuel(fuel: Fuel): LogFigure {
  return defineFuelRate(FUEL_DEFINITIONS[fuel].label, (day) => day.fuels[fuel]);
}

function defineFuelSum(label: string, fuels: readonly Fuel[]): LogFigure {
  return defineFuelRate(label, (day) =>
    day.record ? sumDayFuels(day.fuels, fuels, day.record) : day.fuels.coke,
  );
}

function getEnteredMean({ record }: LogDay, key: SampleKey): number | null {
  const values: Partial<Record<string, number | null>> = record?.values ?? {};
  return values[key] ?? null;
}

/** A mean that was entered for a day stands for all of that day's casts. */
function defineCastMean(key: SampleKey, label = SAMPLE_INPUTS[key].label): LogFigure {
  const { unit, decimals } = SAMPLE_INPUTS[key];
  const calculate: Calculate = (days) =>
    calculateWeightedMean(
      days.flatMap((day) => {
        const value = getEnteredMean(day, key);
        const items = listWeightedValues(day.casts, key);
        if (value === null) return items;
        return items.length > 0
          ? items.map(({ weight }) => ({ value, weight }))
          : { value, weight: getOutput(day) };
      }),
    );
  return {
    label,
    group: key.startsWith('slag') ? 'Slag' : 'Hot metal',
    unit,
    decimals,
    calculate,
    sampleKey: key,
  };
}

function defineDelayFigure(
  label: string,
  unit: 'h' | '%',
  getValue: (summary: DelaySummary) => number | null,
): LogFigure {
  const calculate: Calculate = (days) => {
    const summary = sumDelayHours(days);
    return summary && getValue(summary);
  };
  return { label, group: 'Delays', unit, decimals: 1, calculate, isTotal: unit === 'h' };
}

function defineProductivity(label: string, volumeKey: 'innerVolumeM3' | 'workingVolumeM3'): LogFigure {
  const calculate: Calculate = (days, furnace) => {
    const recordedDays = days.filter(({ output }) => output);
    // A day on which the clocks change counts with its true length.
    const calendarH = sumBy(recordedDays, ({ startMs, endMs }) => (endMs - startMs) / MS_PER_HOUR);
    return calculateProductivity(
      sumBy(recordedDays, (day) => getOutput(day) ?? 0),
      calendarH,
      resolveVolumes(furnace)[volumeKey],
    );
  };
  return { label, group: 'Production', unit: 't/(m³·d)', decimals: 2, calculate };
}

function resolveVolumes(furnace: Furnace): Record<'innerVolumeM3' | 'workingVolumeM3', number> {
  const innerVolumeM3 = resolveInnerVolume(furnace);
  return {
    innerVolumeM3,
    workingVolumeM3: furnace.workingVolumeM3 ?? Math.round(WORKING_VOLUME_FRACTION * innerVolumeM3),
  };
}

function getPressureDrop(day: LogDay): number | null {
  const [blastKpa, topKpa] = [getDayValue(day, 'blastPressureKpa'), getDayValue(day, 'topPressureKpa')];
  return blastKpa === null || topKpa === null ? null : blastKpa - topKpa;
}

const COUNT = { group: 'Production', unit: '', decimals: 0, isTotal: true } as const;
const SHARE = { group: 'Hot metal', unit: '%', decimals: 0 } as const;

/** The figures of the log, in the order of a report. */
export const LOG_FIGURES = {
  output: {
    label: 'Hot metal',
    group: 'Production',
    unit: 't',
    decimals: 0,
    isTotal: true,
    targetKey: 'outputT',
    calculate: sumDays(getOutput),
  },
  innerProductivity: defineProductivity('Productivity, inner volume', 'innerVolumeM3'),
  workingProductivity: defineProductivity('Productivity, working volume', 'workingVolumeM3'),
  castCount: {
    ...COUNT,
    label: 'Casts',
    calculate: sumDays(({ casts }) => casts.filter(({ isOpen }) => !isOpen).length || null),
  },
  chargeCount: { ...COUNT, label: 'Charges', calculate: sumDays((day) => getDayValue(day, 'chargeCount')) },

  fuel: { ...defineFuelSum('Fuel rate', FUELS), targetKey: 'fuelKgPerThm' },
  allCoke: defineFuelSum('All coke', ['coke', 'nutCoke']),
  ...buildRecord(FUELS, defineSingleFuel),
  coke: { ...defineSingleFuel('coke'), targetKey: 'cokeKgPerThm' },
  coal: { ...defineSingleFuel('coal'), targetKey: 'coalKgPerThm' },

  ...buildRecord(METAL_KEYS, (key) => defineCastMean(key)),
  siPct: { ...defineCastMean('siPct', 'Silicon'), targetKey: 'siPct' },
  sPct: defineCastMean('sPct', 'Sulphur'),
  mnPct: defineCastMean('mnPct', 'Manganese'),
  pPct: defineCastMean('pPct', 'Phosphorus'),
  cPct: defineCastMean('cPct', 'Carbon'),
  tiPct: defineCastMean('tiPct', 'Titanium'),
  siDeviation: {
    ...SHARE,
    label: 'Silicon spread',
    decimals: 3,
    calculate: (days) =>
      calculateStandardDeviation(
        days.flatMap(({ casts }) => casts.flatMap(({ values }) => values.siPct ?? [])),
      ),
  },
  inSpecification: {
    ...SHARE,
    label: 'In specification',
    targetKey: 'inSpecificationPct',
    calculate: (days) => calculatePassedShare(days.map((day) => day.specificationCount)),
  },
  inSpecificationByMass: {
    ...SHARE,
    label: 'In specification, by weight',
    calculate: (days) => calculatePassedMassShare(days.map((day) => day.specificationCount)),
  },

  slagRate: defineDayMean('slagKgPerThm', 'Slag'),
  ...buildRecord(SLAG_KEYS, (key) => defineCastMean(key)),

  lostHours: defineDelayFigure('Lost hours', 'h', getLostHours),
  blastOff: defineDelayFigure('Blast off', 'h', ({ blastOffH }) => blastOffH),
  equivalentHours: defineDelayFigure('Reduced blast, equivalent', 'h', ({ equivalentH }) => equivalentH),
  lostOutput: {
    label: 'Lost output, estimated',
    group: 'Delays',
    unit: 't',
    decimals: 0,
    isTotal: true,
    calculate: (days) => calculateLostOutput(days)?.massT ?? null,
  },
  availability: {
    ...defineDelayFigure('Availability', '%', calculateAvailability),
    targetKey: 'availabilityPct',
  },
  utilization: defineDelayFigure('Utilisation', '%', calculateUtilization),

  ...buildRecord(['sinterPct', 'pelletPct', 'lumpOrePct', 'fluxKgPerThm'] as const, (key) =>
    defineDayMean(key, 'Burden'),
  ),
  ...buildRecord(
    [
      'airNm3min',
      'oxygenNm3h',
      'oxygenEnrichmentPct',
      'blastTemperatureC',
      'blastHumidityGPerNm3',
      'blastPressureKpa',
      'topPressureKpa',
    ] as const,
    (key) => defineDayMean(key, 'Blast'),
  ),
  pressureDrop: {
    label: 'Pressure drop',
    group: 'Blast',
    unit: 'kPa',
    decimals: 0,
    calculate: averageDays(getPressureDrop, getDayHoursOnBlast),
  },
  ...buildRecord(
    ['coUtilizationPct', 'topGasTemperatureC', 'topGasCoPct', 'topGasCo2Pct', 'topGasH2Pct'] as const,
    (key) => defineDayMean(key, 'Top gas'),
  ),
} satisfies Record<string, LogFigure>;

export type FigureKey = keyof typeof LOG_FIGURES;
export const FIGURE_KEYS = getKeys(LOG_FIGURES);

export function getLogFigure(key: FigureKey): LogFigure {
  return LOG_FIGURES[key];
}

/** Returns figure `key` of `days`, which are the days of `period` unless given. */
export function calculateLogFigure(
  key: FigureKey,
  period: LogPeriod,
  days: readonly LogDay[] = period.days,
): number | null {
  return getLogFigure(key).calculate(days, period.furnace);
}

export function describeLogFigure(key: FigureKey, period: LogPeriod, days?: readonly LogDay[]): Figure {
  const { label, decimals, unit } = getLogFigure(key);
  return { label, ...describeValue(calculateLogFigure(key, period, days), decimals, unit) };
}

/** Returns the figures that have a value in `days`. "All coke" is left out where it only repeats "Coke". */
export function listRecordedFigures(period: LogPeriod, days: readonly LogDay[] = period.days): FigureKey[] {
  const keys = FIGURE_KEYS.filter((key) =>
    days.some((day) => calculateLogFigure(key, period, [day]) !== null),
  );
  return keys.filter((key) => key !== 'allCoke' || keys.includes('nutCoke'));
}

/** Returns the key of the day record's field for figure `key`, which may be none. */
function getFieldKey(key: FigureKey): string {
  const fuel = FUELS.find((candidate) => candidate === key);
  if (fuel) return FUEL_RATE_KEYS[fuel];
  return key === 'slagRate' ? 'slagKgPerThm' : key;
}

/** Returns where a figure of `day` comes from when it was not entered or measured, or null. */
export function findFigureSource(
  key: FigureKey,
  day: LogDay,
  filledValues = listFilledValues(day),
): string | null {
  const { record, output } = day;
  if (key === 'output')
    return output && output.source !== 'entered' ? describeOutputSource(day, output.source) : null;
  const fieldKey = getFieldKey(key) as DayValueKey;
  const filled = record?.values[fieldKey] === null ? filledValues[fieldKey] : undefined;
  return filled?.isAssumed ? filled.source : null;
}

/** Returns the labels of those of `keys` that are filled in on `day`, by their source. */
export function listFilledFigures(
  keys: readonly FigureKey[],
  day: LogDay,
): { labels: string; source: string }[] {
  const filledValues = listFilledValues(day);
  const labelsBySource = new Map<string, string[]>();
  for (const key of keys) {
    const source = findFigureSource(key, day, filledValues);
    if (source) labelsBySource.set(source, [...(labelsBySource.get(source) ?? []), getLogFigure(key).label]);
  }
  return [...labelsBySource].map(([source, labels]) => ({ source, labels: labels.join(', ') }));
}
