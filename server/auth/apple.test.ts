import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify, SignJWT } from 'jose';
import { readSettings } from '../settings';
import { createGroup, NOW } from '../testing/fixtures';
import { startTestServer } from '../testing/server';

const CLIENT_ID = 'com.example.golf';
const nonce = 'a random nonce';
const [apple, forger] = [1, 2].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));

const developer = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const [revoked, logged] = [[], []];

/** Answers as Apple's REST API is documented to. */
async function asApple(path, form) {
  const keys = [{ ...apple.publicKey.export({ format: 'jwk' }), kid: 'one', alg: 'RS256' }];
  if (path === '/keys') return [200, { keys }];
  if (path === '/down' || form.code === 'during an outage') return [500];
  const expected = { issuer: 'TEAM123456', subject: CLIENT_ID, audience: 'https://appleid.apple.com' };
  const secret = await jwtVerify(form.client_secret, developer.publicKey.export({ format: 'jwk' }), {
    ...expected,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  if (form.client_id !== CLIENT_ID || secret?.protectedHeader.kid !== 'KEY1234567')
    return [400, { error: 'invalid_client' }];
  if (path === '/revoke') return [200, void revoked.push([form.token_type_hint, form.token])];
  if (form.grant_type !== 'authorization_code' || form.code === 'used')
    return [400, { error: 'invalid_grant' }];
  return [200, { refresh_token: `for ${form.code}` }];
}

const keyServer = createServer(async (request, response) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  const [status, body] = await asApple(request.url, form);
  response.writeHead(status, { connection: 'close' }).end(JSON.stringify(body));
});

const serverWithKeysAt = (path, options = {}) =>
  startTestServer({
    ...options,
    now: () => NOW,
    log: (line) => logged.push(line),
    apple: readSettings({
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_KEYS_URL: `http://127.0.0.1:${keyServer.address().port}${path}`,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: developer.privateKey
        .export({ format: 'pem', type: 'pkcs8' })
        .replaceAll('\n', '\\n'),
    }).apple,
  });

let server;
beforeAll(async () => {
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
  server = await serverWithKeysAt('/keys');
});
afterAll(() => Promise.all([server.close(), once(keyServer.close(), 'close')]));

const tokenWith = (claims = {}, key = apple.privateKey, kid = 'one') =>
  new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: CLIENT_ID,
    sub: randomUUID(),
    iat: NOW / 1000,
    exp: NOW / 1000 + 600,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(key.export({ format: 'jwk' }));

const signIn = async (token, rest = {}, at = server) =>
  at.client().post('/auth/apple', { identityToken: await token, nonce, ...rest });

test('the name comes the first time only, and the account keeps it', async () => {
  const first = await signIn(tokenWith({ sub: 'ana' }), { displayName: 'Ana' });
  const second = await signIn(tokenWith({ sub: 'ana' }));
  expect(first.body.profile.displayName).toBe('Ana');
  expect(await server.client(second.body.token).read('/me')).toEqual(first.body.profile);
});

test('a token may carry the nonce as it was sent', async () => {
  expect((await signIn(tokenWith({ nonce }))).body.profile.displayName).toBe('Golfer');
});

test('an e-mail address in the token does not open the password account of that address', async () => {
  const email = 'ben@example.com';
  const ben = await server
    .client()
    .send('/auth/register', { email, password: 'fore left!', displayName: 'Ben' });
  const { status, body } = await signIn(tokenWith({ email, email_verified: true }));
  expect(status).toBe(200);
  expect(body.profile.id).not.toBe(ben.profile.id);
});

test.each([
  ['another’s signature', () => tokenWith({}, forger.privateKey)],
  ['an unknown key', () => tokenWith({}, forger.privateKey, 'two')],
  ['another issuer', () => tokenWith({ iss: 'https://example.com' })],
  ['another audience', () => tokenWith({ aud: 'com.example.other' })],
  ['a past expiry', () => tokenWith({ exp: NOW / 1000 - 1 })],
  ['no expiry', () => tokenWith({ exp: undefined })],
  ['another nonce', () => tokenWith({ nonce: 'other' })],
  ['no nonce', () => tokenWith({ nonce: undefined })],
  ['no subject', () => tokenWith({ sub: undefined })],
  ['no signature', async () => `${btoa('{"alg":"none"}')}.${(await tokenWith()).split('.')[1]}.`],
  ['no form at all', () => 'not a token'],
])('a token with %s is refused', async (_fault, token) => {
  expect((await signIn(token())).status).toBe(401);
});

test('without Apple’s keys the answer is 503, and without the setting it says so', async () => {
  const [cutOff, unset] = [await serverWithKeysAt('/down'), await startTestServer()];
  expect((await signIn(tokenWith(), {}, cutOff)).status).toBe(503);
  expect((await signIn(tokenWith(), {}, unset)).body.message).toMatch(/not set up/);
  expect(await unset.client().read('/auth/apple')).toEqual({ clientIds: [] });
  expect(await server.client().read('/auth/apple')).toEqual({ clientIds: [CLIENT_ID] });
  await Promise.all([cutOff.close(), unset.close()]);
});

test('deleting an Apple account needs a sign-in just made, as the same person', async () => {
  const sub = randomUUID();
  const ana = server.client((await signIn(tokenWith({ sub }))).body.token);
  const remove = async (token) =>
    (await ana.post('/me/delete', { identityToken: await token, nonce })).status;
  expect(await remove(tokenWith())).toBe(403);
  expect(await remove(tokenWith({ sub }, forger.privateKey))).toBe(403);
  expect(await remove(tokenWith({ sub, iat: NOW / 1000 - 3600 }))).toBe(403);
  expect((await ana.post('/me/delete', { password: 'anything' })).status).toBe(409);
  expect(await remove(tokenWith({ sub }))).toBe(200);
  expect((await ana.get('/me')).status).toBe(401);
});

test('a token made for another server is of no use here', async () => {
  const league = await serverWithKeysAt('/keys', { publicUrl: 'https://league.test' });
  const [forLeague, forTrip] = [`${nonce}@https://league.test`, `${nonce}@https://trip.test`];
  expect((await signIn(tokenWith({ nonce: forLeague }), {}, league)).status).toBe(200);
  expect((await signIn(tokenWith({ nonce: forTrip }), {}, league)).status).toBe(401);
  expect((await signIn(tokenWith({ nonce: forTrip }), { nonce: forTrip }, league)).status).toBe(401);
  expect((await signIn(tokenWith({ nonce: forTrip }))).status).toBe(401);
  expect((await signIn(tokenWith({ nonce: `${nonce}@http://localhost:80` }))).status).toBe(200);
  await league.close();
});

async function deleteWithCode(authorizationCode) {
  const identityToken = await tokenWith();
  const user = server.client((await signIn(identityToken)).body.token);
  const { status } = await user.post('/me/delete', { identityToken, nonce, authorizationCode });
  return { status, isGone: (await user.get('/me')).status === 401, revoked: revoked.splice(0) };
}

test('deleting an account revokes its Apple token', async () => {
  expect(await deleteWithCode('fresh')).toEqual({
    status: 200,
    isGone: true,
    revoked: [['refresh_token', 'for fresh']],
  });
});

test('while Apple is down the account stays, so that the next try can revoke it', async () => {
  expect(await deleteWithCode('during an outage')).toEqual({ status: 503, isGone: false, revoked: [] });
});

test('if Apple refuses, the account still goes and the operator is told', async () => {
  expect(await deleteWithCode('used')).toEqual({ status: 200, isGone: true, revoked: [] });
  expect(logged.at(-1)).toMatch(/not revoked.*invalid_grant/);
});

test('where sign-up is by invite, only a first sign-in with Apple needs one', async () => {
  const club = await serverWithKeysAt('/keys', { inviteOnly: true });
  const { code } = await createGroup(await club.signUp('Ana'));
  const token = tokenWith();
  expect((await signIn(token, {}, club)).status).toBe(403);
  expect((await signIn(token, { inviteCode: code }, club)).status).toBe(200);
  expect((await signIn(token, {}, club)).status).toBe(200);
  await club.close();
});
