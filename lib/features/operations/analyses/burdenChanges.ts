import type { TrendMark } from '@/lib/charts/trendModel';
import { HOURS_PER_DAY, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { formatSignedQuantity } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import { calculateBurdenTransit } from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import { INJECTANTS } from '@/lib/engine/operations/days/fuels';
import { addBlastTime, removeOverlaps } from '@/lib/engine/operations/delays/summarizeDelays';
import { isDefaultBurden } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import { DAY_INPUTS } from '@/lib/features/operations/days/dayInputs';
import { summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';
import { toDelayInterval } from '@/lib/features/operations/delays/delays';
import { readHearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { ignoreUnreadableRecord, saveRecord } from '@/lib/storage/records';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import {
  BURDEN_CHANGES_TABLE,
  findLastBurdenChange,
  listBurdenChanges,
  type BurdenChange,
  type BurdenSummary,
} from '@/lib/storage/tables/operations/burdenChanges';
import { listDelays, type Delay } from '@/lib/storage/tables/operations/delays';

/** Edits within this interval of each other are one change of the burden. */
const EDIT_INTERVAL_MS = 15 * MS_PER_MINUTE;

type SummaryKey = keyof BurdenSummary;

/** What a mark can name, the most telling first. A difference under `minChange` is no change. */
interface ChangeRule {
  key: SummaryKey;
  name: string;
  unit: Unit;
  decimals: number;
  minChange: number;
}

function defineRateRule(key: SummaryKey, name: string): ChangeRule {
  return { key, name, unit: 'kg/t', decimals: 0, minChange: 0.5 };
}

const CHARGED_RULES: readonly ChangeRule[] = [
  defineRateRule('cokeKgPerThm', 'coke'),
  defineRateRule('nutCokeKgPerThm', 'nut coke'),
  ...(['sinterPct', 'pelletPct', 'lumpOrePct'] as const).map((key): ChangeRule => ({
    key,
    name: DAY_INPUTS[key].label.replace(' share', '').toLowerCase(),
    unit: '%',
    decimals: 0,
    minChange: 0.5,
  })),
  defineRateRule('fluxKgPerThm', 'flux'),
  { key: 'slagB2', name: 'B2', unit: '', decimals: 2, minChange: 0.005 },
];
const INJECTED_RULES = INJECTANTS.map((fuel) =>
  defineRateRule(FUEL_RATE_KEYS[fuel], FUEL_DEFINITIONS[fuel].label.toLowerCase()),
);

type BurdenPair = Pick<BurdenChange, 'before' | 'after'>;

/** Returns a text such as "+8 kg/t coke" for each of `rules` that the change meets. */
function listDifferences({ before, after }: BurdenPair, rules: readonly ChangeRule[]): string[] {
  return rules.flatMap(({ key, name, unit, decimals, minChange }) => {
    const difference = (after[key] ?? 0) - (before[key] ?? 0);
    return Math.abs(difference) >= minChange
      ? `${formatSignedQuantity(difference, decimals, unit)} ${name}`
      : [];
  });
}

export function describeBurdenChange(change: BurdenPair): string {
  return listDifferences(change, [...CHARGED_RULES, ...INJECTED_RULES]).join(', ');
}

/** Returns the tonnes per hour of the furnace at `atMs`: the entered rate, or else the recent or the rated output. */
export async function readProductionRate(
  connection: SqlConnection,
  furnace: Furnace,
  atMs: number,
): Promise<number> {
  // An unreadable log entry must not block an edit of the burden.
  const log = await readHearthLog(connection, furnace.id, atMs).catch(ignoreUnreadableRecord);
  const rate = log?.rates.filter(({ at }) => Date.parse(at) <= atMs).at(-1);
  return (
    rate?.productionTph ||
    log?.recentOutputTph ||
    resolveFurnaceProfile(furnace).ratedOutputTpd / HOURS_PER_DAY
  );
}

/** Describes the charged materials of `change`, without the injected fuels. */
export function describeChargedDifferences(change: BurdenPair): string {
  return listDifferences(change, CHARGED_RULES).join(', ');
}

async function readTransitHours(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  nowMs: number,
): Promise<number> {
  const { furnace } = furnaceBurden;
  const outcome = evaluateBurden(furnaceBurden);
  if (!outcome.isOk) throw new Error(`The burden of furnace ${furnace.id} has no result.`);
  const { inputs, result } = outcome.value;
  return calculateBurdenTransit(
    { materials: inputs.materials, hotMetalT: result.hmPerChargeT },
    resolveFurnaceProfile(furnace).workingVolumeM3,
    await readProductionRate(connection, furnace, nowMs),
  ).transitH;
}

/** Returns what is charged and injected. An assumption, such as hot metal Si, is not part of it. */
function serializeFeed({ materials, burden }: FurnaceBurden): string {
  return JSON.stringify([materials, INJECTANTS.map((fuel) => burden.inputs[`${fuel}KgPerThm`])]);
}

/**
 * Records that the furnace's burden changed from `previous` to `current` at `nowMs`. Call it in the transaction of each
 * edit: consecutive edits leave one record, and edits that cancel out leave one without a difference, which no
 * screen shows. So do edits that first enter the burden, or leave it without a result.
 */
export async function recordBurdenChange(
  connection: SqlConnection,
  previous: FurnaceBurden,
  current: FurnaceBurden,
  nowMs = Date.now(),
): Promise<void> {
  if (
    serializeFeed(previous) === serializeFeed(current) ||
    (isDefaultBurden(previous) && isDefaultBurden(current))
  )
    return;
  const furnaceId = current.furnace.id;
  const latest = await findLastBurdenChange(
    connection,
    furnaceId,
    toIsoString(nowMs - EDIT_INTERVAL_MS),
    toIsoString(nowMs),
  );
  const continued = latest?.isCorrection ? null : latest;
  const previousSummary = continued?.after ?? summarizeBurden(previous);
  const currentSummary = summarizeBurden(current);
  const after = currentSummary ?? previousSummary;
  if (!after || JSON.stringify(currentSummary) === JSON.stringify(previousSummary)) return;
  const isSetup = continued ? continued.isSetup : isDefaultBurden(previous);
  const before = isSetup ? after : (continued?.before ?? previousSummary ?? after);
  const transitH = currentSummary
    ? await readTransitHours(connection, current, nowMs)
    : (continued?.transitH ?? 0);
  await saveRecord(connection, BURDEN_CHANGES_TABLE, {
    id: continued?.id ?? createId(),
    furnaceId,
    at: toIsoString(nowMs),
    before,
    after,
    transitH,
    isSetup,
  });
}

/** The burden changes since some time, and the delays that hold them up. */
export interface BurdenChangeLog {
  changes: BurdenChange[];
  delays: Delay[];
}

/** A change can take this long to arrive through a long stop. */
const MAX_TRANSIT_MS = 3 * MS_PER_DAY;

/** Reads the changes that can reach the tuyeres from `fromMs` onward. */
export async function readBurdenChangeLog(
  connection: SqlConnection,
  furnaceId: string,
  fromMs: number,
): Promise<BurdenChangeLog> {
  const from = toIsoString(fromMs - MAX_TRANSIT_MS);
  const changes = await listBurdenChanges(connection, furnaceId, from);
  return {
    changes: changes.filter((change) => describeBurdenChange(change) !== ''),
    delays: await listDelays(connection, furnaceId, from, MAX_TIMESTAMP),
  };
}

/** Returns the earliest that what was charged at `chargedMs` reaches the tuyeres. A delay without an end counts until `nowMs`. */
export function calculateArrivalTime(
  chargedMs: number,
  transitH: number,
  delays: readonly Delay[],
  nowMs: number,
): number {
  const slowdowns = removeOverlaps(
    delays.map((delay) => toDelayInterval(delay, delay.endedAt ? Infinity : nowMs)),
  );
  return addBlastTime(chargedMs, transitH * MS_PER_HOUR, slowdowns);
}

/** Returns when each part of `change` acts at the tuyeres: injection at once, and the charge after its descent. */
export function listChangeMarks(change: BurdenChange, delays: readonly Delay[], nowMs: number): TrendMark[] {
  const chargedMs = Date.parse(change.at);
  const arrivalMs = calculateArrivalTime(chargedMs, change.transitH, delays, nowMs);
  return [
    ...listDifferences(change, INJECTED_RULES)
      .slice(0, 1)
      .map((label) => ({ atMs: floorToMinute(chargedMs), label })),
    ...listDifferences(change, CHARGED_RULES)
      .slice(0, 1)
      .map((label) => ({ atMs: arrivalMs, label })),
  ];
}

/** Returns when all of `change` acts at the tuyeres. */
export function getLastArrivalTime(change: BurdenChange, delays: readonly Delay[], nowMs: number): number {
  return Math.max(...listChangeMarks(change, delays, nowMs).map(({ atMs }) => atMs));
}
