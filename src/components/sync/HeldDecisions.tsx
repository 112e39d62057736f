import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { useDeviceValue } from '@/hooks/session';
import { useViewInFront } from '@/hooks/useViewInFront';
import { roundData, type RoundData } from '@/presenters/roundData';
import { decisionsFor, describeDecisions } from '@/presenters/scorecard/held';

/** Tells the sender of held scores what an admin made of them, until they have read it. */
export function HeldDecisions({ data, named }: { data: RoundData; named?: boolean }): ReactElement | null {
  const [read = [], setRead] = useDeviceValue<string[]>(`decisionsRead/${data.round.id}`);
  const decisions = decisionsFor(data);
  const unread = decisions.filter(({ id }) => !read.includes(id));
  if (unread.length === 0) return null;
  return (
    <Notice
      title={named ? data.round.name : undefined}
      message={describeDecisions(data, unread)}
      actions={[{ label: 'OK', onPress: () => setRead(decisions.map(({ id }) => id)) }]}
    />
  );
}

/** The same for each completed round whose entries the phone still has. */
export function RecentHeldDecisions(): ReactElement[] {
  const view = useViewInFront((shown) => shown);
  const ids = Object.keys(view.entries).filter((id) => view.rounds[id]?.result);
  return ids.map((id) => <HeldDecisions key={id} data={roundData(view, id)!} named />);
}
