import { randomUUID } from 'node:crypto';
import { roundData } from '@/presenters/roundData';
import { Sessions } from '@/services/session/Sessions';
import { enter } from '@/services/store/scoring';
import { courseBody, DAY, holes, roundBody, serverForTests } from '../server/testing/fixtures';
import { MemoryStorage } from './testing/memoryStorage';
import { StandIn } from './testing/standIn';

const server = serverForTests();
const password = 'a long password';
const opened = [];
afterEach(() =>
  Promise.all(opened.splice(0).map((sessions) => sessions.state.getState().session?.sync.stop())),
);

async function account(displayName) {
  const email = `${randomUUID()}@example.com`;
  const { token, profile } = await server.client().send('/auth/register', { email, password, displayName });
  return { id: profile.id, login: { email, password }, ...server.client(token) };
}

function handset() {
  const [storage, keychain, line] = [new MemoryStorage(), new MemoryStorage(), new StandIn(server)];
  const sessions = new Sessions({
    storage: storage.open(),
    secrets: keychain.open(),
    newId: randomUUID,
    now: () => server.clock.now,
    http: { baseURL: 'https://golf.test', adapter: line.adapter },
    followDevice: () => () => {},
  });
  opened.push(sessions);
  async function signIn(user) {
    await sessions.signIn('login', user.login);
    const { session } = sessions.state.getState();
    await session.sync.syncNow();
    return session;
  }
  const reaches = (phase) =>
    new Promise((resolve) => sessions.state.subscribe((state) => state.phase === phase && resolve(state)));
  return { storage, keychain, line, sessions, signIn, reaches };
}

async function anaOnTheCourse() {
  const ana = await account('Ana');
  const round = await ana.send('/rounds', roundBody(await ana.send('/courses', courseBody()), null, [[ana]]));
  const phone = handset();
  const session = await phone.signIn(ana);
  const score = () => enter(session.store, round.id, { playerKey: ana.id, hole: 1, strokes: 5 });
  const entries = async () => (await ana.read(`/rounds/${round.id}/entries`)).entries;
  return { ana, round, phone, session, score, entries };
}

test('scores queued when the session expires are kept from the next user, and sent when theirs returns', async () => {
  const { ana, phone, session, score, entries } = await anaOnTheCourse();
  server.clock.now += 90 * DAY;
  await ana.read('/me');
  server.clock.now += 90 * DAY;
  score();
  const signedOut = phone.reaches('signedOut');
  await session.sync.syncNow();
  expect(await signedOut).toEqual({ phase: 'signedOut', expired: true, holdsUnsaved: false });
  expect(phone.keychain.data.size).toBe(0);

  phone.line.requests = [];
  const bens = await phone.signIn(await account('Ben'));
  expect(bens.store.state.getState()).toMatchObject({ queue: [], view: { profile: { displayName: 'Ben' } } });
  expect(bens.store.view.rounds).toEqual({});
  expect(phone.line.requests.filter(({ url }) => url.includes('/scores'))).toEqual([]);
  await phone.sessions.signOut();
  expect(await entries()).toEqual([]);

  await phone.signIn(ana);
  expect(await entries()).toMatchObject([{ strokes: 5, enteredBy: ana.id }]);
});

test('scores that full storage refused outlast an expired session', async () => {
  const { ana, phone, session, score, entries } = await anaOnTheCourse();
  await session.api.post('/auth/logout');
  phone.storage.full = true;
  score();
  const signedOut = phone.reaches('signedOut');
  await session.sync.syncNow();
  expect(await signedOut).toMatchObject({ holdsUnsaved: true });

  const bens = await phone.signIn(await account('Ben'));
  expect(bens.store.state.getState().queue).toEqual([]);
  await phone.sessions.signOut();

  phone.keychain.full = true;
  await phone.signIn(ana);
  expect(await entries()).toMatchObject([{ strokes: 5, enteredBy: ana.id }]);
});

test('signing in with full storage says so, and works once there is room', async () => {
  const [ana, phone] = [await account('Ana'), handset()];
  phone.keychain.full = true;
  await expect(phone.signIn(ana)).rejects.toThrow('This phone’s storage is full or failing.');
  phone.keychain.full = false;
  expect((await phone.signIn(ana)).store.view.profile.id).toBe(ana.id);
});

test('signing out with scores pending keeps them', async () => {
  const { ana, phone, score, entries } = await anaOnTheCourse();
  phone.line.offline = true;
  score();
  await phone.sessions.signOut();
  phone.line.offline = false;
  await phone.signIn(ana);
  expect(await entries()).toHaveLength(1);
});

test('signing out with nothing pending leaves nothing of the user on the phone', async () => {
  const { ana, phone } = await anaOnTheCourse();
  await phone.sessions.signOut();
  expect([...phone.storage.data.keys()].filter((key) => key.includes(ana.id))).toEqual([]);
  expect(phone.keychain.data.size).toBe(0);
});

test('the app reopens signed in with no connection', async () => {
  const { ana, round, phone, session, score } = await anaOnTheCourse();
  phone.line.offline = true;
  score();
  await session.sync.stop();
  await phone.sessions.resume();
  const { store } = phone.sessions.state.getState().session;
  expect(store).not.toBe(session.store);
  expect(roundData(store.view, round.id).scores.strokes[ana.id][0]).toBe(5);
});

test('data from a newer app is refused, not overwritten', async () => {
  const phone = handset();
  phone.storage.data.set('format', '99');
  await phone.sessions.resume();
  expect(phone.sessions.state.getState()).toEqual({
    phase: 'failed',
    message: expect.stringContaining('newer'),
  });
  expect(phone.storage.data.get('format')).toBe('99');
});

test('a phone that has signed in before is not locked out by guesses from its own network', async () => {
  const [ana, phone] = [await account('Ana'), handset()];
  await phone.signIn(ana);
  await phone.sessions.signOut();
  await Promise.all(
    holes(20).map(() => server.client().post('/auth/login', { ...ana.login, password: 'guess' })),
  );
  await expect(handset().signIn(ana)).rejects.toMatchObject({ status: 429 });
  expect((await phone.signIn(ana)).store.view.profile.id).toBe(ana.id);
});
