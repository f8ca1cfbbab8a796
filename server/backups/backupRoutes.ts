import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { deriveDeviceId } from '@/lib/api/deriveDeviceId';
import { MAX_BACKUP_BYTES, uploadQuerySchema, type UploadResult } from '@/lib/api/schemas';
import type { Config } from '@/server/config';
import type { ServerDatabase } from '@/server/database/openDatabase';
import { HttpError } from '@/server/HttpError';
import { deleteBackup, findSnapshot, listRevisions, saveRevision } from './backupStore';

const BEARER_TOKEN_PATTERN = /^Bearer ([0-9a-f]{64})$/;
const BINARY_CONTENT_TYPE = 'application/octet-stream';

const params = z.object({ deviceId: z.uuid() });
const snapshotSchema = z.custom<Buffer>(
  (body) => Buffer.isBuffer(body) && body.length > 0,
  `Expected a non-empty ${BINARY_CONTENT_TYPE} body`,
);

export const backupRoutes: FastifyPluginAsyncZod<{ database: ServerDatabase; config: Config }> = async (
  server,
  { database, config },
) => {
  server.addContentTypeParser(
    BINARY_CONTENT_TYPE,
    { parseAs: 'buffer', bodyLimit: MAX_BACKUP_BYTES },
    (_request, body, done) => done(null, body),
  );

  // preParsing runs after the rate limit and before the body is read.
  server.addHook<{ Params: z.infer<typeof params> }>('preParsing', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const accessToken = request.headers.authorization?.match(BEARER_TOKEN_PATTERN)?.[1];
    if (!accessToken || deriveDeviceId(accessToken) !== request.params.deviceId)
      throw new HttpError(401, 'The bearer token does not match deviceId.');
  });

  server.put(
    '/backup/:deviceId',
    { schema: { params, querystring: uploadQuerySchema, body: snapshotSchema } },
    async (request): Promise<UploadResult> => {
      const upload = { ...request.query, ...request.params, snapshot: request.body };
      const outcome = await saveRevision(database.$client, upload, config.BACKUP_STORAGE_MB);
      if (outcome === 'storageFull') {
        request.log.warn('upload refused at BACKUP_STORAGE_MB');
        throw new HttpError(507, 'The backup storage is full.');
      }
      if (outcome === 'conflict') throw new HttpError(409, 'baseRevisionId is not the newest revision.');
      return { isDuplicate: outcome === 'duplicate' };
    },
  );

  server.get(
    '/backup/:deviceId',
    { schema: { params, querystring: z.object({ revisionId: z.uuid().optional() }) } },
    async (request, reply) => {
      const snapshot = await findSnapshot(database, request.params.deviceId, request.query.revisionId);
      if (!snapshot) throw new HttpError(404, 'No such revision exists for deviceId.');
      return reply.type(BINARY_CONTENT_TYPE).send(snapshot);
    },
  );

  server.get('/backup/:deviceId/revisions', { schema: { params } }, async (request) => ({
    revisions: await listRevisions(database, request.params.deviceId),
  }));

  server.delete('/backup/:deviceId', { schema: { params } }, async (request, reply) => {
    await deleteBackup(database, request.params.deviceId);
    return reply.code(204).send();
  });
};
