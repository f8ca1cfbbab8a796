import { createHash, timingSafeEqual } from 'node:crypto';
import basicAuth from '@fastify/basic-auth';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '@/server/config';
import { HttpError } from '@/server/HttpError';

/** Digests have equal lengths, which `timingSafeEqual` requires. */
function hashLogin(username: string, password: string): Buffer {
  return createHash('sha256').update(`${username}:${password}`).digest();
}

/** Adds security headers and the login to every route of `server`, and provides `server.csrfProtection`. */
export async function protectAdminSite(server: FastifyInstance, config: Config): Promise<void> {
  const expectedHash = hashLogin(config.ADMIN_USERNAME, config.ADMIN_PASSWORD);
  await server.register(helmet);
  await server.register(basicAuth, {
    authenticate: { realm: 'Ironstave admin' },
    async validate(username, password) {
      if (!timingSafeEqual(hashLogin(username, password), expectedHash))
        throw new HttpError(401, 'Invalid username or password.');
    },
  });
  await server.register(cookie);
  await server.register(csrfProtection, {
    // The prefix stops another subdomain from setting this cookie.
    cookieKey: '__Host-csrf',
    cookieOpts: { path: '/', sameSite: 'strict', httpOnly: true, secure: true },
  });
  // An onRequest hook would run before the rate limit and leave failed logins uncounted.
  server.addHook('preValidation', server.basicAuth);
}
