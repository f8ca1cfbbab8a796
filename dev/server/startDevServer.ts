import { randomUUID } from 'node:crypto';
import { parseConfig } from '@/server/config';
import { runServer } from '@/server/runServer';
import { buildDevServer, DEV_VARIABLES } from './buildDevServer';
import { DEV_SERVER_PORT } from './devServerPort';
import { startMailInbox } from './startMailInbox';
import { runSql } from './temporaryDatabase';

/** Returns why the database cannot be used, or null. */
async function findDatabaseProblem(databaseUrl: string | undefined): Promise<string | null> {
  if (!databaseUrl) return 'DATABASE_URL is not set';
  return runSql(databaseUrl, 'SELECT 1').then(
    () => null,
    (error) => `no database is reachable at DATABASE_URL (${error.message || error.code})`,
  );
}

async function main(): Promise<void> {
  const databaseProblem = await findDatabaseProblem(process.env.DATABASE_URL);
  if (databaseProblem) {
    console.log(`Server not started: ${databaseProblem}. The app runs offline.`);
    return;
  }
  const inbox = await startMailInbox((mail) => console.log(`\n${mail.source}`));
  // A phone reaches the server over the local network, so the admin password is new on each start.
  const config = parseConfig({
    ...DEV_VARIABLES,
    HOST: '0.0.0.0',
    ADMIN_PASSWORD: randomUUID(),
    SMTP_URL: inbox.smtpUrl,
    ...process.env,
    PORT: DEV_SERVER_PORT,
  });
  const server = await buildDevServer(config);
  server.addHook('onClose', inbox.closeInbox);
  await runServer(server, config);
  console.log(
    `Server: http://localhost:${config.PORT}/admin, login ${config.ADMIN_USERNAME}, password ${config.ADMIN_PASSWORD}`,
  );
}

void main();
