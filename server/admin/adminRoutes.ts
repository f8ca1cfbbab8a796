import formBody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { findStorageWarning } from '@/server/backups/storageWorker';
import type { Config } from '@/server/config';
import type { ServerDatabase } from '@/server/database/openDatabase';
import { countUnsentMail } from '@/server/mail/outbox';
import { HTML_CONTENT_TYPE, renderTemplate } from '@/server/renderTemplate';
import {
  decideDesktopRequest,
  listDesktopRequests,
  listSuggestions,
} from '@/server/submissions/submissionStore';
import { protectAdminSite } from './protectAdminSite';

const PAGE_SIZE = 50;
const ADMIN_REQUESTS_PER_MINUTE = 30;
const LIST_PAGES = [
  { url: '/admin', templateName: 'desktopRequests', listRows: listDesktopRequests },
  { url: '/admin/suggestions', templateName: 'suggestions', listRows: listSuggestions },
];

const pageQuerySchema = z.object({ page: z.coerce.number().pipe(z.int32().min(1)).default(1) });
const decisionSchema = z.object({ id: z.uuid(), status: z.enum(['approved', 'declined']) });

export const adminRoutes: FastifyPluginAsyncZod<{ database: ServerDatabase; config: Config }> = async (
  server,
  { database, config },
) => {
  const rateLimit = { max: ADMIN_REQUESTS_PER_MINUTE };
  await server.register(formBody);
  await protectAdminSite(server, config);

  for (const { url, templateName, listRows } of LIST_PAGES) {
    server.get(
      url,
      { schema: { querystring: pageQuerySchema }, config: { rateLimit } },
      async (request, reply) => {
        const { page } = request.query;
        // One extra row shows whether another page follows.
        const rows = await listRows(database, { offset: (page - 1) * PAGE_SIZE, limit: PAGE_SIZE + 1 });
        const html = renderTemplate(templateName, {
          url,
          page,
          rows: rows.slice(0, PAGE_SIZE),
          hasNextPage: rows.length > PAGE_SIZE,
          unsentMailCount: await countUnsentMail(database),
          storageWarning: await findStorageWarning(database, config),
          csrfToken: reply.generateCsrf(),
          formatTime: (time: Date) =>
            `${time.toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' })} UTC`,
        });
        return reply.type(HTML_CONTENT_TYPE).header('cache-control', 'no-store').send(html);
      },
    );
  }

  server.post(
    '/admin/decisions',
    { schema: { body: decisionSchema }, config: { rateLimit }, preValidation: server.csrfProtection },
    async (request, reply) => {
      await decideDesktopRequest(database, config, request.body);
      return reply.redirect('/admin', 303);
    },
  );
};
