import type { ReactElement } from 'react';
import { type Game, MAIN_GAME } from '@/golf/contest';
import { lowestText, outcomeOf, shortenedText, sideGameLine, skinsLeft } from '@/presenters/results/outcome';
import { gameLabel } from '@/presenters/results/tables';
import { leaderboardOf, type RoundData } from '@/presenters/roundData';
import { ResultCard } from './ResultCard';

export function Winners({ data, game }: { data: RoundData; game?: Game }): ReactElement {
  const { round } = data;
  const board = leaderboardOf(data, game);
  const isMain = board.game.id === MAIN_GAME;
  const about = [round.heldIds.length > 0 && 'Provisional', !isMain && gameLabel(round, board.game)];
  const ofRound = (): (string | null)[] => [
    ...round.sideGames.map((side) => sideGameLine(round, leaderboardOf(data, side))),
    board.rules.pointsLabel && lowestText(board, 'net'),
    lowestText(board, 'gross'),
  ];
  const notes = round.void
    ? []
    : [shortenedText(round), ...(isMain ? ofRound() : []), skinsLeft(board)].filter(Boolean);
  return <ResultCard outcome={outcomeOf(round, board)} about={about} notes={notes.join('\n')} />;
}
