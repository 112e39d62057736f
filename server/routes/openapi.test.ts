import { randomUUID } from 'node:crypto';
import Ajv from 'ajv/dist/2020';
import { PROTOCOL, PROTOCOL_HEADER } from '@/contract/protocol';
import { newResetLink } from '../auth/resets';
import { readSettings } from '../settings';
import { appleStandIn } from '../testing/apple';
import { scene } from '../testing/everyRoute';
import { card, guest, holes, iso, league, NOW, score } from '../testing/fixtures';
import { startInbox } from '../testing/inbox';
import { PASSWORD, startTestServer } from '../testing/server';
import { routes } from '.';

const ajv = new Ajv({ strict: false, validateFormats: false, inlineRefs: false });
let server, apple, inbox;

beforeAll(async () => {
  [apple, inbox] = [await appleStandIn(), await startInbox()];
  const {
    apple: appleSettings,
    mail,
    publicUrl,
  } = readSettings({
    ...apple.settings,
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: 'https://golf.example',
  });
  server = await startTestServer({ apple: appleSettings, mail, publicUrl });
  // The description leaves room for later fields. Here, one that it does not name is a fault.
  const closed = (_key, value) => (value?.properties ? { ...value, additionalProperties: false } : value);
  ajv.addSchema(JSON.parse((await server.app.inject('/openapi.json')).body, closed), 'api');
});
afterAll(() => Promise.all([server.close(), inbox.close()]));

function faultsIn(route, body) {
  const [method, path] = route.split(' ');
  const type = path.endsWith('.csv') ? 'text/csv' : 'application/json';
  const steps = [
    'paths',
    path.replace(/:(\w+)/, '{$1}'),
    method.toLowerCase(),
    'responses',
    '200',
    'content',
    type,
  ];
  const pointer = steps.map((step) => encodeURIComponent(step.replaceAll('/', '~1'))).join('/');
  return ajv.validate(`api#/${pointer}/schema`, body) ? [] : ajv.errors;
}

/** What the scene leaves out, since it makes these calls to see them refused. */
const SIGN_INS = {
  'POST /auth/register': () => ({ email: 'new@example.com', password: PASSWORD, displayName: 'New' }),
  'POST /auth/login': ({ email }) => ({ email, password: PASSWORD }),
  'POST /auth/apple': () => apple.signIn,
  'POST /auth/forgot': () => ({ email: 'nobody@example.com' }),
  'POST /auth/reset': async ({ id }) => {
    const link = await newResetLink({ db: server.db, now: Date.now }, '', id, 1);
    return { token: link.split(/[/#]/).at(-1), newPassword: PASSWORD };
  },
  'POST /me/password': () => ({ currentPassword: PASSWORD, newPassword: PASSWORD }),
};

test.each(routes.map(({ method, path }) => `${method} ${path}`))('%s replies as described', async (route) => {
  const { callers, goodCall } = await scene(server);
  const { method, url, body } = goodCall(route);
  const reply = await callers.admin.call(method, url, (await SIGN_INS[route]?.(callers.admin)) ?? body);
  expect(reply.status).toBe(200);
  expect(faultsIn(route, reply.body)).toEqual([]);
});

test('so does a round with picks, awards, side games and held scores, once it is over', async () => {
  const { ana, ben, cal, course, createRound } = await league(server);
  const players = [ana, ben, cal, guest('Sam', 9)];
  const award = { id: randomUUID(), name: 'Sandy' };
  const round = await createRound([players], {
    format: 'wolf',
    teeTime: iso(Date.now()),
    awards: [award],
    sideGames: [
      { id: 'skins', format: 'skins', stake: { cents: 500 } },
      { id: 'nassau', format: 'bestBall', options: { nassau: { front: 1, back: 1, overall: 1 } } },
    ],
  });
  const stamp = () => ({ id: randomUUID(), hole: 1, updatedAt: iso(NOW) });
  await round.enter(
    ana,
    [...card(ana, 4), ...card(ben, 5, holes(17)), { ...score(cal, 1, null), pickedUp: true }],
    {
      deviceId: 'phone',
      wolfPicks: [{ ...stamp(), foursomeId: round.body.foursomes[0].id, partnerKey: ben.id }],
      awards: [{ ...stamp(), awardId: award.id, holderKey: ben.id, given: true }],
    },
  );
  await ana.send(`${round.url}/end`);
  const weather = { temp_c: 18, precip_prob: 0.3, symbol: 'cloud' };
  await server.db
    .insertInto('forecasts')
    .values({ course_id: course.id, time: round.body.teeTime, ...weather })
    .execute();

  const late = await ben.post(
    `${round.url}/scores?since=`,
    { scores: [score(ben, 1, 3)] },
    { [PROTOCOL_HEADER]: PROTOCOL },
  );
  expect(late.body.results[0].status).toBe('held');
  expect(faultsIn('POST /rounds/:id/scores', late.body)).toEqual([]);
  for (const part of ['', '/leaderboard', '/entries', '/forecast']) {
    expect(faultsIn(`GET /rounds/:id${part}`, await ana.read(`${round.url}${part}?game=skins`))).toEqual([]);
  }
  expect(faultsIn('GET /me/stats', await ana.read('/me/stats'))).toEqual([]);

  const { name, ...nameless } = await round.load();
  expect(faultsIn('GET /rounds/:id', nameless)).toMatchObject([{ params: { missingProperty: 'name' } }]);
  expect(faultsIn('GET /me', { ...ana.profile, email: '' })).toMatchObject([
    { keyword: 'additionalProperties' },
  ]);
});
