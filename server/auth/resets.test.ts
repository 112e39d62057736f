import { HOUR, league, NOW } from '../testing/fixtures';
import { startInbox } from '../testing/inbox';
import { PASSWORD, startTestServer } from '../testing/server';
import { LINKS_PER_ACCOUNT, REQUESTS_PER_ADDRESS } from './resets';

const newPassword = 'a better one';
let inbox, server, now, log;

const serverMailingTo = (smtpUrl, db) =>
  startTestServer({
    db,
    now: () => now,
    log: (line) => log.push(line),
    publicUrl: 'https://golf.example.com',
    trustProxy: ['127.0.0.1'],
    operatorContact: 'Pat in the pro shop',
    mail: smtpUrl && { smtpUrl, from: 'golf@example.com' },
  });

beforeEach(async () => {
  [now, log] = [NOW, []];
  inbox = await startInbox();
  server = await serverMailingTo(inbox.smtpUrl);
});
afterEach(() => Promise.all([server.close(), inbox.close()]));

const forgot = (email, headers = {}, at = server) => at.client().post('/auth/forgot', { email }, headers);
const reset = (link, chosen = newPassword) =>
  server.client().post('/auth/reset', { token: link.split('/').at(-1), newPassword: chosen });
const signIn = async ({ email }, password) =>
  (await server.client().post('/auth/login', { email, password })).status;
const storedLinks = () => server.db.selectFrom('password_resets').selectAll().execute();

async function linkFor({ email }) {
  await forgot(email);
  return (await inbox.next()).link;
}

test('a mailed link sets a password once, signs in, and ends other sessions and links', async () => {
  const ana = await server.signUp('Ana');
  const [link, other] = [await linkFor(ana), await linkFor(ana)];
  expect(JSON.stringify(await storedLinks())).not.toContain(link.split('/').at(-1));
  expect([await signIn(ana, PASSWORD), (await ana.get('/me')).status]).toEqual([200, 200]);
  expect((await reset(link, 'short')).status).toBe(400);

  const replies = await Promise.all([reset(link), reset(link)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  const { token } = replies.find(({ status }) => status === 200).body;
  expect(await server.client(token).read('/me')).toEqual(ana.profile);
  expect([await signIn(ana, PASSWORD), await signIn(ana, newPassword)]).toEqual([401, 200]);
  expect([(await ana.get('/me')).status, (await reset(other)).status]).toEqual([401, 404]);
});

test('a link lasts an hour, and is no bearer token', async () => {
  const link = await linkFor(await server.signUp('Ana'));
  expect((await server.client(link.split('/').at(-1)).get('/me')).status).toBe(401);
  now += HOUR;
  expect((await reset(link)).body.message).toMatch(/too old/);
});

test('whoever asks, even the group’s admin, the link goes to the owner alone and points to PUBLIC_URL', async () => {
  const { ana, ben } = await league(server);
  const headers = { host: 'elsewhere.example', 'x-forwarded-host': 'elsewhere.example' };
  const unknown = await forgot('nobody@example.com');
  const asked = await ana.post('/auth/forgot', { email: ` ${ben.email.toUpperCase()}` }, headers);
  expect([asked.status, asked.body, unknown.status, unknown.body]).toEqual([200, {}, 200, {}]);
  expect(await inbox.next()).toMatchObject({
    recipients: [ben.email],
    from: { address: 'golf@example.com' },
    link: expect.stringMatching(/^https:\/\/golf\.example\.com\/account\/reset\/[\w-]{32}$/),
  });
});

test('nobody can fill an inbox, or withdraw a link by asking for more', async () => {
  const ana = await server.signUp('Ana');
  const first = await linkFor(ana);
  const replies = await Promise.all(Array.from({ length: REQUESTS_PER_ADDRESS }, () => forgot(ana.email)));
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([{ status: 429 }]);
  expect(await storedLinks()).toHaveLength(LINKS_PER_ACCOUNT);
  expect((await reset(first)).status).toBe(200);
});

test('a server without mail says whom to ask', async () => {
  const plain = await serverMailingTo(undefined, server.db);
  expect((await forgot('ana@example.com', {}, plain)).body.message).toContain('Ask Pat in the pro shop');
  await plain.close();
});

test('a mail server that refuses the password is reported to the user, and its reason logged', async () => {
  const refused = await serverMailingTo(inbox.smtpUrl.replace(':p', ':secret'), server.db);
  expect(await forgot('ana@example.com', {}, refused)).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('cannot send e-mail') },
  });
  expect(log[0]).toMatch(/^The mail server failed: .*Wrong password/);
  expect(log.join()).not.toContain('secret');
  await refused.close();
});
