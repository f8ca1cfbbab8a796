import { parseConfig } from '@/server/config';
import { buildDevServer, DEV_VARIABLES } from './buildDevServer';
import { startMailInbox, type ReceivedMail } from './startMailInbox';
import { createTemporaryDatabase } from './temporaryDatabase';

export interface TemporaryServer {
  url: string;
  databaseUrl: string;
  mails: ReceivedMail[];
  stopServer: () => Promise<void>;
}

/** Starts the server on a free loopback port, with a database and a mail inbox of its own. */
export async function startTemporaryServer(
  variables: Record<string, string> = {},
  createServer = buildDevServer,
): Promise<TemporaryServer> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mails: ReceivedMail[] = [];
  const inbox = await startMailInbox((mail) => mails.push(mail));
  const server = await createServer(
    parseConfig({ ...DEV_VARIABLES, DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl, ...variables }),
  );
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    databaseUrl,
    mails,
    async stopServer() {
      await server.close();
      await inbox.closeInbox();
      await dropDatabase();
    },
  };
}
