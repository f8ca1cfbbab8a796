import { FakeApiServer } from '@/__tests__/support/FakeApiServer';
import { ApiClient } from '@/lib/api/ApiClient';

const CREDENTIALS = { deviceId: 'device', accessToken: 'token' };

function createClient(serverOptions) {
  return new ApiClient('https://api.example.test', Object.assign(new FakeApiServer(), serverOptions).fetch);
}

afterEach(() => jest.useRealTimers());

it.each([
  [999_999, 10_000],
  [1_000_000, 20_000],
  [2_500_000, 30_000],
])('ends an upload of %i bytes after %i ms', async (sizeBytes, expectedTimeoutMs) => {
  jest.useFakeTimers({ now: 0 });
  const upload = createClient({ delayMs: 600_000 }).uploadBackup(
    CREDENTIALS,
    { revisionId: 'a' },
    new Uint8Array(sizeBytes),
  );
  const failureTime = upload.catch(() => Date.now());

  await jest.runAllTimersAsync();

  expect(await failureTime).toBe(expectedTimeoutMs);
});

it('rejects a backup over 25 MB without a request', async () => {
  const upload = createClient({ isOnline: false }).uploadBackup(
    CREDENTIALS,
    { revisionId: 'a' },
    new Uint8Array(25_000_001),
  );

  await expect(upload).rejects.toMatchObject({ status: 413 });
});

it('treats a 200 response with another content as no response', async () => {
  const client = createClient({ errorStatusByPath: { '/suggestions': 200 } });

  await expect(client.sendSuggestion({ screen: '/', text: 'Add stoves' })).rejects.toMatchObject({
    status: null,
  });
});

it('rejects a download that is shorter than its revision as a network failure', async () => {
  const fetchTruncated = async () => ({ ok: true, status: 200, arrayBuffer: async () => new ArrayBuffer(5) });
  const client = new ApiClient('https://api.example.test', fetchTruncated);

  const download = client.downloadBackup(CREDENTIALS, { revisionId: 'a', sizeBytes: 10 });

  await expect(download).rejects.toMatchObject({ status: null });
});
