import type { FastifyInstance } from 'fastify';
import type { Config } from './config';

const SHUTDOWN_TIMEOUT_MS = 8000;

/** Starts listening and returns the address. On SIGINT or SIGTERM, open requests get 8 s to finish. */
export function runServer(server: FastifyInstance, config: Config): Promise<string> {
  // A keep-alive connection that is busy at shutdown would otherwise delay the exit until its idle timeout.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('connection', 'close');
  });
  function stopServer(): void {
    // Every write is atomic and every client retries, so an exit in the middle of a request loses nothing.
    setTimeout(() => process.exit(), SHUTDOWN_TIMEOUT_MS).unref();
    void server.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stopServer);
  return server.listen({ host: config.HOST, port: config.PORT });
}
