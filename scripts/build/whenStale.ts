import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

interface Target {
  /** Its folder in dist. */
  name: string;
  title: string;
  /** The files and folders that it is made from. */
  sources: string[];
  settings?: unknown;
  build: (folder: string) => Promise<void>;
}

const isTest = (name: string) => name === 'testing' || name === 'fixtures' || name.includes('.test.');

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !isTest(name));
  return names.sort().flatMap((name) => filesIn(join(path, name)));
}

function fingerprint({ sources, settings }: Target): string {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of sources.filter(existsSync).flatMap(filesIn))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds beside the last build and then swaps, so that a failure leaves a running server its files. */
export async function buildWhenStale(target: Target): Promise<void> {
  const folder = `dist/${target.name}`;
  const stamp = `${folder}.sha256`;
  const current = fingerprint(target);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.log(`Building ${target.title}…`);
  const draft = `${folder}.draft`;
  rmSync(draft, { recursive: true, force: true });
  mkdirSync(draft, { recursive: true });
  await target.build(draft);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
  writeFileSync(stamp, current);
}
