import { mdiCancel, mdiDeleteOutline, mdiLockOpenOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, confirm, Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/routes';
import { useSubmit } from '@/hooks/useSubmit';
import { mayIn, type RoundData } from '@/presenters/roundData';

interface Props {
  data: RoundData;
}

export function VoidNotice({ data }: Props): ReactElement | null {
  const submit = useSubmit();
  if (!data.round.void) return null;
  const undo = {
    label: 'Count it again',
    onPress: () => submit('voidRound', data.round.id, { void: false }),
  };
  return (
    <Notice
      tone="warning"
      title="This round is void"
      message="Its scores are kept, and count for nothing."
      actions={mayIn(data, 'voidRound') ? [undo] : []}
    />
  );
}

/** For a round that was ended by mistake, rained off or never wanted. */
export function RoundCorrections({ data }: Props): ReactElement {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const { round } = data;
  const { id } = round;

  function reopen(): void {
    if (submit('reopenRound', id, {})) navigation.popTo('Round', { id });
  }

  async function makeVoid(): Promise<void> {
    const message = 'Its scores are kept, and count for nothing. You can undo this.';
    if (await confirm({ title: `Void ${round.name}?`, message, confirmLabel: 'Void' }))
      submit('voidRound', id, { void: true });
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${round.name}?`,
      message: `${round.groupId ? 'It goes from every player’s phone.' : 'Its scores go with it.'} This cannot be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && submit('deleteRound', id, {})) navigation.popTo('Home');
  }

  return (
    <>
      {round.result && mayIn(data, 'reopenRound') && (
        <Button variant="outlined" icon={mdiLockOpenOutline} label="Reopen round" onPress={reopen} />
      )}
      {round.state !== 'upcoming' && !round.void && mayIn(data, 'voidRound') && (
        <Button variant="outlined" icon={mdiCancel} label="Void round" onPress={() => void makeVoid()} />
      )}
      {mayIn(data, 'deleteRound') && (
        <Button variant="danger" icon={mdiDeleteOutline} label="Delete round" onPress={() => void remove()} />
      )}
    </>
  );
}
