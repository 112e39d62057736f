import type { PropsWithChildren, ReactElement } from 'react';
import { Card, Notice, Row, Sheet, Text } from '@/components/common';
import type { Round } from '@/contract/records';
import { type Game, teesOf } from '@/golf/contest';
import type { Golfer } from '@/golf/types';
import { workingSteps } from '@/golf/workingSteps';

interface Props {
  round: Round;
  player: Golfer;
  onClose: () => void;
}

export function WorkingSteps({
  round,
  player,
  game,
}: Omit<Props, 'onClose'> & { game?: Game }): ReactElement {
  const { steps, strokes } = workingSteps(round, player, game);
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
export function HandicapWorking({
  round,
  player,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Sheet
      title={`Playing handicap for ${player.name}`}
      subtitle={`${round.courseName} · ${teesOf(round, player).teeName}`}
      onClose={onClose}
    >
      <WorkingSteps round={round} player={player} />
      {children}
    </Sheet>
  );
}
