import { build } from 'esbuild';

export async function buildServer(folder: string): Promise<void> {
  await build({
    entryPoints: ['server/cli.ts'],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    // In one file, every subcommand would load the packages of all the others.
    splitting: true,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
  });
}
