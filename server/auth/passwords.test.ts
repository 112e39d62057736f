import { randomUUID } from 'node:crypto';
import { MINUTE, serverForTests } from '../testing/fixtures';
import { PASSWORD, startTestServer } from '../testing/server';
import {
  LOCK_MINUTES,
  WRONG_PER_ACCOUNT,
  WRONG_PER_ADDRESS,
  WRONG_PER_GUESSER,
  WRONG_WHEN_SLOWED,
} from './attempts';

const server = serverForTests({ trustProxy: ['127.0.0.1'] });
const password = 'fore left!';

const from = (address) => ({ 'x-forwarded-for': address });
const signIn = (email, given, address = '192.0.2.1', at = server) =>
  at.client().post('/auth/login', { email, password: given }, from(address));

async function register(details = {}) {
  const body = { email: `${randomUUID()}@example.com`, password, displayName: 'Ana', ...details };
  const { token, profile } = await server.client().send('/auth/register', body);
  return { email: body.email, token, profile, ...server.client(token) };
}

test('acceptance 1: a fresh account has a profile and nothing else', async () => {
  const ana = await register({ displayName: '  Ana  Silva ', handicapIndex: -2.2 });
  expect(ana.profile).toEqual({
    id: expect.any(String),
    displayName: 'Ana Silva',
    handicapIndex: -2.2,
    createdAt: '2027-05-22T12:00:00.000Z',
  });
  expect(await ana.read('/me')).toEqual(ana.profile);
  expect(await ana.read('/groups')).toEqual({ groups: [] });
  expect(await ana.read('/rounds')).toEqual({ rounds: [] });
});

test('an e-mail address ignores case and outer spaces', async () => {
  const ana = await register({ email: ' Ana.Silva@Example.com ' });
  expect((await signIn('ana.silva@EXAMPLE.COM  ', password)).body.profile).toEqual(ana.profile);
  const again = { email: 'ANA.SILVA@example.com', password, displayName: 'Other' };
  expect(await server.client().post('/auth/register', again)).toMatchObject({ status: 409 });
});

test('registering one address twice at once gives one account', async () => {
  const body = { email: 'twice@example.com', password, displayName: 'Ana' };
  const replies = await Promise.all([1, 2, 3].map(() => server.client().post('/auth/register', body)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test.each([
  [{ email: 'ana' }, 'e-mail address'],
  [{ password: 'short' }, 'at least 8'],
  [{ displayName: '   ' }, 'your name'],
  [{ handicapIndex: 54.1 }, '+10.0 to 54.0'],
  [{ handicapIndex: -10.1 }, '+10.0 to 54.0'],
])('registering with %j is refused', async (details, cause) => {
  const body = { email: 'new@example.com', password, displayName: 'Ana', ...details };
  expect(await server.client().post('/auth/register', body)).toMatchObject({
    status: 400,
    body: { code: 'invalid', message: expect.stringContaining(cause) },
  });
});

test('a wrong password and an unknown address get the same 401', async () => {
  const { email } = await register();
  const [wrong, unknown] = [await signIn(email, 'nope'), await signIn('nobody@example.com', password)];
  expect(wrong.status).toBe(401);
  expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
});

test('a password is the same however a keyboard spells its accents', async () => {
  const { email } = await register({ password: 'caf\u00e9 au lait' });
  expect((await signIn(email, 'cafe\u0301 au lait')).status).toBe(200);
});

test('passwords and tokens are stored only as hashes', async () => {
  const { token, profile } = await register();
  const user = await server.db.selectFrom('users').selectAll().where('id', '=', profile.id).execute();
  const sessions = await server.db.selectFrom('sessions').selectAll().execute();
  expect(user[0].password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify([user, sessions])).not.toContain(token);
});

test('signing out revokes that token only', async () => {
  const ana = await register();
  const other = server.client((await signIn(ana.email, password)).body.token);
  await ana.send('/auth/logout');
  expect([(await ana.get('/me')).status, (await other.get('/me')).status]).toEqual([401, 200]);
});

test('a new password needs the current one, and signs the other phones out', async () => {
  const ana = await register();
  const other = server.client((await signIn(ana.email, password)).body.token);
  const newPassword = 'a better one';
  expect((await ana.post('/me/password', { currentPassword: 'nope', newPassword })).status).toBe(403);
  expect((await other.get('/me')).status).toBe(200);

  await ana.send('/me/password', { currentPassword: password, newPassword });
  expect([(await ana.get('/me')).status, (await other.get('/me')).status]).toEqual([200, 401]);
  expect((await signIn(ana.email, password)).status).toBe(401);
  expect((await signIn(ana.email, newPassword)).status).toBe(200);
});

test('deleting an account needs its password', async () => {
  const ana = await server.signUp('Ana');
  expect(await ana.post('/me/delete')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('password') },
  });
  expect((await ana.post('/me/delete', { password: 'nope' })).status).toBe(403);
  expect((await ana.post('/me/delete', { identityToken: 'x', nonce: 'x' })).status).toBe(403);
  expect((await ana.get('/me')).status).toBe(200);
  await ana.send('/me/delete', { password: PASSWORD });
  expect((await ana.get('/me')).status).toBe(401);
});

describe('guessing', () => {
  const signInOn = async (deviceKey, email, given, address = '192.0.2.1') =>
    (await server.client().post('/auth/login', { email, password: given, deviceKey }, from(address))).status;

  async function wrongGuesses(count, email, addressOf, serverOf = () => server) {
    const statuses = [];
    for (let tried = 0; tried < count; tried++) {
      statuses.push((await signIn(email, 'nope', addressOf(tried), serverOf(tried))).status);
    }
    return statuses;
  }

  test('twenty wrong passwords stop their sender for a while, across processes, and nobody else', async () => {
    const ana = await server.signUp('Ana');
    const second = await startTestServer({ db: server.db, now: () => server.clock.now });
    const stranger = '192.0.2.66';
    const statuses = await wrongGuesses(
      150,
      ana.email,
      () => stranger,
      (tried) => (tried % 2 ? second : server),
    );
    await second.close();
    expect(statuses).toEqual([...Array(19).fill(401), ...Array(131).fill(429)]);
    expect((await signIn(ana.email, 'a slip')).status).toBe(401);
    expect((await signIn(ana.email, PASSWORD)).status).toBe(200);
    expect((await signIn(ana.email, PASSWORD, stranger)).status).toBe(429);
    server.clock.now += LOCK_MINUTES * MINUTE;
    expect((await signIn(ana.email, PASSWORD, stranger)).status).toBe(200);
  });

  test('more addresses buy few more guesses, and the owner’s phone signs in even from one of them', async () => {
    const ana = await server.signUp('Ana');
    const [phone, strangersPhone] = [randomUUID(), randomUUID()];
    await signInOn(phone, ana.email, PASSWORD);
    await signInOn(strangersPhone, (await server.signUp('Eve')).email, PASSWORD);

    await wrongGuesses(WRONG_PER_GUESSER, ana.email, () => '192.0.2.1');
    expect(await wrongGuesses(WRONG_WHEN_SLOWED, ana.email, () => '192.0.2.2')).toEqual([401, 401, 429]);
    const spread = await wrongGuesses(WRONG_PER_ACCOUNT, ana.email, (tried) => `203.0.113.${tried + 100}`);
    expect(spread).toEqual([...Array(76).fill(401), ...Array(24).fill(429)]);

    expect(await signInOn(strangersPhone, ana.email, PASSWORD, '192.0.2.3')).toBe(429);
    expect(await signInOn(phone, ana.email, PASSWORD)).toBe(200);
    const change = { currentPassword: PASSWORD, newPassword: 'a better one' };
    expect((await ana.post('/me/password', change, from('192.0.2.1'))).status).toBe(200);
  });

  test('whoever holds the owner’s phone gets twenty tries too, until the password is set again', async () => {
    const ana = await server.signUp('Ana');
    const phone = randomUUID();
    await signInOn(phone, ana.email, PASSWORD);
    for (let tried = 0; tried < WRONG_PER_GUESSER; tried++) await signInOn(phone, ana.email, 'nope');
    expect(await signInOn(phone, ana.email, PASSWORD)).toBe(429);
    await ana.send('/me/password', { currentPassword: PASSWORD, newPassword: password });
    expect(await signInOn(phone, ana.email, password)).toBe(200);
  });

  test('guesses sent together get no more tries, and the right password starts the count again', async () => {
    const { email } = await register();
    const guess = (count) => Promise.all(Array.from({ length: count }, () => signIn(email, 'nope')));
    await guess(WRONG_PER_GUESSER - 1);
    expect((await signIn(email, password)).status).toBe(200);
    expect((await guess(30)).filter(({ status }) => status === 401)).toHaveLength(19);
  });

  test('200 people behind one address register and each mistype, while a spray of guesses is stopped', async () => {
    const clubhouse = '198.51.100.7';
    const emails = Array.from({ length: 200 }, (_, nth) => `member${nth}@example.com`);
    const statusesOf = async (calls) => [...new Set((await Promise.all(calls)).map(({ status }) => status))];
    const join = (email) =>
      server.client().post('/auth/register', { email, password, displayName: 'Member' }, from(clubhouse));
    expect(await statusesOf(emails.map(join))).toEqual([200]);
    expect(await statusesOf(emails.map((email) => signIn(email, 'typo', clubhouse)))).toEqual([401]);
    expect((await signIn(emails[0], password, clubhouse)).status).toBe(200);

    const spray = emails.slice(0, WRONG_PER_ADDRESS - emails.length);
    await Promise.all(spray.map((email) => signIn(email, 'guess', clubhouse)));
    expect((await signIn(emails[199], 'guess', clubhouse)).status).toBe(429);
    expect((await signIn(emails[199], password, '203.0.113.9')).status).toBe(200);
  }, 180_000);
});
