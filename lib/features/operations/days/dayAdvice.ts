import { sumBy } from '@/lib/core/arithmetic';
import type { Advice } from '@/lib/display/figures';
import { formatDay } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';
import { detectHydrogenRise, type HydrogenReading } from '@/lib/engine/operations/days/detectHydrogenRise';
import { INJECTANTS } from '@/lib/engine/operations/days/fuels';
import { isDelayUnconfirmed } from '@/lib/features/operations/delays/delays';
import { convertDayToDate } from '@/lib/features/operations/shifts/productionDays';
import { FUEL_DEFINITIONS, sumDayFuels } from './dayFuels';
import { getDayValue } from './dayValues';
import type { ResolvedDay } from './resolveDays';

export const WATER_LEAK_PLAN_ID = 'tuyere-water-leak';
const MAX_SHARE_ERROR_PCT = 1;

/** A day's reading is dated by its date, so that three days are 72 h whatever their length. */
function toHydrogenReading(day: ResolvedDay): HydrogenReading[] {
  const h2Pct = getDayValue(day, 'topGasH2Pct');
  if (h2Pct === null) return [];
  const isInjectionKnown =
    day.record !== null && sumDayFuels(day.fuels, INJECTANTS, day.record).kgPerThm !== null;
  const injectedKgPerThm = sumBy(
    INJECTANTS,
    (fuel) => ((day.fuels[fuel].kgPerThm ?? 0) * FUEL_DEFINITIONS[fuel].hydrogenPct) / 100,
  );
  return [{ atMs: Date.parse(day.day), h2Pct, injectedKgPerThm: isInjectionKnown ? injectedKgPerThm : null }];
}

/** Returns the prompt for a leak check when top gas H₂ has risen on `day`. `days` must hold the three before it. */
export function findLeakAdvice(day: ResolvedDay, days: readonly ResolvedDay[]): Advice | null {
  const [reading] = toHydrogenReading(day);
  const rise = reading && detectHydrogenRise(reading, days.flatMap(toHydrogenReading));
  if (!rise) return null;
  return {
    tone: 'amber',
    text: `Top gas H₂ rose to ${formatQuantity(rise.h2Pct, 1, '%')} on ${formatDay(convertDayToDate(day.day))}, from ${formatQuantity(rise.baselinePct, 1, '%')} on the days before, and injection does not explain it. Search the tuyeres and coolers for a water leak.`,
  };
}

/** Returns the prompt of the latest H₂ reading of the last two of `days`, which end with the current day. */
export function findCurrentLeakAdvice(days: readonly ResolvedDay[]): Advice | null {
  const day = days
    .slice(-2)
    .filter((candidate) => getDayValue(candidate, 'topGasH2Pct') !== null)
    .at(-1);
  return day ? findLeakAdvice(day, days) : null;
}

/** Returns the warning for a delay of `days` that may have been forgotten, or null. */
export function describeUnconfirmedDelay(days: readonly ResolvedDay[], nowMs: number): string | null {
  return days.some(({ delays }) => delays.some((delay) => isDelayUnconfirmed(delay, nowMs)))
    ? 'A delay has no end and is not confirmed, so it counts as lost time until now. End it under Delays.'
    : null;
}

/** Returns what contradicts itself, or is left open, in the entries of `day`. */
export function listDayQueries(day: ResolvedDay, nowMs: number): Advice[] {
  const shares = (['sinterPct', 'pelletPct', 'lumpOrePct'] as const).map((key) => getDayValue(day, key));
  const sharePct = sumBy(shares, (share) => share ?? 0);
  const isMixWrong =
    sharePct > 100 + MAX_SHARE_ERROR_PCT || (!shares.includes(null) && sharePct < 100 - MAX_SHARE_ERROR_PCT);
  const texts = [
    isMixWrong && `The ore mix adds up to ${formatQuantity(sharePct, 0, '%')}.`,
    (getDayValue(day, 'topPressureKpa') ?? -Infinity) >= (getDayValue(day, 'blastPressureKpa') ?? Infinity) &&
      'The top pressure is not below the blast pressure.',
    describeUnconfirmedDelay([day], nowMs),
    day.delays.some(({ kind, flowNm3min }) => kind === 'reduced' && flowNm3min === null) &&
      'A reduced blast has no flow entered, so its lost time is not counted.',
  ];
  return texts.flatMap((text) => (text ? { tone: 'amber', text } : []));
}
