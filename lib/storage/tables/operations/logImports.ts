import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listReadableRecords, type RecordList, type Table } from '@/lib/storage/records';

/** The empty fields that an import filled in each of some records. */
const filledFieldsSchema = z.object({ keys: z.array(z.string()), ids: z.array(z.string()) });
export type FilledFields = z.infer<typeof filledFieldsSchema>;

/** One imported file. The records that it added carry its id as `importId`. */
const logImportSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  createdAt: timestampSchema,
  fileName: z.string(),
  firstDay: z.iso.date(),
  lastDay: z.iso.date(),
  counts: z.object({ casts: z.int(), samples: z.int(), weights: z.int(), days: z.int() }),
  filledCasts: z.array(filledFieldsSchema).default([]),
  /** The filled fields of days, including days that the import created, which later entries share. */
  filledDays: z.array(filledFieldsSchema).default([]),
});
export type LogImport = z.infer<typeof logImportSchema>;

export const LOG_IMPORTS_TABLE: Table<LogImport> = {
  name: 'log_imports',
  schema: logImportSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

/** Returns the imports of `furnaceId`, latest first. */
export function listLogImports(connection: SqlConnection, furnaceId: string): Promise<RecordList<LogImport>> {
  return listReadableRecords(
    connection,
    LOG_IMPORTS_TABLE,
    'WHERE furnace_id = ? ORDER BY created_at DESC, id',
    [furnaceId],
  );
}
