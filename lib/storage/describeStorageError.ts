const FULL_DISK_PATTERN = /disk is full|SQLITE_FULL|no space left|ENOSPC/i;
const MAX_CAUSE_LENGTH = 140;

/** Returns what the user can do about `error`, or else its cause. */
export function describeStorageError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  if (FULL_DISK_PATTERN.test(message)) return 'Free some storage on this phone, then try again.';
  const cause = message.replace(/\s+/g, ' ').slice(0, MAX_CAUSE_LENGTH);
  return `Try again. If it keeps failing, share the error log from More, About. Cause: ${cause}`;
}
