import { hasOpenCard } from '@/contract/apply/openCards';
import { isFullyScored } from '@/golf/progress';
import { gapsIn, isPlayedOut, orderOf } from '@/presenters/scorecard/progress';
import { holeToScore, rememberCard } from '@/presenters/scorecard/resume';
import { finishCard } from '@/services/store/onCourse';
import { authorOf } from '@/services/store/scoring';
import { useAppNavigation } from './routes';
import { useSession } from './session';
import type { Scoring } from './useScoring';
import { tryChange } from './useSubmit';

export const FINISH_CARD = 'Finish card';

/** Closes this phone's card. Then opens the recap if that completed the round, and otherwise the leaderboard. */
export function useCardFinish(id: string): () => void {
  const { store } = useSession();
  const navigation = useAppNavigation();
  return () => {
    if (!tryChange(() => finishCard(store, id))) return;
    // This runs within the tap, where a browser still allows its share sheet.
    if (store.view.rounds[id].state === 'completed') navigation.replace('Recap', { id, share: true });
    else navigation.replace('Leaderboard', { id });
  };
}

/** A scorer's next step from the Card and Leaderboard tabs. Undefined once there is none. */
export function useCardAction({
  data: { round },
  card,
  scores,
}: Scoring): { label: string; onPress: () => void } | undefined {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const { id } = round;
  const finish = useCardFinish(id);
  if (card.access !== 'score' || round.state === 'completed') return undefined;

  const gaps = gapsIn(round, card, scores);
  const isOpen = hasOpenCard(round, authorOf(store));
  if (gaps.length === 0) {
    // A round that was reopened has everything in and no card open.
    const waitsForNobody = Object.keys(round.openCards).length === 0 && isFullyScored(round, scores);
    return isOpen || waitsForNobody ? { label: FINISH_CARD, onPress: finish } : undefined;
  }
  const lacksOnlyLast = gaps[0].hole === orderOf(round, card).at(-1);
  if (isPlayedOut(round, card, gaps) || (isOpen && !lacksOnlyLast)) {
    return { label: FINISH_CARD, onPress: () => navigation.replace('Card', { id, sheet: 'gaps' }) };
  }
  const hole = holeToScore(store, round, card, scores);
  return {
    label: `Score hole ${hole}`,
    onPress() {
      rememberCard(store, id, card, hole);
      navigation.replace('Score', { id });
    },
  };
}
