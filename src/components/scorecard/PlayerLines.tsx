import { Fragment, type ReactElement } from 'react';
import { Text } from '@/components/common';
import { cellKey } from '@/contract/cells';
import { isSame } from '@/contract/isSame';
import type { Scoring } from '@/hooks/useScoring';
import { cellOn, leadingLine, printedHole } from '@/presenters/scorecard/lines';
import { holeEarnings, shortName, totalsLine } from '@/presenters/scorecard/standing';
import { confined } from '@/theme';
import { PlayerLine } from './PlayerLine';

interface Props {
  scoring: Scoring;
  hole: number;
  height: number;
  narrow: boolean;
  onStep: (playerKey: string, step: 1 | -1) => void;
  onOpen: (playerKey: string) => void;
}

export function PlayerLines({ scoring, hole, ...shared }: Props): ReactElement[] {
  const { data, card, lines, scores, states } = scoring;
  const { round } = data;
  const heading = printedHole(round, leadingLine(lines), hole);
  return lines.map((line) => {
    const { ball, row } = line;
    const { playerKey, name, out = false } = ball;
    const cell = cellOn(line, scores, hole);
    const own = printedHole(round, line, hole);
    const isScoredHere = !card.leftOut.includes(playerKey) && (!out || cell.mark !== null);
    return (
      <Fragment key={playerKey}>
        {ball.players.length > 1 && (
          <Text {...confined} variant="strong">
            {name}
          </Text>
        )}
        <PlayerLine
          {...{ ...shared, ...cell, playerKey, name, out }}
          shownName={shortName(line, lines)}
          totals={totalsLine(round, row, shared.narrow)}
          earnings={holeEarnings(round, row, hole)}
          ownHole={isSame(own, heading) ? null : `Par ${own.par} · SI ${own.strokeIndex}`}
          state={states.get(cellKey({ playerKey, hole }))}
          editable={card.access === 'score' && isScoredHere}
        />
      </Fragment>
    );
  });
}
