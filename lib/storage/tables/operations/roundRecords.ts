import { z } from 'zod';
import type { TimeRange } from '@/lib/charts/trendRange';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import type { Table } from '@/lib/storage/records';

/** The values of one circuit or point, in the order of its tool's channels. Trailing nulls are left out. */
export type ChannelValues = readonly (number | null)[];

/** What the rounds of both tools share. */
export const roundSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  at: timestampSchema,
  enteredAt: timestampSchema,
  /** The readings, by the `key` of a circuit or point. Null is a removed reading. */
  readings: z.record(z.string(), z.array(z.number().nullable()).readonly().nullable()),
  note: z.string().default(''),
});

export type Round = z.infer<typeof roundSchema>;
export type RoundReadings = Round['readings'];

/** What a circuit and a point share. */
export const roundItemSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** Names the item in every round. It is short, because a campaign repeats it thousands of times. */
  key: z.string(),
  name: z.string(),
  /** The headings of the plant's own files, by channel. */
  tags: z.record(z.string(), z.string()).default({}),
});

export const ROUND_ORDER = `at, data ->> 'enteredAt', id`;
const ITEM_KEY_LENGTH = 8;

export function createItemKey(): string {
  return createId().slice(0, ITEM_KEY_LENGTH);
}

/** Returns `values` without its trailing nulls, or null if it holds no number. */
export function trimChannelValues(values: ChannelValues): ChannelValues | null {
  const trimmedValues = Array.from(values, (value) => value ?? null);
  while (trimmedValues.at(-1) === null) trimmedValues.pop();
  return trimmedValues.length > 0 ? trimmedValues : null;
}

export function selectRounds<Item extends Round>(table: Table<Item>, furnaceId: string): LogSelection<Item> {
  return { table, timeColumn: 'at', filter: 'furnace_id = ?', parameters: [furnaceId] };
}

/**
 * Returns the rounds in `range` that read the item `key`, oldest first, with only that reading and `fields`.
 * A trend reads years of rounds, so SQL leaves out the other items and no schema is applied.
 */
export async function listItemRounds<Item extends Round, Field extends keyof Item & string = never>(
  connection: SqlConnection,
  table: Table<Item>,
  { furnaceId, key }: { furnaceId: string; key: string },
  range: TimeRange,
  fields: readonly Field[] = [],
): Promise<(Pick<Item, 'id' | 'at' | Field> & { values: ChannelValues })[]> {
  const members = fields.map((field) => `, '${field}', data -> '${field}'`).join('');
  const rows = await connection.getAllAsync<{ json: string }>(
    `SELECT json_object('id', id, 'at', at, 'values', data -> ?1${members}) AS json FROM ${table.name}
     WHERE furnace_id = ?2 AND at >= ?3 AND at < ?4 AND data ->> ?1 IS NOT NULL ORDER BY at, id`,
    [
      `$.readings."${key}"`,
      furnaceId,
      new Date(range.startMs).toISOString(),
      new Date(range.endMs).toISOString(),
    ],
  );
  return rows.map(({ json }) => JSON.parse(json));
}
