import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { Platform } from 'react-native';

/** Left out of the bundle. Each comes from its stand-in in `native/` if it has one, and else from Jest's preset. */
const NATIVE_PACKAGES = /^(react($|\/)|react-native(?!-paper)|@react-native|@?expo)/;

const GLOBALS = `require, process, XMLHttpRequest, fetch, setTimeout, setInterval, requestAnimationFrame`;

/**
 * The whole app from `index.ts`, as a function that starts it with the globals of one phone. Jest keeps one copy of a
 * module, but each phone and each restart needs its own.
 */
export async function bundleApp(folder) {
  const outfile = join(folder, 'app.js');
  await build({
    entryPoints: ['index.ts'],
    outfile,
    bundle: true,
    format: 'cjs',
    sourcemap: true,
    jsx: 'automatic',
    loader: { '.js': 'jsx', '.png': 'empty' },
    supported: { 'dynamic-import': false },
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'module', 'main'],
    resolveExtensions: [`.${Platform.OS}`, '.native', ''].flatMap((twin) =>
      ['ts', 'tsx', 'js', 'json'].map((extension) => `${twin}.${extension}`),
    ),
    plugins: [
      { name: 'native', setup: (on) => on.onResolve({ filter: /^[^./]/ }, ({ path }) => leftOut(path)) },
    ],
    banner: { js: `({ ${GLOBALS} }) => (function () {` },
    footer: { js: `})()\n//# sourceURL=${outfile}` },
    logLevel: 'error',
  });
  return (0, eval)(readFileSync(outfile, 'utf8'));
}

const leftOut = (path) => (NATIVE_PACKAGES.test(path) ? { external: true } : null);
