import { finished } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { deriveDeviceId } from '@/lib/api/deriveDeviceId';
import { MAX_BACKUP_BYTES, uploadQuerySchema, type UploadResult } from '@/lib/api/schemas';
import { BYTES_PER_MB } from '@/lib/core/constants';
import type { Config } from '@/server/config';
import type { ServerDatabase } from '@/server/database/openDatabase';
import { HttpError } from '@/server/HttpError';
import { AddressLimits, getAddressKey } from './AddressLimits';
import {
  deleteBackup,
  findSnapshot,
  listRevisions,
  markBackupSeen,
  MIN_COUNTED_BYTES,
  saveRevision,
} from './backupStore';

const BEARER_TOKEN_PATTERN = /^Bearer ([0-9a-f]{64})$/;
const BINARY_CONTENT_TYPE = 'application/octet-stream';

/** The default of BACKUP_DAILY_MB_PER_ADDRESS. A small store allows a twentieth of its size instead. */
const DEFAULT_DAILY_MB = 200;
const DAILY_STORAGE_FRACTION = 0.05;

const params = z.object({ deviceId: z.uuid() });
const snapshotSchema = z.custom<Buffer>(
  (body) => Buffer.isBuffer(body) && body.length > 0,
  `Expected a non-empty ${BINARY_CONTENT_TYPE} body`,
);

export const backupRoutes: FastifyPluginAsyncZod<{ database: ServerDatabase; config: Config }> = async (
  server,
  { database, config },
) => {
  const storageBytes = config.BACKUP_STORAGE_MB * BYTES_PER_MB;
  const dailyMb =
    config.BACKUP_DAILY_MB_PER_ADDRESS ??
    Math.min(DEFAULT_DAILY_MB, DAILY_STORAGE_FRACTION * config.BACKUP_STORAGE_MB);
  const limits = new AddressLimits(Math.round(dailyMb * BYTES_PER_MB));

  /** Bounds the memory that snapshots take. */
  function reserveTransfer(request: FastifyRequest, reply: FastifyReply, sizeBytes: number): void {
    const endTransfer = limits.startTransfer(getAddressKey(request.ip), sizeBytes);
    if (!endTransfer) throw new HttpError(503, 'Too many backups are in transfer.');
    finished(reply.raw, endTransfer);
  }

  /** A body of unknown length counts as the largest. */
  async function reserveUpload(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    reserveTransfer(
      request,
      reply,
      Math.min(MAX_BACKUP_BYTES, Number(request.headers['content-length'] ?? Infinity)),
    );
  }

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
    // An upload does this in its own statement.
    if (request.method === 'GET') await markBackupSeen(database, request.params.deviceId);
  });

  server.put(
    '/backup/:deviceId',
    { schema: { params, querystring: uploadQuerySchema, body: snapshotSchema }, preParsing: reserveUpload },
    async (request): Promise<UploadResult> => {
      const upload = { ...request.query, ...request.params, snapshot: request.body };
      const address = getAddressKey(request.ip);
      const allowanceBytes = limits.getAllowance(address);
      const outcome = await saveRevision(database.$client, upload, { storageBytes, allowanceBytes });
      if (outcome.status === 'overLimit') {
        if (allowanceBytes < Math.max(MIN_COUNTED_BYTES, request.body.length))
          throw new HttpError(429, 'This address has reached its daily backup allowance.');
        request.log.warn('upload refused at BACKUP_STORAGE_MB');
        throw new HttpError(507, 'The backup storage is full.');
      }
      if (outcome.status === 'conflict')
        throw new HttpError(409, 'baseRevisionId is not the newest revision.');
      if (outcome.status === 'saved') limits.addStoredBytes(address, outcome.addedBytes);
      return { isDuplicate: outcome.status === 'duplicate' };
    },
  );

  server.get(
    '/backup/:deviceId',
    {
      schema: { params, querystring: z.object({ revisionId: z.uuid().optional() }) },
    },
    async (request, reply) => {
      const { deviceId } = request.params;
      const requestedId = request.query.revisionId?.toLowerCase();
      const revision = (await listRevisions(database, deviceId)).find(
        ({ revisionId }) => !requestedId || revisionId === requestedId,
      );
      if (revision) reserveTransfer(request, reply, revision.sizeBytes);
      const snapshot = revision && (await findSnapshot(database, deviceId, revision.revisionId));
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
