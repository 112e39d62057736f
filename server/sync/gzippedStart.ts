import { constants, crc32, gzipSync } from 'node:zlib';

const LAST_BLOCK_STORED = 1;

/**
 * Gzips the fields that many replies begin with once. Gives the function that ends one reply with fields of its own,
 * under 64 kB, as an uncompressed block (RFC 1951, 3.2.4) and gzip's trailer (RFC 1952, 2.3).
 */
export function gzippedStart(common: object): (own: object) => Buffer {
  const text = Buffer.from(`${JSON.stringify(common).slice(0, -1)},`);
  const start = gzipSync(text, { finishFlush: constants.Z_SYNC_FLUSH });
  const checksum = crc32(text);
  return (own) => {
    const end = Buffer.from(JSON.stringify(own).slice(1));
    const [header, trailer] = [Buffer.allocUnsafe(5), Buffer.allocUnsafe(8)];
    header.writeUInt8(LAST_BLOCK_STORED);
    header.writeUInt16LE(end.length, 1);
    header.writeUInt16LE(end.length ^ 0xffff, 3);
    trailer.writeUInt32LE(crc32(end, checksum));
    trailer.writeUInt32LE(text.length + end.length, 4);
    return Buffer.concat([start, header, end, trailer]);
  };
}
