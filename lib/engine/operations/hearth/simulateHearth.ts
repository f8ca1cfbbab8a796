import { sumBy } from '@/lib/core/arithmetic';
import {
  IRON_DENSITY_T_PER_M3,
  KG_PER_TONNE,
  MS_PER_HOUR,
  SLAG_DENSITY_T_PER_M3,
} from '@/lib/core/constants';
import { isInTimeRange } from '@/lib/core/timeRange';
import {
  getOutflowRate,
  getProductionRate,
  type HearthEvents,
  type HearthParameters,
  type LiquidEvents,
  type Outflow,
} from './hearthEvents';
import { calculateLiquidHeight } from './liquidHeight';

/** Masses since the last dry cast. */
interface Inventory {
  producedT: number;
  storedT: number;
}

interface FlowRates {
  inflowTPerMs: number;
  outflowTPerMs: number;
}

export interface HearthSample {
  atMs: number;
  ironLevelM: number;
  slagLayerM: number;
  /** The top of the slag, above the taphole. */
  topLevelM: number;
  ironStoredT: number;
  slagStoredT: number;
  /** The iron tapped since the last dry cast. */
  ironTappedT: number;
  slagTappedT: number;
}

const EMPTY_INVENTORY: Inventory = { producedT: 0, storedT: 0 };

/**
 * Returns a function that gives the total outflow of `liquid` in t/ms. Its `atMs` must never
 * decrease, which keeps the simulation linear in the number of casts.
 */
function createOutflowSweep(liquid: LiquidEvents): (atMs: number) => number {
  const pendingOutflows = [...liquid.outflows].sort((first, second) => first.startMs - second.startMs);
  let activeOutflows: Outflow[] = [];
  let nextIndex = 0;
  return (atMs) => {
    for (; nextIndex < pendingOutflows.length && pendingOutflows[nextIndex].startMs <= atMs; nextIndex += 1)
      activeOutflows.push(pendingOutflows[nextIndex]);
    activeOutflows = activeOutflows.filter((outflow) => outflow.endMs > atMs);
    return sumBy(activeOutflows, getOutflowRate);
  };
}

function advanceInventory(inventory: Inventory, rates: FlowRates, durationMs: number): Inventory {
  return {
    producedT: inventory.producedT + rates.inflowTPerMs * durationMs,
    storedT: Math.max(0, inventory.storedT + (rates.inflowTPerMs - rates.outflowTPerMs) * durationMs),
  };
}

/** Returns the time in milliseconds until `inventory` is empty, or Infinity when it is not falling. */
function getDrainDuration(inventory: Inventory, { inflowTPerMs, outflowTPerMs }: FlowRates): number {
  return outflowTPerMs > inflowTPerMs ? inventory.storedT / (outflowTPerMs - inflowTPerMs) : Infinity;
}

function applyTappedTotal(inventory: Inventory, { tappedTotal }: LiquidEvents, atMs: number): Inventory {
  if (tappedTotal?.atMs !== atMs) return inventory;
  return { ...inventory, storedT: Math.max(0, inventory.producedT - tappedTotal.massT) };
}

function createSample(
  hearth: HearthParameters,
  atMs: number,
  iron: Inventory,
  slag: Inventory,
): HearthSample {
  const ironLevelM = calculateLiquidHeight(iron.storedT, IRON_DENSITY_T_PER_M3, hearth);
  const slagLayerM =
    hearth.residualSlagM + calculateLiquidHeight(slag.storedT, SLAG_DENSITY_T_PER_M3, hearth);
  return {
    atMs,
    ironLevelM,
    slagLayerM,
    topLevelM: ironLevelM + slagLayerM,
    ironStoredT: iron.storedT,
    slagStoredT: slag.storedT,
    ironTappedT: iron.producedT - iron.storedT,
    slagTappedT: slag.producedT - slag.storedT,
  };
}

function listEventTimes({ dryTimesMs, rateChanges, stops = [], iron, slag }: HearthEvents): number[] {
  return [
    ...dryTimesMs,
    ...[...rateChanges, iron.tappedTotal, slag.tappedTotal].flatMap((event) => event?.atMs ?? []),
    ...[...stops, ...iron.outflows, ...slag.outflows].flatMap(({ startMs, endMs }) => [startMs, endMs]),
  ];
}

/**
 * Integrates the iron and slag balance from a dry hearth at `startMs` to the last of `sampleTimesMs`.
 * The levels are exactly linear between consecutive samples. Each event and sample time has two
 * samples: before and after any reset at that time.
 * Evidence level: derived.
 */
export function simulateHearth(
  hearth: HearthParameters,
  events: HearthEvents,
  startMs: number,
  sampleTimesMs: readonly number[],
): HearthSample[] {
  const endMs = Math.max(...sampleTimesMs);
  const stepTimesMs = [...new Set([...listEventTimes(events), ...sampleTimesMs])]
    .filter((timeMs) => timeMs > startMs && timeMs <= endMs)
    .sort((first, second) => first - second);
  const getIronOutflow = createOutflowSweep(events.iron);
  const getSlagOutflow = createOutflowSweep(events.slag);
  let iron = EMPTY_INVENTORY;
  let slag = EMPTY_INVENTORY;
  let fromMs = startMs;
  const samples = [createSample(hearth, startMs, iron, slag)];

  for (const toMs of stepTimesMs) {
    const isStopped = events.stops?.some((stop) => isInTimeRange(fromMs, stop));
    const productionTPerMs = isStopped ? 0 : getProductionRate(events, fromMs) / MS_PER_HOUR;
    const ironRates = { inflowTPerMs: productionTPerMs, outflowTPerMs: getIronOutflow(fromMs) };
    const slagRates = {
      inflowTPerMs: (productionTPerMs * hearth.slagKgPerThm) / KG_PER_TONNE,
      outflowTPerMs: getSlagOutflow(fromMs),
    };
    const emptyTimesMs = [getDrainDuration(iron, ironRates), getDrainDuration(slag, slagRates)]
      .map((durationMs) => fromMs + durationMs)
      .filter((timeMs) => timeMs > fromMs && timeMs < toMs)
      .sort((first, second) => first - second);
    for (const timeMs of [...emptyTimesMs, toMs]) {
      iron = advanceInventory(iron, ironRates, timeMs - fromMs);
      slag = advanceInventory(slag, slagRates, timeMs - fromMs);
      fromMs = timeMs;
      samples.push(createSample(hearth, timeMs, iron, slag));
    }
    const isDry = events.dryTimesMs.includes(toMs);
    iron = isDry ? EMPTY_INVENTORY : applyTappedTotal(iron, events.iron, toMs);
    slag = isDry ? EMPTY_INVENTORY : applyTappedTotal(slag, events.slag, toMs);
    samples.push(createSample(hearth, toMs, iron, slag));
  }
  return samples;
}
