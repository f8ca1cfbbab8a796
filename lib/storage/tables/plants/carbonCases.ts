import { z } from 'zod';
import { buildRecord } from '@/lib/core/records';
import { MEASURE_KEYS } from '@/lib/engine/plants/carbon/applyMeasures';
import {
  CARBON_PLANTS,
  FACTOR_KEYS,
  QUANTITY_KEYS,
  SUPPLY_PLANTS,
} from '@/lib/engine/plants/carbon/carbonSite';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import {
  FURNACE_FOREIGN_KEY,
  listReadableRecords,
  saveRecord,
  type RecordList,
  type Table,
} from '@/lib/storage/records';

/** Overrides of the legal figures of one reporting year. */
export const legalOverridesSchema = createInputsSchema([
  'cbamFactorPct',
  'markupPct',
  'pigIronBenchmark',
  'pigIronDefaultBenchmark',
  'sinteredOreBenchmark',
  'pigIronDefaultSee',
  'sinteredOreDefaultSee',
]);

export type LegalOverrides = z.infer<typeof legalOverridesSchema>;

const cbamSchema = z.object({
  operator: z.string().default(''),
  installation: z.string().default(''),
  country: z.string(),
  /** The origin of bought sinter and pellets. Null means `country`. */
  supplierCountry: z.string().nullable().default(null),
  inputs: createInputsSchema([
    'latitude',
    'longitude',
    'shipmentT',
    // The sintered ore of a site whose `shipmentT` is its pig iron.
    'oreShipmentT',
    'certificatePriceEur',
    'paidEurPerT',
    'supplierDirectSee',
    'supplierIndirectSee',
  ]).prefault({}),
  overridesByYear: z.record(z.string(), legalOverridesSchema).default({}),
});

/** A copy of what the burden and the plant cases gave, so that editing them never rewrites a reporting year. */
const linkedValuesSchema = z.object({
  /** The flows per tonne of product, except `product`, which is tonnes per year. */
  rates: z.partialRecord(z.enum(CARBON_PLANTS), z.partialRecord(z.enum(QUANTITY_KEYS), z.number())),
  factors: z.partialRecord(z.enum(CARBON_PLANTS), z.partialRecord(z.enum(FACTOR_KEYS), z.number())),
});

export type LinkedValues = z.infer<typeof linkedValuesSchema>;

const quantitiesSchema = createInputsSchema(QUANTITY_KEYS).prefault({});

export const carbonCaseSchema = z.object({
  id: z.string(),
  furnaceId: z.string().nullable().default(null),
  name: z.string(),
  updatedAt: timestampSchema,
  plant: z.enum([...CARBON_PLANTS, 'route']),
  year: z.int(),
  /** The source of the defaults of empty quantities. */
  defaultsSource: z.enum(['bundled', 'zero', 'linked']),
  plantCaseIds: z.array(z.string()).default([]),
  linkedValues: linkedValuesSchema.default({ rates: {}, factors: {} }),
  /** Whether `inputs` other than `product` are rates per tonne of product or totals for the period. */
  basis: z.enum(['perTonne', 'total']),
  boughtPlants: z.array(z.enum(SUPPLY_PLANTS)).default([]),
  inputs: z.object(buildRecord(CARBON_PLANTS, () => quantitiesSchema)).prefault({}),
  factors: createInputsSchema(FACTOR_KEYS).prefault({}),
  measures: createInputsSchema(MEASURE_KEYS).prefault({}),
  excludedMeasures: z.array(z.enum(MEASURE_KEYS)).default([]),
  cbam: cbamSchema,
});

export type CarbonCase = z.infer<typeof carbonCaseSchema>;

export const CARBON_CASES_TABLE: Table<CarbonCase> = {
  name: 'carbon_cases',
  schema: carbonCaseSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Plant and carbon cases',
};

/** Returns the cases, last edited first. A `limit` of −1 returns all. */
export function listCarbonCases(connection: SqlConnection, limit = -1): Promise<RecordList<CarbonCase>> {
  return listReadableRecords(connection, CARBON_CASES_TABLE, 'ORDER BY updated_at DESC, id LIMIT ?', [limit]);
}

export function saveCarbonCase(connection: SqlConnection, carbonCase: CarbonCase): Promise<void> {
  return saveRecord(connection, CARBON_CASES_TABLE, { ...carbonCase, updatedAt: new Date().toISOString() });
}
