import type { ReactElement } from 'react';
import { CardList, Row, Sheet, Text } from '@/components/common';
import type { Season } from '@/contract/season';
import { formatPoints } from '@/golf/notation';
import type { SeasonRow } from '@/golf/stats';
import { useAppNavigation } from '@/hooks/routes';
import { dayText } from '@/presenters/agenda/times';
import { recordText } from '@/presenters/league/seasonWording';

interface Props {
  season: Season;
  row: SeasonRow;
  onClose: () => void;
}

/** One row of the season, week by week. */
export function WeeksSheet({ season, row, onClose }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Sheet title={row.name} subtitle={`${season.year} · ${recordText(row)}`} scroll={false} onClose={onClose}>
      <CardList items={[...season.rounds.entries()]} keyOf={([, { id }]) => id}>
        {([week, { id, name, teeTime }]) => {
          const earned = row.weeks[week];
          const note = earned === null ? 'Did not play' : row.dropped[week] && 'Dropped';
          return (
            <Row
              title={name}
              subtitle={dayText(teeTime) + (note ? ` · ${note}` : '')}
              onPress={() => navigation.navigate('Recap', { id })}
              trailing={
                <Text tabular variant={note ? 'detail' : 'title'}>
                  {earned === null ? '–' : formatPoints(earned)}
                </Text>
              }
            />
          );
        }}
      </CardList>
    </Sheet>
  );
}
