import * as v from 'valibot';
import type { FastifyRequest } from 'fastify';
import { noSuchRound, visibleRound } from '@/contract/access';
import type { Round } from '@/contract/records';
import { loadRecords } from '../changes/records';
import type { Context } from '../context';
import { loadEntries } from '../store/entries';
import { forecastFor } from '../store/forecasts';
import { leaderboardReply } from './leaderboard';
import * as replies from './replies';
import { resultsFile } from './resultsFile';
import { roundListRoute } from './roundList';
import { pathKey, queryText, type Route } from './route';

const aboutRound = (
  path: string,
  summary: string,
  reply: Route['reply'],
  answer: (context: Context, round: Round, request: FastifyRequest) => unknown,
): Route => ({
  method: 'GET',
  path,
  summary,
  reply,
  byLink: true,
  async handle(context, request, { userId, roundIds }) {
    const { round, group } = await loadRecords(context.db, { roundId: pathKey(request) });
    const isLinked = round && roundIds?.includes(round.id);
    // A trip's id is its maker's choice, so a link's target alone proves nothing.
    if (roundIds && !isLinked) throw noSuchRound();
    return answer(context, isLinked ? round : visibleRound(round, group, userId), request);
  },
});

export const roundRoutes: Route[] = [
  roundListRoute,
  aboutRound('/rounds/:id', 'One round', replies.round, (_context, round) => round),
  {
    ...aboutRound(
      '/rounds/:id/leaderboard',
      'The standings',
      replies.leaderboard,
      (context, round, request) => leaderboardReply(context, round, queryText(request, 'game')),
    ),
    query: { game: 'The id of a side game. Leave it out for the main game.' },
  },
  aboutRound(
    '/rounds/:id/results.csv',
    'The standings for a spreadsheet, with every hole',
    v.string(),
    resultsFile,
  ),
  aboutRound('/rounds/:id/forecast', 'The weather at the tee time', replies.forecast, forecastFor),
  aboutRound(
    '/rounds/:id/entries',
    'Every score and Wolf pick, replaced ones too',
    v.object({ entries: v.array(replies.entry) }),
    async ({ db }, { id }) => ({
      entries: await loadEntries(db, id),
    }),
  ),
];
