import { z } from 'zod';
import { LINING_MATERIALS } from '@/lib/engine/operations/hearth-wear/lining';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, inputValueSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, readFurnaceRecord, saveRecord, type Table } from '@/lib/storage/records';
import type { Update } from '@/lib/storage/recordSource';
import { roundItemSchema } from './roundRecords';

export const HEARTH_PARTS = ['wall', 'bottom'] as const;
export type HearthPart = (typeof HEARTH_PARTS)[number];

const storedLiningSchema = z.object({
  /** The layers, from the carbon's cold face inward. The first is carbon. */
  layers: z
    .array(
      z.object({
        material: z.enum(LINING_MATERIALS),
        thicknessMm: z.number(),
        conductivityWPerMK: inputValueSchema,
      }),
    )
    .min(1),
  /** How far outside the carbon's cold face the sensor depths start. It is 0 for depths from that face. */
  datumOffsetMm: z.number(),
});

export type StoredLining = z.infer<typeof storedLiningSchema>;

const wearReadingSchema = z.object({
  atMs: z.number(),
  coldC: z.number().nullable(),
  hotC: z.number().nullable(),
  staveFluxKwPerM2: z.number().nullable(),
  shellC: z.number().nullable(),
  waterC: z.number(),
  isNearStop: z.boolean(),
  coversUntilMs: z.number().optional(),
});

const wearHistorySchema = z.object({
  thinnest: wearReadingSchema.nullable(),
  mostWorn: wearReadingSchema.nullable(),
  hottest: wearReadingSchema.nullable(),
  firstMs: z.number().nullable(),
  run: z.object({ startMs: z.number(), endMs: z.number() }).nullable(),
  coveredUntilMs: z.number().nullable(),
  baseline: z.object({ startMs: z.number(), resistances: z.array(z.number()) }).nullable(),
  recent: z.array(wearReadingSchema),
});

/** See `readWearRecords`. */
const historyIndexSchema = z.object({
  cutoffMs: z.number(),
  basis: z.string(),
  histories: z.record(z.string(), wearHistorySchema),
});

export const WEAR_LIMIT_KEYS = [
  'wallCarbonAmberMm',
  'wallCarbonRedMm',
  'wallCarbonStopMm',
  'wallFluxAmberKwPerM2',
  'wallFluxRedKwPerM2',
  'wallFluxStopKwPerM2',
  'coldFaceAmberC',
  'coldFaceRedC',
  'coldFaceStopC',
  'bottomCarbonAmberMm',
  'bottomCarbonRedMm',
  'bottomCarbonStopMm',
  'bottomFluxAmberKwPerM2',
  'bottomFluxRedKwPerM2',
  'dailyRiseAmberC',
  'dailyRiseRedC',
  'shellAmberC',
  'shellRedC',
] as const;
export type WearLimitKey = (typeof WEAR_LIMIT_KEYS)[number];
export const TAPHOLE_ANGLE_KEYS = ['taphole2Deg', 'taphole3Deg', 'taphole4Deg'] as const;

const wearSettingsSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  wall: storedLiningSchema.nullable().default(null),
  bottom: storedLiningSchema.nullable().default(null),
  inputs: createInputsSchema(['radiusM', 'waterC', ...TAPHOLE_ANGLE_KEYS, ...WEAR_LIMIT_KEYS]).prefault({}),
  /** The user has checked the limits against the plant's. Nothing is green before. */
  isConfirmed: z.boolean().default(false),
  /** An index that cannot be read is rebuilt from the readings. */
  historyIndex: historyIndexSchema.nullable().catch(null),
});

export type WearSettings = z.infer<typeof wearSettingsSchema>;

export const WEAR_SETTINGS_TABLE: Table<WearSettings> = {
  name: 'wear_settings',
  schema: wearSettingsSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};

const wearPointSchema = roundItemSchema.extend({
  part: z.enum(HEARTH_PARTS),
  inputs: createInputsSchema(['levelM', 'offsetM', 'coldDepthMm', 'carbonMm']).extend({
    angleDeg: z.number(),
    hotDepthMm: z.number(),
  }),
});

export type WearPoint = z.infer<typeof wearPointSchema>;

export const WEAR_POINTS_TABLE: Table<WearPoint> = {
  name: 'wear_points',
  schema: wearPointSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Hearth thermocouple points',
  isDuplicated: true,
  isShared: true,
};

export async function updateWearSettings(
  connection: SqlConnection,
  furnaceId: string,
  update: Update<WearSettings>,
): Promise<void> {
  await saveRecord(
    connection,
    WEAR_SETTINGS_TABLE,
    update(await readFurnaceRecord(connection, WEAR_SETTINGS_TABLE, furnaceId)),
  );
}
