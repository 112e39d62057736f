import { mdiAccountCheck } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Card, confirm, Heading, Notice, Row } from '@/components/common';
import { FORMER_PLAYER } from '@/contract/players';
import type { Claim, Group } from '@/contract/records';
import { useClaimChange } from '@/hooks/useClaims';

/** The name-only players whom members have taken over, for an admin to check. */
export function Claims({ group }: { group: Group }): ReactElement | null {
  const { busy, problem, change } = useClaimChange(group.id, 'claims/undo');
  if (group.claims.length === 0) return null;
  const names = new Map(group.players.map(({ playerKey, name }) => [playerKey, name]));

  async function undo({ guest: { name, playerKey }, profileId }: Claim, member: string): Promise<void> {
    const staying = group.memberIds.includes(profileId) ? ` ${member} stays in the group.` : '';
    const agreed = await confirm({
      title: `Make ${name} a name-only player again?`,
      message: `${name} gets those rounds back, with every score.${staying}`,
      confirmLabel: 'Undo',
    });
    if (agreed) await change(playerKey);
  }

  return (
    <>
      <Heading title="Names taken over" />
      {problem && <Notice tone="error" message={problem} />}
      <Card flush>
        {group.claims.map(({ guest, profileId }) => {
          const member = names.get(profileId) ?? FORMER_PLAYER;
          return (
            <Row
              key={guest.playerKey}
              icon={mdiAccountCheck}
              title={member}
              subtitle={`Said “I am ${guest.name}”`}
              control={
                <Button
                  variant="text"
                  label="Undo"
                  aria-label={`Undo ${member} as ${guest.name}`}
                  disabled={busy}
                  onPress={() => void undo({ guest, profileId }, member)}
                />
              }
            />
          );
        })}
      </Card>
    </>
  );
}
