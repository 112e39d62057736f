import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { Outage } from '../errors';

export const APPLE = 'https://appleid.apple.com';

/** The developer's "Sign in with Apple" key. */
export interface AppleKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AppleGrant {
  /** Already verified. */
  identityToken: string;
  authorizationCode?: string | null;
}

const TIMEOUT_MS = 5000;

export const appleOutage = (cause: unknown): Outage =>
  new Outage('Apple cannot be reached just now. Try again in a moment.', { cause });

function clientSecret({ teamId, keyId, privateKey }: AppleKey, clientId: string): Promise<string> {
  return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey.export({ format: 'jwk' }));
}

async function post(url: URL, form: Record<string, string>): Promise<string> {
  const request = {
    method: 'POST',
    body: new URLSearchParams(form),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  };
  const { status, text } = await fetch(url, request)
    .then(async (reply) => ({ status: reply.status, text: await reply.text() }))
    .catch((cause) => {
      throw appleOutage(cause);
    });
  if (status >= 500 || status === 429) throw appleOutage(status);
  if (status !== 200) throw new Error(`${status} ${text}`);
  return text;
}

/**
 * Gives the function that takes the app out of a user's Apple account. It trades the code of a sign-in just made for
 * a token and revokes that, so no Apple token is ever stored. Apple's other calls are beside `keysUrl`.
 */
export function appleRevoker(
  keysUrl: string,
  key: AppleKey | undefined,
  log: (line: string) => void,
): (grant: AppleGrant) => Promise<void> {
  return async ({ identityToken, authorizationCode: code }) => {
    try {
      if (!key) throw new Error('APPLE_PRIVATE_KEY is not set.');
      if (!code) throw new Error('the request had no authorizationCode.');
      const clientId = String(decodeJwt(identityToken).aud);
      const client = { client_id: clientId, client_secret: await clientSecret(key, clientId) };
      const grant = await post(new URL('token', keysUrl), {
        ...client,
        code,
        grant_type: 'authorization_code',
      });
      const token = JSON.parse(grant).refresh_token;
      await post(new URL('revoke', keysUrl), { ...client, token, token_type_hint: 'refresh_token' });
    } catch (error) {
      if (error instanceof Outage) throw error;
      // Trying again would not help, and the user must still be able to leave.
      log(`A deleted account’s Apple sign-in was not revoked: ${(error as Error).message}`);
    }
  };
}
