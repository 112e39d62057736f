import type { ReactElement } from 'react';
import { DeadEnd } from '@/components/common';
import type { Group } from '@/contract/records';
import { useView } from '@/hooks/session';

interface Props {
  id: string;
  children: (group: Group) => ReactElement;
}

/** Draws a screen of a group that the user is in. */
export function GroupGate({ id, children }: Props): ReactElement {
  const group = useView(({ groups }): Group | undefined => groups[id]);
  if (group) return children(group);
  return (
    <DeadEnd
      page="Group"
      title="You are not in this group"
      message="To join it, ask one of its admins for the invite link."
    />
  );
}
