import { league, score, serverForTests } from '../testing/fixtures';
import { addEntries, loadEntries } from './entries';
import { writing } from './scopes';

const server = serverForTests();

async function begun() {
  const { ana, group, createRound } = await league(server);
  const round = await createRound([[ana]]);
  await round.enter(ana, [score(ana, 1, 3)]);
  const strokes = async (db = server.db) => (await loadEntries(db, round.id)).map((entry) => entry.strokes);
  expect(await strokes()).toEqual([3]);
  return { ana, group, round, strokes };
}

test('entries that were read before are not parsed again', async () => {
  const { ana, round, strokes } = await begun();
  const [first] = await loadEntries(server.db, round.id);
  await round.enter(ana, [score(ana, 2, 4)]);
  expect(await strokes()).toEqual([3, 4]);
  expect((await loadEntries(server.db, round.id))[0]).toBe(first);
});

test('what a write read before it was rolled back is forgotten', async () => {
  const { ana, group, round, strokes } = await begun();
  const record = await round.load();
  const failing = writing({ db: server.db, now: Date.now }, [group.id], async (write) => {
    await addEntries(write, record, [score(ana, 2, 9)]);
    throw new Error(String(await strokes(write.db)));
  });
  await expect(failing).rejects.toThrow('3,9');
  await writing({ db: server.db, now: Date.now }, [group.id], (write) =>
    addEntries(write, record, [score(ana, 2, 4)]),
  );
  expect(await strokes()).toEqual([3, 4]);
});

test('another history with as many entries, as after a restore, is read afresh', async () => {
  const { ana, group, round, strokes } = await begun();
  const record = JSON.stringify(score(ana, 1, 7));
  await server.db.updateTable('entries').set({ record }).where('round_id', '=', round.id).execute();
  await server.db.updateTable('commits').set({ tag: '00000000' }).where('scope_id', '=', group.id).execute();
  expect(await strokes()).toEqual([7]);
});

test('entries that another process has deleted are gone', async () => {
  const { round, strokes } = await begun();
  await server.db.deleteFrom('entries').where('round_id', '=', round.id).execute();
  expect(await strokes()).toEqual([]);
});
