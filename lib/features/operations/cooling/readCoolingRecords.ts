import { MS_PER_MINUTE } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import { PATTERN_DAY_COUNT } from '@/lib/engine/operations/cooling/findWallPatterns';
import type { CircuitReading } from '@/lib/engine/operations/cooling/measureCircuit';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { readFurnaceRecord } from '@/lib/storage/records';
import { readBlastSettings, type BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import {
  listRecentCoolingRounds,
  listRecentLoopReadings,
  type CoolingRound,
  type StoredLoopReading,
} from '@/lib/storage/tables/operations/coolingRounds';
import { COOLING_SETTINGS_TABLE, listCoolingCircuits } from '@/lib/storage/tables/operations/coolingSetup';
import { listDelays } from '@/lib/storage/tables/operations/delays';
import type { ChannelValues } from '@/lib/storage/tables/operations/roundRecords';
import { listLatestTuyereLogs } from '@/lib/storage/tables/operations/tuyereRounds';
import type { CoolingSetup } from './resolveCircuits';

export interface CoolingRecords extends CoolingSetup {
  /** The rounds, oldest first. */
  rounds: readonly CoolingRound[];
  /** The readings of the loops in the order of `settings.loops`, each oldest first. */
  loopReadings: readonly (readonly StoredLoopReading[])[];
  blastSettings: BlastSettings;
  /** The tuyere watch shows a leaking tuyere. */
  hasWetTuyere: boolean;
  /** The delay log has the blast off now. */
  isBlastOff: boolean;
}

export async function readCoolingSetup(connection: SqlConnection, furnace: Furnace): Promise<CoolingSetup> {
  return {
    furnace,
    settings: await readFurnaceRecord(connection, COOLING_SETTINGS_TABLE, furnace.id),
    circuits: await listCoolingCircuits(connection, furnace.id),
  };
}

async function findWetTuyere(connection: SqlConnection, furnace: Furnace, until: string): Promise<boolean> {
  const tuyereNumbers = listUnitNumbers(resolveFurnaceProfile(furnace).tuyereCount);
  const logs = await listLatestTuyereLogs(connection, furnace.id, tuyereNumbers, until);
  return logs.some(({ observation }) => observation === 'leaking');
}

/** Returns whether the delay log has the blast off at any time from `fromMs` to the minute of `untilMs`. */
export async function hasLoggedStop(
  connection: SqlConnection,
  furnaceId: string,
  fromMs: number,
  untilMs: number,
): Promise<boolean> {
  const delays = await listDelays(
    connection,
    furnaceId,
    toIsoString(fromMs),
    toIsoString(untilMs + MS_PER_MINUTE),
  );
  return delays.some(({ kind }) => kind === 'off');
}

/** Reads what the state at `nowMs` follows from. A past report passes `until`, to leave out later records. */
export async function readCoolingRecords(
  connection: SqlConnection,
  furnace: Furnace,
  nowMs: number,
  until = MAX_TIMESTAMP,
): Promise<CoolingRecords> {
  const setup = await readCoolingSetup(connection, furnace);
  const { loops } = setup.settings;
  const keys = setup.circuits.filter(({ isIsolated }) => !isIsolated).map(({ key }) => key);
  const period = { dayCount: PATTERN_DAY_COUNT, now: toIsoString(nowMs), until };
  return {
    ...setup,
    rounds: keys.length > 0 ? await listRecentCoolingRounds(connection, furnace.id, keys, period) : [],
    loopReadings: await Promise.all(
      loops.map(({ id }) => listRecentLoopReadings(connection, furnace.id, id, until)),
    ),
    blastSettings: await readBlastSettings(connection, furnace.id),
    isBlastOff: loops.length > 0 && (await hasLoggedStop(connection, furnace.id, nowMs, nowMs)),
    hasWetTuyere: loops.length > 0 && (await findWetTuyere(connection, furnace, until)),
  };
}

export function getDefaultOutput({
  furnace,
  blastSettings,
}: Pick<CoolingRecords, 'furnace' | 'blastSettings'>): number {
  return blastSettings.inputs.outputTpd ?? resolveFurnaceProfile(furnace).ratedOutputTpd;
}

export function convertToCircuitReading(atMs: number, values: ChannelValues): CircuitReading {
  return {
    atMs,
    flowM3h: values[0] ?? null,
    inletC: values[1] ?? null,
    outletC: values[2] ?? null,
    bodyC: values[3] ?? null,
    riseC: values[4] ?? null,
    loadKw: values[5] ?? null,
  };
}
