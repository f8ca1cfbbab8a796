import { HOURS_PER_DAY, KG_PER_TONNE } from '@/lib/core/constants';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { getPlausibleBand } from '@/lib/inputs/plausibility';
import type { PlausibleRange } from '@/lib/inputs/plausibleRange';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { DayValueKey } from '@/lib/storage/tables/operations/dayRecords';
import type { TargetKey } from '@/lib/storage/tables/operations/monthlyTargets';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS } from './dayFuels';
import { getDayHoursOnBlast, type ResolvedDay } from './resolveDays';

/** The values outside which a day's entry is queried, on any furnace. Evidence level: practice. */
const FIXED_RANGES: Partial<Record<DayValueKey, PlausibleRange>> = {
  cokeKgPerThm: { min: 200, max: 900 },
  nutCokeKgPerThm: { min: 0, max: 120 },
  coalKgPerThm: { min: 0, max: 260 },
  cokeMoisturePct: { min: 0, max: 15 },
  nutCokeMoisturePct: { min: 0, max: 20 },
  slagKgPerThm: { min: 120, max: 700 },
  fluxKgPerThm: { min: 0, max: 250 },
  oxygenEnrichmentPct: { min: 0, max: 15 },
  blastTemperatureC: { min: 700, max: 1320 },
  blastHumidityGPerNm3: { min: 2, max: 70 },
  topGasTemperatureC: { min: 70, max: 350 },
  topGasCoPct: { min: 15, max: 32 },
  topGasCo2Pct: { min: 12, max: 28 },
  topGasH2Pct: { min: 0.5, max: 14 },
  coUtilizationPct: { min: 35, max: 56 },
  temperatureC: { min: 1340, max: 1570 },
  siPct: { min: 0.1, max: 2 },
  sPct: { min: 0.005, max: 0.15 },
  slagB2: { min: 0.7, max: 1.4 },
};

function scaleRange(expected: number): PlausibleRange {
  const { greenMin, greenMax } = getPlausibleBand(expected);
  return { min: greenMin, max: greenMax };
}

/** Returns the range of each target of a month of `dayCount` days that a slipped digit would leave. */
export function getPlausibleTargetRanges(
  furnace: Furnace,
  dayCount: number,
): Record<TargetKey, PlausibleRange | undefined> {
  return {
    outputT: scaleRange(dayCount * resolveFurnaceProfile(furnace).ratedOutputTpd),
    fuelKgPerThm: { min: 400, max: 900 },
    cokeKgPerThm: FIXED_RANGES.cokeKgPerThm,
    coalKgPerThm: FIXED_RANGES.coalKgPerThm,
    siPct: FIXED_RANGES.siPct,
    inSpecificationPct: { min: 50, max: 100 },
    availabilityPct: { min: 50, max: 100 },
  };
}

/** Returns the range of each value of `day` that a slipped digit would leave. Amounts follow the output to expect. */
export function getPlausibleDayRanges(
  day: ResolvedDay,
  furnace: Furnace,
): Partial<Record<DayValueKey, PlausibleRange>> {
  const { ratedOutputTpd, ratedBlastNm3min } = resolveFurnaceProfile(furnace);

  const expectedT = (day.recentRateTph ?? ratedOutputTpd / HOURS_PER_DAY) * getDayHoursOnBlast(day);
  const outputT = day.output?.massT || expectedT;
  const amountRanges = FUELS.map((fuel) => {
    const { amountKey, densityKgPerNm3 = 1, maxKgPerThm } = FUEL_DEFINITIONS[fuel];
    const { min, max } = FIXED_RANGES[FUEL_RATE_KEYS[fuel]] ?? { min: 0, max: maxKgPerThm };
    const amountPerRate = outputT / KG_PER_TONNE / densityKgPerNm3;
    return [amountKey, { min: min * amountPerRate, max: max * amountPerRate }];
  });
  const hmPerChargeT = day.record?.isBurdenUsed ? day.record.burden?.hmPerChargeT : null;
  return {
    ...FIXED_RANGES,
    ...Object.fromEntries(amountRanges),
    outputT: scaleRange(expectedT),
    chargeCount: hmPerChargeT ? scaleRange(outputT / hmPerChargeT) : undefined,
    airNm3min: scaleRange(day.record?.normalBlastNm3min ?? ratedBlastNm3min),
  };
}
