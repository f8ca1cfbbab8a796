import { z } from 'zod';
import { MS_PER_MINUTE } from '@/lib/core/constants';
import type { RecordData } from '@/lib/storage/recordCells';
import type { Table } from '@/lib/storage/records';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface GeneratorOptions {
  /** Returns a number from 0 to 1. */
  getRandom: () => number;
  /** Generated times fall in the hour after it. */
  atMs: number;
  /** The keys of each object that is keyed by data, such as the tuyere numbers of a round. */
  recordKeys: readonly string[];
  /** The share of nullable fields that get a value. */
  fillShare: number;
  /** Selects the kind of a record whose schema is a discriminated union. A record never changes its kind. */
  variantIndex?: number;
}

const WORDS = ['', '', '', 'Lance checked', 'Runner "B" relined', 'Al₂O₃ high', '風口'];
const jsonSchemasByTable = new Map<Table, JsonSchema>();

/** Returns a seeded function like `Math.random`: the Park–Miller generator. */
export function createRandomSource(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1 + (Math.abs(seed) % (modulus - 1));
  return () => (state = (state * 48_271) % modulus) / modulus;
}

export function pickItem<Item>(items: readonly Item[], getRandom: () => number): Item {
  return items[Math.floor(getRandom() * items.length)];
}

function generateString(name: string, { format }: JsonSchema, { getRandom, atMs }: GeneratorOptions): string {
  const time = new Date(atMs + Math.floor(60 * getRandom()) * MS_PER_MINUTE).toISOString();
  if (format === 'date-time') return time;
  if (format === 'date' || name === 'day') return time.slice(0, 'yyyy-MM-dd'.length);
  return name === 'month' ? time.slice(0, 'yyyy-MM'.length) : pickItem(WORDS, getRandom);
}

function generateValue(name: string, schema: JsonSchema, options: GeneratorOptions): unknown {
  const { getRandom, recordKeys, fillShare } = options;
  const generateMember = (key: string, member: unknown): unknown =>
    generateValue(key, member as JsonSchema, options);
  const variants =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (variants) {
    const filledVariants = variants.filter(({ type }) => type !== 'null');
    if (filledVariants.length < variants.length && getRandom() > fillShare) return null;
    return generateMember(name, pickItem(filledVariants, getRandom));
  }
  if ('const' in schema) return schema.const;
  if (schema.enum) return pickItem(schema.enum, getRandom);
  const min = Math.max(schema.minimum ?? 1, 1);
  switch (schema.type) {
    case 'boolean':
      return getRandom() < 0.5;
    case 'integer':
      return Math.min(schema.maximum ?? Infinity, min + Math.floor(4 * getRandom()));
    case 'number':
      return Math.min(schema.maximum ?? Infinity, min + Math.round(200 * getRandom()) / 10);
    case 'string':
      return generateString(name, schema, options);
    case 'array':
      return (schema.prefixItems ?? Array(Math.max(schema.minItems ?? 0, 2)).fill(schema.items)).map((item) =>
        generateMember(name, item),
      );
    case 'object': {
      const keys = (schema.propertyNames as JsonSchema | undefined)?.enum?.map(String) ?? recordKeys;
      const members = schema.properties
        ? Object.entries(schema.properties)
        : keys.map((key) => [key, schema.additionalProperties] as const);
      return Object.fromEntries(members.map(([key, member]) => [key, generateMember(key, member)]));
    }
    default:
      return null;
  }
}

/** Returns the fields of a record that matches the schema of `table`, without its id and furnace id. */
export function generateData(table: Table, options: GeneratorOptions): RecordData {
  const schema = jsonSchemasByTable.get(table) ?? z.toJSONSchema(table.schema, { unrepresentable: 'any' });
  jsonSchemasByTable.set(table, schema);
  const variant = schema.oneOf?.[(options.variantIndex ?? 0) % schema.oneOf.length] ?? schema;
  const { id: _id, furnaceId: _furnaceId, ...data } = generateValue('', variant, options) as RecordData;
  return data;
}
