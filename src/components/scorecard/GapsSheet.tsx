import type { ReactElement } from 'react';
import { Card, Row, Sheet } from '@/components/common';
import { listNames } from '@/contract/players';
import { hasFullCard } from '@/golf/progress';
import { counted, dotted } from '@/golf/words';
import { FINISH_CARD, useCardFinish } from '@/hooks/useCardFinish';
import type { Scoring } from '@/hooks/useScoring';
import { type Gap, gapsIn } from '@/presenters/scorecard/progress';
import { OutRows } from './FoursomeSheet';

interface Props {
  scoring: Scoring;
  onPick: (hole: number) => void;
  onClose: () => void;
}

function lackOf({ balls, lacksPick }: Gap): string {
  const lacks = [balls.length > 0 && `No score for ${listNames(balls)}`, lacksPick && 'No Wolf pick'];
  return dotted(lacks);
}

/** What stands between a card and its finish. */
export function GapsSheet({ scoring, onPick, onClose }: Props): ReactElement {
  const { data, card, scores } = scoring;
  const finish = useCardFinish(data.round.id);
  const gaps = gapsIn(data.round, card, scores);
  const short = card.balls.filter(
    ({ playerKey }) => !card.leftOut.includes(playerKey) && !hasFullCard(data.round, scores, playerKey),
  );
  const isWhole = gaps.length === 0;
  return (
    <Sheet
      title={isWhole ? 'Nothing is missing' : `${counted(gaps.length, 'hole')} skipped`}
      subtitle={isWhole ? undefined : 'The round stays open until they are filled in or an admin ends it.'}
      action={{ label: isWhole ? FINISH_CARD : 'Finish anyway', onPress: finish }}
      onClose={onClose}
    >
      {short.length > 0 && short.length < card.balls.length && (
        <OutRows scoring={scoring} players={short.flatMap(({ players }) => players)} />
      )}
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
