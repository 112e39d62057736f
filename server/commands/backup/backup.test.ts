import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { everyRow, installations } from '../../../integration/testing/installation';
import { expectNothingLost, scoreSteadily, storedIds } from '../../../integration/testing/load';
import { sqliteFile } from '../../db/open';
import { seedDemo } from '../../demo/seed';
import { league } from '../../testing/fixtures';
import { withSqlite } from './files';

const install = installations();
const epochOf = async (db) => (await db.selectFrom('meta').selectAll().executeTakeFirst()).epoch;

async function backedUp(site, name = 'backup.sqlite') {
  const file = join(site.folder, name);
  expect(await site.run('backup', file)).toEqual({ code: 0, output: `Backed up to ${file}.`, errors: '' });
  return file;
}

/** A stopped server with a small league, and a backup of it. */
async function withBackup(options = {}) {
  const site = await (await install(options)).start();
  const { ana } = await league(site);
  await site.stop();
  return { site, ana, file: await backedUp(site) };
}

test('a backup moves every row from SQLite to this database and back, under a new epoch', async () => {
  const [source, middle, end] = [
    await install({ cluster: null }),
    await install(),
    await install({ cluster: null }),
  ];
  await source.withDb(seedDemo);
  const rows = await source.withDb(everyRow);

  expect((await middle.run('restore', await backedUp(source))).output).toMatch(/^Restored \S+$/);
  expect(await middle.withDb(everyRow)).toEqual(rows);
  await end.run('restore', await backedUp(middle));
  expect(await end.withDb(everyRow)).toEqual(rows);
  expect(new Set(await Promise.all([source, middle, end].map((site) => site.withDb(epochOf)))).size).toBe(3);
});

test('a backup taken under load is one moment of the database, in one private file', async () => {
  const server = await (await install()).start();
  const { ana, ben, createRound } = await league(server);
  const round = await createRound([[ana, ben]]);
  const load = scoreSteadily([ana, ben], round);
  await load.reach(20);
  const acknowledged = [...load.acknowledged];
  const file = await backedUp(server);
  expect((await load.stop()).filter(Boolean)).toEqual([]);
  expect(readdirSync(server.folder).filter((name) => name !== 'data')).toEqual(['backup.sqlite']);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const copy = await install();
  await copy.run('restore', file);
  const anaThere = (await copy.start()).client(ana.token);
  const stored = await storedIds(anaThere, round);
  expectNothingLost({ acknowledged, batches: load.batches }, stored);
  // Sync reads up to the counters, so it brings every entry only if both were copied together.
  expect((await anaThere.read('/sync')).changes.entries).toHaveLength(stored.size);
});

test('a restore keeps what it replaces, as a backup that undoes it', async () => {
  const { site, file } = await withBackup();
  const earlier = await site.withDb(everyRow);
  await (await site.start()).signUp('Eve');
  // A crash leaves Eve in the log alone.
  await site.stop('SIGKILL');

  const [, kept] = /kept in (.+)\.$/.exec((await site.run('restore', file)).output);
  expect(await site.withDb(everyRow)).toEqual(earlier);
  await site.run('restore', kept);
  expect((await site.withDb(everyRow)).users).toHaveLength(5);
});

test('a file that is not a whole backup of this or an older release changes nothing', async () => {
  const { site, file } = await withBackup();
  const before = await site.withDb(everyRow);
  const whole = readFileSync(file);
  expect((await site.run('backup', file)).errors).toContain('already exists');

  const scribbled = Buffer.from(whole).fill(255, 16_384, 20_480);
  for (const bytes of ['', 'course,time\n', whole.subarray(0, whole.length / 2), scribbled]) {
    writeFileSync(file, bytes);
    expect(await site.run('restore', file)).toMatchObject({
      code: 1,
      errors: expect.stringContaining('is damaged'),
    });
  }
  writeFileSync(file, whole);
  withSqlite(file, (sqlite) => sqlite.exec('update meta set schema_version = 999'));
  expect(await site.run('restore', file)).toMatchObject({
    code: 1,
    errors: expect.stringContaining('newer release'),
  });
  expect(await site.withDb(everyRow)).toEqual(before);
});

test('on SQLite, a restore refuses while the server runs, and replaces a damaged database', async () => {
  const { site, ana, file } = await withBackup({ cluster: null });
  const eve = await (await site.start()).signUp('Eve');
  expect(await site.run('restore', file)).toMatchObject({
    code: 1,
    errors: expect.stringContaining('Stop it'),
  });
  expect(await eve.read('/me')).toEqual(eve.profile);
  await site.stop();

  writeFileSync(sqliteFile(site.location.dataDir), 'No longer a database. '.repeat(500));
  expect(await site.run('restore', file)).toMatchObject({
    code: 0,
    output: expect.stringContaining('was damaged'),
  });
  await site.start();
  expect(await ana.read('/me')).toEqual(ana.profile);
});
