import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { LIMITS } from '@/contract/limits';
import { newId } from '../ids';
import type { Sessions } from '../session/Sessions';

/** Apple gives the name once only, so it is kept for the next try if the server cannot be reached. */
const names = new Map<string, string>();

/** What shows this server, and no other, that this Apple user is here now. Null if they cancel. */
export async function proveWithApple(server: string): Promise<object | null> {
  const nonce = newId();
  const credential = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME],
    nonce: `${await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce)}@${server}`,
  }).catch((cause: { code?: string }) => {
    if (cause.code === 'ERR_REQUEST_CANCELED') return null;
    throw new Error('Apple could not sign you in. Try again, or use your e-mail address.', { cause });
  });
  if (!credential) return null;

  const { user, fullName, identityToken, authorizationCode } = credential;
  const name = [fullName?.givenName, fullName?.familyName].join(' ').trim();
  if (name) names.set(user, [...name].slice(0, LIMITS.displayName).join(''));
  return { identityToken, authorizationCode, nonce, displayName: names.get(user) };
}

export async function signInWithApple(
  sessions: Pick<Sessions, 'signIn' | 'servers'>,
  inviteCode?: string,
): Promise<void> {
  const proof = await proveWithApple(sessions.servers.chosen!);
  if (proof) await sessions.signIn('apple', { ...proof, inviteCode });
}
