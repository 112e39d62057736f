import { useState, type ReactElement, type ReactNode } from 'react';
import { Card, Heading, PagedList, Row, Sheet, Text } from '@/components/common';
import { OfflineNotice } from '@/components/results/OfflineNotice';
import { StandingHeadings } from '@/components/results/StandingHeadings';
import { StandingRow } from '@/components/results/StandingRow';
import { rulesOf } from '@/golf/formats';
import type { TripRow } from '@/golf/trip/standings';
import { useView } from '@/hooks/session';
import { cardText, figureText, tripStandings } from '@/presenters/trip/standings';
import type { TripData } from '@/presenters/trip/tripData';
import { standingText } from '@/presenters/trip/wording';
import { TripResult } from './TripResult';

function PlayerRounds({ data: { trip, rounds }, row }: { data: TripData; row: TripRow }): ReactElement {
  return (
    <Card flush>
      {rounds.map(({ round }, nth) => {
        const card = row.cards[nth];
        const without = rulesOf(round).teamWeights ? 'One ball a team' : 'No score';
        return (
          <Row
            key={round.id}
            title={round.name}
            subtitle={card ? cardText(card) : without}
            trailing={card && <Text variant="title">{figureText(trip, card)}</Text>}
          />
        );
      })}
    </Card>
  );
}

/** A line opens that player's rounds. */
export function TripStandings({ data, actions }: { data: TripData; actions: ReactNode }): ReactElement {
  const viewerKey = useView(({ profile }) => profile.id);
  const [[openedKey], setOpened] = useState<string[]>([]);
  const { lines, ...table } = tripStandings(data);
  const opened = data.board.rows.find(({ playerKey }) => playerKey === openedKey);
  const header = (
    <>
      {!data.board.isOver && <OfflineNotice />}
      <TripResult data={data} />
      {actions}
      <Heading title={standingText(data.trip)} />
    </>
  );
  return (
    <>
      <PagedList items={lines} pageSize={10} inSight={data.trip.teams?.length ? 6 : 10} header={header}>
        {(shown) => (
          <Card flush>
            <StandingHeadings {...table} />
            {shown.map((line) => (
              <StandingRow key={line.key} {...table} line={line} viewerKey={viewerKey} onOpen={setOpened} />
            ))}
          </Card>
        )}
      </PagedList>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened([])}>
          <PlayerRounds data={data} row={opened} />
        </Sheet>
      )}
    </>
  );
}
