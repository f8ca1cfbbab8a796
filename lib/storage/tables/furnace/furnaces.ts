import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { listReadableRecords, type RecordList, type Table } from '@/lib/storage/records';
import { readPreferences } from '@/lib/storage/tables/system/preferences';

const furnaceInputsSchema = createInputsSchema([
  'workingVolumeM3',
  'innerVolumeM3',
  'hearthDiameterM',
  'tuyereCount',
  'tapholeCount',
  'bellyDiameterM',
  'throatDiameterM',
  'hearthHeightM',
  'boshHeightM',
  'bellyHeightM',
  'throatHeightM',
  'tapholeToTuyereM',
  'sumpDepthM',
  'hearthPorosity',
  'ratedOutputTpd',
  'ratedBlastNm3min',
]);

export type FurnaceInputs = z.infer<typeof furnaceInputsSchema>;

/** A kind selects the default burden, blast and bands. */
export const FURNACE_KINDS = ['sinterCoal', 'pelletGas', 'charcoal'] as const;

export type FurnaceKind = (typeof FURNACE_KINDS)[number];

const furnaceSchema = furnaceInputsSchema.extend({
  id: z.string(),
  name: z.string(),
  kind: z.enum(FURNACE_KINDS).default('sinterCoal'),
  topType: z.enum(['bellless', 'bell']),
  /** The IANA zone in which the furnace's shifts and production days are counted. */
  timeZone: z.string().default('UTC'),
  isSample: z.boolean().default(false),
  /** The end of the generated history. Only a sample that was created with one has it. */
  sampleEndsAt: timestampSchema.optional(),
  /** A lesson's temporary furnace, which no list shows. */
  isExercise: z.boolean().default(false),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Furnace = z.infer<typeof furnaceSchema>;

export const FURNACES_TABLE: Table<Furnace> = {
  name: 'furnaces',
  schema: furnaceSchema,
  label: 'Furnaces',
  isShared: true,
};

export function listFurnaces(connection: SqlConnection): Promise<RecordList<Furnace>> {
  return listReadableRecords(
    connection,
    FURNACES_TABLE,
    `WHERE data ->> 'isExercise' IS NOT true ORDER BY created_at, id`,
  );
}

/** Returns the furnaces and the one that the Furnace tab shows, which is null only when there is none. */
export async function readFurnaceSelection(
  connection: SqlConnection,
): Promise<RecordList<Furnace> & { selectedFurnace: Furnace | null }> {
  const furnaces = await listFurnaces(connection);
  const { selectedFurnaceId } = await readPreferences(connection);
  const selectedFurnace =
    furnaces.records.find(({ id }) => id === selectedFurnaceId) ?? furnaces.records.at(0) ?? null;
  return { ...furnaces, selectedFurnace };
}
