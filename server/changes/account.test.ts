import {
  card,
  courseBody,
  DAY,
  guest,
  holes,
  iso,
  league,
  NOW,
  roundBody,
  serverForTests,
} from '../testing/fixtures';
import { PASSWORD } from '../testing/server';

const server = serverForTests();

test('a new name reaches groups and unfinished rounds, and a new index changes no confirmed handicap', async () => {
  const { ana, ben, group, createRound } = await league(server);
  const [past, next] = [await createRound([[ben]]), await createRound([[ben]])];
  await past.enter(ben, card(ben, 5));
  const changed = { displayName: 'Benedict', handicapIndex: 8.4 };
  expect(await ben.send('/me', changed)).toMatchObject({ ...ben.profile, ...changed });

  expect((await ana.read(group.url)).players[1]).toMatchObject({ name: 'Benedict', handicapIndex: 8.4 });
  expect(await next.row(ben)).toMatchObject({ name: 'Benedict', playingHandicap: 0 });
  expect(await past.row(ben)).toMatchObject({ name: 'Ben', playingHandicap: 0 });
  expect((await (await createRound([[ben]])).row(ben)).playingHandicap).toBe(8);
  expect((await ben.send('/me', { handicapIndex: null })).handicapIndex).toBeNull();
});

describe('deleting an account', () => {
  test('leaves other people’s results whole, and no name or solo round behind', async () => {
    const { ana, group, course, createRound } = await league(server);
    const zed = await server.signUp('Zebedee');
    await zed.send(`/invites/${group.code}/accept`);
    const nickname = guest('Zed');
    const [own, claimed] = [await createRound([[ana, zed]]), await createRound([[ana, nickname]])];
    await own.enter(zed, [...card(ana, 5), ...card(zed, 4)]);
    await ana.send(`${claimed.url}/start`);
    await zed.send(`${group.url}/claims`, { playerKey: nickname.playerKey });
    const solo = await zed.send('/rounds', roundBody(course, null, [[zed]]));
    await zed.send(`/rounds/${solo.id}/scores`, { scores: card(zed, 4) });
    // A group that was left earlier still holds the name.
    await zed.send(`${group.url}/removals`, { playerKey: zed.id });
    const { result } = await own.load();

    await zed.send('/me/delete', { password: PASSWORD });
    expect((await zed.get('/me')).status).toBe(401);
    expect((await own.load()).result).toEqual(result);
    expect(await own.row(zed)).toMatchObject({ name: 'Former player', gross: 72, rank: 1 });
    expect((await claimed.row(nickname)).name).toBe('Former player');
    for (const table of ['users', 'groups', 'rounds']) {
      expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toContain('Zeb');
    }
    expect(
      await server.db.selectFrom('entries').selectAll().where('round_id', '=', solo.id).execute(),
    ).toEqual([]);
  });

  test('hands the group to its member of longest standing', async () => {
    const { ana, ben, cal, dee, group } = await league(server);
    await ana.send('/me/delete', { password: PASSWORD });
    expect(await cal.read(group.url)).toMatchObject({
      adminIds: [ben.id],
      memberIds: [ben.id, cal.id, dee.id],
    });
  });
});

describe('stats', () => {
  async function soloPlayer() {
    const ana = await server.signUp('Ana');
    return {
      ana,
      async play(body, scores, daysAgo) {
        const course = await ana.send('/courses', body);
        const details = roundBody(course, null, [[ana]], { teeTime: iso(NOW - daysAgo * DAY) });
        await ana.send('/rounds', details);
        await ana.send(`/rounds/${details.id}/scores`, { scores });
        await ana.send(`/rounds/${details.id}/end`);
        return ana.read('/me/stats');
      },
    };
  }

  test('acceptance 12: two completed rounds give charts but no index, and three give the index', async () => {
    const { ana, play } = await soloPlayer();
    expect(await ana.read('/me/stats')).toMatchObject({ rounds: 0, estimatedIndex: null });
    const rated = (rating) => courseBody({ tees: [{ ...courseBody().tees[0], rating }] });
    await play(rated(74.7), card(ana, 5), 3);
    const afterTwo = await play(rated(74.8), card(ana, 5), 2);
    expect(afterTwo).toMatchObject({
      rounds: 2,
      estimatedIndex: null,
      months: [{ rounds: 2, netToPar: 18 }],
    });
    expect((await play(rated(73.4), card(ana, 5), 1)).estimatedIndex).toBe(13.2);
  });

  test('an 81 and then a round ended early average 81', async () => {
    const { ana, play } = await soloPlayer();
    const course = courseBody();
    await play(course, [...card(ana, 4, holes(9)), ...card(ana, 5, holes().slice(9))], 2);
    expect(await play(course, card(ana, 5, holes(3)), 1)).toMatchObject({
      courses: [{ rounds: 1, averageGross: 81 }],
      months: [{ netToPar: 9 }],
    });
  });

  test('nine holes, and a round ended early, do not count towards the index', async () => {
    const { ana, play } = await soloPlayer();
    await play(courseBody({}, 9), card(ana, 5, holes(9)), 2);
    const stats = await play(courseBody(), card(ana, 3, holes(17)), 1);
    expect(stats).toMatchObject({ rounds: 2, indexRounds: 0 });
    expect(stats.records).toMatchObject({
      eighteen: { bestGross: null },
      nine: { bestGross: { gross: 45 } },
    });
  });
});
