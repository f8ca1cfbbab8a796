import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY, KG_PER_TONNE } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { PARTITION_KEYS, type PartitionKey } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { INJECTANTS, type Fuel } from '@/lib/engine/operations/days/fuels';
import { FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import { getDayHoursOnBlast } from '@/lib/features/operations/days/resolveDays';
import type { LogDay, LogPeriod } from '@/lib/features/operations/trends/logDays';
import {
  calculateLogFigure,
  findFigureSource,
  type FigureKey,
} from '@/lib/features/operations/trends/logFigures';

/** The log's figure for each input of Calibration and Compare periods, other than the fuel rates. */
const CONDITION_FIGURES = {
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
const METAL_FIGURES = { p: 'pPct', s: 'sPct', mn: 'mnPct', ti: 'tiPct' } satisfies Record<
  PartitionKey,
  FigureKey
>;

/** The figures that the burden can fill in. */
const BURDEN_FIGURES: readonly FigureKey[] = ['coke', ...INJECTANTS, 'slagRate', 'fluxKgPerThm'];

interface PeriodMean {
  value: number;
  /** The number of days that have the value. */
  dayCount: number;
  /** Whether any of those days took it from the burden, and not from an entry. */
  isAssumed: boolean;
}

/** Means by the key of the input that they fill. A value that was not recorded is null or absent. */
export type PeriodMeans = Partial<Record<string, PeriodMean | null>>;

function listRecordedDays(key: FigureKey, period: LogPeriod, days: readonly LogDay[]): LogDay[] {
  return days.filter((day) => calculateLogFigure(key, period, [day]) !== null);
}

/** Returns whether any of `days` takes figure `key` from the burden. */
function isFromBurden(key: FigureKey, days: readonly LogDay[]): boolean {
  return (
    BURDEN_FIGURES.includes(key) &&
    days.some((day) => day.record?.isBurdenUsed && findFigureSource(key, day) !== null)
  );
}

function calculateFigureMean(key: FigureKey, period: LogPeriod, days: readonly LogDay[]): PeriodMean | null {
  const value = calculateLogFigure(key, period, days);
  if (value === null) return null;
  const isAssumed = isFromBurden(key === 'allCoke' ? 'coke' : key, days);
  return { value, dayCount: listRecordedDays(key, period, days).length, isAssumed };
}

function sumOutput(days: readonly LogDay[]): number {
  return sumBy(days, ({ output }) => output?.massT ?? 0);
}

/** Returns the rate of `fuel` over `days`, whose fuels are complete, so that a day without it counts as 0. */
function calculateInjectionMean(fuel: Fuel, days: readonly LogDay[]): PeriodMean {
  return {
    value: (KG_PER_TONNE * sumBy(days, ({ fuels }) => fuels[fuel].dryT ?? 0)) / sumOutput(days),
    dayCount: days.length,
    isAssumed: isFromBurden(fuel, days),
  };
}

/** All fuel rates come from the same days, because coke and injection replace each other. */
function calculateFuelMeans(period: LogPeriod, days: readonly LogDay[]): PeriodMeans {
  const completeDays = listRecordedDays('fuel', period, days);
  const isComplete = sumOutput(completeDays) > 0;
  return {
    cokeKgPerThm: calculateFigureMean('allCoke', period, isComplete ? completeDays : days),
    ...Object.fromEntries(
      INJECTANTS.map((fuel) => [
        FUEL_RATE_KEYS[fuel],
        isComplete ? calculateInjectionMean(fuel, completeDays) : calculateFigureMean(fuel, period, days),
      ]),
    ),
  };
}

/** Returns the days of `period` that have ended and have an output. */
export function listOutputDays(period: LogPeriod): LogDay[] {
  return period.days.filter(({ output, isRunning }) => output && !isRunning);
}

/** Returns the fuel, blast and top gas means of the ended days with an output. `outputTpd` is per 24 hours on blast. */
export function calculateOperatingMeans(period: LogPeriod): PeriodMeans {
  const days = listOutputDays(period);
  const outputTpd = divideOrNull(HOURS_PER_DAY * sumOutput(days), sumBy(days, getDayHoursOnBlast));
  // A wind rate that follows from the normal blast is no measurement.
  const meteredDays = days.filter(({ record }) => record?.values.airNm3min);
  return {
    ...calculateFuelMeans(period, days),
    ...buildRecord(getKeys(CONDITION_FIGURES), (key) =>
      calculateFigureMean(CONDITION_FIGURES[key], period, days),
    ),
    outputTpd: outputTpd === null ? null : { value: outputTpd, dayCount: days.length, isAssumed: false },
    airNm3min: calculateFigureMean('airNm3min', period, meteredDays),
  };
}

/** Returns the mean hot metal P, S, Mn and Ti of `period`. They need no output. */
export function calculateMetalMeans(period: LogPeriod): PeriodMeans {
  return buildRecord(PARTITION_KEYS, (key) => calculateFigureMean(METAL_FIGURES[key], period, period.days));
}
