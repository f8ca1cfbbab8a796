import { createRecoveryCode, deriveBackupKeys } from '@/lib/backup/recoveryCode';
import type { SecretStore } from '@/lib/services/services';
import { findBackupMeta, replaceBackupMeta } from '@/lib/storage/tables/system/backupMeta';
import type { BackupContext } from './backupContext';

function getSecretName(deviceId: string): string {
  return `recoveryCode.${deviceId}`;
}

/**
 * Adds `recoveryCode` to the secure store and returns its `deviceId`. Each code has its own entry, so
 * the current code changes only in the transaction that writes `deviceId` to the backup metadata.
 */
export async function storeRecoveryCode(secrets: SecretStore, recoveryCode: string): Promise<string> {
  const { deviceId } = deriveBackupKeys(recoveryCode);
  await secrets.writeSecret(getSecretName(deviceId), recoveryCode);
  return deviceId;
}

export async function findRecoveryCode({ database, secrets }: BackupContext): Promise<string | null> {
  const meta = await database.read(findBackupMeta);
  return meta && secrets.readSecret(getSecretName(meta.deviceId));
}

/** Returns the current recovery code. When there is none, creates one with new backup metadata. */
export async function ensureRecoveryCode(context: BackupContext): Promise<string> {
  const storedCode = await findRecoveryCode(context);
  if (storedCode) return storedCode;
  const recoveryCode = createRecoveryCode();
  const deviceId = await storeRecoveryCode(context.secrets, recoveryCode);
  await context.database.write((connection) => replaceBackupMeta(connection, { deviceId }));
  return recoveryCode;
}
