import { sql } from 'kysely';
import { freshDatabase } from '../testing/database';
import { migrate } from './migrations';

let db;
beforeEach(async () => (db = await freshDatabase()));
afterEach(() => db.destroy());

const meta = () => db.selectFrom('meta').selectAll().execute();

test('migrations run once', async () => {
  const before = await meta();
  await Promise.all([migrate(db), migrate(db)]);
  expect(await meta()).toEqual(before);
});

test('a migration that fails leaves nothing behind', async () => {
  await sql`drop table scopes`.execute(db);
  await db.updateTable('meta').set({ schema_version: 0 }).execute();
  await expect(migrate(db)).rejects.toMatchObject({
    message: expect.stringMatching(/commits.* already exists/),
  });
  await expect(db.selectFrom('scopes').selectAll().execute()).rejects.toMatchObject({
    message: expect.stringMatching(/scopes/),
  });
});

test('a newer database is refused', async () => {
  await db.updateTable('meta').set({ schema_version: 999 }).execute();
  await expect(migrate(db)).rejects.toThrow(/written by a newer release/);
});
