import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { InferOutput } from 'valibot';
import type { Profile } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import type { appleSignInSchema } from '@/contract/schemas/account';
import type { Context } from '../context';
import type { PhoneSettings } from '../phoneSettings';
import { createUser } from '../store/users';
import { checkAdmission } from './admission';
import { APPLE, appleOutage, appleRevoker } from './appleRevocation';
import { sha256, type SignedIn, startSession } from './sessions';

type AppleSignIn = InferOutput<typeof appleSignInSchema>;

const NAME_UNTIL_SET = 'Golfer';

export function appleService(
  { clientIds, keysUrl, key }: NonNullable<PhoneSettings['apple']>,
  log: (line: string) => void,
): Context['apple'] {
  const remoteKeys = createRemoteJWKSet(new URL(keysUrl));
  return {
    clientIds,
    revoke: appleRevoker(keysUrl, key, log),
    keys: (header, token) =>
      remoteKeys(header, token).catch((cause) => {
        if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys) {
          throw cause;
        }
        throw appleOutage(cause);
      }),
  };
}

/**
 * One app signs in to many servers, so it writes the server's address after the nonce that Apple signs. Without that,
 * another server could pass a user's token on to this one. `host` is the name that the request came to.
 */
export async function verifiedAppleId(
  { apple, now, publicUrl }: Context,
  body: AppleSignIn,
  host: string,
): Promise<string> {
  if (!apple) {
    throw new Refusal('signed_out', 'Apple sign-in is not set up on this server. Use your e-mail address.');
  }
  try {
    const { payload } = await jwtVerify(body.identityToken, apple.keys, {
      algorithms: ['RS256'],
      issuer: APPLE,
      audience: apple.clientIds,
      requiredClaims: ['exp', 'nonce'],
      currentDate: new Date(now()),
    });
    const [nonce, madeFor] = String(payload.nonce).split(/@https?:\/\//);
    const ownHost = publicUrl ? new URL(publicUrl).host : host;
    if ((madeFor ?? ownHost) !== ownHost) {
      throw new Refusal('signed_out', `To sign in with Apple, choose the server ${ownHost}.`);
    }
    if ([sha256(body.nonce), body.nonce].includes(nonce) && payload.sub) return payload.sub;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
  }
  throw new Refusal('signed_out', 'Apple could not confirm who you are. Try again.');
}

/** The account is found by Apple's id alone: the token's e-mail address is neither trusted nor kept. */
export async function signInWithApple(context: Context, body: AppleSignIn, host: string): Promise<SignedIn> {
  const appleId = await verifiedAppleId(context, body, host);
  const account = context.db.selectFrom('users').select('record').where('apple_id', '=', appleId);
  if (!(await account.executeTakeFirst())) {
    await checkAdmission(context, body.inviteCode);
    const details = { displayName: body.displayName ?? NAME_UNTIL_SET, handicapIndex: null };
    await createUser(context, { apple_id: appleId }, details);
  }
  const { record } = await account.executeTakeFirstOrThrow();
  return startSession(context, JSON.parse(record) as Profile);
}
