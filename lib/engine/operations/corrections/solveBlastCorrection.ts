import { findRoot } from '@/lib/core/findRoot';
import type { BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import { sumInjectants } from '@/lib/engine/furnace/burden/injectants';
import {
  calculateFurnaceFeed,
  type FurnaceFeed,
} from '@/lib/engine/furnace/heat-balance/calculateFurnaceFeed';
import type {
  HeatBalanceInputs,
  HeatBalanceResult,
} from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { calculateLowerZone } from '@/lib/engine/furnace/heat-balance/calculateLowerZone';
import {
  calculateRacewayBalance,
  type RacewayBalance,
} from '@/lib/engine/furnace/heat-balance/calculateRacewayBalance';
import { calculateOxygenPerAir } from '@/lib/engine/furnace/heat-balance/conditions';
import { INJECTANTS } from '@/lib/engine/operations/days/fuels';

const MAX_HUMIDITY_G_PER_NM3 = 200;
/** Each step solves the raceway. These narrow a setting to 1/8,192 of its range, far below what a valve can hold. */
const BISECTION_COUNT = 13;

export type InjectedFuel = (typeof INJECTANTS)[number];

/** What a correction can set at the tuyeres. `kgPerThm` is the rate of one injected fuel. */
interface TuyereSetting {
  kgPerThm: number;
  oxygenEnrichmentPct: number;
  blastHumidityGPerNm3?: number;
}

/** The raceway of a furnace whose air per tonne stays as it was. */
export interface RacewayModel {
  normal: Required<TuyereSetting>;
  normalRaceway: RacewayBalance;
  airNm3PerThm: number;
  cokeKgPerThm: number;
  calculateOxygenRatio: (oxygenEnrichmentPct: number) => number;
  /** Returns null where the blast cannot burn the injection. */
  calculateRaceway: (setting: TuyereSetting) => RacewayBalance | null;
}

export function getInjectionRate({ coalKgPerThm, injectants }: BurdenInputs, fuel: InjectedFuel): number {
  return fuel === 'coal' ? coalKgPerThm : (injectants.find(({ kind }) => kind === fuel)?.kgPerThm ?? 0);
}

/** Returns the model in which the rate of `fuel` varies, or null if the normal operation has no raceway balance. */
export function createRacewayModel(
  { burden, conditions }: HeatBalanceInputs,
  balance: HeatBalanceResult,
  fuel: InjectedFuel,
): RacewayModel | null {
  const feed = calculateFurnaceFeed(burden);
  if (!feed.isOk || !balance.raceway) return null;
  const point = { cokeKg: balance.cokeKgPerThm, airNm3: balance.airNm3PerThm };
  const { coalKg, coalCarbonKmol } = feed.value;

  const buildFeed = (kgPerThm: number): FurnaceFeed =>
    fuel === 'coal'
      ? {
          ...feed.value,
          coalKg: kgPerThm,
          coalCarbonKmol: coalKg > 0 ? (coalCarbonKmol * kgPerThm) / coalKg : 0,
        }
      : {
          ...feed.value,
          injectants: sumInjectants(
            burden.injectants.map((injectant) =>
              injectant.kind === fuel ? { ...injectant, kgPerThm } : injectant,
            ),
          ),
        };

  return {
    normal: {
      kgPerThm: getInjectionRate(burden, fuel),
      oxygenEnrichmentPct: conditions.oxygenEnrichmentPct,
      blastHumidityGPerNm3: conditions.blastHumidityGPerNm3,
    },
    normalRaceway: balance.raceway,
    airNm3PerThm: balance.airNm3PerThm,
    cokeKgPerThm: balance.cokeKgPerThm,
    calculateOxygenRatio: (oxygenEnrichmentPct) =>
      calculateOxygenPerAir({ ...conditions, oxygenEnrichmentPct }),
    calculateRaceway: ({ kgPerThm, ...blast }) =>
      calculateRacewayBalance(calculateLowerZone(buildFeed(kgPerThm), { ...conditions, ...blast }, point)),
  };
}

/** Returns how far the raceway is above its normal temperature in °C. A fuel that cannot burn counts as infinitely cold. */
export function calculateFlameRise(model: RacewayModel, setting: TuyereSetting): number {
  return (model.calculateRaceway(setting)?.temperatureC ?? -Infinity) - model.normalRaceway.temperatureC;
}

/** Returns the share of the normal air, at most 1, that burns no more coke than before, and so holds the charging rate. */
export function calculateAirFraction(model: RacewayModel, setting: TuyereSetting): number {
  const cokeCarbonKg = model.calculateRaceway(setting)?.cokeCarbonKg ?? 0;
  return cokeCarbonKg > model.normalRaceway.cokeCarbonKg
    ? model.normalRaceway.cokeCarbonKg / cokeCarbonKg
    : 1;
}

export interface BlastCorrection {
  oxygenEnrichmentPct: number;
  /** The humidity that would hold the temperature once the oxygen is off. It is null where oxygen suffices. */
  blastHumidityGPerNm3: number | null;
}

/**
 * Returns the oxygen, from 0 to its normal value, that holds the raceway temperature with the injection cut to
 * `kgPerThm`. It solves the raceway heat balance at unchanged air. Evidence level: derived, unvalidated.
 */
export function solveBlastCorrection(model: RacewayModel, kgPerThm: number): BlastCorrection {
  const { normal } = model;
  const withoutOxygen = { kgPerThm, oxygenEnrichmentPct: 0 };
  if (calculateFlameRise(model, withoutOxygen) > 0) {
    return {
      oxygenEnrichmentPct: 0,
      blastHumidityGPerNm3: findRoot(
        (blastHumidityGPerNm3) => -calculateFlameRise(model, { ...withoutOxygen, blastHumidityGPerNm3 }),
        normal.blastHumidityGPerNm3,
        MAX_HUMIDITY_G_PER_NM3,
        BISECTION_COUNT,
      ),
    };
  }
  const solvedPct = findRoot(
    (oxygenEnrichmentPct) => calculateFlameRise(model, { kgPerThm, oxygenEnrichmentPct }),
    0,
    normal.oxygenEnrichmentPct,
    BISECTION_COUNT,
  );
  return { oxygenEnrichmentPct: solvedPct ?? normal.oxygenEnrichmentPct, blastHumidityGPerNm3: null };
}

/**
 * Returns the injection rate, from 0 to its normal value, that holds the raceway temperature with the oxygen cut
 * to `oxygenEnrichmentPct`. It is 0 where no cut suffices. Evidence level: derived, unvalidated.
 */
export function solveInjectionRate(model: RacewayModel, oxygenEnrichmentPct: number): number {
  const calculateFall = (kgPerThm: number): number =>
    -calculateFlameRise(model, { kgPerThm, oxygenEnrichmentPct });
  return calculateFall(0) > 0
    ? 0
    : (findRoot(calculateFall, 0, model.normal.kgPerThm, BISECTION_COUNT) ?? model.normal.kgPerThm);
}
