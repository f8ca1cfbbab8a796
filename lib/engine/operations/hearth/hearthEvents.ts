import type { Slowdown } from '@/lib/engine/operations/delays/summarizeDelays';
import type { Hearth } from './liquidHeight';

export interface HearthParameters extends Hearth {
  tapholeToTuyereM: number;
  tapholeCount: number;
  /** The slag layer that a dry cast leaves. */
  residualSlagM: number;
  slagKgPerThm: number;
  drillTimeMin: number;
}

/** A constant outflow through one taphole. `endMs` is in the future for a running cast. */
export interface Outflow {
  startMs: number;
  endMs: number;
  massT: number;
}

/** The total mass tapped between the preceding dry cast and `atMs`. It replaces the outflows of that interval. */
export interface TappedTotal {
  atMs: number;
  massT: number;
}

export interface LiquidEvents {
  outflows: readonly Outflow[];
  tappedTotal: TappedTotal | null;
}

export interface RateChange {
  atMs: number;
  productionTph: number;
}

/** Times are epoch milliseconds. */
export interface HearthEvents {
  /** The ends of the casts that were confirmed as dry. */
  dryTimesMs: readonly number[];
  /** Applies before the first of `rateChanges`. */
  initialProductionTph: number;
  /** The rate changes in ascending order of time. */
  rateChanges: readonly RateChange[];
  /** The times with the blast off, in order and without overlap. Nothing is made, and the cast clocks wait. */
  stops?: readonly Slowdown[];
  iron: LiquidEvents;
  slag: LiquidEvents;
}

/** Returns the rate on blast at `atMs`, whether or not the blast is off. */
export function getProductionRate(events: HearthEvents, atMs: number): number {
  const rateChange = events.rateChanges.filter((change) => change.atMs <= atMs).at(-1);
  return rateChange ? rateChange.productionTph : events.initialProductionTph;
}

export function listActiveOutflows({ outflows }: LiquidEvents, atMs: number): Outflow[] {
  return outflows.filter(({ startMs, endMs }) => startMs <= atMs && atMs < endMs);
}

/** Returns the rate of `outflow` in t/ms. */
export function getOutflowRate({ startMs, endMs, massT }: Outflow): number {
  return massT / (endMs - startMs);
}
