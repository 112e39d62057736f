import { mdiTrophyOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Card, Heading, Row, Text } from '@/components/common';
import type { PlayerStats } from '@/golf/stats';
import { useAppNavigation } from '@/hooks/routes';
import { useViewInFront } from '@/hooks/useViewInFront';
import { dayText } from '@/presenters/agenda/times';

export function PersonalRecords({ records: { eighteen, nine } }: Pick<PlayerStats, 'records'>): ReactElement {
  const navigation = useAppNavigation();
  const visible = useViewInFront(({ rounds }) => rounds);
  const bests = [
    { title: 'Best gross', total: 'gross', round: eighteen.bestGross },
    { title: 'Best net', total: 'net', round: eighteen.bestNet },
    { title: 'Best gross, 9 holes', total: 'gross', round: nine.bestGross },
    { title: 'Best net, 9 holes', total: 'net', round: nine.bestNet },
  ] as const;
  return (
    <>
      <Heading title="Personal records" />
      <Card flush>
        {bests.every(({ round }) => !round) && (
          <Row
            title="None yet"
            subtitle="Records, averages and trends need a round with every hole scored."
          />
        )}
        {bests.map(
          ({ title, total, round }) =>
            round && (
              <Row
                key={title}
                icon={mdiTrophyOutline}
                title={title}
                subtitle={`${dayText(round.teeTime)} · ${round.courseName}`}
                trailing={
                  <Text variant="headline" tabular>
                    {round[total]}
                  </Text>
                }
                onPress={
                  round.roundId in visible
                    ? () => navigation.navigate('Recap', { id: round.roundId })
                    : undefined
                }
              />
            ),
        )}
      </Card>
    </>
  );
}
