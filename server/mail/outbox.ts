import { eq, lte, sql } from 'drizzle-orm';
import type { QueryRunner } from '@/server/database/openDatabase';
import { mailOutbox, type MailRow } from '@/server/database/tables';

export type Mail = Pick<MailRow, 'recipient' | 'subject' | 'body'>;

/** The retry time: 2 minutes after the first attempt, doubling up to 64. */
const NEXT_ATTEMPT_TIME = sql`now() + interval '2 minutes' * power(2, least(${mailOutbox.attemptCount}, 5))`;

export async function enqueueMail(database: QueryRunner, mail: Mail): Promise<void> {
  await database.insert(mailOutbox).values(mail);
}

/** Returns a due message and schedules its retry. That hides it from other instances and survives a crash. */
export async function claimDueMail(database: QueryRunner): Promise<MailRow | undefined> {
  const dueMailId = database
    .select({ id: mailOutbox.id })
    .from(mailOutbox)
    .where(lte(mailOutbox.nextAttemptAt, sql`now()`))
    .orderBy(mailOutbox.nextAttemptAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const rows = await database
    .update(mailOutbox)
    .set({ attemptCount: sql`${mailOutbox.attemptCount} + 1`, nextAttemptAt: NEXT_ATTEMPT_TIME })
    .where(eq(mailOutbox.id, dueMailId))
    .returning();
  return rows.at(0);
}

export async function deleteMail(database: QueryRunner, mailId: string): Promise<void> {
  await database.delete(mailOutbox).where(eq(mailOutbox.id, mailId));
}

export async function countUnsentMail(database: QueryRunner): Promise<number> {
  return database.$count(mailOutbox);
}
