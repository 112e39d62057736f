import { gzipSync, strToU8 } from 'fflate';

/** What to hand the network for a request marked `Content-Encoding: gzip`. A browser sends it as it is. */
export const gzipBody = (json: string): string | Uint8Array => gzipSync(strToU8(json));
