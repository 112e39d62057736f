import { mdiAccountCheckOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components/common';
import { attendance } from '@/contract/attendance';
import { playersOf } from '@/contract/players';
import { useAppNavigation } from '@/hooks/routes';
import { asksWhoIsIn, countsText } from '@/presenters/league/answers';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { OwnAnswer } from './AnswerRow';
import { HandicapOffer } from './HandicapSwitch';
import { NewIndexesOffer } from './NewIndexesOffer';
import { RedrawOffer } from './RedrawOffer';

/** On an upcoming round's page: who is in, and what an admin may want to bring up to date. */
export function RoundLeague({ data }: { data: RoundData }): ReactElement | null {
  const navigation = useAppNavigation();
  const { round, group } = data;
  const mayArrange = mayIn(data, 'substitute');
  if (!group || round.void || round.state !== 'upcoming') return null;
  const attendees = attendance(round, group);
  const open = (): void => navigation.navigate('Attendance', { id: round.id });
  const isAnyOut = attendees.some(({ ref }) => ref?.out);
  return (
    <>
      {!mayArrange && <OwnAnswer round={round} />}
      {asksWhoIsIn(round, group) && (
        <Card flush>
          <Row
            icon={mdiAccountCheckOutline}
            title="Who is in"
            subtitle={countsText(attendees)}
            onPress={open}
          />
        </Card>
      )}
      <RedrawOffer
        {...{ data, attendees }}
        otherwise={isAnyOut ? [{ label: 'Find a substitute', onPress: open }] : []}
      />
      {mayArrange && <NewIndexesOffer data={data} />}
      {mayArrange && <HandicapOffer group={group} players={playersOf(round)} />}
    </>
  );
}
