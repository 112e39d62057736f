import { randomUUID } from 'node:crypto';
import { card, guest, holes, league, NOW, score, serverForTests } from '../testing/fixtures';

const server = serverForTests();
const BACK = holes().slice(9);

async function withRedTees() {
  const people = await league(server);
  const par = [...Array(17).fill(4), 5];
  const red = { id: randomUUID(), name: 'Red', par, back: { rating: 39, slope: 113 } };
  await people.ben.send(`/courses/${people.course.id}/tees`, red);
  return { ...people, red };
}

test('a back nine from mixed tees keeps its numbers, and each plays to their own par', async () => {
  const { ana, group, red, createRound } = await withRedTees();
  const [sam, liz] = [
    { ...guest('Sam', 30), courseHandicap: 7 },
    { ...guest('Liz', 10), teeId: red.id },
  ];
  const round = await createRound([[sam, liz]], { nine: 'back' });
  expect(await round.enter(ana, [score(sam, 1, 4)])).toEqual(['rejected']);
  await round.enter(ana, [...card(sam, 5, BACK), ...card(liz, 5, BACK)]);
  expect(await round.board()).toMatchObject({
    winners: [liz.playerKey],
    rows: [
      { playingHandicap: 7, net: 38, netToPar: 1 },
      { playingHandicap: 7, net: 38, netToPar: 2 },
    ],
  });
  expect((await round.load()).foursomes[0].startHole).toBe(10);
  expect((await ana.read(group.url)).players.at(-1)).toMatchObject({ name: 'Liz', teeName: 'Red' });
});

test('a side game has its own board and stored result, on the same scores', async () => {
  const { ana, createRound } = await league(server);
  const [sam, liz] = [guest('Sam', 36), guest('Liz', 0)];
  const skins = { id: randomUUID(), format: 'skins', allowancePct: 0 };
  const round = await createRound([[sam, liz]], { format: 'stableford', sideGames: [skins] });
  await round.enter(ana, [...card(sam, 5), ...card(liz, 4)]);
  expect(await round.board()).toMatchObject({
    winners: [sam.playerKey],
    rows: [{ points: 54 }, { points: 36 }],
  });
  expect((await ana.read(`${round.url}/leaderboard?game=${skins.id}`)).winners).toEqual([liz.playerKey]);
  expect((await round.load()).result.sideGames).toMatchObject([{ id: skins.id, rows: [{ points: 18 }, {}] }]);
  expect((await ana.call('GET', `${round.url}/leaderboard?game=none`)).status).toBe(404);
});

test('a score for any member of a scramble team is the team’s, and stays when they are swapped', async () => {
  const { ana, ben, cal, dee, createRound } = await league(server);
  const round = await createRound(
    [
      [ana, ben],
      [cal, dee],
    ],
    { format: 'scramble' },
  );
  await round.enter(ben, [score(ana, 1, 5), score(ben, 1, 3, NOW), score(ana, 2, 4)]);
  expect([(await round.row(ana)).gross, (await round.row(ben)).gross]).toEqual([7, 7]);
  const [first, second] = structuredClone(round.body.foursomes);
  [first.playerRefs[0], second.playerRefs[0]] = [second.playerRefs[0], first.playerRefs[0]];
  await ana.send(round.url, { ...round.body, foursomes: [first, second] });
  expect([(await round.row(ana)).gross, (await round.row(cal)).gross]).toEqual([null, 7]);
});

test('tees, allowance and format can be corrected after the end', async () => {
  const { ana, red, createRound } = await withRedTees();
  const [sam, liz] = [guest('Sam', 20), guest('Liz', 0)];
  const round = await createRound([[sam, liz]]);
  await round.enter(ana, [...card(sam, 5), ...card(liz, 4)]);
  const resultWith = async (changes) => (await ana.send(round.url, { ...round.body, ...changes })).result;
  expect((await resultWith({ name: 'May Medal' })).winners).toEqual([sam.playerKey]);
  expect((await resultWith({ allowancePct: 80 })).winners).toEqual([liz.playerKey]);
  expect((await resultWith({ format: 'stableford', teeId: red.id })).rows).toMatchObject([
    { points: 39 },
    { points: 37 },
  ]);
});

test('an edit keeps the card, and whatever it does not mention', async () => {
  const { ana, course, createRound } = await league(server);
  const sam = guest('Sam', 20);
  const more = {
    nine: 'front',
    options: { ties: 'countback' },
    sideGames: [{ id: 'skins', format: 'skins' }],
  };
  const round = await createRound([[sam]], more);
  await ana.send(`/courses/${course.id}`, { ...course, tees: [{ ...course.tees[0], rating: 76 }] });
  const { nine, options, sideGames, ...known } = round.body;
  expect(await ana.send(round.url, { ...known, name: 'May Medal' })).toMatchObject(more);
  expect((await round.row(sam)).playingHandicap).toBe(10);
  await ana.send(round.url, { ...known, refreshCard: true });
  expect((await round.row(sam)).playingHandicap).toBe(12);
});

test('a confirmation of a figure that has since changed confirms nothing and restores nothing', async () => {
  const { ana, ben, createRound } = await league(server);
  const round = await createRound([[ben]], { confirm: false });
  const confirm = async (user, entry) =>
    (await user.send(`${round.url}/confirmations`, { entries: [{ playerKey: ben.id, ...entry }] }))
      .foursomes[0].playerRefs[0];
  await confirm(ben, { indexUsed: 30 });
  const stale = { indexUsed: null, seen: { indexUsed: null } };
  expect(await confirm(ana, stale)).toMatchObject({ indexUsed: 30, confirmed: false });
  await confirm(ana, { indexUsed: 12 });
  expect(await confirm(ben, stale)).toMatchObject({ indexUsed: 12, confirmed: true });
});

test.each([
  [{ rating: 70 }, /both a rating and a slope/],
  [{ front: { rating: 71, slope: 120 } }, /18-hole rating/],
  [{ par: [4, 4] }, /2 pars for 18 holes/],
])('tees with %j are refused', async (tee, message) => {
  const { ana, course } = await league(server);
  const reply = await ana.post(`/courses/${course.id}/tees`, { id: randomUUID(), name: 'Gold', ...tee });
  expect(reply).toMatchObject({ status: 400, body: { message: expect.stringMatching(message) } });
});
