// npm runs this for a pack and an install from git, which need the build. It also runs it for `npm ci`,
// which the build itself may start, so that one is left alone.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (process.env.npm_config_global === 'true' && !existsSync('node_modules')) {
  // From git, npm links the global folder to a temporary clone, which it then deletes.
  console.error(
    'npm cannot build a global install. Run `npm pack` on this source, and install that tarball.',
  );
  process.exitCode = 1;
} else if (process.env.npm_command !== 'ci') {
  // Progress goes to stderr, since `npm pack` prints the tarball's name on stdout.
  const { status } = spawnSync('npm run -s build', { shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
