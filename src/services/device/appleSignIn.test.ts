import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { signInWithApple } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
    getRandomValues: crypto.getRandomValues,
  };
});

const servers = { chosen: 'https://golf.test' };
const noName = { givenName: null, familyName: null };

test('Apple gets the hash of a fresh nonce with the server’s address, and the server the nonce itself', async () => {
  const sessions = { servers, signIn: jest.fn() };
  signInAsync.mockResolvedValue({ user: 'ben', identityToken: 'token', fullName: noName });
  await signInWithApple(sessions);
  await signInWithApple(sessions);

  const [[, first], [route, body]] = sessions.signIn.mock.calls;
  expect([route, body]).toEqual(['apple', { identityToken: 'token', nonce: expect.any(String) }]);
  const hash = createHash('sha256').update(body.nonce).digest('hex');
  expect(signInAsync.mock.lastCall[0].nonce).toBe(`${hash}@https://golf.test`);
  expect(body.nonce).not.toBe(first.nonce);
});

test('the name that Apple gives once survives a failed first try', async () => {
  const sessions = { servers, signIn: jest.fn().mockRejectedValueOnce(new Error('No signal')) };
  signInAsync.mockResolvedValueOnce({ user: 'ana', fullName: { givenName: 'Ana', familyName: 'Silva' } });
  await expect(signInWithApple(sessions)).rejects.toThrow('No signal');
  signInAsync.mockResolvedValueOnce({ user: 'ana', fullName: noName });
  await signInWithApple(sessions);
  expect(sessions.signIn.mock.lastCall[1].displayName).toBe('Ana Silva');
});

test('cancelling is no error, and any other failure is put in plain words', async () => {
  const sessions = { servers, signIn: jest.fn() };
  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  await signInWithApple(sessions);
  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_UNKNOWN' });
  await expect(signInWithApple(sessions)).rejects.toThrow('Apple could not sign you in.');
  expect(sessions.signIn).not.toHaveBeenCalled();
});
