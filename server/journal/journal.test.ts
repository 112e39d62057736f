import { routes } from '../routes';
import { scene } from '../testing/everyRoute';
import { serverForTests } from '../testing/fixtures';

const server = serverForTests();

const writers = routes
  .filter(({ method, open }) => method === 'POST' && !open)
  .map(({ path }) => `POST ${path}`);

// A write from outside the journal is lost in a restore, and keeps a replay from its place. See `journalled`.
test.each(writers)('whatever %s changes in a group is in its journal', async (route) => {
  const { callers, goodCall } = await scene(server);
  const [{ id }] = (await callers.admin.read('/groups')).groups;
  const { method, url, body } = goodCall(route);
  await callers.admin.call(method, url, body);

  const rows = await server.db
    .selectFrom('journal')
    .selectAll()
    .where('scope_id', '=', id)
    .orderBy('version')
    .execute();
  const head = await server.db.selectFrom('scopes').select('version').where('id', '=', id).executeTakeFirst();
  expect([...rows.map(({ follows }) => follows), head.version]).toEqual([
    0,
    ...rows.map(({ version }) => version),
  ]);
});
