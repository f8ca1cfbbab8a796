import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { ApiError } from '@/lib/api/ApiClient';
import { attemptRequest } from '@/lib/features/system/requests/attemptRequest';
import { enqueueRequest, listQueuedRequests } from '@/lib/storage/tables/system/requestQueue';

const PAYLOAD = { kind: 'backup', isManual: true };

let connection;
let database;

beforeEach(async () => {
  ({ connection, database } = await createTestDatabase());
  jest.useFakeTimers({ now: 0 });
  await enqueueRequest(connection, 'request', PAYLOAD);
});

afterEach(() => jest.useRealTimers());

/** Returns the request as it is queued after the attempt. */
async function runAttempt(sendRequest) {
  await attemptRequest(database, 'request', sendRequest);
  return (await listQueuedRequests(connection)).at(0);
}

function failAttempt(status) {
  return runAttempt(() => Promise.reject(new ApiError(status)));
}

it('removes a request that succeeds', async () => {
  expect(await runAttempt(async () => null)).toBeUndefined();
});

it.each([null, 403, 404, 429, 500, 503])('schedules a retry after status %s', async (status) => {
  expect(await failAttempt(status)).toMatchObject({
    failure: status === null ? 'unreachable' : 'serverBusy',
    nextAttemptAt: expect.any(String),
  });
});

it.each([400, 401, 409, 413])('retains a request without a retry after status %i', async (status) => {
  expect(await failAttempt(status)).toMatchObject({ nextAttemptAt: null });
});

it('doubles the delay from 15 s up to 15 min', async () => {
  const delaysS = [];
  while (delaysS.length < 8) delaysS.push(Date.parse((await failAttempt(null)).nextAttemptAt) / 1000);

  expect(delaysS).toEqual([15, 30, 60, 120, 240, 480, 900, 900]);
});

it('retains a request that was queued again during the attempt', async () => {
  const request = await runAttempt(async () => {
    jest.advanceTimersByTime(1000);
    await enqueueRequest(connection, 'request', PAYLOAD);
    return null;
  });

  expect(request).toMatchObject({ attemptCount: 0 });
});

it('does not bring back a request that was discarded during the attempt', async () => {
  const request = await runAttempt(async () => {
    await connection.execAsync('DELETE FROM request_queue');
    return 'unreachable';
  });

  expect(request).toBeUndefined();
});
