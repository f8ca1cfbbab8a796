import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { listReadableRecords, type Table } from '@/lib/storage/records';

const importMappingSchema = z.object({
  /** Identifies the fields of the screen and the headers of the file. */
  id: z.string(),
  /** The field key by column id. Null leaves the column out. */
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
