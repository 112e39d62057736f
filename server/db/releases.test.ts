import { openDump } from '../testing/database';
import { NOW, score } from '../testing/fixtures';
import { startTestServer } from '../testing/server';

// What Ana's phone held when the fixture was written.
const TOKEN = 'CT2NZ4T18BtFh4jMcRlbfLCqQ_-3XCaf';
const CURSOR = '081eb8e1.4ff69747-fa4d-49aa-bcf7-a3aedf267958_34_633be486.me_2_42ea5d24';
const INVITE = 'a65ea1a05ec948d2595d99dc76f5be70';

test('a database of release 1.0.0 opens whole, and play goes on in it', async () => {
  const server = await startTestServer({ db: await openDump('release-1.0.0.sql'), now: () => NOW });
  const ana = server.client(TOKEN);
  const signedIn = await server
    .client()
    .send('/auth/login', { email: 'ben@example.com', password: 'release one point oh' });
  const { changes } = await server.client(signedIn.token).read('/sync');
  expect(changes.groups[0].players.map(({ name }) => name)).toEqual(['Ana', 'Ben', 'Zoë']);
  expect([changes.rounds.length, changes.entries.length, changes.deletedRoundIds.length]).toEqual([2, 21, 1]);
  expect((await ana.read('/courses?q=heron')).courses).toEqual(changes.courses);
  expect(await server.client().read(`/invites/${INVITE}`)).toEqual({ groupName: 'Saturday Swingers' });
  expect((await ana.read('/rounds')).rounds).toEqual(expect.arrayContaining(changes.rounds));
  const [course] = changes.courses;
  await ana.send(`/courses/${course.id}/delete`);
  expect((await ana.read('/courses?q=heron')).courses).toMatchObject([{ id: course.id, deleted: true }]);

  const [medal, skins] = changes.rounds;
  expect(medal).toMatchObject({ name: 'Spring Medal', state: 'completed', heldIds: [expect.any(String)] });
  expect((await ana.read(`/rounds/${medal.id}/leaderboard`)).rows).toMatchObject([
    { name: 'Ana', gross: 45, net: 36, rank: 1 },
    { name: 'Ben', gross: 38, net: 38, rank: 2 },
  ]);
  expect(await ana.read(`/rounds/${skins.id}/forecast`)).toMatchObject({ tempC: 18.5, precipProb: 0.3 });

  const [ben, zoe] = skins.foursomes[0].playerRefs;
  const scores = [score(ben, 2, 5), score(zoe, 2, 4)];
  const { sync } = await ana.send(`/rounds/${skins.id}/scores?since=${CURSOR}`, { scores });
  expect([sync.reset, sync.changes.entries.length]).toEqual([undefined, 2]);
  expect((await ana.read(`/rounds/${skins.id}/leaderboard`)).rows[0]).toMatchObject({
    name: 'Zoë',
    points: 2,
  });
  await server.close();
  await server.db.destroy();
});
