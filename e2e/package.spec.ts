import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { expect, test } from '@playwright/test';

/** Unpacks the tarball outside the checkout, with links to its `dependencies` in place of a slow install. */
function installPacked(folder) {
  const tarball = execFileSync('npm', ['pack', '--silent', '--pack-destination', folder], {
    encoding: 'utf8',
  });
  execFileSync('tar', ['-xzf', tarball.trim()], { cwd: folder });
  const { bin, dependencies } = JSON.parse(readFileSync(join(folder, 'package/package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link, 'junction');
  }
  const command = join(folder, 'package', bin['golf-tournament-tracker']);
  chmodSync(command, 0o755);
  return command;
}

test('the packed command serves the app, and keeps its data where it is run', async ({ page }) => {
  test.slow();
  const folder = mkdtempSync(join(tmpdir(), 'golf-package-'));
  const command = installPacked(folder);
  const options = { cwd: folder, env: { PATH: process.env.PATH, PORT: '0' } };
  const server = spawn(command, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    const [url] = /http:\S+/.exec(String(await once(server.stdout, 'data')));
    await page.goto(url);
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
    expect((await page.request.get(`${url}/openapi.json`)).status()).toBe(200);
    expect(existsSync(join(folder, 'data/golf.sqlite'))).toBe(true);
    expect(String(execFileSync(command, ['backup', 'copy.sqlite'], options))).toContain('Backed up');
  } finally {
    server.kill();
    await exited;
    rmSync(folder, { recursive: true });
  }
});
