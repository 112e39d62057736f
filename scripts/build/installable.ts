import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import config from '../../app.config';
import { darkPalette, lightPalette } from '../../src/theme/palette';

const manifest = {
  id: '/',
  name: config.name,
  description: config.description,
  start_url: '/',
  display: 'standalone',
  background_color: lightPalette.background,
  theme_color: lightPalette.background,
  icons: [
    { src: '/icons/192.png', sizes: '192x192', type: 'image/png' },
    { src: '/icons/512.png', sizes: '512x512', type: 'image/png' },
    { src: '/icons/maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
  ],
};

const schemeTags = Object.entries({ light: lightPalette, dark: darkPalette }).map(
  ([scheme, { background }]) => {
    const media = `media="(prefers-color-scheme: ${scheme})"`;
    return `<meta name="theme-color" ${media} content="${background}"><style ${media}>html{background:${background}}</style>`;
  },
);

/** Adds the web app manifest, and the theme's colours for the browser's own bars. */
export async function makeInstallable(folder: string): Promise<void> {
  await writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
  const page = join(folder, 'index.html');
  const tags = `<link rel="manifest" href="/manifest.webmanifest">${schemeTags.join('')}`;
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags}</head>`));
}
