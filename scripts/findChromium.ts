import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The system's Chromium, if it has one. Without it, Playwright uses its own. */
export function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = ['chromium', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  return process.env.CHROMIUM_PATH || candidates.find(existsSync);
}
