import { roundToDecimals, roundToStep, sumBy } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY, KG_PER_TONNE } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { groupByTimeRange, isInTimeRange } from '@/lib/core/timeRange';
import {
  calculateWindRate,
  summarizeDelays,
  type DelayInterval,
} from '@/lib/engine/operations/delays/summarizeDelays';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { DAY_INPUTS } from '@/lib/features/operations/days/dayInputs';
import { countDays, getMonth, getMonthDays } from '@/lib/features/operations/shifts/productionDays';
import {
  createDayRecord,
  type DayRecord,
  type DayValueKey,
} from '@/lib/storage/tables/operations/dayRecords';
import { createMonthlyTarget, type MonthlyTarget } from '@/lib/storage/tables/operations/monthlyTargets';
import { calculateExtraMoisture, getColdSpellTime, RESPONSE_HOUR } from './coldSpell';
import { drawDrift, drawNoise, type Random } from './random';
import { getBurdenAt, type SampleBurden, type SampleBurdens } from './sampleBurdens';
import type { WeighedCast } from './sampleCasts';
import { SAMPLE_DAY_COUNT, type SampleTimeline } from './sampleTimeline';

const TOP_PRESSURE_KPA = 185;
/** The plant plans for this share of the rated output. */
const TARGET_OUTPUT_FRACTION = 0.99;

interface DayOperation {
  burden: SampleBurden;
  outputT: number;
  /** The day's mean production rate on blast, as a fraction of the rated one. */
  loadFraction: number;
  /** The day's gas efficiency in standard deviations. A day that uses its gas better needs less coke. */
  efficiency: number;
  /** The coke moisture, or null on a day with the burden's own moisture. */
  cokeMoisturePct: number | null;
  extraCokeT: number;
}

function drawFuelValues(
  operation: DayOperation,
  random: Random,
): Partial<Record<DayValueKey, number | null>> {
  const { burden, outputT, efficiency, cokeMoisturePct, extraCokeT } = operation;
  const { hmPerChargeT, cokeKgPerThm } = burden.evaluation.result;
  const dryCokeT = (outputT * (cokeKgPerThm - 2 * efficiency)) / KG_PER_TONNE;
  return {
    chargeCount: outputT / hmPerChargeT,
    cokeT: dryCokeT / (1 - (burden.summary.cokeMoisturePct ?? 0) / 100) + extraCokeT,
    cokeMoisturePct,
    coalT: (outputT * (burden.evaluation.inputs.coalKgPerThm + drawNoise(random, 1.2))) / KG_PER_TONNE,
  };
}

function drawBlastValues(
  { burden, loadFraction, efficiency }: DayOperation,
  random: Random,
): Partial<Record<DayValueKey, number>> {
  const { inputs, result } = burden.blast;
  const { co, co2, h2 } = result.topGasPct;
  const oxidizedPct = 0.17 * efficiency + drawNoise(random, 0.08);
  return {
    airNm3min: result.airNm3min * loadFraction * (1 + drawNoise(random, 0.005)),
    oxygenNm3h: result.oxygenNm3h * loadFraction * (1 + drawNoise(random, 0.01)),
    blastTemperatureC: inputs.conditions.blastTemperatureC + 3 * efficiency + drawNoise(random, 3),
    blastHumidityGPerNm3: inputs.conditions.blastHumidityGPerNm3 + drawNoise(random, 1),
    blastPressureKpa: inputs.conditions.blastPressureKpa * loadFraction + drawNoise(random, 2),
    topPressureKpa: TOP_PRESSURE_KPA * loadFraction + drawNoise(random, 1),
    topGasTemperatureC: result.topGasTemperatureC - 4 * efficiency + drawNoise(random, 4),
    topGasCoPct: co - oxidizedPct,
    topGasCo2Pct: co2 + oxidizedPct,
    topGasH2Pct: h2 + drawNoise(random, 0.08),
  };
}

interface DaySources {
  burdens: SampleBurdens;
  delays: readonly DelayInterval[];
  ratesTph: readonly number[];
  casts: readonly WeighedCast[];
  /** The weighed coke that corrected the cold spell. */
  extraCokeT: number;
}

/** Returns a record of each complete day. Its output and hours off blast stay empty, and so follow the casts and delays. */
export function generateDayRecords(timeline: SampleTimeline, sources: DaySources): DayRecord[] {
  const { furnaceBurden, random } = timeline;
  const ratedTph = resolveFurnaceProfile(furnaceBurden.furnace).ratedOutputTpd / HOURS_PER_DAY;
  const days = timeline.days.slice(0, SAMPLE_DAY_COUNT);
  const castsByDay = groupByTimeRange(days, sources.casts, ({ closedAt }) => Date.parse(closedAt) - 1);
  const efficiencies = drawDrift(random, days.length, 0.5);
  return days.map((day, index) => {
    const hours = summarizeDelays(sources.delays, day);
    const burden = getBurdenAt(sources.burdens, day.startMs);
    const extraMoisturePct = calculateExtraMoisture(timeline, day);
    const isCorrected = isInTimeRange(getColdSpellTime(timeline, RESPONSE_HOUR), day);
    const operation = {
      burden,
      outputT: sumBy(castsByDay[index], ({ ironT }) => ironT),
      loadFraction: calculateWindRate(hours, sources.ratesTph[index] / ratedTph) ?? 0,
      efficiency: efficiencies[index],
      cokeMoisturePct: extraMoisturePct > 0 ? (burden.summary.cokeMoisturePct ?? 0) + extraMoisturePct : null,
      extraCokeT: isCorrected ? sources.extraCokeT : 0,
    };
    const drawnValues = { ...drawFuelValues(operation, random), ...drawBlastValues(operation, random) };
    const record = createDayRecord(furnaceBurden.furnace.id, day.day);
    return {
      ...record,
      burden: burden.summary,
      isBurdenUsed: true,
      note: isCorrected ? 'Heavy rain wet the coke, and the furnace ran cold. Extra coke was charged.' : '',
      values: buildRecord(getKeys(record.values), (key) => {
        const value = drawnValues[key] ?? null;
        return value && roundToDecimals(value, DAY_INPUTS[key].decimals);
      }),
    };
  });
}

/** Returns targets for each month of `timeline`, from the burden with which the month ends. */
export function generateTargets(
  { furnaceBurden, days }: SampleTimeline,
  burdens: SampleBurdens,
): MonthlyTarget[] {
  const { furnace } = furnaceBurden;
  const outputTpd = TARGET_OUTPUT_FRACTION * resolveFurnaceProfile(furnace).ratedOutputTpd;
  const lastDaysByMonth = new Map(days.map((day) => [getMonth(day.day), day]));
  return [...lastDaysByMonth].map(([month, lastDay]) => {
    const { inputs, result } = getBurdenAt(burdens, lastDay.startMs).evaluation;
    return {
      ...createMonthlyTarget(furnace.id, month),
      values: {
        outputT: roundToStep(outputTpd * countDays(getMonthDays(month)), 100),
        fuelKgPerThm: Math.ceil(result.fuelKgPerThm),
        cokeKgPerThm: Math.ceil(result.cokeKgPerThm),
        coalKgPerThm: inputs.coalKgPerThm,
        siPct: inputs.hotMetalSiPct,
        inSpecificationPct: 90,
        availabilityPct: 98,
      },
    };
  });
}
