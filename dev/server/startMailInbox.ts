import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** The headers and the body. */
  source: string;
}

export interface MailInbox {
  smtpUrl: string;
  closeInbox: () => Promise<void>;
}

/** Starts an SMTP server on loopback that delivers nothing. It rejects a message when `onMail` throws. */
export async function startMailInbox(onMail: (mail: ReceivedMail) => void): Promise<MailInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
      text(stream)
        .then((source) => onMail({ recipients, source }))
        .then(() => done(), done);
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    closeInbox: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
