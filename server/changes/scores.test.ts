import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/contract/limits';
import {
  card,
  DAY,
  guest,
  holes,
  HOUR,
  iso,
  league,
  MINUTE,
  NOW,
  score,
  serverForTests,
} from '../testing/fixtures';

const server = serverForTests();

/** Ben and Cal play together, and Dee behind them. */
async function medal() {
  const club = await league(server);
  const round = await club.createRound([[club.ben, club.cal], [club.dee]]);
  return { ...club, round, gross: async (player) => (await round.row(player)).gross };
}

const pick = (round, hole, partnerKey, at = NOW - MINUTE) => ({
  id: randomUUID(),
  foursomeId: round.body.foursomes[0].id,
  hole,
  partnerKey,
  updatedAt: iso(at),
});

describe('a batch', () => {
  test('one bad item is rejected alone, with a message', async () => {
    const { ben, cal, dee, round } = await medal();
    const scores = [
      score(cal, 1, 15),
      score(ben, 1, 16),
      score(ben, 1, 0),
      score(ben, 1, 4.5),
      score(ben, 19, 4),
      score(dee, 1, 4),
      score(guest('Nobody'), 1, 4),
      { ...score(ben, 2, 4), updatedAt: 'now' },
    ];
    const wolfPicks = [pick(round, 1, null)];
    const { results } = await ben.send(`${round.url}/scores`, { scores: [...scores, null], wolfPicks });
    const rejected = (id) => ({ id, status: 'rejected', message: expect.stringMatching(/\.$/) });
    expect(results).toEqual([
      { id: scores[0].id, status: 'applied' },
      ...[...scores.slice(1), { id: '' }, ...wolfPicks].map(({ id }) => rejected(id)),
    ]);
    expect((await round.board()).rows.map(({ thru }) => thru)).toEqual([1, 0, 0]);
  });

  test('holds 3,000 items and no more', async () => {
    const { ben, round, gross } = await medal();
    const scores = holes(LIMITS.batchItems + 1).map((nth) => score(ben, 1, (nth % 15) + 1, nth));
    expect((await ben.post(`${round.url}/scores`, { scores })).status).toBe(413);
    expect(await round.enter(ben, scores.slice(1))).toEqual([...Array(2999).fill('superseded'), 'applied']);
    expect(await gross(ben)).toBe(2);
  });

  test('a resend stores nothing twice, and an id cannot be given another value', async () => {
    const { ben, cal, round } = await medal();
    const entry = score(ben, 1, 4);
    const sent = await Promise.all([1, 2, 3].map(() => round.enter(ben, [entry, entry])));
    expect(new Set(sent.flat())).toEqual(new Set(['applied']));
    expect(await round.enter(cal, [{ ...entry, strokes: 9 }])).toEqual(['rejected']);
    const { entries } = await cal.read(`${round.url}/entries`);
    expect(entries).toEqual([{ ...entry, roundId: round.id, enteredBy: ben.id }]);
  });

  test('completion is judged after the whole batch', async () => {
    const { ben, createRound } = await league(server);
    const round = await createRound([[ben]]);
    await round.enter(ben, [...card(ben, 4), score(ben, 18, null, NOW)]);
    expect(await round.board()).toMatchObject({ state: 'live', winners: [] });
    server.clock.now += HOUR;
    await round.enter(ben, [score(ben, 18, 9, NOW + 1), score(ben, 18, 3, NOW + 2)]);
    expect(await round.board()).toMatchObject({ state: 'completed', rows: [{ gross: 71 }] });
  });
});

describe('two values for one hole', () => {
  test('the latest stamp wins in either order of arrival, and replaced values are kept', async () => {
    const { ben, cal, round, gross } = await medal();
    expect(await round.enter(ben, [score(ben, 1, 4, NOW - 10)])).toEqual(['applied']);
    expect(await round.enter(cal, [score(ben, 1, 7, NOW - 20)])).toEqual(['superseded']);
    expect(await round.enter(cal, [score(ben, 1, 5, NOW - 5)])).toEqual(['applied']);
    expect(await gross(ben)).toBe(5);
    expect((await ben.read(`${round.url}/entries`)).entries.map(({ strokes }) => strokes)).toEqual([4, 7, 5]);
  });

  test('a tie goes to the greater id', async () => {
    const { ben, round } = await medal();
    const withId = (digit, strokes) => ({ ...score(ben, 1, strokes), id: digit + randomUUID().slice(1) });
    expect(await round.enter(ben, [withId('f', 4), withId('0', 5)])).toEqual(['applied', 'superseded']);
  });

  test('a stamp from the future is lowered, can be corrected, and does not win again when resent', async () => {
    const { ben, cal, round, gross } = await medal();
    const early = score(ben, 1, 9, NOW + DAY);
    expect(await round.enter(ben, [early])).toEqual(['applied']);
    server.clock.now += MINUTE;
    expect(await round.enter(cal, [score(ben, 1, 4, server.clock.now)])).toEqual(['applied']);
    server.clock.now += MINUTE;
    expect(await round.enter(ben, [early])).toEqual(['superseded']);
    expect(await gross(ben)).toBe(4);
  });

  test('lowered stamps keep their order, in one batch or in several', async () => {
    const { ben, cal, round, gross } = await medal();
    await round.enter(ben, [score(ben, 1, 6, NOW + DAY + 2), score(ben, 1, 5, NOW + DAY + 1)]);
    await round.enter(ben, [score(cal, 1, 6, NOW + DAY + 2)]);
    server.clock.now += MINUTE;
    expect(await round.enter(ben, [score(cal, 1, 5, NOW + DAY + 1)])).toEqual(['superseded']);
    expect([await gross(ben), await gross(cal)]).toEqual([6, 6]);
  });

  test('a correction lowered on to the stamp that it corrects still wins', async () => {
    const { ben, round, gross } = await medal();
    const first = { ...score(ben, 1, 5, NOW), id: `ffffffff${randomUUID().slice(8)}` };
    await round.enter(ben, [score(ben, 1, 6, NOW + 1)]);
    expect(await round.enter(ben, [first])).toEqual(['superseded']);
    expect(await gross(ben)).toBe(6);
  });
});

describe('after completion', () => {
  async function ended() {
    const club = await medal();
    await club.round.enter(club.ben, [...card(club.ben, 4, holes(17)), ...card(club.cal, 4)]);
    await club.ana.send(`${club.round.url}/end`);
    server.clock.now += HOUR;
    return club;
  }

  test('the stored value again changes nothing', async () => {
    const { ben, cal, round } = await ended();
    const before = await round.load();
    expect(await round.enter(cal, [score(ben, 1, 4, NOW + MINUTE)])).toEqual(['applied']);
    expect(await round.load()).toEqual(before);
  });

  test('an empty hole takes a score entered before the end, and the result is worked out again', async () => {
    const { ben, cal, round } = await ended();
    expect((await round.board()).winners).toEqual([cal.id]);
    expect(await round.enter(ben, [score(ben, 18, 3)])).toEqual(['applied']);
    expect((await round.load()).result.winners).toEqual([ben.id]);
  });

  test('any other score is held until an admin accepts or dismisses it', async () => {
    const { ana, ben, cal, round, gross } = await ended();
    const late = [score(ben, 18, 3, NOW + MINUTE), score(cal, 1, 9, NOW - 1), score(cal, 2, null, NOW - 1)];
    const { result } = await round.load();
    expect(await round.enter(ben, late)).toEqual(['held', 'held', 'held']);
    expect(await round.enter(ben, late)).toEqual(['held', 'held', 'held']);
    expect((await round.load()).result).toEqual(result);

    const review = (entry, acceptAs) => ana.send(`${round.url}/held`, { entryId: entry.id, acceptAs });
    await review(late[0], randomUUID());
    await review(late[1], null);
    expect((await review(late[1], randomUUID())).heldIds).toEqual([late[2].id]);
    expect([await gross(ben), await gross(cal)]).toEqual([71, 72]);
    // An accepted value stands as a new entry, which supersedes the held one.
    expect(await round.enter(ben, late)).toEqual(['superseded', 'superseded', 'held']);
  });

  test('a player’s newer word replaces their held one', async () => {
    const { ben, round } = await ended();
    await round.enter(ben, [score(ben, 1, 6, NOW + 1)]);
    await round.enter(ben, [score(ben, 1, 4, NOW + 2)]);
    expect((await round.load()).heldIds).toEqual([]);
  });

  test('a late score that agrees is not undone by an older one still on its way', async () => {
    const { ana, ben, cal, round, gross } = await ended();
    await round.enter(ben, [score(cal, 1, 4, NOW + 2)]);
    expect(await round.enter(ana, [score(cal, 1, 9, NOW + 1)])).toEqual(['superseded']);
    expect(await gross(cal)).toBe(72);
  });

  test('a par filled in after clearing a score is held', async () => {
    const { ben, round } = await ended();
    const par = { ...score(ben, 1, 5, NOW + 2), filledAt: iso(NOW + MINUTE) };
    expect(await round.enter(ben, [score(ben, 1, null, NOW + 1), par])).toEqual(['superseded', 'held']);
  });

  test('an admin corrects and clears scores, and the round stays completed', async () => {
    const { ana, cal, round, gross } = await ended();
    const corrections = [score(cal, 1, 3, NOW + 1), score(cal, 2, null, NOW + 1)];
    expect(await round.enter(ana, corrections)).toEqual(['applied', 'applied']);
    expect([await gross(cal), (await round.load()).state]).toEqual([73, 'completed']);
  });
});

describe('the leaderboard', () => {
  test('ranks a live round by net against par, with a player who has no score last and blank', async () => {
    const { ben, cal, dee, round } = await medal();
    await round.enter(ben, [score(ben, 1, 5), ...card(cal, 4, [7, 3])]);
    const row = (player, name, rest) => ({
      playerKey: player.id,
      name,
      playingHandicap: 0,
      points: 0,
      matchStatus: null,
      ...rest,
    });
    expect(await round.board()).toMatchObject({
      state: 'live',
      winners: [],
      rows: [
        row(cal, 'Cal', { thru: 2, gross: 8, net: 8, rank: 1 }),
        row(ben, 'Ben', { thru: 1, gross: 5, net: 5, rank: 2 }),
        row(dee, 'Dee', { thru: 0, gross: null, net: null, rank: null }),
      ],
    });
  });

  test('acceptance 10: the last score completes the round, and tied players share the win', async () => {
    const { ben, cal, dee, round } = await medal();
    await round.enter(ben, [...card(ben, 4), ...card(cal, 4)]);
    await round.enter(dee, card(dee, 5));
    const { state, rows, winners } = await round.board();
    expect([state, winners, rows.map(({ rank }) => rank)]).toEqual([
      'completed',
      [ben.id, cal.id],
      [1, 1, 3],
    ]);
  });

  test('acceptance 6: Niners gives 5, 2 and 2 for nets of 4, 5 and 5', async () => {
    const { ben, cal, dee, createRound } = await league(server);
    const round = await createRound([[ben, cal, dee]], { format: 'niners' });
    await round.enter(ben, [score(ben, 1, 4), score(cal, 1, 5), score(dee, 1, 5)]);
    expect((await round.board()).rows.map(({ points }) => points)).toEqual([5, 2, 2]);
  });

  test('acceptance 7: the side that wins holes 1 and 2 is 2 UP, and the other 2 DN', async () => {
    const { ana, ben, cal, dee, createRound } = await league(server);
    const round = await createRound([[ana, ben, cal, dee]], { format: 'bestBall' });
    await round.enter(
      ben,
      [ana, ben, cal, dee].flatMap((player) => card(player, player === ben ? 3 : 4, [1, 2])),
    );
    expect((await round.board()).rows.map(({ matchStatus }) => matchStatus)).toEqual([
      '2 UP',
      '2 UP',
      '2 DN',
      '2 DN',
    ]);
  });

  test('Wolf needs every pick as well as every score, and a late pick is held like a score', async () => {
    const { ben, cal, dee, createRound } = await league(server);
    const round = await createRound([[ben, cal, dee]], { format: 'wolf' });
    const enterPicks = (wolfPicks) => round.enter(cal, [], { wolfPicks });
    await round.enter(ben, [...card(ben, 3), ...card(cal, 4), ...card(dee, 4)]);
    expect(await enterPicks([pick(round, 1, ben.id), pick(round, 1, null)])).toEqual(['rejected', 'applied']);
    expect(await round.board()).toMatchObject({ state: 'live', rows: [{ points: 3 }, {}, {}] });
    await enterPicks(
      holes()
        .slice(1)
        .map((hole) => pick(round, hole, null)),
    );
    expect(await round.board()).toMatchObject({ state: 'completed', winners: [ben.id] });
    expect(await enterPicks([pick(round, 1, dee.id, NOW)])).toEqual(['held']);
  });
});
