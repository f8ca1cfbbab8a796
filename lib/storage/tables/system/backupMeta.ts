import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, saveRecord, type Table } from '@/lib/storage/records';

const BACKUP_META_ID = 'backup';

const backupMetaSchema = z.object({
  id: z.literal(BACKUP_META_ID).default(BACKUP_META_ID),
  deviceId: z.string(),
  lastBackupAt: timestampSchema.nullable().default(null),
  sizeBytes: z.int().default(0),
  /** The online revision that the next upload replaces. */
  revisionId: z.string().nullable().default(null),
  /** The id of an upload that got no response. The retry reuses it. */
  pendingRevisionId: z.string().nullable().default(null),
  /** The database's change count at which it equaled `revisionId`, when that is known. */
  changeCount: z.int().nullable().default(null),
  /** The last time that the server confirmed the online copy. */
  checkedAt: timestampSchema.nullable().default(null),
  /** The online copy was deleted from another phone, or has expired. */
  isOnlineCopyMissing: z.boolean().default(false),
  isAutomatic: z.boolean().default(true),
  /** Whether the user has confirmed that the recovery code is kept outside this phone. */
  isCodeSaved: z.boolean().default(false),
});

export type BackupMeta = z.infer<typeof backupMetaSchema>;

export const BACKUP_META_TABLE: Table<BackupMeta> = {
  name: 'backup_meta',
  schema: backupMetaSchema,
  isDeviceOnly: true,
};

/** Returns null until a recovery code exists. */
export function findBackupMeta(connection: SqlConnection): Promise<BackupMeta | null> {
  return findRecord(connection, BACKUP_META_TABLE, BACKUP_META_ID);
}

/** Stores `fields`, and resets every other field to its default. */
export function replaceBackupMeta(
  connection: SqlConnection,
  fields: z.input<typeof backupMetaSchema>,
): Promise<void> {
  return saveRecord(connection, BACKUP_META_TABLE, backupMetaSchema.parse(fields));
}

export async function updateBackupMeta(connection: SqlConnection, patch: Partial<BackupMeta>): Promise<void> {
  const meta = await findBackupMeta(connection);
  if (!meta) throw new Error('updateBackupMeta requires an existing backup_meta record.');
  await replaceBackupMeta(connection, { ...meta, ...patch });
}
