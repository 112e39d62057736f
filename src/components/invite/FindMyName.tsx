import { mdiAccountSearch } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Sheet } from '@/components/common';
import type { Group } from '@/contract/records';
import { useClaimable } from '@/hooks/useClaims';
import { NameChooser } from './NameChooser';

/** For a member who did not say "I am Sam" on joining. Draws nothing where there is nobody they could be. */
export function FindMyName({ group }: { group: Group }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      {useClaimable(group).length > 0 && (
        <Button
          variant="tonal"
          icon={mdiAccountSearch}
          label="I am listed by name"
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet visible={open} title="Which one is you?" onClose={close}>
        <NameChooser group={group} onChosen={close} />
      </Sheet>
    </>
  );
}
