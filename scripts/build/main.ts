import { buildWhenStale } from './whenStale';

const shared = ['package-lock.json', 'tsconfig.json', 'scripts/build'];

// The builders load only when needed, which keeps a start with nothing to build quick.
async function main(names: string[]): Promise<void> {
  const targets = [
    {
      name: 'web',
      title: 'the web app',
      sources: [
        ...shared,
        ...['index.ts', 'app', 'src', 'assets', 'public'],
        ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'scripts/inlineIcons.js', '.env'],
      ],
      settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
      build: async (folder: string) => (await import('./web')).buildWeb(folder),
    },
    {
      name: 'server',
      title: 'the server',
      sources: [...shared, 'package.json', 'server', 'src/contract', 'src/golf'],
      build: async (folder: string) => (await import('./server')).buildServer(folder),
    },
  ];
  for (const target of targets) {
    if (names.length === 0 || names.includes(target.name)) await buildWhenStale(target);
  }
}

void main(process.argv.slice(2));
