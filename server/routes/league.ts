import type { FastifyRequest } from 'fastify';
import { visibleGroup } from '@/contract/access';
import { groupIndexes } from '@/contract/groupHandicaps';
import { usualPlayers } from '@/contract/players';
import { Refusal } from '@/contract/refusal';
import { groupSeason, seasonInPlay } from '@/contract/season';
import { inNameOrder } from '@/golf/names';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';
import { latestRounds, roundsBehindIndexes } from '../store/groupRounds';
import { loadGroup } from '../store/groups';
import * as replies from './replies';
import { pathKey, queryText, type Route } from './route';

async function handicaps({ db }: Context, request: FastifyRequest, { userId }: Session): Promise<object> {
  const group = visibleGroup(await loadGroup(db, pathKey(request)), userId);
  const players = inNameOrder(usualPlayers(group));
  const keys = players.map(({ playerKey }) => playerKey);
  const indexes = groupIndexes(group, await roundsBehindIndexes(db, group, keys));
  return {
    rows: players.map(({ playerKey, name, handicapIndex }) => ({
      playerKey,
      name,
      index: indexes.get(playerKey) ?? handicapIndex,
    })),
  };
}

function yearIn(request: FastifyRequest): number | undefined {
  const given = queryText(request, 'year');
  if (!given) return undefined;
  if (/^[12]\d{3}$/.test(given)) return Number(given);
  throw new Refusal('invalid', '“year” must be a year such as 2027.');
}

async function season({ db }: Context, request: FastifyRequest, { userId }: Session): Promise<object> {
  const group = visibleGroup(await loadGroup(db, pathKey(request)), userId);
  const asked = yearIn(request);
  // Tee times are stored in UTC, so the search runs a day past each end of the year.
  const found = await latestRounds(
    db,
    group.id,
    (rounds, next) =>
      rounds.some((round) => asked || (round.result && !round.void)) &&
      next.teeTime < `${(asked ?? seasonInPlay(group, rounds)) - 1}-12-31`,
    asked ? `${asked + 1}-01-02` : undefined,
  );
  const { year, rows } = groupSeason(group, found, asked);
  return {
    year,
    rows: rows.map(({ playerKey, name, played, points, rank }) => ({
      playerKey,
      name,
      played,
      points,
      rank,
    })),
  };
}

export const leagueRoutes: Route[] = [
  {
    method: 'GET',
    path: '/groups/:id/handicaps',
    summary: 'The index that a new round would list for each player',
    reply: replies.handicaps,
    handle: handicaps,
  },
  {
    method: 'GET',
    path: '/groups/:id/season',
    summary: 'The season race',
    query: { year: 'Leave it out for the year being played.' },
    reply: replies.season,
    handle: season,
  },
];
