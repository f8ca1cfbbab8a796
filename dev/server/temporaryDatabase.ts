import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase: () => Promise<unknown>;
}

/** Runs `sql` on a connection of its own and returns the rows. */
export async function runSql(databaseUrl: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) throw new Error('Set DATABASE_URL to a PostgreSQL login that may create databases.');
  const databaseName = `ironstave_test_${randomBytes(8).toString('hex')}`;
  await runSql(serverUrl, `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = databaseName;
  return {
    databaseUrl: databaseUrl.href,
    dropDatabase: () => runSql(serverUrl, `DROP DATABASE ${databaseName}`),
  };
}
