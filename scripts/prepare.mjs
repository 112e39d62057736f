// npm runs this for a pack and an install from git, which need the build. It also runs it for `npm ci`,
// which the build itself may start, so that one is left alone.
import { spawnSync } from 'node:child_process';

if (process.env.npm_command !== 'ci') {
  // Progress goes to stderr, since `npm pack` prints the tarball's name on stdout.
  const { status } = spawnSync('npm run -s build', { shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
