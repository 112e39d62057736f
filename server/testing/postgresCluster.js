const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } = require('node:fs');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const { delimiter, join } = require('node:path');

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
function findPostgres() {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((a, b) => b - a) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(DEBIAN_ROOT, version, 'bin')),
  ];
  return folders.find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))));
}

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throw-away cluster on loopback. Unless it is `durable` it skips syncing to disk, for speed. */
async function startCluster({ durable = false } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is required, but its initdb and postgres were not found.');
  const folder = mkdtempSync(join(tmpdir(), 'golf-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...args], { cwd: folder, ...owner });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300${durable ? '' : ' -F'}`;
  const start = () => void run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const stop = () => void run('pg_ctl', 'stop', '-w', '-m', 'immediate');

  run('initdb', '--username=golf', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://golf@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}

module.exports = { findPostgres, startCluster };
