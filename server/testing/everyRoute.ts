import { randomUUID } from 'node:crypto';
import { courseBody, guest, league, roundBody, score } from './fixtures';
import { PASSWORD, type TestServer } from './server';

/**
 * A group with a live round, and a good call to each route that needs a session. Ana is the admin and added
 * the course; Ben's card is the one scored; Cal plays with him; Dee is a member who is not playing.
 */
export async function scene(server: TestServer) {
  const { ana, ben, cal, dee, group, course, createRound } = await league(server);
  const [outsider, removed] = [await server.signUp('Eve'), await server.signUp('Rex')];
  await removed.send(`/invites/${group.code}/accept`);
  const sam = guest('Sam');
  const [live, upcoming] = [await createRound([[ben, cal, removed]]), await createRound([[sam]])];
  await ana.send(`${live.url}/start`);
  await ana.send(`${group.url}/removals`, { playerKey: removed.id });
  const samuel = { playerKey: randomUUID(), name: 'Samuel' };
  await ana.send(`${group.url}/guests`, { guests: [samuel] });
  const [spareTees] = courseBody().tees;
  await ana.send(`/courses/${course.id}/tees`, spareTees);

  const linked = async (body) => server.client((await ana.send(`${live.url}/links`, body)).token);
  const [watchLink, scoringLink] = [
    await linked({}),
    await linked({ foursomeId: live.body.foursomes[0].id }),
  ];

  const teams = [ben, cal].map(({ id }, nth) => ({
    id: randomUUID(),
    name: `Team ${nth + 1}`,
    playerKeys: [id],
  }));
  const trip = {
    id: randomUUID(),
    groupId: group.id,
    name: 'Saturday away',
    roundIds: [live.id],
    standing: 'net',
    bestOf: 2,
    teams,
  };
  await ana.send('/trips', trip);
  const tripLink = server.client((await ana.send(`/trips/${trip.id}/links`)).token);

  const bodies = {
    'POST /trips': { ...trip, id: randomUUID() },
    'POST /groups/:id/trips': { ...trip, id: randomUUID() },
    'POST /groups/:id/trips/edit': { ...trip, name: 'New name', base: trip },
    'POST /groups/:id/trips/delete': { id: trip.id },
    'POST /rounds/:id/links': { foursomeId: live.body.foursomes[0].id },
    'POST /receipts/missing': { ids: ['unknown'] },
    'POST /receipts': { receipts: ['forged'] },
    'POST /me': { displayName: 'New name', handicapIndex: 12 },
    'POST /me/password': { currentPassword: 'wrong', newPassword: 'long enough' },
    'POST /me/delete': { password: PASSWORD },
    'POST /courses': courseBody(),
    'POST /courses/:id': { ...course, name: 'New name' },
    'POST /courses/:id/tees': courseBody().tees[0],
    'POST /courses/:id/tees/edit': { ...spareTees, slope: 120 },
    'POST /courses/:id/tees/delete': { id: spareTees.id },
    'POST /groups': { id: randomUUID(), name: 'New', guests: [{ playerKey: randomUUID(), name: 'Tom' }] },
    'POST /groups/:id': {
      name: 'New name',
      seasonYear: 2028,
      handicaps: { best: 2, of: 3, minRounds: 1 },
      season: { points: 'game', bestOf: 5 },
    },
    'POST /groups/:id/handicaps': { playerKey: ben.id, index: 9 },
    'POST /groups/:id/guests': { guests: [{ playerKey: randomUUID(), name: 'Tom', handicapIndex: 3 }] },
    'POST /groups/:id/admins': { playerKey: ben.id },
    'POST /groups/:id/removals': { playerKey: ben.id },
    'POST /groups/:id/admins/undo': { playerKey: ben.id },
    'POST /groups/:id/removals/undo': { playerKey: removed.id },
    'POST /groups/:id/merges': { playerKey: sam.playerKey, intoKey: samuel.playerKey },
    'POST /groups/:id/claims': { playerKey: sam.playerKey },
    'POST /groups/:id/claims/undo': { playerKey: sam.playerKey },
    'POST /rounds': roundBody(course, group.id, [[ben, guest('Tom', 5)]]),
    'POST /rounds/:id': { ...live.body, name: 'New name' },
    'POST /rounds/:id/players': { foursomes: [{ id: randomUUID(), playerRefs: [guest('Tom')] }] },
    'POST /rounds/:id/confirmations': { entries: [{ playerKey: ben.id, indexUsed: 9 }] },
    'POST /rounds/:id/answers': { playerKey: ben.id, playing: false },
    'POST /rounds/:id/substitutes': { playerKey: ben.id, substitute: guest('Tom'), pointsTo: 'regular' },
    'POST /rounds/:id/end': { noShows: [removed.id] },
    'POST /rounds/:id/void': { void: true },
    'POST /rounds/:id/out': { playerKey: ben.id, out: true },
    'POST /rounds/:id/start-hole': { foursomeId: live.body.foursomes[0].id, startHole: 10 },
    'POST /rounds/:id/reviews/undo': { entryIds: [randomUUID()] },
    'POST /rounds/:id/scores': { scores: [score(ben, 1, 4)], wolfPicks: [], deviceId: 'phone' },
    'POST /rounds/:id/held': { entryId: randomUUID(), acceptAs: randomUUID() },
    'POST /rounds/:id/reviews': { reviews: [{ entryId: randomUUID(), acceptAs: null }] },
  };

  /** `route` is such as "POST /rounds/:id/start". */
  function goodCall(route: string) {
    const [method, path] = route.split(' ');
    const round = path.endsWith('/delete') ? upcoming : live;
    const key = {
      courses: course.id,
      groups: group.id,
      rounds: round.id,
      trips: trip.id,
      invites: group.code,
    }[path.split('/')[1]];
    return {
      method,
      url: path.replace(/:\w+/, key),
      body: method === 'POST' ? (bodies[route] ?? {}) : undefined,
    };
  }

  return {
    callers: {
      signedOut: server.client(),
      outsider,
      removed,
      member: dee,
      mate: cal,
      admin: ana,
      watchLink,
      scoringLink,
      tripLink,
    },
    goodCall,
  };
}
