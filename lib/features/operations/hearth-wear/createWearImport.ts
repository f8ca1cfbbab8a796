import { MS_PER_MINUTE } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { toIsoString } from '@/lib/display/clockTime';
import {
  validateThermocoupleReadings,
  type WearPointModel,
} from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import { IRON_FREEZING_C } from '@/lib/engine/operations/hearth-wear/conduction';
import type { RoundSample } from '@/lib/features/operations/cooling/readRoundTable';
import {
  deleteRecords,
  identifyReading,
  listOverlappingRounds,
  type RoundImport,
  type SamplesByItem,
} from '@/lib/features/operations/cooling/roundImport';
import { applyAssignments, type RoundTarget } from '@/lib/features/operations/cooling/roundImportSchema';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecordChanges, saveRecords } from '@/lib/storage/records';
import { trimChannelValues } from '@/lib/storage/tables/operations/roundRecords';
import {
  MINUTE_OFFSET_INDEX,
  WEAR_CHANNELS,
  WEAR_ROUNDS_TABLE,
  type WearRound,
} from '@/lib/storage/tables/operations/wearRounds';
import { WEAR_POINTS_TABLE } from '@/lib/storage/tables/operations/wearSetup';
import { createReadingConverter } from './countedReadings';
import { resolveWearPoints, type WearSetup } from './resolveWearPoints';
import { WEAR_READING_INPUTS } from './wearInputs';
import { withIndexUpdate } from './wearRecords';
import { createWearRound } from './wearRoundForm';

/** Compares the hot sensors. Of two equal ones, the colder cold sensor means the greater flux. */
function isHotter(
  { values: [coldC, hotC] }: RoundSample,
  { values: [otherColdC, otherHotC] }: RoundSample,
): boolean {
  if ((hotC ?? -1) !== (otherHotC ?? -1)) return (hotC ?? -1) > (otherHotC ?? -1);
  return typeof hotC === 'number'
    ? (coldC ?? Infinity) < (otherColdC ?? Infinity)
    : (coldC ?? -1) > (otherColdC ?? -1);
}

/**
 * Keeps each day's hottest row, with both sensors from that row. Where a fault made it, the hottest faultless
 * row is kept too, so that excluding the fault does not lose the day. The last row is kept as the current one.
 */
function selectDailyHighs(
  samples: readonly RoundSample[],
  model: WearPointModel,
  round: WearRound,
): RoundSample[] {
  const convertValues = createReadingConverter(round);
  const [hottestByDay, faultlessByDay] = [new Map<string, RoundSample>(), new Map<string, RoundSample>()];
  function keepHotter(samplesByDay: Map<string, RoundSample>, sample: RoundSample): void {
    const kept = samplesByDay.get(sample.day);
    if (!kept || isHotter(sample, kept)) samplesByDay.set(sample.day, sample);
  }
  for (const sample of samples) {
    const reading = convertValues(sample.values);
    keepHotter(hottestByDay, sample);
    if ((reading.hotC ?? 0) < IRON_FREEZING_C && validateThermocoupleReadings(model, reading) === null)
      keepHotter(faultlessByDay, sample);
  }
  const kept = new Set([...hottestByDay.values(), ...faultlessByDay.values(), samples[samples.length - 1]]);
  return samples.filter((sample) => kept.has(sample));
}

/** Returns one round a day, and more where a point has several readings in it. Each reading keeps its own minute. */
function groupRounds(samples: SamplesByItem, template: WearRound): WearRound[] {
  const groups = new Map<string, [string, RoundSample][]>();
  for (const [key, list] of samples) {
    const countsByDay = new Map<string, number>();
    for (const sample of list) {
      const count = countsByDay.get(sample.day) ?? 0;
      const groupId = `${sample.day} ${count}`;
      countsByDay.set(sample.day, count + 1);
      if (!groups.has(groupId)) groups.set(groupId, []);
      groups.get(groupId)?.push([key, sample]);
    }
  }
  return [...groups.values()].map((entries) => {
    const roundMs = Math.min(...entries.map(([, { atMs }]) => atMs));
    const readings = entries.map(([key, { atMs, values }]) => {
      const timedValues = [...values];
      timedValues[MINUTE_OFFSET_INDEX] = (atMs - roundMs) / MS_PER_MINUTE || null;
      return [key, trimChannelValues(timedValues)];
    });
    return {
      ...template,
      id: createId(),
      at: toIsoString(roundMs),
      readings: Object.fromEntries(readings),
      note: 'Imported',
    };
  });
}

function listStoredIds(rounds: readonly WearRound[]): Set<string> {
  const ids = new Set<string>();
  for (const round of rounds) {
    const convertValues = createReadingConverter(round);
    for (const [key, values] of Object.entries(round.readings))
      if (values)
        ids.add(identifyReading(key, convertValues(values).atMs, values.slice(0, MINUTE_OFFSET_INDEX)));
  }
  return ids;
}

export function createWearImport(setup: WearSetup, isPastHigh: boolean): RoundImport {
  const { furnace } = setup;
  const resolvedPoints = resolveWearPoints(setup);
  const points = resolvedPoints.map(({ point }) => point);

  function selectSamples(samples: SamplesByItem): SamplesByItem {
    const round = createWearRound(setup, isPastHigh);
    return new Map(
      resolvedPoints.flatMap(({ point: { key }, model }) => {
        const list = samples.get(key);
        return list ? [[key, selectDailyHighs(list, model, round)]] : [];
      }),
    );
  }

  async function saveSamples(
    connection: SqlConnection,
    samples: SamplesByItem,
    assignments: Readonly<Record<string, RoundTarget>>,
  ): Promise<string[]> {
    // A past high is stored again, because it then also covers the time since it was last declared.
    const storedRounds = isPastHigh
      ? []
      : await listOverlappingRounds(connection, WEAR_ROUNDS_TABLE, furnace.id, samples);
    const storedIds = listStoredIds(storedRounds.filter(({ coversUntil }) => coversUntil === null));
    const newSamples = new Map(
      [...samples].map(([key, list]) => [
        key,
        list.filter(
          ({ atMs, values }) => storedIds.size === 0 || !storedIds.has(identifyReading(key, atMs, values)),
        ),
      ]),
    );
    const rounds = groupRounds(newSamples, createWearRound(setup, isPastHigh));
    await saveRecordChanges(connection, WEAR_POINTS_TABLE, applyAssignments(points, assignments), points);
    await withIndexUpdate(furnace, () => saveRecords(connection, WEAR_ROUNDS_TABLE, rounds))(connection);
    return rounds.map(({ id }) => id);
  }

  return {
    schema: {
      itemLabel: 'point',
      definitions: buildRecord(WEAR_CHANNELS, (channel) => WEAR_READING_INPUTS[channel]),
      items: points.map(({ key, name, tags, inputs }) => {
        const hasOneSensor = inputs.coldDepthMm === null;
        return {
          key,
          name,
          tags,
          hasOneSensor,
          channels: WEAR_CHANNELS.filter((channel) => !hasOneSensor || channel !== 'coldC'),
        };
      }),
    },
    mainChannels: ['coldC', 'hotC'],
    selectionText:
      'Each point keeps every day’s hottest row, with both sensors from that row, and its last one.',
    selectSamples,
    saveSamples,
    deleteRounds: (connection, ids) =>
      withIndexUpdate(furnace, () => deleteRecords(connection, WEAR_ROUNDS_TABLE, ids))(connection),
  };
}
