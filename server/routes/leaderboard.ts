import type { Round } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { gamesOf, MAIN_GAME } from '@/golf/contest';
import { buildLeaderboard } from '@/golf/leaderboard';
import type { Context } from '../context';
import { loadScores } from '../store/entries';

export async function leaderboardReply({ db }: Context, round: Round, gameId?: string): Promise<object> {
  const game = gamesOf(round).find(({ id }) => id === (gameId || MAIN_GAME));
  if (!game) throw new Refusal('not_found', 'This round has no such game.');
  const { rows, winners, skins, holes, waitingFor } = buildLeaderboard(
    round,
    await loadScores(db, round),
    game,
  );
  return {
    state: round.state,
    void: round.void,
    rows: rows.map(({ card, holeStrokes, holeNets, holePoints, ...totals }) => totals),
    winners,
    skins,
    holesCounted: holes.length,
    provisional: waitingFor.length > 0 || round.heldIds.length > 0,
    waitingFor,
  };
}
