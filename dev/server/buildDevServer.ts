import type { FastifyInstance } from 'fastify';
import { FAKE_PURCHASE } from '@/dev/fakes/FakeBilling';
import { buildServer } from '@/server/buildServer';
import type { Config } from '@/server/config';
import type { StoreVerifier, StoreVerifiers } from '@/server/stores/storeVerifier';

/** Every required variable except DATABASE_URL and SMTP_URL. */
export const DEV_VARIABLES = {
  PRIVACY_OPERATOR: 'The development server',
  PRIVACY_CONTACT_EMAIL: 'privacy@example.test',
  ADMIN_USERNAME: 'admin',
  ADMIN_PASSWORD: 'development-password',
  ADMIN_EMAIL: 'admin@example.test',
  MAIL_FROM: 'ironstave@example.test',
  DESKTOP_DOWNLOAD_URL: 'https://example.test/desktop',
  LATEST_VERSION: '2.0.0',
  MIN_SUPPORTED_VERSION: '1.0.0',
  LOG_LEVEL: 'warn',
};

/** Grants the receipt of `FakeBilling` and refuses any other. */
const verifyFakeReceipt: StoreVerifier = async (receipt) =>
  receipt === FAKE_PURCHASE.receipt ? 'granted' : 'refused';

export const FAKE_VERIFIERS: StoreVerifiers = { apple: verifyFakeReceipt, google: verifyFakeReceipt };

/** Returns the server with the fake verifiers, and with the CORS headers that only the browser preview needs. */
export async function buildDevServer(config: Config): Promise<FastifyInstance> {
  const server = await buildServer({ config, verifiers: FAKE_VERIFIERS });
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': '*',
      'access-control-allow-headers': 'authorization, content-type',
    });
  });
  server.options('/*', (_request, reply) => reply.code(204).send());
  return server;
}
