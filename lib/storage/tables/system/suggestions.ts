import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import {
  deleteRecord,
  listReadableRecords,
  saveRecord,
  type RecordList,
  type Table,
} from '@/lib/storage/records';
import { enqueueRequest, REQUEST_QUEUE_TABLE, type QueuedRequest } from './requestQueue';

const RECENT_SUGGESTION_COUNT = 20;

const storedSuggestionSchema = z.object({
  id: z.string(),
  screen: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
  /** The time of delivery, or null while the suggestion is queued. */
  sentAt: timestampSchema.nullable(),
});

export type Suggestion = z.infer<typeof storedSuggestionSchema>;

export const SUGGESTIONS_TABLE: Table<Suggestion> = { name: 'suggestions', schema: storedSuggestionSchema };

/** Stores `suggestion` and queues it under its own id. */
export async function enqueueSuggestion(connection: SqlConnection, suggestion: Suggestion): Promise<void> {
  await saveRecord(connection, SUGGESTIONS_TABLE, suggestion);
  await enqueueRequest(connection, suggestion.id, { kind: 'suggestion', body: suggestion });
}

/** Queues every unsent suggestion. A backup holds the suggestions but not the queue. */
export async function enqueueUnsentSuggestions(connection: SqlConnection): Promise<void> {
  const { records } = await listReadableRecords(connection, SUGGESTIONS_TABLE);
  for (const suggestion of records) if (!suggestion.sentAt) await enqueueSuggestion(connection, suggestion);
}

export function listRecentSuggestions(connection: SqlConnection): Promise<RecordList<Suggestion>> {
  return listReadableRecords(connection, SUGGESTIONS_TABLE, 'ORDER BY created_at DESC LIMIT ?', [
    RECENT_SUGGESTION_COUNT,
  ]);
}

export async function discardRequest(
  connection: SqlConnection,
  { id, payload }: QueuedRequest,
): Promise<void> {
  await deleteRecord(connection, REQUEST_QUEUE_TABLE, id);
  if (payload.kind === 'suggestion') await deleteRecord(connection, SUGGESTIONS_TABLE, id);
}
