import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/contract/limits';
import {
  card,
  courseBody,
  guest,
  holes,
  league,
  roundBody,
  score,
  serverForTests,
} from '../testing/fixtures';

const server = serverForTests();
const refsOf = (round) => round.foursomes.flatMap(({ playerRefs }) => playerRefs);
const guests = (count) => holes(count).map((nth) => guest(`Guest ${nth}`));

/** The round's body with other line-ups, in the foursomes that it has. */
function regroup({ body }, draw) {
  const { foursomes } = roundBody({ tees: [{}] }, null, draw);
  return {
    ...body,
    foursomes: foursomes.map((each, nth) => ({ ...each, id: body.foursomes[nth]?.id ?? each.id })),
  };
}

describe('creating', () => {
  test('a tournament starts upcoming, with members unconfirmed and guests confirmed', async () => {
    const { ana, ben, group, course } = await league(server);
    const sam = guest('Sam', 20.1);
    const body = roundBody(course, group.id, [[ben, sam, ana]], { teeTime: '2027-05-23T09:30:00+01:00' });
    const round = await ana.send('/rounds', body);
    expect(round).toMatchObject({
      ...body,
      teeTime: '2027-05-23T08:30:00.000Z',
      state: 'upcoming',
      ownerId: ana.id,
    });
    expect(refsOf(round).map(({ confirmed }) => confirmed)).toEqual([false, true, false]);
    expect(await ben.read('/rounds')).toEqual({ rounds: [round] });
    expect((await ben.read(group.url)).players).toContainEqual({
      playerKey: sam.playerKey,
      kind: 'guest',
      name: 'Sam',
      handicapIndex: 20.1,
    });
  });

  test('acceptance 5: a solo round takes three named guests, and is its owner’s alone', async () => {
    const { ana, ben, course } = await league(server);
    const create = (players) => ben.post('/rounds', roundBody(course, null, players));
    expect((await create([[ben, ...guests(3)], guests(1)])).body.message).toMatch(/at most 3 guests/);
    expect((await create([[ben, guest('  ')]])).body.message).toBe('Enter the guest’s name.');
    expect((await create([[ben, guest('x'.repeat(21))]])).status).toBe(400);
    expect((await create([[ben, ana]])).status).toBe(400);

    const { body: round } = await create([[ben, ...guests(3)]]);
    expect(refsOf(round).every(({ confirmed }) => confirmed)).toBe(true);
    expect((await ana.get(`/rounds/${round.id}`)).status).toBe(404);
    expect(await ana.read('/rounds')).toEqual({ rounds: [] });
  });

  test('a round that cannot be played is refused', async () => {
    const { ana, ben, group, course } = await league(server);
    const stranger = await server.signUp('Eve');
    for (const [draw, overrides, status] of [
      [[guests(5)], {}, 400],
      [[], {}, 400],
      [[[ben], [ben]], {}, 400],
      [[[stranger]], {}, 400],
      [[guests(4)], { format: 'niners' }, 400],
      [[guests(2)], { format: 'sixes' }, 400],
      [[guests(3)], { format: 'bestBall' }, 400],
      [[guests(2)], { format: 'wolf' }, 400],
      [[[ben]], { format: 'house' }, 400],
      [[[ben]], { format: 'scramble' }, 400],
      [[[ben]], { allowancePct: 101 }, 400],
      [[[ben]], { teeTime: 'Saturday' }, 400],
      [[[ben]], { teeTime: '2027-02-30T08:00:00Z' }, 400],
      [[[ben]], { teeId: randomUUID() }, 400],
      [[[ben]], { courseId: randomUUID() }, 404],
    ]) {
      const reply = await ana.post('/rounds', roundBody(course, group.id, draw, overrides));
      expect([overrides, reply.status]).toEqual([overrides, status]);
    }
    expect(await ana.read('/rounds')).toEqual({ rounds: [] });
  });

  test('a round holds 288 players and no more', async () => {
    const { ana, group, course } = await league(server);
    const field = holes(LIMITS.playersPerRound / 4).map(() => guests(4));
    expect(refsOf(await ana.send('/rounds', roundBody(course, group.id, field)))).toHaveLength(288);
    expect(await ana.post('/rounds', roundBody(course, group.id, [...field, [ana]]))).toMatchObject({
      status: 413,
      body: { message: 'A round has at most 288 players.' },
    });
  });
});

describe('handicaps', () => {
  test('acceptance 2: index 10.0 at 85% on slope 130 plays off 10, whatever is later edited', async () => {
    const { ana, ben, createRound } = await league(server);
    const details = courseBody({ tees: [{ id: randomUUID(), name: 'Blue', rating: 72, slope: 130 }] });
    await ana.send('/courses', details);
    await ben.send('/me', { handicapIndex: 10 });
    const plus = guest('Pro', -2.2);
    const venue = { courseId: details.id, teeId: details.tees[0].id };
    const round = await createRound([[ben, plus]], { ...venue, allowancePct: 85 });
    await ben.send('/me', { handicapIndex: 30 });
    await ana.send(`/courses/${details.id}`, { ...details, tees: [{ ...details.tees[0], slope: 155 }] });
    expect((await round.board()).rows.map(({ playingHandicap }) => playingHandicap)).toEqual([10, -3]);
  });

  test('acceptance 3: scoring is blocked by name until everyone is confirmed', async () => {
    const { ana, ben, cal, createRound } = await league(server);
    const round = await createRound([[ana, ben, guest('Sam')], [cal]], { confirm: false });
    const confirm = (user) =>
      user.send(`${round.url}/confirmations`, { entries: [{ playerKey: user.id, indexUsed: null }] });
    const scores = [score(ana, 1, 4)];
    await confirm(ana);
    expect(await ana.post(`${round.url}/scores`, { scores })).toMatchObject({
      status: 409,
      body: { code: 'unconfirmed', message: expect.stringMatching(/: Ben and Cal\.$/) },
    });
    await confirm(ben);
    await confirm(cal);
    expect(await round.enter(ana, scores)).toEqual(['applied']);
  });

  test('a player’s own change waits for an admin, and once live only an admin changes an index', async () => {
    const { ana, ben, cal, group, createRound } = await league(server);
    const round = await createRound([[ben, cal]], { confirm: false });
    const confirm = (user, indexUsed, player = ben) =>
      user.post(`${round.url}/confirmations`, { entries: [{ playerKey: player.id, indexUsed }] });
    const refAfter = async (reply) => refsOf((await reply).body)[0];

    expect((await confirm(cal, null)).status).toBe(403);
    expect(await refAfter(confirm(ben, 25))).toMatchObject({ indexUsed: 25, confirmed: false });
    expect(await refAfter(confirm(ben, 25))).toMatchObject({ confirmed: false });
    expect(await refAfter(confirm(ana, 22))).toMatchObject({ indexUsed: 22, confirmed: true });
    expect((await ana.read(group.url)).players[1].handicapIndex).toBe(22);

    await ana.send(`${round.url}/start`);
    expect((await confirm(ben, 30)).status).toBe(403);
    expect((await confirm(cal, null, cal)).status).toBe(200);
    expect(await refAfter(confirm(ana, 18))).toMatchObject({ indexUsed: 18, confirmed: true });
  });

  test('a player added to a live round is confirmed', async () => {
    const { ana, ben, cal, dee, createRound } = await league(server);
    const round = await createRound([[ben]]);
    expect(refsOf(await ana.send(round.url, regroup(round, [[ben, cal]])))[1].confirmed).toBe(false);
    await ana.send(`${round.url}/start`);
    expect(refsOf(await ana.send(round.url, regroup(round, [[ben, dee]])))[1].confirmed).toBe(true);
  });

  test('an admin’s correction after the round works the result out again', async () => {
    const { ana, ben, cal, createRound } = await league(server);
    const round = await createRound([[ben, cal]]);
    await round.enter(ben, [...card(ben, 4), ...card(cal, 5)]);
    const entries = [{ playerKey: cal.id, indexUsed: 19 }];
    expect((await cal.post(`${round.url}/confirmations`, { entries })).status).toBe(403);
    expect((await ana.send(`${round.url}/confirmations`, { entries })).result.winners).toEqual([cal.id]);
  });
});

describe('states', () => {
  test('acceptance 8: a live round returns to Upcoming only while it has no score', async () => {
    const { ana, ben, createRound } = await league(server);
    const round = await createRound([[ben]]);
    expect((await ana.send(`${round.url}/start`)).state).toBe('live');
    expect((await ana.send(`${round.url}/revert`)).state).toBe('upcoming');
    await round.enter(ben, [score(ben, 1, 4, 1000)]);
    expect((await round.load()).state).toBe('live');
    expect((await ana.post(`${round.url}/revert`)).status).toBe(409);
    expect((await ben.post(`${round.url}/revert`)).status).toBe(403);
    await round.enter(ben, [score(ben, 1, null, 2000)]);
    expect((await ana.send(`${round.url}/revert`)).state).toBe('upcoming');
  });

  test('a revert that races the first score never leaves an upcoming round with a score', async () => {
    const { ana, ben, createRound } = await league(server);
    for (const hole of holes(10)) {
      const round = await createRound([[ben]]);
      await ana.send(`${round.url}/start`);
      await Promise.all([round.enter(ben, [score(ben, hole, 4)]), ana.post(`${round.url}/revert`)]);
      expect(await round.board()).toMatchObject({ state: 'live', rows: [{ thru: 1 }] });
    }
  });

  test('ending counts each missing hole as net double bogey, and stores no score for it', async () => {
    const { ana, ben, dee, createRound } = await league(server);
    const sam = guest('Sam', 18);
    const round = await createRound([[ben, sam, dee]]);
    expect((await ana.post(`${round.url}/end`)).status).toBe(409);
    await round.enter(ben, [...card(ben, 4), ...card(sam, 5, holes(16))]);
    const ended = await ana.send(`${round.url}/end`, { noShows: [dee.id] });
    expect(ended.result.rows).toEqual([
      { playerKey: ben.id, gross: 72, net: 72, points: 0, rank: 1 },
      { playerKey: sam.playerKey, gross: 94, net: 76, points: 0, rank: 2 },
      { playerKey: dee.id, gross: null, net: null, points: 0, rank: null },
    ]);
    expect(await round.row(sam)).toMatchObject({ thru: 16, filledHoles: [17, 18] });
    expect((await ana.read(`${round.url}/entries`)).entries).toHaveLength(34);

    expect(await ana.send(`${round.url}/end`)).toEqual(ended);
    for (const path of ['/start', '/revert', '/delete']) {
      expect((await ana.post(round.url + path, round.body)).status).toBe(409);
    }
  });
});

describe('line-ups', () => {
  test('scores queued before a player was moved still land', async () => {
    const { ana, ben, cal, dee, createRound } = await league(server);
    const round = await createRound([[ben, cal], [dee]]);
    await round.enter(ben, [score(cal, 1, 4)]);
    await ana.send(round.url, regroup(round, [[ben], [dee, cal]]));
    expect(await round.enter(ben, [score(cal, 2, 4), score(dee, 1, 4)])).toEqual(['applied', 'rejected']);
    expect(await round.enter(dee, [score(cal, 3, 4)])).toEqual(['applied']);
  });

  test('the game and line-up can be corrected after a score, but its player stays in', async () => {
    const { ana, createRound } = await league(server);
    const [first, second] = [guests(4), guests(4)];
    const round = await createRound([first, second], { format: 'bestBall' });
    await round.enter(ana, [score(first[0], 1, 4)]);
    const edit = async (body) => (await ana.post(round.url, body)).status;
    expect(await edit({ ...round.body, allowancePct: 80, format: 'skins' })).toBe(200);
    expect(await edit(regroup(round, [first.toReversed(), second]))).toBe(200);
    expect(await edit(regroup(round, [[ana, ...first.slice(1)], second]))).toBe(409);
    expect(await edit({ ...round.body, nine: 'back' })).toBe(409);
    expect(await edit({ ...round.body, format: 'scramble' })).toBe(409);
  });

  test('taking out the only player who has not finished completes the round', async () => {
    const { ana, ben, cal, createRound } = await league(server);
    const round = await createRound([[ben, cal]]);
    await round.enter(ben, card(ben, 4));
    expect((await ana.send(round.url, regroup(round, [[ben]]))).state).toBe('completed');
  });
});
