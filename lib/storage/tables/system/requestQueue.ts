import { z } from 'zod';
import { desktopRequestSchema, suggestionSchema } from '@/lib/api/schemas';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { listReadableRecords, saveRecord, type Table } from '@/lib/storage/records';

const payloadSchema = z.discriminatedUnion('kind', [
  /** The snapshot is taken when the request is sent, so a delayed backup holds the newest data. */
  z.object({ kind: z.literal('backup'), isManual: z.boolean() }),
  z.object({ kind: z.literal('suggestion'), body: suggestionSchema }),
  z.object({ kind: z.literal('desktopRequest'), body: desktopRequestSchema }),
  z.object({ kind: z.literal('verification'), purchaseId: z.string() }),
]);

const queuedRequestSchema = z.object({
  id: z.string(),
  payload: payloadSchema,
  createdAt: timestampSchema,
  attemptCount: z.int(),
  /** The time of the next attempt. Null after a permanent failure, which waits for the user. */
  nextAttemptAt: timestampSchema.nullable(),
  /** The result of the last attempt, or null before the first one ends. */
  failure: z
    .enum([
      'unreachable',
      'serverBusy',
      'undecided',
      'refused',
      'conflict',
      'tooLarge',
      'serverFull',
      'missingCode',
      'localError',
    ])
    .nullable(),
});

export type RequestPayload = z.infer<typeof payloadSchema>;
export type QueuedRequest = z.infer<typeof queuedRequestSchema>;
export type RequestFailure = NonNullable<QueuedRequest['failure']>;

export const REQUEST_QUEUE_TABLE: Table<QueuedRequest> = {
  name: 'request_queue',
  schema: queuedRequestSchema,
  isDeviceOnly: true,
};

/** Stores a request that is due at once. It replaces a queued request with the same `id`. */
export function enqueueRequest(
  connection: SqlConnection,
  id: string,
  payload: RequestPayload,
): Promise<void> {
  const createdAt = new Date().toISOString();
  return saveRecord(connection, REQUEST_QUEUE_TABLE, {
    id,
    payload,
    createdAt,
    attemptCount: 0,
    nextAttemptAt: createdAt,
    failure: null,
  });
}

/** Returns the readable requests, oldest first. */
export async function listQueuedRequests(connection: SqlConnection): Promise<QueuedRequest[]> {
  return (await listReadableRecords(connection, REQUEST_QUEUE_TABLE, 'ORDER BY created_at, id')).records;
}
