import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { CALLS_PER_MINUTE } from './app';
import { createGroup, league, serverForTests } from './testing/fixtures';
import { startTestServer } from './testing/server';

const PAGE = '<title>Golf</title>';
const SCRIPT = `/js/index-${'0f'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'golf-web-'));
mkdirSync(join(webDir, 'js'));
const files = { 'index.html': PAGE, 'sw.js': '', [SCRIPT]: 'play()', [`${SCRIPT}.gz`]: gzipSync('play()') };
for (const [name, content] of Object.entries(files)) writeFileSync(join(webDir, name), content);
afterAll(() => rmSync(webDir, { recursive: true }));

const server = serverForTests({ webDir });
const open = (url, headers = {}) => server.app.inject({ url, headers });

describe('the web app', () => {
  test.each([
    '/',
    '/round/1/score',
    '/join/abc',
    '/group/1',
    '/course/new',
    '/player/me',
    '/account',
    '/sign-in',
  ])('%s is the page, with a policy that works over plain http', async (url) => {
    const { statusCode, body, headers } = await open(url);
    expect([statusCode, body, headers['cache-control']]).toEqual([200, PAGE, 'no-cache']);
    expect(headers['content-security-policy']).toMatch(/^default-src 'self';.*frame-ancestors 'none'$/);
    expect(headers['content-security-policy']).not.toMatch(/upgrade|script-src|eval/);
    expect(headers['referrer-policy']).toBe('no-referrer');
  });

  test('only a hashed file is kept for good, and it comes ready compressed', async () => {
    const { headers, rawPayload } = await open(SCRIPT, { 'accept-encoding': 'gzip' });
    expect([headers['cache-control'], String(gunzipSync(rawPayload))]).toEqual([
      'max-age=31536000, immutable',
      'play()',
    ]);
    expect((await open('/sw.js')).headers['cache-control']).toBe('no-cache');
  });

  test.each(['/nothing', '/js/gone.js', '/js/', '/rounds/1/nothing', '/%2e%2e/secret', '/js/%00'])(
    '%s is a JSON error',
    async (url) => {
      const reply = await open(url);
      expect([reply.statusCode < 500, reply.json().code]).toEqual([
        true,
        expect.stringMatching(/not_found|invalid/),
      ]);
    },
  );
});

test('an API reply has few headers, is never cached, and is compressed when long', async () => {
  const { ana } = await league(server);
  const headers = { authorization: `Bearer ${ana.token}`, 'accept-encoding': 'gzip, br' };
  const [short, long] = [await open('/me', headers), await open('/sync', headers)];
  expect(short.headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  expect(JSON.stringify(short.headers).length).toBeLessThan(250);
  expect(short.json()).toEqual(ana.profile);
  expect(JSON.parse(String(gunzipSync(long.rawPayload)))).toEqual(await ana.read('/sync'));
});

test('the OpenAPI description is made from the schemas that check the bodies', async () => {
  const { paths } = await server.client().read('/openapi.json');
  const bodyOf = (path) => paths[path].post.requestBody.content['application/json'].schema;
  expect(bodyOf('/auth/register').required).toEqual(['email', 'password', 'displayName']);
  expect(bodyOf('/rounds').properties.format.enum).toContain('wolf');
  expect(bodyOf('/rounds/{id}/scores').properties.scores.items.properties.hole).toMatchObject({
    minimum: 1,
    maximum: 18,
  });
  expect([paths['/health'].get.security, paths['/sync'].get.security]).toEqual([[], undefined]);
});

test('a client past its calls for the minute gets a 429, and others at its address do not', async () => {
  expect(CALLS_PER_MINUTE).toBe(3000);
  const busy = await startTestServer({ callsPerMinute: 5 });
  const [ana, ben] = [await busy.signUp('Ana'), await busy.signUp('Ben')];
  for (const url of ['/me', '/sync', '/groups', '/rounds', '/me']) await ana.read(url);
  expect(await ana.get('/me')).toMatchObject({
    status: 429,
    body: { code: 'too_many' },
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
  expect((await ben.get('/me')).status).toBe(200);
  await busy.close();
});

test('a database failure is a 503, and its log line holds no token, password or invite code', async () => {
  const lines = [];
  const broken = await startTestServer({ log: (line) => lines.push(line) });
  const ana = await broken.signUp('Ana');
  const { code } = await createGroup(ana);
  for (const table of ['invites', 'sign_in_attempts'])
    await sql`drop table ${sql.table(table)}`.execute(broken.db);
  const password = 'fore left!';
  for (const reply of [
    await ana.post(`/invites/${code}/accept`),
    await ana.post('/auth/login', { email: 'ana@example.com', password }),
  ]) {
    expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  expect(lines).toEqual([expect.stringMatching(/^POST \/invites\/:code\/accept: /), expect.any(String)]);
  for (const secret of [code, ana.token, password]) expect(lines.join()).not.toContain(secret);
  await broken.close();
});
