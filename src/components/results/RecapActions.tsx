import { mdiAccountGroup, mdiPencil, mdiRepeat, mdiTable } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Cluster } from '@/components/common';
import type { Round } from '@/contract/records';
import { useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';
import { groupFrom, groupMadeFrom, soloGuests } from '@/presenters/results/soloGroup';
import { newId } from '@/services/ids';
import type { RoundData } from '@/services/store/roundData';

function GroupOffer({ round }: { round: Round }): ReactElement {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const madeId = useView(({ groups }) => groupMadeFrom(round, groups)?.id);
  function open(): void {
    const id = madeId ?? newId();
    if (madeId || submit('createGroup', id, groupFrom(round, id))) navigation.navigate('Group', { id });
  }
  const label = madeId ? 'Open the group' : 'Make this a group';
  return <Button variant="outlined" icon={mdiAccountGroup} label={label} onPress={open} />;
}

export function RecapActions({ data: { round, isAdmin } }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const { id, groupId } = round;
  const playAgain = (): void =>
    groupId ? navigation.navigate('NewRound', { groupId, copyOf: id }) : navigation.navigate('TrackRound');
  return (
    <Cluster>
      {soloGuests(round).length > 0 && <GroupOffer round={round} />}
      {isAdmin && <Button variant="outlined" icon={mdiRepeat} label="Play again" onPress={playAgain} />}
      <Button
        variant="outlined"
        icon={isAdmin ? mdiPencil : mdiTable}
        label={isAdmin ? 'Correct scores' : 'Scorecard'}
        onPress={() => navigation.navigate('Card', { id })}
      />
    </Cluster>
  );
}
