import { z } from 'zod';
import { inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';
import { roundSchema } from './roundRecords';

/** The stored order of a point's values. Append only. */
export const WEAR_CHANNELS = ['coldC', 'hotC', 'staveFluxKwPerM2', 'shellC'] as const;
/** The index of an imported reading's minutes after its round: each point has its own hottest hour. */
export const MINUTE_OFFSET_INDEX = WEAR_CHANNELS.length;

const wearRoundSchema = roundSchema.extend({
  waterC: z.number(),
  isNearStop: z.boolean(),
  /** The time up to which past highs are the highest readings. */
  coversUntil: timestampSchema.nullable(),
});

export type WearRound = z.infer<typeof wearRoundSchema>;

/**
 * A stored round is never updated: a correction replaces it under a new id, so that the ids identify the
 * readings. The table has no `timeColumn`, because archiving an old reading could raise the remaining carbon.
 */
export const WEAR_ROUNDS_TABLE: Table<WearRound> = {
  name: 'wear_readings',
  schema: wearRoundSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
};

export const DANGER_SIGNS = ['redShell', 'gasAtCracks', 'steamAtOutlet'] as const;
export type DangerSign = (typeof DANGER_SIGNS)[number];

const eventFields = {
  id: z.string(),
  furnaceId: z.string(),
  at: timestampSchema,
  note: z.string(),
};
const pointKeysSchema = z.array(z.string());

const carbonRiseSchema = z.object({ key: z.string(), fromMm: z.number(), toMm: z.number() });

export type CarbonRise = z.infer<typeof carbonRiseSchema>;

const wearEventSchema = z.discriminatedUnion('kind', [
  z.object({ ...eventFields, kind: z.literal('blowIn') }),
  z.object({
    ...eventFields,
    kind: z.literal('measurement'),
    pointKeys: pointKeysSchema,
    carbonMm: z.number(),
  }),
  /** A null `carbonMm` is a lining that was rebuilt as it was built. */
  z.object({
    ...eventFields,
    kind: z.literal('repair'),
    pointKeys: pointKeysSchema,
    carbonMm: inputValueSchema,
  }),
  z.object({
    ...eventFields,
    kind: z.literal('exclusion'),
    pointKeys: pointKeysSchema,
    sensors: z.enum(['cold', 'hot', 'all']),
    /** The last excluded minute. `at` is the first. */
    until: timestampSchema,
  }),
  /** The record of a corrected or deleted round at `roundAt`, with the readings that it replaced. */
  z.object({
    ...eventFields,
    kind: z.literal('correction'),
    roundAt: timestampSchema,
    replacedReadings: roundSchema.shape.readings,
  }),
  /** The record of a corrected lining, sensor depth or radius that raised the remaining carbon. */
  z.object({ ...eventFields, kind: z.literal('setupCorrection'), rises: z.array(carbonRiseSchema) }),
  /** What is seen on the shell. It holds until the next such event. */
  z.object({ ...eventFields, kind: z.literal('signs'), signs: z.array(z.enum(DANGER_SIGNS)) }),
]);

export type WearEvent = z.infer<typeof wearEventSchema>;

export const WEAR_EVENTS_TABLE: Table<WearEvent> = {
  name: 'wear_events',
  schema: wearEventSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
};
