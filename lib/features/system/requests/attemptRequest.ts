import { ApiError } from '@/lib/api/ApiClient';
import type { Database } from '@/lib/storage/database';
import { deleteRecord, findRecord, saveRecord } from '@/lib/storage/records';
import {
  REQUEST_QUEUE_TABLE,
  type QueuedRequest,
  type RequestFailure,
} from '@/lib/storage/tables/system/requestQueue';

/** Resolves to null when the request is complete. It must be idempotent. */
export type SendRequest = (request: QueuedRequest) => Promise<RequestFailure | null>;

const INITIAL_BACKOFF_MS = 15_000;
export const MAX_BACKOFF_MS = 900_000;

const RETRYABLE_FAILURES: readonly RequestFailure[] = [
  'unreachable',
  'serverBusy',
  'undecided',
  'serverFull',
  'localError',
];
/** Any other status can come from a proxy or an outage, so it is retried. */
const FAILURE_BY_STATUS = new Map<number | null, RequestFailure>([
  [400, 'refused'],
  [401, 'refused'],
  [409, 'conflict'],
  [413, 'tooLarge'],
  [507, 'serverFull'],
]);

function classifyError(error: unknown): RequestFailure {
  if (!(error instanceof ApiError)) return 'localError';
  return FAILURE_BY_STATUS.get(error.status) ?? (error.status === null ? 'unreachable' : 'serverBusy');
}

function applyFailure(request: QueuedRequest, failure: RequestFailure): QueuedRequest {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** request.attemptCount, MAX_BACKOFF_MS);
  return {
    ...request,
    failure,
    attemptCount: request.attemptCount + 1,
    nextAttemptAt: RETRYABLE_FAILURES.includes(failure)
      ? new Date(Date.now() + backoffMs).toISOString()
      : null,
  };
}

/** Sends the queued request `requestId` once. It is removed on success, and keeps its failure otherwise. */
export async function attemptRequest(
  database: Database,
  requestId: string,
  sendRequest: SendRequest,
): Promise<void> {
  const request = await database.read((connection) => findRecord(connection, REQUEST_QUEUE_TABLE, requestId));
  if (!request) return;
  const failure = await sendRequest(request).catch(classifyError);
  await database.write(async (connection) => {
    const currentRequest = await findRecord(connection, REQUEST_QUEUE_TABLE, requestId);
    const isReplacedOrDiscarded = currentRequest?.createdAt !== request.createdAt;
    if (isReplacedOrDiscarded) return;
    if (failure) await saveRecord(connection, REQUEST_QUEUE_TABLE, applyFailure(request, failure));
    else await deleteRecord(connection, REQUEST_QUEUE_TABLE, requestId);
  });
}
