import type { FastifyInstance } from 'fastify';
import type { Config } from './config';

/** Starts listening and returns the address. On SIGINT or SIGTERM, open requests finish before the exit. */
export function runServer(server: FastifyInstance, config: Config): Promise<string> {
  // A keep-alive connection that is busy at shutdown would otherwise delay the exit until its idle timeout.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('connection', 'close');
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  return server.listen({ host: config.HOST, port: config.PORT });
}
