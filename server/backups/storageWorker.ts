import type { FastifyBaseLogger } from 'fastify';
import { BYTES_PER_MB } from '@/lib/core/constants';
import type { Config } from '@/server/config';
import type { ServerDatabase } from '@/server/database/openDatabase';
import { enqueueMail } from '@/server/mail/outbox';
import { deleteExpiredBackups, NEW_BACKUP_STORAGE_FRACTION, sumStoredBytes } from './backupStore';

const CHECK_INTERVAL_MS = 3_600_000;
const REPORT_INTERVAL_MS = 24 * CHECK_INTERVAL_MS;
/** The store is nearly full at this share of the size at which it refuses new backups. */
const WARNING_FRACTION = 0.8;

/** Returns the admin's warning for a nearly full store, or null. */
export async function findStorageWarning(
  database: ServerDatabase,
  { BACKUP_STORAGE_MB }: Config,
): Promise<string | null> {
  const storedMb = (await sumStoredBytes(database)) / BYTES_PER_MB;
  const newBackupLimitMb = NEW_BACKUP_STORAGE_FRACTION * BACKUP_STORAGE_MB;
  if (storedMb < WARNING_FRACTION * newBackupLimitMb) return null;
  return `Backups take ${Math.round(storedMb)} MB. New backups are refused from ${newBackupLimitMb} MB, and existing ones stop growing at ${BACKUP_STORAGE_MB} MB. Add disk space and raise BACKUP_STORAGE_MB.`;
}

/** Deletes expired backups every hour, and mails the admin daily while the store is nearly full. Returns its stop function. */
export function startStorageWorker(
  database: ServerDatabase,
  config: Config,
  log: FastifyBaseLogger,
): () => Promise<void> {
  let reportedAtMs = -Infinity;

  async function checkStorage(): Promise<void> {
    try {
      await deleteExpiredBackups(database);
      const warning = await findStorageWarning(database, config);
      if (!warning || Date.now() - reportedAtMs < REPORT_INTERVAL_MS) return;
      await enqueueMail(database, {
        recipient: config.ADMIN_EMAIL,
        subject: 'The Ironstave backup store is nearly full',
        body: warning,
      });
      reportedAtMs = Date.now();
    } catch (error) {
      log.warn({ err: error }, 'storage check failed');
    }
  }

  let lastCheck = checkStorage();
  const intervalId = setInterval(() => (lastCheck = checkStorage()), CHECK_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    return lastCheck;
  };
}
