import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { Page, type PageAction } from '@/components/common';
import { PlayTabs } from '@/components/round/PlayTabs';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useAppNavigation } from '@/hooks/routes';
import type { Scoring } from '@/hooks/useScoring';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { gameLine } from '@/presenters/scorecard/standing';

interface Props {
  scoring: Scoring;
  tab: 'Score' | 'Card';
  /** The footer's button for a user who is scoring a round still in play. */
  action: PageAction | undefined;
  children: ReactNode;
}

const SteadyPage = memo(Page);
const badge = <SyncBadge />;

/** Keeps its identity while its label does, so that a tap on a stepper does not redraw the footer. */
function useSteadyAction({ label, onPress }: PageAction): PageAction {
  const press = useSteadyCallback(onPress);
  return useMemo(() => ({ label, onPress: press }), [label, press]);
}

/** The page around the Hole and Card tabs. */
export function CardFrame({ scoring: { data, board, lines }, tab, action, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { id, name, state } = data.round;
  const tabs = useMemo(() => <PlayTabs roundId={id} current={tab} />, [id, tab]);
  const recap = { label: 'See the recap', onPress: () => navigation.popTo('Recap', { id }) };
  const leaders = { label: 'See who leads', onPress: () => navigation.replace('Leaderboard', { id }) };
  const next = useSteadyAction(state === 'completed' ? recap : (action ?? leaders));
  return (
    <SteadyPage
      title={name}
      subtitle={gameLine(board, lines)}
      right={badge}
      tabs={tabs}
      scroll={false}
      action={next}
    >
      {children}
    </SteadyPage>
  );
}
