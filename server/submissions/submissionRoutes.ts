import { randomUUID } from 'node:crypto';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { desktopRequestSchema, suggestionSchema } from '@/lib/api/schemas';
import type { Config } from '@/server/config';
import type { ServerDatabase } from '@/server/database/openDatabase';
import { addDesktopRequest, addSuggestion } from './submissionStore';

const SUBMISSIONS_PER_MINUTE = 10;

export const submissionRoutes: FastifyPluginAsyncZod<{ database: ServerDatabase; config: Config }> = async (
  server,
  { database, config },
) => {
  const rateLimit = { max: SUBMISSIONS_PER_MINUTE };

  server.post(
    '/suggestions',
    { schema: { body: suggestionSchema }, config: { rateLimit } },
    async (request, reply) => {
      const id = request.body.id ?? randomUUID();
      await addSuggestion(database, { ...request.body, id });
      return reply.code(201).send({ id });
    },
  );

  server.post(
    '/desktop-requests',
    { schema: { body: desktopRequestSchema }, config: { rateLimit } },
    async (request, reply) => {
      const id = request.body.id ?? randomUUID();
      await addDesktopRequest(database, config, { ...request.body, id });
      return reply.code(201).send({ id });
    },
  );
};
