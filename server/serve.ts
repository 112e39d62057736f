import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { buildApp } from './app';
import { openWithBackup } from './commands/opening';
import type { Settings } from './settings';
import { startUpkeep } from './upkeep';

const GRACE_MS = 5000;
/** After a restart every phone calls at once. */
const WAITING_CONNECTIONS = 4096;

const isEverywhere = (address: string): boolean => address === '0.0.0.0' || address === '::';

function localOrigin({ address, family, port }: AddressInfo): string {
  const host = isEverywhere(address) ? '127.0.0.1' : family === 'IPv6' ? `[${address}]` : address;
  return `http://${host}:${port}`;
}

function addressLines(bound: AddressInfo): string[] {
  const { address, port } = bound;
  const ready = `Golf Tournament Tracker is ready at ${localOrigin(bound)}`;
  if (address.startsWith('127.') || address === '::1') {
    return [ready, 'Only this computer can reach it. To open it to phones, start it with HOST=0.0.0.0.'];
  }
  const networks = isEverywhere(address)
    ? Object.values(networkInterfaces()).flatMap((each) => each ?? [])
    : [];
  const reachable = networks.filter((network) => network.family === 'IPv4' && !network.internal);
  return [ready, ...reachable.map((network) => `Phones on this network: http://${network.address}:${port}`)];
}

/** Listens until SIGINT or SIGTERM, then finishes the calls under way and closes the database. Gives its address. */
export async function serve(settings: Settings): Promise<string> {
  const { host, port } = settings;
  const webDir = settings.webDir && existsSync(settings.webDir) ? settings.webDir : undefined;
  const db = await openWithBackup(settings);
  const app = await buildApp({ ...settings, webDir, db });
  const stopUpkeep = startUpkeep(settings, { db, now: Date.now });

  let stopping: Promise<void> | undefined;
  const stop = (): Promise<void> => {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    return (stopping ??= Promise.all([app.close(), stopUpkeep()]).then(() => db.destroy()));
  };

  await app.listen({ host, port, backlog: WAITING_CONNECTIONS }).catch(async (cause) => {
    await stop();
    const reason = cause.code === 'EADDRINUSE' ? 'it is in use. Set PORT to another.' : cause.message;
    throw new Error(`Cannot listen on ${host}, port ${port}: ${reason}`, { cause });
  });
  process.on('SIGINT', stop).on('SIGTERM', stop);
  const bound = app.server.address() as AddressInfo;
  console.log(addressLines(bound).join('\n'));
  if (!webDir) console.log(`There is no web app in ${settings.webDir}, so only the API is served.`);
  return localOrigin(bound);
}
