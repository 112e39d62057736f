import { mdiAccountGroup, mdiPencil, mdiRepeat, mdiTable } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Cluster } from '@/components/common';
import type { Round } from '@/contract/records';
import { useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';
import { groupFrom, groupOfSamePlayers, isSoloWithGuests } from '@/presenters/results/soloGroup';
import type { RoundData } from '@/services/store/roundData';

function GroupOffer({ round }: { round: Round }): ReactElement | null {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const same = useView(({ groups }) => (round.groupId ? undefined : groupOfSamePlayers(round, groups)));
  const fresh = groupFrom(round);
  const id = same?.id ?? fresh.id;
  const isMade = round.groupId === id;
  if (!isMade && !isSoloWithGuests(round)) return null;
  function open(): void {
    if (submit('createGroup', id, { ...fresh, id })) navigation.navigate('Group', { id });
  }
  const label = isMade ? 'Open the group' : same ? `Add to ${same.name}` : 'Make this a group';
  return <Button variant="outlined" icon={mdiAccountGroup} label={label} onPress={open} />;
}

export function RecapActions({ data: { round, group, isAdmin } }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const { id, groupId } = round;
  const tripId = group?.trips?.find(({ roundIds }) => roundIds.includes(id))?.id;
  const next = tripId ? { tripId } : { copyOf: id };
  const playAgain = (): void =>
    groupId ? navigation.navigate('NewRound', { groupId, ...next }) : navigation.navigate('TrackRound');
  return (
    <Cluster>
      {isAdmin && <GroupOffer round={round} />}
      {isAdmin && (
        <Button
          variant="outlined"
          icon={mdiRepeat}
          label={tripId ? 'Add next round' : 'Play again'}
          onPress={playAgain}
        />
      )}
      <Button
        variant="outlined"
        icon={isAdmin ? mdiPencil : mdiTable}
        label={isAdmin ? 'Correct scores' : 'Scorecard'}
        onPress={() => navigation.navigate('Card', { id })}
      />
    </Cluster>
  );
}
