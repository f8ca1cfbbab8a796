import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { FUELS, resolveFuelUse, type Fuel, type FuelUse } from '@/lib/engine/operations/days/fuels';
import type { DayRecord, DayValueKey } from '@/lib/storage/tables/operations/dayRecords';

interface FuelDefinition {
  label: string;
  /** The key of the amount as the plant meters it. */
  amountKey: DayValueKey;
  /** The moisture of the weighed amount. */
  moistureKey?: 'cokeMoisturePct' | 'nutCokeMoisturePct';
  /** The density of a gas, whose amount is in thousands of Nm³. Evidence level: practice. */
  densityKgPerNm3?: number;
  /** Typical hydrogen in the dry fuel. Evidence level: practice. */
  hydrogenPct: number;
  maxKgPerThm: number;
}

export const FUEL_DEFINITIONS: Record<Fuel, FuelDefinition> = {
  coke: {
    label: 'Coke',
    amountKey: 'cokeT',
    moistureKey: 'cokeMoisturePct',
    hydrogenPct: 0,
    maxKgPerThm: 3000,
  },
  nutCoke: {
    label: 'Nut coke',
    amountKey: 'nutCokeT',
    moistureKey: 'nutCokeMoisturePct',
    hydrogenPct: 0,
    maxKgPerThm: 200,
  },
  coal: { label: 'Injected coal', amountKey: 'coalT', hydrogenPct: 4, maxKgPerThm: 300 },
  naturalGas: {
    label: 'Natural gas',
    amountKey: 'naturalGasKnm3',
    densityKgPerNm3: 0.7577,
    hydrogenPct: 23.6,
    maxKgPerThm: 160,
  },
  cokeOvenGas: {
    label: 'Coke oven gas',
    amountKey: 'cokeOvenGasKnm3',
    densityKgPerNm3: 0.4472,
    hydrogenPct: 23.7,
    maxKgPerThm: 100,
  },
  hydrogen: {
    label: 'Hydrogen',
    amountKey: 'hydrogenKnm3',
    densityKgPerNm3: 0.0899,
    hydrogenPct: 100,
    maxKgPerThm: 30,
  },
  oil: { label: 'Oil', amountKey: 'oilT', hydrogenPct: 12.4, maxKgPerThm: 140 },
  tar: { label: 'Tar', amountKey: 'tarT', hydrogenPct: 5.5, maxKgPerThm: 100 },
};

export const FUEL_RATE_KEYS = buildRecord(FUELS, (fuel) => `${fuel}KgPerThm` as const);

/** Returns the dry tonnes in one unit of the amount of `fuel`. Without a moisture, an amount counts as dry. */
export function getDryTonnesPerAmount(fuel: Fuel, { values, burden }: DayRecord): number {
  const { moistureKey, densityKgPerNm3 = 1 } = FUEL_DEFINITIONS[fuel];
  return moistureKey ? 1 - (values[moistureKey] ?? burden?.[moistureKey] ?? 0) / 100 : densityKgPerNm3;
}

/** Returns what the burden gives for `fuel`: charges × its weight per charge if it is charged, or else its rate. */
export function getBurdenFuelUse(fuel: Fuel, record: DayRecord): FuelUse {
  const { values, burden, isBurdenUsed } = record;
  const kgPerThm = (isBurdenUsed && burden?.[FUEL_RATE_KEYS[fuel]]) || null;
  const { moistureKey } = FUEL_DEFINITIONS[fuel];
  if (kgPerThm === null || !moistureKey || !burden?.hmPerChargeT) return { dryT: null, kgPerThm };
  // The scale weighs wet coke, so a moisture other than the burden's changes the dry mass.
  const dryKgPerThm =
    (kgPerThm * getDryTonnesPerAmount(fuel, record)) / (1 - (burden[moistureKey] ?? 0) / 100);
  const dryT =
    values.chargeCount === null
      ? null
      : (values.chargeCount * burden.hmPerChargeT * dryKgPerThm) / KG_PER_TONNE;
  return { dryT, kgPerThm: dryKgPerThm };
}

/** Returns the use of `fuel` on the day of `record`: its entered amount, else its entered rate, else the burden's. */
export function resolveDayFuel(fuel: Fuel, record: DayRecord, outputT: number | null): FuelUse {
  const amount = record.values[FUEL_DEFINITIONS[fuel].amountKey];
  const kgPerThm = record.values[FUEL_RATE_KEYS[fuel]];
  const isEntered = amount !== null || kgPerThm !== null;
  const dryT = amount === null ? null : amount * getDryTonnesPerAmount(fuel, record);
  return resolveFuelUse(isEntered ? { dryT, kgPerThm } : getBurdenFuelUse(fuel, record), outputT);
}

function isFuelKnown({ dryT, kgPerThm }: FuelUse): boolean {
  return dryT !== null || kgPerThm !== null;
}

/**
 * Returns the sum of `fuels` on one day. It is unknown while coke, or a fuel of the day's burden, is missing. A day
 * without a burden needs at least one injectant, which may be 0.
 */
export function sumDayFuels(
  uses: Record<Fuel, FuelUse>,
  fuels: readonly Fuel[],
  { burden }: DayRecord,
): FuelUse {
  const injectants = fuels.filter((fuel) => fuel !== 'coke' && fuel !== 'nutCoke');
  const isMissing =
    fuels.some(
      (fuel) => !isFuelKnown(uses[fuel]) && (fuel === 'coke' || Boolean(burden?.[FUEL_RATE_KEYS[fuel]])),
    ) ||
    (!burden && injectants.length > 0 && !injectants.some((fuel) => isFuelKnown(uses[fuel])));
  const known = fuels.map((fuel) => uses[fuel]).filter(isFuelKnown);
  const sumPart = (part: keyof FuelUse): number | null =>
    isMissing || known.some((use) => use[part] === null) ? null : sumBy(known, (use) => use[part] ?? 0);
  return { dryT: sumPart('dryT'), kgPerThm: sumPart('kgPerThm') };
}
