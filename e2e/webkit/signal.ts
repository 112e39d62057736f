import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A line to the server that can be cut, since WebDriver cannot take a browser offline. */
export async function signalTo(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let isOffline = false;
  const relay = createServer((socket) => {
    if (isOffline) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function setOffline(offline) {
    isOffline = offline;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    setOffline,
    close() {
      setOffline(true);
      relay.close();
    },
  };
}
