import axios, { type AxiosRequestConfig } from 'axios';
import { PROTOCOL, PROTOCOL_HEADER } from '@/contract/protocol';
import { gzipBody } from './gzipBody';

/** The server itself said no. */
export class ServerRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No usable answer came, so the request may or may not have been applied. */
export class Unreachable extends Error {
  constructor() {
    super('The server cannot be reached. Check your connection and try again.');
  }
}

export interface Api {
  get<Reply>(path: string, options?: AxiosRequestConfig): Promise<Reply>;
  post<Reply>(path: string, body?: object, options?: AxiosRequestConfig): Promise<Reply>;
}

const GZIP_FROM_CHARACTERS = 1000;

function encoded(body: object): AxiosRequestConfig {
  const json = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (json.length < GZIP_FROM_CHARACTERS) return { data: json, headers };
  return { data: gzipBody(json), headers: { ...headers, 'Content-Encoding': 'gzip' } };
}

export function createApi(defaults: AxiosRequestConfig, token?: string): Api {
  const auth = token && { Authorization: `Bearer ${token}` };

  async function call<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const reply = await axios
      .request({
        timeout: 15_000,
        validateStatus: null,
        ...defaults,
        ...request,
        headers: { [PROTOCOL_HEADER]: PROTOCOL, ...auth, ...request.headers },
      })
      .catch(() => undefined);
    // A wifi login page or a proxy answers with any status it likes, but not in JSON.
    if (!reply || typeof reply.data !== 'object' || reply.data === null) throw new Unreachable();
    if (reply.status < 300) return reply.data;
    if (typeof reply.data.message !== 'string') throw new Unreachable();
    throw new ServerRefusal(reply.status, String(reply.data.code), reply.data.message);
  }

  return {
    get: (url, options) => call({ ...options, url }),
    post(url, body = {}, options) {
      const { data, headers } = encoded(body);
      return call({ ...options, url, method: 'POST', data, headers: { ...headers, ...options?.headers } });
    },
  };
}
