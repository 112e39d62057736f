import { mdiAccountGroup, mdiPencil, mdiRepeat, mdiTable } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Cluster } from '@/components/common';
import type { Round } from '@/contract/records';
import { useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { usePlayAgain } from '@/hooks/usePlayAgain';
import { useSubmit } from '@/hooks/useSubmit';
import { groupFrom, groupOfSamePlayers, isSoloWithGuests } from '@/presenters/results/soloGroup';
import { mayIn, type RoundData } from '@/presenters/roundData';

function GroupOffer({ round }: { round: Round }): ReactElement | null {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const same = useView((view) => (round.groupId ? undefined : groupOfSamePlayers(round, view)));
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

export function RecapActions({ data }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const { round } = data;
  const playAgain = usePlayAgain(data);
  const mayCorrect = mayIn(data, 'scoreAnyCard');
  return (
    <Cluster>
      {mayIn(data, 'editRound') && <GroupOffer round={round} />}
      {playAgain && <Button variant="outlined" icon={mdiRepeat} {...playAgain} />}
      <Button
        variant="outlined"
        icon={mayCorrect ? mdiPencil : mdiTable}
        label={mayCorrect ? 'Correct scores' : 'Scorecard'}
        onPress={() => navigation.navigate('Card', { id: round.id })}
      />
    </Cluster>
  );
}
