import { CHANGE_KEY_DAYS, CHANGE_KEYS_PER_USER, deleteExpired } from './expiry';
import { DAY, holes, iso, NOW, serverForTests } from './testing/fixtures';

const server = serverForTests();
const sweepAfter = (days) => deleteExpired({ db: server.db, now: () => NOW + days * DAY });
const rowsOf = (table, { id }) => server.db.selectFrom(table).selectAll().where('user_id', '=', id).execute();

test('an idempotency key stops a repeat for a year, and is then deleted', async () => {
  const ana = await server.signUp('Ana');
  const rename = (displayName) => ana.post('/me', { displayName }, { 'idempotency-key': 'one' });
  await rename('First');
  for (const days of [0, 150, 300, CHANGE_KEY_DAYS - 1]) {
    server.clock.now = NOW + days * DAY;
    await sweepAfter(days);
    expect((await rename('Repeat')).body.displayName).toBe('First');
  }
  await sweepAfter(CHANGE_KEY_DAYS);
  expect(await rowsOf('applied_changes', ana)).toEqual([]);
});

test('a flood of keys loses its sender’s oldest, and nobody else’s', async () => {
  const [ana, eve] = [await server.signUp('Ana'), await server.signUp('Eve')];
  const key = (user, nth) => ({ user_id: user.id, key: `key ${nth}`, applied_at: iso(NOW + nth) });
  const rows = [key(ana, 0), ...holes(CHANGE_KEYS_PER_USER + 2).map((nth) => key(eve, nth))];
  while (rows.length > 0)
    await server.db.insertInto('applied_changes').values(rows.splice(0, 5000)).execute();
  await sweepAfter(1);
  const kept = (await rowsOf('applied_changes', eve)).map(({ applied_at }) => applied_at).sort();
  expect([kept.length, kept[0]]).toEqual([CHANGE_KEYS_PER_USER, iso(NOW + 3)]);
  expect(await rowsOf('applied_changes', ana)).toHaveLength(1);
});

test('a session of the first release, whose last use is unknown, gets its 180 days from the upgrade', async () => {
  const ana = await server.signUp('Ana');
  await server.db
    .updateTable('sessions')
    .set({ created_at: iso(0), used_at: null })
    .execute();
  await sweepAfter(0);
  await sweepAfter(179);
  expect(await rowsOf('sessions', ana)).toHaveLength(1);
  await sweepAfter(180);
  expect(await rowsOf('sessions', ana)).toEqual([]);
});
