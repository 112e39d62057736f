import { card, league, MINUTE, NOW, score, serverForTests } from '../testing/fixtures';
import { startTestServer } from '../testing/server';

const server = serverForTests();

/** Another process on the same database, which starts some minutes after NOW and stops again. */
async function processAt(minutes) {
  server.clock.now = NOW + minutes * MINUTE;
  const { app, close } = await startTestServer({ db: server.db, now: () => server.clock.now });
  await app.listen({ host: '127.0.0.1', port: 0 });
  await close();
}

test('a full card that nobody finishes completes its round ten minutes after its last entry', async () => {
  const { ben, createRound } = await league(server);
  const round = await createRound([[ben]]);
  await round.enter(ben, card(ben, 4), { cardOpen: true });
  await processAt(9);
  expect(await round.enter(ben, [score(ben, 18, 7, NOW)], { cardOpen: true })).toEqual(['applied']);
  await processAt(18);
  expect((await round.load()).state).toBe('live');

  const { cursor } = await ben.read('/sync');
  await Promise.all([processAt(19), processAt(19)]);
  const { changes } = await ben.read(`/sync?since=${cursor}`);
  expect(changes.rounds).toMatchObject([{ state: 'completed', result: { rows: [{ gross: 75 }] } }]);
});

test('a lapsed card leaves the round to those still playing, and does not hold up their finish', async () => {
  const { ben, cal, createRound } = await league(server);
  const round = await createRound([[ben], [cal]]);
  await round.enter(ben, card(ben, 4), { cardOpen: true });
  await processAt(30);
  expect(await round.load()).toMatchObject({ state: 'live' });
  await round.enter(cal, card(cal, 5), { cardOpen: true });
  expect((await cal.send(`${round.url}/finish`)).state).toBe('completed');
});
