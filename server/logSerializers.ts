import type { FastifyRequest } from 'fastify';

/** Returns the code of `error` and of each of its causes, such as a SQLSTATE, ECONNREFUSED or HTTP status. */
function listErrorCodes(error: unknown): unknown[] {
  if (typeof error !== 'object' || error === null) return [];
  const { code, status, httpStatusCode, cause } = error as Record<string, unknown>;
  return [code ?? status ?? httpStatusCode ?? [], listErrorCodes(cause)].flat();
}

/** Logs hold no URL, header, client address or error message, since each can carry user data. */
export const LOG_SERIALIZERS = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error: Error) => ({
    type: error.constructor.name,
    message: listErrorCodes(error).join(', '),
    stack: error.stack?.replace(error.message, '') ?? '',
  }),
};
