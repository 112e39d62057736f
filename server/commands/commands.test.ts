import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { installations, PASSWORD } from '../../integration/testing/installation';
import { version } from '../../package.json';
import { courseBody, HOUR, iso, league } from '../testing/fixtures';

const install = installations();

test('--help names every subcommand, and --version the release', async () => {
  const site = await install();
  expect((await site.run('--help')).output).toMatch(/serve.*backup.*restore.*reset-password.*forecasts/s);
  expect(await site.run('--version')).toEqual({ code: 0, output: version, errors: '' });
});

test.each([
  [['backup', 'out.sqlite'], 'There is no database in'],
  [['reset-password', 'ana@example.com'], 'There is no database in'],
  [['restore', 'missing.sqlite'], 'There is no file missing.sqlite.'],
  [['restore', '..'], 'There is no file ..'],
  [['forecasts', 'a.csv', '--zone', 'Atlantis'], 'Name a zone such as Europe/London'],
  [['bakcup', 'out.sqlite'], '--help” for the commands'],
])('%j fails without a stack trace, and makes no database', async (args, message) => {
  const site = await install({ cluster: null });
  const { code, errors } = await site.run(...args);
  expect([code, errors]).toEqual([1, expect.stringContaining(message)]);
  expect(errors).not.toMatch(/^\s+at /m);
  expect(existsSync(site.location.dataDir)).toBe(false);
});

test('reset-password signs the account out, lifts its lock and prints a password that works', async () => {
  const server = await (await install()).start();
  const [ana, ben] = [await server.signUp('Ana', 'ana@example.com'), await server.signUp('Ben')];
  const signIn = async (password) =>
    (await server.client().post('/auth/login', { email: 'ana@example.com', password })).status;
  await Promise.all(Array.from({ length: 20 }, () => signIn('forgotten')));
  expect(await signIn(PASSWORD)).toBe(429);

  const { output } = await server.run('reset-password', ' ANA@example.com');
  expect([(await ana.get('/me')).status, (await ben.get('/me')).status]).toEqual([401, 200]);
  expect([await signIn(PASSWORD), await signIn(output.split('\n').at(-1))]).toEqual([401, 200]);
  expect(await server.run('reset-password', 'cal@example.com')).toMatchObject({
    code: 1,
    errors: 'No account has the e-mail address cal@example.com.',
  });
});

test('forecasts loads a file all or nothing, and a later file replaces its values', async () => {
  const server = await (await install()).start();
  const { ana, createRound } = await league(server);
  const secondCopy = await ana.send('/courses', courseBody());
  await ana.send(`/courses/${secondCopy.id}/delete`);
  const teeTime = iso(Date.now() + 48 * HOUR);
  const round = await createRound([[ana]], { teeTime });
  const forecast = () => ana.read(`${round.url}/forecast`);
  function load(rows, encoding = 'utf8') {
    const text = ['Course;Time;Temperature °C;Rain chance;Symbol', ...rows].join('\r\n');
    writeFileSync(join(server.folder, 'week.csv'), encoding === 'utf8' ? `\ufeff${text}` : text, encoding);
    return server.run('forecasts', 'week.csv');
  }
  const good = `Heron Marsh;${teeTime};18,5;30%;cloud`;

  expect(await load([good, `Heron Marsh;${teeTime};warm;30%;sun`])).toMatchObject({
    code: 1,
    errors: expect.stringContaining('Line 3: “warm” is not a temperature'),
  });
  expect((await load([good], 'latin1')).errors).toContain('CSV UTF-8');
  expect(await forecast()).toEqual({ status: 'no_data' });

  expect((await load([good])).output).toBe('Loaded 1 forecast for 1 course.');
  const { loadedAt, ...first } = await forecast();
  expect(first).toEqual({ status: 'available', tempC: 18.5, precipProb: 0.3, symbol: 'cloud' });
  await load([`Heron Marsh;${teeTime};9;;wind`]);
  expect(await forecast()).toMatchObject({ tempC: 9, precipProb: null, symbol: 'wind' });
  expect(Date.parse((await forecast()).loadedAt)).toBeGreaterThan(Date.parse(loadedAt));
});

test('reset-password --link changes nothing until its link is used, and needs PUBLIC_URL', async () => {
  const server = await (await install()).start();
  const ana = await server.signUp('Ana', 'ana@example.com');
  const printLink = () => server.run('reset-password', 'ana@example.com', '--link');
  expect((await printLink()).errors).toContain('Set PUBLIC_URL');
  server.env.PUBLIC_URL = 'https://golf.example.com';
  const [, token] = (await printLink()).output.split('\nhttps://golf.example.com/account/reset/');
  expect((await ana.get('/me')).status).toBe(200);
  expect((await server.client().send('/auth/reset', { token, newPassword: 'a better one' })).profile).toEqual(
    ana.profile,
  );
});

test('the operator finds an account, and removes it by e-mail address or id', async () => {
  const server = await (await install()).start();
  const [ana, eve, rex] = [
    await server.signUp('Ana'),
    await server.signUp('Ève', 'e@example.com'),
    await server.signUp('Rex'),
  ];
  expect((await server.run('accounts', 'eve')).output).toBe(`${eve.id}  e@example.com  Ève`);
  await server.run('remove-account', 'E@example.com');
  await server.run('remove-account', rex.id);
  expect((await server.run('remove-account', rex.id)).errors).toContain('No account has');
  expect(await Promise.all([ana, eve, rex].map(async (user) => (await user.get('/me')).status))).toEqual([
    200, 401, 401,
  ]);
});

test('the operator removes one course, or all of an account’s, and its players can still play it', async () => {
  const server = await (await install()).start();
  const { ana, course, createRound } = await league(server);
  const [eve, zed] = [await server.signUp('Eve'), await server.signUp('Zed')];
  for (const name of ['Junk', 'More junk']) await eve.send('/courses', courseBody({ name }));
  expect((await server.run('courses', 'heron', 'marsh')).output).toBe(
    `${course.id}  Heron Marsh, Eastwick  added by ${ana.id}`,
  );

  expect((await server.run('remove-course', 'Heron')).errors).toContain('No course has the id');
  await server.run('remove-course', course.id);
  expect((await server.run('remove-account', eve.id, '--courses')).output).toContain('and 2 courses');
  expect(await zed.read('/courses')).toEqual({ courses: [] });
  expect((await (await createRound([[ana]])).load()).courseName).toBe('Heron Marsh');
});
