import { z } from 'zod';
import { buildRecord } from '@/lib/core/records';

/** An ISO 8601 time in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

/**
 * A stored input. A missing key reads as null, so a new input needs no migration. Ranges are checked
 * on entry and not here, so a narrower range in a later release leaves old records readable.
 */
export const inputValueSchema = z.number().nullable().default(null);

/** Returns an object schema with a stored input per key. `schema.parse({})` gives empty inputs. */
export function createInputsSchema<const Key extends string>(
  keys: readonly Key[],
): z.ZodObject<Record<Key, typeof inputValueSchema>> {
  return z.object(buildRecord(keys, () => inputValueSchema));
}

/** Returns an object schema with a required number per key, for resolved inputs and results. */
export function createNumbersSchema<const Key extends string>(
  keys: readonly Key[],
): z.ZodObject<Record<Key, z.ZodNumber>> {
  return z.object(buildRecord(keys, () => z.number()));
}
