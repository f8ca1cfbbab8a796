import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import {
  BACKUP_EXPIRY_MONTHS,
  RETAINED_REVISION_COUNT,
  type Revision,
  type UploadQuery,
} from '@/lib/api/schemas';
import type { ServerDatabase } from '@/server/database/openDatabase';
import { backupRevisions, backups } from '@/server/database/tables';

/** New backups stop at this share of the storage limit. The rest lets the existing ones grow. */
export const NEW_BACKUP_STORAGE_FRACTION = 0.5;
/** A smaller revision counts as this size, so the storage limit also bounds the rows that an upload sums. */
export const MIN_COUNTED_BYTES = 100_000;
const COUNTED_BYTES_SQL = `greatest(size_bytes, ${MIN_COUNTED_BYTES})`;
/** A full store still takes a revision of up to this multiple of the size that it prunes. */
const REPLACEMENT_RATIO = 1.25;

/**
 * A compare-and-swap on the newest revision, with the insert and the pruning, in one atomic statement.
 * $1 is the device id, $2 the revision id, $3 the base revision id or null, $4 the snapshot, $5 the
 * storage limit in bytes, $6 the bytes that the upload may add, and $7 the revisions to retain.
 */
const SAVE_REVISION_SQL = `
  WITH sizes AS (
    SELECT greatest(length($4::bytea), ${MIN_COUNTED_BYTES}) AS added,
      (SELECT coalesce(sum(${COUNTED_BYTES_SQL}), 0) FROM backup_revisions) AS stored,
      (SELECT coalesce(sum(${COUNTED_BYTES_SQL}), 0) FROM backup_revisions AS revision JOIN backups USING (device_id)
       WHERE device_id = $1 AND revision.revision_number <= backups.revision_number + 1 - $7) AS removed
  ), created AS (
    INSERT INTO backups (device_id, revision_id, revision_number)
    SELECT $1::uuid, $2::uuid, 1 FROM sizes
    WHERE $3::uuid IS NULL AND added <= $6::bigint AND stored + added <= $5::bigint * ${NEW_BACKUP_STORAGE_FRACTION}
    ON CONFLICT DO NOTHING
    RETURNING revision_number
  ), advanced AS (
    UPDATE backups SET revision_id = $2, revision_number = revision_number + 1, last_seen_at = now() FROM sizes
    WHERE device_id = $1 AND revision_id = $3 AND revision_id <> $2 AND added - removed <= $6
      AND (stored + added - removed <= $5 OR added <= removed * ${REPLACEMENT_RATIO})
    RETURNING revision_number
  ), pruned AS (
    DELETE FROM backup_revisions
    WHERE device_id = $1 AND revision_number <= (SELECT revision_number - $7 FROM advanced)
  )
  INSERT INTO backup_revisions (device_id, revision_number, revision_id, size_bytes, snapshot)
  SELECT $1, revision_number, $2, length($4::bytea), $4 FROM (TABLE created UNION ALL TABLE advanced) AS newest
  RETURNING (SELECT added - removed FROM sizes)::integer AS "addedBytes"`;

export interface Upload extends UploadQuery {
  deviceId: string;
  snapshot: Buffer;
}

interface UploadLimits {
  storageBytes: number;
  /** What the client's address may still add today. */
  allowanceBytes: number;
}

type UploadOutcome =
  { status: 'saved'; addedBytes: number } | { status: 'duplicate' | 'conflict' | 'overLimit' };

/**
 * Stores `upload` if its `baseRevisionId` is the newest revision and its net size fits `limits`. Where it
 * does not fit, the backup's own oldest revisions make room. Resolves after the commit.
 */
export async function saveRevision(pool: Pool, upload: Upload, limits: UploadLimits): Promise<UploadOutcome> {
  const { deviceId, revisionId, baseRevisionId = null, snapshot } = upload;
  const parameters = [
    deviceId,
    revisionId,
    baseRevisionId,
    snapshot,
    limits.storageBytes,
    limits.allowanceBytes,
  ];
  for (let retainedCount = RETAINED_REVISION_COUNT; retainedCount > 0; retainedCount -= 1) {
    const saved = await pool.query<{ addedBytes: number }>(SAVE_REVISION_SQL, [...parameters, retainedCount]);
    if (saved.rowCount === 1) return { status: 'saved', ...saved.rows[0] };

    const { rows } = await pool.query<{ id: string }>(
      'UPDATE backups SET last_seen_at = now() WHERE device_id = $1 RETURNING revision_id AS id',
      [deviceId],
    );
    const newestRevisionId = rows.at(0)?.id ?? null;
    // PostgreSQL returns a UUID in lower case.
    if (newestRevisionId === revisionId.toLowerCase()) return { status: 'duplicate' };
    if (newestRevisionId !== (baseRevisionId?.toLowerCase() ?? null)) return { status: 'conflict' };
    if (newestRevisionId === null) break;
  }
  return { status: 'overLimit' };
}

export async function markBackupSeen(database: ServerDatabase, deviceId: string): Promise<void> {
  await database
    .update(backups)
    .set({ lastSeenAt: sql`now()` })
    .where(eq(backups.deviceId, deviceId));
}

export async function deleteExpiredBackups(database: ServerDatabase): Promise<void> {
  await database
    .delete(backups)
    .where(lt(backups.lastSeenAt, sql`now() - make_interval(months => ${BACKUP_EXPIRY_MONTHS})`));
}

/** Returns the bytes that count against the storage limit. */
export async function sumStoredBytes(database: ServerDatabase): Promise<number> {
  const { rows } = await database.$client.query<{ total: string | null }>(
    `SELECT sum(${COUNTED_BYTES_SQL}) AS total FROM backup_revisions`,
  );
  return Number(rows[0].total);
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

export async function findSnapshot(
  database: ServerDatabase,
  deviceId: string,
  revisionId: string,
): Promise<Buffer | undefined> {
  const rows = await database
    .select({ snapshot: backupRevisions.snapshot })
    .from(backupRevisions)
    .where(and(eq(backupRevisions.deviceId, deviceId), eq(backupRevisions.revisionId, revisionId)))
    .orderBy(desc(backupRevisions.revisionNumber))
    .limit(1);
  return rows.at(0)?.snapshot;
}

export async function deleteBackup(database: ServerDatabase, deviceId: string): Promise<void> {
  await database.delete(backups).where(eq(backups.deviceId, deviceId));
}
