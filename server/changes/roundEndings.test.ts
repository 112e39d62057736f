import { randomUUID } from 'node:crypto';
import { ballsOf } from '@/golf/balls';
import {
  card,
  DAY,
  guest,
  holes,
  iso,
  league,
  MINUTE,
  NOW,
  score,
  serverForTests,
} from '../testing/fixtures';

const server = serverForTests();

test('a foursome that had no signal all day counts, though it was marked as no-shows', async () => {
  const { ana, ben, cal, createRound } = await league(server);
  const round = await createRound([[ana], [ben, cal]]);
  await round.enter(ana, card(ana, 5));
  await ana.send(`${round.url}/end`, { noShows: [ben.id, cal.id] });
  server.clock.now += DAY;
  expect(new Set(await round.enter(ben, [...card(ben, 4), ...card(cal, 6)]))).toEqual(new Set(['applied']));
  expect((await round.load()).result.winners).toEqual([ben.id]);
});

test.each(['skins', 'bestBall', 'scramble'])(
  'so does one that an edit took out of a game of %s',
  async (format) => {
    const { ana, ben, createRound } = await league(server);
    const [first, second] = [ana, ben].map((user) => [
      user,
      ...['Sam', 'Liz', 'Tom'].map((name) => guest(name)),
    ]);
    const round = await createRound([first, second], { format });
    const [kept, taken] = round.body.foursomes;
    const [ball] = ballsOf(round.body, taken);
    await round.enter(ana, card(ana, 5));
    await ana.send(`${round.url}/end`);
    await ana.send(round.url, { ...round.body, foursomes: [kept] });
    expect(new Set(await round.enter(ben, card(ball, 4)))).toEqual(new Set(['applied']));
    expect((await round.load()).foursomes).toMatchObject([kept, taken]);
    expect(await round.row(ben)).toMatchObject({ gross: 72, rank: 1 });
  },
);

test('a scorer marks a mate as out, which completes a round that waited only for them', async () => {
  const { ben, cal, dee, createRound } = await league(server);
  const round = await createRound([[ben, cal], [dee]]);
  await round.enter(ben, [...card(ben, 4), score(cal, 1, 4)]);
  await round.enter(dee, card(dee, 5));
  const mark = { playerKey: cal.id, out: true };
  expect((await dee.post(`${round.url}/out`, mark)).status).toBe(403);
  expect((await ben.send(`${round.url}/out`, mark)).state).toBe('completed');
  expect(await round.row(cal)).toMatchObject({ out: true, gross: 106 });
  expect((await ben.post(`${round.url}/out`, { ...mark, out: false })).status).toBe(403);
});

test('someone who is out blocks no scoring, confirmed or not', async () => {
  const { ana, ben, cal, createRound } = await league(server);
  const round = await createRound([[ben, cal]], { confirm: false });
  await ben.send(`${round.url}/confirmations`, { entries: [{ playerKey: ben.id }] });
  await ana.send(`${round.url}/out`, { playerKey: cal.id, out: true });
  expect(await round.enter(ben, [score(ben, 1, 4)])).toEqual(['applied']);
});

describe('an open card', () => {
  test('keeps the round live until every scorer has finished theirs', async () => {
    const { ben, cal, createRound } = await league(server);
    const round = await createRound([[ben], [cal]]);
    for (const user of [ben, cal]) await round.enter(user, card(user, 4), { cardOpen: true });
    expect((await ben.send(`${round.url}/finish`)).state).toBe('live');
    expect(await round.enter(cal, [score(cal, 18, 3, NOW)], { cardOpen: true })).toEqual(['applied']);
    expect((await cal.send(`${round.url}/finish`)).result.winners).toEqual([cal.id]);
  });

  test('does not stop a plain batch from completing the round', async () => {
    const { ben, createRound } = await league(server);
    const round = await createRound([[ben]]);
    await round.enter(ben, card(ben, 4), { cardOpen: true });
    await round.enter(ben, []);
    expect((await round.load()).state).toBe('completed');
  });
});

describe('after the end', () => {
  async function ended() {
    const people = await league(server);
    const { ana, ben, cal, createRound } = people;
    const round = await createRound([[ben, cal]]);
    const par = { ...score(ben, 18, 4, 1), filledAt: iso(NOW - 1) };
    await round.enter(cal, [...card(ben, 4, holes(17)), par, ...card(cal, 4, holes(17))]);
    await ana.send(`${round.url}/end`);
    return { ...people, round };
  }

  test('a 7 entered in time replaces a par that was only filled in', async () => {
    const { ben, round } = await ended();
    expect(await round.enter(ben, [score(ben, 18, 7)])).toEqual(['applied']);
    expect((await round.row(ben)).gross).toBe(75);
  });

  test('a back-dated score for an empty hole is held once 48 hours have passed', async () => {
    const { cal, round } = await ended();
    server.clock.now += 2 * DAY + MINUTE;
    expect(await round.enter(cal, [score(cal, 18, 2)])).toEqual(['held']);
    expect(await round.board()).toMatchObject({ provisional: true, rows: [{ gross: 72 }, { gross: 74 }] });
  });

  test('a dismissal can be undone', async () => {
    const { ana, ben, round } = await ended();
    const late = score(ben, 1, 3, NOW + 1);
    await round.enter(ben, [late]);
    const dismissed = await ana.send(`${round.url}/held`, { entryId: late.id, acceptAs: null });
    expect(dismissed).toMatchObject({ heldIds: [], dismissedIds: [late.id] });
    const undone = await ana.send(`${round.url}/reviews/undo`, { entryIds: [late.id] });
    expect(undone).toMatchObject({ heldIds: [late.id], dismissedIds: [] });
  });

  test('reopening lets what was held count, and the round end again', async () => {
    const { ana, ben, cal, round } = await ended();
    await round.enter(ben, [score(ben, 1, 6, NOW + 1)]);
    expect(await ana.send(`${round.url}/reopen`)).toMatchObject({ state: 'live', result: null, heldIds: [] });
    await round.enter(cal, [score(cal, 18, 4, NOW)]);
    expect(await round.board()).toMatchObject({ winners: [cal.id], rows: [{ gross: 72 }, { gross: 74 }] });
  });

  test('a void round keeps its scores and counts for nothing until that is undone', async () => {
    const { ana, ben, round } = await ended();
    await ana.send(`${round.url}/void`, { void: true });
    expect(await round.board()).toMatchObject({ void: true, winners: [], rows: [{ gross: 72 }, {}] });
    expect((await ben.read('/me/stats')).rounds).toBe(0);
    await ana.send(`${round.url}/void`, { void: false });
    expect([(await round.board()).winners, (await ben.read('/me/stats')).rounds]).toEqual([[ben.id], 1]);
  });
});

test('a rained-off round ends on the holes that all have finished, a late foursome included', async () => {
  const { ana, ben, createRound } = await league(server);
  const sam = guest('Sam');
  const round = await createRound([[ana, sam], [ben]]);
  await ana.send(`${round.url}/start`);
  expect((await ana.post(`${round.url}/end`, { shorten: true })).status).toBe(409);
  await round.enter(ana, [...card(ana, 5, holes(14)), ...card(sam, 6, holes(12))]);
  await ana.send(`${round.url}/end`, { shorten: true, noShows: [ben.id] });
  expect(await round.board()).toMatchObject({ holesCounted: 12, rows: [{ gross: 60 }, { gross: 72 }, {}] });
  await round.enter(ben, card(ben, 4, holes(10)));
  expect(await round.board()).toMatchObject({ holesCounted: 10, winners: [ben.id] });
});

test('any of its players sets a foursome’s starting hole, and the latest stands', async () => {
  const { ben, cal, createRound } = await league(server);
  const round = await createRound([[ben, cal]], { format: 'skins' });
  const start = (user, startHole, at) =>
    user.send(`${round.url}/start-hole`, {
      foursomeId: round.body.foursomes[0].id,
      startHole,
      updatedAt: iso(at),
    });
  await start(ben, 10, NOW - 1);
  expect((await start(cal, 4, NOW - MINUTE)).foursomes[0].startHole).toBe(10);
  expect((await ben.post(`${round.url}/start-hole`, { foursomeId: randomUUID(), startHole: 1 })).status).toBe(
    400,
  );
});

test('a picked-up ball is a net double bogey, with or without its number', async () => {
  const { ana, createRound } = await league(server);
  const sam = guest('Sam', 1);
  const round = await createRound([[sam]]);
  await round.enter(
    ana,
    [score(sam, 1, undefined), score(sam, 2, 6)].map((each) => ({ ...each, pickedUp: true })),
  );
  expect(await round.row(sam)).toMatchObject({ gross: 13, net: 12, pickedUpHoles: [1, 2] });
});

test('a guessed start gives way to earlier holes that its phone had not seen, and to a start that is set', async () => {
  const { ben, cal, createRound } = await league(server);
  const round = await createRound([[ben, cal]]);
  const foursomeId = (await round.load()).foursomes[0].id;
  const start = async (user, startHole, minutesAgo, guessed) => {
    const body = { foursomeId, startHole, updatedAt: iso(NOW - minutesAgo * MINUTE), guessed };
    return (await user.send(`${round.url}/start-hole`, body)).foursomes[0].startHole;
  };
  expect(await start(ben, 10, 60, true)).toBe(10);
  await round.enter(ben, [score(ben, 10, 4, NOW - 60 * MINUTE)]);
  expect(await start(cal, 13, 20, true)).toBe(10);
  expect(await start(cal, 9, 10, false)).toBe(9);
  expect(await start(ben, 10, 60, true)).toBe(9);
});
