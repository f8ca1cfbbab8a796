import { z } from 'zod';
import { BLOW_DOWN_INPUT_KEYS, BLOW_DOWN_PURPOSES } from '@/lib/engine/planners/blow-down/blowDownInputs';
import { BLOW_IN_INPUT_KEYS, BLOW_IN_PURPOSES } from '@/lib/engine/planners/blow-in/blowInInputs';
import { OVERRIDE_QUANTITIES } from '@/lib/engine/planners/common/overrides';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, createNumbersSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import {
  findRecord,
  FURNACE_FOREIGN_KEY,
  listReadableRecords,
  listRecords,
  saveRecord,
  saveRecordChanges,
  type RecordList,
  type Table,
} from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import { burdenSchema } from '@/lib/storage/tables/furnace/burdens';
import { matrixSettingsSchema } from '@/lib/storage/tables/furnace/chargingMatrices';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { materialSchema } from '@/lib/storage/tables/furnace/materials';

export const SAFETY_SYSTEMS = ['analyser', 'purge', 'spray'] as const;
export const GAS_READING_KEYS = ['hydrogenPct', 'oxygenPct', 'topTempC'] as const;

export type SafetySystem = (typeof SAFETY_SYSTEMS)[number];
export type GasReadingKey = (typeof GAS_READING_KEYS)[number];

const overrideSchema = z.object({
  quantity: z.enum(OVERRIDE_QUANTITIES),
  target: z.union([z.string(), z.number()]).nullable(),
  materialId: z.string().optional(),
  value: z.number(),
});

const customCheckSchema = z.object({ text: z.string(), position: z.number() });

const basePlanSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  name: z.string(),
  /** The wizard step that is open, from 1. */
  step: z.int().min(1).max(8).default(1),
  /** The user's progress. `resolvePlanState` also takes the validity of the steps into account. */
  state: z.enum(['draft', 'ready', 'done']).default('draft'),
  overrides: z.array(overrideSchema).default([]),
  /** The overrides that were entered for another purpose, by its scope key. They return with it. */
  overridesByScope: z.record(z.string(), z.array(overrideSchema)).default({}),
  /** The ticks, by the id of a standard or custom check. */
  ticks: z.record(z.string(), z.boolean()).default({}),
  /** The user's own checks by id. Null is a deleted one. */
  customChecks: z.record(z.string(), customCheckSchema.nullable()).default({}),
  /** The planned clock time of hour 0. */
  scheduledAt: timestampSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The furnace and its burden, with every default resolved. */
const storedBurdenSchema = z.object({
  furnace: FURNACES_TABLE.schema,
  burden: burdenSchema,
  materials: z.array(materialSchema),
});

/** The plan as it stood at light-up. */
const baselineSchema = z.object({
  lightUpAt: timestampSchema,
  furnaceBurden: storedBurdenSchema,
  inputs: createInputsSchema(BLOW_IN_INPUT_KEYS),
  overrides: z.array(overrideSchema),
  timeline: z.array(z.object({ hour: z.int(), action: z.string(), blastNm3min: z.number() })),
  predictions: createNumbersSchema(['firstSlagH', 'firstCastH', 'siPct', 'hmTempC', 'cokeRateKgThm']).extend({
    dailyT: z.array(z.number()),
  }),
});

const blowInPlanSchema = basePlanSchema.extend({
  kind: z.literal('blowIn'),
  purpose: z.enum(BLOW_IN_PURPOSES).default('new'),
  inputs: createInputsSchema(BLOW_IN_INPUT_KEYS).prefault({}),
  matrix: matrixSettingsSchema.prefault({}),
  baseline: baselineSchema.nullable().default(null),
  /** The actual blast by hour since light-up. Null is an hour without an entry, and 0 a stop. */
  actualBlastByHour: z.record(z.string(), z.number().nullable()).default({}),
});

const gasReadingSchema = createInputsSchema(GAS_READING_KEYS).extend({
  id: z.string(),
  furnaceId: z.string(),
  planId: z.string(),
  at: timestampSchema,
  enteredAt: timestampSchema.optional(),
});

/** The furnace as it stood before the stop burden was charged. */
const blowDownBaselineSchema = z.object({
  startedAt: timestampSchema,
  furnaceBurden: storedBurdenSchema,
  casting: createNumbersSchema(['ironFlowTPerMin', 'residualSlagM']),
});

const blowDownPlanSchema = basePlanSchema.extend({
  kind: z.literal('blowDown'),
  purpose: z.enum(BLOW_DOWN_PURPOSES).default('reline'),
  step: z.int().min(1).max(5).default(1),
  inputs: createInputsSchema(BLOW_DOWN_INPUT_KEYS).prefault({}),
  options: z
    .object({
      isBanked: z.boolean().default(true),
      shouldTapSalamander: z.boolean().default(false),
      shouldKeepCarbonBlocks: z.boolean().default(true),
      isDeadmanFloating: z.boolean().default(true),
      hasBagFilter: z.boolean().default(false),
    })
    .prefault({}),

  baseline: blowDownBaselineSchema.nullable().default(null),
  lostSystems: z.array(z.enum(SAFETY_SYSTEMS)).default([]),
});

export const planSchema = z.discriminatedUnion('kind', [blowInPlanSchema, blowDownPlanSchema]);

export type BlowInPlan = z.infer<typeof blowInPlanSchema>;
/** `gasReadings` are rows of their own table, in order of entry. */
export type BlowDownPlan = z.infer<typeof blowDownPlanSchema> & { gasReadings: GasReading[] };
export type Plan = BlowInPlan | BlowDownPlan;
type StoredPlan = z.infer<typeof planSchema>;
export type Baseline = z.infer<typeof baselineSchema>;

export type GasReading = z.infer<typeof gasReadingSchema>;

export const PLANS_TABLE: Table<StoredPlan> = {
  name: 'plans',
  schema: planSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Plans',
  isShared: true,
};

/** A trigger deletes the readings of a deleted plan. */
export const GAS_READINGS_TABLE: Table<GasReading> = {
  name: 'gas_readings',
  schema: gasReadingSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isShared: true,
};

async function attachGasReadings(connection: SqlConnection, plan: StoredPlan): Promise<Plan> {
  if (plan.kind === 'blowIn') return plan;
  const clause = `WHERE plan_id = ? ORDER BY data ->> 'enteredAt', rowid`;
  return { ...plan, gasReadings: await listRecords(connection, GAS_READINGS_TABLE, clause, [plan.id]) };
}

export async function findPlan(connection: SqlConnection, planId: string): Promise<Plan | null> {
  const plan = await findRecord(connection, PLANS_TABLE, planId);
  return plan && attachGasReadings(connection, plan);
}

/** Stores `plan` with the gas readings that differ from those of `previousPlan`. */
export async function savePlan(connection: SqlConnection, plan: Plan, previousPlan?: Plan): Promise<void> {
  const listReadings = (item?: Plan): GasReading[] => (item?.kind === 'blowDown' ? item.gasReadings : []);
  await saveRecord(connection, PLANS_TABLE, { ...plan, updatedAt: new Date().toISOString() });
  await saveRecordChanges(connection, GAS_READINGS_TABLE, listReadings(plan), listReadings(previousPlan));
}

export function selectPlan(planId: string): RecordSource<Plan> {
  return {
    key: ['plan', planId],
    findValue: (connection) => findPlan(connection, planId),
    saveValue: savePlan,
  };
}

export interface PlanFilter {
  furnaceId?: string;
  kind?: Plan['kind'];
  limit?: number;
}

/** Returns the plans that match `filter`, the last edited first. */
export async function listPlans(
  connection: SqlConnection,
  filter: PlanFilter = {},
): Promise<RecordList<Plan>> {
  const { furnaceId = null, kind = null, limit = -1 } = filter;
  const { records, unreadableCount } = await listReadableRecords(
    connection,
    PLANS_TABLE,
    'WHERE furnace_id IS coalesce(?, furnace_id) AND kind IS coalesce(?, kind) ORDER BY updated_at DESC, id LIMIT ?',
    [furnaceId, kind, limit],
  );
  return {
    records: await Promise.all(records.map((plan) => attachGasReadings(connection, plan))),
    unreadableCount,
  };
}
