import { mdiAccountSwitchOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CardList, Heading, Message, Page, Row, Text } from '@/components/common';
import { AnswerRow, placeText } from '@/components/league/AnswerRow';
import { RedrawOffer } from '@/components/league/RedrawOffer';
import { SubstituteSheet } from '@/components/league/SubstituteSheet';
import { RoundGate } from '@/components/round/RoundGate';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { attendance, type Attendee } from '@/contract/attendance';
import { hasScored } from '@/golf/balls';
import { inNameOrder } from '@/golf/names';
import type { ScreenProps } from '@/hooks/routes';
import { countsText } from '@/presenters/league/answers';
import { mayIn, type RoundData } from '@/presenters/roundData';

const ANSWER_WORDS = new Map([
  [true, 'In'],
  [false, 'Out'],
  [undefined, 'No answer'],
]);

function AttendancePage({ data }: { data: RoundData }): ReactElement {
  const { round, group, profileId } = data;
  const attendees = group ? inNameOrder(attendance(round, group)) : [];
  const [regularKey, setRegularKey] = useState<string>();
  const regular = attendees.find(({ playerKey }) => playerKey === regularKey);
  const isUpcoming = round.state === 'upcoming';
  const mayArrange = mayIn(data, 'substitute');

  function drawRow(attendee: Attendee): ReactElement {
    const { playerKey, name, playing, ref, substitute } = attendee;
    const hasPlayed = !!ref && hasScored(data.scores, ref.playerKey);
    const replace = mayArrange && !ref?.substitute && !hasPlayed ? () => setRegularKey(playerKey) : undefined;
    const plain = { title: name, subtitle: placeText(attendee) };
    if (!isUpcoming) return <Row {...plain} onPress={replace} />;
    if (!mayArrange && playerKey !== profileId)
      return <Row {...plain} trailing={<Text>{ANSWER_WORDS.get(playing)}</Text>} />;
    const label = substitute ? 'Change the substitute' : 'Name a substitute';
    return (
      <>
        <AnswerRow roundId={round.id} attendee={attendee} title={name} />
        {replace && (substitute || ref?.out) && (
          <Button
            variant="text"
            icon={mdiAccountSwitchOutline}
            label={label}
            aria-label={`${label} for ${name}`}
            onPress={replace}
            style={styles.substitute}
          />
        )}
      </>
    );
  }

  return (
    <Page
      title={isUpcoming ? 'Who is in' : 'Substitutes'}
      subtitle={round.name}
      right={<SyncBadge quiet />}
      scroll={false}
    >
      <CardList
        items={attendees}
        keyOf={({ playerKey }) => playerKey}
        header={
          isUpcoming ? (
            <Heading title={countsText(attendees)} />
          ) : (
            mayArrange && (
              <Text variant="detail">
                Did someone stand in? Tap the player who was away. Anyone with scores keeps their place.
              </Text>
            )
          )
        }
        // Beneath the list, so that an answer moves no row from under a finger.
        footer={<RedrawOffer {...{ data, attendees }} />}
        empty={<Message title="Nobody to ask" message="Only a group’s rounds take answers." />}
      >
        {drawRow}
      </CardList>
      {regular && <SubstituteSheet {...{ data, regular }} onClose={() => setRegularKey(undefined)} />}
    </Page>
  );
}

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <AttendancePage data={data} />}</RoundGate>;
}

const styles = StyleSheet.create({ substitute: { alignSelf: 'flex-start' } });
