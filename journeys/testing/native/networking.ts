import { gzipSync } from 'node:zlib';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// React Native's own XMLHttpRequest and RCTNetworking run as they are. This is the native module beneath them.

function bytesOf({ string, base64 }) {
  if (string !== undefined) return Buffer.from(string);
  return base64 === undefined ? undefined : Buffer.from(base64, 'base64');
}

/** Follows `sendRequestInternalReal` and `extractHeaders` in ReactAndroid's modules/network/NetworkingModule.kt. */
function androidBody(headers, data) {
  if (data.string === undefined) headers.delete('Content-Encoding');
  const body = bytesOf(data);
  if (body && !headers.has('Content-Type'))
    throw new Error('Payload is set but no content-type header specified');
  return headers.get('Content-Encoding')?.toLowerCase() === 'gzip' ? gzipSync(body) : body;
}

/** Follows `buildRequest` in Libraries/Network/RCTNetworking.mm, and `RCTGzipData` in React/Base/RCTUtils.mm. */
function iosBody(headers, data) {
  const body = bytesOf(data);
  const isPlain = body?.length > 0 && !(body[0] === 0x1f && body[1] === 0x8b);
  return isPlain && headers.get('Content-Encoding') === 'gzip' ? gzipSync(body) : body;
}

const underWay = new Map();
let sender;
let lastId = 0;

async function send(id, { method, url, headers: given, data, responseType, timeout }) {
  const app = sender;
  const { device } = app;
  const line = new AbortController();
  underWay.set(id, line);
  const tell = (event, ...values) => app.signal.aborted || DeviceEventEmitter.emit(event, [id, ...values]);
  const signalLoss = app.on('online', (online) => online || line.abort());
  const limits = [app.signal, line.signal, ...(timeout ? [AbortSignal.timeout(timeout)] : [])];
  // The caller learns the request's id first.
  await null;
  try {
    const headers = new Headers(given);
    const body = (Platform.OS === 'android' ? androidBody : iosBody)(headers, data);
    device.requests.push({ method, url, headers: Object.fromEntries(headers), body });
    const isKnown = device.servers.some((server) => url.startsWith(`${server.url}/`));
    if (!device.online || !isKnown) throw new Error(`Failed to connect to ${url}`);
    const reply = await fetch(url, { method, headers, body, signal: AbortSignal.any(limits) });
    const bytes = Buffer.from(await reply.arrayBuffer());
    tell('didReceiveNetworkResponse', reply.status, Object.fromEntries(reply.headers), reply.url);
    tell('didReceiveNetworkData', bytes.toString(responseType === 'base64' ? 'base64' : 'utf8'));
    tell('didCompleteNetworkResponse', null);
  } catch (error) {
    tell('didCompleteNetworkResponse', error.message, error.name === 'TimeoutError');
  } finally {
    signalLoss.remove();
    underWay.delete(id);
  }
}

Object.assign(NativeModules.Networking, {
  abortRequest: (id) => underWay.get(id)?.abort(),
  sendRequest: Platform.select({
    android(method, url, id, headers, data, responseType, _incremental, timeout) {
      void send(id, { method, url, headers, data, responseType, timeout });
    },
    ios(query, onCreated) {
      onCreated(++lastId);
      void send(lastId, query);
    },
  }),
});

/** The XMLHttpRequest of one run of the app. */
export const requestClassOf = (app) =>
  class extends XMLHttpRequest {
    send(body) {
      sender = app;
      super.send(body);
    }
  };
