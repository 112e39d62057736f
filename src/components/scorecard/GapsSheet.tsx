import type { ReactElement } from 'react';
import { Card, Row, Sheet } from '@/components/common';
import { listNames } from '@/contract/players';
import { counted } from '@/golf/words';
import type { Gap } from '@/presenters/scorecard/progress';

interface Props {
  gaps: Gap[];
  onPick: (hole: number) => void;
  onFinish: () => void;
  onClose: () => void;
}

function lackOf({ players, lacksPick }: Gap): string {
  const lacks = [players.length > 0 && `No score for ${listNames(players)}`, lacksPick && 'No Wolf pick'];
  return lacks.filter(Boolean).join(' · ');
}

export function GapsSheet({ gaps, onPick, onFinish, onClose }: Props): ReactElement {
  return (
    <Sheet
      title={`${counted(gaps.length, 'hole')} skipped`}
      subtitle="The round stays open until they are filled in or an admin ends it."
      action={{ label: 'Finish anyway', onPress: onFinish }}
      onClose={onClose}
    >
      <Card flush>
        {gaps.map((gap) => (
          <Row
            key={gap.hole}
            title={`Hole ${gap.hole}`}
            subtitle={lackOf(gap)}
            onPress={() => onPick(gap.hole)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
