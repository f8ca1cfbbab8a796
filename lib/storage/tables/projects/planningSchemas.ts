import { z } from 'zod';
import { CURRENCIES } from '@/lib/display/currencies';
import { createInputsSchema, inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';

const PRICE_KEYS = ['priceYear', 'escalationPct', 'locationFactor', 'costLowPct', 'costHighPct'] as const;
export type PriceKey = (typeof PRICE_KEYS)[number];

const phaseSchema = z.enum(['preparation', 'construction', 'commissioning', 'outage']);
export type TaskPhase = z.infer<typeof phaseSchema>;

/** The user's changes to a template task, or with `isCustom` a task of their own. Null keeps the template's value. */
export const taskEditSchema = z.object({
  id: z.string(),
  isCustom: z.boolean().default(false),
  isDeleted: z.boolean().default(false),
  task: z.string().nullable().default(null),
  phase: phaseSchema.nullable().default(null),
  /** The earliest start. */
  start: z.iso.date().nullable().default(null),
  predecessorIds: z.array(z.string()).nullable().default(null),
  durationDays: inputValueSchema,
  cost: inputValueSchema,
  progressPct: inputValueSchema,
});

export type TaskEdit = z.infer<typeof taskEditSchema>;

/** The fields that a project and a repair plan share. Entered costs are in the money unit of `currency`. */
export const planningRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  capacityMtpa: inputValueSchema,
  startDate: z.iso.date(),
  currency: z.enum(CURRENCIES).default('USD'),
  /** Units of `currency` per US dollar. */
  exchangeRate: z.number().positive().default(1),
  prices: createInputsSchema(PRICE_KEYS).prefault({}),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type PlanningRecord = z.infer<typeof planningRecordSchema>;
