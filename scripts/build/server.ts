import { build } from 'esbuild';

export async function buildServer(folder: string): Promise<void> {
  await build({
    entryPoints: ['server/cli.ts'],
    outfile: `${folder}/cli.mjs`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
  });
}
