import { visibleRound } from '@/contract/access';
import { scoresOf } from '@/contract/cells';
import type { Round } from '@/contract/records';
import { buildLeaderboard } from '@/golf/leaderboard';
import { loadRecords } from '../changes/records';
import type { Context } from '../context';
import { forecastFor } from '../store/forecasts';
import { loadEntries, roundsVisibleTo } from '../store/rounds';
import { pathKey, type Route } from './route';

const aboutRound = (
  path: string,
  summary: string,
  answer: (context: Context, round: Round) => unknown,
): Route => ({
  method: 'GET',
  path,
  summary,
  async handle(context, request, { userId }) {
    const { round, group } = await loadRecords(context.db, { roundId: pathKey(request) });
    return answer(context, visibleRound(round, group, userId));
  },
});

async function leaderboard({ db }: Context, round: Round) {
  const entries = round.result ? [] : await loadEntries(db, round.id);
  const { rows, winners, skins } = buildLeaderboard(round, scoresOf(round, entries));
  return {
    state: round.state,
    rows: rows.map(({ holeStrokes, holeNets, holePoints, matchPoints, ...totals }) => totals),
    winners,
    skins,
  };
}

export const roundRoutes: Route[] = [
  {
    method: 'GET',
    path: '/rounds',
    summary: 'Your solo rounds and your groups’ rounds, latest first',
    handle: async ({ db }, _request, { userId }) => ({ rounds: await roundsVisibleTo(db, userId) }),
  },
  aboutRound('/rounds/:id', 'One round', (_context, round) => round),
  aboutRound('/rounds/:id/leaderboard', 'The standings', leaderboard),
  aboutRound('/rounds/:id/forecast', 'The weather at the tee time', forecastFor),
  aboutRound(
    '/rounds/:id/entries',
    'Every score and Wolf pick, replaced ones too',
    async ({ db }, { id }) => ({
      entries: await loadEntries(db, id),
    }),
  ),
];
