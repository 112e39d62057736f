import {
  mdiAccountPlus,
  mdiFlagCheckered,
  mdiPencilOutline,
  mdiPlay,
  mdiPodium,
  mdiQrcode,
  mdiRepeat,
  mdiUndo,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { type Action, ActionRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/routes';
import { usePlayAgain } from '@/hooks/usePlayAgain';
import { useSubmit } from '@/hooks/useSubmit';
import { mayIn, type RoundData, runsOuting } from '@/presenters/roundData';

/** What this user can do with the round in its present state. */
export function RoundActions({ data }: { data: RoundData }): ReactElement | null {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const playAgain = usePlayAgain(data);
  const { id, groupId, state } = data.round;
  const actions: Action[] = [];
  const offer = (label: string, icon: string, onPress: () => void) => actions.push({ label, icon, onPress });

  if (groupId && state !== 'completed' && mayIn(data, 'invite'))
    offer('Invite', mdiAccountPlus, () => navigation.navigate('Invite', { id: groupId, roundId: id }));
  if (mayIn(data, 'editRound'))
    offer('Edit', mdiPencilOutline, () => navigation.navigate('EditRound', { id }));
  if (state === 'upcoming' && mayIn(data, 'startRound'))
    offer('Start round', mdiPlay, () => submit('startRound', id, {}));
  if (state === 'live' && mayIn(data, 'endRound')) {
    offer('End round', mdiFlagCheckered, () => navigation.navigate('EndRound', { id }));
    if (mayIn(data, 'revertRound')) offer('Return to Upcoming', mdiUndo, () => submit('revertRound', id, {}));
  }
  if (groupId && state === 'completed' && playAgain) actions.push({ ...playAgain, icon: mdiRepeat });
  if (state !== 'upcoming')
    offer('Leaderboard', mdiPodium, () => navigation.navigate('Leaderboard', { id }, { pop: true }));
  if (runsOuting(data)) offer('Links and printing', mdiQrcode, () => navigation.navigate('Links', { id }));

  return <ActionRow actions={actions} />;
}
