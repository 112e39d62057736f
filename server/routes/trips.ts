import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { administeredGroup } from '@/contract/access';
import { linkHeldBy } from '@/contract/links';
import type { Trip } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { uuid } from '@/contract/schemas/fields';
import { parseOrRefuse } from '@/contract/schemas/parse';
import { newTripSchema } from '@/contract/schemas/trip';
import { noSuchTrip, tripIn, tripPlayers } from '@/contract/trips';
import { buildLeaderboard } from '@/golf/leaderboard';
import { buildTripBoard } from '@/golf/trip';
import type { TripRound } from '@/golf/trip/types';
import type { Session } from '../auth/sessions';
import { runCommand } from '../changes/commands';
import { linkTo, withdrawLinks } from '../changes/links';
import type { Context } from '../context';
import { loadScores } from '../store/entries';
import { loadGroup } from '../store/groups';
import { scopeOfRound } from '../store/rounds';
import { type Write, writing } from '../store/scopes';
import { groupOfTrip, loadTripRounds } from '../store/trips';
import { linkReply } from './links';
import * as replies from './replies';
import { pathKey, type Route } from './route';

const groupChoice = v.object({ groupId: uuid });

async function visibleTrip({ db }: Context, id: string, { userId, latest }: Session): Promise<Trip> {
  const link = linkHeldBy(userId);
  const group = await (link ? loadGroup(db, latest.positions[0].scopeId) : groupOfTrip(db, userId, id));
  const trip = tripIn(group, id);
  if (!trip || (link && link.targetId !== id)) throw noSuchTrip();
  return trip;
}

/** Unlike a phone's queue, its caller is there to be told of a mistake. */
async function postTrip(context: Context, request: FastifyRequest, session: Session): Promise<Trip> {
  const { db } = context;
  const { groupId } = parseOrRefuse(groupChoice, request.body ?? {});
  administeredGroup(await loadGroup(db, groupId), session.userId);
  const body = parseOrRefuse(newTripSchema, request.body);
  const holder = await groupOfTrip(db, session.userId, body.id);
  if (holder && holder.id !== groupId) throw new Refusal('taken', 'Another trip already has that id.');
  for (const id of body.roundIds) {
    if (((await scopeOfRound(db, id)) ?? groupId) !== groupId)
      throw new Refusal('invalid', '“roundIds” must be rounds of the trip’s own group.');
  }
  await runCommand(context, session.userId, { type: 'createTrip', targetId: groupId, body });
  return visibleTrip(context, body.id, session);
}

async function leaderboardOf(
  { db }: Context,
  trip: Trip,
): Promise<v.InferOutput<typeof replies.tripLeaderboard>> {
  const rounds = await loadTripRounds(db, trip);
  const played: TripRound[] = [];
  for (const round of rounds) {
    const scores = await loadScores(db, round);
    played.push({
      round,
      boardOf: (game) => buildLeaderboard(round, scores, game),
      players: tripPlayers(trip, round),
    });
  }
  const { matches, ...board } = buildTripBoard(trip, played);
  return {
    ...board,
    roundIds: rounds.map(({ id }) => id),
    provisional: rounds.some(({ heldIds }) => heldIds.length > 0),
  };
}

async function asTripAdmin<T>(
  context: Context,
  request: FastifyRequest,
  session: Session,
  work: (write: Write, trip: Trip) => Promise<T>,
): Promise<T> {
  const trip = await visibleTrip(context, pathKey(request), session);
  return writing(context, [trip.groupId], async (write) => {
    administeredGroup(await loadGroup(write.db, trip.groupId), session.userId);
    return work(write, trip);
  });
}

export const tripRoutes: Route[] = [
  {
    method: 'POST',
    path: '/trips',
    summary: 'Create a trip, and get it back',
    body: v.object({ ...groupChoice.entries, ...newTripSchema.entries }),
    reply: replies.trip,
    handle: postTrip,
  },
  {
    method: 'GET',
    path: '/trips/:id',
    summary: 'One trip',
    reply: replies.trip,
    byLink: true,
    handle: (context, request, session) => visibleTrip(context, pathKey(request), session),
  },
  {
    method: 'GET',
    path: '/trips/:id/leaderboard',
    summary: 'The overall standings, and the score of a cup',
    reply: replies.tripLeaderboard,
    byLink: true,
    handle: async (context, request, session) =>
      leaderboardOf(context, await visibleTrip(context, pathKey(request), session)),
  },
  {
    method: 'POST',
    path: '/trips/:id/links',
    summary: 'The link that watches the trip and its rounds',
    reply: replies.link,
    handle: (context, request, session) =>
      asTripAdmin(context, request, session, async (write, trip) => {
        if ((await loadTripRounds(write.db, trip)).length === 0)
          throw new Refusal('wrong_state', 'Add a round to the trip first.');
        return linkReply(context, request, await linkTo(write, trip.groupId, { targetId: trip.id }));
      }),
  },
  {
    method: 'POST',
    path: '/trips/:id/links/withdraw',
    summary: 'Withdraw the trip’s watch link',
    reply: replies.nothing,
    handle: (context, request, session) =>
      asTripAdmin(context, request, session, (write, trip) => withdrawLinks(write, trip.groupId, trip.id)),
  },
];
