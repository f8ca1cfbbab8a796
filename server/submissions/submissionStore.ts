import { and, desc, eq, sql } from 'drizzle-orm';
import type { DesktopRequestBody, SuggestionBody } from '@/lib/api/schemas';
import type { Config } from '@/server/config';
import type { ServerDatabase } from '@/server/database/openDatabase';
import {
  desktopRequests,
  suggestions,
  type DesktopRequestRow,
  type SuggestionRow,
} from '@/server/database/tables';
import { buildDecisionNotice, buildRequestNotice } from '@/server/mail/notices';
import { enqueueMail } from '@/server/mail/outbox';

export interface PageRange {
  offset: number;
  limit: number;
}

/** A repeated `body.id` changes nothing. */
export async function addSuggestion(database: ServerDatabase, body: SuggestionBody): Promise<void> {
  await database.insert(suggestions).values(body).onConflictDoNothing();
}

/** Stores the request and the administrator's notice together. A repeated `body.id` changes nothing. */
export function addDesktopRequest(
  database: ServerDatabase,
  config: Config,
  body: DesktopRequestBody,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [request] = await transaction
      .insert(desktopRequests)
      .values(body)
      .onConflictDoNothing()
      .returning();
    if (request) await enqueueMail(transaction, buildRequestNotice(request, config.ADMIN_EMAIL));
  });
}

/** Stores the decision and the requester's notice together. A request that is already decided stays as it is. */
export function decideDesktopRequest(
  database: ServerDatabase,
  config: Config,
  { id, status }: { id: string; status: 'approved' | 'declined' },
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [request] = await transaction
      .update(desktopRequests)
      .set({ status })
      .where(and(eq(desktopRequests.id, id), eq(desktopRequests.status, 'pending')))
      .returning();
    if (request) await enqueueMail(transaction, buildDecisionNotice(request, config.DESKTOP_DOWNLOAD_URL));
  });
}

/** Returns the suggestions, newest first. */
export function listSuggestions(
  database: ServerDatabase,
  { offset, limit }: PageRange,
): Promise<SuggestionRow[]> {
  return database
    .select()
    .from(suggestions)
    .orderBy(desc(suggestions.createdAt), suggestions.id)
    .offset(offset)
    .limit(limit);
}

/** Returns the pending requests and then the decided ones, each newest first. */
export function listDesktopRequests(
  database: ServerDatabase,
  { offset, limit }: PageRange,
): Promise<DesktopRequestRow[]> {
  return database
    .select()
    .from(desktopRequests)
    .orderBy(sql`${desktopRequests.status} <> 'pending'`, desc(desktopRequests.createdAt), desktopRequests.id)
    .offset(offset)
    .limit(limit);
}
