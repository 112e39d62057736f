import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer, type User } from './server';

export const NOW = Date.parse('2027-05-22T12:00:00Z');
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const iso = (ms: number) => new Date(ms).toISOString();
export const holes = (count = 18) => Array.from({ length: count }, (_, index) => index + 1);

/** One server for a test file. `server.clock.now` is its time, which starts each test at NOW. */
export function serverForTests(options = {}) {
  const server = { clock: { now: NOW } } as TestServer & { clock: { now: number } };
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ now: () => server.clock.now, ...options }));
  });
  beforeEach(() => {
    server.clock.now = NOW;
  });
  afterAll(() => server.close());
  return server;
}

/** Every hole a par 4, with stroke indexes in hole order. */
export function courseBody(overrides = {}, holeCount = 18) {
  return {
    id: randomUUID(),
    name: 'Heron Marsh',
    town: 'Eastwick',
    holes: holeCount,
    par: holes(holeCount).map(() => 4),
    strokeIndex: holes(holeCount),
    tees: [{ id: randomUUID(), name: 'White', rating: holeCount * 4, slope: 113 }],
    ...overrides,
  };
}

export const guest = (guestName: string, indexUsed: number | null = null) => ({
  playerKey: randomUUID(),
  kind: 'guest',
  profileId: null,
  guestName,
  indexUsed,
});

export const keyOf = (player) => player.playerKey ?? player.id;

const refOf = (player) =>
  player.playerKey ? player : { playerKey: player.id, kind: 'member', profileId: player.id, guestName: null };

/** `foursomes` holds users and guests, a list for each foursome. */
export function roundBody(course, groupId: string | null, foursomes, overrides = {}) {
  return {
    id: randomUUID(),
    groupId,
    name: 'Saturday Medal',
    courseId: course.id,
    teeId: course.tees[0].id,
    teeTime: iso(NOW),
    format: 'stroke',
    allowancePct: 100,
    houseRules: null,
    foursomes: foursomes.map((players) => ({ id: randomUUID(), playerRefs: players.map(refOf) })),
    ...overrides,
  };
}

export const score = (player, hole: number, strokes: number | null, at = NOW - MINUTE) => ({
  id: randomUUID(),
  playerKey: keyOf(player),
  hole,
  strokes,
  updatedAt: iso(at),
});

export const card = (player, strokes: number, holeNumbers = holes()) =>
  holeNumbers.map((hole) => score(player, hole, strokes));

export async function createGroup(admin: User, members: User[] = [], guests = []) {
  const { id } = await admin.send('/groups', { id: randomUUID(), name: 'Saturday Swingers', guests });
  const { code } = await admin.send(`/groups/${id}/invites`);
  for (const member of members) await member.send(`/invites/${code}/accept`);
  return { id, code, url: `/groups/${id}` };
}

/** Ana is the admin of a group with Ben, Cal and Dee. None has an index. */
export async function league(server: TestServer) {
  const [ana, ben, cal, dee] = await Promise.all(
    ['Ana', 'Ben', 'Cal', 'Dee'].map((name) => server.signUp(name)),
  );
  const group = await createGroup(ana, [ben, cal, dee]);
  const course = await ana.send('/courses', courseBody());

  /** Its handicaps are confirmed, unless `confirm` is false. */
  async function createRound(foursomes, { confirm = true, ...overrides } = {}) {
    const body = roundBody(course, group.id, foursomes, overrides);
    const url = `/rounds/${body.id}`;
    const confirmAll = () =>
      ana.send(`${url}/confirmations`, {
        entries: foursomes.flat().map((player) => ({ playerKey: keyOf(player) })),
      });
    await ana.send('/rounds', body);
    if (confirm) await confirmAll();
    return {
      id: body.id,
      url,
      body,
      confirmAll,
      load: () => ana.read(url),
      board: () => ana.read(`${url}/leaderboard`),
      row: async (player) =>
        (await ana.read(`${url}/leaderboard`)).rows.find((row) => row.playerKey === keyOf(player)),
      /** Gives each item's status. */
      enter: async (user: User, scores, rest = {}) =>
        (await user.send(`${url}/scores`, { scores, ...rest })).results.map(({ status }) => status),
    };
  }

  return { ana, ben, cal, dee, group, course, createRound };
}

/** The holder of a round's watch link, or of the scoring link of its `nth` foursome. */
export async function linkHolder(server: TestServer, admin: User, round, nth?: number) {
  const { url, token } = await admin.send(`${round.url}/links`, {
    foursomeId: round.body.foursomes[nth]?.id,
  });
  const client = server.client(token);
  const { profile } = (await client.read('/sync')).changes;
  return { id: profile.id, profile, url, token, ...client };
}
