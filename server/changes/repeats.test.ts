import { randomUUID } from 'node:crypto';
import { courseBody, createGroup, league, roundBody, score, serverForTests } from '../testing/fixtures';

const server = serverForTests();
const newKey = () => ({ 'idempotency-key': randomUUID() });

describe.each(['courses', 'groups', 'rounds'])('creating %s', (kind) => {
  async function creation() {
    const { ana, ben, course } = await league(server);
    const bodyFor = (user) =>
      ({
        courses: courseBody(),
        groups: { id: randomUUID(), name: 'Dawn Patrol' },
        rounds: roundBody(course, null, [[user]]),
      })[kind];
    return { ana, ben, bodyFor };
  }

  test('the same create, many times at once, gives one record and a 2xx each time', async () => {
    const { ana, bodyFor } = await creation();
    const body = bodyFor(ana);
    const records = await Promise.all(Array.from({ length: 6 }, () => ana.send(`/${kind}`, body)));
    records.push(await ana.send(`/${kind}`, { ...body, id: body.id.toUpperCase(), name: 'Another name' }));
    expect(records).toEqual(Array(7).fill(await ana.read(`/${kind}/${body.id}`)));
  });

  test('two people who use one id get one record, and the loser takes nothing over', async () => {
    const { ana, ben, bodyFor } = await creation();
    const id = randomUUID();
    const create = (user) => user.post(`/${kind}`, { ...bodyFor(user), id, name: user.profile.displayName });
    const replies = await Promise.all([ana, ben].map(create));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const [winner, loser] = replies[0].status === 200 ? [ana, ben] : [ben, ana];
    expect((await create(loser)).status).toBe(409);
    expect((await winner.read(`/${kind}/${id}`)).name).toBe(winner.profile.displayName);
  });
});

test('a group with a user’s id gets nothing of that user', async () => {
  const { ana, ben, course } = await league(server);
  await ana.send('/rounds', roundBody(course, null, [[ana]]));
  await ben.send('/groups', { id: ana.id, name: 'Mine' });
  expect((await ben.read('/sync')).changes.rounds).toEqual([]);
  expect((await ana.read('/groups')).groups).toHaveLength(1);
});

test('an entry’s id in one round takes nothing from another', async () => {
  const { ben, cal, createRound } = await league(server);
  const [bens, cals] = [await createRound([[ben]]), await createRound([[cal]])];
  const entry = score(ben, 1, 4);
  await bens.enter(ben, [entry]);
  await cals.enter(cal, [{ ...score(cal, 1, 9), id: entry.id }]);
  expect([(await bens.row(ben)).gross, (await cals.row(cal)).gross]).toEqual([4, 9]);
});

test('an entry sent again with its id in capitals is the same entry', async () => {
  const { ben, createRound } = await league(server);
  const round = await createRound([[ben]]);
  const entry = score(ben, 1, 4);
  await round.enter(ben, [entry]);
  const again = { ...entry, id: entry.id.toUpperCase() };
  const { results } = await ben.send(`${round.url}/scores`, { scores: [{ ...again, strokes: 9 }, again] });
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'applied']);
  expect((await ben.read('/sync')).changes.entries).toMatchObject([{ id: entry.id, strokes: 4 }]);
});

test('a deleted round is not revived by creating it again', async () => {
  const { ana, ben, createRound } = await league(server);
  const round = await createRound([[ben]]);
  expect(await ana.send(`${round.url}/delete`)).toEqual({});
  expect((await ana.post('/rounds', round.body)).status).toBe(404);
  expect((await ana.get(round.url)).status).toBe(404);
  expect((await ben.post(`${round.url}/scores`, { scores: [] })).status).toBe(404);
});

describe('an Idempotency-Key', () => {
  test('keeps a resent change from undoing a later one', async () => {
    const { ana, ben, createRound } = await league(server);
    const round = await createRound([[ben]]);
    const key = newKey();
    await ana.post(`${round.url}/start`, {}, key);
    await ana.send(`${round.url}/revert`);
    expect(await ana.post(`${round.url}/start`, {}, key)).toMatchObject({
      status: 200,
      body: { state: 'upcoming' },
    });
  });

  test('is not used up by a refusal, nor by another user', async () => {
    const { ana, ben, group } = await league(server);
    const key = newKey();
    const rename = (user, name) => user.post(group.url, { name }, key);
    await rename(ana, 'First');
    expect((await rename(ben, 'Second')).status).toBe(403);
    await ana.send(`${group.url}/admins`, { playerKey: ben.id });
    expect((await rename(ben, 'Second')).body.name).toBe('Second');
  });

  test('answers 2xx, and shows nothing, once the round is deleted or the group left', async () => {
    const { ana, ben, course } = await league(server);
    const group = await createGroup(ana, [ben]);
    await ana.send(`${group.url}/admins`, { playerKey: ben.id });
    const [kept, dropped] = [1, 2].map(() => roundBody(course, group.id, [[ben]]));
    const changes = [
      ['/rounds', kept, newKey()],
      ['/rounds', dropped, newKey()],
      [`/rounds/${dropped.id}/delete`, {}, newKey()],
      [`${group.url}/removals`, { playerKey: ana.id }, newKey()],
    ];
    for (const change of changes) expect((await ana.post(...change)).status).toBe(200);
    for (const change of changes) {
      const { status, body } = await ana.post(...change);
      expect([status, body]).toEqual([200, {}]);
    }
  });
});
