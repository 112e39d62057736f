import type { ReactElement } from 'react';
import { Sheet } from '@/components/common';
import { cellKey, valueIn } from '@/contract/cells';
import { holesOf } from '@/golf/contest';
import type { Scoring } from '@/hooks/useScoring';
import { KeyGrid } from './KeyGrid';

interface Props {
  scoring: Scoring;
  hole: number;
  onPick: (hole: number) => void;
  onClose: () => void;
}

export function HolePicker({ scoring, hole, onPick, onClose }: Props): ReactElement {
  const { data, card, scores, states } = scoring;
  const keys = holesOf(data.round).map((number) => {
    const cells = card.expected.map(({ playerKey }) => ({ playerKey, hole: number }));
    const scored = cells.filter((cell) => valueIn(scores, cell)).length;
    const pending = cells.some((cell) => states.has(cellKey(cell)));
    const progress = scored === cells.length ? 'done' : `${scored} of ${cells.length}`;
    const note = pending ? 'pending' : scored > 0 ? progress : undefined;
    return { number, note, pending, label: `Hole ${number}${note ? `, ${note}` : ''}` };
  });
  return (
    <Sheet title="Go to a hole" onClose={onClose}>
      <KeyGrid keys={keys} current={hole} onPress={onPick} />
    </Sheet>
  );
}
