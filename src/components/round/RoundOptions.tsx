import { mdiAccountCheckOutline, mdiCancel, mdiDeleteOutline, mdiLockOpenOutline, mdiQrcode } from '@mdi/js';
import type { ReactElement } from 'react';
import { type Action, Button, Card, confirm, MoreOptions, Row } from '@/components/common';
import { dotted } from '@/golf/words';
import { useAppNavigation } from '@/hooks/routes';
import { useSubmit } from '@/hooks/useSubmit';
import { asksWhoIsIn } from '@/presenters/league/answers';
import { mayIn, type RoundData, runsOuting } from '@/presenters/roundData';

/** The foot of a round's page. What most rounds never need is folded away, and named on the fold. */
export function RoundOptions({ data }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const { round, group } = data;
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

  const options: Action[] = [];
  const offer = (label: string, icon: string, onPress: () => void) => options.push({ label, icon, onPress });
  const isUpcoming = round.state === 'upcoming';

  if (!runsOuting(data)) offer('Links and printing', mdiQrcode, () => navigation.navigate('Links', { id }));
  if (group && !round.void && mayIn(data, 'substitute') && !asksWhoIsIn(round, group)) {
    offer(isUpcoming ? 'Who is in' : 'Substitutes', mdiAccountCheckOutline, () =>
      navigation.navigate('Attendance', { id }),
    );
  }
  if (round.result && mayIn(data, 'reopenRound')) offer('Reopen round', mdiLockOpenOutline, reopen);
  if (!isUpcoming && !round.void && mayIn(data, 'voidRound'))
    offer('Void round', mdiCancel, () => void makeVoid());

  return (
    <>
      {options.length > 0 && (
        <MoreOptions summary={dotted(options.map(({ label }) => label))}>
          <Card flush>
            {options.map(({ label, ...option }) => (
              <Row key={label} title={label} {...option} />
            ))}
          </Card>
        </MoreOptions>
      )}
      {mayIn(data, 'deleteRound') && (
        <Button variant="danger" icon={mdiDeleteOutline} label="Delete round" onPress={() => void remove()} />
      )}
    </>
  );
}
