import { DESKTOP_REQUEST, startTestServer, waitUntil } from '@/__tests__/support/testServer';
import { DEV_VARIABLES } from '@/dev/server/buildDevServer';
import { runSql } from '@/dev/server/temporaryDatabase';

const REQUEST_ID = crypto.randomUUID();
const LOGIN = { authorization: `Basic ${btoa(`admin:${DEV_VARIABLES.ADMIN_PASSWORD}`)}` };
const WRONG_LOGIN = { authorization: `Basic ${btoa('admin:wrong')}` };

let server;

beforeEach(async () => {
  server = await startTestServer();
  await server.api.sendDesktopRequest({ ...DESKTOP_REQUEST, id: REQUEST_ID });
});

async function getPage(path, headers = LOGIN) {
  const response = await fetch(server.url + path, { headers });
  const html = await response.text();
  return {
    html,
    status: response.status,
    cookie: response.headers.get('set-cookie')?.split(';')[0],
    csrfToken: html.match(/name="_csrf" value="(.+?)"/)?.[1],
  };
}

function postDecision({ cookie, csrfToken }, status, login = LOGIN) {
  return fetch(`${server.url}/admin/decisions`, {
    method: 'POST',
    redirect: 'manual',
    headers: { ...login, cookie },
    body: new URLSearchParams({ _csrf: csrfToken, id: REQUEST_ID, status }),
  });
}

/** Waits for the outbox to empty, and returns the messages that the requester received. */
async function listRequesterMails() {
  await waitUntil(async () => (await runSql(server.databaseUrl, 'SELECT id FROM mail_outbox')).length === 0);
  return server.mails
    .filter((mail) => mail.recipients.includes(DESKTOP_REQUEST.email))
    .map((mail) => mail.source);
}

it.each([
  ['/admin', {}],
  ['/admin', WRONG_LOGIN],
  ['/admin/suggestions', {}],
])('returns 401 for %s with the headers %j', async (path, headers) => {
  expect((await getPage(path, headers)).status).toBe(401);
});

it('limits failed logins to 30 a minute', async () => {
  await Promise.all(Array.from({ length: 30 }, () => getPage('/admin', WRONG_LOGIN)));

  expect((await getPage('/admin', WRONG_LOGIN)).status).toBe(429);
});

it('mails the download link on approval', async () => {
  await postDecision(await getPage('/admin'), 'approved');

  expect(await listRequesterMails()).toEqual([expect.stringContaining(DEV_VARIABLES.DESKTOP_DOWNLOAD_URL)]);
});

it('mails no link on a decline', async () => {
  await postDecision(await getPage('/admin'), 'declined');

  expect(await listRequesterMails()).toEqual([
    expect.not.stringContaining(DEV_VARIABLES.DESKTOP_DOWNLOAD_URL),
  ]);
});

it('ignores a second decision', async () => {
  const page = await getPage('/admin');

  await postDecision(page, 'declined');
  await postDecision(page, 'approved');

  expect(await listRequesterMails()).toHaveLength(1);
});

it.each([
  ['the CSRF token', 403, (page) => postDecision({ ...page, csrfToken: '' }, 'approved')],
  ['the same-site cookie', 403, (page) => postDecision({ ...page, cookie: '' }, 'approved')],
  ['the login', 401, (page) => postDecision(page, 'approved', {})],
])('rejects a decision without %s', async (_description, expectedStatus, sendDecision) => {
  const response = await sendDecision(await getPage('/admin'));

  expect(response.status).toBe(expectedStatus);
  expect(await runSql(server.databaseUrl, 'SELECT status FROM desktop_requests')).toEqual([
    { status: 'pending' },
  ]);
});

it.each(['/admin', '/admin/suggestions'])('escapes typed text on %s', async (path) => {
  const text = '<b>bold</b>';
  await server.api.sendSuggestion({ screen: text, text });
  await server.api.sendDesktopRequest({ ...DESKTOP_REQUEST, name: text, company: text, note: text });

  const { html } = await getPage(path);

  expect(html).toContain('&lt;b&gt;bold');
  expect(html).not.toContain(text);
});

it('displays the 51st suggestion on the second page', async () => {
  await runSql(
    server.databaseUrl,
    `INSERT INTO suggestions (screen, text) SELECT '/', 'Idea' FROM generate_series(1, 51)`,
  );

  expect((await getPage('/admin/suggestions')).html).toContain('Next page');
  expect((await getPage('/admin/suggestions?page=2')).html.match(/Idea/g)).toHaveLength(1);
});
