import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Cluster, Sheet, Text } from '@/components/common';
import { WorkingSteps } from '@/components/round/HandicapWorking';
import { playersOf } from '@/contract/players';
import { gameStatus } from '@/golf/leaderboard';
import { formatHandicap } from '@/golf/notation';
import { oneTo } from '@/golf/numbers';
import { useIsPainted } from '@/hooks/useIsPainted';
import { holeByHole, holeKey, type HoleRow } from '@/presenters/results/holeByHole';
import { FILLED_NOTE } from '@/presenters/results/outcome';
import { namesOn } from '@/presenters/results/standings';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';
import { HoleTable } from './HoleTable';

interface Props {
  data: RoundData;
  /** One player, or a pair. */
  playerKeys: string[];
  onClose: () => void;
}

/** The sheet opens at its full height, and its hundred or more figures follow a frame later. */
const withoutCells = (row: HoleRow): HoleRow => ({ ...row, cells: [], total: '' });

/** A card with the points hole by hole, and the working behind each playing handicap. */
export function PlayerSheet({ data, playerKeys, onClose }: Props): ReactElement | null {
  const [workingKey, setWorkingKey] = useState<string>();
  const isPainted = useIsPainted();
  const { round, scores } = data;
  const board = leaderboardOf(data);
  const players = playerKeys.flatMap((key) => board.rows.filter((row) => row.playerKey === key));
  if (players.length === 0) return null;

  const foursome = round.foursomes.findIndex(({ id }) => id === players[0].foursomeId) + 1;
  const about = [
    round.foursomes.length > 1 && `Foursome ${foursome}`,
    gameStatus(board, players[0].playerKey),
  ];
  const nines = round.card.holes === 9 ? ['Total'] : ['Out', 'In'];
  const isFilled = players.some(({ filledHoles }) => filledHoles.length > 0);
  const key = [...holeKey(round, board), ...(isFilled ? [FILLED_NOTE] : [])];
  const explained = playersOf(round).find(({ playerKey }) => playerKey === workingKey);
  return (
    <Sheet title={namesOn({ players })} subtitle={about.filter(Boolean).join(' · ')} onClose={onClose}>
      <Cluster>
        {players.map(({ playerKey, name, playingHandicap }) => (
          <Button
            key={playerKey}
            variant="outlined"
            icon={playerKey === workingKey ? mdiChevronUp : mdiChevronDown}
            label={`${players.length > 1 ? `${name}: playing` : 'Playing'} handicap ${formatHandicap(playingHandicap)}`}
            onPress={() => setWorkingKey(playerKey === workingKey ? undefined : playerKey)}
          />
        ))}
      </Cluster>
      {explained && <WorkingSteps round={round} player={explained} />}
      {nines.map((title, nth) => {
        const holes = oneTo(9).map((hole) => hole + 9 * nth);
        const rows = holeByHole(round, scores, board, players, holes);
        return (
          <HoleTable
            key={title}
            title={title}
            holes={holes}
            par={round.card.par}
            rows={isPainted ? rows : rows.map(withoutCells)}
          />
        );
      })}
      {key.length > 0 && <Text variant="detail">{key.join('\n')}</Text>}
    </Sheet>
  );
}
