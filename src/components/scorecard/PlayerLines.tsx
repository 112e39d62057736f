import type { ReactElement } from 'react';
import { strokesReceived } from '@/golf/handicap';
import { distinctName } from '@/golf/names';
import type { Scoring } from '@/hooks/useScoring';
import { holeAward, rowsOf, totalsLine } from '@/presenters/scorecard/standing';
import { PlayerLine } from './PlayerLine';

interface Props {
  scoring: Scoring;
  hole: number;
  height: number;
  onStep: (playerKey: string, step: 1 | -1) => void;
  onOpen: (playerKey: string) => void;
}

export function PlayerLines({ scoring, hole, ...shared }: Props): ReactElement {
  const { data, seat } = scoring;
  const { round, me } = data;
  const { strokeIndex, holes } = round.card;
  return (
    <>
      {rowsOf(data, seat).map((row, _, rows) => {
        const { playerKey, name } = row;
        const others = rows.filter((other) => other !== row).map((other) => other.name);
        return (
          <PlayerLine
            key={playerKey}
            {...{ ...shared, round, hole, playerKey, name }}
            shownName={playerKey === me?.playerKey ? 'You' : distinctName(name, others)}
            totals={totalsLine(round, row)}
            award={holeAward(round, row, hole)}
            received={strokesReceived(row.playingHandicap, strokeIndex[hole - 1], holes)}
            filled={row.filledHoles.includes(hole) ? row.holeStrokes[hole - 1] : null}
            editable={seat.canScore && seat.players.some((player) => player.playerKey === playerKey)}
          />
        );
      })}
    </>
  );
}
