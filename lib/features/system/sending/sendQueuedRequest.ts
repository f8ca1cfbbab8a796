import type { BackupContext } from '@/lib/features/system/backup/backupContext';
import { uploadBackup } from '@/lib/features/system/backup/createBackup';
import { verifyPurchase } from '@/lib/features/system/premium/verifyPurchase';
import type { SqlConnection } from '@/lib/storage/database';
import { findRecord, saveRecord } from '@/lib/storage/records';
import type { QueuedRequest, RequestFailure } from '@/lib/storage/tables/system/requestQueue';
import { SUGGESTIONS_TABLE } from '@/lib/storage/tables/system/suggestions';

async function markSuggestionSent(connection: SqlConnection, suggestionId: string): Promise<void> {
  const suggestion = await findRecord(connection, SUGGESTIONS_TABLE, suggestionId);
  if (suggestion)
    await saveRecord(connection, SUGGESTIONS_TABLE, { ...suggestion, sentAt: new Date().toISOString() });
}

/** Sends a request of any kind and stores its result. It is the `sendRequest` of `attemptRequest`. */
export async function sendQueuedRequest(
  context: BackupContext,
  { id, payload }: QueuedRequest,
): Promise<RequestFailure | null> {
  const { api, database } = context;
  switch (payload.kind) {
    case 'backup':
      return uploadBackup(context, payload);
    case 'verification':
      return verifyPurchase(database, api, payload.purchaseId);
    case 'desktopRequest':
      await api.sendDesktopRequest({ ...payload.body, id });
      return null;
    case 'suggestion':
      await api.sendSuggestion({ ...payload.body, id });
      await database.write((connection) => markSuggestionSent(connection, id));
      return null;
  }
}
