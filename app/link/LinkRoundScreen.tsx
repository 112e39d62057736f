import type { ReactElement } from 'react';
import { Card, Page } from '@/components/common';
import { RoundGames } from '@/components/round/RoundGames';
import { RoundGate } from '@/components/round/RoundGate';
import { RoundPlayers } from '@/components/round/RoundPlayers';
import type { ScreenProps } from '@/hooks/routes';
import { venueText } from '@/presenters/setup/teeSheet';

/** The games, foursomes and handicaps, for the holder of a link. */
export function LinkRoundScreen({ route }: ScreenProps<'Round'>): ReactElement {
  return (
    <RoundGate id={route.params.id}>
      {(data) => (
        <Page title={data.round.name} subtitle={venueText(data.round)} scroll={false}>
          <RoundPlayers
            data={data}
            above={
              <Card flush>
                <RoundGames data={data} />
              </Card>
            }
          />
        </Page>
      )}
    </RoundGate>
  );
}
