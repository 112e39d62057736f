import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { holesOf } from '@/golf/contest';
import { holeAfter } from '@/presenters/scorecard/progress';
import { holeToShow, rememberCard, rememberHole } from '@/presenters/scorecard/resume';
import { useSession } from './session';
import type { Scoring } from './useScoring';
import { useSteadyCallback } from './useSteadyCallback';

interface ShownHole {
  hole: number;
  show: (hole: number) => void;
  turn: (step: 1 | -1) => void;
}

/** The hole on the Hole tab. It outlasts a change of tab, and starts afresh with another foursome or other holes. */
export function useShownHole({ data: { round }, card, scores }: Scoring): ShownHole {
  const { store } = useSession();
  const holes = holesOf(round);
  const foursomeId = card.foursome.id;
  const opening = (): { foursomeId: string; hole: number } => ({
    foursomeId,
    hole: holeToShow(store, round, card, scores),
  });
  const [chosen, choose] = useState(opening);
  const shown = chosen.foursomeId === foursomeId && holes.includes(chosen.hole) ? chosen : opening();
  if (shown !== chosen) choose(shown);
  const { hole } = shown;

  const remember = useSteadyCallback((turnedTo: number) => rememberCard(store, round.id, card, turnedTo));
  const onLeave = useSteadyCallback(() => rememberHole(store, round, card, scores, hole));
  useFocusEffect(useCallback(() => remember(hole), [remember, hole]));
  useFocusEffect(useCallback(() => onLeave, [onLeave]));

  return {
    hole,
    show: (next) => choose({ foursomeId, hole: next }),
    turn: useCallback(
      (step) => choose((from) => ({ ...from, hole: holeAfter(from.hole, step, holes) })),
      [holes],
    ),
  };
}
