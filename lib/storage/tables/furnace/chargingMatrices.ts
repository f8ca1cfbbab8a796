import { z } from 'zod';
import { BATCH_MATERIALS } from '@/lib/engine/furnace/charging/chargeMixes';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, inputValueSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

const ringSchema = z.object({
  angleDeg: inputValueSchema,
  turns: z.int().min(0),
});

export type StoredRing = z.infer<typeof ringSchema>;

export const batchSchema = z.object({
  material: z.enum(BATCH_MATERIALS),
  isCenterCoke: z.boolean().default(false),
  /** The shares of a material are scaled to total 100. */
  sharePct: inputValueSchema,
  armorM: inputValueSchema,
  /** The entered rings. Null selects the default rings, which scale to the furnace. */
  rings: z.array(ringSchema).nullable().default(null),
});

export type StoredBatch = z.infer<typeof batchSchema>;

/** A matrix as entered, without its owner. `matrixSettingsSchema.parse({})` is the default matrix. */
export const matrixSettingsSchema = z.object({
  batches: z.array(batchSchema).prefault([{ material: 'coke' }, { material: 'ore' }]),
  inputs: createInputsSchema([
    'stocklineDepthM',
    'chuteLengthM',
    'chuteFriction',
    'entrySpeedMps',
    'rotationRpm',
    'bellDiameterM',
  ]).prefault({}),
});

export type MatrixSettings = z.infer<typeof matrixSettingsSchema>;
export type TopInputKey = keyof MatrixSettings['inputs'];

const chargingMatrixSchema = matrixSettingsSchema.extend({ id: z.string(), furnaceId: z.string() });

export type ChargingMatrix = z.infer<typeof chargingMatrixSchema>;

export const CHARGING_MATRICES_TABLE: Table<ChargingMatrix> = {
  name: 'charging_matrices',
  schema: chargingMatrixSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};

/** Returns the stored matrix of `furnaceId`, or the default matrix when it has none. */
export async function readChargingMatrix(
  connection: SqlConnection,
  furnaceId: string,
): Promise<ChargingMatrix> {
  const matrix = await findRecord(connection, CHARGING_MATRICES_TABLE, furnaceId);
  return matrix ?? chargingMatrixSchema.parse({ id: furnaceId, furnaceId });
}
