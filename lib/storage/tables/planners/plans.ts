import { z } from 'zod';
import { BLOW_DOWN_INPUT_KEYS, BLOW_DOWN_PURPOSES } from '@/lib/engine/planners/blow-down/blowDownInputs';
import { BLOW_IN_INPUT_KEYS, BLOW_IN_PURPOSES } from '@/lib/engine/planners/blow-in/blowInInputs';
import { OVERRIDE_QUANTITIES } from '@/lib/engine/planners/common/overrides';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, createNumbersSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listReadableRecords, type RecordList, type Table } from '@/lib/storage/records';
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

const checklistItemSchema = z.object({ text: z.string(), done: z.boolean(), isCustom: z.boolean() });

const basePlanSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  name: z.string(),
  /** The wizard step that is open, from 1. */
  step: z.int().min(1).max(8).default(1),
  /** The user's progress. `resolvePlanState` also takes the validity of the steps into account. */
  state: z.enum(['draft', 'ready', 'done']).default('draft'),
  overrides: z.array(overrideSchema).default([]),
  /** The user's own items, and the standard items that have been ticked. */
  checklist: z.array(checklistItemSchema).default([]),
  /** The planned clock time of hour 0. */
  scheduledAt: timestampSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The plan as it stood at light-up. */
const baselineSchema = z.object({
  lightUpAt: timestampSchema,
  /** The furnace and its burden, with every default resolved. */
  furnaceBurden: z.object({
    furnace: FURNACES_TABLE.schema,
    burden: burdenSchema,
    materials: z.array(materialSchema),
  }),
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
  /** Indexed by hour since light-up. Null is an hour without an entry, and 0 a stop. */
  actualBlastNm3min: z.array(z.number().nullable()).default([]),
});

const gasReadingSchema = createInputsSchema(GAS_READING_KEYS).extend({
  id: z.string(),
  at: timestampSchema,
  enteredAt: timestampSchema.optional(),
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
  /** In order of entry. */
  gasReadings: z.array(gasReadingSchema).default([]),
  lostSystems: z.array(z.enum(SAFETY_SYSTEMS)).default([]),
});

export const planSchema = z.discriminatedUnion('kind', [blowInPlanSchema, blowDownPlanSchema]);

export type Plan = z.infer<typeof planSchema>;
export type BlowInPlan = z.infer<typeof blowInPlanSchema>;
export type BlowDownPlan = z.infer<typeof blowDownPlanSchema>;
export type Baseline = z.infer<typeof baselineSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type GasReading = z.infer<typeof gasReadingSchema>;

export const PLANS_TABLE: Table<Plan> = {
  name: 'plans',
  schema: planSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

export interface PlanFilter {
  furnaceId?: string;
  kind?: Plan['kind'];
  limit?: number;
}

/** Returns the plans that match `filter`, the last edited first. */
export function listPlans(connection: SqlConnection, filter: PlanFilter = {}): Promise<RecordList<Plan>> {
  const { furnaceId = null, kind = null, limit = -1 } = filter;
  return listReadableRecords(
    connection,
    PLANS_TABLE,
    'WHERE furnace_id IS coalesce(?, furnace_id) AND kind IS coalesce(?, kind) ORDER BY updated_at DESC, id LIMIT ?',
    [furnaceId, kind, limit],
  );
}
