import { DESKTOP_REQUEST, registerCleanup, startTestServer, waitUntil } from '@/__tests__/support/testServer';
import { startMailInbox } from '@/dev/server/startMailInbox';
import { runSql } from '@/dev/server/temporaryDatabase';

it('stores a suggestion as text', async () => {
  const { api, databaseUrl } = await startTestServer();
  const suggestion = { screen: '/more', text: `Al₂O₃'); DROP TABLE suggestions; --` };

  await api.sendSuggestion(suggestion);

  expect(await runSql(databaseUrl, 'SELECT screen, text FROM suggestions')).toEqual([suggestion]);
});

it('stores a repeated suggestion once', async () => {
  const { api, databaseUrl } = await startTestServer();
  const suggestion = { id: crypto.randomUUID(), screen: '/', text: 'Add stoves' };

  await api.sendSuggestion(suggestion);
  await api.sendSuggestion(suggestion);

  expect(await runSql(databaseUrl, 'SELECT id FROM suggestions')).toHaveLength(1);
});

it.each([
  ['blank text', 400, ' '],
  ['a NUL character', 400, 'a\0b'],
  ['2,001 characters', 400, 'x'.repeat(2001)],
  ['a 40 kB body', 413, 'x'.repeat(40_000)],
])('returns a suggestion with %s by %i', async (_description, status, text) => {
  const { api } = await startTestServer();

  await expect(api.sendSuggestion({ screen: '/', text })).rejects.toMatchObject({ status });
});

it('returns 429 to the eleventh suggestion in a minute', async () => {
  const { api } = await startTestServer();
  const sendSuggestion = () => api.sendSuggestion({ screen: '/', text: 'Add stoves' });
  await Promise.all(Array.from({ length: 10 }, sendSuggestion));

  await expect(sendSuggestion()).rejects.toMatchObject({ status: 429 });
});

it('rejects a desktop request with two addresses', async () => {
  const { api } = await startTestServer();
  const email = 'first@example.test,second@example.test';

  await expect(api.sendDesktopRequest({ ...DESKTOP_REQUEST, email })).rejects.toMatchObject({ status: 400 });
});

it('mails the administrator once for a repeated desktop request', async () => {
  const { api, databaseUrl, mails } = await startTestServer();
  const request = { ...DESKTOP_REQUEST, id: crypto.randomUUID() };

  await api.sendDesktopRequest(request);
  await api.sendDesktopRequest(request);
  await waitUntil(async () => (await runSql(databaseUrl, 'SELECT id FROM mail_outbox')).length === 0);

  expect(mails).toMatchObject([{ recipients: ['admin@example.test'] }]);
});

it('excludes typed text from the mail headers', async () => {
  const { api, mails } = await startTestServer();

  await api.sendDesktopRequest({ ...DESKTOP_REQUEST, name: 'Test\r\nBcc: other@example.test' });
  await waitUntil(() => mails.length > 0);

  const [headers] = mails[0].source.split('\r\n\r\n');
  expect(headers + mails[0].recipients).not.toContain('other@example.test');
});

it('delivers a notice after a mail outage', async () => {
  const receiveMail = jest.fn().mockImplementationOnce(() => {
    throw new Error('Mailbox unavailable');
  });
  const inbox = await startMailInbox(receiveMail);
  registerCleanup(inbox.closeInbox);
  const { api, databaseUrl, logLines } = await startTestServer({ variables: { SMTP_URL: inbox.smtpUrl } });
  await api.sendDesktopRequest(DESKTOP_REQUEST);
  await waitUntil(() => logLines.some((line) => line.includes('mail delivery failed')));

  await runSql(
    databaseUrl,
    `UPDATE mail_outbox SET next_attempt_at = next_attempt_at - interval '2 minutes'`,
  );
  await waitUntil(() => receiveMail.mock.calls.length === 2);

  expect(receiveMail.mock.lastCall[0].source).toContain(DESKTOP_REQUEST.email);
});
