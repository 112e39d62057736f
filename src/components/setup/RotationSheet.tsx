import type { ReactElement } from 'react';
import { Card, Sheet, ToggleRow } from '@/components/common';
import { rotationIn, rotationsFor } from '@/golf/draw/rotation';
import type { Rotation } from '@/golf/types';
import type { Draft } from '@/presenters/setup/draft';

const WORDING = {
  same: { title: 'Same foursomes', subtitle: 'Each round starts from the last one’s draw' },
  company: { title: 'New company', subtitle: 'Those who have played together least' },
  opponents: { title: 'New opponents', subtitle: 'Everyone meets once before anyone meets twice' },
  pairs: {
    title: 'Same pairs, new opponents',
    subtitle: 'Partners stay together, and meet each pair in turn',
  },
};

interface Props {
  draft: Draft;
  onChoose: (rotation: Rotation | null) => void;
  onClose: () => void;
}

/** How this round is drawn, and so each that follows it. */
export function RotationSheet({ draft, onChoose, onClose }: Props): ReactElement {
  const chosen = draft.rotation && rotationIn(draft, draft.rotation);
  return (
    <Sheet title="Draw each round" subtitle="This round, and each one after it." onClose={onClose}>
      <Card flush>
        {[null, ...rotationsFor(draft)].map((rotation) => (
          <ToggleRow
            key={rotation ?? 'same'}
            kind="radio"
            {...WORDING[rotation ?? 'same']}
            value={rotation === chosen}
            onChange={() => onChoose(rotation)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
