import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import {
  createCredentials,
  downloadTexts,
  startTestServer,
  uploadText,
} from '@/__tests__/support/testServer';
import { runSql } from '@/dev/server/temporaryDatabase';

const credentials = createCredentials();
const HEADERS = {
  authorization: `Bearer ${credentials.accessToken}`,
  'content-type': 'application/octet-stream',
};

let server;
let api;
let backupUrl;

beforeEach(async () => {
  server = await startTestServer();
  api = server.api;
  backupUrl = `${server.url}/backup/${credentials.deviceId}`;
});

it('returns the newest revision by default', async () => {
  await uploadText(api, credentials, 'second', await uploadText(api, credentials, 'first'));

  const response = await fetch(backupUrl, { headers: HEADERS });

  expect(await response.text()).toBe('second');
});

it('retains the last five revisions', async () => {
  let revisionId;
  for (const text of '1234567') revisionId = await uploadText(api, credentials, text, revisionId);

  expect(await downloadTexts(api, credentials)).toEqual(['7', '6', '5', '4', '3']);
});

it.each([
  ['no base revision', undefined],
  ['another base revision', crypto.randomUUID()],
])('declines to replace a backup with %s', async (_description, baseRevisionId) => {
  await uploadText(api, credentials, 'first');

  await expect(uploadText(api, credentials, 'second', baseRevisionId)).rejects.toMatchObject({ status: 409 });
  expect(await downloadTexts(api, credentials)).toEqual(['first']);
});

it('accepts one of several concurrent uploads on the same base revision', async () => {
  const baseRevisionId = await uploadText(api, credentials, 'base');

  const results = await Promise.allSettled(
    [...'abcdefgh'].map((text) => uploadText(api, credentials, text, baseRevisionId)),
  );

  expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, ...Array(7).fill(409)]);
});

it('stores a repeated upload once', async () => {
  const revisionId = await uploadText(api, credentials, 'first');

  expect(await api.uploadBackup(credentials, { revisionId }, Buffer.from('again'))).toEqual({
    isDuplicate: true,
  });
  expect(await downloadTexts(api, credentials)).toEqual(['first']);
});

it('deletes every revision of one backup', async () => {
  await uploadText(api, credentials, 'second', await uploadText(api, credentials, 'first'));
  const otherRevisionId = await uploadText(api, createCredentials(), 'other');

  await api.deleteBackup(credentials);

  expect(await runSql(server.databaseUrl, 'SELECT revision_id FROM backup_revisions')).toEqual([
    { revision_id: otherRevisionId },
  ]);
});

it('does not return a revision of another backup', async () => {
  const revisionId = await uploadText(api, credentials, 'secret');

  await expect(api.downloadBackup(createCredentials(), { revisionId, sizeBytes: 6 })).rejects.toMatchObject({
    status: 404,
  });
});

describe('with a wrong token', () => {
  const wrongCredentials = { ...createCredentials(), deviceId: credentials.deviceId };

  it.each([
    ['listing', () => api.listRevisions(wrongCredentials)],
    ['download', (revisionId) => api.downloadBackup(wrongCredentials, { revisionId, sizeBytes: 6 })],
    ['upload', (revisionId) => uploadText(api, wrongCredentials, 'overwritten', revisionId)],
    ['deletion', () => api.deleteBackup(wrongCredentials)],
  ])('rejects the %s', async (_description, sendRequest) => {
    const revisionId = await uploadText(api, credentials, 'secret');

    await expect(sendRequest(revisionId)).rejects.toMatchObject({ status: 401 });
    expect(await downloadTexts(api, credentials)).toEqual(['secret']);
  });

  it('rejects the first upload for a device id', async () => {
    await expect(uploadText(api, wrongCredentials, 'first')).rejects.toMatchObject({ status: 401 });
  });
});

it('rejects a request without a token', async () => {
  expect((await fetch(backupUrl)).status).toBe(401);
});

it('rejects an empty snapshot', async () => {
  await expect(uploadText(api, credentials, '')).rejects.toMatchObject({ status: 400 });
});

it('accepts exactly 25 MB', async () => {
  await uploadText(api, credentials, 'x'.repeat(25_000_000));

  expect(await api.listRevisions(credentials)).toMatchObject([{ sizeBytes: 25_000_000 }]);
});

it('returns 413 to a larger upload before its body is sent', async () => {
  const request = createRequest(`${backupUrl}?revisionId=${crypto.randomUUID()}`, {
    method: 'PUT',
    headers: { ...HEADERS, 'content-length': 25_000_001 },
  });

  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(413);
});

it('logs no token, device id, snapshot or client address', async () => {
  await uploadText(api, credentials, 'secret snapshot');
  await fetch(`${backupUrl}/unknown`, { headers: HEADERS });
  await runSql(server.databaseUrl, 'DROP TABLE backup_revisions');
  await Promise.allSettled([api.listRevisions(credentials), uploadText(api, credentials, 'secret snapshot')]);

  const requestLog = server.logLines.filter((line) => !line.includes('Server listening')).join('');

  expect(requestLog).toContain('request failed');
  expect(requestLog).not.toMatch(
    new RegExp(`${credentials.deviceId}|${credentials.accessToken}|secret|127.0.0.1`),
  );
});

describe('with a storage limit of 1 MB', () => {
  const archive = 'x'.repeat(400_000);
  let revisionId;

  beforeEach(async () => {
    ({ api } = await startTestServer({
      variables: { BACKUP_STORAGE_MB: '1', BACKUP_DAILY_MB_PER_ADDRESS: '100' },
    }));
    revisionId = await uploadText(api, credentials, archive);
  });

  it('rejects a new backup past half the limit', async () => {
    await expect(uploadText(api, createCredentials(), archive)).rejects.toMatchObject({ status: 507 });
  });

  it('replaces an existing backup past half the limit', async () => {
    const newRevisionId = await uploadText(api, credentials, archive, revisionId);

    expect((await api.listRevisions(credentials))[0].revisionId).toBe(newRevisionId);
  });

  it('retains an existing backup when its replacement exceeds the limit', async () => {
    await expect(uploadText(api, credentials, archive.repeat(3), revisionId)).rejects.toMatchObject({
      status: 507,
    });
    expect(await api.listRevisions(credentials)).toMatchObject([{ revisionId }]);
  });

  it('accepts a new backup after a deletion frees the space', async () => {
    await api.deleteBackup(credentials);

    await expect(uploadText(api, createCredentials(), archive)).resolves.toEqual(expect.any(String));
  });
});
