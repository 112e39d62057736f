import type { ReactElement } from 'react';
import { Card, Sheet, Text } from '@/components/common';
import { cellKey, historyOf } from '@/contract/cells';
import { usesPicks } from '@/golf/contest';
import type { Scoring } from '@/hooks/useScoring';
import { CellLog } from './CellLog';

interface Props {
  scoring: Scoring;
  hole: number;
  onClose: () => void;
}

export function HoleLogSheet({ scoring, hole, onClose }: Props): ReactElement {
  const { foursome, balls } = scoring.card;
  const scores = balls.map(({ playerKey, name }) => ({ name, cell: { playerKey, hole } }));
  const pick = { name: 'The Wolf’s pick', cell: { foursomeId: foursome.id, hole } };
  const awards = scoring.data.round.awards
    .flatMap((award) =>
      foursome.playerRefs.map(({ playerKey, name }) => ({
        name: `${award.name}: ${name}`,
        cell: { awardId: award.id, holderKey: playerKey, hole },
      })),
    )
    .filter(({ cell }) => historyOf(scoring.entries, cell).length > 0);
  const cells = [...scores, ...(usesPicks(scoring.data.round) ? [pick] : []), ...awards];
  return (
    <Sheet title="Who entered what" subtitle={`Hole ${hole}`} onClose={onClose}>
      {cells.map(({ name, cell }) => (
        <Card key={cellKey(cell)} aria-label={name}>
          <Text variant="strong">{name}</Text>
          <CellLog scoring={scoring} cell={cell} />
        </Card>
      ))}
    </Sheet>
  );
}
