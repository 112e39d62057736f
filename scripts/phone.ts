import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { expoOffline } from './run';

const { HOST: host = '0.0.0.0', PORT: port = '8080' } = process.env;

function localNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

const address = host === '0.0.0.0' ? localNetworkAddress() : host;
if (!address) {
  console.error('This computer is on no network. Join the same wifi as the phone, then try again.');
  process.exit(1);
}

const apiUrl = `http://${address}:${port}`;
console.log(`The phone app will use the server at ${apiUrl}. To choose another address, set HOST.`);

const server = spawn(process.execPath, ['dist/server/cli.mjs', 'serve'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: host, PORT: port },
});
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, ...expoOffline, EXPO_PUBLIC_API_URL: apiUrl },
});

function stopBoth(): void {
  server.kill();
  expo.kill();
}

for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
