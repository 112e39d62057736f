import { existsSync, mkdirSync, readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { everyRow, installations } from '../../../integration/testing/installation';
import { openDatabase } from '../../db/open';
import { loadDump } from '../../testing/database';
import { DAY, holes, NOW } from '../../testing/fixtures';
import { backUpDaily, backupFolder } from './automatic';
import { withSqlite } from './files';

const install = installations();

function backupsOf({ location }, kind) {
  const folder = backupFolder(location);
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names.filter((name) => name.startsWith(kind)).map((name) => join(folder, name));
}

async function unmigrated(site, work) {
  const db = await openDatabase(site.location, { version: 0 });
  return work(db).finally(() => db.destroy());
}

async function releasedSite() {
  const site = await install();
  await unmigrated(site, async (db) => {
    await db.schema.dropTable('meta').execute();
    await loadDump(db, 'release-1.0.0.sql');
  });
  return site;
}

test('with no set-up, a server backs up before it migrates, as the old release left it, and then daily', async () => {
  const site = await releasedSite();
  const released = await unmigrated(site, everyRow);
  await site.start();
  while (backupsOf(site, 'daily').length === 0) await pause(100);
  await site.stop();
  await site.start();

  const [kept, ...more] = backupsOf(site, 'before-upgrade');
  expect([more, statSync(kept).mode & 0o777, site.log]).toEqual([[], 0o600, '']);
  withSqlite(kept, (sqlite) => {
    expect(sqlite.prepare('select schema_version from meta').pluck().get()).toBe(1);
    for (const [table, rows] of Object.entries(released)) {
      expect(
        sqlite
          .prepare(`select * from "${table}"`)
          .all()
          .map((row) => JSON.stringify(row))
          .sort(),
      ).toEqual(rows);
    }
  });
  const copy = await install();
  await copy.run('restore', backupsOf(site, 'daily')[0]);
  expect((await copy.withDb(everyRow)).entries).toEqual((await site.withDb(everyRow)).entries);
});

test('a database that cannot be backed up is not migrated', async () => {
  const site = await releasedSite();
  const released = await unmigrated(site, everyRow);
  mkdirSync(site.location.dataDir, { recursive: true });
  writeFileSync(backupFolder(site.location), 'A file is in the way.');
  await expect(site.start()).rejects.toThrow('could not first be backed up');
  expect(await unmigrated(site, everyRow)).toEqual(released);
});

test('the last seven days are kept, beside the operator’s own files', async () => {
  const site = await install();
  const folder = backupFolder(site.location);
  mkdirSync(join(folder, '.draft-killed'), { recursive: true });
  utimesSync(join(folder, '.draft-killed'), 0, 0);
  writeFileSync(join(folder, 'daily-2020-keep.sqlite'), '');
  await site.withDb(async (db) => {
    for (const half of holes(18)) await backUpDaily(site.location, { db, now: () => NOW + (half * DAY) / 2 });
  });
  expect(readdirSync(folder).sort()).toEqual([
    'daily-2020-keep.sqlite',
    ...holes(7).map((day) => `daily-2027-05-${24 + day}.sqlite`),
  ]);
});
