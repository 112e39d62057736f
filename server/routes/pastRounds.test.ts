import { guest, league, roundBody, score, serverForTests } from '../testing/fixtures';

const server = serverForTests();
const fives = Array(9).fill(5);

async function pastRound(changes = {}) {
  const { ana, ben, group, course } = await league(server);
  const sum = guest('=1+1', -2.2);
  const drawn = roundBody(course, group.id, [[ben, sum]]);
  drawn.foursomes[0].playerRefs[0].indexUsed = 30;
  const cards = [
    { playerKey: ben.id, strokes: fives },
    { playerKey: sum.playerKey, strokes: [null, ...fives.slice(1)] },
  ];
  return { ana, ben, group, body: { ...drawn, name: 'Zoë’s cup', nine: 'back', cards, ...changes } };
}

test('a round made with its cards is complete, and changes no usual player’s index', async () => {
  const { ana, ben, group, body } = await pastRound();
  const round = await ana.send('/rounds', body);
  expect(round).toMatchObject({ state: 'completed', result: { winners: [ben.id] } });
  const { players } = await ana.read(group.url);
  expect(players).toContainEqual(
    expect.objectContaining({ name: 'Ben', handicapIndex: ben.profile.handicapIndex }),
  );
  expect(players).toContainEqual(expect.objectContaining({ name: '=1+1', handicapIndex: -2.2 }));

  await ana.send(`/rounds/${body.id}/scores`, { scores: [score(ben, 10, 4)] });
  expect((await ben.read(`/rounds/${body.id}/leaderboard`)).rows[0]).toMatchObject({
    name: 'Ben',
    gross: 44,
  });
});

test('another admin who brings the same round adds nothing', async () => {
  const { ana, ben, group, body } = await pastRound();
  await ana.send('/rounds', body);
  expect((await ben.post('/rounds', body)).status).toBe(403);
  await ana.send(`${group.url}/admins`, { playerKey: ben.id });
  await ben.send('/rounds', body);
  expect((await ben.read('/rounds')).rounds).toHaveLength(1);
});

test.each([
  [(card) => [{ ...card, strokes: [4, 4] }], /Ben’s card needs 9 holes/],
  [(card) => [{ ...card, strokes: Array(9).fill(16) }], /from 1 to 15/],
  [(card) => [card, card], /Ben has two cards/],
  [(card) => [{ ...card, playerKey: guest('Sam').playerKey }], /a player in the round/],
  [() => [], /no scores/],
])('wrong cards make no round: %#', async (cardsFrom, message) => {
  const { ana, body } = await pastRound();
  const reply = await ana.post('/rounds', { ...body, cards: cardsFrom(body.cards[0]) });
  expect([reply.status, reply.body.message]).toEqual([400, expect.stringMatching(message)]);
  expect((await ana.read('/rounds')).rounds).toEqual([]);
});

test('results come as a spreadsheet’s file, in which a name stays text', async () => {
  const { ana, ben, body } = await pastRound();
  await ana.send('/rounds', body);
  const { headers, body: text } = await ben.get(`/rounds/${body.id}/results.csv`);
  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': expect.stringContaining('Zo%C3%AB%20s%20cup.csv'),
    'cache-control': 'no-store',
  });
  expect(text.split('\r\n')).toEqual([
    '\ufeffRank,Player,Foursome,Tees,Index,Playing handicap,10,11,12,13,14,15,16,17,18,Gross,Net',
    '1,Ben,1,White,30,15,5,5,5,5,5,5,5,5,5,45,30',
    '2,"\'=1+1",1,White,-2.2,-1,,5,5,5,5,5,5,5,5,46,47',
    '',
  ]);
});
