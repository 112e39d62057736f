import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { performance } from 'node:perf_hooks';
import { format } from 'node:util';
import { runInThisContext } from 'node:vm';
import { seeder } from '../../e2e/testing/seed';
import { startServer } from '../../e2e/testing/server';
import { bundleApp } from './bundle';
import { Device } from './native/Device';
import { Phone } from './Phone';

export { guest, PAR, PASSWORD, STROKE_INDEX } from '../../e2e/testing/seed';
export { eventually } from './Phone';

jest.setTimeout(240_000);
Object.assign(globalThis, {
  // The app runs in real time, so most of its updates come from outside `act`.
  IS_REACT_ACT_ENVIRONMENT: false,
  // Node's own, for seeding. The preset's has no native side.
  fetch: runInThisContext('fetch'),
  // The preset's is a spy, which would keep each of React's calls.
  performance: { now: () => performance.now() },
});

/** React Navigation's stack draws this from a development build of React Native. */
const KNOWN_NOTICE = /^InteractionManager has been deprecated/;

const servers = [];
const phones = [];
const complaints = [];
const allowed = [];
let folder, startApp;

/** The file's own server, and the way to set a scene on it through the API. */
export let server, seed: ReturnType<typeof seeder>;

/** Starts a further server. Phones can reach only the servers that were started here. */
export async function addServer(settings?) {
  const added = await startServer({ fromSource: true, settings });
  servers.push(added);
  return { ...added, seed: seeder(added.url) };
}

/**
 * A new phone with the app running, signed in if there is a user, and showing `address` if there is one.
 * `features` are those of `Device`: `defaultServer: undefined` is a build with no address in it.
 */
export async function phone(user?, address?, features?) {
  const made = new Phone(new Device({ defaultServer: server.url, servers, ...features }), startApp);
  phones.push(made);
  await made.restart(user ? undefined : address);
  if (user) await made.signIn(user);
  if (user && address) await made.open(address);
  return made;
}

/** Lets the running test pass in spite of such a console message. */
export const allowWarning = (pattern) => allowed.push(pattern);

beforeAll(async () => {
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
  folder = mkdtempSync(join(tmpdir(), 'golf-journey-'));
  startApp = await bundleApp(folder);
  server = await addServer();
  seed = server.seed;
});

afterEach(() => {
  for (const used of phones.splice(0)) used.kill();
  const known = [KNOWN_NOTICE, ...allowed.splice(0)];
  expect(complaints.splice(0).filter((text) => !known.some((pattern) => pattern.test(text)))).toEqual([]);
});

afterAll(async () => {
  await Promise.all(servers.map((running) => running.stop()));
  rmSync(folder, { recursive: true });
});
