import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from './open';

test('only its owner may read a new database and its log', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'golf-open-'));
  const db = await openDatabase({ dataDir });
  const modes = readdirSync(dataDir).map((name) => statSync(join(dataDir, name)).mode & 0o777);
  await db.destroy();
  rmSync(dataDir, { recursive: true });
  expect(modes).toEqual([0o600, 0o600, 0o600]);
});
