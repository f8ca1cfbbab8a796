import { z } from 'zod';
import { CURRENCIES } from '@/lib/display/currencies';
import { BURDEN_CAUSES } from '@/lib/engine/furnace/burden-cost/costProblem';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, inputValueSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, FURNACE_FOREIGN_KEY, saveRecord, type Table } from '@/lib/storage/records';

const costSettingsSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** It labels the prices and converts nothing. */
  currency: z.enum(CURRENCIES).default('USD'),
  /** Per dry tonne. */
  coalPricePerT: inputValueSchema,
  inputs: createInputsSchema(['slagMaxKgPerThm', 'annualOutputT']).prefault({}),
  coefficients: createInputsSchema(BURDEN_CAUSES).prefault({}),
});

export type CostSettings = z.infer<typeof costSettingsSchema>;
export type CostInputKey = keyof CostSettings['inputs'];

export const COST_SETTINGS_TABLE: Table<CostSettings> = {
  name: 'cost_settings',
  schema: costSettingsSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

export function createCostSettings(furnaceId: string): CostSettings {
  return costSettingsSchema.parse({ id: furnaceId, furnaceId });
}

/** Returns the stored settings, or empty ones for a furnace that has none yet. */
export async function readCostSettings(connection: SqlConnection, furnaceId: string): Promise<CostSettings> {
  return (await findRecord(connection, COST_SETTINGS_TABLE, furnaceId)) ?? createCostSettings(furnaceId);
}

export function saveCostSettings(connection: SqlConnection, settings: CostSettings): Promise<void> {
  return saveRecord(connection, COST_SETTINGS_TABLE, settings);
}
