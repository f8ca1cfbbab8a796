import path from 'node:path';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import { Client, Pool } from 'pg';

export type ServerDatabase = NodePgDatabase & { $client: Pool };
/** A database or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');
/** An arbitrary advisory lock id that every instance shares. */
const MIGRATION_LOCK_ID = 260_001;
const CONNECTION_TIMEOUT_MS = 5000;
/** The query timeout. This process measures it, so that it also holds when PostgreSQL is frozen. */
const QUERY_TIMEOUT_MS = 30_000;

/** Applies the missing migrations. The lock serializes instances that start together, and ends with the session. */
async function applyMigrations(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

export async function openDatabase(
  connectionString: string,
  log: FastifyBaseLogger,
): Promise<ServerDatabase> {
  await applyMigrations(connectionString);
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection emits "error" on its client, and on the pool too when idle. Unhandled, either ends the process.
  const logConnectionError = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('error', logConnectionError);
  return drizzle(pool);
}
