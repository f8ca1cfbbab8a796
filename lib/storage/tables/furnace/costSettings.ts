import { z } from 'zod';
import { CURRENCIES } from '@/lib/display/currencies';
import { INJECTANT_KINDS } from '@/lib/engine/furnace/burden/injectants';
import { BURDEN_CAUSES } from '@/lib/engine/furnace/burden-cost/costProblem';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, inputValueSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, readFurnaceRecord, saveRecord, type Table } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import type { Material } from './materials';

const costLimitsSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  inputs: createInputsSchema(['slagMaxKgPerThm', 'annualOutputT', 'offerSharePct']).prefault({}),
  coefficients: createInputsSchema(BURDEN_CAUSES).prefault({}),
});

const pricesSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** The currency labels the prices and converts nothing. */
  currency: z.enum(CURRENCIES).default('USD'),
  /** The price of injected coal per dry tonne. */
  coalPricePerT: inputValueSchema,
  /** The price per tonne of each other injectant. */
  pricesByInjectant: createInputsSchema(INJECTANT_KINDS).prefault({}),
  /** The price per wet tonne by material id. */
  pricesByMaterial: z.record(z.string(), z.number().nullable()).default({}),
});

type CostLimits = z.infer<typeof costLimitsSchema>;
type Prices = z.infer<typeof pricesSchema>;
export type CostSettings = CostLimits & Prices;
export type CostInputKey = keyof CostSettings['inputs'];

export const COST_SETTINGS_TABLE: Table<CostLimits> = {
  name: 'cost_settings',
  schema: costLimitsSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};

/** Prices are commercial, so they have a table of their own that is never shared. */
export const PRICES_TABLE: Table<Prices> = {
  name: 'prices',
  schema: pricesSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
};

export function createCostSettings(furnaceId: string): CostSettings {
  const owner = { id: furnaceId, furnaceId };
  return { ...costLimitsSchema.parse(owner), ...pricesSchema.parse(owner) };
}

export async function readCostSettings(connection: SqlConnection, furnaceId: string): Promise<CostSettings> {
  return {
    ...(await readFurnaceRecord(connection, COST_SETTINGS_TABLE, furnaceId)),
    ...(await readFurnaceRecord(connection, PRICES_TABLE, furnaceId)),
  };
}

export async function saveCostSettings(connection: SqlConnection, settings: CostSettings): Promise<void> {
  await saveRecord(connection, COST_SETTINGS_TABLE, settings);
  await saveRecord(connection, PRICES_TABLE, settings);
}

export function selectCostSettings(furnaceId: string): RecordSource<CostSettings> {
  return {
    key: ['costSettings', furnaceId],
    findValue: (connection) => readCostSettings(connection, furnaceId),
    saveValue: saveCostSettings,
  };
}

/** Returns the price of `material` per wet tonne, or null. */
export function getPrice({ pricesByMaterial }: CostSettings, material: Pick<Material, 'id'>): number | null {
  return pricesByMaterial[material.id] ?? null;
}
