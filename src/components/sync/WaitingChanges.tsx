import type { ReactElement } from 'react';
import { Card, Heading, Notice, Text } from '@/components/common';
import { useLocal } from '@/hooks/session';
import { describeChanges, pendingChanges } from '@/presenters/backlog';
import { isBlockedScore } from '@/services/store/view';

const MOST_SHOWN = 80;

export function WaitingChanges(): ReactElement {
  const { view, queue } = useLocal((state) => state);
  const pending = pendingChanges(queue);
  const blocked = pending.some(({ command }) => isBlockedScore(command, view));
  return (
    <>
      <Heading title="Waiting to be sent" />
      {blocked && <Notice message="Scores for a round are sent once every handicap in it is confirmed." />}
      <Card>
        {describeChanges(pending, MOST_SHOWN).map((label, position) => (
          <Text key={position} variant="detail" color="onSurface">
            {label}
          </Text>
        ))}
      </Card>
    </>
  );
}
