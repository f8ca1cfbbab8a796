import type { TrendMark } from '@/lib/charts/trendModel';
import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MS_PER_HOUR } from '@/lib/core/constants';
import { floorToMinute, formatDuration, formatRelativeTime } from '@/lib/display/clockTime';
import { formatCount, formatQuantity, formatSignedQuantity, formatValue } from '@/lib/display/formatNumber';
import { isCokeType, isOreType, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import type { RunningCorrection } from '@/lib/features/furnace/recipes/stockhouseInstruction';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import type { CorrectedWeight, Correction } from '@/lib/storage/tables/operations/corrections';
import {
  listCorrectionTracks,
  listRunningAt,
  type CorrectionLog,
  type CorrectionTrack,
} from './correctionLog';
import { getFuelName } from './proposal';

/** Formats a time, such as "21:40" on a screen or "12 Oct 21:40" in a report. */
export type FormatClock = (atMs: number) => string;

export function sumWeightChange(
  weights: readonly CorrectedWeight[],
  isIncluded: (type: MaterialType) => boolean,
): number {
  return sumBy(weights, ({ type, oldKg, newKg }) => (isIncluded(type) ? newKg - oldKg : 0));
}

/** Returns the user's word for the materials of `weights`: "coke", "charcoal" or "ore". */
function getMaterialNoun(weights: readonly CorrectedWeight[]): string {
  const fuel = weights.find(({ type }) => isCokeType(type));
  if (!fuel) return 'ore';
  return fuel.type === 'charcoal' ? 'charcoal' : 'coke';
}

/** Returns the main change of `correction`, such as "+340 kg coke" or "−4 kg/t coal". */
export function formatCorrectionLabel({ weights, injection }: Correction): string {
  if (weights.length === 0 && injection)
    return `${formatSignedQuantity(injection.newKgPerThm - injection.oldKgPerThm, 0, 'kg/t')} ${getFuelName(injection.fuel)}`;
  const changeKg = sumWeightChange(weights, isCokeType) || sumWeightChange(weights, isOreType);
  return `${formatSignedQuantity(changeKg, 0, 'kg')} ${getMaterialNoun(weights)}`;
}

/** Returns a text such as "+340 kg coke, 31 charges". */
export function formatCorrectionTitle(correction: Correction): string {
  const { weights, chargeCount, extraCokeKg } = correction;
  const label = formatCorrectionLabel(correction);
  if (chargeCount !== null) return `${label}, ${formatCount(chargeCount, 'charge')}`;
  const extra =
    extraCokeKg > 0 ? `, and ${formatQuantity(extraCokeKg / KG_PER_TONNE, 1, 't')} of coke once` : '';
  return weights.length > 0 ? `${label} a charge${extra}` : label;
}

/** Returns what `correction` was for, such as "Cold furnace" or "Coke moisture 4.0 to 9.0 %". */
export function describeCause({ kind, inputs, weights }: Correction): string {
  if (kind === 'wetMaterial' && weights.length > 0)
    return `${weights[0].name} moisture ${formatValue(inputs.oldMoisturePct, 1, '%')} to ${formatQuantity(inputs.newMoisturePct, 1, '%')}`;
  if (kind === 'shortStop') return `Stop of ${formatDuration(inputs.stopH * MS_PER_HOUR)}`;
  return CORRECTION_LABELS[kind];
}

/** Returns whether the user has yet to end the correction of `track`, though its cause was expected to be over. */
export function isEndOverdue(
  { correction: { expectedEndAt }, endMs }: CorrectionTrack,
  nowMs: number,
): boolean {
  return endMs === null && expectedEndAt !== null && Date.parse(expectedEndAt) <= nowMs;
}

/** How long after its last charge the end of a counted correction is reported. */
const END_NOTICE_MS = MS_PER_HOUR;

/** Returns whether the counted charges of `track` have lately run out, so that the stockhouse must go back. */
export function hasJustEnded(
  { correction, endMs, isRunning, isReplaced }: CorrectionTrack,
  nowMs: number,
): boolean {
  return (
    correction.chargeCount !== null &&
    endMs !== null &&
    !isRunning &&
    !isReplaced &&
    nowMs < endMs + END_NOTICE_MS
  );
}

/** Returns where the correction of `track` is, such as "At the tuyeres from 21:40". */
export function describeArrival(track: CorrectionTrack, nowMs: number, formatClock: FormatClock): string {
  const { correction, startMs, arrivalMs, clearMs } = track;
  if (correction.weights.length === 0) return `Set at ${formatClock(startMs)}`;
  if (nowMs < arrivalMs) return `At the tuyeres from ${formatClock(arrivalMs)}`;
  return clearMs !== null && nowMs < clearMs
    ? `At the tuyeres until about ${formatClock(clearMs)}`
    : `Reached the tuyeres from ${formatClock(arrivalMs)}`;
}

/** Returns when the stockhouse charges the correction of `track`, such as "Charged from 14:55 until about 20:55". */
function describeCharging(track: CorrectionTrack, nowMs: number, formatClock: FormatClock): string {
  const { correction, startMs, endMs } = track;
  const start = `${startMs > nowMs ? 'To be charged' : 'Charged'} from ${formatClock(startMs)}`;
  if (correction.isLasting) return start;
  if (endMs === null) return startMs > nowMs ? start : `${start}, and still running`;
  return `${start} until ${endMs > nowMs ? 'about ' : ''}${formatClock(endMs)}`;
}

/** Returns when the correction of `track` is charged and when it acts, for a list or a report. */
export function describeProgress(track: CorrectionTrack, nowMs: number, formatClock: FormatClock): string {
  const arrival = `${describeArrival(track, nowMs, formatClock)}.`;
  return track.correction.weights.length === 0
    ? arrival
    : `${describeCharging(track, nowMs, formatClock)}. ${arrival}`;
}

/** Returns the chart marks of `tracks`, each at the time that it reaches the tuyeres. */
export function listCorrectionMarks(tracks: readonly CorrectionTrack[]): TrendMark[] {
  return tracks.map(({ correction, arrivalMs }) => ({
    atMs: floorToMinute(arrivalMs),
    label: formatCorrectionLabel(correction),
  }));
}

/** What is still descending in a furnace at one time. */
export interface DescendingCorrections {
  /** The tracks, oldest first. */
  tracks: CorrectionTrack[];
  /** One line on the correction that matters next, such as "+340 kg coke reaches the tuyeres from 21:40". Null without one. */
  summary: string | null;
  /** Whether a correction waits for the user to end it. */
  isOverdue: boolean;
}

function summarizeTrack(track: CorrectionTrack, nowMs: number): string {
  const label = formatCorrectionLabel(track.correction);
  if (isEndOverdue(track, nowMs)) return `${label} is still being charged. End it if it is no longer needed`;
  if (nowMs < track.startMs)
    return `${label} is to be charged from ${formatRelativeTime(track.startMs, nowMs)}`;
  return nowMs < track.arrivalMs
    ? `${label} reaches the tuyeres from ${formatRelativeTime(track.arrivalMs, nowMs)}`
    : `${label} is at the tuyeres`;
}

/** Returns what of `log` is still descending at `nowMs`. `readCorrectionLog` reads `log`. */
export function summarizeDescending(log: CorrectionLog, nowMs: number): DescendingCorrections {
  const tracks = listCorrectionTracks(log, nowMs).filter(({ isDescending }) => isDescending);
  const overdue = tracks.find((track) => isEndOverdue(track, nowMs));
  const next = overdue ?? tracks.find(({ arrivalMs }) => arrivalMs > nowMs) ?? tracks.at(-1);
  return { tracks, summary: next ? summarizeTrack(next, nowMs) : null, isOverdue: overdue !== undefined };
}

/** Returns the temporary corrections of `log` that the stockhouse charges at `nowMs`, for a recipe's instruction. */
export function listRunningCorrections(log: CorrectionLog, nowMs: number): RunningCorrection[] {
  return listRunningAt(listCorrectionTracks(log, nowMs), nowMs).map(({ correction }) => ({
    cause: CORRECTION_LABELS[correction.kind],
    weights: correction.weights,
  }));
}
