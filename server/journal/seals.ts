import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

const CIPHER = 'aes-256-gcm';
const [IV_END, TAG_END] = [12, 28];

const selectKeys = prepared((db) => db.selectFrom('seal_keys').select('key').orderBy('key'));

/** There are several once a restore has added those of the database that it replaced. */
export async function sealKeys(db: Db): Promise<Buffer[]> {
  const rows = await selectKeys(db);
  if (rows.length > 0) return rows.map(({ key }) => Buffer.from(key, 'hex'));
  const key = randomBytes(32);
  await db
    .insertInto('seal_keys')
    .values({ key: key.toString('hex') })
    .execute();
  return [key];
}

/** Text that nobody else can make or alter, and of which they can read only `plain`. */
export function seal([key]: Buffer[], value: object, plain = ''): string {
  const iv = randomBytes(IV_END);
  const cipher = createCipheriv(CIPHER, key, iv).setAAD(Buffer.from(plain));
  const body = [cipher.update(deflateRawSync(JSON.stringify(value))), cipher.final()];
  return Buffer.concat([iv, cipher.getAuthTag(), ...body]).toString('base64url') + plain;
}

/** The JSON object that follows the encrypted part, if any. */
export const plainPart = (sealed: string): string => sealed.replace(/^[\w-]*/, '');

/** Undefined unless one of these keys sealed it. */
export function unseal<T>(keys: Buffer[], sealed: string): T | undefined {
  const plain = plainPart(sealed);
  const bytes = Buffer.from(sealed.slice(0, sealed.length - plain.length), 'base64url');
  for (const key of keys) {
    try {
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_END), {
        authTagLength: TAG_END - IV_END,
      });
      decipher.setAAD(Buffer.from(plain)).setAuthTag(bytes.subarray(IV_END, TAG_END));
      const packed = Buffer.concat([decipher.update(bytes.subarray(TAG_END)), decipher.final()]);
      return JSON.parse(String(inflateRawSync(packed)));
    } catch {
      continue;
    }
  }
  return undefined;
}
