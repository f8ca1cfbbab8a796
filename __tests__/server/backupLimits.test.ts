import { connect } from 'node:net';
import {
  createCredentials,
  DESKTOP_REQUEST,
  registerCleanup,
  startTestServer,
  uploadText,
  waitUntil,
} from '@/__tests__/support/testServer';
import { runSql } from '@/dev/server/temporaryDatabase';
import { MAX_BACKUP_BYTES } from '@/lib/api/schemas';
import { AddressLimits, getAddressKey } from '@/server/backups/AddressLimits';
import { deleteExpiredBackups } from '@/server/backups/backupStore';
import { findStorageWarning } from '@/server/backups/storageWorker';
import { openDatabase } from '@/server/database/openDatabase';

const createText = (sizeKb) => 'x'.repeat(1000 * sizeKb);

it('replaces a backup by one of about its size in a full store', async () => {
  const { api } = await startTestServer({
    variables: { BACKUP_STORAGE_MB: '2', BACKUP_DAILY_MB_PER_ADDRESS: '100' },
  });
  const [user, other] = [createCredentials(), createCredentials()];
  const revisionId = await uploadText(api, user, createText(500));
  await uploadText(api, other, createText(1400), await uploadText(api, other, 'x'));

  await uploadText(api, user, createText(550), revisionId);

  expect(await api.listRevisions(user)).toMatchObject([{ sizeBytes: 550_000 }]);
});

it('rejects growth past the daily allowance of an address', async () => {
  const { api } = await startTestServer({ variables: { BACKUP_STORAGE_MB: '20' } });
  const credentials = createCredentials();
  const revisionId = await uploadText(api, credentials, 'x');

  await expect(uploadText(api, credentials, createText(1100), revisionId)).rejects.toMatchObject({
    status: 429,
  });
});

it('counts the addresses of one IPv6 network together', () => {
  expect(getAddressKey('2001:db8:1:2::5')).toBe(getAddressKey('2001:db8:1:2:ffff::9'));
});

it('rejects a transfer while two of the largest size are open', () => {
  const limits = new AddressLimits(0);
  limits.startTransfer('first', MAX_BACKUP_BYTES);
  limits.startTransfer('first', MAX_BACKUP_BYTES);

  expect(limits.startTransfer('first', 1)).toBeNull();
});

it('frees the transfer of an upload whose client disconnects', async () => {
  const { api, url } = await startTestServer();
  const credentials = createCredentials();
  const head = `PUT /backup/${credentials.deviceId}?revisionId=${crypto.randomUUID()} HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${credentials.accessToken}\r\ncontent-type: application/octet-stream\r\ncontent-length: ${MAX_BACKUP_BYTES}\r\n\r\n`;
  const sockets = [1, 2].map(() => connect(new URL(url).port, '127.0.0.1'));
  const getUploadStatus = () =>
    uploadText(api, createCredentials(), 'x').then(
      () => 200,
      (error) => error.status,
    );
  for (const socket of sockets) socket.write(head);
  await waitUntil(async () => (await getUploadStatus()) === 503);

  for (const socket of sockets) socket.destroy();
  await waitUntil(async () => (await getUploadStatus()) !== 503);

  expect(await getUploadStatus()).toBe(200);
});

describe('a backup last seen 25 months ago', () => {
  async function countAfterExpiry(sendRequest) {
    const { api, databaseUrl } = await startTestServer();
    const credentials = createCredentials();
    await uploadText(api, credentials, 'x');
    await runSql(databaseUrl, `UPDATE backups SET last_seen_at = now() - interval '25 months'`);
    await sendRequest(api, credentials);
    const database = await openDatabase(databaseUrl, console);
    await deleteExpiredBackups(database);
    await database.$client.end();
    return (await api.listRevisions(credentials)).length;
  }

  it('is deleted', async () => {
    expect(await countAfterExpiry(() => {})).toBe(0);
  });

  it('is kept after a check-in', async () => {
    expect(await countAfterExpiry((api, credentials) => api.listRevisions(credentials))).toBe(1);
  });
});

it('returns a warning for a store that will soon refuse new backups', async () => {
  const { api, databaseUrl } = await startTestServer({ variables: { BACKUP_DAILY_MB_PER_ADDRESS: '100' } });
  await uploadText(api, createCredentials(), createText(900));
  const database = await openDatabase(databaseUrl, console);
  registerCleanup(() => database.$client.end());

  expect(await findStorageWarning(database, { BACKUP_STORAGE_MB: 2 })).toContain('raise BACKUP_STORAGE_MB');
});

it.each(['name@münchen.de', 'name@пример.рф', 'name@डेटा.भारत'])('accepts the address %s', async (email) => {
  const { api } = await startTestServer();

  await expect(api.sendDesktopRequest({ ...DESKTOP_REQUEST, email })).resolves.toBeUndefined();
});
