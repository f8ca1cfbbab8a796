import { readFileSync } from 'node:fs';
import {
  createCredentials,
  downloadTexts,
  registerCleanup,
  startTestServer,
  uploadText,
} from '@/__tests__/support/testServer';
import { DEV_VARIABLES } from '@/dev/server/buildDevServer';
import { createTemporaryDatabase, runSql } from '@/dev/server/temporaryDatabase';
import { parseConfig } from '@/server/config';
import { openDatabase } from '@/server/database/openDatabase';

const VARIABLES = {
  ...DEV_VARIABLES,
  DATABASE_URL: 'postgres://example.test/app',
  SMTP_URL: 'smtp://example.test',
};

it.each([
  [{ ADMIN_USERNAME: undefined }, 'ADMIN_USERNAME'],
  [{ ADMIN_PASSWORD: undefined }, 'ADMIN_PASSWORD'],
  [{ ADMIN_PASSWORD: 'short' }, 'ADMIN_PASSWORD'],
  [{ DATABASE_URL: undefined }, 'DATABASE_URL'],
  [{ GOOGLE_CLIENT_EMAIL: 'play@example.test' }, 'GOOGLE_PRIVATE_KEY'],
])('rejects the configuration %p and names %s', (variables, expectedName) => {
  expect(() => parseConfig({ ...VARIABLES, ...variables })).toThrow(expectedName);
});

it('returns the configured versions', async () => {
  const { api } = await startTestServer({
    variables: { LATEST_VERSION: '1.10.0', MIN_SUPPORTED_VERSION: '1.2.0' },
  });

  expect(await api.getVersionInfo()).toMatchObject({ latest: '1.10.0', minSupported: '1.2.0' });
});

it.each([
  ['without a trusted proxy', {}, [200, 429, 429]],
  ['behind a trusted proxy', { TRUSTED_PROXIES: 'loopback' }, [200, 429, 200]],
])('limits the rate per client %s', async (_description, variables, expectedStatuses) => {
  const { url } = await startTestServer({ variables: { ...variables, REQUESTS_PER_MINUTE: '1' } });
  const statuses = [];

  for (const clientAddress of ['192.0.2.1', '192.0.2.1', '192.0.2.2'])
    statuses.push((await fetch(`${url}/version`, { headers: { 'x-forwarded-for': clientAddress } })).status);

  expect(statuses).toEqual(expectedStatuses);
});

it('shares an empty database between instances that start together', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  registerCleanup(dropDatabase);
  const options = { variables: { DATABASE_URL: databaseUrl } };
  const [first, second] = await Promise.all([startTestServer(options), startTestServer(options)]);
  const credentials = createCredentials();

  await uploadText(first.api, credentials, 'shared');

  expect(await downloadTexts(second.api, credentials)).toEqual(['shared']);
});

it('serves the privacy policy with its operator as text', async () => {
  const { url } = await startTestServer({ variables: { PRIVACY_OPERATOR: 'Iron <b> Ltd' } });

  expect(await (await fetch(`${url}/privacy`)).text()).toContain('operated by Iron &lt;b&gt; Ltd');
});

it('keeps a backup of schema version 1, and counts its expiry from the migration', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  registerCleanup(dropDatabase);
  await runSql(
    databaseUrl,
    `${readFileSync('server/database/migrations/0000_initial.sql', 'utf8')};
    CREATE SCHEMA drizzle;
    CREATE TABLE drizzle.__drizzle_migrations (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint);
    INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('', 1798761600000);
    INSERT INTO backups VALUES (gen_random_uuid(), gen_random_uuid(), 1)`,
  );

  await (await openDatabase(databaseUrl, console)).$client.end();

  expect(
    await runSql(databaseUrl, `SELECT last_seen_at > now() - interval '1 hour' AS is_recent FROM backups`),
  ).toEqual([{ is_recent: true }]);
});
