import { and, desc, eq } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RETAINED_REVISION_COUNT, type Revision, type UploadQuery } from '@/lib/api/schemas';
import type { ServerDatabase } from '@/server/database/openDatabase';
import { backupRevisions, backups } from '@/server/database/tables';

/** New backups stop at this share of the storage limit. The rest lets the existing ones grow. */
const NEW_BACKUP_STORAGE_FRACTION = 0.5;
/** A smaller revision counts as this size, so the storage limit also bounds the rows that an upload sums. */
const MIN_COUNTED_BYTES = 100_000;

/**
 * A compare-and-swap on the newest revision, with the insert and the pruning, in one atomic statement.
 * $1 is the device id, $2 the revision id, $3 the base revision id or null, $4 the snapshot,
 * and $5 the storage limit in MB.
 */
const SAVE_REVISION_SQL = `
  WITH usage AS (
    SELECT sum(greatest(size_bytes, ${MIN_COUNTED_BYTES})) / 1e6 AS total_mb
    FROM (SELECT size_bytes FROM backup_revisions UNION ALL SELECT length($4::bytea)) AS sizes
  ), created AS (
    INSERT INTO backups (device_id, revision_id, revision_number)
    SELECT $1::uuid, $2::uuid, 1 FROM usage
    WHERE $3::uuid IS NULL AND total_mb <= $5::numeric * ${NEW_BACKUP_STORAGE_FRACTION}
    ON CONFLICT DO NOTHING
    RETURNING revision_number
  ), advanced AS (
    UPDATE backups SET revision_id = $2, revision_number = revision_number + 1 FROM usage
    WHERE device_id = $1 AND revision_id = $3 AND revision_id <> $2 AND total_mb <= $5
    RETURNING revision_number
  ), pruned AS (
    DELETE FROM backup_revisions
    WHERE device_id = $1 AND revision_number <= (SELECT revision_number - ${RETAINED_REVISION_COUNT} FROM advanced)
  )
  INSERT INTO backup_revisions (device_id, revision_number, revision_id, size_bytes, snapshot)
  SELECT $1, revision_number, $2, length($4::bytea), $4 FROM (TABLE created UNION ALL TABLE advanced) AS newest`;

export interface Upload extends UploadQuery {
  deviceId: string;
  snapshot: Buffer;
}

type UploadOutcome = 'saved' | 'duplicate' | 'conflict' | 'storageFull';

/** Stores `upload` if its `baseRevisionId` is the newest revision and it fits. Resolves after the commit. */
export async function saveRevision(
  pool: Pool,
  upload: Upload,
  storageLimitMb: number,
): Promise<UploadOutcome> {
  const { deviceId, revisionId, baseRevisionId = null, snapshot } = upload;
  const saved = await pool.query(SAVE_REVISION_SQL, [
    deviceId,
    revisionId,
    baseRevisionId,
    snapshot,
    storageLimitMb,
  ]);
  if (saved.rowCount === 1) return 'saved';
  const { rows } = await pool.query<{ id: string }>(
    'SELECT revision_id AS id FROM backups WHERE device_id = $1',
    [deviceId],
  );
  const newestRevisionId = rows.at(0)?.id ?? null;
  // PostgreSQL returns a UUID in lower case.
  if (newestRevisionId === revisionId.toLowerCase()) return 'duplicate';
  return newestRevisionId === (baseRevisionId?.toLowerCase() ?? null) ? 'storageFull' : 'conflict';
}

export async function listRevisions(database: ServerDatabase, deviceId: string): Promise<Revision[]> {
  const { revisionId, createdAt, sizeBytes } = backupRevisions;
  const rows = await database
    .select({ revisionId, createdAt, sizeBytes })
    .from(backupRevisions)
    .where(eq(backupRevisions.deviceId, deviceId))
    .orderBy(desc(backupRevisions.revisionNumber));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Returns the snapshot of `revisionId`, or of the newest revision when it is absent. */
export async function findSnapshot(
  database: ServerDatabase,
  deviceId: string,
  revisionId?: string,
): Promise<Buffer | undefined> {
  const rows = await database
    .select({ snapshot: backupRevisions.snapshot })
    .from(backupRevisions)
    .where(
      and(
        eq(backupRevisions.deviceId, deviceId),
        revisionId ? eq(backupRevisions.revisionId, revisionId) : undefined,
      ),
    )
    .orderBy(desc(backupRevisions.revisionNumber))
    .limit(1);
  return rows.at(0)?.snapshot;
}

export async function deleteBackup(database: ServerDatabase, deviceId: string): Promise<void> {
  await database.delete(backups).where(eq(backups.deviceId, deviceId));
}
