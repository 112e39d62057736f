import type { ReactElement } from 'react';
import { Card, Heading, Row, Text } from '@/components/common';
import { gamesOf } from '@/golf/contest';
import { awardLines, paymentLines } from '@/presenters/results/extras';
import { leaderboardOf, type RoundData } from '@/presenters/roundData';

/** Who holds each award and, once a round with stakes is over, who pays whom. */
export function RoundExtras({ data }: { data: RoundData }): ReactElement {
  const { round, scores } = data;
  const awards = awardLines(round, scores);
  const staked = round.result ? gamesOf(round).filter(({ stake }) => stake) : [];
  const payments = paymentLines(
    round,
    staked.map((game) => leaderboardOf(data, game)),
  );
  return (
    <>
      {awards.length > 0 && (
        <>
          <Heading title="Awards" />
          <Card flush>
            {awards.map(({ id, name, holders }) => (
              <Row key={id} title={name} subtitle={holders} />
            ))}
          </Card>
        </>
      )}
      {payments.length > 0 && (
        <>
          <Heading title="Settle up" />
          <Card flush>
            {payments.map(({ who, amount }, nth) => (
              <Row
                key={nth}
                title={who}
                trailing={
                  <Text variant="strong" tabular>
                    {amount}
                  </Text>
                }
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
