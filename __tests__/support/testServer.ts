import { setTimeout as sleep } from 'node:timers/promises';
import { FAKE_VERIFIERS } from '@/dev/server/buildDevServer';
import { startTemporaryServer } from '@/dev/server/startTemporaryServer';
import { ApiClient } from '@/lib/api/ApiClient';
import { createRecoveryCode, deriveBackupKeys } from '@/lib/backup/recoveryCode';
import { buildServer } from '@/server/buildServer';

export const DESKTOP_REQUEST = {
  name: 'Test Requester',
  email: 'requester@example.test',
  company: 'East Works',
  operatingSystem: 'Windows',
  note: '',
};

const cleanupTasks = [];

afterEach(async () => {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
});

/** Runs `task` after the current test, in reverse order of registration. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}

export function createApiClient(url) {
  return new ApiClient(url, fetch);
}

/** Starts the real server on a new database for the current test. */
export async function startTestServer({ variables = {}, verifiers = FAKE_VERIFIERS } = {}) {
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const server = await startTemporaryServer({ LOG_LEVEL: 'info', ...variables }, (config) =>
    buildServer({ config, verifiers, logStream }),
  );
  registerCleanup(server.stopServer);
  return { ...server, logLines, api: createApiClient(server.url) };
}

export function createCredentials() {
  return deriveBackupKeys(createRecoveryCode());
}

/** Uploads `text` as a new revision and returns its id. */
export async function uploadText(api, credentials, text, baseRevisionId = undefined) {
  const revisionId = crypto.randomUUID();
  await api.uploadBackup(credentials, { revisionId, baseRevisionId }, Buffer.from(text));
  return revisionId;
}

/** Returns the content of each stored revision, newest first. */
export async function downloadTexts(api, credentials) {
  const revisions = await api.listRevisions(credentials);
  const archives = await Promise.all(revisions.map((revision) => api.downloadBackup(credentials, revision)));
  return archives.map((archive) => Buffer.from(archive).toString());
}

export async function waitUntil(isSatisfied, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`${isSatisfied} was not true within ${timeoutMs} ms.`);
    await sleep(20);
  }
}
