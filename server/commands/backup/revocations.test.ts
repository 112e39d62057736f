import { join } from 'node:path';
import { installations, PASSWORD } from '../../../integration/testing/installation';
import { sqliteFile } from '../../db/open';
import { card, courseBody, createGroup, league } from '../../testing/fixtures';
import { withSqlite } from './files';

const install = installations();
const change = { currentPassword: PASSWORD, newPassword: 'a better one' };

async function backUp(site, name) {
  await site.run('backup', name);
  return join(site.folder, name);
}

async function restore(site, file) {
  await site.stop();
  expect(await site.run('restore', file)).toMatchObject({
    code: 0,
    output: expect.not.stringContaining('damaged'),
  });
  await site.start();
}

const logIn = (site, email, password) => site.client().post('/auth/login', { email, password });
const passwordsOf = async (site, email) =>
  [await logIn(site, email, PASSWORD), await logIn(site, email, change.newPassword)].map(
    ({ status }) => status,
  );
const statuses = (...users) => Promise.all(users.map(async (user) => (await user.get('/me')).status));

test('a restore revives no token, password, account or link, and ends none that stood', async () => {
  const site = await (await install()).start();
  site.env.PUBLIC_URL = 'https://golf.example.com';
  const { ana, ben, cal, dee, group, createRound } = await league(site);
  const otherGroup = await createGroup(dee);
  const round = await createRound([[ana, cal]]);
  await round.enter(ana, [...card(ana, 5), ...card(cal, 4)]);
  const eve = await site.signUp('Eve', 'eve@example.com');
  const thief = site.client((await logIn(site, 'eve@example.com', PASSWORD)).body.token);
  const token = (await site.run('reset-password', 'eve@example.com', '--link')).output.split('/').at(-1);
  const file = await backUp(site, 'monday.sqlite');

  await ben.send('/auth/logout');
  await eve.send('/me/password', change);
  await cal.send('/me/delete', { password: PASSWORD });
  await ana.send(`${group.url}/invites/withdraw`);
  const { rows } = await round.board();
  await restore(site, file);

  expect(await statuses(ben, thief, cal, ana, dee, eve)).toEqual([401, 401, 401, 200, 200, 200]);
  expect((await site.client().post('/auth/reset', { token, newPassword: 'taken over' })).status).toBe(404);
  expect(await passwordsOf(site, 'eve@example.com')).toEqual([401, 200]);
  expect((await eve.get(`/invites/${group.code}`)).status).toBe(404);
  expect((await eve.get(`/invites/${otherGroup.code}`)).status).toBe(200);
  expect((await round.board()).rows).toEqual(rows);
  expect((await site.run('accounts', 'Cal')).output).toBe('No account matches.');
});

test('nor does a later backup, restored after one that was too old', async () => {
  const site = await (await install()).start();
  const ana = await site.signUp('Ana', 'ana@example.com');
  const monday = await backUp(site, 'monday.sqlite');
  const ben = await site.signUp('Ben');
  const thursday = await backUp(site, 'thursday.sqlite');
  await ana.send('/me/password', change);
  await ben.send('/me/delete', { password: PASSWORD });

  await restore(site, monday);
  await restore(site, thursday);
  expect([await statuses(ana, ben), await passwordsOf(site, 'ana@example.com')]).toEqual([
    [200, 401],
    [401, 200],
  ]);
});

test('a removed course stays removed, whichever backups are restored', async () => {
  const site = await (await install()).start();
  const ana = await site.signUp('Ana');
  const monday = await backUp(site, 'monday.sqlite');
  const [junk, real] = [await ana.send('/courses', courseBody()), await ana.send('/courses', courseBody())];
  const thursday = await backUp(site, 'thursday.sqlite');
  await site.run('remove-course', junk.id);

  for (const files of [[thursday], [monday, thursday]]) {
    for (const file of files) await restore(site, file);
    expect((await ana.read(`/courses?q=${junk.name}`)).courses).toEqual([real]);
  }
});

test('a database left behind by a move gives its old passwords to no newer backup', async () => {
  const [left, moved] = [await (await install()).start(), await install()];
  const ana = await left.signUp('Ana', 'ana@example.com');
  await moved.run('restore', await backUp(left, 'move.sqlite'));
  await (await moved.start()).client(ana.token).send('/me/password', change);
  await restore(left, await backUp(moved, 'back.sqlite'));
  expect(await passwordsOf(left, 'ana@example.com')).toEqual([401, 200]);
});

test('on SQLite, going back from a newer release still honours what it revoked', async () => {
  const site = await (await install({ cluster: null })).start();
  const ana = await site.signUp('Ana');
  const file = await backUp(site, 'before.sqlite');
  await ana.send('/auth/logout');
  withSqlite(sqliteFile(site.location.dataDir), (sqlite) =>
    sqlite.exec('update meta set schema_version = 999'),
  );
  await restore(site, file);
  expect(await statuses(ana)).toEqual([401]);
});
