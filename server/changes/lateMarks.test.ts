import { randomUUID } from 'node:crypto';
import { card, DAY, holes, iso, league, MINUTE, NOW, score, serverForTests } from '../testing/fixtures';

const server = serverForTests();
const ago = (minutes) => NOW - minutes * MINUTE;

describe('three days after the end', () => {
  async function ended() {
    const people = await league(server);
    const { ana, ben, cal, createRound } = people;
    const round = await createRound([[ben, cal]], { format: 'skins' });
    const wins = [score(ben, 10, 3, NOW), score(cal, 1, 3, NOW)];
    await round.enter(ana, [...card(ben, 4), ...card(cal, 4), ...wins]);
    server.clock.now += 3 * DAY;
    return { ...people, round };
  }

  test('a starting hole is held, and changes the winner once it is accepted', async () => {
    const { ana, ben, cal, round } = await ended();
    const start = { foursomeId: round.body.foursomes[0].id, startHole: 10, updatedAt: iso(ago(5)) };
    const { heldIds } = await cal.send(`${round.url}/start-hole`, start);
    expect(await round.board()).toMatchObject({ provisional: true, winners: [ben.id] });
    await ana.send(`${round.url}/held`, { entryId: heldIds[0], acceptAs: randomUUID() });
    expect(await round.board()).toMatchObject({ provisional: false, winners: [cal.id] });
  });

  test('a mark of out is held, and its dismissal can be undone', async () => {
    const { ana, ben, cal, round } = await ended();
    const mark = { playerKey: cal.id, out: true, updatedAt: iso(ago(5)) };
    const { heldIds } = await ben.send(`${round.url}/out`, mark);
    await ana.send(`${round.url}/held`, { entryId: heldIds[0], acceptAs: null });
    expect((await round.row(cal)).out).toBe(false);
    await ana.send(`${round.url}/reviews/undo`, { entryIds: heldIds });
    await ana.send(`${round.url}/reopen`);
    expect((await round.row(cal)).out).toBe(true);
  });

  test('“Use it anyway” beats a newer word that its author sent unseen', async () => {
    const { ana, ben, round } = await ended();
    const first = score(ben, 2, 6, NOW + 1);
    await round.enter(ben, [first]);
    await round.enter(ben, [score(ben, 2, 7, NOW + 2)]);
    const review = { entryId: first.id, acceptAs: randomUUID(), updatedAt: iso(NOW + DAY) };
    await ana.send(`${round.url}/held`, review);
    expect((await round.row(ben)).gross).toBe(73);
  });
});

test('a guessed start goes back when earlier holes arrive, also after an edit', async () => {
  const { ana, ben, cal, createRound } = await league(server);
  const round = await createRound([[ben, cal]]);
  const foursomeId = round.body.foursomes[0].id;
  await cal.send(`${round.url}/start-hole`, { foursomeId, startHole: 3, guessed: true });
  await round.enter(cal, [score(cal, 3, 4, ago(10))]);
  await ana.send(round.url, { ...round.body, name: 'May Medal', base: round.body });
  expect((await round.load()).foursomes[0].startHole).toBe(3);
  await round.enter(ben, [score(ben, 1, 4, ago(30)), score(ben, 2, 4, ago(20))]);
  expect((await round.load()).foursomes[0].startHole).toBe(1);
});

test('a guessed start stands when a fast clock’s stamps are all lowered to one moment', async () => {
  const { ben, createRound } = await league(server);
  const round = await createRound([[ben]]);
  await ben.send(`${round.url}/start-hole`, {
    foursomeId: round.body.foursomes[0].id,
    startHole: 10,
    guessed: true,
  });
  await round.enter(
    ben,
    holes().map((turn) => score(ben, ((turn + 8) % 18) + 1, 4, NOW + DAY + turn)),
  );
  expect((await round.load()).foursomes[0].startHole).toBe(10);
});

test('a Wolf pick made before a change of foursomes still lands', async () => {
  const { ana, ben, cal, createRound } = await league(server);
  const round = await createRound([[ben, cal, ana]], { format: 'wolf' });
  const [foursome] = round.body.foursomes;
  await ana.send(round.url, {
    ...round.body,
    foursomes: [{ ...foursome, playerRefs: foursome.playerRefs.toReversed() }],
  });
  const pick = {
    id: randomUUID(),
    foursomeId: foursome.id,
    hole: 1,
    partnerKey: ana.id,
    updatedAt: iso(ago(5)),
  };
  expect(await round.enter(ben, [], { wolfPicks: [pick] })).toEqual(['applied']);
});

test('a shortened end still ends the round when unseen scores leave no hole in common', async () => {
  const { ana, ben, createRound } = await league(server);
  const round = await createRound([[ana], [ben]]);
  await round.enter(ana, [score(ana, 1, 4), score(ben, 10, 4)]);
  await ana.send(`${round.url}/end`, { shorten: true, orWhole: true });
  expect(await round.board()).toMatchObject({ state: 'completed', holesCounted: 18 });
  await round.enter(ben, [score(ben, 1, 3)]);
  expect(await round.board()).toMatchObject({ holesCounted: 1, winners: [ben.id] });
});

test('a picked-up ball’s stored number follows a change of allowance', async () => {
  const { ana, createRound } = await league(server);
  const round = await createRound([[ana]]);
  await ana.send(`${round.url}/confirmations`, { entries: [{ playerKey: ana.id, courseHandicap: 18 }] });
  await round.enter(ana, [...card(ana, 4), { ...score(ana, 1, null, NOW), pickedUp: true }]);
  const { result } = await ana.send(round.url, { ...round.body, allowancePct: 0 });
  expect([result.scores.strokes[ana.id][0], result.rows[0].gross]).toEqual([6, 74]);
});

test('late scores that agree with the card, but show where play began, correct the result', async () => {
  const { ben, cal, createRound } = await league(server);
  const round = await createRound([[ben, cal]], { format: 'skins' });
  await cal.send(`${round.url}/start-hole`, {
    foursomeId: round.body.foursomes[0].id,
    startHole: 10,
    guessed: true,
  });
  const wins = [score(ben, 10, 3, NOW), score(cal, 1, 3, NOW)];
  const fromTenth = [10, 11, 12, 13].map((hole) => score(cal, hole, 4, ago(30 - hole)));
  await round.enter(cal, [...fromTenth, ...card(ben, 4), ...card(cal, 4), ...wins]);
  expect((await round.board()).winners).toEqual([cal.id]);
  await round.enter(
    ben,
    holes(4).map((hole) => score(ben, hole, 4, ago(90 - hole))),
  );
  expect((await round.board()).winners).toEqual([ben.id]);
});
