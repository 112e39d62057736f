import { mdiAccountCheck, mdiAccountOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { confirm, Notice, Progress, Row, Text, toast } from '@/components/common';
import { NameList } from '@/components/group/NameList';
import type { Group } from '@/contract/records';
import { formatIndex } from '@/golf/notation';
import { counted } from '@/golf/words';
import { useClaimable, useClaimChange } from '@/hooks/useClaims';
import type { Claimable } from '@/presenters/joining';

function history({ guest, rounds }: Claimable): string {
  const played = rounds > 0 ? `In ${counted(rounds, 'tournament')}` : 'No tournament yet';
  return guest.handicapIndex === null ? played : `${played} · Index ${formatIndex(guest.handicapIndex)}`;
}

/** "I am Sam": lets a member take over one of the group's name-only players. */
export function NameChooser({ group, onChosen }: { group: Group; onChosen: () => void }): ReactElement {
  const claimable = useClaimable(group);
  const { busy, problem, change } = useClaimChange(group.id, 'claims');

  async function choose({ guest: { name, playerKey }, isLikely }: Claimable): Promise<void> {
    const question = {
      title: `Are you ${name}?`,
      message: 'Their rounds become yours, and only an admin can undo that.',
      confirmLabel: 'Yes, that is me',
    };
    if (!(isLikely || (await confirm(question))) || !(await change(playerKey))) return;
    toast(`You have taken ${name}’s place.`);
    onChosen();
  }

  if (busy) return <Progress label="Fetching your rounds" />;
  return (
    <>
      <Text color="onSurfaceVariant">
        These players were added to {group.name} by name. If one is you, tap it to take their place and keep
        any scores.
      </Text>
      {problem && <Notice tone="error" message={problem} />}
      <NameList items={claimable} nameOf={({ guest }) => guest.name}>
        {(option) => (
          <Row
            key={option.guest.playerKey}
            icon={option.isLikely ? mdiAccountCheck : mdiAccountOutline}
            title={`I am ${option.guest.name}`}
            subtitle={history(option)}
            onPress={() => void choose(option)}
          />
        )}
      </NameList>
    </>
  );
}
