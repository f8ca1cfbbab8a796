import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { listReadableRecords, type Table } from '@/lib/storage/records';

const importMappingSchema = z.object({
  /** "field keys < header signature" for columns, and "names > target id" for material names. */
  id: z.string(),
  /** The field key by column id, where null leaves the column out; or the material id by name. */
  mapping: z.record(z.string(), z.string().nullable()),
});

export type ImportMapping = z.infer<typeof importMappingSchema>;

export const IMPORT_MAPPINGS_TABLE: Table<ImportMapping> = {
  name: 'import_mappings',
  schema: importMappingSchema,
};

export async function listImportMappings(connection: SqlConnection): Promise<ImportMapping[]> {
  return (await listReadableRecords(connection, IMPORT_MAPPINGS_TABLE)).records;
}

export function getColumnMappingId(fieldKeys: readonly string[], headerSignature: string): string {
  return `${fieldKeys.join(' ')} < ${headerSignature}`;
}

/** Finds the mapping for these headers. One that was saved before a screen gained fields still applies. */
export function findColumnMapping(
  mappings: readonly ImportMapping[],
  fieldKeys: readonly string[],
  headerSignature: string,
): ImportMapping | undefined {
  const suffix = getColumnMappingId([], headerSignature);
  const keyWords = new Set(fieldKeys.join(' ').split(' '));
  const hasOnlyOwnFields = ({ id }: ImportMapping): boolean =>
    id.endsWith(suffix) &&
    id
      .slice(0, -suffix.length)
      .split(' ')
      .every((word) => keyWords.has(word));
  return (
    mappings.find(({ id }) => id === getColumnMappingId(fieldKeys, headerSignature)) ??
    mappings.find(hasOnlyOwnFields)
  );
}

export function getDestinationsId(targetId: string): string {
  return `names > ${targetId}`;
}
