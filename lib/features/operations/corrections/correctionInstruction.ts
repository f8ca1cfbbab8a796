import { isSameDay } from 'date-fns';
import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MS_PER_HOUR } from '@/lib/core/constants';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import type { Figure } from '@/lib/display/figures';
import { formatDateTime, formatDayTime, formatTime } from '@/lib/display/formatDate';
import {
  describeValue,
  formatCount,
  formatNumber,
  formatQuantity,
  formatSignedQuantity,
  formatValue,
} from '@/lib/display/formatNumber';
import { convertToDisplayUnit, convertToStoredUnit, getUnitLabel } from '@/lib/display/units';
import { isCokeType, isOreType } from '@/lib/engine/furnace/burden/materials';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import type { WeightChange } from '@/lib/features/furnace/burden/weightChanges';
import { formatWeightLine } from '@/lib/features/furnace/recipes/stockhouseInstruction';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import { GUIDANCE_NOTE } from '@/lib/reports/report';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import {
  listCorrectionTracks,
  listRunningAt,
  replacesKind,
  sumAddedWeight,
  trackCorrection,
  type CorrectionLog,
  type CorrectionTrack,
} from './correctionLog';
import {
  describeArrival,
  describeCause,
  formatCorrectionLabel,
  sumWeightChange,
  type FormatClock,
} from './describeCorrection';
import { getFuelName } from './proposal';

/** A correction as the stockhouse and the control room carry it out. */
export interface CorrectionOrder {
  track: CorrectionTrack;
  /** The weights on the scales before and after it. Both include `carried`. */
  changes: WeightChange[];
  /** The temporary corrections for other causes that go on running. */
  carried: CorrectionTrack[];
}

/** Sets `correction`, which may be stored in `log` or new, on top of the corrections that run when it starts. */
export function resolveCorrectionOrder(
  correction: Correction,
  log: CorrectionLog,
  nowMs: number,
): CorrectionOrder {
  const storedIndex = log.corrections.findIndex(({ id }) => id === correction.id);
  const index = storedIndex < 0 ? log.corrections.length : storedIndex;
  const track = trackCorrection(correction, log, nowMs, log.corrections.slice(index + 1));
  const earlier = listCorrectionTracks({ ...log, corrections: log.corrections.slice(0, index) }, nowMs);
  const running = listRunningAt(earlier, track.startMs);
  const carried = running.filter((other) => !replacesKind(correction.kind, other.correction.kind));

  const restoredWeights = running
    .filter((other) => !carried.includes(other))
    .flatMap((other) => other.correction.weights)
    .filter(({ materialId }) => correction.weights.every((weight) => weight.materialId !== materialId))
    .map((weight) => ({ ...weight, newKg: weight.oldKg }));
  const changes = [...correction.weights, ...restoredWeights].map(
    ({ materialId, name, type, oldKg, newKg }) => ({
      name,
      type,
      oldKg: Math.max(0, oldKg + sumAddedWeight(running, materialId)),
      newKg: Math.max(0, newKg + sumAddedWeight(carried, materialId)),
    }),
  );
  return { track, changes, carried };
}

/**
 * Returns the order of the stored `correction`. While it is in force, or ordered ahead, its weights are set on
 * those of `materials` and of the other running corrections, which may have changed since it was applied.
 */
export function resolveStoredOrder(
  correction: Correction,
  log: CorrectionLog,
  materials: readonly NamedMaterial[],
  nowMs: number,
): CorrectionOrder {
  const original = resolveCorrectionOrder(correction, log, nowMs);
  const { track } = original;
  if (track.endMs !== null && track.endMs <= nowMs) return original;
  const weights = correction.isLasting
    ? correction.weights
    : correction.weights.map((weight) => {
        const burdenKg = materials.find(({ id }) => id === weight.materialId)?.chargeKg ?? weight.oldKg;
        return { ...weight, oldKg: burdenKg, newKg: Math.max(0, burdenKg + weight.newKg - weight.oldKg) };
      });
  const carried = listRunningAt(listCorrectionTracks(log, nowMs), Math.max(nowMs, track.startMs)).filter(
    (other) => other.correction.id !== correction.id,
  );
  const changes = weights.map(({ materialId, name, type, oldKg, newKg }) => {
    const addedKg = sumAddedWeight(carried, materialId);
    return { name, type, oldKg: Math.max(0, oldKg + addedKg), newKg: Math.max(0, newKg + addedKg) };
  });
  // The materials that only a replaced correction had changed follow those of `correction`.
  const restoredChanges = original.changes.slice(weights.length);
  return {
    track: { ...track, correction: { ...correction, weights } },
    changes: [...changes, ...restoredChanges],
    carried,
  };
}

/** The first figure of an order, such as "Set Coke to 16,880 kg". */
export interface OrderHeadline extends Figure {
  /** The difference, such as "+880 kg a charge". */
  change: string;
}

export function buildOrderHeadline({ track: { correction }, changes }: CorrectionOrder): OrderHeadline {
  const { kind, injection, weights } = correction;
  if (injection && kind !== 'injectionLoss') {
    return {
      label: `Cut the ${getFuelName(injection.fuel)} to`,
      ...describeValue(injection.newKgPerThm, 0, 'kg/t'),
      change: formatSignedQuantity(injection.newKgPerThm - injection.oldKgPerThm, 0, 'kg/t'),
    };
  }
  const isFuel = weights.some(({ type }) => isCokeType(type));
  const main = changes
    .slice(0, weights.length)
    .filter(({ type }) => (isFuel ? isCokeType(type) : isOreType(type)));
  const newKg = sumBy(main, (change) => change.newKg);
  return {
    label: main.length === 1 ? `Set ${main[0].name} to` : 'Set the total ore weight to',
    ...describeValue(newKg, 0, 'kg'),
    change: `${formatSignedQuantity(newKg - sumBy(main, ({ oldKg }) => oldKg), 0, 'kg')} a charge`,
  };
}

/** Returns `flow` in the user's unit, to three significant digits. */
function formatRoundedFlow(flow: number, unit: 'Nm³/min' | 'Nm³/h'): string {
  const displayedFlow = Number(convertToDisplayUnit(flow, unit).toPrecision(3));
  return formatQuantity(convertToStoredUnit(displayedFlow, unit), 0, unit);
}

/** Returns a text such as "76 % of normal, about 2,760 Nm³/min". */
export function formatAirSetting({ oldAirNm3min, newAirNm3min }: NonNullable<Correction['blast']>): string {
  return `${formatQuantity((100 * newAirNm3min) / oldAirNm3min, 0, '%')} of normal, about ${formatRoundedFlow(newAirNm3min, 'Nm³/min')}`;
}

/** Returns the moves at the tuyeres in order: the injection or the oxygen, and then the air. */
function listBlastSteps({ kind, injection, blast }: Correction): string[] {
  const steps: string[] = [];
  if (injection && kind !== 'injectionLoss') {
    const { fuel, oldKgPerThm, newKgPerThm, wetTphPerRate } = injection;
    steps.push(
      `Cut the ${getFuelName(fuel)} from ${formatValue(oldKgPerThm, 0, 'kg/t')} to ${formatQuantity(newKgPerThm, 0, 'kg/t')}: from ${formatValue(oldKgPerThm * wetTphPerRate, 1, 't/h')} to ${formatQuantity(newKgPerThm * wetTphPerRate, 1, 't/h')}.`,
    );
  }
  if (!blast)
    return kind === 'injectionLoss' ? ['Stop the oxygen.', 'Reduce the air by 10 to 20 %, in steps.'] : steps;

  const { oldEnrichmentPct, newEnrichmentPct, newOxygenNm3h } = blast;
  if (kind === 'injectionLoss' && oldEnrichmentPct > 0)
    steps.push(
      newEnrichmentPct === 0
        ? 'Stop the oxygen.'
        : `Cut the oxygen from ${formatNumber(oldEnrichmentPct, 1)} to ${formatQuantity(newEnrichmentPct, 1, '%')} enrichment, about ${formatRoundedFlow(newOxygenNm3h, 'Nm³/h')}.`,
    );
  const isAirReduced = Math.round((100 * blast.newAirNm3min) / blast.oldAirNm3min) < 100;
  steps.push(
    isAirReduced
      ? `Reduce the air in steps to ${formatAirSetting(blast)}. Stay above your minimum blast, and watch the tuyeres for slag.`
      : 'Keep the air as it is.',
  );
  return steps;
}

function formatWeights(changes: readonly Pick<WeightChange, 'name' | 'newKg'>[]): string {
  return changes.map(({ name, newKg }) => `${name} ${formatQuantity(newKg, 0, 'kg')}`).join(', ');
}

/** Returns for how long the weights of `track` hold, such as "for 31 charges, until about 16:05". */
function describeDuration(
  { correction, startMs, endMs }: CorrectionTrack,
  nowMs: number,
  formatClock: FormatClock,
): string {
  const { kind, chargeCount, expectedEndAt, descent } = correction;
  if (chargeCount !== null)
    return `for ${formatCount(chargeCount, 'charge')}, until about ${formatClock(endMs ?? startMs)}`;
  if (expectedEndAt === null) return 'from the next charge on';

  const expectedMs = Date.parse(expectedEndAt);
  const count = formatCount(
    Math.max(1, Math.round((expectedMs - startMs) / MS_PER_HOUR / descent.chargeH)),
    'charge',
  );
  const start = startMs > nowMs ? `from ${formatClock(startMs)} ` : '';
  return kind === 'shortStop'
    ? `${start}until blast off at ${formatClock(expectedMs)}: about ${count}`
    : `until further notice: about ${count}, if the supply is back at ${formatClock(expectedMs)}`;
}

/** Returns the steps of `order` in the sequence in which they are carried out. None of them adds steam. */
export function listOrderSteps(
  { track, changes, carried }: CorrectionOrder,
  nowMs: number,
  formatClock: FormatClock,
): string[] {
  const { correction } = track;
  const { extraCokeKg, chargeCount, weights } = correction;
  const steps = listBlastSteps(correction);
  if (extraCokeKg > 0)
    steps.push(`Charge ${formatQuantity(extraCokeKg / KG_PER_TONNE, 1, 't')} of extra coke at once.`);
  if (changes.length > 0)
    steps.push(`Charge ${formatWeights(changes)} ${describeDuration(track, nowMs, formatClock)}.`);
  if (chargeCount !== null)
    steps.push(
      carried.length === 0
        ? `Then go back to ${formatWeights(weights.map(({ name, oldKg }) => ({ name, newKg: oldKg })))}.`
        : `Then take the extra ${formatQuantity(sumWeightChange(weights, isCokeType), 0, 'kg')} off again.`,
    );
  return steps;
}

/** Returns the weights that follow `ended`, a counted correction that `order` carries, if `order` outlasts it. */
function describeCarriedEnd({ track, changes, carried }: CorrectionOrder, ended: CorrectionTrack): string {
  const { endMs } = ended;
  if (endMs === null || (track.endMs ?? Infinity) <= endMs) return '';
  const endedByThen = carried.filter((other) => (other.endMs ?? Infinity) <= endMs);
  const laterChanges = track.correction.weights.flatMap(({ materialId, name }, index) => {
    const endedKg = sumAddedWeight(endedByThen, materialId);
    return endedKg === 0 ? [] : { name, newKg: changes[index].newKg - endedKg };
  });
  return ` Then charge ${formatWeights(laterChanges)}, whatever an earlier instruction said.`;
}

/** Returns a note on each running correction whose weights are part of those of `order`. */
export function listCarriedNotes(order: CorrectionOrder, formatClock: FormatClock): string[] {
  return order.carried
    .filter((other) =>
      order.track.correction.weights.some(({ materialId }) => sumAddedWeight([other], materialId) !== 0),
    )
    .map((other) => {
      const { correction, endMs } = other;
      const end = endMs === null ? 'it is ended' : `about ${formatClock(endMs)}`;
      return `The weights include ${formatCorrectionLabel(correction)} for “${CORRECTION_LABELS[correction.kind]}”, which runs until ${end}.${describeCarriedEnd(order, other)}`;
    });
}

function formatInstruction(
  furnaceName: string,
  nowMs: number,
  subject: string,
  paragraphs: readonly (readonly string[])[],
): string {
  return [
    [`Stockhouse instruction: ${furnaceName}`, formatDateTime(nowMs), subject],
    ...paragraphs,
    [GUIDANCE_NOTE],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function listWeightLines(changes: readonly WeightChange[]): string[] {
  if (changes.length === 0) return ['No weight changes.'];
  return [
    `Wet ${getUnitLabel('kg')} per charge, old → new (change)`,
    ...changes.map(formatWeightLine),
    'All other weights stay as they are.',
  ];
}

/** Returns `order` as plain text for a messaging app. */
export function formatCorrectionInstruction(
  order: CorrectionOrder,
  furnaceName: string,
  nowMs: number,
): string {
  const { track, changes } = order;
  const formatClock: FormatClock = (atMs) =>
    isSameDay(atMs, nowMs) ? formatTime(atMs) : formatDayTime(atMs);
  const isRepeat = track.startMs < floorToMinute(nowMs);
  return formatInstruction(furnaceName, nowMs, describeCause(track.correction), [
    isRepeat
      ? [
          `In force since ${formatClock(track.startMs)}. Count from then, and do not repeat a step that is done.`,
        ]
      : [],
    listOrderSteps(order, nowMs, formatClock).map((step, index) => `${index + 1}. ${step}`),
    [...listWeightLines(changes), ...listCarriedNotes(order, formatClock)],
    changes.length > 0 ? [`${describeArrival(track, nowMs, formatClock)}.`] : [],
  ]);
}

/** Returns the weights that follow the end of `ended` at `endMs`: those of today's burden, with the other running corrections. */
export function listEndChanges(
  ended: Correction,
  endMs: number,
  tracks: readonly CorrectionTrack[],
  materials: readonly NamedMaterial[],
): WeightChange[] {
  const others = listRunningAt(tracks, endMs).filter(({ correction }) => correction.id !== ended.id);
  return ended.weights.map(({ materialId, name, type, oldKg, newKg }) => {
    const burdenKg = materials.find(({ id }) => id === materialId)?.chargeKg ?? oldKg;
    const restoredKg = Math.max(0, burdenKg + sumAddedWeight(others, materialId));
    return { name, type, oldKg: Math.max(0, restoredKg + newKg - oldKg), newKg: restoredKg };
  });
}

export function describeReturn(changes: readonly WeightChange[]): string {
  return `Go back to ${formatWeights(changes)}.`;
}

/** Says when the injection may return after the ended correction of `track`, so that no fuel is missing or counted twice. */
export function describeInjectionReturn(
  track: CorrectionTrack,
  nowMs: number,
  formatClock: FormatClock,
): string | null {
  const { correction, arrivalMs, clearMs, isReplaced } = track;
  if (!correction.injection || clearMs === null || isReplaced || nowMs >= clearMs) return null;
  const fuel = getFuelName(correction.injection.fuel);
  const rate = formatQuantity(correction.injection.newKgPerThm, 0, 'kg/t');
  return nowMs < arrivalMs
    ? `Inject the normal ${fuel} now. From ${formatClock(arrivalMs)} until about ${formatClock(clearMs)} the corrected burden is at the tuyeres: cut the ${fuel} to ${rate} for that time, or the fuel is counted twice.`
    : `Keep the ${fuel} at ${rate}, and restore it only as the corrected burden burns out at about ${formatClock(clearMs)}, or the fuel is counted twice.`;
}

/** Returns the text that tells the stockhouse that the open `correction` of `log` ends at `nowMs`. */
export function formatEndInstruction(
  correction: Correction,
  log: CorrectionLog,
  furnaceBurden: FurnaceBurden,
  nowMs: number,
): string {
  const { materials } = resolveBurdenInputs(furnaceBurden);
  const changes = listEndChanges(correction, nowMs, listCorrectionTracks(log, nowMs), materials);
  const track = trackCorrection({ ...correction, endedAt: toIsoString(nowMs) }, log, nowMs);
  const injectionText = describeInjectionReturn(track, nowMs, formatDayTime);
  return formatInstruction(
    furnaceBurden.furnace.name,
    nowMs,
    `End of the correction: ${describeCause(correction)}`,
    [
      listWeightLines(changes),
      injectionText ? [injectionText, 'Restore the air and the oxygen by the action plan.'] : [],
    ],
  );
}
