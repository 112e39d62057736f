import { Fragment, type ReactElement } from 'react';
import { Heading, PagedList, Text } from '@/components/common';
import { RoundTile } from '@/components/round/RoundTile';
import type { TripData } from '@/presenters/trip/tripData';
import { countingNotes, roundScoreText, straysText } from '@/presenters/trip/wording';

export function TripRounds({ data }: { data: TripData }): ReactElement {
  return (
    <PagedList items={data.rounds} pageSize={5}>
      {(shown) =>
        shown.map(({ round }, nth) => {
          const strays = data.board.matches[nth].filter(({ teamIds }) => teamIds.includes(null)).length;
          const notes = countingNotes(data.trip, round).concat(strays > 0 ? straysText(strays) : []);
          return (
            <Fragment key={round.id}>
              <Heading title={[`Round ${nth + 1}`, roundScoreText(data, nth)].filter(Boolean).join(': ')} />
              <RoundTile roundId={round.id} />
              {notes.length > 0 && <Text variant="detail">{notes.join(' ')}</Text>}
            </Fragment>
          );
        })
      }
    </PagedList>
  );
}
