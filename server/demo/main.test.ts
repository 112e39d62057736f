import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

test('the demo says how to open each part, touches no real database, and leaves nothing behind', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'golf-real-'));
  const real = { DATA_DIR: join(folder, 'data'), DATABASE_URL: `postgres:///real?host=${folder}` };
  const demo = spawn(process.execPath, ['--import', 'tsx', 'server/demo/main.ts'], {
    env: { ...real, PATH: process.env.PATH, PORT: '0', TMPDIR: folder, TSX_DISABLE_CACHE: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  const written = () => readdirSync(folder).filter((name) => !name.startsWith('tsx'));
  try {
    let printed = '';
    for await (const [chunk] of on(demo.stdout, 'data'))
      if ((printed += chunk).includes('password is')) break;
    const found = (pattern) => [...printed.matchAll(pattern)].map((match) => match[1]);
    const [[url], [password]] = [found(/Open +(http:\/\/[^/]+)/g), found(/password is (\S+)/g)];
    const replies = await Promise.all([
      ...found(/(\S+@\S+)/g).map((email) =>
        fetch(`${url}/auth/login`, { method: 'POST', body: JSON.stringify({ email, password }) }),
      ),
      ...found(/#(\S+)/g).map((token) =>
        fetch(`${url}/sync`, { headers: { authorization: `Bearer ${token}` } }),
      ),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(200));
    expect(written()).toEqual([expect.stringMatching(/^golf-demo-/)]);
  } finally {
    demo.kill('SIGINT');
    await exited;
  }
  expect(written()).toEqual([]);
  rmSync(folder, { recursive: true });
});
