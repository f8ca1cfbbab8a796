import rateLimit from '@fastify/rate-limit';
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { PRIVACY_POLICY } from '@/lib/api/privacyPolicy';
import type { VersionInfo } from '@/lib/api/schemas';
import { adminRoutes } from '@/server/admin/adminRoutes';
import { backupRoutes } from '@/server/backups/backupRoutes';
import { startStorageWorker } from '@/server/backups/storageWorker';
import { openDatabase } from '@/server/database/openDatabase';
import { startMailWorker } from '@/server/mail/mailWorker';
import { entitlementRoutes } from '@/server/stores/entitlementRoutes';
import type { StoreVerifiers } from '@/server/stores/storeVerifier';
import { submissionRoutes } from '@/server/submissions/submissionRoutes';
import type { Config } from './config';
import { HttpError } from './HttpError';
import { LOG_SERIALIZERS } from './logSerializers';
import { HTML_CONTENT_TYPE, renderTemplate } from './renderTemplate';

/** The limit for every route except the backup upload. */
const MAX_BODY_BYTES = 32_000;
/** Longer than the app's timeout for the largest backup. */
const REQUEST_TIMEOUT_MS = 300_000;
/** Closes a connection that carries no data, such as a stalled upload. */
const IDLE_TIMEOUT_MS = 60_000;
const HEALTH_QUERY = { text: 'SELECT 1', query_timeout: 2000 };

interface ServerOptions {
  config: Config;
  verifiers: StoreVerifiers;
  /** Default: standard output. */
  logStream?: { write: (line: string) => void };
}

/** The message of an unexpected error can hold query parameters, so the response omits it. */
function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode = 500 } = error;
  if (statusCode < 500 || error instanceof HttpError)
    return reply.code(statusCode).send({ message: error.message });
  request.log.error({ err: error }, 'request failed');
  return reply.code(500).send({ message: 'Internal server error.' });
}

/** Migrates the database, starts the workers and returns a server that is not yet listening. */
export async function buildServer({ config, verifiers, logStream }: ServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    logger: { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
  });
  const database = await openDatabase(config.DATABASE_URL, server.log);

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  // The default handler logs the URL, which can hold a device id.
  server.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Route not found.' }));
  await server.register(rateLimit, { max: config.REQUESTS_PER_MINUTE, timeWindow: '1 minute' });

  server.get('/health', { config: { rateLimit: false } }, (_request, reply) =>
    database.$client.query(HEALTH_QUERY).then(
      () => ({ status: 'ok' }),
      () => reply.code(503).send({ status: 'database unavailable' }),
    ),
  );
  server.get('/version', (): VersionInfo => ({
    latest: config.LATEST_VERSION,
    minSupported: config.MIN_SUPPORTED_VERSION,
    storeUrls: { ios: config.APP_STORE_URL, android: config.PLAY_STORE_URL },
  }));
  if (config.privacy) {
    const { PRIVACY_OPERATOR: operator, PRIVACY_CONTACT_EMAIL: contactEmail } = config.privacy;
    const html = renderTemplate('privacy', { ...PRIVACY_POLICY, operator, contactEmail });
    server.get('/privacy', (_request, reply) => reply.type(HTML_CONTENT_TYPE).send(html));
  } else {
    server.log.warn('/privacy is not served without PRIVACY_OPERATOR and PRIVACY_CONTACT_EMAIL');
  }
  await server.register(backupRoutes, { database, config });
  await server.register(submissionRoutes, { database, config });
  await server.register(entitlementRoutes, { verifiers });
  await server.register(adminRoutes, { database, config });

  const stopMailWorker = startMailWorker(database, config, server.log);
  const stopStorageWorker = startStorageWorker(database, config, server.log);
  server.addHook('onClose', async () => {
    await Promise.all([stopMailWorker(), stopStorageWorker()]);
    await database.$client.end();
  });
  return server;
}
