import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { screenRoots } from '../../src/contract/screens';
import { expoOffline, run } from '../run';
import { makeInstallable } from './installable';
import { tuneStartUp } from './startUp';

const screenPath = new RegExp(`^/(${screenRoots.join('|')})?([/?]|$)`);

async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [screenPath],
    // The first worker takes over at once. A later one waits until every tab has closed, so no round is interrupted.
    clientsClaim: true,
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline: ${warnings.join(' ')}`);
}

async function addCompressedTwins(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const texts = names.filter((name) => /\.(js|css|html|svg|webmanifest)$/.test(name));
  await Promise.all(
    texts.map(async (name) => {
      const file = join(folder, name);
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

export async function buildWeb(folder: string): Promise<void> {
  run(`expo export --platform web --output-dir ${folder}`, expoOffline);
  await tuneStartUp(folder);
  await makeInstallable(folder);
  await addServiceWorker(folder);
  await addCompressedTwins(folder);
}
