import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The server, built unless `fromSource`, on a free loopback port and a database of its own. */
export async function startServer({ fromSource = false, settings = {}, root = '.' } = {}) {
  const program = fromSource ? ['--import', 'tsx', 'server/cli.ts'] : [join(root, 'dist/server/cli.mjs')];
  const dataDir = mkdtempSync(join(tmpdir(), 'golf-e2e-'));
  const env = { PATH: process.env.PATH, HOST: '127.0.0.1', DATA_DIR: dataDir, ...settings };

  async function launch(port) {
    const child = spawn(process.execPath, [...program, 'serve'], {
      env: { ...env, PORT: port },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const url = await new Promise<string>((resolve, reject) => {
      child.once('exit', (code) => reject(new Error(`The server stopped with code ${code}.`)));
      child.stdout.on('data', (text) => {
        const address = /http:\/\/(127\.0\.0\.1|localhost):(\d+)/.exec(String(text));
        if (address) resolve(`http://127.0.0.1:${address[2]}`);
      });
    });
    return { child, url };
  }

  let running = await launch('0');
  async function halt() {
    if (running.child.exitCode !== null) return;
    running.child.kill();
    await once(running.child, 'exit');
  }

  return {
    url: running.url,
    dataDir,
    /** Runs another subcommand on the same database, and gives what it prints. */
    async command(...args) {
      const options = { env: { ...env, PUBLIC_URL: running.url } };
      return (await promisify(execFile)(process.execPath, [...program, ...args], options)).stdout;
    },
    async restart() {
      await halt();
      running = await launch(new URL(running.url).port);
    },
    async stop() {
      await halt();
      rmSync(dataDir, { recursive: true });
    },
  };
}
