import { sumBy } from '@/lib/core/arithmetic';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import { calculateDescentTime, listPaceIntervals } from '@/lib/engine/operations/corrections/descentPace';
import { addBlastTime, removeOverlaps, type Slowdown } from '@/lib/engine/operations/delays/summarizeDelays';
import { toDelayInterval } from '@/lib/features/operations/delays/delays';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import { listCorrections, type Correction } from '@/lib/storage/tables/operations/corrections';
import { listDelays, type Delay } from '@/lib/storage/tables/operations/delays';
import { listProductionRates, type ProductionRate } from '@/lib/storage/tables/operations/productionRates';

/** A correction is followed for this long after its first charge, which covers the longest outage and stop. */
const MAX_FOLLOWED_MS = 10 * MS_PER_DAY;

/** The corrections of a period, with what sets the pace of their descent. Lists are oldest first. */
export interface CorrectionLog {
  corrections: Correction[];
  delays: Delay[];
  rates: ProductionRate[];
}

/** Reads the corrections that can be in the furnace from `fromMs` onward, and that are first charged before `until`. */
export async function readCorrectionLog(
  connection: SqlConnection,
  furnaceId: string,
  fromMs: number,
  until = MAX_TIMESTAMP,
): Promise<CorrectionLog> {
  const corrections = await listCorrections(
    connection,
    furnaceId,
    toIsoString(fromMs - MAX_FOLLOWED_MS),
    until,
  );
  const from = corrections.at(0)?.at ?? toIsoString(fromMs);
  return {
    corrections,
    delays: await listDelays(connection, furnaceId, from, until),
    rates: await listProductionRates(connection, furnaceId, from),
  };
}

/** The position of a correction at one time. A future time is the earliest possible. */
export interface CorrectionTrack {
  correction: Correction;
  startMs: number;
  /** The time at which the first charge reaches the tuyeres. One that changes only the injection acts at `startMs`. */
  arrivalMs: number;
  /** The time of the last charge. It is null for a lasting correction, and until the user ends an open one. */
  endMs: number | null;
  /** The time at which the last charge reaches the tuyeres. */
  clearMs: number | null;
  /** How far its first and last charges are on the way from the stockline (0) to the tuyeres (1). */
  frontFraction: number;
  tailFraction: number;
  /** Whether it is temporary and the stockhouse is charging it. */
  isRunning: boolean;
  /** Whether a later correction ended it. */
  isReplaced: boolean;
  /** Whether any of it is above the tuyeres, or yet to be charged. A lasting one counts until it arrives. */
  isDescending: boolean;
}

export function isOutageKind(kind: CorrectionKind): boolean {
  return kind === 'injectionLoss' || kind === 'oxygenLoss';
}

/** Returns whether a correction of `kind` takes the place of a running one of `earlierKind`, instead of adding to it. */
export function replacesKind(kind: CorrectionKind, earlierKind: CorrectionKind): boolean {
  return kind === earlierKind || (isOutageKind(earlierKind) && (isOutageKind(kind) || kind === 'shortStop'));
}

function listCorrectionPace(
  { at, descent }: Correction,
  { delays, rates }: CorrectionLog,
  nowMs: number,
): Slowdown[] {
  const steps = rates.map((rate) => ({
    atMs: Date.parse(rate.at),
    fraction: rate.productionTph === null ? 1 : rate.productionTph / descent.productionTph,
  }));
  const firstIndex = Math.max(0, rates.filter((rate) => rate.at <= at).length - 1);
  const intervals = delays
    .filter(({ endedAt }) => endedAt === null || endedAt > at)
    .map((delay) => toDelayInterval(delay, delay.endedAt ? Infinity : nowMs));
  return listPaceIntervals(steps.slice(firstIndex), removeOverlaps(intervals), nowMs);
}

/** Follows `correction` down the shaft. `later` are the corrections after it. */
export function trackCorrection(
  correction: Correction,
  log: CorrectionLog,
  nowMs: number,
  later: readonly Correction[] = [],
): CorrectionTrack {
  const { kind, weights, isLasting, chargeCount, endedAt, descent } = correction;
  const startMs = Date.parse(correction.at);
  const pace = listCorrectionPace(correction, log, nowMs);
  const transitMs = weights.length > 0 ? descent.transitH * MS_PER_HOUR : 0;
  const calculateFraction = (fromMs: number): number =>
    Math.min(
      1,
      calculateDescentTime({ startMs: fromMs, endMs: nowMs }, pace) / (descent.transitH * MS_PER_HOUR),
    );

  const ownEndMs = Math.min(
    chargeCount === null
      ? Infinity
      : addBlastTime(startMs, chargeCount * descent.chargeH * MS_PER_HOUR, pace),
    endedAt === null ? Infinity : Date.parse(endedAt),
  );
  const successor = later.find((other) => replacesKind(other.kind, kind));
  const firstEndMs = Math.min(ownEndMs, successor ? Date.parse(successor.at) : Infinity);
  const endMs = isLasting || firstEndMs === Infinity ? null : Math.max(startMs, firstEndMs);
  const arrivalMs = addBlastTime(startMs, transitMs, pace);
  const clearMs = endMs === null ? null : addBlastTime(endMs, transitMs, pace);

  return {
    correction,
    startMs,
    arrivalMs,
    endMs,
    clearMs,
    frontFraction: calculateFraction(startMs),
    tailFraction: endMs === null ? 0 : calculateFraction(endMs),
    isRunning: !isLasting && startMs <= nowMs && nowMs < (endMs ?? Infinity),
    isReplaced: !isLasting && firstEndMs < ownEndMs,
    isDescending: nowMs < (isLasting ? arrivalMs : (clearMs ?? Infinity)),
  };
}

/** Returns the track of each correction of `log` at `nowMs`, oldest first. */
export function listCorrectionTracks(log: CorrectionLog, nowMs: number): CorrectionTrack[] {
  return log.corrections.map((correction, index) =>
    trackCorrection(correction, log, nowMs, log.corrections.slice(index + 1)),
  );
}

/** Returns the temporary corrections that the stockhouse charges at `atMs`. */
export function listRunningAt(tracks: readonly CorrectionTrack[], atMs: number): CorrectionTrack[] {
  return tracks.filter(
    ({ correction, startMs, endMs }) =>
      !correction.isLasting && startMs <= atMs && atMs < (endMs ?? Infinity),
  );
}

/** Returns the wet kg per charge that the corrections of `tracks` add to the material `materialId`. */
export function sumAddedWeight(tracks: readonly CorrectionTrack[], materialId: string): number {
  const weights = tracks.flatMap(({ correction }) => correction.weights);
  return sumBy(weights, (weight) => (weight.materialId === materialId ? weight.newKg - weight.oldKg : 0));
}
