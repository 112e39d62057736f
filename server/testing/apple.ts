import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

/** Signs tokens as Apple would, and serves its key on loopback. */
export async function appleStandIn() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = JSON.stringify({ keys: [await exportJWK(publicKey)] });
  const server = createServer((_request, response) => response.end(keys)).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const claims = { iss: 'https://appleid.apple.com', aud: 'bench', sub: 'ana', nonce: 'nonce' };
  const token = new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).setExpirationTime('1h');
  return {
    settings: { APPLE_CLIENT_ID: claims.aud, APPLE_KEYS_URL: `http://127.0.0.1:${server.address().port}` },
    signIn: { identityToken: await token.sign(privateKey), nonce: claims.nonce },
  };
}
