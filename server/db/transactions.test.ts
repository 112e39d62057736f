import { connect } from './open';
import { sqliteDialect } from './sqlite';
import { committed } from './transactions';

let db;
beforeEach(async () => (db = await connect(sqliteDialect(':memory:'))));
afterEach(() => db.destroy());

const stored = async () =>
  (await db.selectFrom('disk_probes').selectAll().execute()).map((row) => row.filler);

const write = (filler: string) =>
  committed(db, async (trx) => {
    await trx.insertInto('disk_probes').values({ filler }).execute();
    if (filler === 'refused') throw new Error(filler);
    return { filler, trx };
  });

test('writes that arrive together share a commit, and each gets its own outcome', async () => {
  const [first, second] = await Promise.all(['first', 'second'].map(write));
  expect([first.filler, second.filler]).toEqual(['first', 'second']);
  expect(first.trx).toBe(second.trx);
  expect((await write('later')).trx).not.toBe(first.trx);
  expect(await stored()).toEqual(['first', 'second', 'later']);
});

test('one that fails leaves nothing behind, and the others are stored once', async () => {
  const outcomes = await Promise.allSettled(['first', 'refused', 'third'].map(write));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await stored()).toEqual(['first', 'third']);
});
