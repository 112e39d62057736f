import { createPrivateKey, type KeyObject } from 'node:crypto';
import * as v from 'valibot';
import type { AppleKey } from './auth/appleRevocation';
import { list, webAddress } from './settingKinds';

/** Which phone apps this server trusts. */
export interface PhoneSettings {
  apple?: { clientIds: string[]; keysUrl: string; teamId?: string; key?: AppleKey };
  android?: { appId: string; fingerprints: string[] };
}

const appleId = v.pipe(v.string(), v.regex(/^[A-Z\d]{10}$/, 'must be ten capital letters and digits.'));

function signingKey(text: string): KeyObject | undefined {
  try {
    // A file of settings may have to hold the key on one line.
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    return undefined;
  }
}

export const phoneVariables = v.object({
  APPLE_CLIENT_ID: v.optional(list),
  APPLE_KEYS_URL: v.optional(webAddress('must be a web address.'), 'https://appleid.apple.com/auth/keys'),
  APPLE_TEAM_ID: v.optional(appleId),
  APPLE_KEY_ID: v.optional(appleId),
  APPLE_PRIVATE_KEY: v.optional(
    v.pipe(
      v.string(),
      v.transform(signingKey),
      v.check((key) => key?.asymmetricKeyType === 'ec', 'must be the text of the .p8 file from Apple.'),
    ),
  ),
  ANDROID_APP_ID: v.optional(v.string()),
  ANDROID_CERT_SHA256: v.optional(
    v.pipe(
      list,
      v.mapItems((print) => print.toUpperCase()),
      v.everyItem(
        (print) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(print),
        'must be 32 pairs of hex digits with colons between, as keytool prints them.',
      ),
    ),
  ),
});

type Variables = v.InferOutput<typeof phoneVariables>;

/** Each is of no use without the second. */
const NEEDS: [keyof Variables, keyof Variables][] = [
  ['APPLE_PRIVATE_KEY', 'APPLE_KEY_ID'],
  ['APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['APPLE_KEY_ID', 'APPLE_TEAM_ID'],
  ['APPLE_TEAM_ID', 'APPLE_CLIENT_ID'],
  ['ANDROID_APP_ID', 'ANDROID_CERT_SHA256'],
  ['ANDROID_CERT_SHA256', 'ANDROID_APP_ID'],
];

export function phoneSettings(env: Variables): PhoneSettings {
  for (const [given, needed] of NEEDS) {
    if (env[given] && !env[needed]) throw new Error(`${given} must be set together with ${needed}.`);
  }
  const { APPLE_CLIENT_ID: clientIds, APPLE_TEAM_ID: teamId, APPLE_PRIVATE_KEY: privateKey } = env;
  const key = privateKey && { teamId: teamId!, keyId: env.APPLE_KEY_ID!, privateKey };
  return {
    apple: clientIds && { clientIds, keysUrl: env.APPLE_KEYS_URL.href, teamId, key },
    android: env.ANDROID_CERT_SHA256 && { appId: env.ANDROID_APP_ID!, fingerprints: env.ANDROID_CERT_SHA256 },
  };
}
