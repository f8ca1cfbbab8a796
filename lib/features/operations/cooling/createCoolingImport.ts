import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { toIsoString } from '@/lib/display/clockTime';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecordChanges, saveRecords } from '@/lib/storage/records';
import {
  COOLING_CHANNELS,
  COOLING_ROUNDS_TABLE,
  type CoolingRound,
} from '@/lib/storage/tables/operations/coolingRounds';
import { COOLING_CIRCUITS_TABLE } from '@/lib/storage/tables/operations/coolingSetup';
import { trimChannelValues } from '@/lib/storage/tables/operations/roundRecords';
import { COOLING_READING_INPUTS } from './coolingInputs';
import { createCoolingRound } from './coolingRoundForm';
import { resolveCircuits, type CoolingSetup } from './resolveCircuits';
import {
  deleteRecords,
  getSampleRange,
  identifyReading,
  listOverlappingRounds,
  type RoundImport,
  type SamplesByItem,
} from './roundImport';
import { applyAssignments, type RoundTarget } from './roundImportSchema';

const RECENT_DURATION_MS = 2 * MS_PER_DAY;
const INTERVALS_MS = { recent: MS_PER_HOUR, earlier: 8 * MS_PER_HOUR };
const INLET_INDEX = COOLING_CHANNELS.indexOf('inletC');

/** Keeps a circuit's last row of each hour in the table's last two days, and of each 8 h before. A lone inlet is no reading. */
function selectSamples(samples: SamplesByItem): SamplesByItem {
  const recentMs = getSampleRange(samples).lastMs - RECENT_DURATION_MS;
  const getInterval = (atMs: number): number => {
    const intervalMs = INTERVALS_MS[atMs >= recentMs ? 'recent' : 'earlier'];
    return Math.floor(atMs / intervalMs) * intervalMs;
  };
  const entries = [...samples].map(([key, list]) => {
    const readings = list.filter(({ values }) =>
      values.some((value, index) => index !== INLET_INDEX && value !== null),
    );
    return [
      key,
      readings.filter(
        ({ atMs }, index) =>
          index === readings.length - 1 || getInterval(atMs) !== getInterval(readings[index + 1].atMs),
      ),
    ] as const;
  });
  return new Map(entries.filter(([, list]) => list.length > 0));
}

export function createCoolingImport(setup: CoolingSetup): RoundImport {
  const furnaceId = setup.furnace.id;
  const circuits = resolveCircuits(setup).map(({ circuit }) => circuit);

  async function saveSamples(
    connection: SqlConnection,
    samples: SamplesByItem,
    assignments: Readonly<Record<string, RoundTarget>>,
  ): Promise<string[]> {
    const storedRounds = await listOverlappingRounds(connection, COOLING_ROUNDS_TABLE, furnaceId, samples);
    const storedIds = new Set(
      storedRounds.flatMap(({ at, readings }) =>
        Object.entries(readings).map(([key, values]) => identifyReading(key, Date.parse(at), values ?? [])),
      ),
    );
    const roundsByTime = new Map<number, CoolingRound>();
    for (const [key, list] of samples) {
      for (const { atMs, values } of list) {
        if (storedIds.has(identifyReading(key, atMs, values))) continue;
        const round = roundsByTime.get(atMs) ?? {
          ...createCoolingRound(furnaceId),
          at: toIsoString(atMs),
          note: 'Imported',
        };
        round.readings[key] = trimChannelValues(values);
        roundsByTime.set(atMs, round);
      }
    }
    await saveRecords(connection, COOLING_ROUNDS_TABLE, [...roundsByTime.values()]);
    await saveRecordChanges(
      connection,
      COOLING_CIRCUITS_TABLE,
      applyAssignments(circuits, assignments),
      circuits,
    );
    return [...roundsByTime.values()].map(({ id }) => id);
  }

  return {
    schema: {
      itemLabel: 'circuit',
      definitions: buildRecord(COOLING_CHANNELS, (channel) => COOLING_READING_INPUTS[channel]),
      items: circuits.map(({ key, name, tags }) => ({ key, name, tags, channels: COOLING_CHANNELS })),
      commonChannel: 'inletC',
    },
    mainChannels: ['flowM3h', 'inletC', 'outletC'],
    selectionText: 'A long log keeps one row an hour for its last two days, and three a day before.',
    selectSamples,
    saveSamples,
    deleteRounds: (connection, ids) => deleteRecords(connection, COOLING_ROUNDS_TABLE, ids),
  };
}
