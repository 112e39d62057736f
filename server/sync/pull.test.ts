import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { newEpoch } from '../db/migrations';
import {
  card,
  courseBody,
  createGroup,
  DAY,
  guest,
  holes,
  iso,
  league,
  NOW,
  roundBody,
  score,
  serverForTests,
} from '../testing/fixtures';

const server = serverForTests({ callsPerMinute: 1e6 });
const NOTHING = { groups: [], courses: [], rounds: [], entries: [], deletedRoundIds: [] };
const idsOf = (records) => records.map(({ id }) => id);

/** Each call gives the pages since the call before. */
function follow(user) {
  let cursor = '';
  return async () => {
    const pages = [];
    do {
      pages.push(await user.read(`/sync?since=${cursor}`));
      cursor = pages.at(-1).cursor;
    } while (pages.at(-1).hasMore);
    return { ...pages[0], pages, all: (kind) => pages.flatMap(({ changes }) => changes[kind]) };
  };
}

test('a first pull has everything that the user may see, and an unchanged poll has nothing', async () => {
  const { ana, ben, group, course, createRound } = await league(server);
  const [round, deleted] = [await createRound([[ben]]), await createRound([[ben]])];
  await round.enter(ben, [score(ben, 1, 4)]);
  await ana.send(`${deleted.url}/delete`);
  await ana.send('/rounds', roundBody(course, null, [[ana]]));

  const first = await ben.read('/sync');
  expect(first).toEqual({
    cursor: expect.stringMatching(/^[\w.-]+$/),
    hasMore: false,
    serverTime: iso(NOW),
    groupIds: [group.id],
    changes: {
      profile: ben.profile,
      groups: [await ben.read(group.url)],
      courses: [course],
      rounds: [await round.load()],
      entries: (await ben.read(`${round.url}/entries`)).entries,
      deletedRoundIds: [deleted.id],
    },
  });
  await ana.send(`${round.url}/start`);
  const { cursor, serverTime } = first;
  expect(await ben.read(`/sync?since=${cursor}`)).toEqual({
    cursor,
    hasMore: false,
    serverTime,
    changes: NOTHING,
  });
});

test('a later pull has only what changed', async () => {
  const { ben, cal, createRound } = await league(server);
  const round = await createRound([[ben]]);
  await round.enter(ben, [score(ben, 1, 4)]);
  const pull = follow(cal);
  await pull();
  const entry = score(ben, 2, 5);
  await round.enter(ben, [entry]);
  expect((await pull()).changes).toEqual({ ...NOTHING, entries: [expect.objectContaining(entry)] });
});

test('a group that is left is dropped, and one that is joined comes from the start', async () => {
  const { ana, ben, group, createRound } = await league(server);
  const old = await createRound([[ana]]);
  const pull = follow(ben);
  await pull();
  await ana.send(`${group.url}/removals`, { playerKey: ben.id });
  await old.enter(ana, [score(ana, 1, 4)]);
  const dropped = await pull();
  expect([dropped.groupIds, dropped.changes, dropped.reset]).toEqual([[], NOTHING, undefined]);
  await ana.send(`${group.url}/removals/undo`, { playerKey: ben.id });
  await ben.send(`/invites/${group.code}/accept`);
  expect(await pull()).toMatchObject({
    groupIds: [group.id],
    changes: { rounds: [{ id: old.id }], entries: [{}] },
  });
});

test('a round completed over a week ago comes without its entries, unless one is held', async () => {
  const { ana, ben, createRound } = await league(server);
  const rounds = [await createRound([[ben]]), await createRound([[ben]]), await createRound([[ben]])];
  const [done, disputed, live] = rounds;
  for (const round of rounds) await round.enter(ben, card(ben, 4, holes(round === live ? 17 : 18)));
  await disputed.enter(ben, [score(ben, 1, 3, NOW)]);
  const withEntries = async () =>
    new Set((await ben.read('/sync')).changes.entries.map(({ roundId }) => roundId));
  expect(await withEntries()).toEqual(new Set(idsOf(rounds)));

  server.clock.now += 8 * DAY;
  expect(await withEntries()).toEqual(new Set([disputed.id, live.id]));
  const pull = follow(ana);
  await pull();
  const same = score(ben, 1, 4, NOW);
  await done.enter(ben, [same]);
  expect(idsOf((await pull()).changes.entries)).toEqual([same.id]);
});

test('pages hold about a megabyte and miss nothing, even when writes come between them', async () => {
  const { ana, ben, course, createRound } = await league(server);
  const other = await createGroup(ana, [ben]);
  const sent = [];
  const rounds = [];
  for (const nth of holes(60)) rounds.push(await createRound([[guest(`Guest ${nth}`), ben]]));
  const enter = async (round, count) => {
    const scores = holes(count).map((nth) => score(ben, (nth % 17) + 1, 4, nth));
    sent.push(...idsOf(scores));
    await round.enter(ben, scores);
  };
  for (const round of [rounds[3], rounds[59], rounds[20]]) await enter(round, 3000);
  const elsewhere = await ana.send('/rounds', roundBody(course, other.id, [[ben]]));

  const pages = [await ben.read('/sync')];
  await enter(rounds[0], 5);
  while (pages.at(-1).hasMore) pages.push(await ben.read(`/sync?since=${pages.at(-1).cursor}`));
  const all = (kind) => idsOf(pages.flatMap(({ changes }) => changes[kind]));
  expect(pages.map(({ reset }) => reset)).toEqual([undefined, undefined, undefined]);
  expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(1_050_000);
  expect(all('entries')).toEqual(sent);
  expect(new Set(all('rounds'))).toEqual(new Set([...idsOf(rounds), elsewhere.id]));
});

test('a reader misses nothing among eight concurrent writers', async () => {
  const { ana, ben, createRound } = await league(server);
  const rounds = await Promise.all(holes(8).map(() => createRound([[ana]])));
  const cards = rounds.map(() => card(ana, 4));
  let writing = true;
  const writers = Promise.all(
    rounds.map(async (round, nth) => {
      for (const entry of cards[nth]) await round.enter(ana, [entry]);
    }),
  ).finally(() => (writing = false));
  const pull = follow(ben);
  const seen = [];
  for (; writing; await setImmediate()) seen.push(...(await pull()).all('entries'));
  await writers;
  seen.push(...(await pull()).all('entries'));
  expect(idsOf(seen).sort()).toEqual(idsOf(cards.flat()).sort());
});

describe('a command with a cursor', () => {
  test('brings the changes in its reply, its course among them even on a repeat', async () => {
    const { ben, group } = await league(server);
    const [body, key] = [courseBody(), { 'idempotency-key': randomUUID() }];
    const first = (await ben.post('/courses?since=', body, key)).body.sync;
    const again = (await ben.post(`/courses?since=${first.cursor}`, body, key)).body.sync;
    expect(first).toMatchObject({ groupIds: [group.id], changes: { courses: [{ id: body.id }] } });
    expect(again).toMatchObject({
      cursor: first.cursor,
      changes: { courses: [{ id: body.id }], groups: [] },
    });
  });

  test.each(['yesterday', '2027-05-22T08:00:00Z', 'a.me_1', 'a.me_99999999999_00000000', '%00'])(
    'the cursor %s is refused, and nothing is written',
    async (since) => {
      const ana = await server.signUp('Ana');
      expect((await ana.get(`/sync?since=${since}`)).status).toBe(400);
      expect((await ana.post(`/me?since=${since}`, { displayName: 'Changed' })).status).toBe(400);
      expect(await ana.read('/me')).toEqual(ana.profile);
    },
  );
});

describe('a restored database', () => {
  /** Gives a function that puts the tables back as they are now, as copying a file back would. */
  async function copyTables() {
    const tables = ['scopes', 'commits', 'memberships', 'groups', 'rounds', 'entries'];
    const copies = await Promise.all(
      tables.map((table) => server.db.selectFrom(table).selectAll().execute()),
    );
    return async () => {
      for (const [nth, table] of tables.entries()) {
        await server.db.deleteFrom(table).execute();
        for (let start = 0; start < copies[nth].length; start += 1000) {
          await server.db
            .insertInto(table)
            .values(copies[nth].slice(start, start + 1000))
            .execute();
        }
      }
    };
  }

  test('a new epoch makes a phone pull afresh, once', async () => {
    const { ben } = await league(server);
    const pull = follow(ben);
    const before = await pull();
    await server.db.updateTable('meta').set({ epoch: newEpoch() }).execute();
    expect(await pull()).toMatchObject({ reset: true, changes: before.changes });
    expect((await pull()).reset).toBeUndefined();
  });

  test('every phone that saw lost changes notices, even after new ones have taken their versions', async () => {
    const { ana, ben, cal, dee, createRound } = await league(server);
    const round = await createRound([[ben]]);
    const [early, late, asleep, founder] = [ben, cal, dee, ana].map(follow);
    await asleep();
    const putBack = await copyTables();
    await createGroup(ana);
    await founder();
    await round.enter(ben, card(ben, 4, [1, 2]));
    await Promise.all([early(), late()]);

    await putBack();
    expect((await early()).reset).toBe(true);
    await round.enter(ben, card(ben, 5, [1, 2, 3]));
    expect(await late()).toMatchObject({ reset: true, changes: { entries: [{}, {}, {}] } });
    expect((await founder()).reset).toBe(true);
    const woken = await asleep();
    expect([woken.reset, woken.changes.entries.length]).toEqual([undefined, 3]);
  });

  test('a made-up cursor resets only the phone that sent it', async () => {
    const { ana, ben } = await league(server);
    const [mine, theirs] = [await ana.read('/sync'), await ben.read('/sync')];
    expect((await ana.read(`/sync?since=${mine.cursor.replace(/_\d+_/g, '_9999_')}`)).reset).toBe(true);
    expect((await ben.read(`/sync?since=${theirs.cursor}`)).cursor).toBe(theirs.cursor);
  });
});
