import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Chips, Row } from '@/components/common';
import { type Attendee, attendeeIn } from '@/contract/attendance';
import type { Group, Round } from '@/contract/records';
import { useView } from '@/hooks/session';
import { useAnswer } from '@/hooks/useLeague';
import { asksWhoIsIn } from '@/presenters/league/answers';
import { space } from '@/theme';

const ANSWERS = [
  { value: 'true', label: 'In' },
  { value: 'false', label: 'Out' },
];

interface Props {
  roundId: string;
  attendee: Attendee;
  title: string;
}

export function placeText({ ref, playing, substitute }: Attendee): string | undefined {
  if (substitute) return `${substitute.name} plays instead`;
  if (ref) return ref.substitute && 'Substitute';
  return playing ? 'Waiting for a place in the draw' : 'Not in the draw';
}

export function AnswerRow({ roundId, attendee, title }: Props): ReactElement {
  const answer = useAnswer(roundId);
  return (
    <Row
      title={title}
      subtitle={placeText(attendee)}
      control={
        <Box style={styles.choice}>
          <Chips
            label={title}
            options={ANSWERS}
            value={String(attendee.playing)}
            onChange={(value) => answer(attendee, value === 'true')}
          />
        </Box>
      }
    />
  );
}

/** The user's own In or Out for an upcoming round of one of their groups. */
export function OwnAnswer({ round }: { round: Round }): ReactElement | null {
  const group = useView(({ groups }): Group | undefined => groups[round.groupId ?? '']);
  const profileId = useView(({ profile }) => profile.id);
  const attendee = group && asksWhoIsIn(round, group) && attendeeIn(round, group, profileId);
  if (!attendee) return null;
  return (
    <Card flush>
      <AnswerRow roundId={round.id} attendee={attendee} title="Are you playing?" />
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { padding: space.sm, justifyContent: 'center' } });
