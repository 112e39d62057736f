import {
  mdiAccountPlus,
  mdiAccountRemove,
  mdiDeleteOutline,
  mdiFlagCheckered,
  mdiPencilOutline,
  mdiPlay,
  mdiPodium,
  mdiRepeat,
  mdiUndo,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, Button, Cluster, confirm } from '@/components/common';
import { hasAnyScore } from '@/contract/cells';
import { useAppNavigation } from '@/hooks/routes';
import { useSubmit } from '@/hooks/useSubmit';
import { hasNoShows } from '@/presenters/results/ending';
import type { RoundData } from '@/services/store/roundData';

/** What this user can do with the round in its present state. */
export function RoundActions({ data: { round, scores, isAdmin } }: { data: RoundData }): ReactElement | null {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const { id, groupId, state } = round;
  const actions: Action[] = [];
  const offer = (label: string, icon: string, onPress: () => void) => actions.push({ label, icon, onPress });

  if (isAdmin && groupId && state !== 'completed')
    offer('Invite', mdiAccountPlus, () => navigation.navigate('Invite', { id: groupId, roundId: id }));
  if (isAdmin) offer('Edit', mdiPencilOutline, () => navigation.navigate('EditRound', { id }));
  if (isAdmin && state === 'upcoming') offer('Start round', mdiPlay, () => submit('startRound', id, {}));
  if (isAdmin && state === 'live') {
    offer('End round', mdiFlagCheckered, () => navigation.navigate('EndRound', { id }));
    if (!hasAnyScore(scores)) offer('Return to Upcoming', mdiUndo, () => submit('revertRound', id, {}));
  }
  if (isAdmin && hasNoShows(round, scores)) {
    offer('Remove no-shows', mdiAccountRemove, () => navigation.navigate('EndRound', { id }));
  }
  if (isAdmin && groupId && state === 'completed') {
    offer('Play again', mdiRepeat, () => navigation.navigate('NewRound', { groupId, copyOf: id }));
  }
  if (state !== 'upcoming')
    offer('Leaderboard', mdiPodium, () => navigation.navigate('Leaderboard', { id }, { pop: true }));

  if (actions.length === 0) return null;
  return (
    <Cluster>
      {actions.map((action) => (
        <Button key={action.label} variant="outlined" {...action} style={styles.action} />
      ))}
    </Cluster>
  );
}

export function DeleteRound({ data: { round, isAdmin } }: { data: RoundData }): ReactElement | null {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  if (!isAdmin || (round.groupId !== null && round.state !== 'upcoming')) return null;

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${round.name}?`,
      message: `${round.groupId ? 'It goes from every player’s phone.' : 'Its scores go with it.'} This cannot be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && submit('deleteRound', round.id, {})) navigation.popTo('Home');
  }

  return (
    <Button variant="danger" icon={mdiDeleteOutline} label="Delete round" onPress={() => void remove()} />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
