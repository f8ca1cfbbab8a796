import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { startPostgresCluster } from '@/__tests__/support/startPostgresCluster';
import {
  createApiClient,
  createCredentials,
  downloadTexts,
  registerCleanup,
  uploadText,
  waitUntil,
} from '@/__tests__/support/testServer';
import { spawnServer } from '@/dev/server/spawnServer';

const CLIENT_COUNT = 8;
/** More than the five kept revisions, so that the fault also interrupts pruning. */
const UPLOAD_COUNT_BEFORE_FAULT = 7;

let cluster;
let server;

async function startServerProcess() {
  const serverProcess = await spawnServer({
    DATABASE_URL: cluster.databaseUrl,
    REQUESTS_PER_MINUTE: '1000000',
  });
  registerCleanup(() => serverProcess.stopProcess('SIGKILL'));
  return serverProcess;
}

beforeEach(async () => {
  cluster = await startPostgresCluster();
  server = await startServerProcess();
});

async function uploadUntilFailure(client) {
  let revisionId;
  while (true) {
    const text = crypto.randomUUID().repeat(500);
    revisionId = await uploadText(createApiClient(server.url), client.credentials, text, revisionId);
    client.acknowledgedTexts.push(text);
  }
}

/** Runs `injectFault` while clients upload without pause, and returns the clients once each has failed. */
async function interruptUploads(injectFault) {
  const clients = Array.from({ length: CLIENT_COUNT }, () => ({
    credentials: createCredentials(),
    acknowledgedTexts: [],
  }));
  const uploads = Promise.allSettled(clients.map(uploadUntilFailure));
  await waitUntil(() =>
    clients.every((client) => client.acknowledgedTexts.length >= UPLOAD_COUNT_BEFORE_FAULT),
  );
  await injectFault();
  await uploads;
  return clients;
}

/** Checks each client's last four uploads. The fifth revision may be one that was stored but not acknowledged. */
async function countLostBackups(clients) {
  let lostCount = 0;
  for (const { credentials, acknowledgedTexts } of clients) {
    const storedTexts = await downloadTexts(createApiClient(server.url), credentials);
    lostCount += acknowledgedTexts.slice(-4).filter((text) => !storedTexts.includes(text)).length;
  }
  return lostCount;
}

function getHealthStatus() {
  return fetch(`${server.url}/health`).then(
    (response) => response.status,
    () => null,
  );
}

it('drops no acknowledged backup when PostgreSQL crashes during uploads', async () => {
  const clients = await interruptUploads(cluster.crashCluster);

  await cluster.startCluster();

  expect(await countLostBackups(clients)).toBe(0);
});

it('drops no acknowledged backup when the server is killed during uploads', async () => {
  const clients = await interruptUploads(() => server.stopProcess('SIGKILL'));

  server = await startServerProcess();

  expect(await countLostBackups(clients)).toBe(0);
});

it('reports 503 on the health route only while PostgreSQL is down', async () => {
  await cluster.crashCluster();
  expect(await getHealthStatus()).toBe(503);

  await cluster.startCluster();
  expect(await getHealthStatus()).toBe(200);
});

it('reports 503 on the health route while PostgreSQL is frozen', async () => {
  await getHealthStatus();
  cluster.signalCluster('SIGSTOP');
  registerCleanup(() => cluster.signalCluster('SIGCONT'));

  expect(await getHealthStatus()).toBe(503);
});

/** Returns an upload whose headers the server has accepted, and whose body is not yet sent. */
async function startUpload() {
  const { deviceId, accessToken } = createCredentials();
  const request = createRequest(`${server.url}/backup/${deviceId}?revisionId=${crypto.randomUUID()}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/octet-stream',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
}

it('exits on SIGTERM while an upload is stalled', async () => {
  const connectionError = once(await startUpload(), 'error');

  const [exitCode] = await Promise.all([server.stopProcess('SIGTERM'), connectionError]);

  expect(exitCode).toBe(0);
});

it('finishes an open upload before it exits on SIGTERM', async () => {
  const request = await startUpload();

  const exitCode = server.stopProcess('SIGTERM');
  await waitUntil(async () => (await getHealthStatus()) !== 200);
  const [response] = await once(request.end('snapshot'), 'response');

  expect(response).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  expect(await exitCode).toBe(0);
});
