import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Page } from '@/components/common';
import type { PageAction } from '@/components/common/PageFooter';
import { PlayTabs } from '@/components/round/PlayTabs';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useAppNavigation } from '@/hooks/routes';
import type { Scoring } from '@/hooks/useScoring';
import { gameLine } from '@/services/scorecard/standing';

interface Props {
  scoring: Scoring;
  tab: 'Score' | 'Card';
  /** The footer's button for a user who is scoring a round still in play. */
  action: PageAction;
  children: ReactNode;
}

/** The page around the Hole and Card tabs. */
export function CardFrame({ scoring: { data, seat }, tab, action, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { id, name, state } = data.round;
  const tabs = useMemo(() => <PlayTabs roundId={id} current={tab} />, [id, tab]);
  const recap = { label: 'See the recap', onPress: () => navigation.popTo('Recap', { id }) };
  const board = { label: 'See who leads', onPress: () => navigation.replace('Leaderboard', { id }) };
  return (
    <Page
      title={name}
      subtitle={gameLine(data, seat)}
      right={<SyncBadge />}
      tabs={tabs}
      scroll={false}
      action={state === 'completed' ? recap : seat.canScore ? action : board}
    >
      {children}
    </Page>
  );
}
