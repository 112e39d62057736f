import { scene } from '../testing/everyRoute';
import { serverForTests } from '../testing/fixtures';
import { routes } from '.';

const server = serverForTests();

const CALLERS = [
  'signedOut',
  'outsider',
  'removed',
  'member',
  'mate',
  'admin',
  'watchLink',
  'scoringLink',
  'tripLink',
];
const all = (status) => CALLERS.map(() => status);
const SIGNED_IN = [401, 200, 200, 200, 200, 200, 403, 403, 403];
const ANY_TOKEN = [401, 200, 200, 200, 200, 200, 200, 200, 200];
const MEMBERS = [401, 404, 404, 200, 200, 200, 403, 403, 403];
const WATCHERS = [401, 404, 404, 200, 200, 200, 200, 200, 200];
const TRIP_WATCHERS = [401, 404, 404, 200, 200, 200, 404, 404, 200];
const SCORERS = [401, 404, 404, 403, 200, 200, 403, 200, 404];
const AUTHOR = [401, 403, 403, 403, 403, 200, 403, 403, 403];
const ADMINS = [401, 404, 404, 403, 403, 200, 403, 403, 403];

const ACCESS = {
  'GET /health': all(200),
  'GET /openapi.json': all(200),
  'GET /auth/forgot': all(200),
  'GET /auth/apple': all(200),
  'GET /invites/:code': all(200),
  // Open to all, and here sent no details.
  'POST /auth/register': all(400),
  'POST /auth/login': all(400),
  'POST /auth/apple': all(400),
  'POST /auth/forgot': all(400),
  'POST /auth/reset': all(400),
  'POST /auth/logout': SIGNED_IN,
  'POST /auth/logout-others': SIGNED_IN,
  'GET /sync': ANY_TOKEN,
  'POST /receipts/missing': ANY_TOKEN,
  'POST /receipts': ANY_TOKEN,
  'GET /me': SIGNED_IN,
  'POST /me': SIGNED_IN,
  'GET /me/export': SIGNED_IN,
  'GET /me/stats': SIGNED_IN,
  'POST /me/password': [401, 403, 403, 403, 403, 403, 403, 403, 403],
  'GET /me/past-cards': SIGNED_IN,
  'POST /me/delete': SIGNED_IN,
  'GET /courses': SIGNED_IN,
  'POST /courses': SIGNED_IN,
  'GET /courses/:id': SIGNED_IN,
  'POST /courses/:id': AUTHOR,
  'POST /courses/:id/delete': AUTHOR,
  'POST /courses/:id/tees': SIGNED_IN,
  'POST /courses/:id/tees/edit': AUTHOR,
  'POST /courses/:id/tees/delete': AUTHOR,
  'GET /groups': SIGNED_IN,
  'POST /groups': SIGNED_IN,
  'GET /groups/:id': MEMBERS,
  'POST /groups/:id': ADMINS,
  'GET /groups/:id/handicaps': MEMBERS,
  'POST /groups/:id/handicaps': ADMINS,
  'GET /groups/:id/season': MEMBERS,
  'POST /groups/:id/guests': ADMINS,
  'POST /groups/:id/admins': ADMINS,
  'POST /groups/:id/admins/undo': ADMINS,
  'POST /groups/:id/removals': ADMINS,
  'POST /groups/:id/removals/undo': ADMINS,
  'POST /groups/:id/merges': ADMINS,
  'POST /groups/:id/invites': ADMINS,
  'POST /groups/:id/invites/withdraw': ADMINS,
  'POST /groups/:id/claims': MEMBERS,
  'POST /groups/:id/claims/undo': ADMINS,
  'POST /invites/:code/accept': [401, 200, 403, 200, 200, 200, 403, 403, 403],
  'POST /groups/:id/trips': ADMINS,
  'POST /groups/:id/trips/edit': ADMINS,
  'POST /groups/:id/trips/delete': ADMINS,
  'POST /trips': ADMINS,
  'GET /trips/:id': TRIP_WATCHERS,
  'GET /trips/:id/leaderboard': TRIP_WATCHERS,
  'POST /trips/:id/links': ADMINS,
  'POST /trips/:id/links/withdraw': ADMINS,
  'GET /rounds': SIGNED_IN,
  'POST /rounds': ADMINS,
  'GET /rounds/:id': WATCHERS,
  'GET /rounds/:id/leaderboard': WATCHERS,
  'GET /rounds/:id/results.csv': WATCHERS,
  'GET /rounds/:id/forecast': WATCHERS,
  'GET /rounds/:id/entries': WATCHERS,
  'POST /rounds/:id': ADMINS,
  'POST /rounds/:id/players': ADMINS,
  'POST /rounds/:id/answers': ADMINS,
  'POST /rounds/:id/substitutes': ADMINS,
  'POST /rounds/:id/delete': ADMINS,
  'POST /rounds/:id/confirmations': ADMINS,
  'POST /rounds/:id/start': ADMINS,
  'POST /rounds/:id/revert': ADMINS,
  'POST /rounds/:id/end': ADMINS,
  'POST /rounds/:id/reopen': ADMINS,
  'POST /rounds/:id/void': ADMINS,
  'POST /rounds/:id/out': SCORERS,
  'POST /rounds/:id/start-hole': SCORERS,
  'POST /rounds/:id/scores': SCORERS,
  'POST /rounds/:id/finish': SCORERS,
  'POST /rounds/:id/links': ADMINS,
  'POST /rounds/:id/links/withdraw': ADMINS,
  'POST /rounds/:id/held': ADMINS,
  'POST /rounds/:id/reviews': ADMINS,
  'POST /rounds/:id/reviews/undo': ADMINS,
};

test('the table has every route', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(routes.map(({ method, path }) => `${method} ${path}`).sort());
});

test.each(Object.entries(ACCESS))('%s answers %j', async (route, expected) => {
  const statuses = [];
  let current = await scene(server);
  for (const name of CALLERS) {
    const { method, url, body } = current.goodCall(route);
    const reply = await current.callers[name].call(method, url, body);
    statuses.push(reply.status);
    const text = JSON.stringify(reply.body);
    expect(text.replace(route === 'GET /me/export' ? current.callers[name].email : '', '')).not.toMatch(
      /[\da-f]@example\.com/,
    );
    if (reply.status !== 200) expect(Object.keys(reply.body)).toEqual(['code', 'message']);
    if (['outsider', 'removed'].includes(name) && !route.includes('/invites/:code')) {
      expect(text).not.toMatch(/Saturday|"Ben"/);
    }
    if (name.endsWith('Link') && !route.includes('/invites/:code'))
      expect(text).not.toMatch(/Swingers|"(Ana|Dee|Sam)"/);
    if (reply.status === 200 && method === 'POST') current = await scene(server);
  }
  expect(statuses).toEqual(expected);
});

test('who may act is checked before the body', async () => {
  const { callers, goodCall } = await scene(server);
  for (const [route, expected] of Object.entries(ACCESS)) {
    const { method, url, body } = goodCall(route);
    if (method === 'GET' || expected[1] !== 404) continue;
    const broken = { groupId: body.groupId, name: 7, noShows: 7 };
    const statusFor = async (name) => (await callers[name].post(url, broken)).status;
    expect([route, await statusFor('signedOut'), await statusFor('outsider')]).toEqual([route, 401, 404]);
    if (expected === ADMINS && !/removals$|confirmations|answers/.test(route)) {
      expect([route, await statusFor('member')]).toEqual([route, 403]);
    }
  }
});
