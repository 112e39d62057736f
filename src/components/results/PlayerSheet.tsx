import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Cluster, Sheet, Text } from '@/components/common';
import { WorkingSteps } from '@/components/round/HandicapWorking';
import { playersOf } from '@/contract/players';
import { ballPlayedBy } from '@/golf/balls';
import { holesOf, teesOf } from '@/golf/contest';
import { gameStatus, type Leaderboard } from '@/golf/leaderboard';
import { formatHandicap } from '@/golf/notation';
import { dotted } from '@/golf/words';
import { useIsPainted } from '@/hooks/useIsPainted';
import { holeByHole, holeKey, type HoleRow } from '@/presenters/results/holeByHole';
import { FILLED_NOTE, namesOn } from '@/presenters/results/standings';
import type { RoundData } from '@/presenters/roundData';
import { HoleTable } from './HoleTable';

interface Props {
  data: RoundData;
  board: Leaderboard;
  /** One player, or a side. */
  playerKeys: string[];
  onClose: () => void;
}

/** The sheet opens at its full height, and its hundred or more figures follow a frame later. */
const withoutCells = (row: HoleRow): HoleRow => ({ ...row, cells: [], total: '' });

/** A card with the points hole by hole, and the working behind each playing handicap. */
export function PlayerSheet({ data, board, playerKeys, onClose }: Props): ReactElement | null {
  const [workingKey, setWorkingKey] = useState<string>();
  const isPainted = useIsPainted();
  const { round, scores } = data;
  const players = playerKeys.flatMap((key) => board.rows.filter((row) => row.playerKey === key));
  if (players.length === 0) return null;

  const foursome = round.foursomes.findIndex(({ id }) => id === players[0].foursomeId) + 1;
  const about = [
    round.foursomes.length > 1 && `Foursome ${foursome}`,
    gameStatus(board, players[0].playerKey),
  ];
  const { par } = teesOf(round, ballPlayedBy(round, players[0].playerKey)!).card;
  const balls = board.rules.teamWeights ? players.slice(0, 1) : players;
  const nines = holesOf(round).length === 9 ? ['Total'] : ['Out', 'In'];
  const isFilled = players.some(({ filledHoles }) => filledHoles.length > 0);
  const key = [...holeKey(round, board), ...(isFilled ? [FILLED_NOTE] : [])];
  const explained = playersOf(round).find(({ playerKey }) => playerKey === workingKey);
  return (
    <Sheet title={namesOn({ players })} subtitle={dotted(about)} onClose={onClose}>
      <Cluster>
        {balls.map(({ playerKey, name, playingHandicap }) => (
          <Button
            key={playerKey}
            variant="outlined"
            icon={playerKey === workingKey ? mdiChevronUp : mdiChevronDown}
            label={`${balls.length > 1 ? `${name}: playing` : 'Playing'} handicap ${formatHandicap(playingHandicap)}`}
            onPress={() => setWorkingKey(playerKey === workingKey ? undefined : playerKey)}
          />
        ))}
      </Cluster>
      {explained && <WorkingSteps round={round} player={explained} game={board.game} />}
      {nines.map((title, nth) => {
        const holes = holesOf(round).slice(9 * nth, 9 * nth + 9);
        const rows = holeByHole(round, scores, board, balls, holes);
        return (
          <HoleTable
            key={title}
            title={title}
            holes={holes}
            par={par}
            rows={isPainted ? rows : rows.map(withoutCells)}
          />
        );
      })}
      {key.length > 0 && <Text variant="detail">{key.join('\n')}</Text>}
    </Sheet>
  );
}
