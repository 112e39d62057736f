import type { ReactElement } from 'react';
import { Card, Notice, Row, Sheet, Text } from '@/components/common';
import type { Round } from '@/contract/records';
import { holesOf, playedCardOf } from '@/golf/contest';
import type { Golfer } from '@/golf/types';
import { workingSteps } from '@/golf/workingSteps';

interface Props {
  round: Round;
  player: Pick<Golfer, 'name' | 'indexUsed' | 'courseHandicap' | 'teeId'>;
  onClose: () => void;
}

export function WorkingSteps({ round, player }: Omit<Props, 'onClose'>): ReactElement {
  const { steps, strokes } = workingSteps(
    player,
    playedCardOf(round, player),
    round.allowancePct,
    holesOf(round),
  );
  return (
    <>
      <Card flush>
        {steps.map(({ title, detail, value }) => (
          <Row
            key={title}
            title={title}
            subtitle={detail}
            trailing={
              <Text variant="headline" tabular>
                {value}
              </Text>
            }
          />
        ))}
      </Card>
      <Notice message={strokes} />
    </>
  );
}

/** A sheet that shows how one player's playing handicap comes about. */
export function HandicapWorking({ round, player, onClose }: Props): ReactElement {
  return (
    <Sheet
      title={`Playing handicap for ${player.name}`}
      subtitle={`${round.courseName} · ${round.teeName}`}
      onClose={onClose}
    >
      <WorkingSteps round={round} player={player} />
    </Sheet>
  );
}
