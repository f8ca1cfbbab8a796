import { createFailure, type Result } from '@/lib/core/result';
import type { ChargeMixes } from '@/lib/engine/furnace/charging/chargeMixes';
import {
  listRingLandings,
  type FurnaceTop,
  type RingLanding,
} from '@/lib/engine/furnace/charging/ringLandings';
import {
  findDistributionFailure,
  simulateBurdenDistribution,
  type BurdenDistribution,
  type DistributionFailure,
} from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';
import { resolveChargeMixes, resolveFurnaceTop } from './resolveCharging';

export type ChargingFailure = DistributionFailure | 'bellTooWide';

export interface ChargingEvaluation {
  profile: FurnaceProfile;
  top: FurnaceTop;
  mixes: ChargeMixes;
  /** Available even when a batch is empty or has no turns. */
  landings: RingLanding[];
  distribution: Result<BurdenDistribution, ChargingFailure>;
}

export const CHARGING_FAILURE_MESSAGES: Record<ChargingFailure, { title: string; text: string }> = {
  noCoke: {
    title: 'No coke in the charge',
    text: 'The layers come from the burden. Add coke to it, or charge it from the stock.',
  },
  noOre: {
    title: 'No ore in the charge',
    text: 'The layers come from the burden. Add sinter, pellet or lump ore to it, or charge one from the stock.',
  },
  noCokeBatch: { title: 'No batch holds the coke', text: 'Give a coke batch a share above 0 %.' },
  noOreBatch: { title: 'No batch holds the ore', text: 'Give an ore batch a share above 0 %.' },
  noCokeTurns: {
    title: 'A coke batch has no turns',
    text: 'Give each coke batch a ring with a turn, or start from a preset.',
  },
  noOreTurns: {
    title: 'An ore batch has no turns',
    text: 'Give each ore batch a ring with a turn, or start from a preset.',
  },
  bellTooWide: {
    title: 'The bell does not fit',
    text: 'The bell must be narrower than the throat. Check both diameters.',
  },
};

function isBellTooWide(top: FurnaceTop): boolean {
  return top.topType === 'bell' && top.bellDiameterM >= top.throatDiameterM;
}

/** Returns the reason that `top` and `batches` give no layers, or null. It runs no simulation. */
export function findChargingFailure(top: FurnaceTop, mixes: ChargeMixes): ChargingFailure | null {
  return isBellTooWide(top) ? 'bellTooWide' : findDistributionFailure(top, listRingLandings(top), mixes);
}

/** Resolves `settings` and simulates the layers that `batches` form. */
export function evaluateCharging(
  settings: MatrixSettings,
  topType: FurnaceTop['topType'],
  profile: FurnaceProfile,
  mixes: ChargeMixes,
): ChargingEvaluation {
  const top = resolveFurnaceTop(settings, topType, profile.throatDiameterM);
  if (isBellTooWide(top)) {
    return { profile, top, mixes, landings: [], distribution: createFailure('bellTooWide') };
  }
  const distribution = simulateBurdenDistribution(top, mixes);
  return { profile, top, mixes, landings: listRingLandings(top), distribution };
}

/** Evaluates `settings` with the furnace's own profile and current burden. */
export function evaluateFurnaceCharging(
  furnaceBurden: FurnaceBurden,
  settings: MatrixSettings,
): ChargingEvaluation {
  const { furnace } = furnaceBurden;
  return evaluateCharging(
    settings,
    furnace.topType,
    resolveFurnaceProfile(furnace),
    resolveChargeMixes(furnaceBurden),
  );
}
