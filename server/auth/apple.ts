import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { InferOutput } from 'valibot';
import type { Profile } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import type { appleSignInSchema } from '@/contract/schemas/account';
import type { Context } from '../context';
import { Outage } from '../errors';
import { createUser } from '../store/users';
import { checkAdmission } from './admission';
import { sha256, type SignedIn, startSession } from './sessions';

type AppleSignIn = InferOutput<typeof appleSignInSchema>;

const ISSUER = 'https://appleid.apple.com';
const NAME_UNTIL_SET = 'Golfer';

export function appleVerifier(clientIds: string[], keysUrl: string): Context['apple'] {
  const remoteKeys = createRemoteJWKSet(new URL(keysUrl));
  return {
    clientIds,
    keys: (header, token) =>
      remoteKeys(header, token).catch((cause) => {
        if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys) {
          throw cause;
        }
        throw new Outage('Apple cannot be reached just now. Try again in a moment.', { cause });
      }),
  };
}

export async function verifiedAppleId({ apple }: Context, now: number, body: AppleSignIn): Promise<string> {
  if (!apple) {
    throw new Refusal('signed_out', 'Apple sign-in is not set up on this server. Use your e-mail address.');
  }
  try {
    const { payload } = await jwtVerify(body.identityToken, apple.keys, {
      algorithms: ['RS256'],
      issuer: ISSUER,
      audience: apple.clientIds,
      requiredClaims: ['exp'],
      currentDate: new Date(now),
    });
    const isOurs = payload.nonce === sha256(body.nonce) || payload.nonce === body.nonce;
    if (isOurs && payload.sub) return payload.sub;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
  }
  throw new Refusal('signed_out', 'Apple could not confirm who you are. Try again.');
}

/** The account is found by Apple's id alone: the token's e-mail address is neither trusted nor kept. */
export async function signInWithApple(context: Context, body: AppleSignIn): Promise<SignedIn> {
  const appleId = await verifiedAppleId(context, context.now(), body);
  const account = context.db.selectFrom('users').select('record').where('apple_id', '=', appleId);
  if (!(await account.executeTakeFirst())) {
    await checkAdmission(context, body.inviteCode);
    const details = { displayName: body.displayName ?? NAME_UNTIL_SET, handicapIndex: null };
    await createUser(context, { apple_id: appleId }, details);
  }
  const { record } = await account.executeTakeFirstOrThrow();
  return startSession(context, JSON.parse(record) as Profile);
}
