export type BackupErrorCode =
  'notFound' | 'notBackup' | 'tooLarge' | 'decryptionFailed' | 'newerFormat' | 'invalidContent';

/** A backup that cannot be restored. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The backup cannot be restored: ${code}.`, options);
  }
}
