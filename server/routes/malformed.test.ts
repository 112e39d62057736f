import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { scene } from '../testing/everyRoute';
import { serverForTests } from '../testing/fixtures';
import { routes } from '.';

const server = serverForTests({ callsPerMinute: 1e6 });
const SEEDED = { seed: 18, numRuns: 40 };

const oddValue = fc.oneof(
  fc.constantFrom(null, undefined, '', '\0', '\ud800', '__proto__', -1, 0, 1e308, [], [null], {}, true),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z', '00000000-0000-0000-0000-000000000000'),
  fc.jsonValue({ maxDepth: 2 }),
);

const pathsIn = (value) => [
  [],
  ...(value && typeof value === 'object'
    ? Object.entries(value)
        .slice(0, Array.isArray(value) ? 2 : 20)
        .flatMap(([key, inner]) => pathsIn(inner).map((path) => [key, ...path]))
    : []),
];

const replaced = (value, [key, ...rest], odd) =>
  key === undefined
    ? odd
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value[key], rest, odd),
      });

const SIGN_IN = {
  email: 'ana@example.com',
  password: 'x',
  displayName: 'Ana',
  identityToken: 'x',
  nonce: 'x',
  deviceKey: 'twenty-characters-or-more',
  inviteCode: 'abc',
  token: 'x',
  newPassword: 'long enough',
};
const named = (wanted) => routes.filter(wanted).map(({ method, path }) => `${method} ${path}`);

test.each(named(({ body }) => body))('no odd value in the body of %s gives a 500', async (route) => {
  const { callers, goodCall } = await scene(server);
  const { url, body: good } = goodCall(route);
  const body = url.startsWith('/auth') ? SIGN_IN : good;
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...pathsIn(body)), oddValue, async (path, odd) => {
      const reply = await callers.admin.post(url, JSON.stringify(replaced(body, path, odd)) ?? '');
      expect(reply.status).toBeLessThan(500);
    }),
    SEEDED,
  );
  for (const read of named(({ method }) => method === 'GET')) {
    expect([read, (await callers.admin.get(goodCall(read).url)).status]).toEqual([read, 200]);
  }
});

test('no odd path or query gives a 500', async () => {
  const ana = await server.signUp('Ana');
  for (const route of named(({ method, path }) => path.includes(':') || method === 'GET')) {
    const [method, path] = route.split(' ');
    for (const odd of ['%00', '%', '%ff', "'", '__proto__', 'a'.repeat(300), '1&q=2&since=2']) {
      const { status, body } = await ana.call(method, `${path.replace(/:\w+/, odd)}?q=${odd}&since=${odd}`);
      expect([route, odd, status < 500]).toEqual([route, odd, true]);
      if (status !== 200) expect(Object.keys(body)).toEqual(['code', 'message']);
    }
  }
});

const json = { 'content-type': 'application/json' };
const gzipped = { ...json, 'content-encoding': 'gzip' };
const padded = (length) => JSON.stringify({ displayName: 'Ana', padding: ' '.repeat(length) });

test.each([
  ['an empty body', '', json, 200],
  ['JSON labelled as a form', '{}', { 'content-type': 'application/x-www-form-urlencoded' }, 200],
  ['gzip', gzipSync(padded(1e6)), gzipped, 200],
  ['broken JSON', '{"displayName":', json, 400],
  ['a prototype', '{"__proto__":{"admin":true}}', json, 400],
  ['deep nesting', `{"displayName":${'['.repeat(1e5)}${']'.repeat(1e5)}}`, json, 400],
  ['a broken content type', '{}', { 'content-type': ';;' }, 400],
  ['broken gzip', Buffer.from('not gzip'), gzipped, 400],
  ['gzip cut short', gzipSync(padded(1000)).subarray(0, 30), gzipped, 400],
  ['an unknown encoding', '{}', { ...json, 'content-encoding': 'zip' }, 400],
  ['an Idempotency-Key that is too long', '{}', { 'idempotency-key': 'k'.repeat(101) }, 400],
  ['3 MB', padded(3e6), json, 413],
  ['gzip that inflates to 3 MB', gzipSync(padded(3e6)), gzipped, 413],
])('a request with %s', async (_fault, payload, headers, expected) => {
  const { status, body } = await (await server.signUp('Ana')).post('/me', payload, headers);
  expect([status, Object.keys(body)[0]]).toEqual([expected, expected === 200 ? 'id' : 'code']);
});
