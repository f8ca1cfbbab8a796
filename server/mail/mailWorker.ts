import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Config } from '@/server/config';
import type { ServerDatabase } from '@/server/database/openDatabase';
import { claimDueMail, deleteMail } from './outbox';

const POLL_INTERVAL_MS = 1000;
const SMTP_TIMEOUT_MS = 20_000;

/**
 * Sends the outbox until the returned function is called. A message is deleted only after the SMTP
 * server has accepted it, so delivery is at least once.
 */
export function startMailWorker(
  database: ServerDatabase,
  config: Config,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const stopController = new AbortController();

  /** Returns whether a message was sent. */
  async function sendNextMail(): Promise<boolean> {
    try {
      const mail = await claimDueMail(database);
      if (!mail) return false;
      await transport.sendMail({
        from: { name: 'Ironstave', address: config.MAIL_FROM },
        to: mail.recipient,
        subject: mail.subject,
        text: mail.body,
      });
      await deleteMail(database, mail.id);
      return true;
    } catch (error) {
      log.warn({ err: error }, 'mail delivery failed');
      return false;
    }
  }

  async function pollOutbox(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      // `sleep` rejects when the worker is stopped.
      if (!(await sendNextMail())) await Promise.allSettled([sleep(POLL_INTERVAL_MS, null, { signal })]);
    }
  }

  const polling = pollOutbox(stopController.signal);
  return async () => {
    stopController.abort();
    await polling;
  };
}
