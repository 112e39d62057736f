import type { ReactElement } from 'react';
import { Sheet } from '@/components/common';
import { holesOf } from '@/golf/contest';
import type { Scoring } from '@/hooks/useScoring';
import { KeyGrid } from './KeyGrid';

interface Props {
  scoring: Scoring;
  onSet?: (hole: number) => void;
  onClose: () => void;
}

export function StartSheet({ scoring: { data, card, acts }, onSet, onClose }: Props): ReactElement {
  const keys = holesOf(data.round).map((number) => ({ number, label: `Start on hole ${number}` }));
  const set = (hole: number): void => {
    if (acts.setStartHole(hole)) onSet?.(hole);
    onClose();
  };
  return (
    <Sheet
      title="Starting hole"
      subtitle="Matches, skins and the Wolf’s turns are counted from it."
      onClose={onClose}
    >
      <KeyGrid keys={keys} current={card.foursome.startHole} onPress={set} />
    </Sheet>
  );
}
