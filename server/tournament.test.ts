import { card, league, score, serverForTests } from './testing/fixtures';

const server = serverForTests();

test('a tournament runs from creation to its winner, and a second phone follows it', async () => {
  const { ana, ben, cal, createRound } = await league(server);
  const round = await createRound([[ana, ben], [cal]]);
  const first = await cal.read('/sync');
  expect(first.changes.rounds).toEqual([await round.load()]);

  const pushed = await ben.send(`${round.url}/scores?since=`, { scores: [score(ana, 1, 5)] });
  expect(pushed.results).toEqual([{ id: expect.any(String), status: 'applied' }]);
  expect(pushed.sync.changes.entries).toHaveLength(1);

  await round.enter(ana, [...card(ana, 5), ...card(ben, 4)]);
  await round.enter(cal, card(cal, 6));
  expect(await round.board()).toMatchObject({ state: 'completed', winners: [ben.id] });

  const second = await cal.read(`/sync?since=${first.cursor}`);
  expect(second.changes.entries).toHaveLength(55);
  expect(second.changes.rounds[0].result.winners).toEqual([ben.id]);
});
