import { customType, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const id = uuid('id').primaryKey().defaultRandom();
const createdAt = timestamp('created_at', { withTimezone: true }).notNull().defaultNow();

export const backups = pgTable('backups', {
  deviceId: uuid('device_id').primaryKey(),
  revisionId: uuid('revision_id').notNull(),
  revisionNumber: integer('revision_number').notNull(),
  lastSeenAt: timestamp('last_seen_at', { withTimezone: true }).notNull().defaultNow(),
});

export const backupRevisions = pgTable('backup_revisions', {
  deviceId: uuid('device_id').notNull(),
  revisionNumber: integer('revision_number').notNull(),
  revisionId: uuid('revision_id').notNull(),
  createdAt,
  sizeBytes: integer('size_bytes').notNull(),
  snapshot: bytea('snapshot').notNull(),
});

export const suggestions = pgTable('suggestions', {
  id,
  createdAt,
  screen: text('screen').notNull(),
  text: text('text').notNull(),
});

export const desktopRequests = pgTable('desktop_requests', {
  id,
  createdAt,
  name: text('name').notNull(),
  email: text('email').notNull(),
  company: text('company').notNull(),
  operatingSystem: text('operating_system').notNull(),
  note: text('note').notNull(),
  status: text('status', { enum: ['pending', 'approved', 'declined'] })
    .notNull()
    .default('pending'),
});

export const mailOutbox = pgTable('mail_outbox', {
  id,
  createdAt,
  recipient: text('recipient').notNull(),
  subject: text('subject').notNull(),
  body: text('body').notNull(),
  attemptCount: integer('attempt_count').notNull().default(0),
  nextAttemptAt: timestamp('next_attempt_at', { withTimezone: true }).notNull().defaultNow(),
});

export type SuggestionRow = typeof suggestions.$inferSelect;
export type DesktopRequestRow = typeof desktopRequests.$inferSelect;
export type MailRow = typeof mailOutbox.$inferSelect;
