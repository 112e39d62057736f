import type { ReactElement } from 'react';
import { Card, Sheet, Text } from '@/components/common';
import { cellKey } from '@/contract/cells';
import { usesPicks } from '@/golf/contest';
import type { Scoring } from '@/hooks/useScoring';
import { CellLog } from './CellLog';

interface Props {
  scoring: Scoring;
  hole: number;
  onClose: () => void;
}

export function HoleLogSheet({ scoring, hole, onClose }: Props): ReactElement {
  const { foursome } = scoring.seat;
  const scores = foursome.playerRefs.map(({ playerKey, name }) => ({ name, cell: { playerKey, hole } }));
  const pick = { name: 'The Wolf’s pick', cell: { foursomeId: foursome.id, hole } };
  const cells = usesPicks(scoring.data.round) ? [...scores, pick] : scores;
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
