import { millisecondsInMinute } from 'date-fns/constants';
import { decodeJwt } from 'jose';
import type { InferOutput } from 'valibot';
import { Refusal } from '@/contract/refusal';
import type { ownerProofSchema } from '@/contract/schemas/account';
import type { Context } from '../context';
import { verifiedAppleId } from './apple';
import { confirmPassword } from './passwords';
import type { Session } from './sessions';

const FRESH_MINUTES = 10;

const isFresh = (identityToken: string, now: number): boolean =>
  now - (decodeJwt(identityToken).iat ?? 0) * 1000 <= FRESH_MINUTES * millisecondsInMinute;

/** Refuses unless the account's owner is here now: by its password, or a sign-in with Apple just made. */
export async function confirmOwner(
  context: Context,
  session: Session,
  proof: InferOutput<typeof ownerProofSchema>,
  { ip, host }: { ip: string; host: string },
): Promise<void> {
  if ('password' in proof) return confirmPassword(context, session, proof.password, ip);
  const appleId = await verifiedAppleId(context, proof, host).catch((error: unknown) => {
    // Its 401 would send the user to Sign in.
    if (!(error instanceof Refusal)) throw error;
  });
  const user = await context.db
    .selectFrom('users')
    .select('apple_id')
    .where('id', '=', session.userId)
    .executeTakeFirst();
  if (!appleId || appleId !== user?.apple_id || !isFresh(proof.identityToken, context.now())) {
    throw new Refusal('not_allowed', 'Apple could not confirm that this account is yours. Try again.');
  }
}
