import { MS_PER_DAY } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import { toIsoString } from '@/lib/display/clockTime';
import type { TableData } from '@/lib/display/figures';
import { formatValue } from '@/lib/display/formatNumber';
import type { SqlConnection } from '@/lib/storage/database';
import { listRecords, type StoredRecord, type Table } from '@/lib/storage/records';
import {
  trimChannelValues,
  type ChannelValues,
  type Round,
} from '@/lib/storage/tables/operations/roundRecords';
import { createQuantityColumn } from './createQuantityColumn';
import type { RoundSample } from './readRoundTable';
import type { RoundImportSchema, RoundTarget } from './roundImportSchema';

export type SamplesByItem = ReadonlyMap<string, readonly RoundSample[]>;

/** How one tool takes a table. */
export interface RoundImport {
  schema: RoundImportSchema;
  /** The channels of the template and the preview. */
  mainChannels: readonly string[];
  /** Says which of a long log's rows are kept. */
  selectionText: string;
  selectSamples: (samples: SamplesByItem) => SamplesByItem;
  /** Stores the samples that are not stored yet, and the assignments as tags. It resolves to the ids of the new rounds. */
  saveSamples: (
    connection: SqlConnection,
    samples: SamplesByItem,
    assignments: Readonly<Record<string, RoundTarget>>,
  ) => Promise<string[]>;
  deleteRounds: (connection: SqlConnection, ids: readonly string[]) => Promise<void>;
}

const PREVIEW_ROW_COUNT = 12;

/** Returns the earliest and latest time of `samples`, which hold at least one. */
export function getSampleRange(samples: SamplesByItem): { firstMs: number; lastMs: number } {
  const lists = [...samples.values()];
  return {
    firstMs: Math.min(...lists.map(([first]) => first.atMs)),
    lastMs: Math.max(...lists.map((list) => list[list.length - 1].atMs)),
  };
}

/** Returns the last values of the first few items, as a check on how the table was read. */
export function buildSamplePreview({ schema, mainChannels }: RoundImport, samples: SamplesByItem): TableData {
  const channels = getKeys(schema.definitions);
  const lastValues = schema.items.flatMap(({ key, name }) => {
    const values = samples.get(key)?.at(-1)?.values;
    return values ? { name, values } : [];
  });
  const readChannels = channels
    .filter((_, index) => lastValues.some(({ values }) => typeof values[index] === 'number'))
    .slice(0, Math.max(3, mainChannels.length));
  const formatCell = (values: ChannelValues, channel: string): string => {
    const { decimals, unit } = schema.definitions[channel];
    return formatValue(values[channels.indexOf(channel)] ?? null, decimals, unit);
  };
  return {
    columns: [
      { label: 'Last reading', weight: 1.6 },
      ...readChannels.map((channel) =>
        createQuantityColumn(schema.definitions[channel].label, schema.definitions[channel].unit),
      ),
    ],
    rows: lastValues
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({ name, values }) => [name, ...readChannels.map((channel) => formatCell(values, channel))]),
  };
}

export async function deleteRecords<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  ids: readonly string[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}

/** Returns the stored rounds that can hold a reading at the time of one of `samples`. */
export function listOverlappingRounds<Item extends Round>(
  connection: SqlConnection,
  table: Table<Item>,
  furnaceId: string,
  samples: SamplesByItem,
): Promise<Item[]> {
  const { firstMs, lastMs } = getSampleRange(samples);
  return listRecords(connection, table, 'WHERE furnace_id = ? AND at BETWEEN ? AND ?', [
    furnaceId,
    toIsoString(firstMs - 2 * MS_PER_DAY),
    toIsoString(lastMs),
  ]);
}

/** Returns a text that is equal for two readings of one item with the same time and values. */
export function identifyReading(key: string, atMs: number, values: ChannelValues): string {
  return `${key} ${atMs} ${trimChannelValues(values)?.join()}`;
}
