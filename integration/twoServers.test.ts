import { randomUUID } from 'node:crypto';
import { Sessions } from '@/services/session/Sessions';
import { enter } from '@/services/store/scoring';
import { courseBody, roundBody, serverForTests } from '../server/testing/fixtures';
import release from './fixtures/phone-format-1.json';
import { MemoryStorage } from './testing/memoryStorage';
import { StandIn } from './testing/standIn';

// One database answers at both addresses, so every id is the same on each: the hardest case to keep apart.
const server = serverForTests();
const [LEAGUE, TRIP] = ['https://league.test', 'https://trip.test'];
const opened = [];
const stopAll = () => Promise.all(opened.splice(0).map(({ state }) => state.getState().session?.sync.stop()));
afterEach(stopAll);

class Handset {
  storage = new MemoryStorage();
  keychain = new MemoryStorage();
  lines = { [LEAGUE]: new StandIn(server), [TRIP]: new StandIn(server) };

  async start(baseURL) {
    await stopAll();
    this.sessions = new Sessions({
      storage: this.storage.open(),
      secrets: this.keychain.open(),
      newId: randomUUID,
      now: () => server.clock.now,
      http: { baseURL, adapter: (config) => this.lines[config.baseURL].adapter(config) },
      followDevice: () => () => {},
    });
    opened.push(this.sessions);
    await this.sessions.resume();
    return this;
  }

  get session() {
    return this.sessions.state.getState().session;
  }

  get queue() {
    return this.session.store.state.getState().queue;
  }

  async signIn(login) {
    await this.sessions.signIn('login', login);
    await this.session.sync.syncNow();
  }

  tokensSentTo(address) {
    return new Set(this.lines[address].requests.flatMap(({ headers }) => headers.Authorization ?? []));
  }
}

async function withScoreQueuedForLeague() {
  const login = { email: `${randomUUID()}@example.com`, password: 'a long password' };
  const { token, profile } = await server.client().send('/auth/register', { ...login, displayName: 'Ana' });
  const ana = { id: profile.id, ...server.client(token) };
  const round = await ana.send('/rounds', roundBody(await ana.send('/courses', courseBody()), null, [[ana]]));
  const phone = await new Handset().start(LEAGUE);
  await phone.signIn(login);
  phone.lines[LEAGUE].offline = true;
  enter(phone.session.store, round.id, { playerKey: ana.id, hole: 1, strokes: 5 });
  await phone.session.store.flush();
  const entries = async () => (await ana.read(`/rounds/${round.id}/entries`)).entries;
  return { phone, login, entries };
}

test('a token, data and a queue wait for their own server, and go to no other', async () => {
  const { phone, login, entries } = await withScoreQueuedForLeague();
  await phone.sessions.chooseServer(TRIP);
  expect(phone.session).toBeUndefined();
  await phone.signIn(login);
  expect(phone.queue).toEqual([]);
  await phone.start(LEAGUE);
  expect(phone.sessions.servers.chosen).toBe(TRIP);
  await phone.session.sync.syncNow();
  await phone.sessions.signOut();
  expect(await entries()).toEqual([]);

  await phone.sessions.chooseServer(LEAGUE);
  expect(phone.queue).toHaveLength(1);
  phone.lines[LEAGUE].offline = false;
  await phone.session.sync.syncNow();
  expect(await entries()).toMatchObject([{ strokes: 5 }]);
  const [league, trip] = [phone.tokensSentTo(LEAGUE), phone.tokensSentTo(TRIP)];
  expect([league.size, trip.size, new Set([...league, ...trip]).size]).toEqual([1, 1, 2]);
});

test('a build with another default sends it nothing of the old one', async () => {
  const { phone } = await withScoreQueuedForLeague();
  await phone.start(TRIP);
  expect([phone.session, phone.lines[TRIP].requests]).toEqual([undefined, []]);
  await phone.sessions.chooseServer(LEAGUE);
  expect(phone.queue).toHaveLength(1);
});

test('a token that outlives a reinstall is not taken for another server’s', async () => {
  const { phone } = await withScoreQueuedForLeague();
  phone.storage = new MemoryStorage();
  await phone.start(undefined);
  await phone.sessions.chooseServer(TRIP);
  expect([phone.session, phone.tokensSentTo(TRIP).size]).toEqual([undefined, 0]);
});

test.each(['offline', 'wifiLoginPage'])(
  'a new server that does not answer (%s) changes nothing',
  async (fault) => {
    const { phone } = await withScoreQueuedForLeague();
    phone.lines[TRIP][fault] = true;
    await expect(phone.sessions.chooseServer(TRIP)).rejects.toThrow('No golf server answers at trip.test.');
    expect(phone.sessions.servers.state.getState()).toEqual({ known: [LEAGUE], chosen: LEAGUE });
    expect(phone.queue).toHaveLength(1);
  },
);

test('a store in format 1 and its token belong to the build’s own server, and open whole', async () => {
  const phone = new Handset();
  phone.storage.data = new Map(Object.entries(release.stored));
  const credentials = { token: 'released', profile: release.profile, hasPassword: true };
  phone.keychain.data.set('credentials', JSON.stringify(credentials));
  phone.lines[LEAGUE].wifiLoginPage = true;
  await phone.start(LEAGUE);
  await phone.sessions.chooseServer(TRIP);
  expect(phone.session).toBeUndefined();

  await phone.sessions.chooseServer(LEAGUE);
  await phone.session.sync.syncNow();
  expect(Object.keys(phone.session.store.view.rounds)).toHaveLength(5);
  expect(phone.queue).toHaveLength(2);
  expect([[...phone.tokensSentTo(LEAGUE)], [...phone.tokensSentTo(TRIP)]]).toEqual([['Bearer released'], []]);
});
